import { NUMBER_SOURCE } from "../../amounts/numbers"
import { findUnit } from "../../amounts/units"
import { isHeading } from "../../recipe/sections"
import { endsSentence, stripBullet, stripStepNumber, tidyLine } from "../cleanLines"
import { isTitleCase, isUpperCase } from "./letterCase"
import { parseDetails } from "./parseDetails"
import { isAside, isGreeting } from "./surroundings"
import {
  ADVERBS,
  AMBIGUOUS_VERBS,
  CLAUSE_OPENERS,
  COOKING_VERBS,
  FOOD_WORDS,
  FUNCTION_WORDS,
  GENERAL_VERBS,
  KITCHEN_WORDS,
  countWords,
  listWords,
} from "./vocabulary"

/** What a line looks like without its context. */
export type LineKind =
  | "measured" // "2 cups flour", "3 eggs", "Suet, 50 g"
  | "counted" // "2 quinces", "12 High Street"
  | "unmeasured" // "Salt, to taste", "A knob of lard"
  | "food" // "Olive oil", "Banana Bread"
  | "phrase" // "Sumac", or a name
  | "heading" // "For the sauce"
  | "instruction" // "Stir well."
  | "cookingProse" // "The dough will be sticky."
  | "prose" // Any other sentence, in any language.
  | "conversation" // "Hi there,", "I hope you are well."
  | "aside" // See isAside.

const MAX_CLASSIFIED_LENGTH = 400
const MAX_CUED_WORD_COUNT = 8
const MAX_PHRASE_WORD_COUNT = 12
const MAX_FOOD_WORD_COUNT = 20

const LEADING_AMOUNT_PATTERN = new RegExp(
  `^(?:(?:about|approx\\.?|ca\\.?|scant|optional:) |[~(])?${NUMBER_SOURCE}`,
  "i",
)
const NON_AMOUNT_PATTERN =
  /^(?:about )?\d+(?:(?: ?[–-] ?| to )\d+)?(?::\d\d|(?:st|nd|rd|th)\b|[ -]?(?:(?:sec(?:ond)?s?|min(?:ute)?s?|hours?|hrs?|days?|weeks?|years?|degrees|ingredients?|[ap]m)\b|[°º]))/i
const MEASURE_PATTERN = /[\d¼-¾⅐-⅞] ?(\p{L}+)/gu
const TRAILING_AMOUNT_PATTERN = /[,:=–—-] ?[\d¼-¾⅐-⅞][\d/.,]{0,4}(?: ?\p{L}+\.?){0,2}$| x ?\d+$/u
const INGREDIENT_CUE_PATTERN =
  /\b(?:to taste|as (?:needed|required|desired)|optional|to (?:serve|garnish|decorate|finish|top)|for (?:garnish|\w+ing)|q\.b)\b|^(?:(?:the |finely |grated )*(?:juice|zest|rind)(?: and \w+)? (?:of|from)|(?:toppings?|garnish):|salt (?:and|&) )/i
const COMPOUND_FOOD_PATTERN =
  /^(?:brown (?:sugar|rice|bread)|cream cheese|ice (?:cream|water|cubes))/i
const QUANTIFIER_PATTERN =
  /^(?:an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|few|some|several|good|big|small|large|generous|heaped|level)$/
const COMPONENT_HEADING_PATTERN = /^for(?: [^ :,.]+){1,5}$/i
const INNER_STOP_PATTERN = /\p{L}{5}[.!?] \p{L}/u
const SENTENCE_CUE_PATTERN =
  /^(?:(?:ok|okay|so|well|right),? )?(?:i|we|you|he|she|it|here|this|that)(?:['’]\w+)? |[:?]$|[。，]/i
const PERSONAL_PATTERN = /\b(?:i|me|my|we|us|our|you|your|he|she|her|his|here)\b|\?$/i

export function isSentenceKind(kind: string): boolean {
  return ["instruction", "cookingProse", "prose", "conversation"].includes(kind)
}

function isVerb(word: string): boolean {
  return COOKING_VERBS.has(word) || GENERAL_VERBS.has(word)
}

/** True when `text` starts with a number that is not a time, temperature or ordinal. */
export function startsWithAmount(text: string): boolean {
  return LEADING_AMOUNT_PATTERN.test(text) && !NON_AMOUNT_PATTERN.test(text)
}

function isMeasureUnit(word: string): boolean {
  const kind = findUnit(word)?.kind
  return kind === "volume" || kind === "weight"
}

/** True when `text` holds a volume or a weight. */
function hasMeasure(text: string): boolean {
  return Array.from(text.matchAll(MEASURE_PATTERN)).some(([, word]) => isMeasureUnit(word))
}

/** True for an amount in words: "a good pinch of mace", "two eggs". */
function startsWithWordedAmount(words: string[]): boolean {
  const nounIndex = words.findIndex((word) => !QUANTIFIER_PATTERN.test(word))
  if (nounIndex < 0 || words.length - nounIndex > MAX_PHRASE_WORD_COUNT) return false
  if (findUnit(words[nounIndex]) && words[nounIndex + 1] === "of") return true
  if (nounIndex === 0) return false
  if (isMeasureUnit(words[nounIndex])) return true
  return words.length === nounIndex + 1 && countWords(words, FOOD_WORDS) > 0
}

function startsWithImperative(clause: string): boolean {
  const words = listWords(clause)
  const verbIndex = words.findIndex((word) => !ADVERBS.has(word))
  if (verbIndex < 0) return false
  const [verb, ...objectWords] = words.slice(verbIndex)
  if (objectWords[0] === "of") return false
  if (isVerb(verb)) return true
  if (CLAUSE_OPENERS.has(verb)) {
    return objectWords.some(
      (word, index) => index > 0 && index < objectWords.length - 1 && COOKING_VERBS.has(word),
    )
  }
  if (!AMBIGUOUS_VERBS.has(verb)) return false
  if (/\d ?(?:min|hour|hr|°)|^cream (?:butter|sugar|shortening|marg|oleo)/i.test(clause))
    return true
  if (objectWords[0] === "and") return isVerb(objectWords[1]) || AMBIGUOUS_VERBS.has(objectWords[1])
  if (/^(?:for|or|to|from)$/.test(objectWords[0])) return false
  if (countWords(objectWords.slice(0, 2), FUNCTION_WORDS) > 0) return true
  if (INGREDIENT_CUE_PATTERN.test(clause) || COMPOUND_FOOD_PATTERN.test(clause)) return false
  return countWords(objectWords, FUNCTION_WORDS) > 0 || endsSentence(clause)
}

function isInstruction(text: string, words: string[]): boolean {
  if (/^(?:optional )?garnish ?[:(]/i.test(text)) return false
  if (startsWithImperative(text)) return true
  // The imperative may follow an inline heading ("Sauce: melt…") or a clause ("Once cool, add…").
  const opensWithClause = CLAUSE_OPENERS.has(words[0]) || ADVERBS.has(words[0])
  const clauses = text.split(opensWithClause ? /[,:] / : /: | [–—-] /).slice(1, 3)
  return clauses.some(startsWithImperative)
}

function countCookingWords(words: string[]): number {
  return [COOKING_VERBS, AMBIGUOUS_VERBS, KITCHEN_WORDS].reduce(
    (count, vocabulary) => count + countWords(words, vocabulary),
    0,
  )
}

function classifySentence(text: string, words: string[]): LineKind {
  const cookingWordCount = countCookingWords(words)
  const evidenceCount = cookingWordCount + countWords(words, FOOD_WORDS)
  if (!PERSONAL_PATTERN.test(text)) return evidenceCount > 0 ? "cookingProse" : "prose"
  return cookingWordCount > 0 && evidenceCount > 1 ? "cookingProse" : "conversation"
}

/** Tells "Bring to the boil" from "Bring your glasses". */
function classifyImperative(text: string, words: string[]): LineKind {
  const isPersonal =
    PERSONAL_PATTERN.test(text) && countCookingWords(words) + countWords(words, FOOD_WORDS) === 0
  return isPersonal ? "conversation" : "instruction"
}

/** Classifies a line that has neither a leading amount nor an imperative. */
function classifyStatement(fullText: string, text: string, words: string[]): LineKind {
  const isSentence = words.length > 2 && (endsSentence(text) || INNER_STOP_PATTERN.test(text))
  // A long name in title case is a dish, whatever it says: "Plum Sauce for Canning".
  const isLongName = !isSentence && words.length > 3 && isTitleCase(text) && !isUpperCase(text)
  if (isLongName && /^\p{Lu}/u.test(text)) return "food"

  const hasCue =
    INGREDIENT_CUE_PATTERN.test(fullText) && (!isSentence || words.length <= MAX_CUED_WORD_COUNT)
  if (hasCue || startsWithWordedAmount(words)) return "unmeasured"

  const hasFood = countWords(words, FOOD_WORDS) > 0
  const maxWordCount = hasFood ? MAX_FOOD_WORD_COUNT : MAX_PHRASE_WORD_COUNT
  if (isSentence || words.length > maxWordCount || SENTENCE_CUE_PATTERN.test(text)) {
    return classifySentence(text, words)
  }
  if (hasMeasure(fullText)) return "measured"
  if (TRAILING_AMOUNT_PATTERN.test(text)) return "counted"
  return hasFood ? "food" : "phrase"
}

/** Classifies a tidied line that has no list marker. */
export function classifyLine(line: string): LineKind {
  const fullText = line.slice(0, MAX_CLASSIFIED_LENGTH)
  const hasAmount = startsWithAmount(fullText)
  const isMeasured = hasAmount && hasMeasure(fullText)
  if (!isMeasured && isAside(fullText)) return "aside"

  const text = fullText.replace(/ ?\([^()]*\)/g, "") || fullText
  const words = listWords(text)
  if (words.length === 0 || isGreeting(text)) return "conversation"
  if (hasAmount) {
    const isLongSentence = words.length > MAX_CUED_WORD_COUNT && endsSentence(text)
    const namesFood = isMeasured || countWords(words, FOOD_WORDS) > 0
    return namesFood && !isLongSentence ? "measured" : "counted"
  }
  if (isHeading(line) || COMPONENT_HEADING_PATTERN.test(text)) {
    return PERSONAL_PATTERN.test(text) ? "conversation" : "heading"
  }
  return isInstruction(text, words)
    ? classifyImperative(text, words)
    : classifyStatement(fullText, text, words)
}

/** Removes a list number, but not the amount of "2 - eggs" or "(2) 14 oz cans". */
export function stripListNumber(line: string): string {
  const text = stripStepNumber(line)
  const isAmount = /^\d+ ?[:–—-]|^\(\d/.test(line) && !isSentenceKind(classifyLine(text))
  return isAmount ? line : text
}

/** True when `line`, with or without a list marker, reads as an ingredient in any context. */
export function isIngredientLike(line: string): boolean {
  const text = stripListNumber(stripBullet(tidyLine(line)))
  return ["measured", "counted", "unmeasured"].includes(classifyLine(text)) && !parseDetails(text)
}
