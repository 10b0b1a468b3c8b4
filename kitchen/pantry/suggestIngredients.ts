import { getUnambiguousName } from "../nutrition/parseFoodName"
import type { Recipe } from "../recipe/recipe"
import { isHeading } from "../recipe/sections"
import { foldText } from "../text/foldText"
import { getFoodName, getIngredientStatus } from "./matchIngredient"

/** An ingredient of the user's own recipes, in the shortest wording that they use for it. */
export interface BoxIngredient {
  name: string
  /** The folded `name` after a space, so that a search can be anchored to the start of a word. */
  searchText: string
  lineCount: number
}

const MAX_NAME_LENGTH = 30

function countNames(recipes: readonly Recipe[]): Map<string, number> {
  const countsByName = new Map<string, number>()
  for (const line of recipes.flatMap((recipe) => recipe.ingredients)) {
    if (isHeading(line.raw)) continue
    const name = getUnambiguousName(line)
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1)
  }
  return countsByName
}

/** Lists the ingredients of `recipes` other than staples, the most used first. */
export function listBoxIngredients(recipes: readonly Recipe[]): BoxIngredient[] {
  const usagesByFood = new Map<string, { name: string; lineCount: number }>()
  for (const [name, lineCount] of countNames(recipes)) {
    const { mentions } = getFoodName(name)
    if (mentions.length !== 1 || name.length > MAX_NAME_LENGTH) continue
    const [{ food, isExact, tokens }] = mentions
    const key = food && isExact ? food.names[0] : tokens.join(" ")
    const usage = usagesByFood.get(key) ?? { name, lineCount: 0 }
    usagesByFood.set(key, {
      name: name.length < usage.name.length ? name : usage.name,
      lineCount: usage.lineCount + lineCount,
    })
  }
  return [...usagesByFood.values()]
    .filter(({ name }) => getIngredientStatus(name, []) !== "staple")
    .map(({ name, lineCount }) => ({
      name: name.toLowerCase(),
      searchText: ` ${foldText(name)}`,
      lineCount,
    }))
    .sort((first, second) => second.lineCount - first.lineCount)
}

/** Up to `limit` names with a word that starts with `query`, which `pantryItems` do not cover. */
export function suggestIngredients(
  ingredients: readonly BoxIngredient[],
  query: string,
  pantryItems: readonly string[],
  limit: number,
): string[] {
  const prefix = ` ${foldText(query.trim())}`
  const availableMentions = pantryItems.flatMap((item) => getFoodName(item).mentions)
  const names: string[] = []
  for (const { name, searchText } of ingredients) {
    if (names.length >= limit) break
    if (searchText.includes(prefix) && getIngredientStatus(name, availableMentions) === "missing") {
      names.push(name)
    }
  }
  return names
}
