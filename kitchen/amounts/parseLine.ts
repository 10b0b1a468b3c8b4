import { getHeadingText, isHeading } from "../recipe/sections"
import { findAmounts, findLeadingAmount } from "./findAmounts"
import { type Amount, readSizedUnit } from "./readAmount"
import { joinName, readName } from "./readName"
import { getToken, skipWords, type Token, tokenize } from "./tokenize"
import { findUnit, getUnitSize } from "./units"
import { ARTICLES, createWordSet, SIZE_WORDS } from "./vocabulary"

export interface ParsedLine {
  quantity?: number
  quantityMax?: number
  /** Canonical and singular: tsp, tbsp, cup, fl oz, pint, quart, gallon, ml, l, g, kg, oz, lb, can… */
  unit?: string
  name: string
}

const BARE_UNIT_PREFIXES: ReadonlySet<string> = new Set([
  ...ARTICLES,
  ...SIZE_WORDS,
  ...createWordSet("few several couple of tiny"),
])
/** Units that need no number or "of": "Pinch salt", unlike "Leaf lettuce" or "Gram flour". */
const BARE_UNIT_IDS = createWordSet(
  "pinch dash handful splash bunch sprig knob drizzle squeeze drop dollop",
)
const TRAILING_UNIT_PATTERN =
  /^(.*garlic) (cloves?)$|^(.*celery) (sticks?|ribs?)$|^(.+) (sprigs?|stalks?|rashers?)$/i
const LABEL_PATTERN = /^(?:to|for|optional|garnish(?:es)?|toppings?)\b[a-z ]{0,20}:/i
const DOZEN = 12

/** Reads a line that has no number: "Pinch of salt", "a few sprigs thyme", "Oil for frying". */
function parseUnnumberedLine(tokens: readonly Token[]): ParsedLine {
  const unitIndex = skipWords(tokens, 0, BARE_UNIT_PREFIXES)
  const unit = findUnit(getToken(tokens, unitIndex).text)
  if (unit && (unitIndex > 0 || BARE_UNIT_IDS.has(unit.id) || getToken(tokens, 1).key === "of")) {
    const name = joinName(readName(tokens, unitIndex + 1))
    if (name) return { unit: unit.id, name }
  }
  return { name: joinName(readName(tokens, 0)) }
}

function buildParsedLine({ value, maxValue, unit }: Amount, name: string): ParsedLine {
  if (unit?.id === "dozen")
    return { quantity: value * DOZEN, quantityMax: maxValue && maxValue * DOZEN, name }
  const line = { quantity: value, quantityMax: maxValue, unit: unit?.id, name }
  const [food, trailingUnit] =
    (!unit && TRAILING_UNIT_PATTERN.exec(name)?.slice(1).filter(Boolean)) || []
  return food ? { ...line, unit: findUnit(trailingUnit)?.id, name: food } : line
}

/** Reads a line whose food follows `amount`. */
function parseAmountAndName(tokens: readonly Token[], amount: Amount): ParsedLine {
  if (amount.isDimension || getUnitSize(amount.unit)) {
    const item = readSizedUnit(tokens, amount)
    const isItem =
      amount.isDimension || item.unit?.kind === "container" || item.unit?.id === "piece"
    const name = item.unit && isItem ? joinName(readName(tokens, item.endIndex)) : ""
    if (name) return buildParsedLine(amount.isDimension ? item : amount, name)
    if (amount.isDimension) return parseUnnumberedLine(tokens)
  }
  // In "6 cloves, crushed" the unit is the food.
  const name = joinName(readName(tokens, amount.endIndex))
  const endsAtUnit = getToken(tokens, amount.endIndex).key === "," && !/^garlic/i.test(name)
  if (amount.unit?.kind === "portion" && (!name || endsAtUnit)) {
    return buildParsedLine(
      { ...amount, unit: undefined },
      joinName(readName(tokens, amount.numberEndIndex)),
    )
  }
  return buildParsedLine(amount, name)
}

function parseTokens(tokens: readonly Token[]): ParsedLine {
  const leadingAmount = findLeadingAmount(tokens)
  if (leadingAmount) return parseAmountAndName(tokens, leadingAmount)
  const [amount] = findAmounts(tokens)
  if (!amount) return parseUnnumberedLine(tokens)
  // The food follows the amount in "Juice of 1 lime", and precedes it in "Flour, 200 g".
  const tokensBefore = tokens.slice(0, amount.startIndex)
  const lineBefore = parseUnnumberedLine(tokensBefore)
  if (lineBefore.unit) return lineBefore
  const lineAfter = parseAmountAndName(tokens, amount)
  const isIntroduced =
    /^(?:of|from|:|juice|zest|rind|another|to)$/.test(
      getToken(tokens, amount.startIndex - 1).key,
    ) && !tokensBefore.some(({ key }) => key === "(" || key === ",")
  if (lineAfter.name && (isIntroduced || !lineBefore.name)) return lineAfter
  return buildParsedLine(amount, lineBefore.name.replace(/ x$/i, ""))
}

/** Reads the first amount and the food's name from an ingredient line. It accepts any text. */
export function parseLine(raw: string): ParsedLine {
  if (isHeading(raw)) return { name: getHeadingText(raw) }
  const line = parseTokens(tokenize(raw.replace(LABEL_PATTERN, "")))
  return line.name ? line : { ...line, name: raw.trim() }
}
