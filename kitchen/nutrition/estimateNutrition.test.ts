import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { estimateNutrition } from "./estimateNutrition"

const BASE_LINES = ["200 g plain flour", "100 g butter"]

function estimateKcal(lines, servings = 1) {
  return estimateNutrition(lines, servings).kcalPerServing
}

describe("estimateNutrition", () => {
  test("divides the USDA figures by the servings", () => {
    expect(estimateNutrition(BASE_LINES, 4)).toEqual({
      kcalPerServing: 361,
      proteinG: 5,
      carbsG: 38,
      fatG: 21,
      computedFrom: "table",
      unmatchedLines: [],
    })
  })

  test.each(["2 cups zorbleweed", "mashed potatoes", "1 rack carrots"])(
    "is partial and names the line %j",
    (line) => {
      expect(estimateNutrition([...BASE_LINES, line], 4)).toMatchObject({
        kcalPerServing: 361,
        computedFrom: "partial",
        unmatchedLines: [line],
      })
    },
  )

  test.each([
    "For the pastry:",
    "",
    "Salt and pepper",
    "zorbleweed, to taste",
    "butter, for greasing",
    "crusty bread, to serve",
    "whipped cream (optional)",
  ])("ignores %j", (line) => {
    expect(estimateNutrition([line, ...BASE_LINES], 4)).toEqual(estimateNutrition(BASE_LINES, 4))
  })

  test("gives an estimate with exactly half of the lines matched", () => {
    expect(estimateNutrition(["1 egg", "1 zorble"], 1)?.computedFrom).toBe("partial")
  })

  test.each([
    ["under half of the lines match", ["1 egg", "1 zorble", "2 quaggles"], 2],
    ["there are no lines", [], 2],
    ["there are only headings", ["Filling:"], 2],
    ["servings is 0", BASE_LINES, 0],
    ["servings is NaN", BASE_LINES, NaN],
  ])("is undefined where %s", (_, lines, servings) => {
    expect(estimateNutrition(lines, servings)).toBeUndefined()
  })

  test.each(["2 cups oil, for frying", "2 quarts peanut oil"])(
    "counts only the absorbed part of %j",
    (line) => {
      expect(estimateKcal(["1 kg potatoes", line])).toBe(
        estimateKcal(["1 kg potatoes", "60 g oil"]),
      )
    },
  )

  test("counts all of a spoonful of frying oil", () => {
    expect(estimateKcal(["2 tbsp oil, for frying"])).toBe(estimateKcal(["2 tbsp oil"]))
  })

  test("gives finite, non-negative figures for any text", () => {
    const word = fc.constantFrom(
      ..."0 1 1/2 ½ 400 g cup can ( ) , or and egg oil beans x".split(" "),
    )
    const line = fc.oneof(
      fc.string(),
      fc.array(word).map((words) => words.join(" ")),
    )
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const kcal = estimateNutrition(lines, 4)?.kcalPerServing ?? 0
        return Number.isFinite(kcal) && kcal >= 0
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})
