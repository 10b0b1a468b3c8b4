import { findUnit } from "../amounts/units"

export const CUP_ML = findUnit("cup")?.ml ?? NaN

export const FOOD_TRAITS = [
  /** Cooks weigh it, and USDA measured the cup weight of this very food. */
  "weighed",
  /** A line without an amount is negligible, not unknown. */
  "seasoning",
  /** Assumed to be in every kitchen: salt, pepper, water and plain oil. */
  "staple",
  /** Canned in a liquid that is poured away. */
  "drained",
  /** A fat that is used for deep frying. */
  "frying",
] as const

export type FoodTrait = (typeof FOOD_TRAITS)[number]

export type Nutrients = [kcal: number, proteinG: number, carbsG: number, fatG: number]

export interface Food {
  /** Singular and in lower case. The first identifies the food; the others are its synonyms. */
  names: string[]
  /** The USDA SR28 food that supplies the figures: the same food, or else the closest one. */
  usdaId: string
  per100g: Nutrients
  /** Grams by unit id, or by "each", or by a cup with its preparation, as in "cup chopped". */
  portions: Partial<Record<string, number>>
  traits?: FoodTrait[]
  /** The more general food: cheddar is a kind of cheese. */
  kindOf?: string
  /** The food from which a cook obtains this one: lemon juice is made from lemon. */
  madeFrom?: string
  /** Bone, shell or rind, as a percentage of the purchased weight. */
  refusePercent?: number
}

export function hasTrait(food: Food, trait: FoodTrait): boolean {
  return food.traits?.includes(trait) ?? false
}
