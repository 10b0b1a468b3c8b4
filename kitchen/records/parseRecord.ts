import { type CategoryFields, isCategoryFields } from "../recipe/category"
import type { RecipeFields } from "../recipe/recipe"
import { isRecipeFields } from "../recipe/recipeGuard"
import { type ShoppingItemFields, isShoppingItemFields } from "../shopping/shoppingItem"
import { isArrayOf, isNumber, isObject, isOptional, isString, isTimestamp } from "./guards"
import { RECORD_FORMAT, type VersionedRecord } from "./record"

export interface FieldsByRecordType {
  recipe: RecipeFields
  category: CategoryFields
  shoppingItem: ShoppingItemFields
}

export type RecordType = keyof FieldsByRecordType
export type RecordOf<Type extends RecordType> = VersionedRecord<FieldsByRecordType[Type]>

export type RecordParseResult<Type extends RecordType> =
  { kind: "ok"; record: RecordOf<Type> } | { kind: "newer-format" } | { kind: "invalid" }

export const RECORD_TYPES: readonly RecordType[] = ["category", "recipe", "shoppingItem"]

const FIELD_GUARDS: Record<RecordType, (value: unknown) => boolean> = {
  recipe: isRecipeFields,
  category: isCategoryFields,
  shoppingItem: isShoppingItemFields,
}

/** Record ids become storage keys and file names, so their alphabet is restricted. */
function isRecordId(value: unknown): value is string {
  return isString(value) && /^[A-Za-z0-9-]{1,64}$/.test(value)
}

function isVersion(type: RecordType, value: unknown): boolean {
  if (!isObject(value) || !isString(value.rev) || !isTimestamp(value.updatedAt)) return false
  return value.deleted === true || (value.deleted === false && FIELD_GUARDS[type](value))
}

/** Validates parsed JSON from storage, Drive or a backup. Unknown fields are kept. */
export function parseRecord<Type extends RecordType>(
  type: Type,
  value: unknown,
): RecordParseResult<Type> {
  if (!isObject(value) || !isNumber(value.format)) return { kind: "invalid" }
  if (value.format > RECORD_FORMAT) return { kind: "newer-format" }
  const isValid =
    value.format === RECORD_FORMAT &&
    isRecordId(value.id) &&
    isArrayOf(value.replaced, isString) &&
    isOptional(value.lastCookedAt, isTimestamp) &&
    Array.isArray(value.versions) &&
    value.versions.every((version) => isVersion(type, version))
  return isValid ? { kind: "ok", record: value as unknown as RecordOf<Type> } : { kind: "invalid" }
}
