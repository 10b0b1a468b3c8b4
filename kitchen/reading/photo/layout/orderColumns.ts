import { getMiddle, getRight, isOnSameRow, mergeBoxes } from "../geometry"
import { splitBefore } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import { classifyParagraph } from "./paragraphKinds"
import { type PlacedLine, sortByRow } from "./placeLines"

const MAX_COLUMN_COUNT = 8
// In line heights.
const BOX_PADDING = 0.4
const MAX_OUTDENT = 3
const MAX_LIST_PITCH = 2
const MAX_ROW_OFFSET = 0.7
// Perspective slants a gutter by up to this many pixels for each pixel of height.
const MAX_GUTTER_SLOPE = 0.06

/** The lines on each side of a vertical strip that none of them crosses. */
interface Split {
  left: PlacedLine[]
  right: PlacedLine[]
}

function getInkRange({ box }: PlacedLine): [start: number, end: number] {
  return [box.x + BOX_PADDING * box.height, getRight(box) - BOX_PADDING * box.height]
}

function findRightNeighbor(sortedLines: PlacedLine[], index: number): PlacedLine | undefined {
  const line = sortedLines[index]
  return sortedLines
    .slice(Math.max(0, index - MAX_COLUMN_COUNT), index + MAX_COLUMN_COUNT)
    .filter(
      (other) =>
        other !== line &&
        Math.abs(getMiddle(other.box) - getMiddle(line.box)) < MAX_ROW_OFFSET * line.box.height &&
        getInkRange(other)[0] > getInkRange(line)[1],
    )
    .sort((a, b) => a.box.x - b.box.x)[0]
}

/** Follows the gap between `left` and `right` through `lines`, until one of them crosses it. */
function traceGutter(left: PlacedLine, right: PlacedLine, lines: PlacedLine[]): Split {
  const split: Split = { left: [], right: [] }
  let gutterStart = getInkRange(left)[1]
  let gutterEnd = getInkRange(right)[0]
  let y = getMiddle(left.box)
  for (const line of lines) {
    const drift = MAX_GUTTER_SLOPE * Math.abs(getMiddle(line.box) - y)
    y = getMiddle(line.box)
    gutterStart -= drift
    gutterEnd += drift
    const [start, end] = getInkRange(line)
    if (
      start > Math.max(gutterStart, gutterEnd - MAX_OUTDENT * line.box.height) &&
      end > gutterEnd
    ) {
      gutterEnd = Math.min(gutterEnd, start)
      split.right.push(line)
    } else if (end < gutterEnd) {
      gutterStart = Math.max(gutterStart, end)
      split.left.push(line)
    } else {
      break
    }
  }
  return split
}

function countLines({ left, right }: Split): number {
  return left.length + right.length
}

function findLongestSplit(sortedLines: PlacedLine[]): Split | undefined {
  let longest: Split | undefined
  sortedLines.forEach((line, index) => {
    const neighbor = findRightNeighbor(sortedLines, index)
    if (!neighbor || (longest && countLines(longest) === sortedLines.length)) return
    const above = traceGutter(line, neighbor, sortedLines.slice(0, index).reverse())
    const below = traceGutter(line, neighbor, sortedLines.slice(index))
    const split = { left: [...above.left, ...below.left], right: [...above.right, ...below.right] }
    if (split.left.length === 0 || split.right.length === 0) return
    if (!longest || countLines(split) > countLines(longest)) longest = split
  })
  return longest
}

function isInstruction({ text }: PlacedLine): boolean {
  return classifyParagraph(text) === "step"
}

function isIngredient({ text }: PlacedLine): boolean {
  return classifyParagraph(text) === "ingredient"
}

function isFoodName({ text }: PlacedLine): boolean {
  return classifyParagraph(text) === "name" && namesFood(text) && !namesDish(text)
}

function followsGap({ box }: PlacedLine, linesAbove: PlacedLine[]): boolean {
  return box.y - linesAbove[linesAbove.length - 1].box.y > MAX_LIST_PITCH * box.height
}

/** A contributor's name is set against the right margin, where a heading never is. */
function isFlushRight({ box }: PlacedLine, column: PlacedLine[]): boolean {
  const columnBox = mergeBoxes(column.map((line) => line.box))
  return (
    box.x - columnBox.x > MAX_OUTDENT * box.height &&
    getRight(columnBox) - getRight(box) < box.height
  )
}

/** Where the split is a list of ingredients in two columns, leaves out the short lines around it. */
function trimToIngredientTable(split: Split): Split {
  const [left, right] = [sortByRow(split.left), sortByRow(split.right)]
  const firstLeft = left.find(isIngredient)
  const firstRight = right.find(
    (line) =>
      isIngredient(line) || (firstLeft && isOnSameRow(line.box, firstLeft.box) && isFoodName(line)),
  )
  if (!firstLeft || !firstRight || right.some(isInstruction)) return split
  if (Math.abs(firstLeft.box.y - firstRight.box.y) > 2 * firstLeft.box.height) return split

  // Headings on one row, such as "Crust" and "Filling", stay with their columns.
  const [leftHeading, rightHeading] = [
    left[left.indexOf(firstLeft) - 1],
    right[right.indexOf(firstRight) - 1],
  ]
  const hasHeadings =
    leftHeading &&
    rightHeading &&
    isOnSameRow(leftHeading.box, rightHeading.box) &&
    !isFlushRight(rightHeading, right)
  const top = hasHeadings ? leftHeading.box.y : Math.min(firstLeft.box.y, firstRight.box.y)
  const [rightList] = splitBefore(right.slice(right.indexOf(firstRight)), followsGap)
  const rightEnd = getMiddle(rightList[rightList.length - 1].box)
  const firstStep = left.find((line) => line.box.y > rightEnd && isInstruction(line))
  const isInTable = ({ box }: PlacedLine): boolean =>
    getMiddle(box) > top && getMiddle(box) < (firstStep?.box.y ?? Infinity)
  return { left: left.filter(isInTable), right: right.filter(isInTable) }
}

/** Divides a page into single columns, in reading order, by cutting it along its gutters. */
export function orderColumns(lines: PlacedLine[]): PlacedLine[][] {
  const sortedLines = sortByRow(lines)
  const longestSplit = findLongestSplit(sortedLines)
  if (!longestSplit) return lines.length > 0 ? [sortedLines] : []

  const { left, right } = trimToIngredientTable(longestSplit)
  const splitLines = new Set([...left, ...right])
  const startIndex = sortedLines.findIndex((line) => splitLines.has(line))
  const above = sortedLines.slice(0, startIndex)
  const below = sortedLines.slice(startIndex).filter((line) => !splitLines.has(line))
  return [above, left, right, below].flatMap(orderColumns)
}
