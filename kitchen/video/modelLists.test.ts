import { expect, test } from "vitest"

import { parseModelLines, verifyModelLists } from "./modelLists"

const CAPTIONS =
  "you need two cups of flour and some sugar then half a teaspoon of salt crack in an egg " +
  "now the butter about 100 grams and a cup and a half of milk a 400g tin of tomatoes " +
  "two tablespoons of extra virgin olive oil bake at 180 degrees for 25 to 30 minutes"

function verifyLists(ingredients: string[], steps = ["Mix."]) {
  return verifyModelLists({ ingredients, steps }, CAPTIONS)
}

test.each([
  ['{"lines": ["- 2 eggs", " ", "1. Mix."]}', ["2 eggs", "Mix."]],
  ['Here you are:\n```json\n["2 eggs"]\n```', ["2 eggs"]],
  ['{"lines": []}', []],
  ['{"lines": ["2 eggs", "1 cu', undefined],
  ['{"lines": [{"name": "egg"}]}', undefined],
  ["I cannot help with that.", undefined],
])("parseModelLines(%j) is %j", (reply, expected) => {
  expect(parseModelLines(reply)).toEqual(expected)
})

test.each([
  ["2 cups flour", "2 cups flour"],
  ["½ tsp salt", "½ tsp salt"],
  ["1 egg", "1 egg"],
  ["100 g butter", "100 g butter"],
  ["1 1/2 cups milk", "1 1/2 cups milk"],
  ["400 g tomatoes", "400 g tomatoes"],
  ["2 tbsp olive oil", "2 tbsp olive oil"],
  ["1 cup of sugar", "sugar"],
  ["2 cups sugar", "sugar"],
  ["2 tbsp flour", "flour"],
  ["2 large eggs", "large eggs"],
  ["2 cups (250 g) flour", "2 cups flour"],
  ["Sugar, 50 g", "Sugar, ___"],
])("the ingredient %j becomes %j", (line, expected) => {
  expect(verifyLists([line, "flour", "salt", "milk"])?.ingredients[0]).toBe(expected)
})

test.each([
  ["Bake at 180°C for 25-30 minutes.", "Bake at 180°C for 25-30 minutes."],
  ["Bake at 350°F for 2 minutes.", "Bake at ___ for ___."],
  ["Bake at 180°C (350°F).", "Bake at 180°C."],
  ["Heat to 200 degrees Celsius.", "Heat to ___."],
  ["Add 3 tbsp sugar to a bowl.", "Add ___ sugar to a bowl."],
  ["Rest for an hour.", "Rest for ___."],
  ["Cut in half, and add them one at a time.", "Cut in half, and add them one at a time."],
])("the step %j becomes %j", (step, expected) => {
  expect(verifyLists(["flour", "salt"], [step])?.steps).toEqual([expected])
})

test("a food that several parts name is listed once, with its amount", () => {
  expect(
    verifyLists(["flour", "salt", "2 cups flour", "Flour", "two cups of flour"])?.ingredients,
  ).toEqual(["2 cups flour", "salt"])
})

test("a recipe of foods that the captions lack is rejected", () => {
  expect(verifyLists(["flour", "salt", "beef", "carrots", "wine"])).toBeUndefined()
})

test("a recipe without steps is rejected", () => {
  expect(verifyLists(["flour", "salt"], [])).toBeUndefined()
})
