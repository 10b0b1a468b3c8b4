import type { RecipeFields } from "@/kitchen/recipe/recipe"
import { isRecipeFields } from "@/kitchen/recipe/recipeGuard"
import { isObject, isString, isTimestamp } from "@/kitchen/records/guards"
import type { RecordOf } from "@/kitchen/records/parseRecord"
import {
  type LiveVersion,
  RECORD_FORMAT,
  getCurrentVersion,
  listLiveVersions,
} from "@/kitchen/records/record"
import { parseJson } from "@/kitchen/text/parseJson"
import type { KeyValueStorage, StorageWrite } from "../contracts/storage"

export const TRASH_RETENTION_DAYS = 30
const TRASH_KEY_PREFIX = "trash/"

/** The copy of a deleted recipe that "Recently deleted" lists. It never syncs. */
export interface TrashEntry {
  format: number
  id: string
  deletedAt: string
  version: LiveVersion<RecipeFields>
}

export function getTrashKey(recipeId: string): string {
  return TRASH_KEY_PREFIX + recipeId
}

/**
 * The trash writes that belong in the same transaction as a change of a recipe record. A delete
 * from any device leaves a copy, and so does an edit that arrives after a later delete.
 */
export function computeTrashWrites(
  previous: RecordOf<"recipe"> | undefined,
  next: RecordOf<"recipe">,
  now: number,
): StorageWrite[] {
  const key = getTrashKey(next.id)
  const previousVersion = previous && getCurrentVersion(previous)
  if (getCurrentVersion(next)) return previous && !previousVersion ? [[key, undefined]] : []

  const version = listLiveVersions(next)[0] ?? previousVersion
  if (!version) return []
  const deletedAt = new Date(now).toISOString()
  const entry: TrashEntry = { format: RECORD_FORMAT, id: next.id, deletedAt, version }
  return [[key, JSON.stringify(entry)]]
}

function isTrashEntry(value: unknown): value is TrashEntry {
  return (
    isObject(value) &&
    value.format === RECORD_FORMAT &&
    isString(value.id) &&
    isTimestamp(value.deletedAt) &&
    isRecipeFields(value.version)
  )
}

export async function loadTrashEntry(
  storage: KeyValueStorage,
  recipeId: string,
): Promise<TrashEntry | undefined> {
  const value = parseJson(await storage.getItem(getTrashKey(recipeId)))
  return isTrashEntry(value) ? value : undefined
}

/** Most recently deleted first. */
export async function loadTrashEntries(storage: KeyValueStorage): Promise<TrashEntry[]> {
  const entries = await storage.listEntries(TRASH_KEY_PREFIX)
  return entries
    .map(([, value]) => parseJson(value))
    .filter(isTrashEntry)
    .sort((first, second) => (first.deletedAt < second.deletedAt ? 1 : -1))
}
