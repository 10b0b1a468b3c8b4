import { tokenizeFoodText } from "../nutrition/tokenizeFoodText"

const SEPARATOR_PATTERN = /[,;\n]/

/** Splits typed `text` into the items that a separator has ended and the unfinished remainder. */
export function splitPantryInput(text: string): { items: string[]; remainder: string } {
  const items = text.split(SEPARATOR_PATTERN)
  return { remainder: (items.pop() ?? "").trimStart(), items }
}

/** Appends `newItems` to `items`, except blanks and other spellings of an item that is there. */
export function appendPantryItems(items: readonly string[], newItems: readonly string[]): string[] {
  const itemsByKey = new Map<string, string>()
  for (const item of [...items, ...newItems]) {
    const key = tokenizeFoodText(item).join(" ")
    if (key && !itemsByKey.has(key)) itemsByKey.set(key, item.trim())
  }
  return [...itemsByKey.values()]
}
