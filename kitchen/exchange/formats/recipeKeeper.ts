import { decodeHtml } from "../../reading/html/decodeHtml"
import type { HtmlElement } from "../../reading/html/parseHtml"
import type { ExportedFields } from "./buildDraft"
import {
  findProperties,
  readListLines,
  readNotes,
  readPropertyValues,
  readRecipeElements,
} from "./htmlFields"
import type { TextFormat } from "./textFormat"

function readFields(recipe: HtmlElement): ExportedFields {
  const readValues = (name: string): string[] => readPropertyValues(recipe, name)
  return {
    title: readValues("name")[0] ?? "",
    ingredients: readListLines(findProperties(recipe, "recipeIngredients")),
    steps: readListLines(findProperties(recipe, "recipeDirections")),
    notes: readNotes(findProperties(recipe, "recipeNotes")),
    sources: readValues("recipeSource"),
    yields: readValues("recipeYield"),
    prepTime: readValues("prepTime")[0],
    cookTime: readValues("cookTime")[0],
    categoryNames: ["recipeCourse", "recipeCategory", "recipeCollection"].flatMap(readValues),
    isFavorite: readValues("recipeIsFavourite")[0]?.toLowerCase() === "true",
  }
}

export const recipeKeeperFormat: TextFormat = {
  isMatch: (text) => /itemprop ?= ?["']?recipe(?:IsFavourite|Directions)\b/.test(text),
  readContent: (html) => readRecipeElements(html, "recipe-details", readFields),
  decodeLegacyText: decodeHtml,
}
