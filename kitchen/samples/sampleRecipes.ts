import type { Draft } from "../recipe/draft"
import { BAKING_RECIPES } from "./bakingRecipes"
import { MEAL_RECIPES } from "./mealRecipes"

/** Steps name no ingredient amounts, so that they stay correct when a recipe is scaled. */
export const SAMPLE_RECIPES: Draft[] = [...MEAL_RECIPES, ...BAKING_RECIPES]
