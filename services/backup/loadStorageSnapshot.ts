import { type Category, groupCategories } from "@/kitchen/recipe/category"
import { findImageRefs } from "@/kitchen/recipe/findImageRefs"
import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { isObject } from "@/kitchen/records/guards"
import {
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
  parseRecord,
} from "@/kitchen/records/parseRecord"
import { listCurrentVersions } from "@/kitchen/records/record"
import { parseJson } from "@/kitchen/text/parseJson"
import type { KeyValueStorage, StorageEntry } from "../contracts/storage"
import { QUARANTINE_KEY_PREFIX } from "../records/recordRepository"
import { getRecordKeyPrefix } from "../records/storedRecord"

export interface StorageSnapshot {
  /** Without the remote fields, and including tombstones and records of a later format. */
  recordsByType: Record<RecordType, unknown[]>
  quarantine: StorageEntry[]
  imageRefs: string[]
  recipes: Recipe[]
  categories: Category[]
}

function selectKnownRecords<Type extends RecordType>(
  type: Type,
  values: unknown[],
): RecordOf<Type>[] {
  return values.flatMap((value) => {
    const parsed = parseRecord(type, value)
    return parsed.kind === "ok" ? [parsed.record] : []
  })
}

/** Reads everything that a backup holds. It writes nothing, so it works on a full device. */
export async function loadStorageSnapshot(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const quarantine = await storage.listEntries(QUARANTINE_KEY_PREFIX)
  const imageRefs = quarantine.flatMap(([, text]) => findImageRefs(text))
  const recordsByType = {} as StorageSnapshot["recordsByType"]

  for (const type of RECORD_TYPES) {
    recordsByType[type] = []
    for (const [key, text] of await storage.listEntries(getRecordKeyPrefix(type))) {
      const stored = parseJson(text)
      const record = isObject(stored) ? stored.record : undefined
      if (parseRecord(type, record).kind !== "invalid") recordsByType[type].push(record)
      else quarantine.push([QUARANTINE_KEY_PREFIX + key, text])
      imageRefs.push(...findImageRefs(text))
    }
  }

  const recipeRecords = selectKnownRecords("recipe", recordsByType.recipe)
  const categoryRecords = selectKnownRecords("category", recordsByType.category)
  return {
    recordsByType,
    quarantine,
    imageRefs: [...new Set(imageRefs)],
    recipes: recipeRecords.flatMap((record) => getRecipeFromRecord(record) ?? []),
    categories: groupCategories(listCurrentVersions(categoryRecords)),
  }
}
