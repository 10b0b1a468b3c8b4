import type { Draft } from "./draft"
import { type RecipeFields, listRawIngredients } from "./recipe"

/** The inverse of `buildRecipeFields`, less the attachments. */
export function getDraftFromRecipe(recipe: RecipeFields): Draft {
  const { title, steps, notes, yieldText, prepMin, cookMin, totalMin, sourceUrl } = recipe
  return {
    title,
    ingredients: listRawIngredients(recipe),
    steps,
    notes,
    servings: recipe.baseServings,
    yieldText,
    prepMin,
    cookMin,
    totalMin,
    sourceUrl,
    needsReview: recipe.needsReview,
    doubtful: recipe.ingredients.flatMap((line, index) => (line.doubtful ? [index] : [])),
    ingredientRegions: recipe.ingredients.map((line) => line.region ?? null),
  }
}
