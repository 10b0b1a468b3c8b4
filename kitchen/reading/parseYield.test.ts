import { expect, test } from "vitest"
import { parseYield } from "./parseYield"

test.each([
  "4",
  "4.0",
  "Serves 4",
  "SERVES: 4.",
  "Serves four",
  "4 servings",
  "4 serving(s)",
  "Yield: Serves 4",
  "Makes 4 portions",
  "Serves about 4",
  "für 4 Personen",
  "4 porções",
  "4人分",
  " serves\u00a04 people ",
])("%j gives only servings", (text) => {
  expect(parseYield(text)).toEqual({ servings: 4 })
})

test.each([
  ["8-10", 8, "8-10"],
  ["Serves 4 to 6", 4, "4 to 6"],
  ["6–8 servings", 6, "6–8 servings"],
  ["Serves 2 as a main", 2, "2 as a main"],
  ["4 servings (2 cups each)", 4, "4 servings (2 cups each)"],
])("%j scales from %i and keeps its wording", (text, servings, yieldText) => {
  expect(parseYield(text)).toEqual({ servings, yieldText })
})

test.each([
  ["24 cookies", "24 cookies"],
  ["1 loaf", "1 loaf"],
  ["1 (9-inch) pie", "1 (9-inch) pie"],
  ["makes 2 1/2 cups", "2 1/2 cups"],
  ["Makes 12", "12"],
  ["Serves 60", "60"],
  ["2.5", "2.5"],
  ["Feeds a crowd", "a crowd"],
])("%j gives no servings", (text, yieldText) => {
  expect(parseYield(text)).toEqual({ yieldText })
})

test.each(["", " ", "0", "0 servings", "Serves", "-"])("%j gives nothing", (text) => {
  expect(parseYield(text)).toEqual({})
})
