import {
  type Category,
  type CategoryFields,
  MAX_CATEGORY_NAME_LENGTH,
  getCategoryKey,
  groupCategories,
  normalizeCategoryName,
} from "@/kitchen/recipe/category"
import { createEmptyRecord, listCurrentVersions, saveVersion } from "@/kitchen/records/record"
import type { CoreServices } from "../contracts/core"
import type { RecordRepository } from "./recordRepository"

/** What the write functions of this directory need. `AppContext` satisfies it. */
export interface WriteContext {
  records: RecordRepository
  services: Pick<CoreServices, "storage" | "system">
}

export async function loadCategories(records: RecordRepository): Promise<Category[]> {
  const { storedRecords } = await records.loadRecords("category")
  return groupCategories(listCurrentVersions(storedRecords.map((stored) => stored.record)))
}

function fitCategoryName(name: string): string {
  return [...normalizeCategoryName(name)].slice(0, MAX_CATEGORY_NAME_LENGTH).join("").trimEnd()
}

/** Creates the categories that do not exist yet, and maps each non-blank name to its id. */
export async function ensureCategories(
  { records, services }: WriteContext,
  names: readonly string[],
  origin?: Pick<CategoryFields, "isFromSamples">,
): Promise<Map<string, string>> {
  const idsByName = new Map<string, string>()
  if (names.length === 0) return idsByName

  return services.storage.runExclusive("categories", async () => {
    const categories = await loadCategories(records)
    const idsByKey = new Map(categories.map(({ name, id }) => [getCategoryKey(name), id]))
    const firstSortOrder = (categories.at(-1)?.sortOrder ?? 0) + 1
    const newFieldsById: Record<string, CategoryFields> = {}

    for (const [index, requestedName] of [...new Set(names)].sort().entries()) {
      const name = fitCategoryName(requestedName)
      if (name === "") continue
      let id = idsByKey.get(getCategoryKey(name))
      if (!id) {
        id = services.system.createId()
        idsByKey.set(getCategoryKey(name), id)
        newFieldsById[id] = { ...origin, name, sortOrder: firstSortOrder + index }
      }
      idsByName.set(requestedName, id)
    }
    await records.updateRecords("category", Object.keys(newFieldsById), (_current, id) =>
      saveVersion(createEmptyRecord(id), newFieldsById[id], [], records.createStamp()),
    )
    return idsByName
  })
}
