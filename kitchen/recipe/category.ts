import { isNumber, isObject, isString } from "../records/guards"

export const MAX_CATEGORY_NAME_LENGTH = 60

export interface CategoryFields {
  name: string
  sortOrder: number
  /** Created with the sample recipes, and deleted with them unless another recipe uses it. */
  isFromSamples?: boolean
}

/** All category records that share a name. Two devices can each create one before they sync. */
export interface Category extends CategoryFields {
  /** The id that new assignments use. */
  id: string
  /** The ids of every record in the group, `id` included. */
  recordIds: string[]
}

export function isCategoryFields(value: unknown): value is CategoryFields {
  return isObject(value) && isString(value.name) && isNumber(value.sortOrder)
}

export function normalizeCategoryName(name: string): string {
  return name.normalize("NFC").replace(/\s+/g, " ").trim()
}

/** Names with the same key are the same category. */
export function getCategoryKey(name: string): string {
  return normalizeCategoryName(name).toLowerCase()
}

export function groupCategories(entries: (CategoryFields & { id: string })[]): Category[] {
  const categoriesByKey = new Map<string, Category>()
  const sortedEntries = [...entries].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  )
  for (const { id, name, sortOrder, isFromSamples } of sortedEntries) {
    const category = categoriesByKey.get(getCategoryKey(name))
    if (category) category.recordIds.push(id)
    else
      categoriesByKey.set(getCategoryKey(name), {
        id,
        name,
        sortOrder,
        isFromSamples,
        recordIds: [id],
      })
  }
  return [...categoriesByKey.values()]
}

export function isInCategory(categoryIds: readonly string[], category: Category): boolean {
  return category.recordIds.some((id) => categoryIds.includes(id))
}

/** Resolves a recipe's `categoryIds`. Ids of deleted or unknown categories are ignored. */
export function selectCategories(
  categoryIds: readonly string[],
  categories: readonly Category[],
): Category[] {
  return categories.filter((category) => isInCategory(categoryIds, category))
}
