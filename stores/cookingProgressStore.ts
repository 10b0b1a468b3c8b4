import { createStore, type StoreApi } from "zustand"

export interface CookingProgress {
  scaleFactor: number
  /** See `getIngredientKey`. */
  checkedKeys: string[]
}

export interface CookingProgressState {
  progressByRecipeId: Record<string, CookingProgress | undefined>
  updateProgress(recipeId: string, changes: Partial<CookingProgress>): void
}

export const INITIAL_PROGRESS: CookingProgress = { scaleFactor: 1, checkedKeys: [] }

/** Includes the text, so that an edit of the recipe never moves a tick to another ingredient. */
export function getIngredientKey(index: number, raw: string): string {
  return `${index}:${raw}`
}

export function createCookingProgressStore(): StoreApi<CookingProgressState> {
  return createStore<CookingProgressState>((set) => ({
    progressByRecipeId: {},
    updateProgress: (recipeId, changes) =>
      set(({ progressByRecipeId }) => ({
        progressByRecipeId: {
          ...progressByRecipeId,
          [recipeId]: { ...(progressByRecipeId[recipeId] ?? INITIAL_PROGRESS), ...changes },
        },
      })),
  }))
}
