// Everything that needs the food table. The app reaches these only through a dynamic import of
// this module, so that the table is one browser chunk that does not load at start-up.
export { estimateNutrition } from "./nutrition/estimateNutrition"
export { getGramsPerCup } from "./nutrition/getGramsPerCup"
export { buildPantryIndex } from "./pantry/pantryIndex"
export { rankRecipes } from "./pantry/rankRecipes"
export { listLibraryIngredients, suggestIngredients } from "./pantry/suggestIngredients"
export { buildShoppingList } from "./shopping/shoppingList"
