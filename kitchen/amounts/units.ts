import { unitsOfMeasure } from "parse-ingredient"
import pluralize from "pluralize"

export interface Unit {
  /** The canonical, singular name, as in `ParsedLine.unit`. */
  id: string
  /** A container is sold in a fixed size. A portion is any other counted unit, such as a clove. */
  kind: "volume" | "weight" | "container" | "portion"
  /** The size of a volume unit. Cups, pints and spoons are the US ones. */
  ml?: number
  /** The size of a weight unit. */
  grams?: number
  /** Metric amounts are written as decimals, and all others with `fractions`. */
  isMetric: boolean
  /** The fractions of this unit that a cook can measure. */
  fractions: readonly number[]
  /** Replaces `fractions` below one unit, where the smaller unit measures the others better. */
  fractionsBelowOne?: readonly number[]
  /** The unit to step down to where no fraction of this one is close. */
  smallerUnitId?: string
}

export const KITCHEN_FRACTIONS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4]
const FINE_FRACTIONS = [...KITCHEN_FRACTIONS, 1 / 8, 3 / 8, 5 / 8, 7 / 8]

interface MeasureDefinition extends Pick<Unit, "fractionsBelowOne" | "smallerUnitId"> {
  /** The key in parse-ingredient's table, which supplies the size and the usual spellings. */
  key: string
  extraSpellings?: string
  /** Absent for metric units. */
  fractions?: readonly number[]
}

const MEASURES: Record<string, MeasureDefinition> = {
  tsp: { key: "teaspoon", extraSpellings: "ts tspn teasp tl tsk", fractions: FINE_FRACTIONS },
  tbsp: {
    key: "tablespoon",
    extraSpellings: "tb tbl tblsp tbspn tblspn el msk spsk ss",
    fractions: FINE_FRACTIONS,
    fractionsBelowOne: [1 / 2],
    smallerUnitId: "tsp",
  },
  cup: {
    key: "cup",
    extraSpellings: "cupful",
    fractions: KITCHEN_FRACTIONS,
    smallerUnitId: "tbsp",
  },
  "fl oz": { key: "fluid ounce", fractions: FINE_FRACTIONS, smallerUnitId: "tsp" },
  // A British pint is a fifth larger than a US one, so these three never step down to cups.
  pint: { key: "pint", fractions: FINE_FRACTIONS },
  quart: { key: "quart", fractions: FINE_FRACTIONS, smallerUnitId: "pint" },
  gallon: { key: "gallon", fractions: KITCHEN_FRACTIONS, smallerUnitId: "pint" },
  oz: { key: "ounce", fractions: FINE_FRACTIONS },
  lb: { key: "pound", fractions: KITCHEN_FRACTIONS, smallerUnitId: "oz" },
  ml: { key: "milliliter", extraSpellings: "millilitre cc" },
  dl: { key: "deciliter", extraSpellings: "decilitre", smallerUnitId: "ml" },
  l: { key: "liter", extraSpellings: "litre ltr lt", smallerUnitId: "ml" },
  mg: { key: "milligram" },
  g: { key: "gram", extraSpellings: "gr gm gramme" },
  kg: { key: "kilogram", extraSpellings: "kilo kilogramme", smallerUnitId: "g" },
}

// Each entry is a unit's id, then its other spellings after a slash.
const CONTAINERS = `bag bar block bottle box brick can carton container envelope/env jar loaf pack package/pkg
  packet/pkt pot pouch punnet sachet sleeve tin tub tube`
const PORTIONS = `ball bulb bunch bundle chunk clove cube dash dessertspoon/dsp/dstspn dollop dozen/doz drizzle
  drop ear glass glug handful head knob leaf link piece/pc pinch rack rasher rib scoop sheet
  shot slab slice splash spoonful sprig sprinkle square/sq squeeze stalk stem stick strip thumb wedge`

const unitsBySpelling = new Map<string, Unit>()

function getSpellingKey(spelling: string): string {
  const key = spelling.toLowerCase()
  return key.startsWith("fl") ? key.replace(/[ .-]/g, "") : key
}

function registerUnit(unit: Unit, spellings: string[]): void {
  for (const spelling of [unit.id, ...spellings]) {
    const key = getSpellingKey(spelling)
    unitsBySpelling.set(key, unit)
    if (key.length > 1) unitsBySpelling.set(pluralize(key), unit)
  }
}

for (const [id, { key, extraSpellings, fractions, ...policy }] of Object.entries(MEASURES)) {
  const { type, short, alternates = [], conversionFactor } = unitsOfMeasure[key]
  const size = typeof conversionFactor === "number" ? conversionFactor : conversionFactor?.us
  const unit = { id, isMetric: !fractions, fractions: fractions ?? [], ...policy }
  registerUnit(
    type === "mass"
      ? { ...unit, kind: "weight", grams: size }
      : { ...unit, kind: "volume", ml: size },
    [key, short, ...alternates, ...(extraSpellings?.split(" ") ?? [])],
  )
}
registerUnit(
  { id: "cl", kind: "volume", ml: 10, isMetric: true, fractions: [], smallerUnitId: "ml" },
  ["centiliter", "centilitre"],
)
for (const [kind, entries] of [
  ["container", CONTAINERS],
  ["portion", PORTIONS],
] as const) {
  for (const entry of entries.split(/\s+/)) {
    const [id, ...spellings] = entry.split("/")
    // A stick of butter is marked in eighths.
    const fractions = id === "stick" ? FINE_FRACTIONS : KITCHEN_FRACTIONS
    registerUnit({ id, kind, isMetric: false, fractions }, spellings)
  }
}

/** Looks a unit up by its id or any spelling. Case matters only for "T" (tbsp) and "t" (tsp). */
export function findUnit(spelling: string | undefined): Unit | undefined {
  if (spelling === undefined) return undefined
  return unitsBySpelling.get(spelling === "t" ? "tsp" : getSpellingKey(spelling))
}

/** The size of a weight in grams or of a volume in ml. Counted units have none. */
export function getUnitSize(unit: Unit | undefined): number | undefined {
  return unit?.grams ?? unit?.ml
}

/** `value` in `sourceUnit` as a number of `targetUnit`, where both are weights or both volumes. */
export function convertQuantity(
  value: number,
  sourceUnit: Unit | undefined,
  targetUnit: Unit | undefined,
): number | undefined {
  const sourceSize = getUnitSize(sourceUnit)
  const targetSize = getUnitSize(targetUnit)
  if (!sourceSize || !targetSize || sourceUnit?.kind !== targetUnit?.kind) return undefined
  // The sizes have eight significant digits, so a cup is not exactly 16 tbsp without rounding.
  return Number(((value * sourceSize) / targetSize).toPrecision(6))
}
