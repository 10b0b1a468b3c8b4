import { roundQuantity } from "./formatQuantity"
import { convertQuantity, findUnit, type Unit } from "./units"

/** A measurable number of one unit. A count has no unit. */
export interface UnitQuantity {
  value: number
  unit: Unit | undefined
}

/** An amount that may need a second, smaller unit: "1 cup plus 2 tbsp". */
export interface FittedQuantity extends UnitQuantity {
  remainder?: UnitQuantity
}

/** A rounded amount within this share of the true one keeps its unit. */
const VOLUME_TOLERANCE = 0.04
const WEIGHT_TOLERANCE = 0.01
/** Each is a sixteenth of the larger unit, so a remainder in halves is close enough. */
const HALF_STEP_UNIT_IDS = ["tbsp", "oz"]
// Halfway between a sixteenth of a teaspoon, which is a pinch, and an eighth.
const MAX_PINCH_TEASPOONS = 3 / 32

/** The text before a remainder: "1 lb 2 oz", but "1 cup plus 2 tbsp". */
export function getRemainderPrefix({ unit }: UnitQuantity): string {
  return unit?.kind === "weight" ? " " : " plus "
}

function splitRemainder(value: number, unit: Unit, smallerUnit: Unit): FittedQuantity {
  const whole = Math.floor(value)
  const fractions = unit.id === "cup" ? [1 / 4, 1 / 2, 3 / 4] : []
  const mainValue = whole + Math.max(0, ...fractions.filter((fraction) => whole + fraction < value))
  const remainder = convertQuantity(value - mainValue, unit, smallerUnit) ?? 0
  const roundedRemainder = HALF_STEP_UNIT_IDS.includes(smallerUnit.id)
    ? Math.max(1, Math.round(remainder * 2)) / 2
    : roundQuantity(remainder, smallerUnit)
  return { value: mainValue, unit, remainder: { value: roundedRemainder, unit: smallerUnit } }
}

/** Rounds `value` to what a cook can measure, in a smaller unit where that is closer. */
export function fitToUnits(value: number, unit: Unit | undefined): FittedQuantity {
  if (unit?.id === "tsp" && value < MAX_PINCH_TEASPOONS)
    return { value: 1, unit: findUnit("pinch") }
  const rounded = { value: roundQuantity(value, unit), unit }
  const smallerUnit = findUnit(unit?.smallerUnitId)
  const smallerValue = convertQuantity(value, unit, smallerUnit)
  if (!unit || !smallerUnit || !smallerValue) return rounded
  const tolerance = unit.kind === "weight" ? WEIGHT_TOLERANCE : VOLUME_TOLERANCE
  const keepsUnit = unit.isMetric ? value >= 1 : Math.abs(rounded.value / value - 1) <= tolerance
  if (keepsUnit) return rounded
  return value < 1
    ? fitToUnits(smallerValue, smallerUnit)
    : splitRemainder(value, unit, smallerUnit)
}
