import { formatHeading, isHeading } from "../../recipe/sections"
import { isIngredientLike } from "../text/classifyLine"
import { parseSectionLabel } from "../text/sectionLabels"
import { listWords } from "../text/vocabulary"
import { cleanIngredients } from "./cleanRecipeLines"
import { measureCoverage } from "./compareText"
import { type PageLine, isListItem } from "./pageLines"

const MIN_WORD_COVERAGE = 0.5
const MIN_WORD_COVERAGE_TO_SKIP = 0.6
const MIN_MATCHED_SHARE = 0.75
const MAX_SKIPPED_COUNT = 2
const MAX_COMPARED_LENGTH = 200
// The unit and scale switches above a card's list: "Metric", "1x 2x 3x".
const CARD_CONTROL_PATTERN = /\d|metric|servings|scale/i

/** Returns `line` as a heading if it is laid out as one above `nextLine`. */
function readHeading(line: PageLine | undefined, nextLine: PageLine): string | undefined {
  if (!line || line.isControl) return undefined
  const text = parseSectionLabel(line.text)?.qualifier ?? line.text
  const standsOut =
    line.headingLevel || isHeading(text) || (isListItem(nextLine) && !isListItem(line))
  const heading = formatHeading(text)
  return standsOut && isHeading(heading) && !CARD_CONTROL_PATTERN.test(text) ? heading : undefined
}

/** Maps the index of each ingredient to the index of the card line that displays it. */
function alignIngredients(ingredients: string[], cardLines: PageLine[]): Map<number, number> {
  const ingredientWords = ingredients.map((text) => listWords(text.slice(0, MAX_COMPARED_LENGTH)))
  const lineIndexes = new Map<number, number>()
  let nextIndex = 0
  for (const [lineIndex, line] of cardLines.entries()) {
    if (nextIndex === ingredients.length) break
    if (line.headingLevel && !/\d/.test(line.text)) continue
    const lineWords = new Set(listWords(line.text))
    const offset = ingredientWords
      .slice(nextIndex, nextIndex + MAX_SKIPPED_COUNT + 1)
      .findIndex(
        (words, index) =>
          measureCoverage(words, lineWords) >=
          (index === 0 ? MIN_WORD_COVERAGE : MIN_WORD_COVERAGE_TO_SKIP),
      )
    if (offset < 0) continue
    lineIndexes.set(nextIndex + offset, lineIndex)
    nextIndex += offset + 1
  }
  return lineIndexes
}

/** Reads the headed groups that directly follow the card line at `lastIndex`. */
function readFurtherGroups(cardLines: PageLine[], lastIndex: number): string[] {
  const { signature } = cardLines[lastIndex]
  const earlierTexts = new Set(cardLines.slice(0, lastIndex + 1).map(({ text }) => text))
  const texts: string[] = []
  for (let index = lastIndex + 1; index < cardLines.length; index++) {
    const line = cardLines[index]
    const nextLine = cardLines.at(index + 1)
    const heading = nextLine && readHeading(line, nextLine)
    const isNewGroup =
      heading &&
      !earlierTexts.has(line.text) &&
      !earlierTexts.has(nextLine.text) &&
      nextLine.signature === signature &&
      isIngredientLike(nextLine.text)
    if (isNewGroup) texts.push(heading)
    else if (texts.length > 0 && !heading && line.signature === signature) texts.push(line.text)
    else break
  }
  return cleanIngredients(texts)
}

/**
 * Inserts the headings that the page displays between `ingredients`, which schema.org cannot hold,
 * and appends the later groups where a site publishes only its first.
 */
function insertGroups(
  ingredients: string[],
  cardLines: PageLine[],
  lineIndexes: Map<number, number>,
): string[] {
  if (ingredients.some(isHeading) || lineIndexes.size < ingredients.length * MIN_MATCHED_SHARE)
    return ingredients

  const matchedLineIndexes = new Set(lineIndexes.values())
  const groupedLines = ingredients.flatMap((text, index) => {
    const lineIndex = lineIndexes.get(index)
    if (lineIndex === undefined) return [text]
    const line = cardLines[lineIndex]
    const heading =
      !matchedLineIndexes.has(lineIndex - 1) && readHeading(cardLines[lineIndex - 1], line)
    return heading ? [heading, text] : [text]
  })
  const lastLineIndex = lineIndexes.get(ingredients.length - 1)
  const lines = groupedLines.concat(
    lastLineIndex === undefined ? [] : readFurtherGroups(cardLines, lastLineIndex),
  )
  // A single heading above the whole list names no group.
  return lines.slice(1).some(isHeading) ? lines : ingredients
}

/** Some plugins take the "1." of "1.5 tsp" for a list number, and publish "5 tsp". */
function restoreDecimal(text: string, displayedText: string): string {
  const [, wholePart, fractionPart] = /^(\d+\.)(\d+ )/.exec(displayedText) ?? []
  return fractionPart && text.startsWith(fractionPart) ? wholePart + text : text
}

/** Corrects and groups the `ingredients` of structured data by the list that the page displays. */
export function reconcileIngredients(ingredients: string[], cardLines: PageLine[]): string[] {
  const lineIndexes = alignIngredients(ingredients, cardLines)
  const restoredLines = ingredients.map((text, index) =>
    restoreDecimal(text, cardLines[lineIndexes.get(index) ?? -1]?.text ?? ""),
  )
  return insertGroups(restoredLines, cardLines, lineIndexes)
}
