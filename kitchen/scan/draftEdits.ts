import type { Draft, PageRegion } from "../recipe/draft"
import { formatHeading, isHeading } from "../recipe/sections"

export function changeIngredient(draft: Draft, index: number, text: string): Draft {
  const ingredients = draft.ingredients.map((line, lineIndex) =>
    lineIndex === index ? text : line,
  )
  // A heading has no amount to check.
  return { ...(isHeading(text) ? confirmIngredient(draft, index) : draft), ingredients }
}

export function confirmIngredient(draft: Draft, index: number): Draft {
  return { ...draft, doubtful: draft.doubtful?.filter((lineIndex) => lineIndex !== index) }
}

export function isDoubtfulIngredient(draft: Draft, index: number): boolean {
  return draft.doubtful?.includes(index) ?? false
}

function listRegions(draft: Draft, pageOffset: number): (PageRegion | null)[] {
  return draft.ingredients.map((_, index) => {
    const region = draft.ingredientRegions?.[index]
    return region ? { ...region, pageIndex: region.pageIndex + pageOffset } : null
  })
}

/** The pages of `addition` start at index `pageOffset`. A title of its own becomes a heading. */
export function appendDraft(draft: Draft, addition: Draft, pageOffset: number): Draft {
  const hasOwnTitle = addition.title !== "" && addition.title !== draft.title
  const listHeading = (lines: string[]): string[] =>
    hasOwnTitle && lines.length > 0 ? [formatHeading(addition.title)] : []
  const ingredients = [...draft.ingredients, ...listHeading(addition.ingredients)]
  const addedDoubtful = (addition.doubtful ?? []).map((index) => ingredients.length + index)
  return {
    ...draft,
    ingredients: [...ingredients, ...addition.ingredients],
    ingredientRegions: [
      ...listRegions({ ...draft, ingredients }, 0),
      ...listRegions(addition, pageOffset),
    ],
    doubtful: [...(draft.doubtful ?? []), ...addedDoubtful],
    steps: [...draft.steps, ...listHeading(addition.steps), ...addition.steps],
    notes: [draft.notes, addition.notes].filter(Boolean).join("\n\n"),
    servings: draft.servings ?? addition.servings,
    yieldText: draft.yieldText ?? addition.yieldText,
    needsReview: draft.needsReview || addition.needsReview,
  }
}
