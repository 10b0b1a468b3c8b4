export const FOLDER_MIME_TYPE = "application/vnd.google-apps.folder"

/** A file or a folder. Names are not unique. Times are ISO 8601 strings from Drive's clock. */
export interface DriveFile {
  id: string
  name: string
  mimeType: string
  parents?: string[]
  createdTime: string
  modifiedTime: string
  /** A decimal byte count. Folders have none. */
  size?: string
}

export interface DriveFilePage {
  files: DriveFile[]
  nextPageToken?: string
}

/** Exact matches. An empty filter matches every untrashed file that the app created. */
export type DriveFilter = Partial<Pick<DriveFile, "name" | "mimeType">>

export interface DriveUpload {
  name: string
  mimeType: string
  parentId: string
  bytes: Uint8Array
}

export interface DriveAccount {
  /** Stays the same when the e-mail address changes. */
  id: string
  email: string
}

export interface DriveFailure {
  kind:
    | "offline"
    /** The request may have taken effect. */
    | "timeout"
    /** The access token reached its expiry time, and renewing it needs a user gesture. */
    | "token-expired"
    /** The access token was refused, or lacks the Drive scope. */
    | "unauthorized"
    | "drive-full"
    /** A rate limit or a server error that outlasted the retries, or a malformed response. */
    | "unavailable"
    /** The Drive API is not enabled in the Google Cloud project. */
    | "api-disabled"
    | "not-found"
    /** Any other 4xx status. */
    | "rejected"
}

export type DriveResult<Value> = { kind: "ok"; value: Value } | DriveFailure

/** Resolves to an access token. Given the token that Drive refused, it resolves to a renewed one. */
export type TokenProvider = (refusedToken?: string) => Promise<DriveResult<string>>

/** Drive has no conditional write, so this interface has no way to overwrite a file. */
export interface Drive {
  /** A listing may lag behind writes, and its pages may repeat or miss files. */
  listPage(filter: DriveFilter, pageToken?: string): Promise<DriveResult<DriveFilePage>>
  createFolder(name: string, parentId?: string): Promise<DriveResult<DriveFile>>
  createFile(upload: DriveUpload): Promise<DriveResult<DriveFile>>
  downloadFile(fileId: string): Promise<DriveResult<Uint8Array>>
  /** Succeeds also where the file no longer exists. */
  deleteFile(fileId: string): Promise<DriveResult<void>>
  getAccount(): Promise<DriveResult<DriveAccount>>
}
