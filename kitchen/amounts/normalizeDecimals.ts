import { formatQuantity, roundQuantity } from "./formatQuantity"
import { findUnit } from "./units"

// Four or more decimal places, or a third cut to three. The lookahead captures the unit.
const MACHINE_DECIMAL_PATTERN =
  /(^|[^\d.])(\d{0,5}\.(?:\d{4,20}|333|66[67]))(?![\d.])(?=\s?([a-z]{0,12}))/gi
const MAX_FRACTION_ERROR = 0.002

function formatDecimal(value: number, unitSpelling: string): string {
  if (value === 0) return "0"
  if (findUnit(unitSpelling)?.isMetric) return formatQuantity(value, unitSpelling)
  // Teaspoons have every fraction that any unit has.
  const isFraction = Math.abs(roundQuantity(value, findUnit("tsp")) - value) < MAX_FRACTION_ERROR
  return isFraction
    ? formatQuantity(value, "tsp")
    : String(Number(value < 1 ? value.toPrecision(2) : value.toFixed(2)))
}

/** Rewrites a website's floating-point amounts, such as "0.66666668653488 cup", as "⅔ cup". */
export function normalizeDecimals(line: string): string {
  return line.replace(
    MACHINE_DECIMAL_PATTERN,
    (_, prefix: string, decimal: string, unitSpelling: string) =>
      prefix + formatDecimal(Number(decimal), unitSpelling),
  )
}
