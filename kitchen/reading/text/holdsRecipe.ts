import type { Draft } from "../../recipe/draft"
import { splitSentences } from "../cleanLines"
import { classifyLine, isIngredientLike } from "./classifyLine"
import { getSectionKind } from "./sectionLabels"
import type { TextLine } from "./textLines"
import { COOKING_VERBS, FOOD_WORDS, countWords, listWords } from "./vocabulary"

/** True when the lists read from `lines` are about cooking, unlike an agenda or a packing list. */
export function holdsRecipe(
  { ingredients, steps }: Pick<Draft, "ingredients" | "steps">,
  lines: TextLine[],
): boolean {
  const measuredCount = ingredients.filter((line) => classifyLine(line) === "measured").length
  if (measuredCount >= 2) return true

  // "You will need" also introduces lists of tools and documents.
  const hasIngredientsLabel = lines.some(
    ({ text }) => getSectionKind(text) === "ingredients" && !/need|list/i.test(text),
  )
  if (hasIngredientsLabel && ingredients.length > 0 && ingredients.length + steps.length > 1)
    return true

  const foodCount = ingredients.filter((line) => countWords(listWords(line), FOOD_WORDS) > 0).length
  const isListWithMethod = steps.length > 0 && ingredients.filter(isIngredientLike).length >= 3
  if (measuredCount > 0 && (foodCount >= 3 || isListWithMethod)) return true

  const instructions = steps
    .flatMap(splitSentences)
    .filter((sentence) => classifyLine(sentence) === "instruction")
  const words = instructions.flatMap(listWords)
  const cookingVerbCount = countWords(words, COOKING_VERBS)
  if (measuredCount > 0 || foodCount >= 2) return instructions.length > 0
  if (ingredients.length >= 2 && cookingVerbCount > 0) return true
  return (
    cookingVerbCount >= (instructions.length > 1 ? 1 : 2) &&
    cookingVerbCount + countWords(words, FOOD_WORDS) >= 3
  )
}
