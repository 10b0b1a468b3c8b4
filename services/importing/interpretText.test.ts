import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import { LOAF_INGREDIENTS, LOAF_TEXT, PAGE_URL, VIDEO_URL } from "@/test/builders/webContent"
import { expect, test } from "vitest"
import { interpretText } from "./interpretText"

test.each([
  [
    "a sentence with a link",
    `Only 3 eggs! ${PAGE_URL}`,
    { request: { url: PAGE_URL }, isVideo: false },
  ],
  ["a video link", VIDEO_URL, { request: { url: VIDEO_URL }, isVideo: true }],
  [
    "a recipe with a link",
    `${LOAF_TEXT}\n\n${PAGE_URL}`,
    { kind: "recipe", content: { draft: { ingredients: LOAF_INGREDIENTS } } },
  ],
  [
    "other text",
    "See you at six",
    { kind: "no-recipe", content: { draft: { notes: "See you at six" } } },
  ],
  ["text over the limit", "a".repeat(MAX_RECIPE_TEXT_LENGTH + 1), { kind: "too-long" }],
])("interprets %s", (_name, text, expected) => {
  expect(interpretText(text)).toMatchObject(expected)
})

test("a pasted description keeps its video's link and is flagged", () => {
  expect(interpretText(LOAF_TEXT, VIDEO_URL)).toMatchObject({
    content: { sourceType: "video", draft: { sourceUrl: VIDEO_URL, needsReview: true } },
  })
})

test("a pasted description that only links to the recipe restarts the video import", () => {
  const description = `Full recipe: ${PAGE_URL}`
  expect(interpretText(description, VIDEO_URL)).toMatchObject({
    request: { url: VIDEO_URL, description },
  })
})
