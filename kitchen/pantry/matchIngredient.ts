import { type Food, hasTrait } from "../nutrition/food"
import { findFoodByName, listLineage } from "../nutrition/foodTable"
import { type FoodMention, type FoodName, parseFoodName } from "../nutrition/parseFoodName"

export type IngredientStatus = "staple" | "available" | "missing"

// Bounded by the number of distinct ingredient names in the box.
const foodNamesByText = new Map<string, FoodName>()

/** `parseFoodName`, memoized, because every new chip compares the same names again. */
export function getFoodName(name: string): FoodName {
  let foodName = foodNamesByText.get(name)
  if (!foodName) {
    foodName = parseFoodName(name)
    foodNamesByText.set(name, foodName)
  }
  return foodName
}

function getExactFood({ food, isExact }: FoodMention): Food | undefined {
  return isExact ? food : undefined
}

function isStaple(mention: FoodMention): boolean {
  const food = getExactFood(mention)
  return food !== undefined && hasTrait(food, "staple")
}

/** "Cheese" supplies cheddar and "cheddar" supplies cheese, but cheddar does not supply feta. */
function suppliesFood(available: Food, required: Food): boolean {
  const source = listLineage(required).find((food) => food.madeFrom)?.madeFrom
  const sourceFood = source ? findFoodByName(source) : undefined
  return (
    listLineage(required).includes(available) ||
    listLineage(available).some((food) => food === required || food === sourceFood)
  )
}

function suppliesMention(available: FoodMention, required: FoodMention): boolean {
  const availableFood = getExactFood(available)
  const requiredFood = getExactFood(required)
  if (availableFood) return requiredFood !== undefined && suppliesFood(availableFood, requiredFood)
  // A food outside the table is compared by its words.
  return available.tokens.every((token) => required.tokens.includes(token))
}

/** Compares the ingredient `name` with the foods that the user has. */
export function getIngredientStatus(
  name: string,
  availableMentions: readonly FoodMention[],
): IngredientStatus {
  const { mentions, requiresAll } = getFoodName(name)
  const isSatisfied = (predicate: (mention: FoodMention) => boolean): boolean =>
    requiresAll ? mentions.every(predicate) : mentions.some(predicate)
  const isAvailable = (mention: FoodMention): boolean =>
    isStaple(mention) || availableMentions.some((available) => suppliesMention(available, mention))

  if (isSatisfied(isStaple)) return "staple"
  return isSatisfied(isAvailable) ? "available" : "missing"
}
