import { isInCategory } from "@/kitchen/recipe/category"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { SAMPLE_RECIPES } from "@/kitchen/samples/sampleRecipes"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import { type WriteContext, ensureCategories, loadCategories } from "./categoryWrites"
import { addRecipes } from "./draftWrites"
import { deleteRecords } from "./recordWrites"

export async function addSampleRecipes(context: WriteContext): Promise<WriteResult> {
  const { createId } = context.services.system
  const names = SAMPLE_RECIPES.flatMap((draft) => draft.categoryNames ?? [])
  const result = await attemptWrite(() => ensureCategories(context, names, { isFromSamples: true }))
  if (result.kind !== "ok") return result
  return addRecipes(
    context,
    SAMPLE_RECIPES.map((draft) => ({ id: createId(), draft, sourceType: "sample" })),
  )
}

/** Untouched samples never sync, so they are removed without tombstones. */
export async function removeSampleRecipes(
  { records }: WriteContext,
  recipes: readonly Recipe[],
): Promise<WriteResult<unknown>> {
  const sampleIds = recipes.filter((recipe) => recipe.isSample).map((recipe) => recipe.id)
  const result = await attemptWrite(() =>
    records.updateRecords("recipe", sampleIds, (record) =>
      record?.versions.every((version) => version.deleted || version.isSample) ? undefined : record,
    ),
  )
  if (result.kind !== "ok") return result

  const usedCategoryIds = recipes.flatMap((recipe) => (recipe.isSample ? [] : recipe.categoryIds))
  const unusedCategoryIds = (await loadCategories(records))
    .filter((category) => category.isFromSamples && !isInCategory(usedCategoryIds, category))
    .map((category) => category.id)
  return deleteRecords(records, "category", unusedCategoryIds)
}
