import type { Draft } from "../../recipe/draft"
import { formatHeading } from "../../recipe/sections"
import { isObject, isString } from "../../records/guards"
import { extractLines } from "../html/extractText"
import { parseHtml } from "../html/parseHtml"

const MAX_DEPTH = 32

function readLines(value: unknown, depth = 0): string[] {
  if (depth > MAX_DEPTH) return []
  if (isString(value)) return extractLines(parseHtml(value.replace(/\n/g, "<br>")))
  if (Array.isArray(value)) return value.flatMap((item) => readLines(item, depth + 1))
  if (!isObject(value)) return []
  if (!value.itemListElement) return readLines(value.text ?? value.url ?? value.name, depth + 1)
  return [
    ...readLines(value.name, depth + 1).map(formatHeading),
    ...readLines(value.itemListElement, depth + 1),
  ]
}

function findRecipeNodes(value: unknown, depth = 0): Record<string, unknown>[] {
  if (depth > MAX_DEPTH || typeof value !== "object" || value === null) return []
  if (isObject(value) && [value["@type"]].flat().includes("Recipe")) return [value]
  return Object.values(value).flatMap((child) => findRecipeNodes(child, depth + 1))
}

/** Reads every schema.org Recipe in `json`, at any position. */
export function readSchemaRecipes(json: unknown): Draft[] {
  return findRecipeNodes(json).map((node) => ({
    title: readLines(node.name).join(" "),
    ingredients: readLines(node.recipeIngredient),
    steps: readLines(node.recipeInstructions),
    imageUrl: readLines(node.image)[0],
    categoryNames: readLines(node.recipeCategory),
  }))
}
