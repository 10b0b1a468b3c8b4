import { readFileSync, readdirSync } from "node:fs"
import Papa from "papaparse"
import { findUnit } from "@/kitchen/amounts/units"
import { CUP_ML, FOOD_TRAITS, type Food, type Nutrients } from "@/kitchen/nutrition/food"
import { resolveFromRoot } from "../support/paths"
import { type UsdaFood, deriveCupGrams, readUsdaFoods } from "./readUsdaFoods"

/** A row of the curated list. README.md in this directory describes the columns. */
type CuratedRow = Record<"usdaId" | "names" | "kindOf" | "madeFrom" | "portions" | "traits", string>

type UsdaFoodGetter = (usdaId: string) => UsdaFood

const PROTEIN_INDEX = 1
const CURATED_DIRECTORY = "scripts/nutrients/foods"
const SOURCE =
  "US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. " +
  "USDA National Nutrient Database for Standard Reference, Release 28 (2015)."

function readCuratedRows(): CuratedRow[] {
  return readdirSync(resolveFromRoot(CURATED_DIRECTORY))
    .sort()
    .map((fileName) => readFileSync(resolveFromRoot(CURATED_DIRECTORY, fileName), "utf8"))
    .flatMap((text) => Papa.parse<CuratedRow>(text, { header: true, skipEmptyLines: true }).data)
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10
}

/** `size` is a USDA weight in grams ("113") or a customary size with its unit ("15 oz"). */
function convertToGrams(size: string, cupGrams = NaN): number {
  const [quantity, unitId = "g"] = size.split(" ")
  const unit = findUnit(unitId)
  const grams = Number(quantity) * (unit?.grams ?? ((unit?.ml ?? NaN) / CUP_ML) * cupGrams)
  if (!(grams > 0)) throw new Error(`Cannot convert the portion size "${size}" to grams`)
  return grams
}

function buildPortions(row: CuratedRow, usdaFood: UsdaFood): Food["portions"] {
  const entries = row.portions ? row.portions.split("; ").map((entry) => entry.split(": ")) : []
  const sizes: Record<string, string> = Object.fromEntries(entries)
  const cupGrams = sizes.cup ? convertToGrams(sizes.cup) : deriveCupGrams(usdaFood)
  const portions: Food["portions"] = cupGrams ? { cup: roundToTenth(cupGrams) } : {}
  for (const [name, size] of entries) portions[name] = roundToTenth(convertToGrams(size, cupGrams))
  return portions
}

function getRefusePercent(row: CuratedRow, usdaFood: UsdaFood): number | undefined {
  const match = /\brefuse(?:=(\d+))?/.exec(row.traits)
  return match ? Number(match[1] ?? usdaFood.refusePercent) : undefined
}

/** Roasting keeps the protein, so the cooked figures at the raw protein content omit the drippings. */
function getNutrients(row: CuratedRow, getUsdaFood: UsdaFoodGetter): Nutrients {
  const raw = getUsdaFood(row.usdaId).per100g
  const cookedId = /\brendered=(\d+)/.exec(row.traits)?.[1]
  const eaten = cookedId ? getUsdaFood(cookedId).per100g : raw
  const factor = cookedId ? raw[PROTEIN_INDEX] / eaten[PROTEIN_INDEX] : 1
  return eaten.map((value) => roundToTenth(value * factor)) as Nutrients
}

function buildFoods(row: CuratedRow, getUsdaFood: UsdaFoodGetter): Food[] {
  const usdaFood = getUsdaFood(row.usdaId)
  const varieties = row.names.split(" / ").map((variety) => variety.split(" = "))
  const traits = FOOD_TRAITS.filter((trait) => row.traits.split(" ").includes(trait))
  return varieties.map((names, index) => ({
    names,
    usdaId: row.usdaId,
    per100g: getNutrients(row, getUsdaFood),
    portions: buildPortions(row, usdaFood),
    traits: traits.length > 0 ? traits : undefined,
    kindOf: index > 0 ? varieties[0][0] : row.kindOf || undefined,
    madeFrom: row.madeFrom || undefined,
    refusePercent: getRefusePercent(row, usdaFood),
  }))
}

/** Joins the curated list with the USDA figures. */
export function buildFoodTable(): { source: string; foods: Food[] } {
  const usdaFoods = readUsdaFoods()
  function getUsdaFood(usdaId: string): UsdaFood {
    const usdaFood = usdaFoods.get(usdaId)
    if (!usdaFood) throw new Error(`Unknown usdaId "${usdaId}"`)
    return usdaFood
  }
  const foods = readCuratedRows().flatMap((row) => buildFoods(row, getUsdaFood))
  return { source: SOURCE, foods }
}
