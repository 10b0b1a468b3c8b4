import {
  type FittedQuantity,
  fitToUnits,
  getRemainderPrefix,
  type UnitQuantity,
} from "./fitToUnits"
import { formatQuantity } from "./formatQuantity"
import { findCountedNouns, inflectWord } from "./inflect"
import { type Amount, isHyphenated } from "./readAmount"
import { isAbbreviation } from "./readMeasure"
import { readName } from "./readName"
import { getToken, skipBrackets, type Token } from "./tokenize"
import { convertQuantity } from "./units"

/** Replaces the characters of a line from `start` up to `end` with `text`. */
export interface LineEdit {
  start: number
  end: number
  text: string
  isAmount: boolean
}

/** An amount together with the line that it was read from. */
export interface AmountSource {
  line: string
  tokens: readonly Token[]
  amount: Amount
}

function becomesPinch({ amount }: AmountSource, { unit }: UnitQuantity): boolean {
  return unit?.id === "pinch" && amount.unit !== unit
}

function formatNumber(source: AmountSource, quantity: UnitQuantity): string {
  if (becomesPinch(source, quantity)) return "a"
  const text = formatQuantity(quantity.value, quantity.unit?.id)
  const { startIndex, numberEndIndex } = source.amount
  const hasDecimalComma = source.tokens
    .slice(startIndex, numberEndIndex)
    .some((token) => /,\d\d?$/.test(token.text))
  return hasDecimalComma ? text.replace(".", ",") : text
}

/** The line's own spelling of an unchanged unit, or else the unit's id, agreeing with `value`. */
function formatUnit({ tokens, amount }: AmountSource, { value, unit }: UnitQuantity): string {
  const isUnchanged = unit === amount.unit
  const spelling = isUnchanged ? tokens[amount.unitIndex].text : (unit?.id ?? "")
  if (!isAbbreviation(spelling.toLowerCase()))
    return inflectWord(spelling, value > 1 && !isHyphenated(tokens, amount))
  const period = isUnchanged && getToken(tokens, amount.unitIndex + 1).key === "." ? "." : ""
  return (value > 1 ? spelling : spelling.replace(/(lb|sp|[cgtz])s$/i, "$1")) + period
}

/** What the line has between its number and its unit: a space, a hyphen or, in "250g", nothing. */
function getUnitGap({ line, tokens, amount }: AmountSource, { unit }: UnitQuantity): string {
  if (amount.unitIndex !== amount.numberEndIndex) return " "
  const gap = line.slice(tokens[amount.unitIndex - 1].end, tokens[amount.unitIndex].start)
  return unit === amount.unit || isAbbreviation(unit?.id ?? "") ? gap : " "
}

function formatUnitAndRemainder(source: AmountSource, quantity: FittedQuantity): string {
  const { remainder } = quantity
  if (!remainder) return formatUnit(source, quantity)

  return (
    formatUnit(source, quantity) + getRemainderPrefix(remainder) + formatInFull(source, remainder)
  )
}

function formatInFull(source: AmountSource, quantity: FittedQuantity): string {
  return (
    formatNumber(source, quantity) +
    getUnitGap(source, quantity) +
    formatUnitAndRemainder(source, quantity)
  )
}

/** Fits both ends of a range, in one unit where the upper end is small enough to follow the lower. */
function fitRange(
  { value, maxValue, unit }: Amount,
  factor: number,
): [FittedQuantity, FittedQuantity] {
  const low = fitToUnits(value * factor, unit)
  if (maxValue === undefined) return [low, low]
  const highValue = maxValue * factor
  const valueInLowUnit = highValue <= 1 ? convertQuantity(highValue, unit, low.unit) : undefined
  return [low, valueInLowUnit ? fitToUnits(valueInLowUnit, low.unit) : fitToUnits(highValue, unit)]
}

/** The text before the upper end's number: "2-" or "6 tbsp to ". It is empty where both ends are equal. */
function formatRangeStart(source: AmountSource, low: FittedQuantity, high: FittedQuantity): string {
  const { line, tokens, amount } = source
  const sharesUnit = low.unit === high.unit
  if (sharesUnit && low.value === high.value && low.remainder?.value === high.remainder?.value)
    return ""
  if (!sharesUnit || low.remainder || high.remainder) return `${formatInFull(source, low)} to `
  const highToken = tokens
    .slice(amount.separatorIndex, amount.endIndex)
    .find(({ kind }) => kind === "number")
  const separator = line.slice(tokens[amount.separatorIndex - 1].end, highToken?.start)
  const repeatsUnit = amount.unit && amount.unitIndex < amount.separatorIndex
  return (repeatsUnit ? formatInFull(source, low) : formatNumber(source, low)) + separator
}

function inflectName({ tokens, amount }: AmountSource, isPlural: boolean): LineEdit[] {
  const wasPlural = (amount.maxValue ?? amount.value) > 1
  const next = getToken(tokens, amount.endIndex)
  if (wasPlural === isPlural || /^(?:[),;]|as|for|to|if|of)$/.test(next.key)) return []
  return findCountedNouns(readName(tokens, amount.endIndex)).map(({ start, end, text }) => ({
    start,
    end,
    text: inflectWord(text, isPlural),
    isAmount: false,
  }))
}

/** Puts "x" between a count and a size that could be read as one number: "4 ½-lb", "2 500 g", "8-14 oz". */
function separateCountFromSize({
  tokens,
  amount: { itemSize, numberEndIndex },
}: AmountSource): LineEdit[] {
  if (!itemSize) return []
  const isAmbiguous =
    itemSize.startIndex === numberEndIndex
      ? itemSize.value < 1 || itemSize.value >= 100
      : itemSize.startIndex === numberEndIndex + 1 && /^[-–,]$/.test(tokens[numberEndIndex].key)
  if (!isAmbiguous) return []
  return [
    {
      start: tokens[numberEndIndex - 1].end,
      end: tokens[itemSize.startIndex].start,
      text: " x ",
      isAmount: false,
    },
  ]
}

/** The edits that multiply an amount by `factor` and make its unit or noun agree. */
export function rewriteAmount(source: AmountSource, factor: number): LineEdit[] {
  const { tokens, amount } = source
  const [low, high] = fitRange(amount, factor)
  const numberEdit = {
    start: tokens[amount.startIndex].start,
    end: tokens[amount.numberEndIndex - 1].end,
    text: formatRangeStart(source, low, high) + formatNumber(source, high),
    isAmount: true,
  }

  if (!amount.unit)
    return [numberEdit, ...separateCountFromSize(source), ...inflectName(source, high.value > 1)]

  const { end } = tokens[amount.endIndex - 1]
  const unitText = formatUnitAndRemainder(source, high)
  const edits =
    amount.unitIndex === amount.numberEndIndex
      ? [{ ...numberEdit, end, text: numberEdit.text + getUnitGap(source, high) + unitText }]
      : [
          numberEdit,
          { start: tokens[amount.unitIndex].start, end, text: unitText, isAmount: false },
        ]
  const food = getToken(tokens, skipBrackets(tokens, amount.endIndex))
  if (
    becomesPinch(source, high) &&
    food.kind === "word" &&
    !/^(?:of|each|or|plus|for|to)$/.test(food.key)
  ) {
    edits.push({ start: food.start, end: food.start, text: "of ", isAmount: false })
  }
  return [...edits, ...separateCountFromSize(source)]
}
