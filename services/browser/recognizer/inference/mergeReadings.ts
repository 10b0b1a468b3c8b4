import { sumBy } from "@/kitchen/reading/photo/sequences"
import type { LineReading, Span } from "../messages"
import type { Character } from "./decodeCharacters"
import type { Numeral, Numerals } from "./decodeNumerals"

const HIGH_CONFIDENCE = 0.9
const MIN_CONTRADICTION_CONFIDENCE = 0.7
// The confidence given to a numeral on which the two models differ.
const UNCONFIRMED = 0
// In line heights. The recognition model reports a character near, and often before, its glyph.
const DIGIT_TOLERANCE = 0.17
const SIGN_TOLERANCE = 0.25
const MAX_WHOLE_NUMBER_DISTANCE = 0.5
// What the recognition model makes of the parts of a fraction sign.
const SIGN_PART_PATTERN = /[\d/%VYyIl'"’]/

export function getMeanCharacterConfidence(characters: Character[]): number {
  const printed = characters.filter(({ text }) => text !== " ")
  return sumBy(printed, ({ confidence }) => confidence) / Math.max(1, printed.length)
}

function isWithin({ position }: Character, span: Span, tolerance: number): boolean {
  return position >= span.start - tolerance && position <= span.end + tolerance
}

function isLetter({ text }: Character): boolean {
  return /\p{L}/u.test(text)
}

function isSameDigit(character: Character, digit: Numeral): boolean {
  return character.text === digit.text && isWithin(character, digit, DIGIT_TOLERANCE)
}

function insertNumeral(characters: Character[], numeral: Numeral, confidence: number): Character[] {
  const inserted = { text: numeral.text, position: (numeral.start + numeral.end) / 2, confidence }
  return [...characters, inserted].sort((a, b) => a.position - b.position)
}

/** The fraction model sometimes fires on italics and logos, inside a clearly read word. */
function isInsideWord(fraction: Numeral, characters: Character[]): boolean {
  const isClearLetter = (character: Character | undefined): boolean =>
    character !== undefined && isLetter(character) && character.confidence > HIGH_CONFIDENCE
  return characters.some(
    (character, index) =>
      isWithin(character, fraction, 0) &&
      isClearLetter(character) &&
      (isClearLetter(characters[index - 1]) ||
        (isClearLetter(characters[index + 1]) && fraction.confidence < HIGH_CONFIDENCE)),
  )
}

function isPartOfSign(character: Character, fraction: Numeral): boolean {
  if (/[ (-]/.test(character.text)) return false
  if (isLetter(character) && character.position > fraction.end) return false
  return isWithin(character, fraction, SIGN_PART_PATTERN.test(character.text) ? SIGN_TOLERANCE : 0)
}

/** True for a character that may be a whole number, or is a clear digit which the sign lacks. */
function contradictsSign({ text, position, confidence }: Character, fraction: Numeral): boolean {
  const isOtherDigit = /\d/.test(text) && !fraction.text.normalize("NFKD").includes(text)
  return (
    position < fraction.start - SIGN_TOLERANCE / 2 ||
    (isOtherDigit && confidence > MIN_CONTRADICTION_CONFIDENCE)
  )
}

function replaceWithFraction(
  characters: Character[],
  fraction: Numeral,
  digits: Numeral[],
): Character[] {
  const wholeNumber = digits
    .filter(({ end }) => end <= fraction.start)
    .map((digit) => characters.find((character) => isSameDigit(character, digit)))
  const replaced = characters.filter(
    (character) => isPartOfSign(character, fraction) && !wholeNumber.includes(character),
  )
  const kept = characters.filter((character) => !replaced.includes(character))
  const isContradicted = replaced.some((character) => contradictsSign(character, fraction))
  return insertNumeral(kept, fraction, isContradicted ? UNCONFIRMED : fraction.confidence)
}

/** Supplies a digit of an amount that the recognition model missed, or read as "l" or "I". */
function supplyDigit(characters: Character[], digit: Numeral): Character[] {
  const nearby = characters.filter((character) => isWithin(character, digit, DIGIT_TOLERANCE))
  if (nearby.some(({ text }) => /\d/.test(text))) return characters
  const stroke = digit.text === "1" ? nearby.find(({ text }) => /[Il|!i]/.test(text)) : undefined
  if (stroke) {
    const others = characters.filter((character) => character !== stroke)
    return insertNumeral(others, digit, digit.confidence)
  }
  return nearby.some(isLetter) ? characters : insertNumeral(characters, digit, UNCONFIRMED)
}

/** Returns the position of the first word of two or more letters, before which an amount stands. */
function findFirstWordPosition(characters: Character[]): number {
  const startsWord = (character: Character, index: number): boolean =>
    isLetter(character) && /[\p{L}.]/u.test(characters[index + 1]?.text ?? "")
  return characters.find(startsWord)?.position ?? Infinity
}

function isDoubtfulNumber(character: Character, digits: Numeral[], isInAmount: boolean): boolean {
  if (!/\p{N}/u.test(character.text)) return false
  const isConfident = character.confidence >= HIGH_CONFIDENCE
  if (!/\d/.test(character.text) || character.confidence === UNCONFIRMED) return !isConfident
  const isConfirmed = digits.some((digit) => isSameDigit(character, digit))
  return !isConfirmed && (isInAmount || !isConfident)
}

/**
 * Puts the fraction model's signs in place of whatever the recognition model made of them. A digit
 * of a leading amount is trusted only where both models read it alike.
 */
export function mergeReadings(
  recognized: Character[],
  numerals: Numerals,
): Omit<LineReading, "span"> {
  const { digits } = numerals
  const fractions = numerals.fractions.filter((fraction) => !isInsideWord(fraction, recognized))
  const amountEnd = findFirstWordPosition(recognized)
  const amountDigits = digits.filter(
    ({ end, confidence }) =>
      confidence > HIGH_CONFIDENCE &&
      (end < amountEnd - DIGIT_TOLERANCE ||
        fractions.some(({ start }) => start >= end && start - end < MAX_WHOLE_NUMBER_DISTANCE)),
  )
  const characters = fractions.reduce(
    (merged, fraction) => replaceWithFraction(merged, fraction, digits),
    amountDigits.reduce(supplyDigit, recognized),
  )
  const text = characters.map((character) => character.text).join("")
  return {
    text: text
      .replace(/ +/g, " ")
      .replace(/([¼-¾⅓-⅞])(?=\p{L})/gu, "$1 ")
      .trim(),
    confidence: getMeanCharacterConfidence(characters),
    hasDoubtfulNumber: characters.some((character) =>
      isDoubtfulNumber(character, digits, character.position < amountEnd),
    ),
  }
}
