import { createRecipeFields } from "./recipe"

/** A dinner of three dishes. The first has five steps, and each has a timer in its second step. */
export function createCookingRecipes() {
  return [
    {
      title: "Roast Chicken",
      ingredients: ["1 chicken", "2 tbsp butter", "1 lemon", "1½ lb potatoes"],
      steps: [
        "Heat the oven to 400°F. Rub the chicken with the butter.",
        "Roast for 1 hour 15 minutes, with the lemon inside.",
        "Lift the bird onto a warm dish and cover it loosely with foil. Turn the potatoes in the fat that is left in the tin, spread them out so that none touches another, and put them back on the top shelf for 20 minutes, until they are crisp at the edges and soft in the middle.",
        "Carve the chicken.",
        "Bring it all to the table.",
      ],
    },
    {
      title: "Grandmother's Deep Apple Pie",
      ingredients: [
        "For the pastry:",
        "2 cups flour",
        "2 tbsp sugar",
        "For the filling:",
        "6 apples",
        "½ cup sugar",
      ],
      steps: ["Weigh out the flour and the sugar.", "Bake 25–30 minutes.", "Serve warm."],
    },
    {
      title: "Gravy",
      ingredients: ["1 pint stock", "1 oz flour"],
      steps: ["Whisk the flour into the stock.", "Simmer for ten minutes."],
    },
  ].map((draft) => createRecipeFields(draft))
}
