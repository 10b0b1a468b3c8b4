import { utf8toString } from "@exodus/bytes/utf8.js"
import { getDraftTextLength } from "../recipe/draft"
import { MAX_RECIPE_TEXT_LENGTH } from "../recipe/limits"
import { decodeText } from "../text/decodeText"
import { MAX_MARKUP_LENGTH } from "./archive/limits"
import { bannerTextFormat } from "./formats/bannerText"
import { copyMeThatFormat } from "./formats/copyMeThat"
import { jsonFormat } from "./formats/json"
import { masterCookXmlFormat } from "./formats/masterCookXml"
import { paprikaHtmlFormat } from "./formats/paprikaHtml"
import { plainTextFormat } from "./formats/plainText"
import { planToEatFormat } from "./formats/planToEat"
import { recipeKeeperFormat } from "./formats/recipeKeeper"
import type { TextFormat } from "./formats/textFormat"
import { webPageFormat } from "./formats/webPage"
import {
  type DocumentContent,
  type ParsedRecipe,
  type SkipReason,
  rejectDocument,
} from "./parsedRecipe"

/** From the most specific to the least. MasterCook's XML embeds its text format. */
const FORMATS: TextFormat[] = [
  jsonFormat,
  masterCookXmlFormat,
  planToEatFormat,
  recipeKeeperFormat,
  copyMeThatFormat,
  paprikaHtmlFormat,
  webPageFormat,
  bannerTextFormat,
  plainTextFormat,
]

/** The number of pages, and of categories, on one recipe. */
const MAX_ATTACHMENT_COUNT = 100

/**
 * What a wrong encoding leaves behind: the replacement character, or what Windows-1252 makes of the
 * DOS code page's ¼ and ½ (¬ and an unpaired «) and of its accented letters.
 */
const MISDECODED_PATTERN = /[\ufffd¬]|«(?![^»]{0,200}»)|\p{L}[‚ƒ„†‡ˆ‰]|\p{Ll}[ŠŒ]/u
/** Damage that the other app stored, which no decoding can undo: "Â½" for "½". */
const LOST_CHARACTER_PATTERN = /\ufffd|Â[°¼-¾]|Ã[¡-¿]/

function isUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes)
    return true
  } catch {
    return false
  }
}

function findSkipReason(recipe: ParsedRecipe, isLegacyText: boolean): SkipReason | undefined {
  const { draft, pages = [] } = recipe
  const textLength = getDraftTextLength(draft)
  const pageTextLength = pages.reduce((length, page) => length + page.ocrText.length, 0)
  const isTooLong =
    Math.max(textLength, pageTextLength) > MAX_RECIPE_TEXT_LENGTH ||
    Math.max(pages.length, draft.categoryNames?.length ?? 0) > MAX_ATTACHMENT_COUNT
  if (isTooLong) return "too-long"
  if (textLength === 0 && !recipe.image && pages.length === 0) return "empty"
  return isLegacyText && MISDECODED_PATTERN.test(JSON.stringify(draft))
    ? "wrong-encoding"
    : undefined
}

function flagLostCharacters(recipe: ParsedRecipe): ParsedRecipe {
  const { title, ingredients, steps } = recipe.draft
  if (![title, ...ingredients, ...steps].some((text) => LOST_CHARACTER_PATTERN.test(text)))
    return recipe
  return { ...recipe, draft: { ...recipe.draft, needsReview: true } }
}

function validateContent(content: DocumentContent, isLegacyText: boolean): DocumentContent {
  const recipes: ParsedRecipe[] = []
  const skipped = [...content.skipped]
  for (const recipe of content.recipes) {
    const reason = findSkipReason(recipe, isLegacyText)
    if (reason) skipped.push({ name: recipe.draft.title, reason })
    else recipes.push(flagLostCharacters(recipe))
  }
  return { recipes, skipped }
}

/** Reads one uncompressed file of any supported format, which its contents alone decide. */
export function readDocument(bytes: Uint8Array): DocumentContent {
  const text = decodeText(bytes)
  const isLegacyText = text.includes("\ufffd") && !isUtf8(bytes)
  for (const format of FORMATS) {
    if (!format.embedsImages && text.length > MAX_MARKUP_LENGTH) return rejectDocument("too-large")
    if (!format.isMatch(text)) continue
    const legacyText = isLegacyText ? format.decodeLegacyText?.(bytes) : undefined
    const content = format.readContent(legacyText ?? text)
    if (content.recipes.length + content.skipped.length > 0) {
      return validateContent(content, isLegacyText)
    }
  }
  return rejectDocument("unrecognized")
}
