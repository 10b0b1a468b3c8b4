import { findUnit, KITCHEN_FRACTIONS } from "./units"

const GLYPHS = new Map([
  [1 / 8, "⅛"],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [1 / 2, "½"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
])

/** Writes `value` as a cook would for `unitId`: "1½" or "125". The unit's name is not included. */
export function formatQuantity(value: number, unitId?: string): string {
  const unit = findUnit(unitId)
  if (unit?.isMetric) return String(value >= 10 ? Math.round(value) : Number(value.toPrecision(2)))
  const whole = Math.floor(value)
  const fraction = [...(whole ? [0] : []), ...(unit?.fractions ?? KITCHEN_FRACTIONS), 1].reduce(
    (best, next) => (Math.abs(whole + next - value) < Math.abs(whole + best - value) ? next : best),
  )
  return `${Math.floor(whole + fraction) || ""}${GLYPHS.get(fraction) ?? ""}`
}
