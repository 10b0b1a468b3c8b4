import { getFoodTextKey } from "../nutrition/tokenizeFoodText"

const SEPARATOR_PATTERN = /[,;\n]/

/** Splits typed `text` into the items that a separator has ended and the unfinished remainder. */
export function splitPantryInput(text: string): { items: string[]; remainder: string } {
  const items = text.split(SEPARATOR_PATTERN)
  return { remainder: (items.pop() ?? "").trimStart(), items }
}

/** Trims `names`, and drops blanks and other spellings of an earlier name. */
export function listDistinctNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>()
  for (const name of names) {
    const key = getFoodTextKey(name)
    if (key && !namesByKey.has(key)) namesByKey.set(key, name.trim())
  }
  return [...namesByKey.values()]
}
