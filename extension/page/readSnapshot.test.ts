import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import { expect, it } from "vitest"
import { readSnapshot } from "./readSnapshot"

const PAGE = {
  url: "https://forum.example/scones?utm_source=mail",
  html: '<title>Best scones | The Forum</title><meta property="og:image" content="/s.jpg">',
  title: "Best scones | The Forum",
  selection: "",
}

it("reads a selected recipe, with the page's title and a flag", () => {
  const selection = "2 cups flour\n1 egg\n½ cup milk\n\nMix, then bake for 12 minutes."
  expect(readSnapshot({ ...PAGE, selection }, "selection")).toMatchObject({
    draft: {
      title: "Best scones",
      ingredients: ["2 cups flour", "1 egg", "½ cup milk"],
      steps: ["Mix, then bake for 12 minutes."],
      needsReview: true,
    },
  })
})

it("saves a link with its picture and without tracking parameters", () => {
  expect(readSnapshot(PAGE, "link")).toMatchObject({
    draft: { sourceUrl: "https://forum.example/scones", imageUrl: "https://forum.example/s.jpg" },
  })
})

it("names the link of a page that has no title", () => {
  expect(readSnapshot({ ...PAGE, html: "", title: "" }, "link")).toMatchObject({
    draft: { title: "Untitled recipe" },
  })
})

it("refuses a selection over the length limit", () => {
  const selection = "a".repeat(MAX_RECIPE_TEXT_LENGTH + 1)
  expect(readSnapshot({ ...PAGE, selection }, "selection")).toEqual({ kind: "too-long" })
})
