import { parseLine } from "../../amounts/parseLine"
import { isHeading } from "../../recipe/sections"
import { stripBullet } from "../cleanLines"
import { isIngredientLike } from "../text/classifyLine"
import { getSectionKind } from "../text/sectionLabels"
import {
  EMPHASIS_LEVEL,
  type PageLine,
  formatLine,
  isListItem,
  isProse,
  joinIngredientRows,
} from "./pageLines"

const MIN_AMOUNT_SHARE = 0.3
const MIN_UNLABELED_MEASURE_COUNT = 2
const MIN_UNLABELED_AMOUNT_COUNT = 3
const LABEL_WEIGHT = 3
// A later list replaces an earlier one only when clearly better: pages repeat and vary recipes.
const REPLACEMENT_RATIO = 1.3

export interface IngredientList {
  ingredients: string[]
  /** The range of page lines that holds the list and its label. `endIndex` is exclusive. */
  startIndex: number
  endIndex: number
}

/** A run of page lines with no section boundary inside it. */
interface Segment {
  startIndex: number
  label?: PageLine
  lines: PageLine[]
  lastAmountLine?: PageLine
}

function hasAmount(line: PageLine): boolean {
  const isTitle = line.isControl || (line.headingLevel ?? EMPHASIS_LEVEL) < EMPHASIS_LEVEL
  return (!isTitle || line.markedKind === "ingredients") && isIngredientLike(line.text)
}

function endsSegment({ label, lastAmountLine }: Segment, line: PageLine): boolean {
  const isMarked = line.markedKind === "ingredients"
  const labelKind = getSectionKind(line.text)
  if (labelKind) return labelKind !== "ingredients" || !label || label.text === line.text
  if (lastAmountLine && isMarked !== (lastAmountLine.markedKind === "ingredients")) {
    if (!isHeading(formatLine(line)) && !(isMarked && label)) return true
  }
  if (isMarked) return false
  if (line.headingLevel && line.headingLevel < EMPHASIS_LEVEL) {
    const isSubsection = isHeading(line.text) || /^for /i.test(line.text)
    return (
      !isSubsection &&
      line.headingLevel <= (label?.headingLevel ?? 3) &&
      (!label || !!lastAmountLine)
    )
  }
  const continuesList = isListItem(line) && line.block.parent === lastAmountLine?.block.parent
  return isProse(line) && !continuesList && (!label || !!lastAmountLine) && !hasAmount(line)
}

function splitIntoSegments(lines: PageLine[]): Segment[] {
  const segments: Segment[] = [{ startIndex: 0, lines: [] }]
  lines.forEach((line, index) => {
    if (endsSegment(segments[segments.length - 1], line)) {
      const label = getSectionKind(line.text) === "ingredients" ? line : undefined
      segments.push({ startIndex: index, label, lines: [] })
    }
    const segment = segments[segments.length - 1]
    segment.lines.push(line)
    if (hasAmount(line)) segment.lastAmountLine = line
  })
  return segments
}

/** The signatures whose lines mostly have amounts. A lone amount beside a real list is ignored. */
function findListSignatures(rows: PageLine[], amountRows: Set<PageLine>): Set<string> {
  const counts = new Map<string, { rowCount: number; amountCount: number }>()
  for (const row of rows) {
    const { rowCount, amountCount } = counts.get(row.signature) ?? { rowCount: 0, amountCount: 0 }
    counts.set(row.signature, {
      rowCount: rowCount + 1,
      amountCount: amountCount + Number(amountRows.has(row)),
    })
  }
  const signatures = [...counts]
    .filter(
      ([signature, { rowCount, amountCount }]) =>
        amountCount > amountRows.size / 2 ||
        (amountCount >= rowCount * MIN_AMOUNT_SHARE &&
          (amountCount > 1 || signature.startsWith("li "))),
    )
    .map(([signature]) => signature)
  return new Set(signatures)
}

function readSegment({ lines, label, startIndex }: Segment): IngredientList & { score: number } {
  const rows = joinIngredientRows(lines.filter((line) => line !== label))
  const amountRows = new Set(rows.filter(hasAmount))
  const signatures = findListSignatures(rows, amountRows)
  const ingredients: string[] = []
  const ingredientRows: PageLine[] = []
  let heading: string | undefined
  for (const row of rows) {
    const isRemark =
      !amountRows.has(row) &&
      !isListItem(row) &&
      (row.isControl || isProse(row) || row.text.startsWith("*"))
    if (!amountRows.has(row) && isHeading(formatLine(row))) {
      heading = label || ingredients.length > 0 || isHeading(row.text) ? formatLine(row) : undefined
    } else if (signatures.has(row.signature) && !isRemark) {
      if (heading) ingredients.push(heading)
      heading = undefined
      ingredients.push(row.text)
      ingredientRows.push(row)
    }
  }

  const amounts = ingredientRows.filter((row) => amountRows.has(row))
  const measureCount = amounts.filter(({ text }) => parseLine(stripBullet(text)).unit).length
  const isLabeled = label !== undefined || amounts.some((row) => row.markedKind === "ingredients")
  const isList = isLabeled
    ? ingredientRows.length > 1
    : amounts.length >= MIN_UNLABELED_AMOUNT_COUNT && measureCount >= MIN_UNLABELED_MEASURE_COUNT
  const lastBlock = ingredientRows.at(-1)?.block
  const lastText = ingredientRows.at(-1)?.text ?? ""
  const lastIndex = lines.findLastIndex(
    ({ block, text }) =>
      (block === lastBlock || block.parent === lastBlock) && lastText.includes(text),
  )
  const score = isList ? (amounts.length + measureCount) * (isLabeled ? LABEL_WEIGHT : 1) : 0
  return { ingredients, startIndex, endIndex: startIndex + lastIndex + 1, score }
}

/** Finds the run of lines that is most likely to be the page's ingredient list. */
export function findIngredientList(lines: PageLine[]): IngredientList | undefined {
  let bestList: IngredientList | undefined
  let bestScore = 0
  for (const { score, ...list } of splitIntoSegments(lines).map(readSegment)) {
    if (score <= bestScore * REPLACEMENT_RATIO) continue
    bestList = list
    bestScore = score
  }
  return bestList
}
