import type { RecordType } from "@/kitchen/records/parseRecord"
import { type VersionedRecord, getCurrentVersion } from "@/kitchen/records/record"
import {
  type Drive,
  type DriveFile,
  type DriveResult,
  type DriveUpload,
  FOLDER_MIME_TYPE,
} from "../contracts/drive"
import { getRecordFileName } from "./recordFileName"

const ROOT_FOLDER_NAME = "Recipe Box"
const IMAGE_FOLDER_NAME = "Pictures"
const TOMBSTONE_FOLDER_NAME = "Deleted"
const FOLDER_NAMES_BY_TYPE: Record<RecordType, string> = {
  recipe: ROOT_FOLDER_NAME,
  category: "Categories",
  shoppingItem: "Shopping list",
}

type FileResult = Promise<DriveResult<DriveFile>>

/** Creates files under their names and in their folders. It never changes or removes a file. */
export interface Uploader {
  uploadRecordFile(type: RecordType, record: VersionedRecord<unknown>): FileResult
  uploadImageFile(imageRef: string, bytes: Uint8Array): FileResult
  ensureRootFolder(): FileResult
}

function compareOldestFirst(first: DriveFile, second: DriveFile): number {
  return first.createdTime + first.id < second.createdTime + second.id ? -1 : 1
}

/**
 * `listedFiles` is a fresh listing that includes the folders. Of folders that share a name the
 * oldest is used, and a missing folder is created on first use.
 */
export function createUploader(drive: Drive, listedFiles: readonly DriveFile[]): Uploader {
  const folders = listedFiles
    .filter((file) => file.mimeType === FOLDER_MIME_TYPE)
    .sort(compareOldestFirst)
  const folderLookups = new Map<string, FileResult>()

  async function findOrCreateFolder(name: string): FileResult {
    const parent = name === ROOT_FOLDER_NAME ? undefined : await ensureFolder(ROOT_FOLDER_NAME)
    if (parent && parent.kind !== "ok") return parent
    const parentId = parent?.value.id
    const existingFolder = folders.find(
      (folder) => folder.name === name && (!parentId || folder.parents?.includes(parentId)),
    )
    return existingFolder
      ? { kind: "ok", value: existingFolder }
      : drive.createFolder(name, parentId)
  }

  function ensureFolder(name: string): FileResult {
    const lookup = folderLookups.get(name) ?? findOrCreateFolder(name)
    folderLookups.set(name, lookup)
    return lookup
  }

  async function uploadFile(folderName: string, file: Omit<DriveUpload, "parentId">): FileResult {
    const folder = await ensureFolder(folderName)
    return folder.kind === "ok" ? drive.createFile({ ...file, parentId: folder.value.id }) : folder
  }

  return {
    uploadRecordFile: (type, record) =>
      uploadFile(getCurrentVersion(record) ? FOLDER_NAMES_BY_TYPE[type] : TOMBSTONE_FOLDER_NAME, {
        name: getRecordFileName(type, record),
        mimeType: "application/json",
        bytes: new TextEncoder().encode(JSON.stringify(record)),
      }),
    uploadImageFile: (imageRef, bytes) =>
      uploadFile(IMAGE_FOLDER_NAME, { name: imageRef, mimeType: "image/jpeg", bytes }),
    ensureRootFolder: () => ensureFolder(ROOT_FOLDER_NAME),
  }
}
