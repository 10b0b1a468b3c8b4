import type { Recipe } from "@/kitchen/recipe/recipe"

export function AddToShoppingListButton(_props: { recipe: Recipe }): null {
  return null
}
