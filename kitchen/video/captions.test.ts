import fc from "fast-check"
import { expect, test } from "vitest"

import { readCaptions, splitCaptions } from "./captions"

test.each([
  [
    '<transcript><text start="0">it&amp;#39;s &lt;i>hot&lt;/i></text><text></text><text>now</text></transcript>',
    "it's hot now",
  ],
  [
    '<timedtext format="3"><head><ws id="0"/></head><body><w t="0"/><p><s>two</s><s> eggs</s></p><p>[Music]</p><p>and\nmilk</p></body></timedtext>',
    "two eggs and milk",
  ],
  ["<html><body><p>Sorry, unusual traffic</p></body></html>", ""],
  ["", ""],
])("readCaptions(%j) is %j", (xml, expected) => {
  expect(readCaptions(xml)).toBe(expected)
})

test("splitCaptions prefers the end of a sentence", () => {
  expect(splitCaptions("Whisk the eggs. Add the milk", 24)).toEqual([
    "Whisk the eggs.",
    "Add the milk",
  ])
})

test("splitCaptions keeps all the text, in parts within the limit", () => {
  fc.assert(
    fc.property(
      fc.lorem({ mode: "sentences" }),
      fc.integer({ min: 1, max: 60 }),
      (text, maxLength) => {
        const parts = splitCaptions(text, maxLength)
        expect(parts.join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""))
        expect(parts.filter((part) => part.length > maxLength)).toEqual([])
      },
    ),
    { seed: 1 },
  )
})
