import type { ParsedLine } from "../amounts/parseLine"
import { findUnit } from "../amounts/units"
import { ADJECTIVES } from "../amounts/vocabulary"
import { type Food, hasTrait } from "./food"
import { type FoodSpan, findFoodByName, findFoodEndingAt, listLineage } from "./foodTable"
import { createTokenSet, tokenizeFoodText } from "./tokenizeFoodText"

/** One food that an ingredient name mentions. */
export interface FoodMention {
  tokens: string[]
  /** The closest food in the table. */
  food?: Food
  /** False where `food` is absent or only similar: "garlic butter" is not butter. */
  isExact: boolean
  /** The tokens outside the name of `food`. */
  modifiers: string[]
}

export interface FoodName {
  mentions: FoodMention[]
  /** True for "sugar and cinnamon", false for "butter or margarine". */
  requiresAll: boolean
}

const CLAUSE_BOUNDARIES = createTokenSet(
  ", ; : ( ) * you in on with for from plus such like to at if",
)
const CONJUNCTIONS = createTokenSet("or and")

// After another food these name only its form: "garlic cloves", "salmon steak", "ricotta cheese".
const FORM_HEADS = createTokenSet(
  "berry cheese clove crumb fruit green herb mince noodle nut pepper rib seed spice steak",
)

// After another food these name a different product: "cashew butter", "coconut flour".
const PRODUCT_HEADS = createTokenSet("butter bread cream flour milk oil salt sugar water")

// Words that can follow a food's name without turning it into another food.
const NEUTRAL_SUFFIXES = createTokenSet(`
  breast leg loin shoulder frond shred
  bean blend bone cap chop crown crumble crystal curl cut cutlet fillet flake flesh floret grain
  granule half heart joint kernel meat medallion part pod portion pulp quarter ring roast root round
  segment shaving shell spear strand tail thread tip top puree
  boneless skinless fresh frozen raw ripe whole plain cold warm hot large medium small fine thin
  thick beaten torn ground optional room temperature of choice your a an the only about each
`)

// These are neutral only after a seasoning: "cumin powder" is cumin, "shrimp paste" is not shrimp.
const SEASONING_SUFFIXES = createTokenSet("paste powder sauce")

function isNeutralSuffix(token: string, food: Food): boolean {
  if (SEASONING_SUFFIXES.has(token)) return hasTrait(food, "seasoning")
  return NEUTRAL_SUFFIXES.has(token) || /(ed|ly)$/.test(token) || findUnit(token) !== undefined
}

/** In an English compound the last noun names the food, so the search runs from the end. */
function findLastFood(tokens: readonly string[]): FoodSpan | undefined {
  for (let end = tokens.length; end > 0; end--) {
    const span = findFoodEndingAt(tokens, end)
    if (span) return span
  }
  return undefined
}

function createMention(tokens: string[]): FoodMention {
  const head = findLastFood(tokens)
  if (!head) return { tokens, isExact: false, modifiers: tokens }

  const previous = findFoodEndingAt(tokens, head.start)
  const headWord = head.end - head.start === 1 ? tokens[head.start] : ""
  const isPreviousMoreSpecific =
    previous && (FORM_HEADS.has(headWord) || listLineage(previous.food).includes(head.food))
  const { food, start } = isPreviousMoreSpecific ? previous : head
  const isOtherProduct = previous && !isPreviousMoreSpecific && PRODUCT_HEADS.has(headWord)
  const suffixes = tokens.slice(head.end)
  return {
    tokens,
    food,
    isExact: !isOtherProduct && suffixes.every((token) => isNeutralSuffix(token, food)),
    modifiers: tokens.slice(0, start).concat(suffixes),
  }
}

/** Splits at each of `separators` that is not inside a food's name, as in "half and half". */
function splitTokens(tokens: string[], separators: ReadonlySet<string>): string[][] {
  const parts: string[][] = []
  let partEnd = tokens.length
  for (let index = tokens.length - 1; index >= 0; index--) {
    if (separators.has(tokens[index])) {
      parts.push(tokens.slice(index + 1, partEnd))
      partEnd = index
    } else {
      index = findFoodEndingAt(tokens, index + 1)?.start ?? index
    }
  }
  parts.push(tokens.slice(0, partEnd))
  return parts.filter((part) => part.length > 0).reverse()
}

/** Completes "chicken" to "chicken stock" where `lastPart` is "vegetable stock". */
function completeSharedHead(part: string[], lastPart: string[]): string[] {
  for (let start = 1; start < lastPart.length; start++) {
    const completed = part.concat(lastPart.slice(start))
    const span = findLastFood(completed)
    if (span && span.start < part.length && span.end > part.length) return completed
  }
  return part
}

function listMentions(clause: string[]): FoodMention[] {
  const parts = splitTokens(clause, CONJUNCTIONS)
  const lastPart = parts[parts.length - 1]
  const mentions = parts.map((part) =>
    createMention(part === lastPart ? part : completeSharedHead(part, lastPart)),
  )
  // Two flavours of one food: "garlic and herb cream cheese".
  const lastMention = mentions[mentions.length - 1]
  const isFlavored =
    parts.length === 2 &&
    parts[0].length === 1 &&
    clause[1] === "and" &&
    findFoodEndingAt(lastMention.modifiers, 1)
  if (isFlavored) return [lastMention]
  // A part without a food is usually an adjective, as in "fresh or frozen peas".
  const knownMentions = mentions.filter((mention) => mention.food)
  return knownMentions.length > 0 ? knownMentions : mentions
}

/** Reads "cod, hake or haddock" as "cod or hake or haddock". */
function replaceListCommas(tokens: string[]): string[] {
  const lastOrIndex = tokens.lastIndexOf("or")
  return tokens.map((token, index) => (token === "," && index < lastOrIndex ? "or" : token))
}

/** The comma of "crisp, sweet apples" ends no clause. */
function removeAdjectiveCommas(tokens: string[]): string[] {
  return tokens.filter(
    (token, index) =>
      token !== "," || !ADJECTIVES.has(tokens[index - 1]) || !ADJECTIVES.has(tokens[index + 1]),
  )
}

/** Finds the foods in an ingredient's `name`, in the first clause that has any. */
export function parseFoodName(name: string): FoodName {
  const tokens = removeAdjectiveCommas(replaceListCommas(tokenizeFoodText(name)))
  const clauses = splitTokens(tokens, CLAUSE_BOUNDARIES)
  const clause = clauses.find(findLastFood) ?? clauses[0] ?? []
  // The spice has no plural, and tokens do not keep it.
  const mentions = listMentions(clause).map((mention) =>
    mention.food?.names[0] === "pepper" && /peppers/i.test(name)
      ? { ...mention, food: findFoodByName("bell pepper") }
      : mention,
  )
  return { mentions, requiresAll: !clause.includes("or") }
}

/**
 * The name to pass to `parseFoodName`. Only the amount tells a pepper from the spice, and stock from
 * its powder.
 */
export function getUnambiguousName({ quantity, unit, name }: ParsedLine): string {
  if (quantity !== undefined && !unit && /^pepper$/i.test(name)) return "bell pepper"
  if ((unit === "tsp" || unit === "pinch") && /red pepper$/i.test(name)) return "red pepper flakes"
  const isLiquidAmount = /^(?:cup|pint|quart|ml|l)$/.test(unit ?? "")
  return isLiquidAmount ? name.replace(/bouillon$/i, "stock") : name
}
