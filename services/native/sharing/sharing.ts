import { buildFileName } from "@/kitchen/text/buildFileName"
import { collectText } from "@/kitchen/text/writeChunk"
import { randomUUID } from "expo-crypto"
import { Directory, File, FileMode, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import {
  type FileShareResult,
  type OutgoingFile,
  type Sharing,
  classifyOutputError,
} from "../../contracts/sharing"
import { printer, renderPdf } from "./printer"

// The receiving app may read a file well after the share sheet closes, as a queued upload does.
const OUTGOING_FILE_LIFETIME_MS = 24 * 60 * 60_000

/** Creates `outgoing/<time>-<id>/` in the cache, and deletes its expired siblings. */
function createOutgoingDirectory(): Directory {
  const parent = new Directory(Paths.cache, "outgoing")
  parent.create({ idempotent: true })
  for (const entry of parent.list()) {
    if (Date.now() - Number.parseInt(entry.name, 10) > OUTGOING_FILE_LIFETIME_MS) entry.delete()
  }
  const directory = new Directory(parent, `${Date.now()}-${randomUUID()}`)
  directory.create()
  return directory
}

async function writeChunks(file: File, writeContent: OutgoingFile["writeContent"]): Promise<void> {
  file.create()
  const handle = file.open(FileMode.WriteOnly)
  const encoder = new TextEncoder()
  try {
    await writeContent(async (chunk) => {
      if (chunk.length === 0) return
      handle.writeBytes(typeof chunk === "string" ? encoder.encode(chunk) : chunk)
    })
  } finally {
    handle.close()
  }
}

async function writeAndShare(
  name: string,
  mimeType: string,
  writeFile: (destination: File) => Promise<void>,
): Promise<FileShareResult> {
  let file: File | undefined
  try {
    file = new File(createOutgoingDirectory(), name)
    await writeFile(file)
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
    return { kind: "sheet-closed" }
  } catch (error) {
    if (file?.exists) file.delete()
    return classifyOutputError(error)
  }
}

function shareFile({ name, mimeType, writeContent }: OutgoingFile): Promise<FileShareResult> {
  return writeAndShare(name, mimeType, (destination) => writeChunks(destination, writeContent))
}

export const sharing: Sharing = {
  documentFormat: "pdf",
  async shareText(text) {
    try {
      const { action } = await Share.share({ message: text })
      return { kind: action === Share.dismissedAction ? "cancelled" : "shared" }
    } catch {
      return { kind: "failed" }
    }
  },
  shareFile,
  saveFile: shareFile,
  shareDocument: ({ title, writeHtml }) =>
    writeAndShare(buildFileName(title, "pdf"), "application/pdf", async (destination) => {
      const pdf = await renderPdf(await collectText(writeHtml, printer.maxHtmlLength))
      await pdf.move(destination)
    }),
}
