import { expect, test } from "vitest"
import { getScaledServings, isScaleAllowed, stepScaleFactor } from "./servings"

test("the stepper visits every whole number of servings from any base", () => {
  for (let baseServings = 1; baseServings <= 50; baseServings++) {
    let factor = 1 / baseServings
    for (let expected = 2; expected <= 50; expected++) {
      factor = stepScaleFactor(baseServings, factor, 1)
      expect(getScaledServings(baseServings, factor)).toBe(expected)
    }
  }
})

test.each([
  [1, 3],
  [-1, 2],
] as const)("from half of 5 servings, a step of %i gives %i", (direction, expected) => {
  expect(getScaledServings(5, stepScaleFactor(5, 0.5, direction))).toBe(expected)
})

test.each([
  [1, 0.5, false],
  [25, 2, true],
  [26, 2, false],
  [undefined, 0.5, true],
])("with base servings %s, a factor of %d is allowed: %s", (baseServings, factor, expected) => {
  expect(isScaleAllowed(baseServings, factor)).toBe(expected)
})
