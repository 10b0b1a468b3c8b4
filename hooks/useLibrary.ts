import type { Category } from "@/kitchen/recipe/category"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { createLibraryStore } from "@/stores/libraryStore"
import { useAppStore } from "./useAppContext"
import { useStoreWhileFocused } from "./useStoreWhileFocused"

/** Every recipe, in no particular order. Updates only while the calling screen is focused. */
export function useRecipes(): Recipe[] {
  return useStoreWhileFocused(createLibraryStore).recipes
}

export function useRecipe(id: string): Recipe | undefined {
  return useAppStore(createLibraryStore, (state) => state.recipesById.get(id))
}

export function useCategories(): Category[] {
  return useAppStore(createLibraryStore, (state) => state.categories)
}

export function useIsLibraryComplete(): boolean {
  return useAppStore(createLibraryStore, (state) => state.isComplete)
}
