import type { RecipeFields } from "@/kitchen/recipe/recipe"
import { createEmptyRecord, saveVersion } from "@/kitchen/records/record"
import type { StorageEntry } from "@/services/contracts/storage"
import { getRecordKey } from "@/services/records/storedRecord"

/** Storage entries for `recipes`, with the ids "recipe-1", "recipe-2" and so on. */
export function createRecipeEntries(recipes: RecipeFields[]): StorageEntry[] {
  return recipes.map((fields, index) => {
    const id = `recipe-${index + 1}`
    const stamp = { rev: `${id}-rev`, now: Date.parse(fields.createdAt) }
    const record = saveVersion(createEmptyRecord(id), fields, [], stamp)
    return [getRecordKey("recipe", id), JSON.stringify({ record })]
  })
}
