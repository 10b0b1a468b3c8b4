import { expect, it } from "vitest"
import { typesetPage } from "@/test/builders/typesetPage"
import { classifyPage, isContinuationPage } from "./classifyPage"

const PRINT = "Oat Bars\n2 cups oats\n1 egg\nMix well and bake for 20 minutes."
const NONSENSE = "Oot Bcws\n2 cupe oatz\nlrgkt sugcw\nMuy wdl ond bake"
const GERMAN_PRINT = "Haferkekse\nZutaten\n200 g Haferflocken\n100 g Zucker\nAlles verrühren."

it.each([
  ["no text", "", 0.98, "blank"],
  ["a speck", ". i", 0.4, "blank"],
  ["clear print", PRINT, 0.98, "readable"],
  ["worn print", PRINT, 0.85, "readable"],
  ["neat handwriting", NONSENSE, 0.88, "unreadable"],
  ["joined handwriting", NONSENSE, 0.6, "unreadable"],
  ["print on a phone", PRINT, "phone", "readable"],
  ["German print on a phone", GERMAN_PRINT, "phone", "readable"],
  ["handwriting on a phone", NONSENSE, "phone", "unreadable"],
  ["more lines than the limit", "2 cups oats\n".repeat(1001), 0.98, "unreadable"],
])("classifies %s", (_, text, confidence, expected) => {
  expect(classifyPage(typesetPage(text, { confidence }))).toBe(expected)
})

it.each([
  ["steps alone", "Pour into the tin.\nBake for 20 minutes.", true],
  ["a page marked as continued", "Oat Bars (continued)\nBake for 20 minutes.", true],
  ["a part of a recipe", "Topping\n1 cup sugar\n2 tbsp butter\n1 egg\nBeat well.", true],
  ["a whole recipe", PRINT, false],
  ["a recipe for a sauce", "Bread Sauce\n1 cup milk\n1 onion\nSimmer gently.", false],
  ["a recipe with no title", "2 cups oats\n1 egg\n1 cup milk\nMix and bake.", false],
  ["a blank page", "", false],
])("tells whether %s continues the page before", (_, text, expected) => {
  expect(isContinuationPage(typesetPage(text))).toBe(expected)
})
