import type { Draft } from "../../recipe/draft"
import { stripStepNumber } from "../cleanLines"
import { parseHtml } from "../html/parseHtml"
import type { SectionKind } from "../text/sectionLabels"
import { isAside } from "../text/surroundings"
import { containsText } from "./compareText"
import { countItems } from "./countItems"
import { type PageLine, isDetail, isTitle, listPageLines } from "./pageLines"

// Markup and entities seldom interrupt a run of plain words, so it can be found in the page's source.
const PLAIN_WORDS_PATTERN = /[\p{L} ]{8,40}/gu
const MAX_SEARCHED_TEXT_COUNT = 3
const MAX_OCCURRENCE_COUNT = 6
const MAX_BLOCK_LENGTH = 1500
const BLOCK_TAG_PATTERN = /<\/?(?:li|p|div)\b/g
const EXCERPT_LENGTH = 3000
const MAX_IMAGE_MARKUP_LENGTH = 12_000
const MIN_ITEM_COVERAGE = 0.6

/** The index of the start tag of the list item, or else the paragraph, that is open at `index`. */
function findBlockStart(html: string, index: number): number | undefined {
  const minIndex = Math.max(index - MAX_BLOCK_LENGTH, 0)
  const tags = [...html.slice(minIndex, index).matchAll(BLOCK_TAG_PATTERN)]
  const itemTag = tags.findLast(([tag]) => tag.endsWith("li"))
  const startTag = itemTag?.[0] === "<li" ? itemTag : tags.findLast(([tag]) => tag[1] !== "/")
  return startTag && minIndex + startTag.index
}

/** Leaves out images, as the list of sources of a step's photo can fill an excerpt. */
function sliceExcerpt(html: string, startIndex: number): string {
  return html
    .slice(startIndex, startIndex + EXCERPT_LENGTH + MAX_IMAGE_MARKUP_LENGTH)
    .replace(/<(?:img|source)\s[^<>]*>/g, "")
    .slice(0, EXCERPT_LENGTH)
}

/** The markup from each block that displays `text` to a little after it. */
function listExcerpts(html: string, text: string): string[] {
  const excerpts: string[] = []
  let index = html.indexOf(text)
  for (let count = 0; index >= 0 && count < MAX_OCCURRENCE_COUNT; count++) {
    const isInScript = html.startsWith("<script", html.lastIndexOf("<", index))
    const startIndex = isInScript ? undefined : findBlockStart(html, index)
    if (startIndex !== undefined) excerpts.push(sliceExcerpt(html, startIndex))
    index = html.indexOf(text, index + text.length)
  }
  return excerpts
}

/** False for what may separate two items of a list: a subheading or a step's number. */
function isItemOrLabel(line: PageLine): boolean {
  return (
    line.labelKind !== undefined || (!isTitle(line) && /\p{L}/u.test(stripStepNumber(line.text)))
  )
}

/** True where the first block of `lines` is followed by another with the same tag and class. */
function hasSimilarNextBlock(lines: PageLine[]): boolean {
  const nextLine = lines.find((line) => line.block !== lines[0].block && isItemOrLabel(line))
  if (!nextLine || nextLine.labelKind || nextLine.isControl || isDetail(nextLine)) return false
  const { tagName, attributes } = lines[0].block
  const isSimilar =
    nextLine.block.tagName === tagName && nextLine.block.attributes.class === attributes.class
  return isSimilar && !isAside(nextLine.text)
}

/** The words that were searched for may also occur in another step, or in the post's story. */
function startsWithItem(lines: PageLine[], item: string): boolean {
  const texts = lines.filter(({ block }) => block === lines[0].block).map(({ text }) => text)
  return containsText([item], texts, MIN_ITEM_COVERAGE)
}

/** Whether the page displays another item after `item`. Undefined where `item` is not found. */
function showsNextItem(html: string, item = ""): boolean | undefined {
  const texts = (item.match(PLAIN_WORDS_PATTERN) ?? []).sort((a, b) => b.length - a.length)
  for (const text of texts.slice(0, MAX_SEARCHED_TEXT_COUNT)) {
    const excerpts = listExcerpts(html, text)
      .map((excerpt) => listPageLines(parseHtml(excerpt)))
      .filter((lines) => startsWithItem(lines, item))
    if (excerpts.length > 0) return excerpts.some(hasSimilarNextBlock)
  }
  return undefined
}

function hasNumber(text: string): boolean {
  return /\p{N}/u.test(text)
}

/** Counts the distinct lines with a number in the card's commonest layout. */
function countAmountRows(cardLines: PageLine[]): number {
  const rows = cardLines.filter(({ text }) => hasNumber(text))
  const signaturesByText = new Map(rows.map(({ text, signature }) => [text, signature]))
  return Math.max(0, ...countItems([...signaturesByText.values()]).values())
}

/**
 * Finds the section, if any, in which the page may display lines that its structured data omits.
 * Only short excerpts of `html` are parsed.
 */
export function findLongerSection(
  html: string,
  { ingredients, steps }: Draft,
  cardLines: PageLine[],
): SectionKind | undefined {
  const showsNextStep = showsNextItem(html, steps.at(-1))
  if (showsNextStep) return "steps"
  const rowCount = countAmountRows(cardLines)
  // Markup may divide the last ingredient. Where the last step is absent too, a script renders both.
  const showsMoreIngredients =
    rowCount > 0
      ? rowCount > new Set(ingredients.filter(hasNumber)).size
      : (showsNextItem(html, ingredients.at(-1)) ?? showsNextStep !== undefined)
  return showsMoreIngredients ? "ingredients" : undefined
}
