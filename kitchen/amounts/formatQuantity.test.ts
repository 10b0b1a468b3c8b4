import { expect, test } from "vitest"
import { formatQuantity } from "./formatQuantity"

test.each([
  [1.5, undefined, "1½"],
  [0.01, undefined, "¼"],
  [1.97, "cup", "2"],
  [0.125, "tsp", "⅛"],
  [0.25, "tbsp", "¼"],
  [0.18, "oz", "0.18"],
  [62.5, "g", "63"],
  [1.25, "kg", "1.25"],
])("formatQuantity writes %d %s as %s", (value, unit, expected) => {
  expect(formatQuantity(value, unit)).toBe(expected)
})
