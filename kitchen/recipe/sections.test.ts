import { expect, test } from "vitest"
import { isHeading, listContentLines } from "./sections"

test.each([
  ["For the icing:", true],
  ["For the icing", false],
  ["2 cups of either:", false],
  ["Put all of the following into a large mixing bowl:", false],
  [":", false],
])("isHeading(%j) is %s", (line, expected) => {
  expect(isHeading(line)).toBe(expected)
})

test("each content line carries its section's heading", () => {
  expect(listContentLines(["flour", "Icing:", "sugar", "water"])).toEqual([
    { index: 0, text: "flour", heading: undefined, startsSection: false },
    { index: 2, text: "sugar", heading: "Icing", startsSection: true },
    { index: 3, text: "water", heading: "Icing", startsSection: false },
  ])
})

test("consecutive headings are joined", () => {
  expect(listContentLines(["Day one:", "Dough:", "Mix."])[0].heading).toBe("Day one · Dough")
})

test("a heading with nothing under it stays visible as content", () => {
  expect(listContentLines(["Mix.", "To serve:"]).map(({ text }) => text)).toEqual([
    "Mix.",
    "To serve:",
  ])
})
