import { findLeadingAmount } from "../amounts/findAmounts"
import { parseLine } from "../amounts/parseLine"
import { scaleLine } from "../amounts/scaleLine"
import { tokenize } from "../amounts/tokenize"
import { findUnit, getUnitSize } from "../amounts/units"
import { listStatedSizes } from "../nutrition/listStatedSizes"
import { matchLine } from "../nutrition/matchLine"
import { createTokenSet, getFoodTextKey, tokenizeFoodText } from "../nutrition/tokenizeFoodText"
import { foldText } from "../text/foldText"

// These do not change what is picked off the shelf.
const IGNORED_MODIFIERS = createTokenSet(
  "fresh ripe good quality free range organic cold warm pure",
)

// The second amount in "2 eggs plus 1 yolk" does not grow with the first.
const SECOND_AMOUNT_PATTERN = /[a-z)],? (plus|and|\+) [\d¼-¾⅐-⅞]/i

function getProductKey(raw: string): string {
  const line = matchLine(raw)
  if (!line?.mentions[0].isExact || line.mentions.length > 1) {
    return getFoodTextKey(parseLine(raw).name) || raw
  }
  const nameTokens = tokenizeFoodText(line.name)
  const { tokens, modifiers } = line.mentions[0]
  const extraTokens = nameTokens.filter(
    (token) =>
      (modifiers.includes(token) || !tokens.includes(token)) && !IGNORED_MODIFIERS.has(token),
  )
  return [line.food.names[0], ...extraTokens.sort()].join("|")
}

/** Equal for two lines exactly when they are the same product in units that can be added. */
export function getSumKey(raw: string): string {
  if (SECOND_AMOUNT_PATTERN.test(raw)) return foldText(raw)
  const { quantity, quantityMax, unit: unitId } = parseLine(raw)
  const unit = findUnit(unitId)
  const isContained = tokenizeFoodText(raw).some((token) => findUnit(token)?.kind === "container")
  // Packs add up only with packs of the same size.
  const packSize = isContained
    ? listStatedSizes(raw)[0]
    : findLeadingAmount(tokenize(raw))?.itemSize
  return JSON.stringify([
    getProductKey(raw),
    quantity ? (quantityMax ?? quantity) / quantity : null,
    getUnitSize(unit) ? unit?.kind : unitId,
    packSize?.value,
    packSize?.unit?.id,
  ])
}

function getTotalSize(raw: string): number {
  const { quantity = 0, unit } = parseLine(raw)
  return quantity * (getUnitSize(findUnit(unit)) ?? 1)
}

/** Drops a note such as ", finely chopped", which applies to only one of the added lines. */
function removeNote(raw: string): string {
  const [shortLine] = raw.split(/, (?![^(]{0,100}\))/)
  return getSumKey(shortLine) === getSumKey(raw) ? shortLine : raw
}

/** One line for the total of `rawLines`, which share a `getSumKey`, worded as the largest is. */
export function sumLines(rawLines: readonly string[]): string {
  if (rawLines.length === 1) return rawLines[0]
  const sizes = rawLines.map(getTotalSize)
  const largestSize = Math.max(...sizes)
  if (largestSize === 0) return removeNote(rawLines[0])
  const totalSize = sizes.reduce((total, size) => total + size)
  return scaleLine(removeNote(rawLines[sizes.indexOf(largestSize)]), totalSize / largestSize)
}
