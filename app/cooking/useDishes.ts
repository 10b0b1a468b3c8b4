import { useAppContext, useAppStore } from "@/hooks/useAppContext"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { listContentLines } from "@/kitchen/recipe/sections"
import { type CookingProgress, createCookingProgressStore } from "@/stores/cookingProgressStore"
import { createLibraryStore } from "@/stores/libraryStore"

/** A recipe that is being cooked. */
export interface Dish {
  recipe: Recipe
  stepIndex: number
  /** 0 for a recipe that is kept as a picture. */
  stepCount: number
  updateTime: number
}

/** Clamps `stepIndex`, because an edit may have removed steps since it was stored. */
export function createDish(recipe: Recipe, { stepIndex = 0, updateTime }: CookingProgress): Dish {
  const stepCount = listContentLines(recipe.steps).length
  return {
    recipe,
    stepCount,
    updateTime,
    stepIndex: Math.max(0, Math.min(stepIndex, stepCount - 1)),
  }
}

/** Every dish in progress, in an order that cooking does not change. */
export function useDishes(): Dish[] {
  const recipesById = useAppStore(createLibraryStore, (state) => state.recipesById)
  const progressByRecipeId = useAppStore(
    createCookingProgressStore,
    (state) => state.progressByRecipeId,
  )
  return Object.entries(progressByRecipeId).flatMap(([recipeId, progress]) => {
    const recipe = recipesById.get(recipeId)
    return recipe && progress?.stepIndex !== undefined ? createDish(recipe, progress) : []
  })
}

/** Clears a dish's progress without marking it as cooked, and offers Undo. Its timers run on. */
export function useDiscardDish(): (recipe: Recipe) => void {
  const store = useAppContext().getStore(createCookingProgressStore)
  const { showUndo } = useNotices()
  return ({ id, title }) => {
    const { progressByRecipeId, clearProgress, updateProgress } = store.getState()
    void clearProgress(id)
    showUndo(t("cooking.dishes.discarded", { title }), () =>
      updateProgress(id, { ...progressByRecipeId[id] }),
    )
  }
}
