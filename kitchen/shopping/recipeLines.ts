import { parseLine } from "../amounts/parseLine"
import { scaleLine } from "../amounts/scaleLine"
import { getFoodTextKey } from "../nutrition/tokenizeFoodText"
import type { IngredientLine } from "../recipe/recipe"
import { isHeading } from "../recipe/sections"
import type { ShoppingItem } from "./shoppingItem"

const TAP_WATER_PATTERN = /^((boiling|cold|cool|hot|iced?|lukewarm|tap|tepid|warm)[- ]){0,3}water$/i

/** The text of `lines` at `scaleFactor`, without headings and tap water. */
export function listShoppingLines(lines: readonly IngredientLine[], scaleFactor: number): string[] {
  return lines
    .filter(({ raw, name }) => !isHeading(raw) && !TAP_WATER_PATTERN.test(name))
    .map(({ raw }) => scaleLine(raw, scaleFactor))
}

function getIngredientKey(raw: string): string {
  return getFoodTextKey(parseLine(raw).name)
}

/** The unchecked `items` that the recipe added earlier for `rawLines`, at any scale. */
export function listEarlierItems(
  items: readonly ShoppingItem[],
  recipeId: string,
  rawLines: readonly string[],
): ShoppingItem[] {
  const keys = new Set(rawLines.map(getIngredientKey))
  return items.filter(
    (item) => item.recipeId === recipeId && !item.isChecked && keys.has(getIngredientKey(item.raw)),
  )
}

export function areLinesListed(
  items: readonly ShoppingItem[],
  recipeId: string,
  rawLines: readonly string[],
): boolean {
  const listedLines = new Set(
    items.filter((item) => item.recipeId === recipeId && !item.isChecked).map((item) => item.raw),
  )
  return rawLines.every((raw) => listedLines.has(raw))
}
