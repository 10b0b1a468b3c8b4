import { describe, expect, it } from "vitest"

import { parseLine } from "../amounts/parseLine"
import { chooseCover } from "../recipe/chooseCover"
import { fitDraftToLimits } from "../recipe/draft"
import { isHeading, listContentLines } from "../recipe/sections"
import { SAMPLE_RECIPES } from "./sampleRecipes"

// Oven dials are marked in steps of 25°F, so a conventional conversion is within half a step.
const MAX_FAHRENHEIT_ERROR = 12.5

describe("SAMPLE_RECIPES", () => {
  it("has nine distinct covers", () => {
    expect(new Set(SAMPLE_RECIPES.map(({ title }) => chooseCover(title))).size).toBe(9)
  })

  it("uses five categories", () => {
    expect(new Set(SAMPLE_RECIPES.flatMap(({ categoryNames }) => categoryNames)).size).toBe(5)
  })

  it.each([
    [
      "section headings",
      ({ ingredients, steps }) => ingredients.some(isHeading) && steps.some(isHeading),
    ],
    ["a yield other than servings", ({ yieldText }) => yieldText === "24 cookies"],
    ["exactly five steps", ({ steps }) => listContentLines(steps).length === 5],
    ["a fraction", ({ ingredients }) => ingredients.some((line) => parseLine(line).quantity < 1)],
    ["a range", ({ ingredients }) => ingredients.some((line) => parseLine(line).quantityMax)],
  ])("includes a recipe with %s", (_feature, hasFeature) => {
    expect(SAMPLE_RECIPES.some(hasFeature)).toBe(true)
  })
})

describe.each(SAMPLE_RECIPES)("$title", (recipe) => {
  it("is within the recipe limits", () => {
    expect(fitDraftToLimits(recipe)).toEqual({ ...recipe, needsReview: false })
  })

  it("has a quantity on every ingredient line", () => {
    const lines = listContentLines(recipe.ingredients)
    expect(lines.filter(({ text }) => !parseLine(text).quantity)).toEqual([])
  })
})

describe("sample temperatures", () => {
  const steps = SAMPLE_RECIPES.flatMap((recipe) => recipe.steps).filter((step) =>
    step.includes("°"),
  )

  it.each(steps)("has equivalent °C and °F values in %j", (step) => {
    const [, celsius, fahrenheit] = step.match(/(\d+)°C \((\d+)°F\)/).map(Number)
    expect(Math.abs(celsius * 1.8 + 32 - fahrenheit)).toBeLessThan(MAX_FAHRENHEIT_ERROR)
  })
})
