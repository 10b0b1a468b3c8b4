import {
  type Drive,
  type DriveAccount,
  type DriveFailure,
  type DriveFile,
  type DriveFilePage,
  type DriveFilter,
  type DriveResult,
  FOLDER_MIME_TYPE,
} from "@/services/contracts/drive"

const START_TIME = Date.parse("2027-01-01T00:00:00Z")

export type DriveMethod = keyof Drive

/** With `isReplyLost`, the call takes effect before it fails. */
export type DriveFault = DriveFailure & { isReplyLost?: boolean }

/** A tick is the number of calls that the drive has received. */
interface Entry {
  file: DriveFile
  bytes?: Uint8Array
  createdTick: number
  /** When the file was trashed or deleted. */
  removedTick?: number
}

export interface MemoryDrive extends Drive {
  /** The method of each call received, in order. */
  calls: DriveMethod[]
  pageSize: number
  /** A listing shows the drive as it was this many calls ago. */
  listingLag: number
  /** Assign a function that returns a fault to make calls fail, time out or be refused. */
  injectFault?: (method: DriveMethod) => DriveFault | undefined
  /** The untrashed files, without lag and without folders. A path reads `Recipe Box/name`. */
  inspectFiles(): { id: string; name: string; path: string; bytes: Uint8Array }[]
  /** The untrashed folders, oldest first. */
  inspectFolders(): DriveFile[]
  /** Moves a file, or a folder with its descendants, to the trash, as a user of Drive can. */
  trashFile(fileId: string): void
}

/** An in-memory Drive. Like the real one it repeats names, pages its listings and can lag. */
export function createMemoryDrive(email = "cook@example.com"): MemoryDrive {
  const account: DriveAccount = { id: `id-of-${email}`, email }
  const entries = new Map<string, Entry>()

  async function handleCall<Value>(
    method: DriveMethod,
    execute: () => DriveResult<Value>,
  ): Promise<DriveResult<Value>> {
    drive.calls.push(method)
    const fault = drive.injectFault?.(method)
    if (!fault) return execute()
    if (fault.isReplyLost) execute()
    return { kind: fault.kind }
  }

  function addEntry(
    { name, mimeType }: Pick<DriveFile, "name" | "mimeType">,
    parentId: string | undefined,
    bytes?: Uint8Array,
  ): DriveResult<DriveFile> {
    const parent = parentId ? entries.get(parentId) : undefined
    if (parentId && !parent) return { kind: "not-found" }
    const createdTick = drive.calls.length
    const time = new Date(START_TIME + createdTick).toISOString()
    // Multiplicative hashing keeps ids unique and unrelated to creation order, as Drive's are.
    const id = `file-${(Math.imul(entries.size + 1, 0x9e3779b1) >>> 0).toString(36)}`
    const file: DriveFile = {
      id,
      name,
      mimeType,
      parents: [parentId ?? "root"],
      createdTime: time,
      modifiedTime: time,
      size: bytes && String(bytes.length),
    }
    const removedTick = parent?.removedTick === undefined ? undefined : createdTick
    entries.set(id, { file, bytes, createdTick, removedTick })
    return { kind: "ok", value: file }
  }

  function listEntriesAt(tick: number): Entry[] {
    return [...entries.values()].filter(
      ({ createdTick, removedTick = Infinity }) => createdTick <= tick && removedTick > tick,
    )
  }

  /** A page token is an offset, so writes between two pages make a listing repeat or miss files. */
  function readPage({ name, mimeType }: DriveFilter, pageToken = "0"): DriveResult<DriveFilePage> {
    const startIndex = Number(pageToken)
    if (!Number.isInteger(startIndex)) return { kind: "rejected" }
    const files = listEntriesAt(drive.calls.length - drive.listingLag)
      .map((entry) => entry.file)
      .filter((file) => (name ?? file.name) === file.name)
      .filter((file) => (mimeType ?? file.mimeType) === file.mimeType)
      .reverse()
    const endIndex = startIndex + drive.pageSize
    const nextPageToken = endIndex < files.length ? String(endIndex) : undefined
    return { kind: "ok", value: { files: files.slice(startIndex, endIndex), nextPageToken } }
  }

  function getPath(file: DriveFile): string {
    const parent = entries.get(file.parents?.[0] ?? "root")
    return parent ? `${getPath(parent.file)}/${file.name}` : file.name
  }

  const drive: MemoryDrive = {
    calls: [],
    pageSize: 1000,
    listingLag: 0,
    listPage: (filter, pageToken) => handleCall("listPage", () => readPage(filter, pageToken)),
    createFolder: (name, parentId) =>
      handleCall("createFolder", () => addEntry({ name, mimeType: FOLDER_MIME_TYPE }, parentId)),
    createFile: (upload) =>
      handleCall("createFile", () => addEntry(upload, upload.parentId, upload.bytes)),
    downloadFile: (fileId) =>
      handleCall<Uint8Array>("downloadFile", () => {
        const bytes = entries.get(fileId)?.bytes
        return bytes ? { kind: "ok", value: bytes } : { kind: "not-found" }
      }),
    deleteFile: (fileId) =>
      handleCall("deleteFile", () => {
        const entry = entries.get(fileId)
        if (entry) {
          entry.bytes = undefined
          entry.removedTick ??= drive.calls.length
        }
        return { kind: "ok", value: undefined }
      }),
    getAccount: () => handleCall("getAccount", () => ({ kind: "ok", value: account })),
    inspectFiles: () =>
      listEntriesAt(drive.calls.length).flatMap(({ file, bytes }) =>
        bytes ? [{ id: file.id, name: file.name, path: getPath(file), bytes }] : [],
      ),
    inspectFolders: () =>
      listEntriesAt(drive.calls.length).flatMap(({ file, bytes }) => (bytes ? [] : [file])),
    trashFile(fileId) {
      for (const entry of entries.values()) {
        if (entry.file.id === fileId) entry.removedTick ??= drive.calls.length
        else if (entry.file.parents?.includes(fileId)) drive.trashFile(entry.file.id)
      }
    },
  }
  return drive
}
