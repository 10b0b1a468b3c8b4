import { parseLine } from "../amounts/parseLine"
import { type Draft, fitDraftToLimits } from "./draft"
import type { IngredientLine, RecipeFields, RecipePage, SourceType } from "./recipe"

/** What a recipe holds besides the content of its draft. */
export interface DraftAttachments {
  sourceType: SourceType
  categoryIds?: string[]
  imageRef?: string
  pages?: RecipePage[]
}

function buildIngredientLines(draft: Draft): IngredientLine[] {
  const doubtfulIndexes = new Set(draft.doubtful)
  return draft.ingredients
    .map((text, index): IngredientLine => {
      const raw = text.trim()
      const { quantity, quantityMax, unit, name } = parseLine(raw)
      const line = { raw, quantity, quantityMax, unit, name }
      if (!doubtfulIndexes.has(index)) return line
      return { ...line, doubtful: true, region: draft.ingredientRegions?.[index] ?? undefined }
    })
    .filter((line) => line.raw !== "")
}

/** The single conversion from a draft of any origin to the fields that are stored. */
export function buildRecipeFields(
  sourceDraft: Draft,
  attachments: DraftAttachments,
  createdAt: string,
): RecipeFields {
  const draft = fitDraftToLimits(sourceDraft)
  const ingredients = buildIngredientLines(draft)
  return {
    title: draft.title,
    categoryIds: attachments.categoryIds ?? [],
    baseServings: draft.servings,
    yieldText: draft.yieldText,
    prepMin: draft.prepMin,
    cookMin: draft.cookMin,
    totalMin: draft.totalMin,
    ingredients,
    steps: draft.steps.map((step) => step.trim()).filter(Boolean),
    notes: draft.notes?.trim() ?? "",
    imageRef: attachments.imageRef,
    pages: attachments.pages ?? [],
    sourceType: attachments.sourceType,
    sourceUrl: draft.sourceUrl || undefined,
    needsReview: Boolean(draft.needsReview) || ingredients.some((line) => line.doubtful),
    isSample: attachments.sourceType === "sample",
    isFavorite: Boolean(draft.isFavorite),
    createdAt,
  }
}
