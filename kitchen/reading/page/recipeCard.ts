import { isHeading } from "../../recipe/sections"
import { type HtmlElement, parseElementAt } from "../html/parseHtml"
import { getSectionKind } from "../text/sectionLabels"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import { joinIngredientRows } from "./joinIngredientRows"
import { type PageLine, formatLine, listPageLines } from "./pageLines"

const MAX_TAG_LENGTH = 400
const MAX_ELEMENT_COUNT = 150
const MIN_WORD_COVERAGE = 0.6
const CLASS_PREFIX_PATTERN =
  /^<(?:div|section|ul|ol|table|aside|h[2-6]|p)\s[^<>]*?\b(?<![-\w])(?:class|id)=["']?[^"'<>=]*$/
const NOTES_CLASS_PATTERN = /(?:[rR]ecipes?|create)[-_]{0,2}(?:[nN]otes?|[tT]ips)\b|ERSNotes\b/g

/** Parses only the outermost elements whose class or id matches `namePattern`. */
function readNamedElements(html: string, namePattern: RegExp): PageLine[] {
  const elements: HtmlElement[] = []
  const pattern = new RegExp(namePattern)
  for (
    let match = pattern.exec(html);
    match && elements.length < MAX_ELEMENT_COUNT;
    match = pattern.exec(html)
  ) {
    const before = html.slice(Math.max(match.index - MAX_TAG_LENGTH, 0), match.index)
    const tagPrefix = before.slice(before.lastIndexOf("<"))
    if (!CLASS_PREFIX_PATTERN.test(tagPrefix)) continue
    const { root, endIndex } = parseElementAt(html, match.index - tagPrefix.length)
    elements.push(root)
    pattern.lastIndex = Math.max(endIndex, pattern.lastIndex)
  }
  return elements.flatMap(listPageLines)
}

/** Inserts the headings that the page displays between `ingredients`, which schema.org cannot hold. */
export function completeIngredients(ingredients: string[], html: string): string[] {
  if (ingredients.length === 0 || ingredients.some(isHeading)) return ingredients
  const ingredientWords = ingredients.map((line) => listWords(line).slice(0, 30))
  const headings = new Map<number, string>()
  let pendingHeading: string | undefined
  let matchCount = 0
  for (const row of joinIngredientRows(readNamedElements(html, /ngredient/g))) {
    const text = formatLine(row)
    if (isHeading(text) || getSectionKind(text)) {
      pendingHeading = getSectionKind(text) || /\d/.test(text) ? undefined : text
    } else if (
      measureCoverage(ingredientWords[matchCount], new Set(listWords(text))) >= MIN_WORD_COVERAGE
    ) {
      if (pendingHeading) headings.set(matchCount, pendingHeading)
      pendingHeading = undefined
      matchCount += 1
      if (matchCount === ingredients.length) break
    } else pendingHeading = undefined
  }
  const isOneGroup = headings.size === 1 && headings.has(0)
  if (matchCount < ingredients.length || isOneGroup) return ingredients
  return ingredients.flatMap((line, index) => [headings.get(index) ?? [], line].flat())
}

/** Reads the notes of a recipe plugin's card, which schema.org has no property for. */
export function readCardNotes(html: string): string | undefined {
  const lines = readNamedElements(html, NOTES_CLASS_PATTERN).filter(
    (line, index) => !line.isControl && !(index === 0 && getSectionKind(line.text)),
  )
  return [...new Set(lines.map(formatLine))].join("\n") || undefined
}
