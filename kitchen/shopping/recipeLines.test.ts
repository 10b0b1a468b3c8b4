import { expect, test } from "vitest"
import { createRecipe } from "@/test/builders/recipe"
import { areLinesListed, listShoppingLines } from "./recipeLines"

function listLines(ingredients, scaleFactor = 1) {
  return listShoppingLines(createRecipe({ ingredients }).ingredients, scaleFactor)
}

test("scales the lines", () => {
  expect(listLines(["1 egg"], 2)).toEqual(["2 eggs"])
})

test("leaves out headings and tap water", () => {
  expect(listLines(["Syrup:", "1 cup ice-cold water", "1 tsp rose water"])).toEqual([
    "1 tsp rose water",
  ])
})

test.each([
  ["the same line", {}, true],
  ["another amount", { raw: "2 eggs" }, false],
  ["another recipe's line", { recipeId: "cake" }, false],
  ["a checked line", { isChecked: true }, false],
])("areLinesListed with %s on the list", (_, overrides, expected) => {
  const item = { raw: "1 egg", recipeId: "pie", isChecked: false, ...overrides }
  expect(areLinesListed([item], "pie", ["1 egg"])).toBe(expected)
})
