import { parseLine } from "../amounts/parseLine"
import { stripBullet, stripStepNumber, tidyLine } from "../reading/cleanLines"
import type { Draft } from "../recipe/draft"
import { isArrayOf, isString } from "../records/guards"
import { parseJson } from "../text/parseJson"
import { listDishWords } from "./dishWords"
import {
  blankIngredientAmounts,
  blankStepAmounts,
  indexSpokenAmounts,
  listFoodWords,
} from "./spokenAmounts"

const MIN_INGREDIENT_COUNT = 2
// Automatic captions misspell some foods, so a model's correct spelling may not occur in them.
const MIN_SPOKEN_INGREDIENT_FRACTION = 0.6

export type RecipeLists = Pick<Draft, "ingredients" | "steps">

/** Reads the JSON array of strings in a model's reply, which may be inside an object or code fence. */
export function parseModelLines(reply: string): string[] | undefined {
  const lines = parseJson(reply.slice(reply.indexOf("["), reply.lastIndexOf("]") + 1))
  if (!isArrayOf(lines, isString)) return undefined
  return lines.map((line) => stripStepNumber(stripBullet(tidyLine(line)))).filter(Boolean)
}

/** Several parts of the captions can name one food. Each distinct amount of it is kept once. */
function mergeRepeatedIngredients(lines: string[]): string[] {
  const linesByFood = new Map<string, Map<string, string>>()
  for (const line of lines) {
    const { quantity, unit } = parseLine(line)
    const foodKey = listFoodWords(line).join(" ") || line
    const amountKey = quantity === undefined ? "" : `${quantity} ${unit}`
    const linesByAmount = linesByFood.get(foodKey) ?? new Map<string, string>()
    if (!linesByAmount.has(amountKey)) linesByAmount.set(amountKey, line)
    if (linesByAmount.size > 1) linesByAmount.delete("")
    linesByFood.set(foodKey, linesByAmount)
  }
  return [...linesByFood.values()].flatMap((linesByAmount) => [...linesByAmount.values()])
}

/**
 * Checks the lists that a model wrote against `captions`, and blanks the amounts that were never
 * said. Returns undefined where the lists are no recipe, or are not the one in the captions.
 */
export function verifyModelLists(lists: RecipeLists, captions: string): RecipeLists | undefined {
  const spokenAmounts = indexSpokenAmounts(captions, lists.ingredients)
  const ingredients = mergeRepeatedIngredients(
    lists.ingredients.map((line) => blankIngredientAmounts(line, spokenAmounts)).filter(Boolean),
  )
  const spokenWords = new Set(listDishWords(captions))
  const spokenIngredients = ingredients.filter((line) =>
    listFoodWords(line).some((word) => spokenWords.has(word)),
  )
  const isRecipe =
    lists.steps.length > 0 &&
    spokenIngredients.length >= MIN_INGREDIENT_COUNT &&
    spokenIngredients.length >= ingredients.length * MIN_SPOKEN_INGREDIENT_FRACTION
  if (!isRecipe) return undefined
  return { ingredients, steps: lists.steps.map((step) => blankStepAmounts(step, spokenAmounts)) }
}
