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
  /** The unit to step down to where no fraction of this one is close. */
  smallerUnitId?: string
}

export const KITCHEN_FRACTIONS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4]
const SPOON_FRACTIONS = [1 / 8, ...KITCHEN_FRACTIONS]
const QUARTERS = [1 / 4, 1 / 2, 3 / 4]

interface MeasureDefinition {
  /** The key in parse-ingredient's table, which supplies the size and the usual spellings. */
  key: string
  extraSpellings?: string
  /** Absent for metric units. */
  fractions?: readonly number[]
  smallerUnitId?: string
}

const MEASURES: Record<string, MeasureDefinition> = {
  tsp: { key: "teaspoon", extraSpellings: "ts tspn teasp", fractions: SPOON_FRACTIONS },
  tbsp: {
    key: "tablespoon",
    extraSpellings: "tb tbl tblsp tbspn tblspn",
    fractions: [1 / 2],
    smallerUnitId: "tsp",
  },
  cup: {
    key: "cup",
    extraSpellings: "cupful",
    fractions: KITCHEN_FRACTIONS,
    smallerUnitId: "tbsp",
  },
  "fl oz": { key: "fluid ounce", fractions: QUARTERS, smallerUnitId: "tbsp" },
  pint: { key: "pint", fractions: KITCHEN_FRACTIONS, smallerUnitId: "cup" },
  quart: { key: "quart", fractions: KITCHEN_FRACTIONS, smallerUnitId: "cup" },
  gallon: { key: "gallon", fractions: KITCHEN_FRACTIONS, smallerUnitId: "cup" },
  oz: { key: "ounce", fractions: [1 / 8, ...QUARTERS], smallerUnitId: "g" },
  lb: { key: "pound", fractions: KITCHEN_FRACTIONS, smallerUnitId: "oz" },
  ml: { key: "milliliter", extraSpellings: "millilitre cc" },
  dl: { key: "deciliter", extraSpellings: "decilitre", smallerUnitId: "ml" },
  l: { key: "liter", extraSpellings: "litre ltr lt", smallerUnitId: "ml" },
  mg: { key: "milligram" },
  g: { key: "gram", extraSpellings: "gr gm gramme" },
  kg: { key: "kilogram", extraSpellings: "kilo kilogramme", smallerUnitId: "g" },
}

// Each entry is a unit's id, then its other spellings after a slash.
const CONTAINERS = `bag bar block bottle box can carton container envelope jar pack package/pkg
  packet/pkt pot pouch punnet sachet sleeve tin tub tube`
const PORTIONS = `ball bulb bunch bundle chunk clove cube dash dessertspoon/dsp/dstspn dollop drizzle
  drop ear glass glug handful head knob leaf link loaf piece/pc pinch rack rasher rib scoop sheet
  shot slab slice splash spoonful sprig sprinkle squeeze stalk stem stick strip wedge`

const unitsBySpelling = new Map<string, Unit>()

function registerUnit(unit: Unit, spellings: string[]): void {
  for (const spelling of [unit.id, ...spellings]) {
    const key = spelling.toLowerCase().replace(/\.$/, "")
    unitsBySpelling.set(key, unit)
    if (key.length > 1) unitsBySpelling.set(pluralize(key), unit)
  }
}

for (const [id, { key, extraSpellings, fractions, smallerUnitId }] of Object.entries(MEASURES)) {
  const { type, short, alternates = [], conversionFactor } = unitsOfMeasure[key]
  const size = typeof conversionFactor === "number" ? conversionFactor : conversionFactor?.us
  const unit = { id, isMetric: !fractions, fractions: fractions ?? [], smallerUnitId }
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
    registerUnit({ id, kind, isMetric: false, fractions: KITCHEN_FRACTIONS }, spellings)
  }
}

/** Looks a unit up by its id or any spelling. Case matters only for "T" (tbsp) and "t" (tsp). */
export function findUnit(spelling: string | undefined): Unit | undefined {
  if (spelling === undefined) return undefined
  return unitsBySpelling.get(spelling === "t" ? "tsp" : spelling.toLowerCase())
}
