import { expect, test } from "vitest"
import { splitTypedLine } from "./splitTypedLine"

const emptyLine = { text: "", isHeading: false }

test.each([
  ["ingredients", "2 eggs ", ["2 eggs "]],
  ["ingredients", "2 eggs\n", ["2 eggs", ""]],
  ["ingredients", "• 2 eggs\r\n\r\n• 1.5 cups milk", ["2 eggs", "1.5 cups milk"]],
  ["steps", "1. Mix.\n2) Bake.", ["Mix.", "Bake."]],
] as const)("in %s, %j gives the rows %j", (listName, text, expected) => {
  expect(splitTypedLine(emptyLine, text, listName).map((line) => line.text)).toEqual(expected)
})

test("a pasted heading becomes a heading row", () => {
  expect(splitTypedLine(emptyLine, "For the icing:\n1 cup sugar", "ingredients")[0]).toEqual({
    text: "For the icing",
    isHeading: true,
  })
})
