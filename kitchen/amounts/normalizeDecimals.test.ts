import { expect, test } from "vitest"
import { normalizeDecimals } from "./normalizeDecimals"

test.each([
  ["0.66666668653488 cup oats", "⅔ cup oats"],
  ["1.333 cups oats", "1⅓ cups oats"],
  ["0.12500000 tsp mace", "⅛ tsp mace"],
  ["1 cup (83.333333333 g) oats", "1 cup (83 g) oats"],
  ["0.40000000596 cup oats", "0.4 cup oats"],
])("normalizeDecimals rewrites %s", (line, expected) => {
  expect(normalizeDecimals(line)).toBe(expected)
})

test.each(["1.5 cups oats", "0.125 kg oats", "1.000 g oats", "jam of 12.08.2019"])(
  "normalizeDecimals keeps %s",
  (line) => {
    expect(normalizeDecimals(line)).toBe(line)
  },
)
