import type { Recipe } from "@/kitchen/recipe/recipe"

export function NutritionPanel(_props: { recipe: Recipe }): null {
  return null
}
