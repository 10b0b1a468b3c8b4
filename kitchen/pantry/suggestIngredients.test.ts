import { expect, test } from "vitest"
import { createRecipe } from "@/test/builders/recipe"
import { buildPantryIndex } from "./pantryIndex"
import { listLibraryIngredients, suggestIngredients } from "./suggestIngredients"

const index = buildPantryIndex([
  createRecipe({ ingredients: ["Base:", "1 cup brown sugar", "1 cup plain flour", "1 tsp salt"] }),
  createRecipe({ ingredients: ["100 g Flour", "2 tbsp crème fraîche"] }),
])

test.each([
  ["the most used first, without staples", "", [], 5, ["flour", "brown sugar", "crème fraîche"]],
  ["no more than the limit", "", [], 1, ["flour"]],
  ["by the start of any word", "su", [], 5, ["brown sugar"]],
  ["nothing by the middle of a word", "our", [], 5, []],
  ["regardless of accents and case", "CREME", [], 5, ["crème fraîche"]],
  ["nothing that the pantry covers", "", ["sugar", "flour"], 5, ["crème fraîche"]],
])("suggests %s", (_, query, pantryItems, limit, expected) => {
  expect(suggestIngredients(listLibraryIngredients(index), query, pantryItems, limit)).toEqual(
    expected,
  )
})
