import { decodeHtml } from "../../reading/html/decodeHtml"
import { extractLines, extractText } from "../../reading/html/extractText"
import { findElements, hasClass } from "../../reading/html/findElements"
import type { HtmlElement } from "../../reading/html/parseHtml"
import { formatHeading } from "../../recipe/sections"
import type { ExportedFields } from "./buildDraft"
import { readNotes, readRecipeElements } from "./htmlFields"
import type { TextFormat } from "./textFormat"

/** A field's name is its id or its class, depending on the version of the export. */
function findFields(recipe: HtmlElement, name: string): HtmlElement[] {
  return findElements(
    recipe,
    (element) => element.attributes.id === name || hasClass(element, name),
  )
}

/** A list's rows have the class `name`, or that with a suffix, as in "instruction_subheader". */
function readRows(recipe: HtmlElement, name: string): string[] {
  const classNames = ["", "_subheader", "_note", "_next"].map((suffix) => name + suffix)
  const isRow = (element: HtmlElement): boolean =>
    classNames.some((className) => hasClass(element, className))
  return findElements(recipe, isRow).flatMap((row) =>
    hasClass(row, `${name}_subheader`) ? formatHeading(extractText(row)) : extractLines(row),
  )
}

function readFields(recipe: HtmlElement): ExportedFields {
  const readValues = (name: string): string[] =>
    findFields(recipe, name).map((field) => extractText(field))
  return {
    title: readValues("name")[0] ?? "",
    ingredients: readRows(recipe, "recipeIngredient"),
    steps: readRows(recipe, "instruction"),
    notes: readNotes(["description", "recipeNote"].flatMap((name) => findFields(recipe, name))),
    sources: findFields(recipe, "original_link").flatMap(({ attributes }) => attributes.href ?? []),
    yields: readValues("recipeYield"),
    categoryNames: readValues("recipeCategory"),
    isFavorite: findFields(recipe, "starred").length > 0,
  }
}

export const copyMeThatFormat: TextFormat = {
  isMatch: (text) => /copymethat_class_id_version|\brecipeIngredient_header\b/.test(text),
  readContent: (html) => readRecipeElements(html, "recipe", readFields),
  decodeLegacyText: decodeHtml,
}
