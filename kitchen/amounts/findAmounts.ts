import {
  type Amount,
  isContainerSize,
  isHyphenated,
  readAmount,
  skipEquivalents,
} from "./readAmount"
import type { Measure } from "./readMeasure"
import { getToken, skipWords, type Token } from "./tokenize"
import { getUnitSize } from "./units"
import {
  APPROXIMATION_WORDS,
  ARTICLES,
  COOKWARE_WORDS,
  createWordSet,
  DASHES,
  SIZE_WORDS,
} from "./vocabulary"

/** These introduce another ingredient or the source of this one: "or 3 shallots", "from 1 lime". */
const CONNECTORS = createWordSet("or plus + and & with from of use substitute sub")
const CLAUSE_OPENERS: ReadonlySet<string> = new Set([
  ...createWordSet("( [ , ; : / | = x ×"),
  ...DASHES,
])
const PER_ITEM_WORDS = createWordSet("each apiece ea per every")
const GRADING_WORDS = createWordSet("per count ct times stars ways parts part")
const REFERENCE_WORDS = createWordSet(
  "for serves no note notes type tipo size page p step grade number mark in into to",
)
const PORTIONED_CUTS = createWordSet("fillets filets steaks chops breasts cutlets thighs")
/** A bare range after one of these is a size grade: "shrimp (16-20)". */
const GRADED_FOODS = createWordSet("shrimp shrimps prawns scallops")
const LENGTH_UNIT_PATTERN = /^(?:in|cm|mm|centim|["”″])/
const MIN_CUT_GRAMS = 85
const MAX_TRAILING_COUNT = 24
const MAX_CLAUSE_TOKEN_COUNT = 8

/** The keys from `index` to the nearest punctuation in the direction of `step`. */
function listClauseKeys(tokens: readonly Token[], index: number, step: 1 | -1): string[] {
  const keys: string[] = []
  while (keys.length < MAX_CLAUSE_TOKEN_COUNT) {
    const { kind, key } = getToken(tokens, index + keys.length * step)
    if (kind === "boundary" || ",;()[]".includes(key)) break
    keys.push(key)
  }
  return keys
}

function getTotalSize({ value, unit }: Measure): number {
  return value * (getUnitSize(unit) ?? 0)
}

/** True for the size of a pan or a dish: "2 quart baking dish", "20cm round cake tin". */
export function isCookwareSize(tokens: readonly Token[], measure: Measure): boolean {
  const nearbyTokens = tokens.slice(measure.endIndex, measure.endIndex + 2 * MAX_CLAUSE_TOKEN_COUNT)
  if (!nearbyTokens.some(({ key }) => COOKWARE_WORDS.has(key) || key.startsWith("tin")))
    return false
  const keys = listClauseKeys(tokens, skipEquivalents(tokens, measure.endIndex), 1).slice(0, 4)
  const text = keys.join(" ")
  if (/\b(?:for|to|in|of)\b/.test(text)) return false
  return (
    COOKWARE_WORDS.has(keys[keys.length - 1]) ||
    /\b(?:loaf|cake|baking|tart|round|square) tins?\b/.test(text)
  )
}

/** True where `measure` is the size of each thing that `count` counts: "2 cans beans (15 oz)". */
function isSizeOfCountedItem(tokens: readonly Token[], measure: Measure, count: Amount): boolean {
  if (count.itemSize && !count.itemSize.isDimension) {
    const ratio = getTotalSize(measure) / getTotalSize(count.itemSize)
    return measure.unit?.id !== "cup" && Math.abs(ratio - 1) < 0.15
  }
  if (count.unit) return count.unit.kind === "container"
  const nounIndex = skipWords(tokens, measure.startIndex - 1, APPROXIMATION_WORDS, -1) - 1
  return (
    PORTIONED_CUTS.has(getToken(tokens, nounIndex).key) &&
    getTotalSize(measure) / count.value <= MIN_CUT_GRAMS &&
    getTotalSize(measure) < 3 * MIN_CUT_GRAMS
  )
}

/** A weight or volume scales unless it is the size of one item, a container or a pan. */
function isScalableMeasure(
  tokens: readonly Token[],
  measure: Measure,
  previous: Amount | undefined,
): boolean {
  const keysBefore = listClauseKeys(tokens, measure.startIndex - 1, -1)
  const keysAfter = listClauseKeys(tokens, skipEquivalents(tokens, measure.endIndex), 1)
  if (keysBefore.includes("into") || keysAfter.includes("per")) return false
  // A hyphen marks a size, as in "a 3-pound hen", but is only a habit in "1/4-cup water".
  const isSize =
    isHyphenated(tokens, measure) &&
    (measure.value >= 1 || measure.unit?.kind === "weight" || ARTICLES.has(keysBefore[0]))
  if (isSize || isContainerSize(tokens, measure) || isCookwareSize(tokens, measure)) return false
  if ([...keysBefore, ...keysAfter].some((key) => key.startsWith("total"))) return true
  const introduction = keysBefore.find((key) => !APPROXIMATION_WORDS.has(key)) ?? ""
  if (CONNECTORS.has(introduction) && introduction !== "of") return true
  if (
    keysBefore.some((key) => PER_ITEM_WORDS.has(key)) ||
    keysAfter.slice(0, 2).some((key) => PER_ITEM_WORDS.has(key))
  )
    return false
  return !previous || !isSizeOfCountedItem(tokens, measure, previous)
}

/** A count scales where it starts a clause, and not in "cut into 8 wedges" or "see note 2". */
function isScalableCount(
  tokens: readonly Token[],
  count: Amount,
  previous: Amount | undefined,
): boolean {
  const keysBefore = listClauseKeys(tokens, count.startIndex - 1, -1)
  const keysAfter = listClauseKeys(tokens, count.endIndex, 1)
  if (keysBefore.some((key) => /^(?:into|each|notes?|pages?|steps?)$/.test(key))) return false
  if (keysAfter.slice(0, 3).includes("each")) return false
  if (keysAfter.some((key) => GRADING_WORDS.has(key) || COOKWARE_WORDS.has(key))) return false
  if (count.value < 1 && keysAfter[0] === "of" && !count.unit) return false
  const introductionIndex = skipWords(tokens, count.startIndex - 1, APPROXIMATION_WORDS, -1)
  const introduction = getToken(tokens, introductionIndex).key
  if (REFERENCE_WORDS.has(introduction)) return false
  const isBareRange = count.maxValue !== undefined && keysBefore.length + keysAfter.length === 0
  if (isBareRange && GRADED_FOODS.has(getToken(tokens, introductionIndex - 1).key)) return false
  const { key } = tokens[count.startIndex]
  if (ARTICLES.has(key))
    return count.itemSize ? introduction === "or" : !previous && introduction === "of"
  const isApproximated =
    keysBefore.length > 0 && keysBefore[0] !== "." && APPROXIMATION_WORDS.has(keysBefore[0])
  if (count.unit || isApproximated) return true
  // A number word is often a pronoun: "half sliced and half chopped", "one red and one yellow".
  if (/^[a-z]/.test(key) && count.numberEndIndex === count.startIndex + 1) {
    return (
      count.value >= 1 &&
      CONNECTORS.has(introduction) &&
      introduction !== "and" &&
      keysAfter[0] !== "of"
    )
  }
  if (CONNECTORS.has(introduction) || CLAUSE_OPENERS.has(introduction)) {
    return keysAfter.length > 0 || count.value <= MAX_TRAILING_COUNT
  }
  const isTrailing = count.endIndex === tokens.length && count.value <= MAX_TRAILING_COUNT
  return !previous && (isTrailing || /^(?:juice|zest|rind)$/.test(introduction))
}

/** False for a number that starts a line but describes it: "70% chocolate", "20cm cake tin". */
function isIngredientAmount(tokens: readonly Token[], amount: Amount): boolean {
  if (!amount.isDimension) return !getUnitSize(amount.unit) || !isCookwareSize(tokens, amount)
  return (
    LENGTH_UNIT_PATTERN.test(tokens[amount.endIndex - 1].key) && !isCookwareSize(tokens, amount)
  )
}

/** The amount that starts the line, after any bullet or word such as "about". */
export function findLeadingAmount(tokens: readonly Token[]): Amount | undefined {
  for (let index = 0; index < Math.min(tokens.length, MAX_CLAUSE_TOKEN_COUNT); index++) {
    const amount = readAmount(tokens, index)
    if (amount) return isIngredientAmount(tokens, amount) ? amount : undefined
    const { kind, key } = tokens[index]
    const isListNumber = index === 0 && kind === "number" && /^[.)]$/.test(getToken(tokens, 1).key)
    const isPrefix =
      isListNumber ||
      kind === "symbol" ||
      ARTICLES.has(key) ||
      APPROXIMATION_WORDS.has(key) ||
      SIZE_WORDS.has(key)
    if (!isPrefix) break
  }
  return undefined
}

/** True where `measure` restates the `previous` one in other units: "225g/8oz", "8 oz (225 g)". */
function isRestatement(tokens: readonly Token[], measure: Measure, previous: Measure): boolean {
  return (
    getUnitSize(measure.unit) !== undefined &&
    getUnitSize(previous.unit) !== undefined &&
    /^(?:[/|(;,]|or)$/.test(tokens[previous.endIndex].key) &&
    skipWords(tokens, previous.endIndex + 1, APPROXIMATION_WORDS) === measure.startIndex &&
    (tokens[previous.endIndex].key === "/" || measure.unit?.isMetric !== previous.unit?.isMetric)
  )
}

/**
 * Lists, in order, the amounts that say how much of an ingredient there is. Sizes, temperatures and
 * percentages are left out, except that a line may start with a size, as in "400g tin tomatoes".
 */
export function findAmounts(tokens: readonly Token[]): Amount[] {
  const amounts: Amount[] = []
  const leadingIndex = findLeadingAmount(tokens)?.startIndex
  let fixedMeasure: Measure | undefined
  let index = leadingIndex ?? 0
  while (index < tokens.length) {
    const amount = readAmount(tokens, index)
    if (!amount) {
      index++
      continue
    }
    const isScalable = getUnitSize(amount.unit) ? isScalableMeasure : isScalableCount
    const isFixed =
      index !== leadingIndex &&
      (amount.isDimension ||
        (fixedMeasure && isRestatement(tokens, amount, fixedMeasure)) ||
        !isScalable(tokens, amount, amounts.at(-1)))
    if (!isFixed) amounts.push(amount)
    fixedMeasure =
      amount.itemSize ?? (isFixed || isContainerSize(tokens, amount) ? amount : undefined)
    // Brackets between a number and its unit may hold a total: "2 (30 ml) tbsp".
    const bracketIndex = skipWords(tokens, amount.numberEndIndex, SIZE_WORDS)
    const hasInnerTotal = !amount.itemSize && getToken(tokens, bracketIndex).key === "("
    index = hasInnerTotal ? bracketIndex : amount.endIndex
  }
  return amounts
}
