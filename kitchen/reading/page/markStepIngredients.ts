import { endsSentence } from "../cleanLines"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import type { IngredientList } from "./findIngredientList"
import { type PageLine, isListItem } from "./pageLines"

/** Marks the lines that repeat, inside a step's list item, the ingredients that the step uses. */
export function markStepIngredients(
  lines: PageLine[],
  list: IngredientList | undefined,
): PageLine[] {
  if (!list) return lines
  const ingredientWords = new Set(list.ingredients.flatMap(listWords))
  return lines.map((line, index) => {
    const previous = lines[index - 1]
    const isRepetition =
      index > list.endIndex &&
      isListItem(line) &&
      line.block === previous.block &&
      line.element !== previous.element &&
      endsSentence(previous.text) &&
      measureCoverage(listWords(line.text), ingredientWords) === 1
    return isRepetition ? { ...line, markedKind: "ingredients" } : line
  })
}
