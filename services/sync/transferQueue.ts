import pLimit from "p-limit"
import type { Drive, DriveFile, DriveResult } from "../contracts/drive"
import type { SkipReason, SyncFailureKind } from "./syncStatus"

const MAX_PARALLEL_TRANSFERS = 4

/** After these failures other transfers can still succeed. Any other failure stops the queue. */
const PARTIAL_FAILURE_KINDS: SyncFailureKind[] = ["drive-full", "not-found", "rejected"]

/** Files that an earlier pass could not read, by id and modification time. They are not read again. */
export type SkippedFileCache = Map<string, SkipReason>

export type DecodeResult<Value> = { kind: "ok"; value: Value } | { kind: SkipReason }

export interface FileDecoder<Value> {
  maxByteCount: number
  decodeBytes(bytes: Uint8Array): DecodeResult<Value> | Promise<DecodeResult<Value>>
}

/** Runs the Drive calls of one pass, a few at a time, and collects what went wrong. */
export interface TransferQueue {
  failure?: SyncFailureKind
  skipReasons: SkipReason[]
  isStopped(): boolean
  reportFailure(kind: SyncFailureKind): void
  /** Resolves to undefined where the transfer failed, or the file has gone since it was listed. */
  readFile<Value>(
    file: DriveFile,
    decoder: FileDecoder<Value>,
  ): Promise<DecodeResult<Value> | undefined>
  /** Resolves to undefined where the upload failed or was not attempted. */
  runUpload<Value>(upload: () => Promise<DriveResult<Value>>): Promise<Value | undefined>
  deleteFiles(files: readonly DriveFile[]): Promise<void>
}

export function createTransferQueue(drive: Drive, skippedFiles: SkippedFileCache): TransferQueue {
  const limitConcurrency = pLimit(MAX_PARALLEL_TRANSFERS)

  function runTransfer<Value>(
    transfer: () => Promise<DriveResult<Value>>,
  ): Promise<Value | undefined> {
    return limitConcurrency(async () => {
      if (queue.isStopped()) return undefined
      const result = await transfer()
      if (result.kind === "ok") return result.value
      queue.reportFailure(result.kind)
      return undefined
    })
  }

  async function downloadAndDecode<Value>(
    file: DriveFile,
    decoder: FileDecoder<Value>,
  ): Promise<DriveResult<DecodeResult<Value> | undefined>> {
    if (Number(file.size) > decoder.maxByteCount) return { kind: "ok", value: { kind: "invalid" } }
    const download = await drive.downloadFile(file.id)
    if (download.kind === "not-found") return { kind: "ok", value: undefined }
    if (download.kind !== "ok") return download
    return { kind: "ok", value: await decoder.decodeBytes(download.value) }
  }

  const queue: TransferQueue = {
    skipReasons: [],
    isStopped: () => queue.failure !== undefined && !PARTIAL_FAILURE_KINDS.includes(queue.failure),
    reportFailure(kind) {
      if (!queue.isStopped()) queue.failure = kind
    },
    async readFile(file, decoder) {
      const cacheKey = `${file.id} ${file.modifiedTime}`
      const cachedReason = skippedFiles.get(cacheKey)
      const result = cachedReason
        ? { kind: cachedReason }
        : await runTransfer(() => downloadAndDecode(file, decoder))
      if (result && result.kind !== "ok") {
        skippedFiles.set(cacheKey, result.kind)
        queue.skipReasons.push(result.kind)
      }
      return result
    },
    runUpload: (upload) =>
      runTransfer(async () => (queue.failure === "drive-full" ? { kind: "drive-full" } : upload())),
    async deleteFiles(files) {
      await Promise.all(files.map((file) => runTransfer(() => drive.deleteFile(file.id))))
    },
  }
  return queue
}
