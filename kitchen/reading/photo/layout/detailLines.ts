import { startsLowerCase } from "../../text/letterCase"
import { isDetailLabel, parseDetails } from "../../text/parseDetails"
import { getMiddle, getRight } from "../geometry"
import { namesDish } from "../vocabulary"
import type { PlacedLine } from "./placeLines"

// In line heights.
const MAX_VALUE_DISTANCE = 1.8
const MAX_BADGE_WORD_COUNT = 3
const TRAILING_YIELD_PATTERN = /^(.{3,80}?)[ ,–—-]{1,3}(\(?(?:serves|makes|yields?|servings)\b.*)$/i
const BARE_YIELD_PATTERN = /^About [\d½]{1,3} (?:dozen(?: (\p{L}+))?|(\p{L}+))\.?$/iu

function findValue(label: PlacedLine, lines: PlacedLine[]): PlacedLine | undefined {
  return lines.find(
    ({ text, box }) =>
      box.x < getRight(label.box) &&
      getRight(box) > label.box.x &&
      Math.abs(getMiddle(box) - getMiddle(label.box)) < MAX_VALUE_DISTANCE * box.height &&
      /^[\d –-]{1,7}(?:$|min|h(?:ou)?r)/i.test(text) &&
      parseDetails(`${label.text} ${text}`),
  )
}

/** Joins each cell of a strip that prints "Prep time" over or under "15 mins". */
export function joinStackedDetails(lines: PlacedLine[]): PlacedLine[] {
  const values = lines.map((line) =>
    isDetailLabel(line.text) ? findValue(line, lines) : undefined,
  )
  const joinedValues = new Set(values)
  return lines.flatMap((line, index) => {
    const value = values[index]
    if (value) return { ...line, text: `${line.text} ${value.text}` }
    return joinedValues.has(line) ? [] : line
  })
}

/** Removes the badges of "SERVES 4 PREP 10 mins EASY V". Any other text is unchanged. */
export function stripBadges(text: string): string {
  const words = text.split(" ")
  for (let count = 0; count <= MAX_BADGE_WORD_COUNT; count++) {
    if (parseDetails(words.join(" "))) return words.join(" ")
    if (!/^\p{Lu}+$/u.test(words.pop() ?? "")) break
  }
  return text
}

/** Adds the "Makes" that packets omit from "About 16 brownies" and "About 4 dozen". */
export function labelBareYield(text: string): string {
  const match = BARE_YIELD_PATTERN.exec(text)
  const noun = match?.[1] ?? match?.[2]
  return match && !startsLowerCase(text) && (!noun || namesDish(noun))
    ? `Makes ${text.toLowerCase()}`
    : text
}

/** Splits "Oat Bars Serves 6" into a name and a yield. Any other text is returned as one item. */
export function splitTrailingYield(text: string): string[] {
  const [, name, detail] = TRAILING_YIELD_PATTERN.exec(text) ?? []
  return detail && parseDetails(detail) ? [name, detail] : [text]
}
