import { getToken, isAttached, skipWords, type Token } from "./tokenize"
import { convertQuantity, findUnit, getUnitSize, type Unit } from "./units"
import {
  ARTICLES,
  createWordSet,
  DASHES,
  MULTIPLICATION_SIGNS,
  RANGE_SEPARATORS,
  SIZE_WORDS,
} from "./vocabulary"

/** A number or a range with its unit, if any. Indexes are into the line's tokens; ends are exclusive. */
export interface Measure {
  value: number
  maxValue: number | undefined
  unit: Unit | undefined
  /** A length, temperature, time or percentage, which describes a food and never scales. */
  isDimension: boolean
  startIndex: number
  numberEndIndex: number
  /** -1 where there is no range. */
  separatorIndex: number
  /** -1 where there is no unit. */
  unitIndex: number
  endIndex: number
}

const DIMENSION_PATTERN =
  /^(?:(?:inch|inche|cm|mm|centimet(?:er|re)|millimet(?:er|re)|deg|degree|percent|proof|second|sec|minute|min|hour|hr|day|week|month|year)s?(?:-|$)|in-|["”″'’%°º˚℉℃f]$)/
const UNIT_MODIFIERS: ReadonlySet<string> = new Set([
  ...SIZE_WORDS,
  ...createWordSet(
    "whole full packed firmly loosely lightly tightly very fresh fat plump giant long short tiny bushy round us dry .",
  ),
])
// In each of these phrases the first word is not the unit that it spells.
const NON_UNIT_PHRASES = new Set([
  "pot roast",
  "pot roasts",
  "rib eye",
  "rib eyes",
  "rib roast",
  "rib roasts",
  "rib chops",
  "strip steak",
  "strip steaks",
  "cube steak",
  "cube steaks",
  "bottle gourd",
  "pound cake",
  "leaf lettuce",
  "thumb size",
  "thumb sized",
])
const SUM_SIGNS = new Map(Object.entries({ plus: 1, "+": 1, and: 1, "&": 1, minus: -1, less: -1 }))
const MIN_OVEN_CELSIUS = 30

/** True for a unit's spelling that is shortened, such as "tbsp", and so has no plural. */
export function isAbbreviation(key: string): boolean {
  return !/[aeiou]/.test(key) || /^(?:el|env|gals?|teasp|.*ozs?)$/.test(key)
}

/** A measure with no unit, for the number between `startIndex` and `endIndex`. */
export function createCount(value: number, startIndex: number, endIndex: number): Measure {
  return {
    value,
    maxValue: undefined,
    unit: undefined,
    isDimension: false,
    startIndex,
    numberEndIndex: endIndex,
    separatorIndex: -1,
    unitIndex: -1,
    endIndex,
  }
}

/** Extends `measure` with the unit at `index`, which may follow words such as "heaped". */
export function attachUnit(tokens: readonly Token[], measure: Measure, index: number): void {
  let unitIndex = skipWords(tokens, index, UNIT_MODIFIERS)
  // "medium to large cloves"
  if (unitIndex > index && RANGE_SEPARATORS.has(getToken(tokens, unitIndex).key))
    unitIndex = skipWords(tokens, unitIndex + 1, UNIT_MODIFIERS)
  const { kind, text, key } = getToken(tokens, unitIndex)
  const unit = kind === "word" ? findUnit(text) : undefined
  if (!unit) return
  const nextToken = getToken(tokens, unitIndex + 1)
  if (
    NON_UNIT_PHRASES.has(`${key} ${nextToken.key}`) &&
    getToken(tokens, unitIndex + 2).key !== "flour"
  )
    return
  measure.unit = unit
  measure.unitIndex = unitIndex
  measure.endIndex = unitIndex + (nextToken.key === "." && isAbbreviation(key) ? 2 : 1)
}

function isDimensionUnit(tokens: readonly Token[], index: number, value: number): boolean {
  const { key, text } = getToken(tokens, index)
  if (key === "in") return !["total", "all", "the"].includes(getToken(tokens, index + 1).key)
  return text === "C" ? value >= MIN_OVEN_CELSIUS : DIMENSION_PATTERN.test(key)
}

/** "1.000 g" is a thousand grams and "1,250 kg" is a kilo and a quarter: the unit decides. */
function resolveThousands(text: string, { value, unit }: Measure): number {
  if (!unit?.isMetric || !/^[1-9][.,]\d\d[05]$/.test(text)) return value
  return Number(text.replace(/[.,]/, unit.smallerUnitId ? "." : ""))
}

/** Reads one number and its unit. An article counts as 1. */
function readTerm(tokens: readonly Token[], index: number): Measure {
  const token = tokens[index]
  const value = token.kind === "number" ? token.value : 1
  let endIndex = index + 1
  if (value < 1) {
    // "half a lemon", "⅓ of a bunch"
    if (getToken(tokens, endIndex).key === "of" && getToken(tokens, endIndex + 1).key !== "the")
      endIndex++
    if (ARTICLES.has(getToken(tokens, endIndex).key)) endIndex++
  }
  const term = createCount(value, index, endIndex)
  const unitIndex = DASHES.has(getToken(tokens, endIndex).key) ? endIndex + 1 : endIndex
  if (isDimensionUnit(tokens, unitIndex, value)) {
    return { ...term, isDimension: true, endIndex: unitIndex + 1 }
  }
  attachUnit(tokens, term, unitIndex)
  term.value = resolveThousands(token.text, term)
  return term
}

/** Reads a term and adds a second one to it: "1 lb 2 oz", "1 cup plus 2 tbsp", "¼ + ⅛ tsp". */
function readSum(tokens: readonly Token[], index: number): Measure {
  const first = readTerm(tokens, index)
  const { key } = getToken(tokens, first.endIndex)
  const sign = SUM_SIGNS.get(key)
  const secondIndex = first.endIndex + (sign || key === "," ? 1 : 0)
  if (first.isDimension || getToken(tokens, secondIndex).kind !== "number") return first
  const second = readTerm(tokens, secondIndex)
  if (sign === 1 && !first.unit && second.value < 1 && !second.isDimension) {
    return { ...second, value: first.value + second.value, startIndex: index }
  }
  const addend = convertQuantity(second.value, second.unit, first.unit)
  const isPoundsAndOunces =
    first.unit?.id === "lb" && second.unit?.id === "oz" && first.value >= 1 && second.value < 16
  if (addend === undefined || !(sign || isPoundsAndOunces)) return first
  const value = first.value + (sign ?? 1) * addend
  return value > 0 ? { ...first, value, endIndex: second.endIndex } : first
}

function joinRange(tokens: readonly Token[], low: Measure, high: Measure): Measure {
  const separatorIndex = low.endIndex
  if (low.unit) {
    // "500g-1kg". After "or" the second measure is an alternative, which is read by itself.
    const maxValue = convertQuantity(high.value, high.unit, low.unit) ?? 0
    const isRange =
      tokens[separatorIndex].key !== "or" &&
      low.unit.isMetric === high.unit?.isMetric &&
      maxValue > low.value
    return isRange ? { ...low, maxValue, separatorIndex, endIndex: high.endIndex } : low
  }
  if (low.isDimension && !high.isDimension) return low
  const { startIndex, value } = low
  if (high.value > value)
    return { ...high, startIndex, value, maxValue: high.value, separatorIndex }
  // "1 - 1/2 cups" is a mixed number.
  const isMixedNumber =
    DASHES.has(tokens[separatorIndex].key) && Number.isInteger(value) && high.value < 1
  return isMixedNumber ? { ...high, startIndex, value: value + high.value } : low
}

const MAX_SIDE_COUNT = 3

/** The index after the sides of "9x13" or "8 by 4 by 2 inch", or undefined if `first` is not a side. */
function findSidesEnd(tokens: readonly Token[], first: Measure): number | undefined {
  let endIndex: number | undefined
  let side = first
  for (let sideCount = 1; sideCount < MAX_SIDE_COUNT && !side.unit; sideCount++) {
    const signIndex = skipWords(tokens, side.endIndex, DASHES)
    const { key } = getToken(tokens, signIndex)
    if (key !== "by" && !MULTIPLICATION_SIGNS.has(key)) break
    const nextIndex = skipWords(tokens, signIndex + 1, DASHES)
    if (getToken(tokens, nextIndex).kind !== "number") break
    side = readTerm(tokens, nextIndex)
    // In "2 x 20cm sponges" the first number is a count.
    const isCount =
      key !== "by" && !first.isDimension && first.value <= 4 && !isAttached(tokens, signIndex)
    if (getUnitSize(side.unit) || isCount) break
    endIndex = side.endIndex
  }
  return endIndex
}

/** Reads the measure that starts at `index`, where the token is a number or an article. */
export function readMeasure(tokens: readonly Token[], index: number): Measure {
  const low = readSum(tokens, index)
  const sidesEndIndex = findSidesEnd(tokens, low)
  if (sidesEndIndex) return { ...low, isDimension: true, endIndex: sidesEndIndex }
  const highIndex = skipWords(tokens, low.endIndex, RANGE_SEPARATORS)
  if (highIndex === low.endIndex || getToken(tokens, highIndex).kind !== "number") return low
  return joinRange(tokens, low, readSum(tokens, highIndex))
}
