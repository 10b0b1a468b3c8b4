import { expect, test } from "vitest"
import { listDistinctNames, splitPantryInput } from "./pantryItems"

test.each([
  ["brown su", [], "brown su"],
  ["eggs,", ["eggs"], ""],
  ["eggs, flour", ["eggs"], "flour"],
  ["eggs\nmilk;ham", ["eggs", "milk"], "ham"],
])("splits %j", (text, items, remainder) => {
  expect(splitPantryInput(text)).toEqual({ items, remainder })
})

test("lists trimmed names without blanks or other spellings", () => {
  expect(listDistinctNames(["eggs", " Egg", " ", " flour "])).toEqual(["eggs", "flour"])
})
