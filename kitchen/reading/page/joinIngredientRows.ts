import { findUnit } from "../../amounts/units"
import { endsSentence } from "../cleanLines"
import { listAncestors } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { classifyLine, isIngredientLike } from "../text/classifyLine"
import { isDetailLabel } from "../text/parseDetails"
import { countItems } from "./countItems"
import type { PageLine } from "./pageLines"

export const MAX_ROW_LINE_COUNT = 4
const MIN_GRID_ROW_COUNT = 3
const MAX_CELL_LENGTH = 60
const MAX_CLASS_LENGTH = 200
const ROW_TAGS = new Set(["li", "tr"])
const LEADING_NUMBER_PATTERN = /^\p{N}[\p{N}\s.,/⁄–-]*/u

interface Row {
  element: HtmlElement
  lines: PageLine[]
}

function startsWithNumber({ text }: PageLine): boolean {
  return LEADING_NUMBER_PATTERN.test(text)
}

/** True for "2", "tbsp" and "2 tbsp". */
function isAmountOnly({ text }: PageLine): boolean {
  const unit = text.replace(LEADING_NUMBER_PATTERN, "")
  return unit === "" || findUnit(unit) !== undefined
}

/** The elements that could be the row of `line`: a few ancestors, up to a list item or table row. */
function listRowCandidates(line: PageLine): HtmlElement[] {
  const ancestors = listAncestors(line.block).slice(0, MAX_ROW_LINE_COUNT + 1)
  const rowIndex = ancestors.findIndex(({ tagName }) => ROW_TAGS.has(tagName))
  return rowIndex < 0 ? ancestors : ancestors.slice(0, rowIndex + 1)
}

/** Groups lines by the outermost element that holds only a few of them, with at most one number. */
function groupIntoRows(lines: PageLine[]): Row[] {
  const candidates = lines.map(listRowCandidates)
  const lineCounts = countItems(candidates.flat())
  const numberCounts = countItems(
    candidates
      .filter((_, index) => startsWithNumber(lines[index]) && !/^\d+$/.test(lines[index - 1]?.text))
      .flat(),
  )
  const rows: Row[] = []
  lines.forEach((line, index) => {
    const element = candidates[index].findLast(
      (candidate) =>
        (lineCounts.get(candidate) ?? 0) <= MAX_ROW_LINE_COUNT &&
        (numberCounts.get(candidate) ?? 0) <= 1,
    )
    const lastRow = rows.at(-1)
    if (lastRow && lastRow.element === element) lastRow.lines.push(line)
    else rows.push({ element: element ?? line.block, lines: [line] })
  })
  return rows
}

function canBeCell({ text, labelKind, markedKind }: PageLine): boolean {
  if (labelKind || isDetailLabel(text) || text.endsWith(":")) return false
  return markedKind ? markedKind === "ingredients" : !endsSentence(text)
}

function canBeIngredient({ lines }: Row): boolean {
  if (!lines.every(canBeCell)) return false
  // A long cell is a step after its number, unless it is the remark on a whole ingredient.
  const hasLongCell = lines.some(
    ({ text, markedKind }) => !markedKind && text.length >= MAX_CELL_LENGTH,
  )
  return !hasLongCell || (isIngredientLike(lines[0].text) && !isAmountOnly(lines[0]))
}

function getGridKey({ element }: Row): string {
  return `${element.tagName} ${element.attributes.class?.slice(0, MAX_CLASS_LENGTH)}`
}

function joinRow({ element, lines }: Row): PageLine {
  const amountIndex = Math.max(lines.findIndex(startsWithNumber), 0)
  const amountCount = lines[amountIndex + 1] && isAmountOnly(lines[amountIndex + 1]) ? 2 : 1
  const texts = lines.map(({ text }) => text)
  const amounts = texts.splice(amountIndex, amountCount)
  const text = [...amounts, ...texts].join(" ")
  return {
    ...lines[0],
    text,
    element,
    block: element,
    signature: `${element.tagName} ${listAncestors(element).length}`,
    headingLevel: undefined,
    isControl: lines.every((line) => line.isControl),
  }
}

function joinWrappedCells(lines: PageLine[]): PageLine[] {
  const rows = groupIntoRows(lines)
  const gridRowCounts = countItems(
    rows
      .filter(
        (row) => row.lines.length > 1 && row.lines.some(startsWithNumber) && canBeIngredient(row),
      )
      .map(getGridKey),
  )
  return rows.flatMap((row) => {
    const isGridRow = (gridRowCounts.get(getGridKey(row)) ?? 0) >= MIN_GRID_ROW_COUNT
    const isOneIngredient =
      row.lines.length === 1
        ? isGridRow && !row.lines[0].headingLevel
        : isGridRow || ROW_TAGS.has(row.element.tagName) || row.lines.some(isAmountOnly)
    return isOneIngredient && canBeIngredient(row) ? [joinRow(row)] : row.lines
  })
}

/** Below the ingredients' label, joins each amount to the next line: a CSS grid has no row elements. */
function joinUnwrappedCells(lines: PageLine[]): PageLine[] {
  const joinedLines: PageLine[] = []
  let isBelowLabel = false
  for (const line of lines) {
    if (line.labelKind) isBelowLabel = line.labelKind === "ingredients"
    const previous = joinedLines.at(-1)
    const isName =
      isBelowLabel &&
      previous &&
      previous.block.parent === line.block.parent &&
      startsWithNumber(previous) &&
      isAmountOnly(previous) &&
      !startsWithNumber(line) &&
      canBeCell(line) &&
      classifyLine(line.text) !== "instruction"
    if (isName) joinedLines.splice(-1, 1, { ...line, text: `${previous.text} ${line.text}` })
    else joinedLines.push(line)
  }
  return joinedLines
}

/** Joins an ingredient's amount, name and remark where the page puts each in its own block. */
export function joinIngredientRows(lines: PageLine[]): PageLine[] {
  return joinUnwrappedCells(joinWrappedCells(lines))
}
