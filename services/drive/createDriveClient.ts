import { type Guard, isArrayOf, isObject, isOptional, isString } from "@/kitchen/records/guards"
import { hashContent } from "@/kitchen/text/hashContent"
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js"
import {
  type Drive,
  type DriveFile,
  type DriveFilePage,
  type DriveFilter,
  type DriveResult,
  type DriveUpload,
  FOLDER_MIME_TYPE,
} from "../contracts/drive"
import { type DriveConnection, type DriveRequest, parseJsonBytes, sendRequest } from "./sendRequest"

const FILES_PATH = "/drive/v3/files"
const FILE_FIELDS = "id,name,mimeType,parents,createdTime,modifiedTime,size"
const MAX_PAGE_SIZE = 1000
const METADATA_TIMEOUT_MS = 30_000
const TRANSFER_TIMEOUT_MS = 120_000
const JSON_CONTENT_TYPE = "application/json; charset=UTF-8"

interface AboutResponse {
  user: { permissionId: string; emailAddress: string }
}

function isDriveFile(value: unknown): value is DriveFile {
  if (!isObject(value)) return false
  return [value.id, value.name, value.mimeType, value.createdTime, value.modifiedTime].every(
    isString,
  )
}

function isDriveFilePage(value: unknown): value is DriveFilePage {
  return (
    isObject(value) &&
    isArrayOf(value.files, isDriveFile) &&
    isOptional(value.nextPageToken, isString)
  )
}

function isAboutResponse(value: unknown): value is AboutResponse {
  if (!isObject(value) || !isObject(value.user)) return false
  return isString(value.user.permissionId) && isString(value.user.emailAddress)
}

function buildSearchQuery(filter: DriveFilter): string {
  const terms = Object.entries(filter).map(
    ([field, value]) => `${field}='${value.replace(/[\\']/g, "\\$&")}'`,
  )
  return [...terms, "trashed=false"].join(" and ")
}

function buildMultipartContent(upload: DriveUpload): DriveRequest["content"] {
  const { name, mimeType, parentId, bytes } = upload
  // A name holds a hash of the content or of its revisions, so the content cannot hold this value.
  const boundary = hashContent(name)
  const head = [
    `--${boundary}`,
    `Content-Type: ${JSON_CONTENT_TYPE}\r\n`,
    JSON.stringify({ name, parents: [parentId] }),
    `--${boundary}`,
    `Content-Type: ${mimeType}\r\n\r\n`,
  ].join("\r\n")
  return {
    type: `multipart/related; boundary=${boundary}`,
    body: concatBytes(utf8ToBytes(head), bytes, utf8ToBytes(`\r\n--${boundary}--`)),
  }
}

function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`
}

/** A client for the Google Drive v3 HTTP API. */
export function createDriveClient(connection: DriveConnection): Drive {
  async function requestJson<Value>(
    isValue: Guard<Value>,
    request: DriveRequest,
  ): Promise<DriveResult<Value>> {
    const response = await sendRequest(connection, request)
    if (response.kind !== "ok") return response
    const value = parseJsonBytes(response.value)
    return isValue(value) ? { kind: "ok", value } : { kind: "unavailable" }
  }

  return {
    listPage: (filter, pageToken) =>
      requestJson(isDriveFilePage, {
        method: "GET",
        path: FILES_PATH,
        query: {
          q: buildSearchQuery(filter),
          pageSize: String(MAX_PAGE_SIZE),
          fields: `nextPageToken,files(${FILE_FIELDS})`,
          ...(pageToken && { pageToken }),
        },
        timeoutMs: METADATA_TIMEOUT_MS,
      }),
    createFolder: (name, parentId) =>
      requestJson(isDriveFile, {
        method: "POST",
        path: FILES_PATH,
        query: { fields: FILE_FIELDS },
        content: {
          type: JSON_CONTENT_TYPE,
          body: JSON.stringify({
            name,
            mimeType: FOLDER_MIME_TYPE,
            parents: parentId && [parentId],
          }),
        },
        timeoutMs: METADATA_TIMEOUT_MS,
      }),
    createFile: (upload) =>
      requestJson(isDriveFile, {
        method: "POST",
        path: `/upload${FILES_PATH}`,
        query: { uploadType: "multipart", fields: FILE_FIELDS },
        content: buildMultipartContent(upload),
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    downloadFile: (fileId) =>
      sendRequest(connection, {
        method: "GET",
        path: getFilePath(fileId),
        query: { alt: "media" },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    async deleteFile(fileId) {
      const result = await sendRequest(connection, {
        method: "DELETE",
        path: getFilePath(fileId),
        timeoutMs: METADATA_TIMEOUT_MS,
      })
      if (result.kind !== "ok" && result.kind !== "not-found") return result
      return { kind: "ok", value: undefined }
    },
    async getAccount() {
      const result = await requestJson(isAboutResponse, {
        method: "GET",
        path: "/drive/v3/about",
        query: { fields: "user(permissionId,emailAddress)" },
        timeoutMs: METADATA_TIMEOUT_MS,
      })
      if (result.kind !== "ok") return result
      const { permissionId, emailAddress } = result.value.user
      return { kind: "ok", value: { id: permissionId, email: emailAddress } }
    },
  }
}
