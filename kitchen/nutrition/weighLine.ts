import { type Unit, findUnit } from "../amounts/units"
import { CUP_ML, type Food, hasTrait } from "./food"
import { listStatedSizes } from "./listStatedSizes"
import type { MatchedLine } from "./matchLine"

/** USDA's can of chickpeas drains to about this share of its labeled weight. */
const DRAINED_SHARE = 0.6

// Approximate volumes of informal measures, for foods without a weight of their own for them.
const INFORMAL_VOLUMES_ML: Partial<Record<string, number>> = {
  drop: 0.05,
  pinch: 0.3,
  dash: 0.6,
  sprinkle: 2.5,
  sprig: 2.5,
  leaf: 1,
  squeeze: 5,
  drizzle: 10,
  dessertspoon: 10,
  splash: 15,
  glug: 15,
  knob: 15,
  spoonful: 15,
  dollop: 30,
  shot: 44,
  scoop: 60,
  handful: 120,
  glass: 240,
  bunch: 480,
}

// These hold many items, so one item's weight says nothing about them.
const MULTIPLE_ITEM_UNITS = new Set(["bundle", "rack", "slab"])
/** An item above this weight is cut into slices or pieces, and is sold one to a package. */
const LARGE_ITEM_GRAMS = 90
const SLICES_PER_LARGE_ITEM = 8

const SIZE_FACTORS: [pattern: RegExp, factor: number][] = [
  [/\b(mini|miniature)\b/i, 0.4],
  [/\bsmall\b/i, 0.7],
  [/\b(large|big|jumbo)\b/i, 1.35],
]

/** A cup of "chopped walnuts" is measured after chopping, and one of "walnuts, chopped" before. */
export function getCupGrams({
  food: { portions },
  leadingTokens,
}: MatchedLine): number | undefined {
  return leadingTokens.map((token) => portions[`cup ${token}`]).find(Boolean) ?? portions.cup
}

function weighVolume(line: MatchedLine, ml: number): number | undefined {
  const cupGrams = getCupGrams(line)
  return cupGrams && (ml / CUP_ML) * cupGrams
}

function getEdibleShare({ food, raw, name }: MatchedLine): number {
  if (/\b(bones|carcass)$/i.test(name)) return 0
  if (hasTrait(food, "drained") && /\b(cans?|tins?|jars?)\b/i.test(raw)) return DRAINED_SHARE
  const isTrimmed = /\b(boneless|boned|fillets?|meat|shelled|shucked|flesh|cubes)\b/i.test(raw)
  return isTrimmed ? 1 : 1 - (food.refusePercent ?? 0) / 100
}

function weighMeasure(line: MatchedLine, quantity: number, unit: Unit): number | undefined {
  if (unit.grams) return quantity * unit.grams * getEdibleShare(line)
  return unit.ml && weighVolume(line, quantity * unit.ml)
}

function weighStatedSize(line: MatchedLine, kind: Unit["kind"]): number | undefined {
  const size = listStatedSizes(line.raw).find(({ unit }) => unit?.kind === kind)
  return size?.unit && weighMeasure(line, size.value, size.unit)
}

function getContainerGrams({ portions }: Food, unit: Unit): number | undefined {
  const { each = 0 } = portions
  const isSoldSingly = each > LARGE_ITEM_GRAMS
  return (
    portions[unit.id] ??
    portions.package ??
    portions.can ??
    portions.jar ??
    (isSoldSingly ? each : undefined)
  )
}

function getPortionGrams(line: MatchedLine, unit: Unit | undefined): number | undefined {
  const { portions } = line.food
  if (!unit) return (/\bslices?$/i.test(line.name) && portions.slice) || portions.each
  if (unit.kind === "container") {
    const grams = getContainerGrams(line.food, unit)
    return grams && grams * getEdibleShare(line)
  }
  if (portions[unit.id]) return portions[unit.id]
  const informalMl = INFORMAL_VOLUMES_ML[unit.id]
  if (informalMl) return weighVolume(line, informalMl)
  if (!portions.each || MULTIPLE_ITEM_UNITS.has(unit.id)) return undefined
  const isCut = /^(slice|wedge|strip|chunk|cube)$/.test(unit.id) && portions.each > LARGE_ITEM_GRAMS
  return isCut ? portions.each / SLICES_PER_LARGE_ITEM : portions.each
}

function getSizeFactor({ food, raw }: MatchedLine): number {
  // The table's egg is already the large one, and the grades differ by only a tenth.
  if (/\begg\b/.test(food.names[0])) return 1
  const [description] = raw.split(/\b(?:cut|into|or)\b/i)
  return SIZE_FACTORS.find(([pattern]) => pattern.test(description))?.[1] ?? 1
}

function weighCount(line: MatchedLine, count: number, unit: Unit | undefined): number | undefined {
  const portionGrams = getPortionGrams(line, unit)
  const statedGrams = weighStatedSize(line, "weight") ?? weighStatedSize(line, "volume")
  if (!statedGrams) return portionGrams && count * portionGrams * getSizeFactor(line)
  if (/\btotal\b/i.test(line.raw)) return statedGrams
  if (unit?.kind === "container" || /\beach\b|\d-(ounce|oz|pound|lb)/i.test(line.raw)) {
    return count * statedGrams
  }
  // "4 fillets (150 g)" gives one item's weight and "4 carrots (250 g)" gives the total. The
  // reading that is closer to the usual portion, as a ratio, is taken.
  const isPerItem = count > 1 && statedGrams < (portionGrams ?? 0) * Math.sqrt(count)
  return isPerItem ? count * statedGrams : statedGrams
}

/** The edible grams of a line, by the low end of a range. Undefined where they are unknown. */
export function weighLine(line: MatchedLine): number | undefined {
  const unit = findUnit(line.unit)
  const quantity = line.quantity ?? (unit ? 1 : undefined)
  if (quantity === undefined) return undefined
  if (unit?.kind === "weight") return weighMeasure(line, quantity, unit)
  if (unit?.kind !== "volume") return weighCount(line, quantity, unit)
  return weighStatedSize(line, "weight") ?? weighMeasure(line, quantity, unit)
}
