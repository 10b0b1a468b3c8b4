import { createRecipe } from "@/test/builders/recipe"
import fc from "fast-check"
import { expect, test } from "vitest"
import { searchRecipes } from "./searchRecipes"

const scannedPage = {
  id: "page",
  imageRef: `${"0".repeat(32)}.jpg`,
  ocrText: "from the harvest supper",
}
const recipes = [
  createRecipe({ title: "Crème Caramel", ingredients: ["4 eggs", "1 cup sugar"] }),
  createRecipe({ title: "Egg Salad", ingredients: ["1 tomato"], notes: "Good for a picnic." }),
  createRecipe({ title: "Rødgrød", ingredients: ["500 g strawberries"] }, { pages: [scannedPage] }),
  createRecipe({ title: "Shepherd’s Pie", ingredients: ["1 lb lamb", "1 head broccoli"] }),
]

function runSearch(query: string) {
  const { recipes: matches, isApproximate } = searchRecipes(recipes, query)
  return { titles: matches.map(({ title }) => title), isApproximate }
}

test.each([
  ["accents are ignored", "creme", ["Crème Caramel"]],
  ["letters without a decomposition are folded", "rodgrod", ["Rødgrød"]],
  ["words match in any order, across title and ingredients", "lamb PIE", ["Shepherd’s Pie"]],
  ["apostrophes are ignored", "shepherds", ["Shepherd’s Pie"]],
  ["a plural finds the singular", "tomatoes", ["Egg Salad"]],
  ["a singular finds the plural", "strawberry", ["Rødgrød"]],
  ["title matches come first", "egg", ["Egg Salad", "Crème Caramel"]],
])("%s", (_rule, query, titles) => {
  expect(runSearch(query)).toEqual({ titles, isApproximate: false })
})

test.each([
  ["near spellings", "brocolli", ["Shepherd’s Pie"]],
  ["notes", "picnic", ["Egg Salad"]],
  ["scanned pages", "harvest", ["Rødgrød"]],
  ["nothing, for a short word that is one letter off", "cap", []],
])("without an exact match, search falls back to %s", (_source, query, titles) => {
  expect(runSearch(query)).toEqual({ titles, isApproximate: true })
})

test("any title finds its own recipe", () => {
  const property = fc.property(fc.string({ unit: "grapheme", maxLength: 20 }), (title) => {
    const recipe = createRecipe({}, { title })
    expect(searchRecipes([recipe], title).recipes).toEqual([recipe])
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
