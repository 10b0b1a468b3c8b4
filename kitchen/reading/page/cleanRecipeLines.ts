import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { formatHeading, isHeading, listContentLines } from "../../recipe/sections"
import { stripBullet, stripStepNumber } from "../cleanLines"
import { getSectionKind } from "../text/sectionLabels"

const DECORATED_HEADING_PATTERN = /^(?:[*_=#-]{2,4}|\[) ?([^*_=#[\]]{1,60}?) ?(?:[*_=#-]{2,4}|\])$/
const INLINE_NUMBER_PATTERN = /(^|[\s.,!。])(?:step ?)?(\d{1,2})[.):、](?!\d)/gi
// A sentence end with no space after it is where a site joined paragraphs or array items.
const JOINED_PARAGRAPH_PATTERN = /([\p{Ll})]{2}[.!])(?: ?, ?)?(?=\p{Lu}[\p{Ll} '’])/gu

function hasLetter(line: string): boolean {
  return /\p{L}/u.test(line)
}

/** Rewrites "For the sauce", "**Sauce**" and "[Sauce]" as headings. */
function normalizeHeading(line: string): string {
  const text = DECORATED_HEADING_PATTERN.exec(line)?.[1] ?? /^for the [^.,:\d]+$/i.exec(line)?.[0]
  return text && isHeading(formatHeading(text)) ? formatHeading(text) : line
}

/** Splits "1. Mix. 2. Bake." at its numbers, which must count up. */
function splitAtStepNumbers(text: string): string[] {
  const matches = [...text.matchAll(INLINE_NUMBER_PATTERN)]
  const startIndexes: number[] = []
  for (const { 1: separator, 2: number, index } of matches) {
    const isNext = Number(number) === Number(matches[0][2]) + startIndexes.length
    if (isNext) startIndexes.push(index + separator.length)
  }
  if (startIndexes.length < 2 || startIndexes[0] > 0) return [text]
  return startIndexes.map((start, index) => text.slice(start, startIndexes[index + 1]).trim())
}

function splitJoinedParagraphs(text: string): string[] {
  return text.replace(JOINED_PARAGRAPH_PATTERN, "$1\n").split("\n")
}

/** Removes numbers that have no punctuation after them, where every step has its own. */
function removeBareNumbers(steps: string[]): string[] {
  const contentLines = listContentLines(steps)
  const isNumbered = contentLines.every(({ text }, index) => parseInt(text, 10) === index + 1)
  return isNumbered && contentLines.length > 1
    ? steps.map((step) => step.replace(/^\d+ ?/, ""))
    : steps
}

function removeLeadingLabel(lines: string[]): string[] {
  return lines.length > 0 && getSectionKind(lines[0]) ? lines.slice(1) : lines
}

export function cleanIngredients(lines: string[]): string[] {
  const ingredients = lines.filter(hasLetter).map((line) =>
    normalizeDecimals(stripBullet(normalizeHeading(line)))
      // Recipe plugins put brackets around a note that has its own brackets or comma.
      .replace(/\( ?\(([^()]*)\) ?\)/g, "($1)")
      .replace(/\( ?, ?/g, "(")
      .replace(/ ([,)])/g, "$1"),
  )
  return removeLeadingLabel(ingredients)
}

/** Splits steps that were run together, and removes their bullets and numbers. */
export function cleanSteps(lines: string[]): string[] {
  const numberedSteps = lines.flatMap(splitAtStepNumbers)
  const steps = (
    numberedSteps.length === 1 ? splitJoinedParagraphs(numberedSteps[0]) : numberedSteps
  )
    .map((line) => stripStepNumber(stripBullet(normalizeHeading(line))))
    .filter(hasLetter)
  return removeBareNumbers(removeLeadingLabel(steps))
}
