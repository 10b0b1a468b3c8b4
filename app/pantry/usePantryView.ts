import { useAppStore } from "@/hooks/useAppContext"
import { useFoodLogic } from "@/hooks/useFoodLogic"
import { useRecipes } from "@/hooks/useLibrary"
import type { PantryMatch } from "@/kitchen/pantry/rankRecipes"
import { createPantryStore } from "@/stores/pantryStore"
import { useMemo } from "react"

export interface PantryView {
  isLibraryEmpty: boolean
  items: string[]
  /** Undefined while the food table loads. */
  matches: PantryMatch[] | undefined
  listSuggestions(query: string, limit: number): string[]
}

export function usePantryView(): PantryView {
  const foodLogic = useFoodLogic()
  const recipes = useRecipes()
  const items = useAppStore(createPantryStore, (state) => state.items)
  const index = useMemo(() => foodLogic?.buildPantryIndex(recipes), [foodLogic, recipes])
  const ingredients = useMemo(
    () => (index && foodLogic?.listLibraryIngredients(index)) ?? [],
    [foodLogic, index],
  )
  const matches = useMemo(
    () => index && foodLogic?.rankRecipes(index, items),
    [foodLogic, index, items],
  )
  return {
    isLibraryEmpty: recipes.length === 0,
    items,
    matches,
    listSuggestions: (query, limit) =>
      foodLogic?.suggestIngredients(ingredients, query, items, limit) ?? [],
  }
}
