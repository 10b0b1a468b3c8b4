import { expect, test } from "vitest"

import { formatVideoTitle, readDescription } from "./readDescription"

const INGREDIENTS = ["200g flour", "2 eggs", "300ml milk"]
const CLUTTER =
  "CHAPTERS\n0:00 Intro\n1:10 2 ways to whisk\n2:30 Frying\n\nPans: https://amzn.to/a\n#pancakes #3ingredients"
const VIDEO = {
  title: "PANCAKES | The Home Kitchen",
  description: `${INGREDIENTS.join("\n")}\n\nWhisk and fry in butter.\n\n${CLUTTER}`,
}

test("reads the recipe between a description's other text", () => {
  expect(readDescription(VIDEO)).toMatchObject({
    title: "Pancakes",
    ingredients: INGREDIENTS,
    steps: ["Whisk and fry in butter."],
  })
})

test("keeps chapters, links and hashtags out of the notes", () => {
  expect(readDescription(VIDEO)?.notes).toBe("")
})

test.each([
  ["chapters and hashtags", CLUTTER],
  ["two ingredients", `Ingredients:\n200g flour\n2 eggs\n\n${CLUTTER}`],
  ["a list of equipment", "My gear:\n1 camera\n2 lights\n35mm lens\n10 inch pan"],
  ["nothing", ""],
])("a description of %s holds no recipe", (_name, description) => {
  expect(readDescription({ title: "Pancakes", description })).toBeUndefined()
})

test.each([
  ["Leek Soup #shorts #soup", "Leek Soup"],
  ["🍲 LEEK SOUP 🍲 | Episode 4", "Leek Soup"],
])("formatVideoTitle(%j) is %j", (title, expected) => {
  expect(formatVideoTitle(title)).toBe(expected)
})
