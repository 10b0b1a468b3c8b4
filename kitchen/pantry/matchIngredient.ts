import { type Food, hasTrait } from "../nutrition/food"
import { listLineage } from "../nutrition/foodTable"
import { type FoodMention, type FoodName, parseFoodName } from "../nutrition/parseFoodName"

function getExactFood({ food, isExact }: FoodMention): Food | undefined {
  return isExact ? food : undefined
}

function isStaple(mention: FoodMention): boolean {
  const food = getExactFood(mention)
  return food !== undefined && hasTrait(food, "staple")
}

function isSatisfied(name: FoodName, predicate: (mention: FoodMention) => boolean): boolean {
  return name.requiresAll ? name.mentions.every(predicate) : name.mentions.some(predicate)
}

export function isStapleName(name: FoodName): boolean {
  return isSatisfied(name, isStaple)
}

/**
 * Returns a test of whether `pantryItems` supply an ingredient. "Cheese" supplies cheddar,
 * "cheddar" supplies cheese and "eggs" supply yolks, but cheddar does not supply feta.
 */
export function createPantryMatcher(pantryItems: readonly string[]): (name: FoodName) => boolean {
  const mentions = pantryItems.flatMap((item) => parseFoodName(item).mentions)
  const unknownMentions = mentions.filter((mention) => !getExactFood(mention))
  const foods = new Set(mentions.flatMap((mention) => getExactFood(mention) ?? []))
  const lineageNames = new Set<string | undefined>(
    [...foods].flatMap(listLineage).map((food) => food.names[0]),
  )

  function isAvailable(required: FoodMention): boolean {
    const food = getExactFood(required)
    const isKnownFoodAvailable =
      food !== undefined &&
      (lineageNames.has(food.names[0]) ||
        listLineage(food).some((kind) => foods.has(kind) || lineageNames.has(kind.madeFrom)))
    return (
      isKnownFoodAvailable ||
      isStaple(required) ||
      // A food outside the table is compared by its words.
      unknownMentions.some(({ tokens }) => tokens.every((token) => required.tokens.includes(token)))
    )
  }

  return (name) => isSatisfied(name, isAvailable)
}
