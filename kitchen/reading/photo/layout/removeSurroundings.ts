import { isIngredientLike, startsWithAmount } from "../../text/classifyLine"
import { parseDetails } from "../../text/parseDetails"
import { getMiddle, getRight, isOnSameRow } from "../geometry"
import { getMedian } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import { type PlacedLine, sortByRow } from "./placeLines"

const PAGE_NUMBER_PATTERN = /^[-–—[( ]{0,2}(?:page )?\d{1,4}[-–—\]) ]{0,2}$/i
const NUMBERED_HEAD_PATTERN = /^\d{2,4} \P{Ll}{4,60}$|^\P{Ll}{4,60} \d{2,4}$|\| ?\d{1,3}$/u
const NUTRITION_PANEL_PATTERN = /^(?:nutrition(?:al)? ?(?:facts|information)|typical values)$/i
const PACKAGING_PATTERN =
  /^net ?(?:wt|weight)|^(?:distributed|manufactured|packed|printed) (?:by|for|in) \p{Lu}|^best (?:before|by|if)\b|\b1-8\d\d-\d{3}/iu
// As a share of the widest column.
const MAX_FACING_PAGE_WIDTH = 0.6
// In line heights.
const MAX_PANEL_GAP = 3

function getColumnWidth(column: PlacedLine[]): number {
  return Math.max(...column.map(({ box }) => box.width))
}

/** The facing page shows as a narrow column whose lines run off the side of the photo. */
function isFacingPage(column: PlacedLine[], widestColumnWidth: number, pageWidth: number): boolean {
  const cutLines = column.filter(({ text, sources }) => {
    const touchesEdge = sources.some(
      ({ box }) => Math.min(box.x, pageWidth - getRight(box)) < box.height / 4,
    )
    return touchesEdge && !isIngredientLike(text)
  })
  const isNarrow = getColumnWidth(column) < MAX_FACING_PAGE_WIDTH * widestColumnWidth
  return isNarrow && cutLines.length >= 3 && cutLines.length > 0.6 * column.length
}

/** Returns the row of `outerLine` where it holds a page number, and so is a running head or foot. */
function findRunningRow(outerLine: PlacedLine, lines: PlacedLine[]): PlacedLine[] {
  const usualHeight = getMedian(lines.map(({ box }) => box.height))
  const row = lines.filter(
    ({ box }) => isOnSameRow(box, outerLine.box) && box.height < 1.4 * usualHeight,
  )
  const hasPageNumber = row.some(
    ({ text }) =>
      PAGE_NUMBER_PATTERN.test(text) ||
      (NUMBERED_HEAD_PATTERN.test(text) && !isIngredientLike(text)),
  )
  return hasPageNumber ? row.filter(({ text }) => !parseDetails(text)) : []
}

function isSetApart(row: PlacedLine[], lines: PlacedLine[]): boolean {
  return lines.every(
    (line) =>
      row.includes(line) ||
      row.every(
        ({ box }) =>
          Math.abs(getMiddle(box) - getMiddle(line.box)) > 1.5 * line.box.height ||
          Math.abs(box.x - line.box.x) > 2 * box.height,
      ),
  )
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

function startsRecipe(text: string): boolean {
  return namesDish(text) || (startsWithAmount(text) && namesFood(text))
}

/** Removes the facing page, running heads, page numbers and a packet's own small print. */
export function removeSurroundings(columns: PlacedLine[][], pageWidth: number): PlacedLine[][] {
  const widestColumnWidth = Math.max(...columns.map(getColumnWidth))
  const pageColumns = columns.filter(
    (column) => !isFacingPage(column, widestColumnWidth, pageWidth),
  )
  const lines = sortByRow(pageColumns.flat())
  const runningRows = [...lines.slice(0, 1), ...lines.slice(-1)]
    .map((outerLine) => findRunningRow(outerLine, lines))
    .filter((row) => isSetApart(row, lines))
  const removedLines = new Set([...runningRows.flat(), ...findNutritionPanel(lines)])
  return pageColumns.map((column) =>
    column.filter((line) => !removedLines.has(line) && !PACKAGING_PATTERN.test(line.text)),
  )
}
