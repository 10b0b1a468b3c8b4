import type { RecordOf, RecordType } from "@/kitchen/records/parseRecord"
import type { DriveFile } from "../contracts/drive"
import { getRecordFileName, parseRecordFileName } from "../drive/recordFileName"
import type { LoadedRecords } from "../records/recordRepository"
import type { StoredRecord } from "../records/storedRecord"
import { groupFiles } from "./groupFiles"

/** A record whose copy on the device and whose files in Drive do not match. */
export interface RecordTask<Type extends RecordType> {
  id: string
  localRecord?: RecordOf<Type>
  /** Files that hold nothing that `localRecord` lacks. */
  mergedFiles: DriveFile[]
  unreadFiles: DriveFile[]
}

function isUntouchedSample(record: RecordOf<RecordType>): boolean {
  return record.versions.every((version) => "isSample" in version && version.isSample)
}

export function isWaitingForUpload({ record, remoteFileId }: StoredRecord<RecordType>): boolean {
  return remoteFileId === undefined && !isUntouchedSample(record)
}

function isCurrentFile(stored: StoredRecord<RecordType>, file: DriveFile): boolean {
  return file.id === stored.remoteFileId && file.modifiedTime === stored.remoteModifiedAt
}

function isMergedFile(
  type: RecordType,
  stored: StoredRecord<RecordType>,
  file: DriveFile,
): boolean {
  if (stored.remoteFileId) return isCurrentFile(stored, file)
  return file.id === stored.supersededFileId || file.name === getRecordFileName(type, stored.record)
}

/** Compares every record of `type` with the listing. A missing file means "upload", never "delete". */
export function planRecordSync<Type extends RecordType>(
  type: Type,
  { storedRecords, newerFormatIds }: LoadedRecords<Type>,
  listedFiles: readonly DriveFile[],
): RecordTask<Type>[] {
  const filesById = groupFiles(listedFiles, (name) => {
    const parsedName = parseRecordFileName(name)
    return parsedName?.type === type ? parsedName.id : undefined
  })
  for (const id of newerFormatIds) filesById.delete(id)
  const storedById = new Map(storedRecords.map((stored) => [stored.record.id, stored]))

  // Listed ids come first, so that downloads do not wait behind a long first upload.
  return [...new Set([...filesById.keys(), ...storedById.keys()])].flatMap(
    (id): RecordTask<Type>[] => {
      const files = filesById.get(id) ?? []
      const stored = storedById.get(id)
      if (!stored) return [{ id, mergedFiles: [], unreadFiles: files }]
      if (files.length === 1 && isCurrentFile(stored, files[0])) return []
      if (files.length === 0 && isUntouchedSample(stored.record)) return []
      const mergedFiles = files.filter((file) => isMergedFile(type, stored, file))
      const unreadFiles = files.filter((file) => !mergedFiles.includes(file))
      return [{ id, localRecord: stored.record, mergedFiles, unreadFiles }]
    },
  )
}
