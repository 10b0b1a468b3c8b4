import type { Backup } from "@/kitchen/exchange/backup/openBackup"
import { findImageRefs } from "@/kitchen/recipe/findImageRefs"
import { RECORD_TYPES, type RecordOf, type RecordType } from "@/kitchen/records/parseRecord"
import { getCurrentVersion, listCurrentVersions, mergeRecords } from "@/kitchen/records/record"
import { CancelledError, type ReportProgress } from "@/kitchen/text/progress"
import type { Services } from "../contracts"
import {
  type KeyValueStorage,
  type StorageWrite,
  type WriteFailure,
  attemptWrite,
  classifyWriteError,
} from "../contracts/storage"
import { QUARANTINE_KEY_PREFIX, type RecordRepository } from "../records/recordRepository"
import { deleteUnreferencedImages } from "../records/storageCleanup"
import { computeTrashWrites } from "../records/trash"

interface RestoreContext {
  records: RecordRepository
  services: Pick<Services, "storage" | "images" | "system" | "hashBytes">
}

interface RecipeCounts {
  addedCount: number
  updatedCount: number
  /** Recipes that one side holds and the other deleted later. They go to Recently deleted. */
  trashedCount: number
}

export interface RestoreSummary extends RecipeCounts {
  damagedRecordCount: number
  newerFormatCount: number
  /** Images that the records name, and that are neither on the device nor intact in the backup. */
  missingImageCount: number
}

type RestoreResult = { kind: "ok"; summary: RestoreSummary } | { kind: "cancelled" } | WriteFailure

function writeAbsentItems(storage: KeyValueStorage, writes: StorageWrite[]): Promise<void> {
  const keys = writes.map(([key]) => key)
  return storage.updateItems(keys, (values) =>
    writes.filter((_, index) => values[index] === undefined),
  )
}

async function mergeIntoStorage<Type extends RecordType>(
  records: RecordRepository,
  type: Type,
  incomingRecords: readonly RecordOf<Type>[],
): Promise<void> {
  const incomingById = new Map(incomingRecords.map((record) => [record.id, record]))
  await records.updateRecords(type, [...incomingById.keys()], (stored, id) => {
    const incoming = incomingById.get(id)
    return stored && incoming ? mergeRecords(stored, incoming) : incoming
  })
}

async function restoreRecipes(
  { records, services }: RestoreContext,
  backupRecords: readonly RecordOf<"recipe">[],
): Promise<RecipeCounts> {
  const { storedRecords } = await records.loadRecords("recipe")
  const storedById = new Map(storedRecords.map(({ record }) => [record.id, record]))
  // Each device gives the samples its own ids, so only their titles identify them.
  const storedSampleTitles = listCurrentVersions(storedById.values())
    .filter(({ sourceType }) => sourceType === "sample")
    .map(({ title }) => title)
  const incomingRecords = backupRecords.filter((record) => {
    const version = getCurrentVersion(record)
    return !(version?.isSample && storedSampleTitles.includes(version.title))
  })

  const counts: RecipeCounts = { addedCount: 0, updatedCount: 0, trashedCount: 0 }
  const trashWrites: StorageWrite[] = []
  for (const incoming of incomingRecords) {
    const stored = storedById.get(incoming.id)
    const merged = mergeRecords(stored ?? incoming, incoming)
    const before = stored && getCurrentVersion(stored)
    const after = getCurrentVersion(merged)
    if (after && !before) counts.addedCount += 1
    else if (after && after.rev !== before?.rev) counts.updatedCount += 1
    else if (!after && (before || getCurrentVersion(incoming))) {
      counts.trashedCount += 1
      trashWrites.push(...computeTrashWrites(incoming, merged, services.system.getTime()))
    }
  }

  await mergeIntoStorage(records, "recipe", incomingRecords)
  await writeAbsentItems(services.storage, trashWrites)
  return counts
}

/** Resolves to false where the image is absent from the backup or does not match its hash. */
async function restoreImage(
  { services }: RestoreContext,
  backup: Backup,
  imageRef: string,
): Promise<boolean> {
  const bytes = await backup.readImage(imageRef)
  if (!bytes || `${await services.hashBytes(bytes)}.jpg` !== imageRef) return false
  await services.images.writeImageBytes(imageRef, bytes)
  return true
}

/**
 * Merges `backup` into the box. Images are written first, and no record is written before the last
 * call of `reportProgress`, so a cancelled restore changes nothing. A repeat adds nothing twice.
 */
export async function restoreBackup(
  context: RestoreContext,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const { records, services } = context
  const writtenRefs: string[] = []
  try {
    const { recordsByType, newerFormatCount, damagedRecordCount } = await backup.readRecords()
    const quarantine = (await backup.readQuarantine()).filter(([key]) =>
      key.startsWith(QUARANTINE_KEY_PREFIX),
    )

    const values = [...Object.values(recordsByType).flat(), ...quarantine]
    const absentRefs = new Set(values.flatMap((value) => findImageRefs(JSON.stringify(value))))
    for (const imageRef of await services.images.listImageRefs()) absentRefs.delete(imageRef)
    for (const [index, imageRef] of [...absentRefs].entries()) {
      await reportProgress(index / absentRefs.size)
      if (await restoreImage(context, backup, imageRef)) writtenRefs.push(imageRef)
    }
    await reportProgress(1)

    for (const type of RECORD_TYPES) {
      if (type !== "recipe") await mergeIntoStorage(records, type, recordsByType[type])
    }
    const recipeCounts = await restoreRecipes(context, recordsByType.recipe)
    await writeAbsentItems(services.storage, quarantine)
    const missingImageCount = absentRefs.size - writtenRefs.length
    return {
      kind: "ok",
      summary: { ...recipeCounts, damagedRecordCount, newerFormatCount, missingImageCount },
    }
  } catch (error) {
    return error instanceof CancelledError ? { kind: "cancelled" } : classifyWriteError(error)
  } finally {
    await attemptWrite(() => deleteUnreferencedImages(services, writtenRefs))
  }
}
