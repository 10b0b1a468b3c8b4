import { createLazyModule, useLazyModule } from "./useLazyModule"

export const foodLogicModule = createLazyModule(() => import("@/kitchen/foodLogic"))

/** The functions that need the food table, or undefined while their browser chunk loads. */
export function useFoodLogic(): typeof foodLogicModule.exports {
  return useLazyModule(foodLogicModule)
}
