import type { Drive, DriveFilter, DriveResult, DriveUpload } from "@/services/contracts/drive"
import type { IncomingMessage } from "node:http"
import { buffer, json } from "node:stream/consumers"

const FILE_PATH_PREFIX = "/drive/v3/files/"

function parseSearchQuery(query: string): DriveFilter {
  const terms = [...query.matchAll(/(name|mimeType)='((?:[^'\\]|\\.)*)'/g)]
  return Object.fromEntries(terms.map(([, field, value]) => [field, value.replace(/\\(.)/g, "$1")]))
}

/** Throws where the body is not a `multipart/related` pair of metadata and content. */
async function parseMultipartUpload(request: IncomingMessage): Promise<DriveUpload> {
  const boundary = request.headers["content-type"]?.split("multipart/related; boundary=")[1]
  // Latin-1 maps each byte to one character, so binary content survives the split.
  const body = `\r\n${(await buffer(request)).toString("latin1")}`
  const [metadata, content] = body
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => ({
      mimeType: /^\r\nContent-Type: ([^;\r]+)/.exec(part)?.[1] ?? "application/octet-stream",
      bytes: Buffer.from(part.slice(part.indexOf("\r\n\r\n") + 4), "latin1"),
    }))
  const { name, parents } = JSON.parse(metadata.bytes.toString())
  return { name, parentId: parents[0], mimeType: content.mimeType, bytes: content.bytes }
}

/** Translates a request of the Drive v3 HTTP API into a call on `drive`. */
export async function executeDriveRequest(
  drive: Drive,
  request: IncomingMessage,
  { pathname, searchParams }: URL,
): Promise<DriveResult<unknown>> {
  if (pathname.startsWith(FILE_PATH_PREFIX)) {
    const fileId = pathname.slice(FILE_PATH_PREFIX.length)
    if (request.method === "DELETE") return drive.deleteFile(fileId)
    if (searchParams.get("alt") === "media") return drive.downloadFile(fileId)
  }
  switch (`${request.method} ${pathname}`) {
    case "GET /drive/v3/files": {
      const filter = parseSearchQuery(searchParams.get("q") ?? "")
      return drive.listPage(filter, searchParams.get("pageToken") ?? undefined)
    }
    case "POST /drive/v3/files": {
      const { name, parents } = (await json(request)) as { name: string; parents?: string[] }
      return drive.createFolder(name, parents?.[0])
    }
    case "POST /upload/drive/v3/files":
      return drive.createFile(await parseMultipartUpload(request))
    case "GET /drive/v3/about": {
      const account = await drive.getAccount()
      if (account.kind !== "ok") return account
      const user = { permissionId: account.value.id, emailAddress: account.value.email }
      return { kind: "ok", value: { user } }
    }
    default:
      return { kind: "rejected" }
  }
}
