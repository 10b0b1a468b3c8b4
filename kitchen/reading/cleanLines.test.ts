import { expect, test } from "vitest"
import { splitLines, splitSentences, stripBullet, stripStepNumber, tidyLine } from "./cleanLines"

test.each([
  ["\ufeff 2\u00a0cups\t\tflour\u200b ", "2 cups flour"],
  ["cre\u0300me", "crème"],
  ["\ufb02our, sif\u00adted", "flour, sifted"],
  ["3½ tsp", "3½ tsp"],
  ["1\u200b1/2 cups", "1 1/2 cups"],
])("tidyLine(%j) is %j", (line, expected) => {
  expect(tidyLine(line)).toBe(expected)
})

test("splitLines splits at every kind of line break and keeps blank lines", () => {
  expect(splitLines("a\r\nb\rc\u2028d\n \ne")).toEqual(["a", "b", "c", "d", "", "e"])
})

test.each(["• ", "-", "* ", "▢ ", "- [x] ", "\uf0b7 ", "✔️ ", "• ▢ ", "o "])(
  "stripBullet removes %j",
  (bullet) => {
    expect(stripBullet(`${bullet}2 eggs`)).toBe("2 eggs")
  },
)

test.each(["1. ", "1.", "12) ", "(3) ", "Step 2: ", "STEP 2 ", "Étape 1 - ", "2 - ", "1️⃣ ", "① "])(
  "stripStepNumber removes %j",
  (number) => {
    expect(stripStepNumber(`${number}Stir.`)).toBe("Stir.")
  },
)

test.each([
  "1.5 cups go in first.",
  "2 - 3 minutes is enough.",
  "10 minutes later, stir.",
  "1:30 is long enough.",
  "350. No hotter.",
])("stripStepNumber keeps the number of %j", (line) => {
  expect(stripStepNumber(line)).toBe(line)
})

test.each([
  [["Mix well.", "Is it smooth?", "Bake!"]],
  [["Add 2 Tbsp. Dijon mustard and 1 c. Marsala.", "Stir."]],
  [["Bake at 180C.", "Cool for 5 min. or more.", "Slice."]],
  [["Stir in the flour.", "350 degrees for an hour."]],
  [["BOIL IN 2 PT. STOCK FOR 20 MIN. OR UNTIL SOFT.", "BLEND."]],
  [["rub in 2 oz. lard.", "add the milk."]],
  [["1. Mix.", "2. Bake."]],
  [[]],
])("splitSentences finds %j", (sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences)
})
