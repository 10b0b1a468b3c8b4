import { createRecipe } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { groupCategories } from "../recipe/category"
import { groupIntoChapters } from "./groupIntoChapters"

const CATEGORIES = groupCategories([
  { id: "soups", name: "Soups", sortOrder: 1 },
  { id: "baking", name: "Baking", sortOrder: 2 },
  { id: "baking-2", name: "baking", sortOrder: 3 },
])

test.each([
  [
    "follows the category order",
    { Bun: ["baking"], Pho: ["soups"] },
    ["Soups: Pho", "Baking: Bun"],
  ],
  ["sorts by title", { Tart: ["baking"], Bun: ["baking-2"] }, ["Baking: Bun,Tart"]],
  ["lists a recipe once", { Pie: ["baking", "soups"] }, ["Soups: Pie"]],
  ["ends with the rest", { Ale: ["deleted"], Bun: ["baking"] }, ["Baking: Bun", "Other: Ale"]],
  ["leaves a sole rest chapter unnamed", { Ale: [] }, [": Ale"]],
])("%s", (_, categoryIdsByTitle, expected) => {
  const recipes = Object.entries(categoryIdsByTitle).map(([title, categoryIds]) =>
    createRecipe({ title }, { categoryIds }),
  )
  const summaries = groupIntoChapters(recipes, CATEGORIES, "Other").map(
    (chapter) => `${chapter.name ?? ""}: ${chapter.recipes.map(({ title }) => title)}`,
  )
  expect(summaries).toEqual(expected)
})
