import type { Category } from "@/kitchen/recipe/category"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { createLibraryStore } from "@/stores/libraryStore"
import { useAppStore } from "./useAppContext"
import { useFocusedValue } from "./useFocusedValue"

/** Every recipe, in no particular order. Updates only while the calling screen is focused. */
export function useRecipes(): Recipe[] {
  return useFocusedValue(useAppStore(createLibraryStore, (state) => state.recipes))
}

export function useRecipe(id: string): Recipe | undefined {
  return useAppStore(createLibraryStore, (state) => state.recipesById.get(id))
}

export function useCategories(): Category[] {
  return useAppStore(createLibraryStore, (state) => state.categories)
}
