import { type VersionedRecord, getCurrentVersion, listLiveVersions } from "../records/record"
import type { Recipe, RecipeFields } from "./recipe"

/** Returns undefined for a deleted recipe. */
export function getRecipeFromRecord(record: VersionedRecord<RecipeFields>): Recipe | undefined {
  const current = getCurrentVersion(record)
  if (!current) return undefined
  const earlierVersions = record.versions.length > 1 ? listLiveVersions(record).slice(1) : []
  return { ...current, id: record.id, lastCookedAt: record.lastCookedAt, earlierVersions }
}
