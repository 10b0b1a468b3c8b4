import type { Recipe } from "@/kitchen/recipe/recipe"
import {
  INITIAL_PROGRESS,
  createCookingProgressStore,
  getIngredientKey,
} from "@/stores/cookingProgressStore"
import { useAppStore } from "./useAppContext"

export interface CookingProgressControls {
  scaleFactor: number
  setScaleFactor(scaleFactor: number): void
  isIngredientChecked(index: number): boolean
  toggleIngredient(index: number): void
}

/** The chosen size and the ticked ingredients, shared by every screen that shows `recipe`. */
export function useCookingProgress(recipe: Recipe): CookingProgressControls {
  const { scaleFactor, checkedKeys } = useAppStore(
    createCookingProgressStore,
    (state) => state.progressByRecipeId[recipe.id] ?? INITIAL_PROGRESS,
  )
  const updateProgress = useAppStore(createCookingProgressStore, (state) => state.updateProgress)
  const getKey = (index: number): string => getIngredientKey(index, recipe.ingredients[index].raw)

  return {
    scaleFactor,
    setScaleFactor: (nextFactor) => updateProgress(recipe.id, { scaleFactor: nextFactor }),
    isIngredientChecked: (index) => checkedKeys.includes(getKey(index)),
    toggleIngredient(index) {
      const key = getKey(index)
      const otherKeys = checkedKeys.filter((checkedKey) => checkedKey !== key)
      const nextKeys = checkedKeys.includes(key) ? otherKeys : [...checkedKeys, key]
      updateProgress(recipe.id, { checkedKeys: nextKeys })
    },
  }
}
