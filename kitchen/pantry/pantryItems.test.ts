import { expect, test } from "vitest"
import { appendPantryItems, splitPantryInput } from "./pantryItems"

test.each([
  ["brown su", [], "brown su"],
  ["eggs,", ["eggs"], ""],
  ["eggs, flour", ["eggs"], "flour"],
  ["eggs\nmilk;ham", ["eggs", "milk"], "ham"],
])("splits %j", (text, items, remainder) => {
  expect(splitPantryInput(text)).toEqual({ items, remainder })
})

test("appends trimmed items without blanks or other spellings", () => {
  expect(appendPantryItems(["eggs"], [" Egg", " ", " flour "])).toEqual(["eggs", "flour"])
})
