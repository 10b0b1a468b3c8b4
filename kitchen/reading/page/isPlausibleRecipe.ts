import type { Draft } from "../../recipe/draft"
import { isHeading } from "../../recipe/sections"
import { foldText } from "../../text/foldText"
import { splitSentences } from "../cleanLines"
import { classifyLine } from "../text/classifyLine"
import { COOKING_VERBS, FOOD_WORDS, countWords, listWords } from "../text/vocabulary"

const MAX_CHECKED_LINE_COUNT = 50
const MAX_CHECKED_WORD_COUNT = 20
const MAX_CHECKED_LENGTH = 10_000
// Inflected forms of a word share their first letters: "tomato", "tomatoes".
const STEM_LENGTH = 4
const MIN_USED_SHARE = 0.25
const MIN_COOKING_WORD_COUNT = 3

function isMentioned(words: string[], method: string): boolean {
  return words.some(
    (word) =>
      (word.length >= STEM_LENGTH || /[\u3040-\u9fff]/.test(word)) &&
      method.includes(word.slice(0, STEM_LENGTH)),
  )
}

/** True where lists that were guessed from a page's text are a recipe, and not a look-alike. */
export function isPlausibleRecipe({ ingredients, steps }: Draft): boolean {
  const method = steps.join(" ").slice(0, MAX_CHECKED_LENGTH)
  const foldedMethod = foldText(method)
  const ingredientWords = ingredients
    .filter((line) => !isHeading(line))
    .slice(0, MAX_CHECKED_LINE_COUNT)
    .map((line) => listWords(line).slice(0, MAX_CHECKED_WORD_COUNT))
  const usedCount = ingredientWords.filter((words) => isMentioned(words, foldedMethod)).length
  const usesIngredients =
    usedCount >= ingredientWords.length * MIN_USED_SHARE ||
    /ingredien|zutaten|everything|together/.test(foldedMethod)
  const isEnglish = /\b(?:the|and|until|with|before|after)\b/.test(foldedMethod)
  if (!usesIngredients || !isEnglish) return usesIngredients

  const instructions = steps
    .slice(0, MAX_CHECKED_LINE_COUNT)
    .flatMap(splitSentences)
    .filter((sentence) => classifyLine(sentence) === "instruction")
  const foodCount = ingredientWords.filter((words) => countWords(words, FOOD_WORDS) > 0).length
  const cookingVerbCount = countWords([...new Set(instructions.flatMap(listWords))], COOKING_VERBS)
  const isAboutFood = foodCount > 1 || foodCount + cookingVerbCount >= MIN_COOKING_WORD_COUNT
  return instructions.length > 0 && isAboutFood
}
