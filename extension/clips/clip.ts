import { getDuplicateKey } from "@/kitchen/exchange/getDuplicateKey"
import { buildRecipeFields } from "@/kitchen/recipe/buildRecipeFields"
import type { Draft } from "@/kitchen/recipe/draft"
import { getSourceHost } from "@/kitchen/recipe/getSourceHost"
import { type RecipeFields, listRawIngredients } from "@/kitchen/recipe/recipe"
import { isRecipeFields } from "@/kitchen/recipe/recipeGuard"
import { listContentLines } from "@/kitchen/recipe/sections"
import { isObject, isString } from "@/kitchen/records/guards"
import { hashContent } from "@/kitchen/text/hashContent"
import type { SystemServices } from "@/services/contracts/system"
import type { ClipSummary } from "../messages"

/** A recipe taken from a page. Every upload attempt uses the same `id` and `rev`. */
export interface Clip {
  /** Equal for two clicks on the same content. */
  key: string
  id: string
  rev: string
  fields: RecipeFields
  /** A JPEG. */
  imageBase64?: string
}

export function isClip(value: unknown): value is Clip {
  return (
    isObject(value) &&
    [value.key, value.id, value.rev].every(isString) &&
    isRecipeFields(value.fields)
  )
}

/** A recipe's key omits its URL, which a "Jump to recipe" link changes. */
function computeClipKey(draft: Draft): string {
  const identity =
    draft.ingredients.length > 0 ? getDuplicateKey(draft) : [draft.sourceUrl, draft.notes]
  return hashContent(JSON.stringify([identity, draft.steps]))
}

export function createClip(draft: Draft, system: SystemServices): Clip {
  const createdAt = new Date(system.getTime()).toISOString()
  return {
    key: computeClipKey(draft),
    id: system.createId(),
    rev: system.createId(),
    fields: buildRecipeFields(draft, { sourceType: "web" }, createdAt),
  }
}

export function summarizeClip({ fields, imageBase64 }: Clip): ClipSummary {
  return {
    title: fields.title,
    host: getSourceHost(fields.sourceUrl),
    imageBase64,
    ingredientCount: listContentLines(listRawIngredients(fields)).length,
    stepCount: listContentLines(fields.steps).length,
    needsReview: fields.needsReview,
  }
}
