import { classifyLine, isIngredientLike, startsWithAmount } from "../../text/classifyLine"
import { parseDetails } from "../../text/parseDetails"
import { listWords } from "../../text/vocabulary"
import { getRight, isOnSameRow, mergeBoxes } from "../geometry"
import { getMedian } from "../sequences"
import { isKnownWord, namesDish, namesFood } from "../vocabulary"
import { type PlacedLine, sortByRow } from "./placeLines"
import { isNutrientRow } from "./smallPrint"

const PAGE_NUMBER_PATTERN = /^[-–—[( ]{0,2}(?:page )?\d{1,4}[-–—\]) ]{0,2}$/i
const NUMBERED_HEAD_PATTERN = /^\d{2,4} \P{Ll}{4,60}$|^\P{Ll}{4,60} \d{2,4}$|\| ?\d{1,3}$/u
const NUTRITION_PANEL_PATTERN = /^(?:nutrition(?:al)? ?(?:facts|information)|typical values)$/i
const PACKAGING_PATTERN =
  /^net ?(?:wt|weight)|^(?:distributed|manufactured|packed|printed) (?:by|for|in) \p{Lu}|^best (?:before|by|if)\b|\b1-8\d\d-\d{3}/iu
const MIN_CUT_WORD_SHARE = 0.3
// As a share of the widest column.
const MAX_FACING_PAGE_WIDTH = 0.6
// In line heights.
const MAX_EDGE_DISTANCE = 0.25
const MAX_RUNNING_HEAD_HEIGHT = 1.4
const MAX_LINE_PITCH = 1.4
const MAX_PANEL_GAP = 3

function getColumnWidth(column: PlacedLine[]): number {
  return Math.max(...column.map(({ box }) => box.width))
}

/** Returns the word of `line` that touches a side of the photo, if one does. */
function findEdgeWord({ text, sources }: PlacedLine, pageWidth: number): string | undefined {
  const box = mergeBoxes(sources.map((source) => source.box))
  const maxDistance = MAX_EDGE_DISTANCE * box.height
  if (box.x < maxDistance) return listWords(text).at(0)
  return pageWidth - getRight(box) < maxDistance ? listWords(text).at(-1) : undefined
}

/** The facing page shows as a narrow column whose words are cut by the side of the photo. */
function isFacingPage(column: PlacedLine[], widestColumnWidth: number, pageWidth: number): boolean {
  const edgeWords = column.flatMap((line) => findEdgeWord(line, pageWidth) ?? [])
  return (
    getColumnWidth(column) < MAX_FACING_PAGE_WIDTH * widestColumnWidth &&
    edgeWords.length > Math.max(2, column.length / 2) &&
    edgeWords.filter((word) => !isKnownWord(word)).length >= MIN_CUT_WORD_SHARE * edgeWords.length
  )
}

function hasPageNumber({ text }: PlacedLine): boolean {
  return (
    PAGE_NUMBER_PATTERN.test(text) ||
    (NUMBERED_HEAD_PATTERN.test(text) && classifyLine(text) !== "measured")
  )
}

/** Returns the running head or foot, given the page's lines from that end inwards. */
function findRunningRow(lines: PlacedLine[]): PlacedLine[] {
  const maxHeight = MAX_RUNNING_HEAD_HEIGHT * getMedian(lines.map(({ box }) => box.height))
  const row = lines.filter(({ box }) => isOnSameRow(box, lines[0].box))
  const inner = lines.at(row.length)
  if (!inner || !row.some(hasPageNumber)) return []
  // "350" alone can be the wrapped end of the line above it.
  const isWrappedText = row.some(
    ({ box }) =>
      Math.hypot(box.x - inner.box.x, box.y - inner.box.y) < MAX_LINE_PITCH * inner.box.height,
  )
  if (isWrappedText) return []
  // Directly above a list, the words beside a page number are the title.
  if (isIngredientLike(inner.text)) return row.filter(({ text }) => PAGE_NUMBER_PATTERN.test(text))
  return row.filter(({ text, box }) => box.height < maxHeight && !parseDetails(text))
}

function startsRecipe(text: string): boolean {
  if (isNutrientRow(text)) return false
  return namesDish(text) || (startsWithAmount(text) && namesFood(text))
}

/** Returns a packet's nutrition panel: its heading and the lines aligned under it. */
function findNutritionPanel(sortedLines: PlacedLine[]): PlacedLine[] {
  const headingIndex = sortedLines.findIndex(({ text }) => NUTRITION_PANEL_PATTERN.test(text))
  if (headingIndex < 0) return []
  const heading = sortedLines[headingIndex].box
  const panel: PlacedLine[] = []
  for (const line of sortedLines.slice(headingIndex)) {
    const { box, text } = line
    if (box.x < heading.x - 2 * heading.height || box.x > getRight(heading) + heading.height)
      continue
    const gap = box.y - (panel.at(-1) ?? line).box.y
    if (gap > MAX_PANEL_GAP * box.height || startsRecipe(text)) break
    panel.push(line)
  }
  return panel
}

/** Removes the facing page, running heads, page numbers and a packet's own small print. */
export function removeSurroundings(columns: PlacedLine[][], pageWidth: number): PlacedLine[][] {
  const widestColumnWidth = Math.max(...columns.map(getColumnWidth))
  const pageColumns = columns.filter(
    (column) => !isFacingPage(column, widestColumnWidth, pageWidth),
  )
  const lines = sortByRow(pageColumns.flat())

  const removedLines = new Set([
    ...findRunningRow(lines),
    ...findRunningRow([...lines].reverse()),
    ...findNutritionPanel(lines),
  ])
  return pageColumns.map((column) =>
    column.filter((line) => !removedLines.has(line) && !PACKAGING_PATTERN.test(line.text)),
  )
}
