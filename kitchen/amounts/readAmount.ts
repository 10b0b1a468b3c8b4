import { attachUnit, createCount, type Measure, readMeasure } from "./readMeasure"
import { getToken, isAttached, skipBrackets, skipWords, type Token } from "./tokenize"
import { getUnitSize } from "./units"
import {
  APPROXIMATION_WORDS,
  ARTICLES,
  createWordSet,
  DASHES,
  MULTIPLICATION_SIGNS,
  SIZE_WORDS,
} from "./vocabulary"

/** A measure, or a count of things that each have a size: "2 (14 oz) cans", "1 9-inch crust". */
export interface Amount extends Measure {
  itemSize?: Measure
}

const VAGUE_WORDS = createWordSet(
  "few little bit couple lot touch tiny good generous light neutral nice",
)
const NUMBER_SIGNS = createWordSet("no . #")
const MAX_EQUIVALENT_COUNT = 3
// "1-14 oz can" is one can, where "14-16 oz can" is a range of sizes.
const MIN_SIZE_TO_COUNT_RATIO = 2

/** The index after the restatements that follow a measure, as in "/14oz" or "(400 g)". */
export function skipEquivalents(tokens: readonly Token[], startIndex: number): number {
  let index = startIndex
  for (
    let count = 0;
    count < MAX_EQUIVALENT_COUNT && getToken(tokens, index).kind === "symbol";
    count++
  ) {
    const numberIndex = skipWords(tokens, index + 1, APPROXIMATION_WORDS)
    const isRestated =
      "/|".includes(tokens[index].key) && getToken(tokens, numberIndex).kind === "number"
    index = isRestated ? readMeasure(tokens, numberIndex).endIndex : skipBrackets(tokens, index)
  }
  return index
}

/** The counted unit that `measure` gives the size of, as a measure: the "tin" of "400g/14oz tin". */
export function readSizedUnit(tokens: readonly Token[], measure: Measure): Measure {
  const item = createCount(1, measure.startIndex, measure.numberEndIndex)
  item.endIndex = skipEquivalents(tokens, measure.endIndex)
  attachUnit(tokens, item, item.endIndex)
  return item
}

export function isContainerSize(tokens: readonly Token[], measure: Measure): boolean {
  // "1 cup can tomatoes" means canned ones: containers are not sold by the cup or spoon.
  if (/^(?:cup|tbsp|tsp)$/.test(measure.unit?.id ?? "")) return false
  return isSize(measure) && readSizedUnit(tokens, measure).unit?.kind === "container"
}

/** True for a measure that is written as an adjective, as in "3-pound chicken". */
export function isHyphenated(tokens: readonly Token[], measure: Measure): boolean {
  return DASHES.has(getToken(tokens, measure.unitIndex - 1).key)
}

function isSize(measure: Measure): boolean {
  return measure.isDimension || getUnitSize(measure.unit) !== undefined
}

/** Reads "2 (14 oz) cans". The brackets of "2 (about 1 lb) potatoes" hold a total, not a size. */
function readBracketedSize(tokens: readonly Token[], count: Measure, bracketIndex: number): Amount {
  const endIndex = skipBrackets(tokens, bracketIndex)
  const amount: Amount = { ...count, endIndex }
  attachUnit(tokens, amount, endIndex)
  const sizeIndex = skipWords(tokens, bracketIndex + 1, APPROXIMATION_WORDS)
  if (getToken(tokens, sizeIndex).kind !== "number") return amount
  const size = readMeasure(tokens, sizeIndex)
  const followsCount = sizeIndex === count.endIndex + 1 && !getUnitSize(amount.unit)
  const isItemSize = followsCount || amount.unit?.kind === "container" || isHyphenated(tokens, size)
  return isItemSize && getToken(tokens, endIndex - 2).key !== "total"
    ? { ...amount, itemSize: size }
    : amount
}

/** Reads an American can size: "1 No. 2 can", "1 #10 can". */
function readNumberedCan(tokens: readonly Token[], count: Measure): Amount {
  const amount = { ...count }
  attachUnit(tokens, amount, skipWords(tokens, count.endIndex, NUMBER_SIGNS) + 1)
  return amount
}

/** Reads the size, and then the unit, that may follow a bare `count`. */
function readSizedCount(tokens: readonly Token[], count: Measure): Amount {
  const { key } = getToken(tokens, count.endIndex)
  if (key === "no" || key === "#") return readNumberedCan(tokens, count)
  const hasSign = MULTIPLICATION_SIGNS.has(key)
  const hasSeparator = hasSign || key === "," || DASHES.has(key)
  const sizeIndex = skipWords(tokens, count.endIndex + (hasSeparator ? 1 : 0), SIZE_WORDS)
  if (skipBrackets(tokens, sizeIndex) > sizeIndex)
    return readBracketedSize(tokens, count, sizeIndex)
  if (getToken(tokens, sizeIndex).kind !== "number") {
    if (!hasSign) return count
    const amount = { ...count, endIndex: count.endIndex + 1 }
    attachUnit(tokens, amount, sizeIndex)
    return amount
  }
  const itemSize = readMeasure(tokens, sizeIndex)
  if (!isSize(itemSize) || (key === "," && !isContainerSize(tokens, itemSize))) return count
  const { unit, unitIndex, endIndex } = readSizedUnit(tokens, itemSize)
  return { ...count, itemSize, unit, unitIndex, endIndex }
}

function isCountAndSize(tokens: readonly Token[], range: Measure): boolean {
  return (
    range.maxValue !== undefined &&
    Number.isInteger(range.value) &&
    range.maxValue > range.value * MIN_SIZE_TO_COUNT_RATIO &&
    range.separatorIndex === range.startIndex + 1 &&
    DASHES.has(tokens[range.separatorIndex].key) &&
    (range.isDimension || isContainerSize(tokens, range))
  )
}

/** True where the number belongs to a name, price, ratio or list: "10-grain", "$2", "80/20", "1)". */
function isLabelNumber(tokens: readonly Token[], { startIndex, endIndex, unit }: Measure): boolean {
  const previous = getToken(tokens, startIndex - 1)
  if (previous.kind === "symbol" && "$£€#".includes(previous.key)) return true
  if (unit) return false
  if (isAttached(tokens, startIndex)) {
    if (previous.kind === "word" && previous.key !== "x") return true
    const joinedKind = isAttached(tokens, startIndex - 1) && tokens[startIndex - 2].kind
    if (joinedKind === "number" && "/:".includes(previous.key)) return true
    if (joinedKind === "word" && previous.key === "-") return true
  }
  if (!isAttached(tokens, endIndex)) return false
  const { key } = tokens[endIndex]
  const { kind } = getToken(tokens, endIndex + 1)
  if (startIndex === 0 && ".)".includes(key)) return kind === "number"
  if (DASHES.has(key)) return kind === "word" && isAttached(tokens, endIndex + 1)
  return /^(?:st|nd|rd|th)$/.test(key) || ("/:".includes(key) && kind === "number")
}

/** True where "a" means one: "a cup of", "an onion", but not "a little oil" or "a scant ½ cup". */
function isCountingArticle(
  tokens: readonly Token[],
  { startIndex, unit, itemSize }: Amount,
): boolean {
  if (unit) return true
  if (itemSize) return itemSize.isDimension || isHyphenated(tokens, itemSize)
  const nextTokens = tokens.slice(startIndex + 1, startIndex + 5)
  return (
    nextTokens[0]?.kind === "word" &&
    !nextTokens.some(({ key }) => key === "of" || VAGUE_WORDS.has(key))
  )
}

/** Reads the amount that starts at `index`, if one does. */
export function readAmount(tokens: readonly Token[], index: number): Amount | undefined {
  const { kind, key } = getToken(tokens, index)
  if (kind !== "number" && !ARTICLES.has(key)) return undefined
  let amount: Amount = readMeasure(tokens, index)
  if (isCountAndSize(tokens, amount)) amount = createCount(amount.value, index, index + 1)
  if (!amount.isDimension && isLabelNumber(tokens, amount)) return undefined
  if (!amount.unit && !amount.isDimension) amount = readSizedCount(tokens, amount)
  return kind === "number" || isCountingArticle(tokens, amount) ? amount : undefined
}
