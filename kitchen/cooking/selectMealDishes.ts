const MEAL_DURATION_MS = 12 * 60 * 60 * 1000
/** Two rows of tabs on a phone. */
const MAX_DISH_COUNT = 6

/** Those of `dishes` that belong to the same meal as the last one used, in their original order. */
export function selectMealDishes<Dish extends { updateTime: number }>(
  dishes: readonly Dish[],
): Dish[] {
  const mealDishes = [...dishes]
    .sort((first, second) => second.updateTime - first.updateTime)
    .slice(0, MAX_DISH_COUNT)
    .filter((dish, _index, [latest]) => latest.updateTime - dish.updateTime < MEAL_DURATION_MS)
  return dishes.filter((dish) => mealDishes.includes(dish))
}
