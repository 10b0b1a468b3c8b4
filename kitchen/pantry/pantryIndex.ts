import { type FoodName, getUnambiguousName, parseFoodName } from "../nutrition/parseFoodName"
import type { IngredientLine, Recipe } from "../recipe/recipe"
import { isHeading } from "../recipe/sections"
import { isStapleName } from "./matchIngredient"

/** One distinct ingredient name of the box. */
export interface IndexedName extends FoodName {
  /** The position in `PantryIndex.names`. */
  id: number
  text: string
  lineCount: number
}

export interface IndexedRecipe {
  recipe: Recipe
  /** Parallel to `recipe.ingredients`, with null for each heading and staple. */
  lineNames: (IndexedName | null)[]
}

/** Each distinct name is parsed once here, and compared once for each query. */
export interface PantryIndex {
  names: IndexedName[]
  recipes: IndexedRecipe[]
}

export function buildPantryIndex(recipes: readonly Recipe[]): PantryIndex {
  const names: IndexedName[] = []
  const namesByText = new Map<string, IndexedName | null>()

  function addName(text: string): IndexedName | null {
    const { mentions, requiresAll } = parseFoodName(text)
    const name = { id: names.length, text, lineCount: 0, mentions, requiresAll }
    const countedName = isStapleName(name) ? null : name
    if (countedName) names.push(countedName)
    namesByText.set(text, countedName)
    return countedName
  }

  function indexLine(line: IngredientLine): IndexedName | null {
    if (isHeading(line.raw)) return null
    const text = getUnambiguousName(line)
    const knownName = namesByText.get(text)
    const name = knownName === undefined ? addName(text) : knownName
    if (name) name.lineCount++
    return name
  }

  return {
    names,
    recipes: recipes.map((recipe) => ({ recipe, lineNames: recipe.ingredients.map(indexLine) })),
  }
}
