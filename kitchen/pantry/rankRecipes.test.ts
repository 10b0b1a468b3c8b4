import fc from "fast-check"
import { expect, test } from "vitest"
import { createRecipe } from "@/test/builders/recipe"
import { buildPantryIndex } from "./pantryIndex"
import { rankRecipes } from "./rankRecipes"

function matchLines(ingredients, pantryItems) {
  return rankRecipes(buildPantryIndex([createRecipe({ ingredients })]), pantryItems)[0]
}

function rankTitles(ingredientsByTitle, pantryItems) {
  const recipes = Object.entries(ingredientsByTitle).map(([title, ingredients]) =>
    createRecipe({ title, ingredients }),
  )
  return rankRecipes(buildPantryIndex(recipes), pantryItems).map((match) => match.recipe.title)
}

test("ranks by the available share and hides recipes without a match", () => {
  const recipes = {
    Stew: ["1 lb beef"],
    Cake: ["2 eggs", "1 cup flour", "1 cup sugar"],
    Pasta: ["2 eggs", "200 g flour"],
  }
  expect(rankTitles(recipes, ["eggs", "flour"])).toEqual(["Pasta", "Cake"])
})

test("ranks the recipe with fewer missing lines first among equal shares", () => {
  const recipes = { Long: ["egg", "flour", "ham", "leek"], Short: ["egg", "ham"] }
  expect(rankTitles(recipes, ["egg", "flour"])).toEqual(["Short", "Long"])
})

test("lists the missing lines", () => {
  const { missingLines } = matchLines(["2 eggs", "1 cup milk"], ["egg"])
  expect(missingLines.map((line) => line.raw)).toEqual(["1 cup milk"])
})

test.each([
  ["Egg", "3 large free-range eggs, beaten"],
  ["tomatoes", "1 tomato"],
  ["aubergine", "2 eggplants"],
  ["scallions", "4 spring onions"],
  ["creme fraiche", "100 g crème fraîche"],
  ["chicken", "4 boneless, skinless chicken thighs"],
  ["cheese", "100 g mature Cheddar"],
  ["cheddar", "1 cup grated cheese"],
  ["eggs", "2 egg yolks"],
  ["lemons", "2 tbsp lemon juice"],
  ["garlic", "2 garlic cloves"],
  ["margarine", "½ cup butter or margarine"],
  ["chicken broth", "2 cups chicken or vegetable stock"],
  ["hake", "1 lb cod, hake or haddock"],
  ["cumin", "1 tsp cumin powder"],
  ["peppers", "1 red bell pepper"],
  ["6 eggs", "1 egg"],
  ["yuzu", "2 ripe yuzus"],
  ["мука", "200 g мука"],
])("%j supplies %j", (pantryItem, line) => {
  expect(matchLines([line], [pantryItem])?.availableCount).toBe(1)
})

test.each([
  ["egg", "1 eggplant"],
  ["egg", "200 g egg noodles"],
  ["butter", "½ cup peanut butter"],
  ["butter", "1 tin butter beans"],
  ["butter", "2 tbsp pistachio butter"],
  ["milk", "1 can coconut milk"],
  ["milk", "100 g milk, semisweet or dark chocolate"],
  ["shrimp", "1 tsp shrimp paste"],
  ["flour", "1 cup almond flour"],
  ["cream", "1 tsp cream of tartar"],
  ["chicken", "2 cups chicken or vegetable stock"],
  ["potatoes", "2 sweet potatoes"],
  ["cheddar", "100 g feta cheese"],
  ["lemon", "2 sprigs lemon verbena"],
  ["lemon juice", "1 lemon"],
  ["cloves", "2 garlic cloves"],
  ["pepper", "1 green bell pepper"],
  ["sugar", "sugar and cinnamon"],
  ["salt", "1 tsp salt"],
])("%j does not supply %j", (pantryItem, line) => {
  expect(matchLines([line], [pantryItem])).toBeUndefined()
})

test.each([
  "For the filling:",
  "1 tsp kosher salt",
  "Salt and freshly ground black pepper",
  "2 tbsp extra-virgin olive oil",
  "oil, for frying",
  "1 cup boiling water",
])("leaves %j out of both counts", (line) => {
  expect(matchLines([line, "2 eggs"], ["eggs"])).toMatchObject({ availableCount: 1, totalCount: 1 })
})

test.each(["1 bell pepper", "1 pepper", "1 tsp sesame oil", "1 can water chestnuts", "salt cod"])(
  "counts %j",
  (line) => {
    expect(matchLines([line, "2 eggs"], ["eggs"]).totalCount).toBe(2)
  },
)

test("another pantry item never lowers the available count", () => {
  const name = fc.oneof(fc.string(), fc.constantFrom("egg", "cheese", "feta", "salt", "oil or ham"))
  fc.assert(
    fc.property(fc.array(name), fc.array(name), name, (lines, items, item) => {
      const before = matchLines(lines, items)?.availableCount ?? 0
      return (matchLines(lines, [...items, item])?.availableCount ?? 0) >= before
    }),
    { seed: 1 },
  )
})
