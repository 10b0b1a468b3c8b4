import { formatQuantity } from "./formatQuantity"
import { normalizeDecimals } from "./normalizeDecimals"
import { NUMBER_SOURCE, parseNumber } from "./numbers"
import { parseLine } from "./parseLine"

export interface LineSegment {
  text: string
  isAmount: boolean
}

const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMBER_SOURCE}`)

/** The result of `scaleLine`, split so that a screen can emphasize the amounts. */
export function splitScaledLine(raw: string, factor: number): LineSegment[] {
  const line = normalizeDecimals(raw)
  const number = LEADING_NUMBER_PATTERN.exec(line)?.[0]
  if (!number) return [{ text: line, isAmount: false }]
  const text =
    factor === 1 ? number : formatQuantity(parseNumber(number) * factor, parseLine(line).unit)
  return [
    { text, isAmount: true },
    { text: line.slice(number.length), isAmount: false },
  ]
}

/** The ingredient line `raw` with its amounts multiplied by `factor`. */
export function scaleLine(raw: string, factor: number): string {
  return splitScaledLine(raw, factor)
    .map((segment) => segment.text)
    .join("")
}
