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
  const links = findProperties(recipe, "url").flatMap(({ attributes }) => attributes.href ?? [])
  return {
    title: readValues("name")[0] ?? "",
    ingredients: readListLines(findProperties(recipe, "recipeIngredient")),
    steps: readListLines(findProperties(recipe, "recipeInstructions")),
    notes: readNotes(["description", "comment"].flatMap((name) => findProperties(recipe, name))),
    sources: [...links, ...readValues("author")],
    yields: readValues("recipeYield"),
    prepTime: readValues("prepTime")[0],
    cookTime: readValues("cookTime")[0],
    totalTime: readValues("totalTime")[0],
    categoryNames: readValues("recipeCategory").flatMap((names) => names.split(",")),
  }
}

export const paprikaHtmlFormat: TextFormat = {
  isMatch: (text) =>
    /class=["']?infobox\b/.test(text) &&
    /class=["']?(?:ingredients|directions|notes)box\b/.test(text),
  readContent: (html) => readRecipeElements(html, "recipe", readFields),
  decodeLegacyText: decodeHtml,
}
