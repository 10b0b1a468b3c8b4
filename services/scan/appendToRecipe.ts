import { buildRecipeFields } from "@/kitchen/recipe/buildRecipeFields"
import type { Draft } from "@/kitchen/recipe/draft"
import { getDraftFromRecipe } from "@/kitchen/recipe/getDraftFromRecipe"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import { getCurrentVersion, patchCurrentVersion } from "@/kitchen/records/record"
import { appendDraft } from "@/kitchen/scan/draftEdits"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import type { RecordRepository } from "../records/recordRepository"

/** Adds `pages`, and the `draft` read from them, to the end of a saved recipe. Idempotent. */
export function appendToRecipe(
  records: RecordRepository,
  recipeId: string,
  draft: Draft,
  pages: RecipePage[],
): Promise<WriteResult<unknown>> {
  return attemptWrite(() =>
    records.updateRecords("recipe", [recipeId], (record) => {
      const recipe = record && getCurrentVersion(record)
      if (!record || !recipe) throw new Error(`Recipe "${recipeId}" does not exist`)
      if (recipe.pages.some(({ id }) => id === pages[0].id)) return record
      const fields = buildRecipeFields(
        appendDraft(getDraftFromRecipe(recipe), draft, recipe.pages.length),
        { ...recipe, pages: [...recipe.pages, ...pages] },
        recipe.createdAt,
      )
      const changes = { ...fields, isFavorite: recipe.isFavorite }
      return patchCurrentVersion(record, changes, records.createStamp())
    }),
  )
}
