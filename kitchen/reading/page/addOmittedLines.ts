import { findUnit } from "../../amounts/units"
import type { Draft } from "../../recipe/draft"
import { isHeading } from "../../recipe/sections"
import { endsSentence } from "../cleanLines"
import { classifyLine, isIngredientLike } from "../text/classifyLine"
import { listWords } from "../text/vocabulary"
import { containsText, measureCoverage } from "./compareText"

const MIN_DISPLAYED_COVERAGE = 0.85
const MIN_SAME_STEP_COVERAGE = 0.8
const MIN_SAME_NAME_COVERAGE = 0.6
// Another group may use a published ingredient again. More repeats are copies of the whole list.
const MAX_REPEAT_RATIO = 2

function omitHeadings(lines: string[]): string[] {
  return lines.filter((line) => !isHeading(line))
}

/** A page and its data may differ in units and remarks, and a page may repeat a list in other units. */
function listNameWords(ingredient: string): string[] {
  const [name] = ingredient.replace(/\([^()]*\)/g, "").split(", ")
  return listWords(name).filter((word) => !findUnit(word))
}

/** True where `displayed` is the `published` ingredient list with further ingredients. */
function omitsIngredients(published: string[], displayed: string[]): boolean {
  if (displayed.length <= published.length) return false
  const publishedWords = new Set(published.flatMap(listWords))
  const newLines = displayed.filter(
    (text) => measureCoverage(listNameWords(text), publishedWords) < MIN_SAME_NAME_COVERAGE,
  )
  const repeatRatio = (displayed.length - newLines.length) / published.length
  return (
    repeatRatio >= MIN_DISPLAYED_COVERAGE &&
    repeatRatio <= MAX_REPEAT_RATIO &&
    newLines.some(isIngredientLike)
  )
}

/** True where the `displayed` steps include the `published` ones. */
export function containsMethod(displayed: string[], published: string[]): boolean {
  return containsText(displayed, published, MIN_DISPLAYED_COVERAGE)
}

/** Lists the `displayed` steps that follow the last of the `published` ones. */
function listLaterSteps(published: string[], displayed: string[]): string[] {
  if (!containsMethod(displayed, published)) return []
  const publishedSteps = new Set(published)
  const lastStepWords = new Set(listWords(published.at(-1) ?? ""))
  const isPublished = (step: string): boolean =>
    publishedSteps.has(step) ||
    measureCoverage(listWords(step), lastStepWords) >= MIN_SAME_STEP_COVERAGE
  const lastIndex = displayed.findLastIndex((step) => !isHeading(step) && isPublished(step))
  return lastIndex < 0 ? [] : displayed.slice(lastIndex + 1)
}

/** A single closing sentence with no known imperative may be a tip or a sign-off instead. */
function continuesMethod(laterSteps: string[]): boolean {
  return (
    laterSteps.filter(endsSentence).length > 1 ||
    laterSteps.some((step) => classifyLine(step) === "instruction")
  )
}

/** Completes and flags a `published` recipe that is only a part of the `displayed` one. */
export function addOmittedLines(published: Draft, displayed: Draft): Draft {
  const lacksIngredients = omitsIngredients(
    omitHeadings(published.ingredients),
    omitHeadings(displayed.ingredients),
  )
  const laterSteps = listLaterSteps(published.steps, displayed.steps)
  if (!lacksIngredients && laterSteps.length === 0) return published
  return {
    ...published,
    ingredients: lacksIngredients ? displayed.ingredients : published.ingredients,
    steps: continuesMethod(laterSteps) ? [...published.steps, ...laterSteps] : published.steps,
    needsReview: true,
  }
}
