import { createRecipeFields } from "./recipe"

/** Three recipes that share some ingredients. */
export function createDinnerRecipes() {
  return [
    { title: "Pancakes", ingredients: ["2 eggs", "1 cup flour", "1 cup milk", "1 lemon"] },
    { title: "Fresh Pasta", ingredients: ["3 eggs", "2 cups flour", "1 tbsp water"] },
    { title: "Roast Beef", ingredients: ["2 lb beef"] },
  ].map((draft) => createRecipeFields(draft))
}
