import { findUnit, KITCHEN_FRACTIONS, type Unit } from "./units"

// Keyed by twenty-fourths, the common denominator of thirds and eighths.
const GLYPHS: Record<number, string> = {
  3: "⅛",
  6: "¼",
  8: "⅓",
  9: "⅜",
  12: "½",
  15: "⅝",
  16: "⅔",
  18: "¾",
  21: "⅞",
}
const MAX_VALUE_WITH_EIGHTHS = 3
const MIN_WHOLE_METRIC_VALUE = 20
// These have no smaller unit, so a part of one that is near no fraction is a decimal.
const DECIMAL_FALLBACK_UNIT_IDS = ["oz", "pint"]
const MAX_FRACTION_ERROR = 0.06

function roundMetric(value: number, unit: Unit): number {
  if (value >= MIN_WHOLE_METRIC_VALUE) return Math.round(value)
  if (value < 1) return Number(value.toPrecision(2))
  return Number(value.toFixed(unit.smallerUnitId ? 2 : 1))
}

function roundToFraction(value: number, unit: Unit | undefined): number {
  const whole = Math.floor(value)
  const unitFractions = (whole === 0 && unit?.fractionsBelowOne) || unit?.fractions
  const fractions =
    unitFractions && value < MAX_VALUE_WITH_EIGHTHS ? unitFractions : KITCHEN_FRACTIONS
  let nearest = Math.max(1, Math.round(value))
  for (const fraction of fractions) {
    if (Math.abs(whole + fraction - value) < Math.abs(nearest - value)) nearest = whole + fraction
  }
  return nearest
}

function needsDecimal(value: number, unit: Unit): boolean {
  if (unit.isMetric) return true
  return (
    DECIMAL_FALLBACK_UNIT_IDS.includes(unit.id) &&
    Math.abs(roundToFraction(value, unit) / value - 1) > MAX_FRACTION_ERROR
  )
}

/** The measurable number of `unit` that is nearest to the positive `value`. It is never 0. */
export function roundQuantity(value: number, unit: Unit | undefined): number {
  return unit && needsDecimal(value, unit) ? roundMetric(value, unit) : roundToFraction(value, unit)
}

/** Writes `value` as a cook would for `unitId`: "1½" or "125". The unit's name is not included. */
export function formatQuantity(value: number, unitId?: string): string {
  const unit = findUnit(unitId)
  if (unit && needsDecimal(value, unit)) return String(roundMetric(value, unit))
  // The unit cannot change here, so every fraction of it is allowed.
  const rounded = roundToFraction(value, unit && { ...unit, fractionsBelowOne: undefined })
  return `${Math.floor(rounded) || ""}${GLYPHS[Math.round((rounded % 1) * 24)] ?? ""}`
}
