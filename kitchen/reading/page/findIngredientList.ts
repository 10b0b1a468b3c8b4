import { isHeading } from "../../recipe/sections"
import { stripBullet } from "../cleanLines"
import { classifyLine, isIngredientLike, startsWithAmount } from "../text/classifyLine"
import { parseSectionLabel } from "../text/sectionLabels"
import { countItems } from "./countItems"
import {
  EMPHASIS_LEVEL,
  type PageLine,
  formatLine,
  isDetail,
  isHeadingTag,
  isListItem,
  isProse,
} from "./pageLines"

const MIN_AMOUNT_SHARE = 0.3
const MAX_UNNUMBERED_SENTENCE_LENGTH = 60
const MIN_UNLABELED_SCORE = 6
// Length beyond that of a normal list is no evidence: nutrition tables and catalogues are longer.
const MAX_SCORE = 24
const LABEL_WEIGHT = 3
// A later list replaces an earlier one only when clearly better: pages repeat and vary recipes.
const REPLACEMENT_RATIO = 1.3

const NUTRIENT =
  "(?:total |saturated )?(?:protein|fat|saturates|carb(?:ohydrate)?s?|sugars|fib(?:re|er)|sodium|cholesterol)"
// Nutrition facts, prices, times, file sizes, unit switches and the titles of round-ups.
const OTHER_FIGURE_PATTERNS = [
  new RegExp(`^[\\d.,]+ ?m?g ${NUTRIENT}(?:$|,| of which)|^${NUTRIENT}:? ?\\d`, "i"),
  /^[\d.,]+ ?(?:kcal|kj|calories|€)|^[$£€]\d|^\D{1,30}\d+ ?min\w*$|\d ?[KM]B\)?$/i,
  /metric ?imperial|(?:imperial|customary) ?metric/i,
  /^\d+\+? (?:[\w'-]+ ){0,6}(?:recipes|ideas|ways|dishes|meals|dinners|desserts|comments|reviews)\b/i,
]

export interface IngredientList {
  ingredients: string[]
  /** The range of page lines from the first ingredient to the last. `endIndex` is exclusive. */
  startIndex: number
  endIndex: number
}

/** A run of page lines with no section boundary inside it. */
interface Segment {
  startIndex: number
  label?: PageLine
  lines: PageLine[]
  amountLines: PageLine[]
}

function isMarked(line: PageLine): boolean {
  return line.markedKind === "ingredients"
}

function isMeasured({ text }: PageLine): boolean {
  return classifyLine(stripBullet(text)) === "measured"
}

function isOtherFigure(line: PageLine): boolean {
  return isDetail(line) || OTHER_FIGURE_PATTERNS.some((pattern) => pattern.test(line.text))
}

/** A cheap test that spares most of an article's paragraphs from being classified. */
function isNarrative(line: PageLine): boolean {
  return (
    line.text.length > MAX_UNNUMBERED_SENTENCE_LENGTH && isProse(line) && !/\p{N}/u.test(line.text)
  )
}

function hasAmount(line: PageLine): boolean {
  if (isNarrative(line)) return false
  if ((line.isControl || isHeadingTag(line)) && !isMarked(line)) return false
  return !line.labelKind && isIngredientLike(line.text) && !isOtherFigure(line)
}

/** True for "Ingredients for the sauce" below `label`. A plain label starts another list. */
function isSubsectionLabel({ text, labelKind }: PageLine, label: PageLine): boolean {
  return (
    labelKind === "ingredients" && text !== label.text && parseSectionLabel(text)?.qualifier !== ""
  )
}

function endsSegment(
  { label, amountLines }: Segment,
  line: PageLine,
  nextLine?: PageLine,
): boolean {
  const lastAmountLine = amountLines.at(-1)
  if (line.labelKind) return !label || !lastAmountLine || !isSubsectionLabel(line, label)
  if (!lastAmountLine) return !label && (isHeadingTag(line) || isProse(line))

  const startsSubsection =
    isHeading(formatLine(line)) &&
    nextLine?.block.tagName === lastAmountLine.block.tagName &&
    isMarked(nextLine) === isMarked(lastAmountLine) &&
    (hasAmount(nextLine) ||
      (startsWithAmount(nextLine.text) && !isProse(nextLine)) ||
      /^(?:for|to) /i.test(line.text))
  const continuesList = isListItem(line) && line.block.parent === lastAmountLine.block.parent
  if (startsSubsection || continuesList) return false
  if (isMarked(line) || isMarked(lastAmountLine)) return isMarked(line) !== isMarked(lastAmountLine)
  if (isHeadingTag(line)) return (line.headingLevel ?? 0) <= (label?.headingLevel ?? EMPHASIS_LEVEL)
  return isProse(line) && !hasAmount(line)
}

function splitIntoSegments(lines: PageLine[]): Segment[] {
  const segments: Segment[] = []
  lines.forEach((line, index) => {
    if (index === 0 || endsSegment(segments[segments.length - 1], line, lines[index + 1])) {
      const label = line.labelKind === "ingredients" ? line : undefined
      segments.push({ startIndex: index, label, lines: [], amountLines: [] })
    }
    const segment = segments[segments.length - 1]
    segment.lines.push(line)
    if (hasAmount(line)) segment.amountLines.push(line)
  })
  return segments
}

function isRemark(line: PageLine): boolean {
  if (line.labelKind || isOtherFigure(line) || isHeading(formatLine(line))) return true
  return (
    !isListItem(line) &&
    (line.isControl ||
      isProse(line) ||
      line.text.startsWith("*") ||
      classifyLine(line.text) === "aside")
  )
}

/** Selects the lines that are laid out like those with amounts, so that "Salt" is kept too. */
function selectIngredientLines({ lines, amountLines }: Segment): PageLine[] {
  const lineCounts = countItems(lines.map(({ signature }) => signature))
  const amountCounts = countItems(amountLines.map(({ signature }) => signature))
  const amountLineSet = new Set(amountLines)
  return lines.filter((line) => {
    const amountCount = amountCounts.get(line.signature) ?? 0
    const isMainList = amountCount > amountLines.length / 2
    const isOtherList =
      amountCount >= (lineCounts.get(line.signature) ?? 0) * MIN_AMOUNT_SHARE &&
      (amountCount > 1 || isListItem(line) || isMeasured(line))
    return (isMainList || isOtherList) && (amountLineSet.has(line) || !isRemark(line))
  })
}

/** Pages repeat a list for other screen widths. */
function removeRepeatedList(lines: PageLine[]): PageLine[] {
  const firstHalf = lines.slice(0, lines.length / 2)
  const isRepeated = firstHalf.every(
    ({ text }, index) => text === lines[lines.length / 2 + index]?.text,
  )
  return isRepeated ? firstHalf : lines
}

function scoreSegment({ label, amountLines }: Segment): number {
  const measureCount = amountLines.filter(isMeasured).length
  const score = Math.min(amountLines.length + measureCount, MAX_SCORE)
  if (label || amountLines.some(isMarked))
    return amountLines.length > 1 || measureCount > 0 ? score * LABEL_WEIGHT : 0
  return measureCount > 1 && score >= MIN_UNLABELED_SCORE ? score : 0
}

function readSegment(segment: Segment): IngredientList | undefined {
  const { lines, label, startIndex } = segment
  const ingredientLines = new Set(removeRepeatedList(selectIngredientLines(segment)))
  const indexes = lines.flatMap((line, index) => (ingredientLines.has(line) ? [index] : []))
  if (indexes.length < 2) return undefined
  const ingredients = indexes.flatMap((index) => {
    const previous = lines[index - 1]
    // With no label above it, the first heading is the recipe's title.
    const heading = previous && (label || index > indexes[0] ? formatLine(previous) : previous.text)
    const hasHeading =
      previous &&
      !previous.labelKind &&
      !ingredientLines.has(previous) &&
      !isDetail(previous) &&
      isHeading(heading)
    return hasHeading ? [heading, lines[index].text] : [lines[index].text]
  })
  return {
    ingredients,
    startIndex: startIndex + indexes[0],
    endIndex: startIndex + indexes[indexes.length - 1] + 1,
  }
}

/** Finds the run of lines that is most likely to be the page's ingredient list. */
export function findIngredientList(lines: PageLine[]): IngredientList | undefined {
  let bestSegment: Segment | undefined
  let bestScore = 0
  for (const segment of splitIntoSegments(lines)) {
    const score = scoreSegment(segment)
    if (score <= bestScore * REPLACEMENT_RATIO) continue
    bestSegment = segment
    bestScore = score
  }
  return bestSegment && readSegment(bestSegment)
}
