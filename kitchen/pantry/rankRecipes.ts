import { getUnambiguousName, parseFoodName } from "../nutrition/parseFoodName"
import type { IngredientLine, Recipe } from "../recipe/recipe"
import { isHeading } from "../recipe/sections"
import { type IngredientStatus, getIngredientStatus } from "./matchIngredient"

/** Headings and staples are in neither count. */
export interface PantryMatch {
  recipe: Recipe
  availableCount: number
  totalCount: number
  missingLines: IngredientLine[]
}

function matchRecipe(recipe: Recipe, getStatus: (name: string) => IngredientStatus): PantryMatch {
  const missingLines: IngredientLine[] = []
  let availableCount = 0
  for (const line of recipe.ingredients) {
    if (isHeading(line.raw)) continue
    const status = getStatus(getUnambiguousName(line))
    if (status === "available") availableCount++
    else if (status === "missing") missingLines.push(line)
  }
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
export function rankRecipes(
  recipes: readonly Recipe[],
  pantryItems: readonly string[],
): PantryMatch[] {
  const availableMentions = pantryItems.flatMap((item) => parseFoodName(item).mentions)
  if (availableMentions.length === 0) return []

  const statusesByName = new Map<string, IngredientStatus>()
  function getStatus(name: string): IngredientStatus {
    let status = statusesByName.get(name)
    if (!status) {
      status = getIngredientStatus(name, availableMentions)
      statusesByName.set(name, status)
    }
    return status
  }

  return recipes
    .map((recipe) => matchRecipe(recipe, getStatus))
    .filter((match) => match.availableCount > 0)
    .sort(compareMatches)
}
