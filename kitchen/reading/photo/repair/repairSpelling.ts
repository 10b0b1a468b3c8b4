import { findUnit } from "../../../amounts/units"
import { endsSentence } from "../../cleanLines"
import { startsWithAmount } from "../../text/classifyLine"
import { isTitleCase } from "../../text/letterCase"
import { isKnownWord, isMeasureUnit } from "../vocabulary"

const MIN_WORD_LENGTH = 3
const MIN_LONG_WORD_LENGTH = 7
const MAX_WORD_LENGTH = 24

// What a recogniser reports, and what was printed. "f" stands for the fl and fi ligatures.
const CONFUSIONS = [
  ["c", "e"],
  ["e", "c"],
  ["i", "l"],
  ["l", "i"],
  ["1", "l"],
  ["1", "i"],

  ["q", "g"],

  ["rn", "m"],
  ["f", "fl"],
  ["f", "fi"],
]
// These would turn a short word into another real one.
const LONG_WORD_CONFUSIONS = [
  ...CONFUSIONS,
  ["n", "u"],
  ["n", "a"],
  ["c", "o"],
  ["o", "c"],
  ["o", "e"],
  ["o", "a"],
]
// Words that are never the start or end of a compound, so a space beside them was lost.
const SEPARATE_WORD_PATTERN =
  /^(?:and|the|with|until|into|add|chopped|sliced|grated|melted|baking|large)$/

// "flour" without its ligature is another word, so only its context tells.
const FLOUR_PATTERN =
  /\b(?:cups?|c\.|\w*spoons?|sifted|purpose|plain|raising|rising|wheat) four\b|\b(?:the|remaining|add|sift|with|and) four(?=[,.;]| and\b)|, four,(?! (?:or |and )?five)/gi

// The bullets of a list in running text are read as full stops.
const INLINE_BULLET_PATTERN = /([\p{L})]) [.·•](?!5|25|75) ?(?=\p{N})/gu
// "Apple Pie IL" is "Apple Pie II."
const ROMAN_NUMERAL_PATTERN = /(\p{Lu}\p{Ll}{1,20} |\. or )(?!1+\b)([Il1]{1,2}[Il1L]|l)(?=\.|$)/gu

function findRespelling(word: string): string | undefined {
  const withoutZeros = word.replace(/0/g, "o")
  if (isKnownWord(withoutZeros)) return withoutZeros
  const confusions = word.length >= MIN_LONG_WORD_LENGTH ? LONG_WORD_CONFUSIONS : CONFUSIONS
  for (const [misread, printed] of confusions) {
    for (let index = word.indexOf(misread); index >= 0; index = word.indexOf(misread, index + 1)) {
      const candidate = word.slice(0, index) + printed + word.slice(index + misread.length)
      const isLongEnough =
        word.length > MIN_WORD_LENGTH || /^(?:can|cod|cup|cut|egg|oil)$/.test(candidate)
      if (isLongEnough && isKnownWord(candidate)) return candidate
    }
  }
  return undefined
}

function findLostSpace(word: string): number | undefined {
  for (let index = MIN_WORD_LENGTH; index <= word.length - MIN_WORD_LENGTH; index++) {
    const parts = [word.slice(0, index), word.slice(index)]
    const isSeparate =
      isMeasureUnit(parts[0]) || parts.some((part) => SEPARATE_WORD_PATTERN.test(part))
    if (isSeparate && parts.every(isKnownWord)) return index
  }
  return undefined
}

function matchCase(word: string, original: string): string {
  if (!/[a-z]{2}/.test(original)) return word.toUpperCase()
  const isCapitalized = original[0] === word[0].toUpperCase()
  return isCapitalized ? original[0] + word.slice(1) : word
}

function repairWord(original: string): string {
  const word = original.toLowerCase()
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH || isKnownWord(word))
    return original
  const respelling = findRespelling(word)
  if (respelling) return matchCase(respelling, original)
  const spaceIndex = findLostSpace(word)
  return spaceIndex ? `${original.slice(0, spaceIndex)} ${original.slice(spaceIndex)}` : original
}

function repairPunctuation(text: string): string {
  return text
    .replace(/(\p{L}[,;]|\p{Ll}{2}\.|\))(?=\p{L})/gu, "$1 ")
    .replace(/(\p{Ll}[,;])(?=\p{N})/gu, "$1 ")
    .replace(INLINE_BULLET_PATTERN, "$1, ")
    .replace(/ ([,;.])(?= |$)/g, "$1")
    .replace(/ ?\.{2,} ?/g, " ")
    .trim()
    .replace(/\b(\p{L}{3,20})\.(?= \p{Ll})/gu, (match, word: string) =>
      isKnownWord(word.toLowerCase()) && !findUnit(word) && endsSentence(match)
        ? `${word},`
        : match,
    )
}

/** ® is read as "@" or "?". A question mark is kept where it can end a sentence. */
function repairTrademarks(text: string): string {
  const isName = startsWithAmount(text) || (isTitleCase(text) && !text.endsWith("?"))
  const pattern = isName
    ? /(\p{Lu}[\p{L}'’]{1,20})[@?](?=[ ,]|$)/gu
    : /(\p{Lu}[\p{L}'’]{1,20})(?:@(?=[ ,]|$)|\?(?= \p{Ll}))/gu
  return text.replace(pattern, "$1®")
}

/** Joins "cinna mon", where neither part is a word and the whole is. */
function joinSplitWords(text: string): string {
  return text.replace(
    /\b([A-Za-z]{1,12}) (?=([a-z]{1,12})\b)/g,
    (match, head: string, tail: string) => {
      const parts = [head.toLowerCase(), tail]
      return !parts.some(isKnownWord) && isKnownWord(parts.join("")) ? head : match
    },
  )
}

/** Corrects an unknown word that is one typical misreading away from a usual word of recipes. */
export function repairSpelling(text: string): string {
  if (/www\.|https?:|\.com\b/i.test(text)) return text
  return joinSplitWords(repairTrademarks(repairPunctuation(text)))
    .replace(
      ROMAN_NUMERAL_PATTERN,
      (_, name: string, numeral: string) => name + "I".repeat(numeral.length),
    )
    .replace(/\bT0\b/g, "TO")
    .replace(/\p{L}(?:[01]{0,2}\p{L})*/gu, repairWord)
    .replace(FLOUR_PATTERN, (match) => match.replace("four", "flour"))
}
