import { decodeHtml } from "../../reading/html/decodeHtml"
import { parseHtml } from "../../reading/html/parseHtml"
import { findJsonLd } from "../../reading/page/findJsonLd"
import { findMicrodata } from "../../reading/page/findMicrodata"
import { readPage } from "../../reading/page/readPage"
import { readSchemaRecipes } from "../../reading/page/readSchemaRecipes"
import type { Draft } from "../../recipe/draft"
import { rejectDocument } from "../parsedRecipe"
import type { TextFormat } from "./textFormat"

function hasBothLists({ ingredients, steps }: Draft): boolean {
  return ingredients.length > 0 && steps.length > 0
}

/** Some apps export a whole collection as one page, of which `readPage` would choose one recipe. */
function readDrafts(html: string): Draft[] {
  for (const nodes of [findJsonLd(html), findMicrodata(parseHtml(html))]) {
    const drafts = readSchemaRecipes(nodes).filter(hasBothLists)
    if (new Set(drafts.map(({ title }) => title)).size > 1) return drafts
  }
  const draft = readPage(html, "")
  return draft ? [draft] : []
}

export const webPageFormat: TextFormat = {
  isMatch: (text) =>
    /<(?:!doctype html|html|body)[\s>]/i.test(text) ||
    (/^\s*</.test(text) && /<(?:div|script|article|ul|p)[\s>]/i.test(text)),
  readContent(html) {
    const recipes = readDrafts(html).map((draft) => ({ draft }))
    return recipes.length > 0 ? { recipes, skipped: [] } : rejectDocument("unrecognized")
  },
  decodeLegacyText: decodeHtml,
}
