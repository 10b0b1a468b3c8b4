import { type RecordOf, type RecordType, parseRecord } from "@/kitchen/records/parseRecord"
import { mergeRecords } from "@/kitchen/records/record"
import type { DriveFile } from "../contracts/drive"
import type { Uploader } from "../drive/createUploader"
import { getRecordFileName } from "../drive/recordFileName"
import { parseJsonBytes } from "../drive/sendRequest"
import type { MergeOutcome, RecordRepository } from "../records/recordRepository"
import type { StoredRecord } from "../records/storedRecord"
import { sortFilesById } from "./groupFiles"
import type { ImageSync } from "./imageSync"
import type { RecordTask } from "./planRecordSync"
import type { DecodeResult, TransferQueue } from "./transferQueue"

/** Android cannot read a larger value back from storage. */
const MAX_RECORD_BYTE_COUNT = 2_000_000

export interface BatchContext {
  records: RecordRepository
  queue: TransferQueue
  uploader: Uploader
  imageSync: ImageSync
}

interface DownloadedTask<Type extends RecordType> extends Omit<RecordTask<Type>, "unreadFiles"> {
  remoteRecords: RecordOf<Type>[]
  hasNewerFormat: boolean
}

function decodeRecordFile<Type extends RecordType>(
  type: Type,
  file: DriveFile,
  bytes: Uint8Array,
): DecodeResult<RecordOf<Type>> {
  const result = parseRecord(type, parseJsonBytes(bytes))
  if (result.kind !== "ok") return result
  const matchesName = getRecordFileName(type, result.record) === file.name
  return matchesName ? { kind: "ok", value: result.record } : { kind: "invalid" }
}

async function downloadUnreadFiles<Type extends RecordType>(
  queue: TransferQueue,
  type: Type,
  { unreadFiles, ...task }: RecordTask<Type>,
): Promise<DownloadedTask<Type>> {
  const results = await Promise.all(
    unreadFiles.map((file) =>
      queue.readFile(file, {
        maxByteCount: MAX_RECORD_BYTE_COUNT,
        decodeBytes: (bytes) => decodeRecordFile(type, file, bytes),
      }),
    ),
  )
  const readFiles = unreadFiles.filter((_file, index) => results[index]?.kind === "ok")
  return {
    ...task,
    mergedFiles: [...task.mergedFiles, ...readFiles],
    remoteRecords: results.flatMap((result) => (result?.kind === "ok" ? [result.value] : [])),
    hasNewerFormat: results.some((result) => result?.kind === "newer-format"),
  }
}

/** Ensures that a file holds `record`, and only then deletes the other files merged into it. */
async function publishRecord<Type extends RecordType>(
  { queue, uploader, imageSync }: BatchContext,
  type: Type,
  record: RecordOf<Type>,
  mergedFiles: readonly DriveFile[],
): Promise<StoredRecord<Type> | undefined> {
  const fileName = getRecordFileName(type, record)
  let currentFile = sortFilesById(mergedFiles).find((file) => file.name === fileName)
  if (!currentFile && (await imageSync.uploadImagesOf(record))) {
    currentFile = await queue.runUpload(() => uploader.uploadRecordFile(type, record))
  }
  if (!currentFile) return undefined
  await queue.deleteFiles(mergedFiles.filter((file) => file !== currentFile))
  return { record, remoteFileId: currentFile.id, remoteModifiedAt: currentFile.modifiedTime }
}

/** Downloads, merges and uploads some records. What was transferred before a failure is kept. */
export async function syncRecordBatch<Type extends RecordType>(
  context: BatchContext,
  type: Type,
  tasks: readonly RecordTask<Type>[],
): Promise<MergeOutcome<Type>[]> {
  const { records, queue } = context
  const downloads = await Promise.all(tasks.map((task) => downloadUnreadFiles(queue, type, task)))

  // `localRecord` is merged in as well, because its files count as merged even if storage lost it.
  const incomingRecords = downloads
    .filter(({ remoteRecords }) => remoteRecords.length > 0)
    .map(({ localRecord, remoteRecords }) =>
      remoteRecords.reduce(mergeRecords, localRecord ?? remoteRecords[0]),
    )
  const outcomes = await records.mergeRemoteRecords(type, incomingRecords)
  const mergedById = new Map(outcomes.map(({ merged }) => [merged.id, merged]))

  const publications = downloads.map((task) => {
    const record = task.remoteRecords.length > 0 ? mergedById.get(task.id) : task.localRecord
    if (!record || task.hasNewerFormat) return undefined
    return publishRecord(context, type, record, task.mergedFiles)
  })
  const published = (await Promise.all(publications)).filter((entry) => entry !== undefined)
  await records.setRemoteFields(type, published)
  return outcomes
}
