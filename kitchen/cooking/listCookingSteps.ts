import { type SectionLine, listContentLines } from "../recipe/sections"
import { findStepIngredients } from "./findStepIngredients"
import { type StepTimer, findTimers } from "./findTimers"

export interface CookingStep {
  text: string
  heading?: string
  timers: StepTimer[]
  /** The lines that the step mentions. `startsSection` is relative to this list. */
  ingredients: SectionLine[]
}

/** One entry for each of `steps` that is not a heading. */
export function listCookingSteps(
  ingredients: readonly string[],
  steps: readonly string[],
): CookingStep[] {
  const ingredientLines = listContentLines(ingredients)
  const indexesByStep = findStepIngredients(ingredients, steps)
  return listContentLines(steps).map(({ index, text, heading }) => ({
    text,
    heading,
    timers: findTimers(text),
    ingredients: ingredientLines
      .filter((line) => indexesByStep[index].includes(line.index))
      .map((line, position, lines) => ({
        ...line,
        startsSection: line.heading !== lines[position - 1]?.heading,
      })),
  }))
}
