import { foldText } from "../text/foldText"
import { createPantryMatcher } from "./matchIngredient"
import type { IndexedName, PantryIndex } from "./pantryIndex"

const MAX_NAME_LENGTH = 30

/** One name for each food of the box, in its shortest wording, the most used first. */
export function listLibraryIngredients(index: PantryIndex): IndexedName[] {
  const usagesByFood = new Map<string, { name: IndexedName; lineCount: number }>()
  for (const name of index.names) {
    if (name.mentions.length !== 1 || name.text.length > MAX_NAME_LENGTH) continue
    const { food, isExact, tokens } = name.mentions[0]
    const key = food && isExact ? food.names[0] : tokens.join(" ")
    const usage = usagesByFood.get(key) ?? { name, lineCount: 0 }
    usagesByFood.set(key, {
      name: name.text.length < usage.name.text.length ? name : usage.name,
      lineCount: usage.lineCount + name.lineCount,
    })
  }
  return [...usagesByFood.values()]
    .sort((first, second) => second.lineCount - first.lineCount)
    .map((usage) => usage.name)
}

/** Up to `limit` names with a word that starts with `query`, which `pantryItems` do not cover. */
export function suggestIngredients(
  libraryIngredients: readonly IndexedName[],
  query: string,
  pantryItems: readonly string[],
  limit: number,
): string[] {
  const wordPrefix = ` ${foldText(query.trim())}`
  const isAvailable = createPantryMatcher(pantryItems)
  return libraryIngredients
    .filter((name) => ` ${foldText(name.text)}`.includes(wordPrefix) && !isAvailable(name))
    .slice(0, limit)
    .map((name) => name.text.toLowerCase())
}
