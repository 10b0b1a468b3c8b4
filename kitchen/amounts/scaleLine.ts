import { isHeading } from "../recipe/sections"
import { findAmounts } from "./findAmounts"
import { normalizeDecimals } from "./normalizeDecimals"
import { isContainerSize, readSizedUnit } from "./readAmount"
import { type AmountSource, type LineEdit, rewriteAmount } from "./rewriteAmount"
import { tokenize } from "./tokenize"

export interface LineSegment {
  text: string
  isAmount: boolean
}

// "1 egg per person" holds for any number of servings.
const PER_SERVING_PATTERN = /^[^,;(]{0,80}\b(?:per|for each) (?:person|serving|portion|head)\b/i

/** Marks an amount without changing it. */
function markAmount({ line, tokens, amount }: AmountSource): LineEdit[] {
  if (amount.isDimension) return []
  const { start } = tokens[amount.startIndex]
  const { end } =
    tokens[
      (amount.unitIndex === amount.numberEndIndex ? amount.endIndex : amount.numberEndIndex) - 1
    ]
  return [{ start, end, text: line.slice(start, end), isAmount: true }]
}

/** A line that starts with a size means one such item: "400g tin" doubles to "2 x 400g tins". */
function prefixCount(source: AmountSource, factor: number): LineEdit[] {
  const item = readSizedUnit(source.tokens, source.amount)
  const [countEdit, ...nounEdits] = rewriteAmount({ ...source, amount: item }, factor)
  const { start } = countEdit
  return [
    { ...countEdit, end: start },
    { start, end: start, text: " x ", isAmount: false },
    ...nounEdits,
  ]
}

function scaleAmount(source: AmountSource, factor: number): LineEdit[] {
  const { tokens, amount } = source
  if (factor === 1 || !(amount.value * factor > 0 && Number.isFinite(factor)))
    return markAmount(source)

  const isItemSize = amount.isDimension || isContainerSize(tokens, amount)
  return isItemSize ? prefixCount(source, factor) : rewriteAmount(source, factor)
}

function applyEdits(line: string, edits: LineEdit[]): LineSegment[] {
  const segments: LineSegment[] = []
  function appendText(text: string, isAmount: boolean): void {
    const lastSegment = segments.at(-1)
    if (lastSegment?.isAmount === isAmount) lastSegment.text += text
    else if (text) segments.push({ text, isAmount })
  }
  let offset = 0
  for (const edit of edits.sort((first, second) => first.start - second.start)) {
    if (edit.start < offset) continue
    appendText(line.slice(offset, edit.start), false)
    appendText(edit.text, edit.isAmount)
    offset = edit.end
  }
  appendText(line.slice(offset), false)
  return segments
}

/** The result of `scaleLine`, split so that a screen can emphasize the amounts. */
export function splitScaledLine(raw: string, factor: number): LineSegment[] {
  const line = normalizeDecimals(raw)
  const tokens = isHeading(line) ? [] : tokenize(line)
  // Of two counts before one noun ("1 large or 2 small onions"), the later one's edit is applied.
  const amounts = findAmounts(tokens).reverse()
  const lineFactor = amounts.length === 1 && PER_SERVING_PATTERN.test(line) ? 1 : factor
  return applyEdits(
    line,
    amounts.flatMap((amount) => scaleAmount({ line, tokens, amount }, lineFactor)),
  )
}

/** The ingredient line `raw` with its amounts multiplied by `factor`. Sizes stay as written. */
export function scaleLine(raw: string, factor: number): string {
  return splitScaledLine(raw, factor)
    .map((segment) => segment.text)
    .join("")
}
