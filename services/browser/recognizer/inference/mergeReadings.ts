import { sumBy } from "@/kitchen/reading/photo/sequences"
import type { LineReading, Span } from "../messages"
import type { Character } from "./decodeCharacters"
import type { Numeral, Numerals } from "./decodeNumerals"

const MIN_NUMBER_CONFIDENCE = 0.9

function isWithin({ position }: Character, span: Span, tolerance: number): boolean {
  return position >= span.start - tolerance && position <= span.end + tolerance
}

function insertFraction(characters: Character[], fraction: Numeral): Character[] {
  const position = (fraction.start + fraction.end) / 2
  return [
    ...characters.filter((character) => !isWithin(character, fraction, 0.04)),
    { text: fraction.text, position, confidence: fraction.confidence },
  ].sort((a, b) => a.position - b.position)
}

/** Puts the fraction model's signs in place of whatever the recognition model made of them. */
export function mergeReadings(
  characters: Character[],
  numerals: Numerals,
  span: Span,
): Omit<LineReading, "span"> {
  const fractions = numerals.fractions.filter(
    ({ start, end }) => start >= span.start && end <= span.end,
  )
  const merged = fractions.reduce(insertFraction, characters)
  const printed = merged.filter(({ text }) => text !== " ")
  return {
    text: merged
      .map(({ text }) => text)
      .join("")
      .trim(),
    confidence: sumBy(printed, ({ confidence }) => confidence) / Math.max(1, printed.length),
    hasDoubtfulNumber: printed.some(
      ({ text, confidence }) => /\p{N}/u.test(text) && confidence < MIN_NUMBER_CONFIDENCE,
    ),
  }
}
