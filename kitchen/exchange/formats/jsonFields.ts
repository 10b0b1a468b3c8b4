import { isNumber, isObject, isString } from "../../records/guards"
import type { ImageLocation } from "../parsedRecipe"

export type JsonObject = Record<string, unknown>

/** A string or a number as text. Any other value gives "". */
export function readString(value: unknown): string {
  return isString(value) || isNumber(value) ? `${value}` : ""
}

/** The non-empty texts of one value or of an array of values. */
export function readStrings(value: unknown): string[] {
  return [value].flat().map(readString).filter(Boolean)
}

export function readObjects(value: unknown): JsonObject[] {
  return [value].flat().filter(isObject)
}

export function readEmbeddedImages(value: unknown): ImageLocation[] {
  return readStrings(value).map((base64) => ({ base64 }))
}
