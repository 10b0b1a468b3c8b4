import { expect, test } from "vitest"
import { shortenTitle } from "./shortenTitle"

test.each([
  ["Hot Cross Buns", "Hot Cross Buns"],
  ["Grandmother's Deep Apple Pie", "Apple Pie"],
  ["Slow Roast Lamb with Mint Sauce", "Roast Lamb"],
  ["Chicken in White Wine Sauce", "Chicken"],
  ["The Best Banana Bread Recipe (So Easy)", "Banana Bread"],
  ["Baked Macaroni and Cheese", "Macaroni and Cheese"],
  ["Sunday Toad in the Hole", "Toad in the Hole"],
  ["(Almost) Instant Pancakes", "(Almost) Instant Pancakes"],
])("%s is labelled %s", (title, expected) => {
  expect(shortenTitle(title)).toBe(expected)
})
