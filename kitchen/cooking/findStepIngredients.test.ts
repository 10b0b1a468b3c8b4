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
    ["Spread the sauce over it.", "1 jar pasta sauce"],
    ["Season the roast.", "3 lb beef brisket"],
    ["Beat in both sugars.", "1 cup brown sugar"],
    ["Add the chilli flakes.", "1 tsp crushed red pepper"],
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
    ["Rinse the jars in warm water.", "1 cup water"],
    ["Slice the peppers.", "1 tsp red pepper flakes"],
    ["Blot any excess oil.", "1 tbsp oil"],
    ["Spread the plum-almond mixture.", "4 plums"],
    ["Pour it over the leek and potato mixture.", "2 leeks"],
    ["Add salt and pepper.", "1 red bell pepper"],
  ])("is not misled by a shared word in: %s", (step, line) => {
    expect(findStepIngredients([line], [step])).toEqual([[]])
  })

  test.each([
    ["1 tbsp mustard", "Whisk the mustard.", "Spoon the mustard sauce over."],
    ["1 chicken", "Shred the chicken.", "Chill the chicken salad."],
    ["1 cup water", "Add the water.", "Lift the dumplings out of the water."],
  ])("shows %s where it is used, and not where its name comes up again", (line, ...steps) => {
    expect(findStepIngredients([line], steps)).toEqual([[0], []])
  })

  test("shows water again where more of it is measured", () => {
    const steps = ["Add half the water.", "Stir in the remaining water."]
    expect(findStepIngredients(["2 cups water"], steps)).toEqual([[0], [0]])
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

  test("does not take 'all the ingredients' for those that later steps bring in", () => {
    const steps = ["Weigh all the ingredients.", "Beat the egg and milk."]
    expect(findStepIngredients(["1 egg", "1 cup milk", "Salt"], steps)).toEqual([[], [0, 1]])
  })

  test("gives a whole section that a step names", () => {
    expect(findStepIngredients(CAKE, ["Whisk the icing ingredients."])).toEqual([[4, 5]])
  })

  test.each([
    ["Add all the ingredients.", [1, 2]],
    ["Add the remaining ingredients.", [1, 2]],
    ["Add the dry ingredients.", [1]],
    ["Put all the ingredients except the milk in a bowl.", [1]],
  ])("gives the lines that are not yet used for: %s", (step, expected) => {
    const ingredients = ["1 egg", "1 cup flour", "1 cup milk"]
    expect(findStepIngredients(ingredients, ["Beat the egg.", step])[1]).toEqual(expected)
  })
})
