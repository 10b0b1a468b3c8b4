import type { Recipe } from "@/kitchen/recipe/recipe"
import { SAMPLE_RECIPES } from "@/kitchen/samples/sampleRecipes"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import type { WriteContext } from "./categoryWrites"
import { addRecipes } from "./draftWrites"

export function addSampleRecipes(context: WriteContext): Promise<WriteResult> {
  const { createId } = context.services.system
  return addRecipes(
    context,
    SAMPLE_RECIPES.map((draft) => ({ id: createId(), draft, sourceType: "sample" })),
  )
}

/** Untouched samples never sync, so they are removed without tombstones. */
export function removeSampleRecipes(
  { records }: WriteContext,
  recipes: readonly Recipe[],
): Promise<WriteResult<unknown>> {
  const sampleIds = recipes.filter((recipe) => recipe.isSample).map((recipe) => recipe.id)
  return attemptWrite(() =>
    records.updateRecords("recipe", sampleIds, (record) =>
      record?.versions.every((version) => version.deleted || version.isSample) ? undefined : record,
    ),
  )
}
