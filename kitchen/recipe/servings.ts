import { MAX_SERVINGS, MIN_SERVINGS } from "./limits"

/** Rounds away floating-point error. Half of an odd number of servings stays fractional. */
export function getScaledServings(baseServings: number, scaleFactor: number): number {
  return Math.round(baseServings * scaleFactor * 1000) / 1000
}

export function isScaleAllowed(baseServings: number | undefined, scaleFactor: number): boolean {
  if (!baseServings) return true
  const servings = getScaledServings(baseServings, scaleFactor)
  return servings >= MIN_SERVINGS && servings <= MAX_SERVINGS
}

/** The scale factor for the next whole number of servings in `direction`. */
export function stepScaleFactor(
  baseServings: number,
  scaleFactor: number,
  direction: 1 | -1,
): number {
  const servings = getScaledServings(baseServings, scaleFactor)
  const nextServings = direction > 0 ? Math.floor(servings) + 1 : Math.ceil(servings) - 1
  return nextServings / baseServings
}
