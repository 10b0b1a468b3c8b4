import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { isArrayOf, isString } from "@/kitchen/records/guards"
import type { KeyValueStorage } from "../contracts/storage"
import { getRecordKey, parseStoredRecord } from "./storedRecord"
import { type StoredValue, createStoredValue } from "./storedValue"

/** A smaller library loads whole before its first screen with no noticeable wait. */
const MIN_LIBRARY_SIZE = 200
/** Enough cards to fill a large display. */
const FIRST_RECIPE_COUNT = 24

function openFirstRecipeIds(storage: KeyValueStorage): StoredValue<string[]> {
  return createStoredValue(storage, "first-recipe-ids", (value) => isArrayOf(value, isString))
}

/** Remembers which recipes head the list. This is only a hint, so a failed write is ignored. */
export async function storeFirstRecipeIds(
  storage: KeyValueStorage,
  sortedRecipes: readonly Recipe[],
): Promise<void> {
  const count = sortedRecipes.length < MIN_LIBRARY_SIZE ? 0 : FIRST_RECIPE_COUNT
  const ids = sortedRecipes.slice(0, count).map((recipe) => recipe.id)
  const storedIds = openFirstRecipeIds(storage)
  if (`${(await storedIds.load()) ?? ""}` !== `${ids}`) await storedIds.update(() => ids)
}

/** The recipes that last headed the list, read from their current records. */
export async function loadFirstRecipes(storage: KeyValueStorage): Promise<Recipe[]> {
  const ids = (await openFirstRecipeIds(storage).load()) ?? []
  const values = await Promise.all(ids.map((id) => storage.getItem(getRecordKey("recipe", id))))
  return values.flatMap((value) => {
    const parsed = parseStoredRecord("recipe", value)
    return (parsed.kind === "ok" && getRecipeFromRecord(parsed.stored.record)) || []
  })
}
