import { findUnit } from "../../../amounts/units"
import { SIZE_WORDS } from "../../../amounts/vocabulary"
import { classifyLine } from "../../text/classifyLine"
import { isKnownWord, isMeasureUnit, namesFood } from "../vocabulary"

const PRONOUN_PATTERN =
  /\bI (?:can|cream|butter|slice|sprinkle|drop|salt) (?:\p{Ll}+ )?(?:the|it|you|a|my)\b/u

function isCountable(word: string): boolean {
  return findUnit(word) !== undefined || SIZE_WORDS.has(word.toLowerCase()) || namesFood(word)
}

/** "2 Ibs", "8 0z" and "at 3509" have units that look like digits. */
function repairUnits(text: string): string {
  return text
    .replace(/\b[Il]{2}b\b/g, "1lb")
    .replace(/(\p{N} ?)(ups? )/gu, "$1c$2")
    .replace(/(^|[\p{N} (-])[I1|]b(s?)\b/gu, "$1lb$2")
    .replace(/(\p{N}[ -]?)0(z)\b/giu, "$1o$2")
    .replace(/\b((?:to|at) [2-5](?:00|25|50|75))[09]\b/gi, "$1°")
}

/** "l cup", "I/2" and "35O" have digits that look like letters. */
function repairDigits(text: string): string {
  return text
    .replace(/(^|\P{N} |\()[Il|!i[\]] (\p{L}+)/gu, (match, prefix: string, word: string) =>
      isCountable(word) && !PRONOUN_PATTERN.test(text) ? `${prefix}1 ${word}` : match,
    )
    .replace(/^[Il](\p{L}{3,})/u, (match, word: string) =>
      isCountable(word) && !isKnownWord(match.toLowerCase()) ? `1 ${word}` : match,
    )
    .replace(/\b[Il](?=\/\d|\d| ?[¼-¾⅐-⅞]| \d\/\d| \(\d|[Oo] min)/g, "1")
    .replace(/\d[Oo]{1,2}(?=\d|\b|g\b|ml\b|[FC]\b)/g, (digits) => digits.replace(/o/gi, "0"))
}

/** A speck or a bullet is read as punctuation. ".5 lb" is left alone. */
function stripLeadingMarks(text: string): string {
  return text.replace(
    /^(?!\.(?:5|25|75) )[.,:;'"‘’“”_~]{1,2} ?(?=\p{N})|^[.,:;_~]{1,2} ?(?=\p{L})/u,
    "",
  )
}

function repairSpacing(text: string): string {
  return text
    .replace(/(^|[^\d/])([1-9])(1\/[2348]|2\/3|3\/[48]|[57]\/8)(?![\d/])/g, "$1$2 $3")
    .replace(/(\p{N})(?=\p{L}{3}|\(|[ctT]\.)/gu, "$1 ")
    .replace(/(\p{Ll}{2})(?=\p{N})|(\p{L}\.)(?=\()/gu, "$1$2 ")
    .replace(/^(\p{N}{1,2})[.,:'’-] ?(\p{L}+)(?=\.? )/u, (match, amount: string, word: string) =>
      isMeasureUnit(word) && !/^Pound$/.test(word) ? `${amount} ${word}` : match,
    )
}

/** "1 Heat the oven" is a numbered step, not one of something. */
function punctuateStepNumber(text: string): string {
  const match = /^(\d{1,2}) (\p{Lu}\p{L}*,? \p{Ll}.*)$/u.exec(text)
  return match && classifyLine(match[2]) === "instruction" ? `${match[1]}. ${match[2]}` : text
}

/** Makes the repairs that have only one reading. "34 cup" and "% cup" have several, and stay. */
export function repairNumbers(text: string): string {
  return punctuateStepNumber(repairSpacing(repairDigits(repairUnits(stripLeadingMarks(text)))))
}
