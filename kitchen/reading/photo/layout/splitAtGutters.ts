import { findUnit } from "../../../amounts/units"
import { endsSentence } from "../../cleanLines"
import { startsLowerCase } from "../../text/letterCase"
import { isCompleteIngredient } from "../../text/splitInlineLists"
import { getMiddle, getRight } from "../geometry"
import { namesFood } from "../vocabulary"
import { classifyParagraph, isTitleCase } from "./paragraphKinds"
import type { PlacedLine } from "./placeLines"
import { isNutrientRow } from "./smallPrint"
import { isUnfinished } from "./wrappedLines"

// All in line heights.
const MAX_NEIGHBOR_DISTANCE = 6
const MAX_EDGE_OFFSET = 0.5
const MAX_GUTTER_WIDTH = 1.3
const MAX_INDENT = 2
const MAX_LINE_PITCH = 1.6
const MAX_CUT_OFFSET = 1.5
const NUTRIENT_VALUE_WIDTH = 2.5
const MIN_COLUMN_WIDTH = 4

const MAX_NEIGHBOR_COUNT = 80
const MAX_HEIGHT_RATIO = 1.4
const MIN_FULL_LINE_COUNT = 3

type TextPair = [left: string, right: string]

function listNeighbors(line: PlacedLine, lines: PlacedLine[]): PlacedLine[] {
  return lines
    .filter(
      ({ box }) =>
        box !== line.box &&
        line.box.height < MAX_HEIGHT_RATIO * box.height &&
        Math.abs(getMiddle(box) - getMiddle(line.box)) < MAX_NEIGHBOR_DISTANCE * line.box.height,
    )
    .slice(0, MAX_NEIGHBOR_COUNT)
}

/** Estimates the x of the character at `index`, as if all had the same width. */
function locateCharacter({ text, box }: PlacedLine, index: number): number {
  return box.x + (box.width * index) / text.length
}

/** Lists the ways to cut `line` at a space near `x`, nearest first. */
function listCuts(line: PlacedLine, x: number): TextPair[] {
  const { text, box } = line
  const measureOffset = (index: number): number => Math.abs(locateCharacter(line, index) - x)
  return Array.from(text.matchAll(/ /g), ({ index }) => index)
    .filter((index) => measureOffset(index) < MAX_CUT_OFFSET * box.height)
    .sort((a, b) => measureOffset(a) - measureOffset(b))
    .map((index) => [text.slice(0, index), text.slice(index + 1)])
}

function liesAmong({ box }: PlacedLine, lines: PlacedLine[]): boolean {
  const offsets = lines
    .map((line) => (line.box.y - box.y) / box.height)
    .filter((offset) => Math.abs(offset) < 2 * MAX_LINE_PITCH)
  return offsets.some((offset) => offset < 0) && offsets.some((offset) => offset > 0)
}

/** Cuts "4% 2 eggs", where "4%" ends a row of the nutrition panel on its left. */
function cutNutrientValue(
  { text, box }: PlacedLine,
  neighbors: PlacedLine[],
): TextPair | undefined {
  const [, value, rest] = /^(\d{0,3}%|\d{2,3}) (.+)/.exec(text) ?? []
  if (!value) return undefined
  const endsNutrientRow = neighbors.some(
    (other) =>
      other.box.x < box.x &&
      Math.abs(other.box.y - box.y) < box.height &&
      (value.endsWith("%") ? isNutrientRow(other.text) : /^calories$/i.test(other.text)),
  )
  return endsNutrientRow ? [value, rest] : undefined
}

/** Cuts "⅓ cup sugar. Raisins.": old books end each ingredient with a full stop. */
function cutAtFullStop({ text }: PlacedLine): TextPair | undefined {
  const [, left, word, right] =
    /^(.{0,60}? (\p{L}{3,20})\.) ?([\p{N}\p{Lu}].*\.)$/u.exec(text) ?? []
  if (!left || findUnit(word) || !endsSentence(left) || classifyParagraph(left) !== "ingredient")
    return undefined
  const kind = classifyParagraph(right)
  return namesFood(left) && (kind === "ingredient" || (kind === "name" && namesFood(right)))
    ? [left, right]
    : undefined
}

/** True where the sentence on `line` goes on in one of `lines`, directly below it. */
function wrapsInto({ box }: PlacedLine, lines: PlacedLine[]): boolean {
  return lines.some((line) => {
    const pitch = (line.box.y - box.y) / box.height
    return pitch > 0 && pitch < MAX_LINE_PITCH && startsLowerCase(line.text)
  })
}

/** Returns the two texts of `line` if `neighbors` show that a column starts at `x`. */
function findCut(line: PlacedLine, x: number, neighbors: PlacedLine[]): TextPair | undefined {
  const { y, height } = line.box
  const rightColumn = neighbors.filter(({ box }) => Math.abs(box.x - x) < MAX_EDGE_OFFSET * height)
  const leftColumn = neighbors.filter(({ box }) => getRight(box) < x + MAX_EDGE_OFFSET * height)
  if (rightColumn.length < 2 || leftColumn.length < 2) return undefined

  const cuts = listCuts(line, x)
  const ingredientCut = cuts.find(
    ([left, right]) => isCompleteIngredient(right) && !/\p{N}$/u.test(left),
  )
  const fullLines = leftColumn.filter(
    ({ box }) =>
      Math.abs(box.x - line.box.x) < MAX_INDENT * height &&
      getRight(box) > x - MAX_GUTTER_WIDTH * height,
  )
  const isAboveColumnEnd = rightColumn.some(({ box }) => box.y > y)
  if (isAboveColumnEnd && (liesAmong(line, fullLines) || wrapsInto(line, fullLines)))
    return ingredientCut ?? cuts[0]

  const left = ingredientCut?.[0] ?? ""
  const isBesideProse = isAboveColumnEnd && fullLines.length >= MIN_FULL_LINE_COUNT
  return isBesideProse || (isCompleteIngredient(left) && !isUnfinished(left))
    ? ingredientCut
    : undefined
}

/** The position of a cut at a gutter is an estimate, so the numbers beside it need checking. */
function markAsDoubtful(line: PlacedLine): PlacedLine {
  return {
    ...line,
    sources: line.sources.map((source) => ({ ...source, hasDoubtfulNumber: true })),
  }
}

function cutLine(line: PlacedLine, x: number, [left, right]: TextPair): PlacedLine[] {
  const { box } = line
  return [
    { ...line, text: left, box: { ...box, width: x - box.x - MAX_EDGE_OFFSET * box.height } },
    { ...line, text: right, box: { ...box, x, width: getRight(box) - x } },
  ]
}

function splitLine(line: PlacedLine, neighbors: PlacedLine[]): PlacedLine[] {
  const { box } = line
  const nutrientCut = cutNutrientValue(line, neighbors)
  if (nutrientCut)
    return cutLine(
      line,
      box.x + Math.min(NUTRIENT_VALUE_WIDTH * box.height, box.width / 2),
      nutrientCut,
    )
  const fullStopCut = cutAtFullStop(line)
  if (fullStopCut)
    return cutLine(line, locateCharacter(line, fullStopCut[0].length + 1), fullStopCut)
  if (isTitleCase(line.text)) return [line]
  for (const { x } of neighbors.map((neighbor) => neighbor.box)) {
    const crossesEdge = x > box.x + MIN_COLUMN_WIDTH * box.height && x < getRight(box) - box.height
    const cut = crossesEdge && findCut(line, x, neighbors)
    if (cut)
      return cutLine(markAsDoubtful(line), x, cut).flatMap((part) => splitLine(part, neighbors))
  }
  return [line]
}

/** Splits the lines that a recogniser has read across a narrow gutter. */
export function splitAtGutters(lines: PlacedLine[]): PlacedLine[] {
  return lines.flatMap((line) => splitLine(line, listNeighbors(line, lines)))
}
