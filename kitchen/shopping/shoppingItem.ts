import { isObject, isOptional, isString, isTimestamp } from "../records/guards"

/** The fields stored in each version of a shopping item record. */
export interface ShoppingItemFields {
  /** The ingredient line, already scaled, or the text that the user typed. */
  raw: string
  recipeId?: string
  recipeTitle?: string
  isChecked: boolean
  createdAt: string
}

/** The current version of a shopping item record. */
export interface ShoppingItem extends ShoppingItemFields {
  id: string
}

export function isShoppingItemFields(value: unknown): value is ShoppingItemFields {
  return (
    isObject(value) &&
    isString(value.raw) &&
    isOptional(value.recipeId, isString) &&
    isOptional(value.recipeTitle, isString) &&
    typeof value.isChecked === "boolean" &&
    isTimestamp(value.createdAt)
  )
}
