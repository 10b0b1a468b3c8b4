export const MAX_TITLE_LENGTH = 120
export const MAX_INGREDIENT_COUNT = 100
export const MAX_STEP_COUNT = 60
export const MIN_SERVINGS = 1
export const MAX_SERVINGS = 50

export function isValidServings(value: unknown): value is number {
  return Number.isInteger(value) && Number(value) >= MIN_SERVINGS && Number(value) <= MAX_SERVINGS
}

/** All of a recipe's text. It keeps a record, with earlier versions, under Android's 2 MB read limit. */
export const MAX_RECIPE_TEXT_LENGTH = 100_000
