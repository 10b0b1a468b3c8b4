import { useRecipes } from "@/hooks/useLibrary"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { searchRecipes } from "@/kitchen/search/searchRecipes"
import { sortRecipes } from "@/kitchen/search/sortRecipes"
import { useMemo, useState } from "react"

interface RecipeSelection {
  isLibraryEmpty: boolean
  matchingRecipes: readonly Recipe[]
  /** Includes those that `query` hides. */
  selectedRecipes: Recipe[]
  isSelected(recipe: Recipe): boolean
  setSelected(recipes: readonly Recipe[], isSelected: boolean): void
}

export function useRecipeSelection(query: string): RecipeSelection {
  const recipes = useRecipes()
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())
  const sortedRecipes = useMemo(() => sortRecipes(recipes, "title"), [recipes])
  const searchResult = useMemo(() => searchRecipes(sortedRecipes, query), [query, sortedRecipes])
  const isSelected = ({ id }: Recipe): boolean => selectedIds.has(id)

  return {
    isLibraryEmpty: recipes.length === 0,
    matchingRecipes: searchResult.recipes,
    selectedRecipes: sortedRecipes.filter(isSelected),
    isSelected,
    setSelected: (changedRecipes, shouldSelect) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds)
        for (const { id } of changedRecipes) {
          if (shouldSelect) nextIds.add(id)
          else nextIds.delete(id)
        }
        return nextIds
      }),
  }
}
