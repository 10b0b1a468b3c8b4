import type { IngredientLine, Recipe } from "../recipe/recipe"
import { createPantryMatcher } from "./matchIngredient"
import type { IndexedRecipe, PantryIndex } from "./pantryIndex"

/** Headings and staples are in neither count. */
export interface PantryMatch {
  recipe: Recipe
  availableCount: number
  totalCount: number
  missingLines: IngredientLine[]
}

function matchRecipe(
  { recipe, lineNames }: IndexedRecipe,
  availabilityById: boolean[],
): PantryMatch {
  const missingLines: IngredientLine[] = []
  let availableCount = 0
  lineNames.forEach((name, index) => {
    if (name && availabilityById[name.id]) availableCount++
    else if (name) missingLines.push(recipe.ingredients[index])
  })
  return { recipe, availableCount, totalCount: availableCount + missingLines.length, missingLines }
}

function compareMatches(first: PantryMatch, second: PantryMatch): number {
  return (
    second.availableCount * first.totalCount - first.availableCount * second.totalCount ||
    first.missingLines.length - second.missingLines.length ||
    second.availableCount - first.availableCount
  )
}

/**
 * Lists the recipes that use any of `pantryItems`, by the share of their lines that is available.
 * Among equal shares, fewer missing lines come first, then more available ones.
 */
export function rankRecipes(index: PantryIndex, pantryItems: readonly string[]): PantryMatch[] {
  const availabilityById = index.names.map(createPantryMatcher(pantryItems))
  return index.recipes
    .map((recipe) => matchRecipe(recipe, availabilityById))
    .filter((match) => match.availableCount > 0)
    .sort(compareMatches)
}
