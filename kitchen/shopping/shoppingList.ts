import type { ShoppingItem } from "./shoppingItem"
import { getSumKey, sumLines } from "./sumLines"

/** One row of the list: like items, added up. */
export interface ShoppingEntry {
  /** The records behind the row, oldest first. */
  itemIds: string[]
  text: string
  recipeTitles: string[]
  isChecked: boolean
}

function compareOldestFirst(first: ShoppingItem, second: ShoppingItem): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1
}

/** Adds like items up, in the order of adding. Checked and unchecked items are never combined. */
export function buildShoppingList(items: readonly ShoppingItem[]): ShoppingEntry[] {
  const groupsByKey = new Map<string, ShoppingItem[]>()
  for (const item of [...items].sort(compareOldestFirst)) {
    const key = `${item.isChecked} ${getSumKey(item.raw)}`
    const group = groupsByKey.get(key)
    if (group) group.push(item)
    else groupsByKey.set(key, [item])
  }
  return [...groupsByKey.values()].map((group) => ({
    itemIds: group.map((item) => item.id),
    text: sumLines(group.map((item) => item.raw)),
    recipeTitles: [...new Set(group.flatMap((item) => item.recipeTitle ?? []))],
    isChecked: group[0].isChecked,
  }))
}
