import type { Recipe } from "../recipe/recipe"
import { foldText } from "../text/foldText"
import { memoizeByIdentity } from "../text/memoizeByIdentity"

export const SORT_ORDERS = ["title", "createdAt", "lastCookedAt"] as const
export type SortOrder = (typeof SORT_ORDERS)[number]

// A plain string key, because `Intl.Collator` crosses into native code for each comparison on Hermes.
const getTitleKey = memoizeByIdentity((recipe: Recipe): string =>
  foldText(recipe.title)
    .replace(/^["'“(\s]+/, "")
    .replace(/\d+/g, (digits) => digits.padStart(6, "0")),
)

function compareText(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

/** Dates sort newest first, with recipes never cooked last. Ties sort by title. */
export function sortRecipes(recipes: readonly Recipe[], order: SortOrder): Recipe[] {
  return recipes
    .map((recipe) => ({
      recipe,
      title: getTitleKey(recipe),
      date: order === "title" ? "" : (recipe[order] ?? ""),
    }))
    .sort(
      (first, second) =>
        compareText(second.date, first.date) || compareText(first.title, second.title),
    )
    .map((entry) => entry.recipe)
}
