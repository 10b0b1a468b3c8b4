import { type HtmlElement, parseElementAt } from "../html/parseHtml"
import { joinIngredientRows } from "./joinIngredientRows"
import { type PageLine, formatLine, listPageLines } from "./pageLines"

const MAX_TAG_LENGTH = 400
const MAX_ELEMENT_COUNT = 150
const CLASS_PREFIX_PATTERN =
  /^<(?:div|section|ul|ol|table|aside|h[2-6]|p)\s(?:[^<>]*\s)?(?:class|id)=["']?[^"'<>=]*$/
const INGREDIENTS_CLASS_PATTERN = /ngredient/g
const NOTES_CLASS_PATTERN = /(?:ecipes?|create)[-_]{0,2}(?:[nN]otes?|[tT]ips)\b/g

/** Parses only the outermost elements whose class or id matches `namePattern`. */
function readNamedElements(html: string, namePattern: RegExp): PageLine[] {
  const roots: HtmlElement[] = []
  const pattern = new RegExp(namePattern)
  while (roots.length < MAX_ELEMENT_COUNT) {
    const match = pattern.exec(html)
    if (!match) break
    const precedingText = html.slice(Math.max(match.index - MAX_TAG_LENGTH, 0), match.index)
    const tagPrefix = precedingText.slice(precedingText.lastIndexOf("<"))
    if (!CLASS_PREFIX_PATTERN.test(tagPrefix)) continue
    const { root, endIndex } = parseElementAt(html, match.index - tagPrefix.length)
    roots.push(root)
    pattern.lastIndex = Math.max(endIndex, pattern.lastIndex)
  }
  return roots.flatMap(listPageLines)
}

/** Reads the lines of the ingredient list as the page displays it, with its headings. */
export function readCardIngredients(html: string): PageLine[] {
  return joinIngredientRows(readNamedElements(html, INGREDIENTS_CLASS_PATTERN))
}

/** Reads the notes of a recipe plugin's card, which schema.org has no property for. */
export function readCardNotes(html: string): string | undefined {
  const lines = readNamedElements(html, NOTES_CLASS_PATTERN).filter(
    (line, index) => !line.isControl && !(index === 0 && line.labelKind),
  )
  return [...new Set(lines.map(formatLine))].join("\n") || undefined
}
