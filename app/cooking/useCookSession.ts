import { showToast } from "@/components/Toasts"
import { useAppContext, useAppStore } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { selectMealDishes } from "@/kitchen/cooking/selectMealDishes"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { markRecipeCooked } from "@/services/records/recipeWrites"
import { INITIAL_PROGRESS, createCookingProgressStore } from "@/stores/cookingProgressStore"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useLayoutEffect } from "react"
import { type Dish, createDish, useDiscardDish, useDishes } from "./useDishes"

export interface CookSession {
  dish: Dish
  /** The recipes that are being cooked together, this one included. */
  mealRecipes: Recipe[]
  goToStep(stepIndex: number): void
  switchDish(recipeId: string): void
  finishDish(): Promise<void>
  discardDish(): void
}

/** Starts or resumes cooking `recipe`, and keeps the screen on while it is in view. */
export function useCookSession(recipe: Recipe): CookSession {
  const { services, records } = useAppContext()
  const navigation = useAppNavigation()
  const { reportWrite } = useNotices()
  const { startCooking, updateProgress, clearProgress } = useAppStore(
    createCookingProgressStore,
    (state) => state,
  )
  const discardDish = useDiscardDish()
  const dishes = useDishes()
  const mealRecipes = selectMealDishes(dishes).map((dish) => dish.recipe)

  useLayoutEffect(() => void startCooking(recipe.id), [recipe.id, startCooking])
  useFocusEffect(useCallback(() => services.wakeLock.acquire(), [services]))

  function switchDish(id: string): void {
    navigation.setParams({ id })
  }

  /** Moves to another dish, or out of Cook Mode after the last one. */
  function leaveDish(): void {
    const otherRecipe = mealRecipes.find(({ id }) => id !== recipe.id)
    if (otherRecipe) switchDish(otherRecipe.id)
    else navigation.goBack()
  }

  const [finishDish] = useAsyncAction(async () => {
    services.haptics.playTap()
    if (!reportWrite(await markRecipeCooked(records, recipe.id))) return
    if (navigation.isFocused()) leaveDish()
    await clearProgress(recipe.id)
    showToast(t("cooking.finished", { title: recipe.title }))
  })

  return {
    dish:
      dishes.find((dish) => dish.recipe.id === recipe.id) ?? createDish(recipe, INITIAL_PROGRESS),
    mealRecipes,
    goToStep(stepIndex) {
      services.haptics.playTap()
      void updateProgress(recipe.id, { stepIndex })
    },
    switchDish,
    finishDish,
    discardDish() {
      leaveDish()
      discardDish(recipe)
    },
  }
}
