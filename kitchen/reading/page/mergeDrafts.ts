import type { Draft } from "../../recipe/draft"
import { isHeading } from "../../recipe/sections"
import { endsSentence } from "../cleanLines"
import { containsText } from "./compareText"

const MIN_AMOUNT_SHARE = 0.25
const MAX_STEP_TITLE_LENGTH = 45

function hasAmounts(ingredients: string[]): boolean {
  const lines = ingredients.filter((line) => !isHeading(line))
  return lines.filter((line) => /\p{N}/u.test(line)).length > lines.length * MIN_AMOUNT_SHARE
}

/** A whole Chinese or Japanese sentence, which ends in "。", can be as short as a title. */
function isStepTitle(step: string): boolean {
  return step.length <= MAX_STEP_TITLE_LENGTH && !step.endsWith("。")
}

/** Some sites publish a summary, the steps' titles, or the method as one paragraph. */
function mayBeSummary(steps: string[]): boolean {
  return steps.length <= 1 || steps.every(isStepTitle)
}

function measureLengthRatio(lines: string[], otherLines: string[]): number {
  return lines.join(" ").length / otherLines.join(" ").length
}

function chooseTitle(primary: string, fallback: string): string {
  const hasSiteSuffix =
    primary.startsWith(fallback) && / [|-] /.test(primary.slice(fallback.length))
  return (hasSiteSuffix && fallback) || primary || fallback
}

function chooseIngredients({ ingredients: primary, steps }: Draft, fallback: string[]): string[] {
  if (primary.length === 0) return fallback
  const addsAmounts = !hasAmounts(primary) && hasAmounts(fallback)
  if (addsAmounts && containsText(fallback, primary, 0.7)) return fallback
  if (measureLengthRatio(fallback, primary) > 1.5) return primary
  const isUnsplit = fallback.length > primary.length * 1.5 && containsText(fallback, primary, 0.8)
  // Data with no method is written for search engines alone, and the displayed list is the true one.
  const isStub = steps.length === 0 && containsText(fallback, primary, 1)
  return isUnsplit || isStub ? fallback : primary
}

function chooseSteps(primary: string[], fallback: string[]): string[] {
  if (primary.length === 0) return fallback
  if (!mayBeSummary(primary) || fallback.length <= primary.length) return primary
  const lengthRatio = measureLengthRatio(fallback, primary)
  const isSameMethod = containsText(fallback, primary, 0.9)
  const isOneParagraph = primary.length === 1
  const isTruncated =
    lengthRatio > 2 && (isSameMethod || (isOneParagraph && !endsSentence(primary[0])))
  const isUnsplit = isOneParagraph && isSameMethod && lengthRatio < 1.1
  return isTruncated || isUnsplit ? fallback : primary
}

/** True where `draft` has no gap that is worth parsing the whole page for. */
export function isCompleteDraft({
  title,
  ingredients,
  steps,
  servings,
  yieldText,
}: Draft): boolean {
  const hasIngredientList = ingredients.length > 1 && hasAmounts(ingredients)
  return Boolean(title && (servings || yieldText)) && hasIngredientList && !mayBeSummary(steps)
}

/** Fills the gaps of `primary` from a less reliable reading of the same page. */
export function mergeDrafts(primary: Draft | undefined, fallback: Draft): Draft {
  if (!primary) return fallback
  const { servings, yieldText } = primary.servings || primary.yieldText ? primary : fallback
  const { prepMin, cookMin, totalMin } =
    primary.prepMin || primary.cookMin || primary.totalMin ? primary : fallback
  return {
    title: chooseTitle(primary.title, fallback.title),
    ingredients: chooseIngredients(primary, fallback.ingredients),
    steps: chooseSteps(primary.steps, fallback.steps),
    notes: primary.notes ?? fallback.notes,
    imageUrl: primary.imageUrl ?? fallback.imageUrl,
    sourceUrl: primary.sourceUrl ?? fallback.sourceUrl,
    servings,
    yieldText,
    prepMin,
    cookMin,
    totalMin,
  }
}
