import { RECORD_TYPES, type RecordOf, type RecordType } from "@/kitchen/records/parseRecord"
import { getCurrentVersion } from "@/kitchen/records/record"
import type { Drive } from "../contracts/drive"
import { createUploader } from "../drive/createUploader"
import { listAllFiles } from "../drive/listAllFiles"
import type { MergeOutcome, RecordRepository } from "../records/recordRepository"
import { type ImageServices, createImageSync } from "./imageSync"
import { planRecordSync } from "./planRecordSync"
import { syncRecordBatch } from "./syncRecordBatch"
import type { SyncProgress, SyncReport } from "./syncStatus"
import { type SkippedFileCache, createTransferQueue } from "./transferQueue"

/** Each batch is one storage transaction and one update of the screens. */
const BATCH_SIZE = 24

export interface SyncPassOptions {
  drive: Drive
  records: RecordRepository
  services: ImageServices
  skippedFiles: SkippedFileCache
  onProgress(progress: SyncProgress): void
}

function listArrivedTitles(
  outcomes: readonly MergeOutcome<"recipe">[],
): Pick<SyncReport, "addedTitles" | "updatedTitles"> {
  const addedTitles: string[] = []
  const updatedTitles: string[] = []
  for (const { previous, merged } of outcomes) {
    const previousVersion = previous && getCurrentVersion(previous)
    const version = getCurrentVersion(merged)
    if (!version || version.rev === previousVersion?.rev) continue
    if (previousVersion) updatedTitles.push(version.title)
    else addedTitles.push(version.title)
  }
  return { addedTitles, updatedTitles }
}

/**
 * Brings the device and Drive into agreement: first the records, then their images. It is safe to
 * interrupt at any point. Drive failures are reported; a storage failure rejects.
 */
export async function runSyncPass(options: SyncPassOptions): Promise<SyncReport> {
  const { drive, records, services, skippedFiles, onProgress } = options
  const listing = await listAllFiles(drive)
  if (listing.kind !== "ok") {
    return { failure: listing.kind, addedTitles: [], updatedTitles: [], skipReasons: [] }
  }
  const listedFiles = listing.value
  const queue = createTransferQueue(drive, skippedFiles)
  const uploader = createUploader(drive, listedFiles)
  const imageSync = createImageSync(services, queue, uploader, listedFiles)

  async function runBatches<Item, Result>(
    phase: SyncProgress["phase"],
    items: readonly Item[],
    runBatch: (batch: Item[]) => Promise<Result[]>,
  ): Promise<Result[]> {
    const results: Result[] = []
    for (let index = 0; index < items.length && !queue.isStopped(); index += BATCH_SIZE) {
      onProgress({ phase, completedCount: index, totalCount: items.length })
      results.push(...(await runBatch(items.slice(index, index + BATCH_SIZE))))
    }
    return results
  }

  async function syncRecords<Type extends RecordType>(
    type: Type,
  ): Promise<{ outcomes: MergeOutcome<Type>[]; currentRecords: RecordOf<Type>[] }> {
    const loaded = await records.loadRecords(type)
    const outcomes = await runBatches(type, planRecordSync(type, loaded, listedFiles), (tasks) =>
      syncRecordBatch({ records, queue, uploader, imageSync }, type, tasks),
    )
    const recordsById = new Map(loaded.storedRecords.map(({ record }) => [record.id, record]))
    for (const { merged } of outcomes) recordsById.set(merged.id, merged)
    return { outcomes, currentRecords: [...recordsById.values()] }
  }

  await queue.runUpload(uploader.ensureRootFolder)
  // Categories come before recipes, so that a recipe arrives with its category's name.
  for (const type of RECORD_TYPES) if (type !== "recipe") await syncRecords(type)
  const recipes = await syncRecords("recipe")
  await runBatches("image", await imageSync.listUnsyncedImages(recipes.currentRecords), (refs) =>
    Promise.all(refs.map(imageSync.syncImage)),
  )
  const { failure, skipReasons } = queue
  return { failure, skipReasons, ...listArrivedTitles(recipes.outcomes) }
}
