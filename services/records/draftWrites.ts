import { type DraftAttachments, buildRecipeFields } from "@/kitchen/recipe/buildRecipeFields"
import type { Draft } from "@/kitchen/recipe/draft"
import type { RecipeFields } from "@/kitchen/recipe/recipe"
import { createEmptyRecord, getCurrentVersion, saveVersion } from "@/kitchen/records/record"
import { t } from "@/i18n"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import { type WriteContext, ensureCategories } from "./categoryWrites"

/** A draft with the id that it is saved under. Its images must be in the image store already. */
export interface RecipeInput extends DraftAttachments {
  id: string
  draft: Draft
}

async function buildFieldsById(
  context: WriteContext,
  inputs: readonly RecipeInput[],
): Promise<Record<string, RecipeFields>> {
  const categoryNames = inputs.flatMap((input) => input.draft.categoryNames ?? [])
  const categoryIdsByName = await ensureCategories(context, categoryNames)
  const createdAt = new Date(context.services.system.getTime()).toISOString()
  const entries = inputs.map((input) => {
    const draft = { ...input.draft, title: input.draft.title.trim() || t("common.untitled") }
    const namedIds = (draft.categoryNames ?? []).flatMap(
      (name) => categoryIdsByName.get(name) ?? [],
    )
    const categoryIds = [...new Set([...(input.categoryIds ?? []), ...namedIds])]
    return [input.id, buildRecipeFields(draft, { ...input, categoryIds }, createdAt)]
  })
  return Object.fromEntries(entries)
}

/** Saves new recipes in one transaction. An id that exists is skipped, so a retry adds nothing. */
export function addRecipes(
  context: WriteContext,
  inputs: readonly RecipeInput[],
): Promise<WriteResult> {
  const { records } = context
  return attemptWrite(async () => {
    const fieldsById = await buildFieldsById(context, inputs)
    await records.updateRecords(
      "recipe",
      Object.keys(fieldsById),
      (record, id) =>
        record ?? saveVersion(createEmptyRecord(id), fieldsById[id], [], records.createStamp()),
    )
  })
}

/** Saves the Editor's result as a version that replaces `baseRev`, the version that it opened. */
export function saveEditedRecipe(
  context: WriteContext,
  input: RecipeInput,
  baseRev: string | undefined,
): Promise<WriteResult> {
  const { records } = context
  return attemptWrite(async () => {
    const edited = (await buildFieldsById(context, [input]))[input.id]
    const changes = await records.updateRecords("recipe", [input.id], (stored, id) => {
      const record = stored ?? createEmptyRecord<RecipeFields>(id)
      const current = getCurrentVersion(record) ?? edited
      const { createdAt, isFavorite } = current
      const fields = { ...current, ...edited, createdAt, isFavorite, isSample: false }
      return saveVersion(record, fields, baseRev ? [baseRev] : [], records.createStamp())
    })
    if (changes.length === 0) throw new Error(`Recipe "${input.id}" has a later format version`)
  })
}
