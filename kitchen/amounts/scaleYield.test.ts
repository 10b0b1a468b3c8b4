import { expect, test } from "vitest"
import { scaleYield } from "./scaleYield"

test.each([
  ["1 loaf", "2 loaves"],
  ["8-10", "16-20"],
  ["Serves 4 to 6", "Serves 8 to 12"],
  ["makes 2 1/2 cups", "makes 5 cups"],
  ["about 3 dozen", "about 6 dozen"],
  ["1 tart, serves 6", "2 tarts, serves 12"],
  ["4 bowls (1 cup each)", "8 bowls (1 cup each)"],
  ["Makes a 9-inch pie", "Makes 2 9-inch pies"],
  ["9x13 pan", "2 x 9x13 pans"],
  ["2 lb loaf", "2 x 2 lb loaves"],
  ["Feeds a crowd", "Feeds a crowd"],
])("scaleYield doubles %s", (yieldText, expected) => {
  expect(scaleYield(yieldText, 2)).toBe(expected)
})

test.each(["8-10", "makes 2 1/2 cups", "9x13 pan"])(
  "scaleYield keeps %s at factor 1",
  (yieldText) => {
    expect(scaleYield(yieldText, 1)).toBe(yieldText)
  },
)
