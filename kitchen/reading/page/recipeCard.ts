import { isHeading } from "../../recipe/sections"
import { type HtmlElement, parseElementAt } from "../html/parseHtml"
import { joinIngredientRows } from "./joinIngredientRows"
import { type PageLine, formatLine, listPageLines } from "./pageLines"

const MAX_TAG_LENGTH = 400
const MAX_ELEMENT_COUNT = 150
// Notes further than this many characters from the ingredients are not part of the same card.
const MAX_CARD_LENGTH = 150_000
const CLASS_PREFIX_PATTERN =
  /^<(?:div|section|ul|ol|table|aside|h[2-6]|p)\s(?:[^<>]*\s)?(?:class|id)=["']?[^"'<>=]*$/
const INGREDIENTS_NAME_PATTERN = /ingredient/gi
const NOTES_NAME_PATTERN = /(?:recipes?|create)[-_]{0,2}(?:notes?|tips)\b/gi

/** The parts of a recipe plugin's card that schema.org has no place for. */
export interface RecipeCard {
  /** The ingredient list as the page displays it, with its headings. */
  ingredientLines: PageLine[]
  notes?: string
}

/** Parses only the outermost elements whose class or id matches `namePattern`. */
function readNamedElements(
  html: string,
  namePattern: RegExp,
): { lines: PageLine[]; startIndex?: number } {
  const roots: HtmlElement[] = []
  const pattern = new RegExp(namePattern)
  let startIndex: number | undefined
  while (roots.length < MAX_ELEMENT_COUNT) {
    const match = pattern.exec(html)
    if (!match) break
    const precedingText = html.slice(Math.max(match.index - MAX_TAG_LENGTH, 0), match.index)
    const tagPrefix = precedingText.slice(precedingText.lastIndexOf("<"))
    let readIndex = pattern.lastIndex
    if (CLASS_PREFIX_PATTERN.test(tagPrefix)) {
      const { root, endIndex } = parseElementAt(html, match.index - tagPrefix.length)
      roots.push(root)
      startIndex ??= match.index
      readIndex = endIndex
    }
    // Style sheets and scripts repeat the name many times before the next tag.
    const nextTagIndex = html.indexOf("<", readIndex)
    if (nextTagIndex < 0) break
    pattern.lastIndex = nextTagIndex
  }
  return { lines: roots.flatMap(listPageLines), startIndex }
}

function readNotes(cardHtml: string): string | undefined {
  const texts = readNamedElements(cardHtml, NOTES_NAME_PATTERN)
    .lines.filter((line, index) => !line.isControl && !(index === 0 && line.labelKind))
    .map(formatLine)
  const endIndex = texts.findLastIndex((text) => !isHeading(text)) + 1
  return [...new Set(texts.slice(0, endIndex))].join("\n") || undefined
}

/** Reads the page's recipe card by its class names, without parsing the page around it. */
export function readRecipeCard(html: string): RecipeCard {
  const { lines, startIndex } = readNamedElements(html, INGREDIENTS_NAME_PATTERN)
  const cardHtml =
    startIndex === undefined ? "" : html.slice(startIndex, startIndex + MAX_CARD_LENGTH)
  return { ingredientLines: joinIngredientRows(lines), notes: readNotes(cardHtml) }
}
