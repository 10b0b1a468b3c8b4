import type { RecipeFields } from "@/kitchen/recipe/recipe"
import type { RecordOf } from "@/kitchen/records/parseRecord"
import {
  createEmptyRecord,
  getCurrentVersion,
  listLiveVersions,
  markCooked,
  saveVersion,
} from "@/kitchen/records/record"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import type { WriteContext } from "./categoryWrites"
import type { RecordRepository } from "./recordRepository"
import { loadTrashEntry } from "./trash"

function updateRecipeRecord(
  records: RecordRepository,
  id: string,
  update: (record: RecordOf<"recipe">) => RecordOf<"recipe">,
): Promise<WriteResult<unknown>> {
  return attemptWrite(() =>
    records.updateRecords("recipe", [id], (record) => record && update(record)),
  )
}

export function markRecipeCooked(
  records: RecordRepository,
  id: string,
): Promise<WriteResult<unknown>> {
  return updateRecipeRecord(records, id, (record) => markCooked(record, records.createStamp().now))
}

/** Saves the version again as the newest. The version that was displayed becomes the earlier one. */
export function promoteEarlierVersion(
  records: RecordRepository,
  id: string,
  rev: string,
): Promise<WriteResult<unknown>> {
  return updateRecipeRecord(records, id, (record) => {
    const version = listLiveVersions(record).find((candidate) => candidate.rev === rev)
    return version
      ? saveVersion<RecipeFields>(record, version, [rev], records.createStamp())
      : record
  })
}

/** The kept content gets a new revision, so two devices that each discard one keep at least one. */
export function discardEarlierVersion(
  records: RecordRepository,
  id: string,
  rev: string,
): Promise<WriteResult<unknown>> {
  return updateRecipeRecord(records, id, (record) => {
    const current = getCurrentVersion(record)
    if (!current) return record
    return saveVersion<RecipeFields>(record, current, [current.rev, rev], records.createStamp())
  })
}

/** Restoring is a new save of the trash copy that replaces the tombstones. */
export function restoreRecipe(
  { records, services }: WriteContext,
  id: string,
): Promise<WriteResult> {
  return attemptWrite(async () => {
    const entry = await loadTrashEntry(services.storage, id)
    if (!entry) return
    await records.updateRecords("recipe", [id], (stored) => {
      const record = stored ?? createEmptyRecord<RecipeFields>(id)
      const tombstoneRevs = record.versions.filter(({ deleted }) => deleted).map(({ rev }) => rev)
      const baseRevs = [...tombstoneRevs, entry.version.rev]
      // Its tombstone may have synced, so a restored sample must sync too, as the user's own.
      const fields = { ...entry.version, isSample: false }
      return saveVersion<RecipeFields>(record, fields, baseRevs, records.createStamp())
    })
  })
}
