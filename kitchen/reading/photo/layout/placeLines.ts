import { endsSentence, tidyLine } from "../../cleanLines"
import { isDuration } from "../../parseDuration"
import { startsWithAmount } from "../../text/classifyLine"
import {
  estimateSkew,
  getBoxCorners,
  getMiddle,
  getRight,
  isOnSameRow,
  measureGap,
  mergeBoxes,
  straightenOutline,
} from "../geometry"
import type { Box, Corners, RecognizedLine } from "../recognizedPage"
import { isMeasureUnit, namesFood } from "../vocabulary"

// Layout compares lines in pairs. A page with more lines than this is too dense to be legible.
export const MAX_LINE_COUNT = 1000

// All in line heights.
const MIN_GUTTER_WIDTH = 0.1
const MAX_SENTENCE_GAP = 1
const MAX_WORD_GAP = 3
const MAX_AMOUNT_GAP = 6
const MAX_INDENT = 2.5
const MAX_HEIGHT_RATIO = 2
const MIN_REPEAT_OVERLAP = 0.3
const MAX_NEIGHBOR_DISTANCE = 2.5

const AMOUNT_CELL_PATTERN = /^(?:[\d¼-¾⅐-⅞%/.,–-]{1,7} ?|[Il] |[Il]$){1,2}(\p{L}+\.?)?$/u

/** One row of one column. */
export interface PlacedLine {
  text: string
  /** In the straightened page's coordinates. */
  box: Box
  sources: RecognizedLine[]
}

function getCorners(line: RecognizedLine): Corners {
  return line.corners ?? getBoxCorners(line.box)
}

/** True for an amount that stands alone: "1½", "2 cups". */
function isAmountCell(text: string): boolean {
  const match = AMOUNT_CELL_PATTERN.exec(text)
  return match !== null && (match[1] === undefined || isMeasureUnit(match[1]))
}

function isInAmountColumn(cell: PlacedLine, lines: PlacedLine[]): boolean {
  return lines.some(
    ({ text, box }) =>
      box !== cell.box &&
      Math.hypot(box.x - cell.box.x, box.y - cell.box.y) < MAX_AMOUNT_GAP * box.height &&
      isAmountCell(text),
  )
}

/** True where the lines above and below show the gap between `left` and `right` to be a gutter. */
function isGutter(left: Box, right: Box, lines: PlacedLine[], minWidth: number): boolean {
  const neighbors = lines
    .map(({ box }) => box)
    .filter(
      (box) =>
        !isOnSameRow(box, right) &&
        Math.abs(getMiddle(box) - getMiddle(right)) < MAX_NEIGHBOR_DISTANCE * right.height,
    )
  const gapStart = getRight(left) - right.height / 2
  const isCrossed = neighbors.some(
    (box) => box.x < gapStart && getRight(box) > right.x + right.height,
  )
  if (isCrossed && measureGap(left, right) < minWidth) return false
  return neighbors.some(({ x }) => x > gapStart && x < right.x + MAX_INDENT * right.height)
}

function isAmountOf(left: PlacedLine, right: PlacedLine): boolean {
  if (left.text.length <= 3 && isMeasureUnit(right.text.split(" ", 1)[0])) return true
  if (isDuration(right.text) && /^\d/.test(right.text)) return false
  const hasUnit = /\p{L}{2}/u.test(left.text)
  return isAmountCell(left.text) && !(hasUnit && startsWithAmount(right.text))
}

function isOneLine(left: PlacedLine, right: PlacedLine, lines: PlacedLine[]): boolean {
  const gap = measureGap(left.box, right.box)
  const heightRatio = left.box.height / right.box.height
  if (heightRatio > MAX_HEIGHT_RATIO) return false
  if (isAmountOf(left, right)) return gap < MAX_AMOUNT_GAP
  if (gap > MAX_WORD_GAP || heightRatio < 1 / MAX_HEIGHT_RATIO) return false
  if (
    gap > 1 &&
    startsWithAmount(right.text) &&
    namesFood(left.text) &&
    startsWithAmount(left.text)
  )
    return false
  // The wide spaces between the sentences of justified type can line up like a gutter.
  const isBetweenSentences =
    /^\p{Ll}/u.test(left.text) && endsSentence(left.text) && /^\p{Lu}/u.test(right.text)
  return !isGutter(
    left.box,
    right.box,
    lines,
    isBetweenSentences ? MAX_SENTENCE_GAP : MIN_GUTTER_WIDTH,
  )
}

/** True where two overlapping boxes both hold the start of one line. */
function isRepeatedBy(left: PlacedLine, right: PlacedLine): boolean {
  return (
    right.text.startsWith(`${left.text} `) &&
    isOnSameRow(left.box, right.box) &&
    Math.max(measureGap(left.box, right.box), measureGap(right.box, left.box)) < -MIN_REPEAT_OVERLAP
  )
}

function joinLines(first: PlacedLine, second: PlacedLine): PlacedLine {
  const { y, height } = first.box.width > second.box.width ? first.box : second.box
  return {
    text: `${first.text} ${second.text}`,
    box: { ...mergeBoxes([first.box, second.box]), y, height },
    sources: [...first.sources, ...second.sources],
  }
}

/** Scans from left to right, and replaces each pair of row neighbours for which `join` gives a line. */
function joinNeighbors(
  lines: PlacedLine[],
  join: (left: PlacedLine, right: PlacedLine) => PlacedLine | undefined,
): PlacedLine[] {
  const joinedLines: PlacedLine[] = []
  for (const line of [...lines].sort((a, b) => a.box.x - b.box.x)) {
    const leftIndex = joinedLines.findLastIndex(({ box }) => isOnSameRow(box, line.box))
    const joined = leftIndex < 0 ? undefined : join(joinedLines[leftIndex], line)
    if (joined) joinedLines[leftIndex] = joined
    else joinedLines.push(line)
  }
  return joinedLines
}

/** Removes the page's tilt, and joins the boxes into which a recogniser split one printed line. */
export function placeLines(recognizedLines: RecognizedLine[]): PlacedLine[] {
  const skew = estimateSkew(recognizedLines.map(getCorners))
  const fragments = recognizedLines
    .map((line) => ({
      text: tidyLine(line.text),
      box: straightenOutline(getCorners(line), skew),
      sources: [line],
    }))
    .filter(({ text, box }) => /[\p{L}\p{N}%&]/u.test(text) && box.height > 0)
    .filter((fragment, _, others) => !others.some((other) => isRepeatedBy(fragment, other)))
  const lines = joinNeighbors(fragments, (left, right) =>
    isOneLine(left, right, fragments) ? joinLines(left, right) : undefined,
  )
  // An amount that is still alone belongs to a table with the foods on the left.
  return joinNeighbors(lines, (left, right) =>
    isAmountCell(right.text) && isInAmountColumn(right, lines) && !startsWithAmount(left.text)
      ? joinLines(right, left)
      : undefined,
  )
}

export function sortByRow(lines: PlacedLine[]): PlacedLine[] {
  return [...lines].sort((a, b) => getMiddle(a.box) - getMiddle(b.box))
}
