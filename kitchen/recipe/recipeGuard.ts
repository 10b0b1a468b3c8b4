import { isArrayOf, isNumber, isObject, isOptional, isString, isTimestamp } from "../records/guards"
import { isValidServings } from "./limits"
import { type IngredientLine, type RecipeFields, type RecipePage, isImageRef } from "./recipe"

function isIngredientLine(value: unknown): value is IngredientLine {
  return isObject(value) && isString(value.raw) && isString(value.name)
}

function isRecipePage(value: unknown): value is RecipePage {
  return (
    isObject(value) && isString(value.id) && isImageRef(value.imageRef) && isString(value.ocrText)
  )
}

/** Checks the shape that screens rely on. Runs for every record at start-up, so it stays cheap. */
export function isRecipeFields(value: unknown): value is RecipeFields {
  return (
    isObject(value) &&
    isString(value.title) &&
    isString(value.notes) &&
    isString(value.sourceType) &&
    isTimestamp(value.createdAt) &&
    isArrayOf(value.categoryIds, isString) &&
    isArrayOf(value.ingredients, isIngredientLine) &&
    isArrayOf(value.steps, isString) &&
    isArrayOf(value.pages, isRecipePage) &&
    isOptional(value.baseServings, isValidServings) &&
    isOptional(value.yieldText, isString) &&
    isOptional(value.prepMin, isNumber) &&
    isOptional(value.cookMin, isNumber) &&
    isOptional(value.totalMin, isNumber) &&
    isOptional(value.imageRef, isImageRef) &&
    isOptional(value.sourceUrl, isString)
  )
}
