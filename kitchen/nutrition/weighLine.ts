import { type Unit, findUnit } from "../amounts/units"
import { hasTrait } from "./food"
import { getPortionGrams } from "./getPortionGrams"
import { listStatedSizes } from "./listStatedSizes"
import type { MatchedLine } from "./matchLine"
import { weighVolume } from "./weighVolume"

/** USDA's can of chickpeas drains to about this share of its labeled weight. */
const DRAINED_SHARE = 0.6

// After the name these introduce another food or a source: "1 egg, beaten with 1 tbsp milk".
const OTHER_AMOUNT_PATTERN =
  /(?:\b(?:or|plus|with|from|in)|\+) (?:about |use |an? |one )?\(?[\d¼-¾⅐-⅞]/i
const ITEM_SIZE_PATTERN = /\beach\b|^\S{1,3} ?[x×] ?\d/i
// One item that is given by its diameter alone: "9-inch pie crust".
const UNCOUNTED_ITEM_PATTERN = /^\d+[ -]?(?:inch|cm|["”]).{0,40}\b(?:crust|shell|case|base|cake)\b/i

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

function removeOtherAmounts({ raw, name }: MatchedLine): string {
  const nameIndex = Math.max(raw.indexOf(name.split(" ")[0]), 0)
  return raw.slice(0, nameIndex) + raw.slice(nameIndex).split(OTHER_AMOUNT_PATTERN)[0]
}

function weighStatedSize(line: MatchedLine, kind: Unit["kind"]): number | undefined {
  const size = listStatedSizes(removeOtherAmounts(line)).find(({ unit }) => unit?.kind === kind)
  return size?.unit && weighMeasure(line, size.value, size.unit)
}

function weighCount(line: MatchedLine, count: number, unit: Unit | undefined): number | undefined {
  const portionGrams = getPortionGrams(line, unit)
  const statedGrams = weighStatedSize(line, "weight") ?? weighStatedSize(line, "volume")
  if (!statedGrams) {
    const edibleShare = unit?.kind === "container" ? getEdibleShare(line) : 1
    return portionGrams && count * portionGrams * edibleShare
  }
  if (ITEM_SIZE_PATTERN.test(line.raw)) return count * statedGrams
  if (/\btotal\b/i.test(line.raw)) return statedGrams
  if (unit?.kind === "container" || /\d-(ounce|oz|pound|lb)/i.test(line.raw)) {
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
  const quantity = line.quantity ?? (unit || UNCOUNTED_ITEM_PATTERN.test(line.raw) ? 1 : undefined)
  if (quantity === undefined) return undefined
  if (unit?.kind === "weight") return weighMeasure(line, quantity, unit)
  if (unit?.kind !== "volume") return weighCount(line, quantity, unit)
  return weighStatedSize(line, "weight") ?? weighMeasure(line, quantity, unit)
}
