import { createRecipe } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { sortRecipes } from "./sortRecipes"

const recipes = [
  createRecipe({ title: "Zucchini Bake" }, { createdAt: "2027-03-01T00:00:00.000Z" }),
  createRecipe({ title: "Éclairs" }, { lastCookedAt: "2027-02-01T00:00:00.000Z" }),
  createRecipe({ title: "10 Minute Soup" }),
  createRecipe({ title: "3 Bean Salad" }),
]

test.each([
  ["title", ["3 Bean Salad", "10 Minute Soup", "Éclairs", "Zucchini Bake"]],
  ["createdAt", ["Zucchini Bake", "3 Bean Salad", "10 Minute Soup", "Éclairs"]],
  ["lastCookedAt", ["Éclairs", "3 Bean Salad", "10 Minute Soup", "Zucchini Bake"]],
] as const)("sorts by %s", (order, expected) => {
  expect(sortRecipes(recipes, order).map(({ title }) => title)).toEqual(expected)
})
