import { useServices } from "@/hooks/useAppContext"
import { useCategories, useIsLibraryComplete, useRecipes } from "@/hooks/useLibrary"
import { useSetting } from "@/hooks/useSettings"
import { type Category, isInCategory } from "@/kitchen/recipe/category"
import { type SearchResult, searchRecipes } from "@/kitchen/search/searchRecipes"
import { sortRecipes } from "@/kitchen/search/sortRecipes"
import { storeFirstRecipeIds } from "@/services/records/firstRecipes"
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native"
import { useEffect, useMemo, useState } from "react"
import type { TabParams } from "../navigation/tabs"

export const FAVORITES_FILTER = "favorites"

export interface LibraryView extends SearchResult {
  isComplete: boolean
  isLibraryEmpty: boolean
  hasFavorites: boolean
  query: string
  setQuery(query: string): void
  /** A category id or `FAVORITES_FILTER`. */
  filter?: string
  setFilter(filter: string | undefined): void
  category?: Category
}

/** The recipes that the list displays, with the search and filter that selected them. */
export function useLibraryView(): LibraryView {
  const allRecipes = useRecipes()
  const sortOrder = useSetting("sortOrder")
  const navigation = useNavigation<NavigationProp<TabParams, "Recipes">>()
  const requestedFilter = useRoute<RouteProp<TabParams, "Recipes">>().params?.filter
  const [query, setQuery] = useState("")

  const category = useCategories().find(({ id }) => id === requestedFilter)
  const hasFavorites = useMemo(() => allRecipes.some((recipe) => recipe.isFavorite), [allRecipes])
  const showsFavorites = hasFavorites && requestedFilter === FAVORITES_FILTER

  const sortedRecipes = useMemo(() => sortRecipes(allRecipes, sortOrder), [allRecipes, sortOrder])
  const { storage } = useServices()
  const isComplete = useIsLibraryComplete()
  useEffect(() => {
    if (isComplete && navigation.isFocused()) void storeFirstRecipeIds(storage, sortedRecipes)
  }, [isComplete, navigation, sortedRecipes, storage])

  const result = useMemo(() => {
    const filteredRecipes = sortedRecipes.filter((recipe) =>
      category ? isInCategory(recipe.categoryIds, category) : !showsFavorites || recipe.isFavorite,
    )
    return searchRecipes(filteredRecipes, query)
  }, [category, query, showsFavorites, sortedRecipes])

  return {
    ...result,
    isComplete,
    isLibraryEmpty: allRecipes.length === 0,
    hasFavorites,
    query,
    setQuery,
    filter: showsFavorites ? FAVORITES_FILTER : category?.id,
    setFilter: (filter) => navigation.replaceParams(filter ? { filter } : {}),
    category,
  }
}
