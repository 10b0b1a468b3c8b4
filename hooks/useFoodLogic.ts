import type * as foodLogicModule from "@/kitchen/foodLogic"
import { useEffect, useState } from "react"

type FoodLogic = typeof foodLogicModule

let loadedModule: FoodLogic | undefined

/** The functions that need the food table, or undefined while their browser chunk loads. */
export function useFoodLogic(): FoodLogic | undefined {
  const [foodLogic, setFoodLogic] = useState(loadedModule)
  const [loadError, setLoadError] = useState<unknown>()

  useEffect(() => {
    if (foodLogic) return
    import("@/kitchen/foodLogic").then((module) => {
      loadedModule = module
      setFoodLogic(module)
    }, setLoadError)
  }, [foodLogic])

  if (loadError) throw loadError
  return foodLogic
}
