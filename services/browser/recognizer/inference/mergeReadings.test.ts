import { expect, it } from "vitest"
import { mergeReadings } from "./mergeReadings"

const CELL_WIDTH = 0.4

/** Each argument is one model's view of the same row of cells. "_" is an empty cell. */
function mergeRows(recognizedRow, numeralRow, numeralConfidence = 0.99) {
  const characters = [...recognizedRow]
    .map((text, index) => ({ text, position: (index + 0.5) * CELL_WIDTH, confidence: 0.99 }))
    .filter(({ text }) => text !== "_")
  const findNumerals = (pattern) =>
    [...numeralRow.matchAll(pattern)].map((match) => ({
      text: match[0][0],
      start: match.index * CELL_WIDTH,
      end: (match.index + match[0].length) * CELL_WIDTH,
      confidence: numeralConfidence,
    }))
  return mergeReadings(characters, {
    fractions: findNumerals(/[¼-¾]+/g),
    digits: findNumerals(/\d/g),
  })
}

it.each([
  ["34 cup", "¾¾", "¾ cup"],
  ["%_ cup", "½½", "½ cup"],
  ["___cup", "¼¼", "¼ cup"],
  ["112 cups", "1½½", "1½ cups"],
  ["(12 lb)", "_½½", "(½ lb)"],
  ["I cup", "1", "1 cup"],
  ["12 eggs", "12", "12 eggs"],
  ["Waffles", "__½½", "Waffles"],
])("reads %s with %s as %s", (recognizedRow, numeralRow, text) => {
  expect(mergeRows(recognizedRow, numeralRow)).toMatchObject({ text, hasDoubtfulNumber: false })
})

it.each([
  ["a digit that only the fraction model saw", "_%_ cups", "2½½", 0.99, "2½ cups"],
  ["a digit on which the models differ", "3 cups", "8", 0.99, "3 cups"],
  ["a sign on which the models differ", "13 cup", "½½", 0.99, "½ cup"],
  ["an uncertain sign", "%_ cup", "¼¼", 0.7, "¼ cup"],
])("doubts %s", (_, recognizedRow, numeralRow, confidence, text) => {
  expect(mergeRows(recognizedRow, numeralRow, confidence)).toMatchObject({
    text,
    hasDoubtfulNumber: true,
  })
})
