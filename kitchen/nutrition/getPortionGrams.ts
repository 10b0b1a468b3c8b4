import { type Unit, findUnit } from "../amounts/units"
import type { Food } from "./food"
import type { MatchedLine } from "./matchLine"
import { createTokenSet, tokenizeFoodText } from "./tokenizeFoodText"
import { weighVolume } from "./weighVolume"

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
const SLICE_NOUNS = createTokenSet("slice wedge ring round segment")
const BITE_NOUNS = createTokenSet("strip chunk cube floret spear stem pearl")
const MAX_BITE_GRAMS = 20
/** An item above this weight, such as a bird or a joint, is divided into servings. */
const SHARED_ITEM_GRAMS = 400
const CUT_NOUNS = createTokenSet("steak chop cutlet fillet medallion breast leg thigh")
const PIECE_NOUNS = createTokenSet("piece part portion")
/** A customary serving of meat, 5 oz. */
const SERVING_GRAMS = 142

const SIZE_FACTORS: [pattern: RegExp, factor: number][] = [
  [/\bbaby\b/i, 0.25],
  [/\b(mini|miniature|tiny|very small)\b/i, 0.4],
  [/\bsmall\b/i, 0.7],
  [/\b(large|big|jumbo)\b/i, 1.35],
]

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

/** The noun after the food's name, which is what "4 lettuce leaves" counts. Otherwise "". */
function findCountedNoun({ food, mentions }: MatchedLine): string {
  const noun = mentions[0].tokens.at(-1) ?? ""
  const namesPart =
    findUnit(noun) ||
    [SLICE_NOUNS, BITE_NOUNS, CUT_NOUNS, PIECE_NOUNS].some((nouns) => nouns.has(noun))
  return namesPart && !food.names.flatMap(tokenizeFoodText).includes(noun) ? noun : ""
}

/** The weight of one `noun` of the line's food. Any noun that names no part means a whole item. */
function getItemGrams(line: MatchedLine, noun: string): number | undefined {
  const { food, quantity = 1 } = line
  const { each, slice, [noun]: nounGrams } = food.portions
  if (nounGrams) return nounGrams
  const informalMl = INFORMAL_VOLUMES_ML[noun]
  if (informalMl) return weighVolume(line, informalMl)
  if (!each) return CUT_NOUNS.has(noun) ? SERVING_GRAMS : undefined
  if (MULTIPLE_ITEM_UNITS.has(noun)) return undefined
  if (each <= LARGE_ITEM_GRAMS) return each
  if (SLICE_NOUNS.has(noun)) return slice ?? each / SLICES_PER_LARGE_ITEM
  if (BITE_NOUNS.has(noun)) return Math.min(each / SLICES_PER_LARGE_ITEM, MAX_BITE_GRAMS)
  const isServing =
    each > SHARED_ITEM_GRAMS && quantity > 1 && (CUT_NOUNS.has(noun) || PIECE_NOUNS.has(noun))
  return isServing ? SERVING_GRAMS : each
}

function getSizeFactor({ food, raw }: MatchedLine): number {
  // The table's egg is already the large one, and the grades differ by only a tenth.
  if (/\begg\b/.test(food.names[0])) return 1
  const [description] = raw.split(/\b(?:cut|into|or)\b/i)
  // The weight of a "baby carrot" includes its size.
  const isResized = (pattern: RegExp): boolean =>
    pattern.test(description) && !pattern.test(food.names.join())
  return SIZE_FACTORS.find(([pattern]) => isResized(pattern))?.[1] ?? 1
}

/** The usual weight of one of the things that `line` counts: an item, a part of one or a container. */
export function getPortionGrams(line: MatchedLine, unit: Unit | undefined): number | undefined {
  const diameter = /\b(\d{1,2})[ -]?(?:inch|["”])/i.exec(line.raw)?.[1]
  const diameterGrams = diameter && line.food.portions[`${diameter} inch`]
  if (diameterGrams && !unit) return diameterGrams
  const grams =
    unit?.kind === "container"
      ? getContainerGrams(line.food, unit)
      : getItemGrams(line, unit?.id ?? findCountedNoun(line))
  return grams && grams * getSizeFactor(line)
}
