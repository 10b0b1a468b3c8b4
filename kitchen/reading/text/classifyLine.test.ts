import { expect, test } from "vitest"
import { classifyLine, isIngredientLike } from "./classifyLine"

test.each([
  "2 cups flour",
  "• ½ tsp mace",
  "3. 200g suet",
  "3 Eier",
  "Oats: 300 g",
  "a good pinch of saffron",
  "Two eggs",
  "Juice of 1 lime",
  "Oil for frying",
  "Salt and pepper to taste.",
])("%j is ingredient-like", (line) => {
  expect(isIngredientLike(line)).toBe(true)
})

test.each([
  "",
  "2026",
  "0:00 Intro",
  "12:30 Add 2 cups flour",
  "#pasta #5ingredients",
  "10% off: https://shop.example",
  "1. Beat 2 eggs.",
  "20 minutes",
  "3rd place",
  "212 votes",
  "Serves 4",
  "Serves: 4",
  "Prep time: 10 min",
  "Makes 2 cups",
  "For the sauce:",
])("%j is not ingredient-like", (line) => {
  expect(isIngredientLike(line)).toBe(false)
})

test.each([
  ["Brown the beef", "instruction"],
  ["Brown sugar", "food"],
  ["Cream butter and sugar", "instruction"],
  ["Cream of tartar", "food"],
  ["In a large bowl, whisk the eggs", "instruction"],
  ["Bring to the boil.", "instruction"],
  ["Bring your glasses.", "conversation"],
  ["The dough will be sticky.", "cookingProse"],
])("%j is classified as %s", (line, kind) => {
  expect(classifyLine(line)).toBe(kind)
})
