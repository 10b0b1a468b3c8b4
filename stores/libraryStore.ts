import { type Category, groupCategories } from "@/kitchen/recipe/category"
import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { listCurrentVersions } from "@/kitchen/records/record"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { watchRecords } from "./watchRecords"

export interface LibraryState {
  recipes: Recipe[]
  recipesById: ReadonlyMap<string, Recipe>
  categories: Category[]
  /** Resolves to the numbers of records that could not be opened. Call it once. */
  load(): Promise<{ invalidCount: number; newerFormatCount: number }>
}

/** A read-only view of the stored recipes and categories. Writes go through the repository. */
export function createLibraryStore({ records }: AppContext): StoreApi<LibraryState> {
  return createStore<LibraryState>((set) => ({
    recipes: [],
    recipesById: new Map(),
    categories: [],
    async load() {
      const [recipeCounts, categoryCounts] = await Promise.all([
        watchRecords(records, "recipe", getRecipeFromRecord, (recipesById) =>
          set({ recipesById, recipes: [...recipesById.values()] }),
        ),
        watchRecords(
          records,
          "category",
          (record) => record,
          (recordsById) =>
            set({ categories: groupCategories(listCurrentVersions(recordsById.values())) }),
        ),
      ])
      return {
        invalidCount: recipeCounts.invalidCount + categoryCounts.invalidCount,
        newerFormatCount: recipeCounts.newerFormatCount + categoryCounts.newerFormatCount,
      }
    },
  }))
}
