import { useCookingProgress } from "@/hooks/useCookingProgress"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import type { ReactElement } from "react"
import { ShoppingLinesButton } from "./ShoppingLinesButton"

/** Adds the recipe's unchecked ingredients. */
export function AddToShoppingListButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { isIngredientChecked } = useCookingProgress(recipe)
  const lines = recipe.ingredients.filter((_line, index) => !isIngredientChecked(index))
  const hasCheckedLines = lines.length < recipe.ingredients.length
  const label = t(hasCheckedLines ? "shopping.addUnchecked" : "shopping.addAll")
  return <ShoppingLinesButton label={label} recipe={recipe} lines={lines} />
}
