import { describe, expect, test } from "vitest"
import { findStepIngredients } from "./findStepIngredients"

const CAKE = ["For the cake:", "1 cup sugar", "2 eggs", "For the icing:", "½ cup sugar", "1 lemon"]

describe("findStepIngredients", () => {
  test.each([
    ["Beat in each egg.", "3 large eggs"],
    ["Brown the chicken.", "4 boneless chicken thighs"],
    ["Dry the thighs.", "4 bone-in, skin-on chicken thighs"],
    ["Add the vanilla.", "1 tsp vanilla extract"],
    ["Sift in the baking powder.", "1 tsp baking powder"],
    ["Pour in the stock.", "2 cups beef broth"],
    ["Drain the pasta.", "1 lb linguine"],
    ["Stir in the creme fraiche.", "100 g crème fraîche"],
  ])("finds the line that is meant by: %s", (step, line) => {
    expect(findStepIngredients(["1 quince", line], [step])).toEqual([[1]])
  })

  test.each([
    ["Slice the eggplant.", "2 eggs"],
    ["Spread with peanut butter.", "2 tbsp butter"],
    ["Line a baking sheet.", "1 tsp baking soda"],
    ["Simmer the sauce.", "1 tbsp fish sauce"],
    ["Carve the chicken.", "1 cup chicken stock"],
    ["Cream the lard.", "1 cup cream"],
    ["Fold in the flour mixture.", "1 cup flour"],
    ["Save some pasta water.", "1 cup water"],
    ["Add salt and pepper.", "1 red bell pepper"],
  ])("is not misled by a shared word in: %s", (step, line) => {
    expect(findStepIngredients([line], [step])).toEqual([[]])
  })

  test("prefers the line that a step names most exactly", () => {
    const ingredients = ["2 cloves garlic", "1 tsp garlic powder"]
    const steps = ["Fry the garlic.", "Add the garlic powder."]
    expect(findStepIngredients(ingredients, steps)).toEqual([[0], [1]])
  })

  test("gives both lines where nothing tells them apart", () => {
    expect(findStepIngredients(CAKE, ["Weigh the sugar."])).toEqual([[1, 4]])
  })

  test("tells lines apart by the headings of the steps", () => {
    const steps = ["Cake:", "Beat the sugar.", "Make the icing:", "Sift the sugar."]
    expect(findStepIngredients(CAKE, steps)).toEqual([[], [1], [], [4]])
  })

  test("tells lines apart by a step's opening words", () => {
    expect(findStepIngredients(CAKE, ["For the icing, sift the sugar."])).toEqual([[4]])
  })

  test("gives a whole section that a step names", () => {
    expect(findStepIngredients(CAKE, ["Whisk the icing ingredients."])).toEqual([[4, 5]])
  })

  test.each([
    ["Add all the ingredients.", [1, 2]],
    ["Add the remaining ingredients.", [1, 2]],
    ["Add the dry ingredients.", [1]],
  ])("gives the lines that are not yet used for: %s", (step, expected) => {
    const ingredients = ["1 egg", "1 cup flour", "1 cup milk"]
    expect(findStepIngredients(ingredients, ["Beat the egg.", step])[1]).toEqual(expected)
  })
})
