import pluralize from "pluralize"
import { NUMBER_SOURCE, parseNumber } from "../../../amounts/numbers"
import { findUnit } from "../../../amounts/units"
import { isHeading } from "../../../recipe/sections"
import { classifyLine } from "../../text/classifyLine"
import { listWords } from "../../text/vocabulary"
import type { RecognizedLine } from "../recognizedPage"
import { isKnownWord, isMeasureUnit, namesFood } from "../vocabulary"

// The largest amounts that a home recipe plausibly has. "12 cup" and "34 tsp" are ½ and ¾.
const MAX_QUANTITIES: Record<string, number> = {
  tsp: 8,
  tbsp: 10,
  cup: 10,
  pint: 8,
  quart: 8,
  gallon: 5,
  lb: 10,
  stick: 6,
  oz: 64,
  kg: 5,
  l: 6,
  g: 3000,
  ml: 3000,
}
const MIN_LINE_CONFIDENCE = 0.85
const SEASONING_PATTERN = /\bsalt\b|(?:^|black |white |ground )pepper$|^(?:dash|pinch|few)\b/i
const SPELLED_UNIT_PATTERN = /^(?:cup|teaspoon|tablespoon|pound|pint|quart|stick)s?$/i
const MEASURE_PATTERN = new RegExp(`(${NUMBER_SOURCE}) ?-? ?(\\p{L}+)`, "gu")
const CLEAN_START_PATTERN = new RegExp(
  `^${NUMBER_SOURCE}(?:(?: ?[–-] ?| to | or )${NUMBER_SOURCE})?(?:[ -]?\\p{L}|,? \\(| \\d+(?:\\.\\d+|[¼-¾])?-| [x×] )`,
  "u",
)
// The digits of ½ ¼ ¾ ⅓ ⅔ ⅛ ⅜ without their slash, after any whole number.
const UNSLASHED_FRACTION_PATTERN = /^\d?(?:12|14|34|13|23|18|38)$/
const MISREAD_SIGN_PATTERN =
  /(?:^|[^\d])\d?%(?! (?:milk|fat|low|reduced))|[?�]|(?:^|[ (\d])[VYy][234sza]\b|(?:^|[^\d\p{L}.])\/ ?\d|\d\/(?! ?\d)/u
const USUAL_FRACTION_PATTERN = /^(?:1\/(?:[23468]|16)|2\/3|3\/[48]|[57]\/8)$/

/** A line of a recipe after repair, with the recognised lines that it came from. */
interface ScannedLine {
  text: string
  sources: RecognizedLine[]
}

function hasImplausibleMeasure(text: string): boolean {
  return [...text.matchAll(MEASURE_PATTERN)].some(([, number, word]) => {
    const quantity = parseNumber(number)
    if (/^(?:inch|hour)$/i.test(word)) return /^(?:\d?34|\d1[24])$/.test(number)
    return quantity === 0 || quantity > (MAX_QUANTITIES[findUnit(word)?.id ?? ""] ?? Infinity)
  })
}

/** True where `text` has a number that no recipe would print, or the remains of a fraction sign. */
export function hasMisreadNumber(text: string): boolean {
  const fractions = text.match(/\b\d{1,2}\/\d{1,2}\b/g) ?? []
  return (
    MISREAD_SIGN_PATTERN.test(text) ||
    fractions.some((fraction) => !USUAL_FRACTION_PATTERN.test(fraction)) ||
    hasImplausibleMeasure(text)
  )
}

/** True for "cup sugar", "h cup sugar" and "1 2 cup sugar". */
function hasUnreadableAmount(text: string): boolean {
  const startsWithLetter = /^\p{L}/u.test(text)
  const endsWithStrayAmount = /\p{L}\.? (?:\d|[\d/]{3}|\d?[¼-¾⅐-⅞])$/u.test(text)
  if (!startsWithLetter && (endsWithStrayAmount || !CLEAN_START_PATTERN.test(text))) return true
  const [first, second = ""] = text.replace(/^[\p{N}/.,– -]+/u, "").split(" ")
  if (first.length <= 2 && isMeasureUnit(second) && !/^fl/i.test(first)) return true
  if (!startsWithLetter) return false
  const isStrayMark = /^.{1,2}$|\p{N}/u.test(first) && !isKnownWord(first.toLowerCase())
  return isStrayMark || isMeasureUnit(first) || findUnit(first)?.kind === "container"
}

/** "1 cups" has lost a fraction, and "2 cup" was one. A size, as in "1 2 pound hen", is singular. */
function disagreesWithUnit(text: string): boolean {
  return [...text.matchAll(MEASURE_PATTERN)].some(({ 1: number, 2: word, index }) => {
    if (!SPELLED_UNIT_PATTERN.test(word)) return false
    return /s$/i.test(word) ? parseNumber(number) <= 1 : parseNumber(number) > 1 && index === 0
  })
}

/** "12 onion" and "2 onion" were fractions, and "1 onions" has lost one. */
function disagreesWithFood(text: string): boolean {
  const [, number, name] = /^(\d+) (\p{L}[^,(]*)/u.exec(text) ?? []
  const words = listWords(name ?? "")
  if (!number || isMeasureUnit(words[0])) return false
  const hasPlural = words.some((word) => pluralize.singular(word) !== word)
  if (UNSLASHED_FRACTION_PATTERN.test(number)) return !hasPlural || number.length > 2
  return words.length === 1 && namesFood(name) && hasPlural === (number === "1")
}

function listNumbers(lines: { text: string }[]): string {
  return lines.flatMap(({ text }) => text.match(/[\p{N}/]+/gu) ?? []).join(" ")
}

/** The items of a list in running text share their sources, and are compared together. */
function wasRepaired({ sources }: ScannedLine, ingredients: ScannedLine[]): boolean {
  const items = ingredients.filter((item) => item.sources[0] === sources[0])
  return listNumbers(items) !== listNumbers(sources)
}

function isVisiblyMisread(text: string): boolean {
  return (
    hasMisreadNumber(text) ||
    hasUnreadableAmount(text) ||
    disagreesWithUnit(text) ||
    disagreesWithFood(text)
  )
}

/** True for "eggs, beaten", but not for a line that needs no amount: "Salt", "oil, for frying". */
function mayHaveLostCount(text: string): boolean {
  return (
    !/\p{N}/u.test(text) && !SEASONING_PATTERN.test(text) && classifyLine(text) !== "unmeasured"
  )
}

/**
 * The phones' recogniser has no fraction signs and gives no confidence. It can read ½ as "1" or
 * "12", and 2½ as "2", and leave a line that looks right.
 */
function couldHideFraction(text: string, hasMisreadSigns: boolean): boolean {
  const [, number, word] = /^(\d+) ?(\p{L}+)/u.exec(text) ?? []
  if (!number) return false
  const unit = findUnit(word)
  if (unit?.id === "g" || unit?.id === "ml") return false
  if (!isMeasureUnit(word)) return hasMisreadSigns && number === "1" && !/\begg\b/i.test(text)
  const isConfirmedByPlural = word.length > 3 && /s$/i.test(word)
  const resemblesSign = /^[1-4]$/.test(number) || UNSLASHED_FRACTION_PATTERN.test(number)
  return hasMisreadSigns ? resemblesSign : resemblesSign && !isConfirmedByPlural
}

/** Returns the indexes of the `ingredients` whose amounts need to be checked against the photo. */
export function findDoubtfulAmounts(ingredients: ScannedLine[]): number[] {
  const misreadLines = new Set(
    ingredients.filter(
      (line) =>
        !isHeading(line.text) && (wasRepaired(line, ingredients) || isVisiblyMisread(line.text)),
    ),
  )
  const hasMisreadSigns = misreadLines.size > 0
  const printsSlashedFractions =
    !hasMisreadSigns && ingredients.filter(({ text }) => /\d\/\d/.test(text)).length > 1

  return ingredients.flatMap((line, index) => {
    const { text, sources } = line
    const isUnverified = sources.some(({ confidence }) => confidence === undefined)
    const isDoubtful =
      misreadLines.has(line) ||
      mayHaveLostCount(text) ||
      sources.some(
        ({ hasDoubtfulNumber, confidence = 1 }) =>
          hasDoubtfulNumber || confidence < MIN_LINE_CONFIDENCE,
      ) ||
      (isUnverified && !printsSlashedFractions && couldHideFraction(text, hasMisreadSigns))
    return isDoubtful && !isHeading(text) ? index : []
  })
}
