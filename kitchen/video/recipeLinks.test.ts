import { expect, test } from "vitest"

import { isVideoRecipe, rankRecipeLinks } from "./recipeLinks"

function rankUrls(lines: string[]) {
  return rankRecipeLinks({ title: "Easy Lemon Loaf", description: lines.join("\n") }).map(
    ({ url }) => url,
  )
}

test("shop, social, sponsor and home page links are never tried", () => {
  const urls = rankUrls([
    "My tin: https://amzn.to/abc",
    "https://www.amazon.co.uk/dp/123",
    "Instagram: https://instagram.com/pat",
    "Get 20% off knives: https://knives.example/pat",
    "Order my cookbook https://books.example/pat",
    "Website: https://pat.example",
    "Last week: https://youtu.be/abcDEF12345",
  ])
  expect(urls).toEqual([])
})

test.each([
  ["its address", ["https://pat.example/lemon-loaf"], "https://pat.example/lemon-loaf"],
  ["its caption", ["Lemon loaf: https://bit.ly/a"], "https://bit.ly/a"],
  ["the line above it", ["FULL RECIPE 👇", "https://bit.ly/a"], "https://bit.ly/a"],
  ["the text after it", ["bit.ly/a ← the written recipe"], "https://bit.ly/a"],
])("the video's own link ranks first by %s", (_name, lines, expected) => {
  expect(rankUrls(["Scone recipe: https://pat.example/scones", ...lines])[0]).toBe(expected)
})

test("at most three distinct links are tried", () => {
  const urls = [1, 1, 2, 3, 4].map((number) => `https://pat.example/${number}`)
  expect(rankUrls(urls)).toEqual(urls.slice(1, 4))
})

test.each([
  ["The BEST Lemon Loaves | The Home Kitchen", "Lemon Loaf Recipe", "", true],
  ["How to make lemon loaf", "Gran's Glazed Lemon Loaf", "", true],
  ["Cooking with Nonna: Gnocchi", "Potato Gnocchi with Sage", "Full recipe:", true],
  ["Crème Brûlée", "Creme brulee", "", true],
  ["I can't stop making this!", "Lemon Loaf", "Get the recipe here:", true],
  ["I can't stop making this!", "Lemon Loaf", "More recipes:", false],
  ["Lemon Loaf", "Lemon Curd", "My lemon curd recipe:", false],
  ["Chocolate Chip Cookies", "Chocolate Chip Muffins", "", false],
  ["Crispy Potato Tacos", "Crispy Beef Tacos", "", false],
  ["Smoked Salmon Dip", "Salmon with Dill", "", false],
  ["Drop Scones", "Scotch Pancakes", "My drop scones:", true],
  ["Chocolate Cake", "Carrot Cake", "", false],
  ["Lamb Curry with Naan", "Naan", "Naan recipe", false],
  ["Beef Stew", "Lemon Loaf", "Recipe:", false],
])("video %j, recipe %j, caption %j: %s", (videoTitle, title, caption, expected) => {
  const draft = { title, ingredients: ["1 cup flour"], steps: [] }
  const link = { url: "https://pat.example/1", caption }
  expect(isVideoRecipe(draft, link, { title: videoTitle, description: "" })).toBe(expected)
})
