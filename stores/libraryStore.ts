import { type Category, groupCategories } from "@/kitchen/recipe/category"
import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { listCurrentVersions } from "@/kitchen/records/record"
import { loadFirstRecipes } from "@/services/records/firstRecipes"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { type UnreadableCounts, watchRecords } from "./watchRecords"

export interface LibraryState {
  recipes: Recipe[]
  recipesById: ReadonlyMap<string, Recipe>
  /** Until then `recipes` holds at most the top of the list, and no other screen is rendered. */
  isComplete: boolean
  categories: Category[]
  loadCategories(): Promise<UnreadableCounts>
  loadFirstRecipes(): Promise<void>
  loadAllRecipes(): Promise<UnreadableCounts>
}

/** A read-only view of the stored recipes and categories. Writes go through the repository. */
export function createLibraryStore({ records, services }: AppContext): StoreApi<LibraryState> {
  return createStore<LibraryState>((set) => ({
    recipes: [],
    recipesById: new Map(),
    isComplete: false,
    categories: [],
    loadCategories: () =>
      watchRecords(
        records,
        "category",
        (record) => record,
        (recordsById) =>
          set({ categories: groupCategories(listCurrentVersions(recordsById.values())) }),
      ),
    async loadFirstRecipes() {
      const recipes = await loadFirstRecipes(services.storage)
      set({ recipes, recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])) })
    },
    loadAllRecipes: () =>
      watchRecords(records, "recipe", getRecipeFromRecord, (recipesById) =>
        set({ recipesById, recipes: [...recipesById.values()], isComplete: true }),
      ),
  }))
}
