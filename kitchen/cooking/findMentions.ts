import {
  DESCRIBED_NOUNS,
  DISTINCT_FOOD_PATTERN,
  MADE_SAUCE_PATTERN,
  PREPARATION_NOUNS,
} from "./foodWords"
import { type IndexedIngredient, type KeywordEntry, RANK } from "./indexIngredients"
import { listWords } from "./listWords"

/** A phrase of a step, with the ingredient lines that it fits equally well. */
export interface Mention {
  candidates: IndexedIngredient[]
  /** Lines that the phrase fits less well, such as "1 egg yolk" for "the eggs". */
  alternatives: IndexedIngredient[]
  /** The phrase means something else where an earlier step has used the line: "the mustard sauce". */
  isFirstUseOnly: boolean
}

interface Match extends KeywordEntry {
  start: number
  end: number
}

const MAX_EXTENSION_WORD_COUNT = 4
const GROUP_PRODUCT_PATTERN = /^(?:oil|stock|sauce|shortening)$/
/** Phrases in which a food word names no ingredient: a verb, or a liquid from the cooking. */
const NON_INGREDIENT_PATTERN = new RegExp(
  [
    "(?:pan|own|its|their|any|the|accumulated|cooking) juices\\b",
    "\\bcream (?=the\\b|together|butter|softened|until)",
    "\\b(?:pasta|cooking|salted|running|simmering|soaking|excess|(?:pot|pan|bowl|plenty) of(?: [a-z]{1,10})?|under(?: [a-z]{1,10})?) water\\b",
    "\\bexcess (?:oil|flour|fat)\\b",
    "\\b[a-z]{1,20}[-/][a-z]{1,20} mixture\\b",
    "\\b(?:to|into|from|of|over) the [a-z]{1,20} and [a-z]{1,20} mixture\\b",
    "\\b(?:water|ice) bath\\b",
    "\\b(?:and seed|(?:adjust|check|correct|for)(?: the)? seasonings?|vegetable (?:spray|brush))\\b",
  ].join("|"),
  "gi",
)

/** Water for washing or for filling a pot. The words before it are kept. */
const UTILITY_WATER_PATTERN = /\b((?:wash|rinse|fill)\b[^.,;]{0,40}) water\b/gi
const MEASURED_WATER_PATTERN =
  /\b(?:add|pour in|stir in|place the|combine|mix|whisk|remaining|rest of|cups?|tbsp|tablespoons?|teaspoons?|ml)\b[^.]{0,60} water\b/i

/** Extends the keyword at `index` over the neighboring words that its ingredient line has too. */
function extendMatch(words: readonly string[], index: number, entry: KeywordEntry): Match {
  let start = index
  let end = index + 1
  while (index - start < MAX_EXTENSION_WORD_COUNT && entry.ingredient.words.has(words[start - 1]))
    start--
  while (end - index <= MAX_EXTENSION_WORD_COUNT && entry.ingredient.words.has(words[end])) end++
  return { ...entry, start, end }
}

/** False for a lone fragment, and for a word that is part of another food: "butter" in "peanut butter". */
function namesIngredient(
  words: readonly string[],
  { ingredient, rank, start, end }: Match,
): boolean {
  if (end - start > 1) return true
  // The general word of "vegetable oil"  does not stand for a group of foods.
  if (!ingredient.words.has(words[start]) && GROUP_PRODUCT_PATTERN.test(words[end] ?? ""))
    return false
  return rank > RANK.fragment && !DISTINCT_FOOD_PATTERN.test(`${words[start - 1]} ${words[start]}`)
}

function describesDish(words: readonly string[], { end }: Match): boolean {
  return (
    DESCRIBED_NOUNS.has(words[end]) || MADE_SAUCE_PATTERN.test(`${words[end - 1]} ${words[end]}`)
  )
}

/** A longer match beats a shorter one, and rank decides between equal lengths. */
function scoreMatch({ start, end, rank }: Match): number {
  return (end - start) * 10 + rank
}

function selectByScore(matches: Match[], score: number): IndexedIngredient[] {
  return matches.filter((match) => scoreMatch(match) === score).map((match) => match.ingredient)
}

/** Lists the phrases of `step` that name an ingredient. */
export function findMentions(
  step: string,
  entriesByKeyword: ReadonlyMap<string, KeywordEntry[]>,
): Mention[] {
  const text = step.replace(NON_INGREDIENT_PATTERN, " , ").replace(UTILITY_WATER_PATTERN, "$1")
  const words = listWords(text)
  const measuresWater = MEASURED_WATER_PATTERN.test(text)
  const matchesByWord = words.map((word, index) =>
    (entriesByKeyword.get(word) ?? [])
      .map((entry) => extendMatch(words, index, entry))
      .filter((match) => namesIngredient(words, match)),
  )
  const bestScores = words.map(() => 0)
  for (const match of matchesByWord.flat()) {
    for (let index = match.start; index < match.end; index++)
      bestScores[index] = Math.max(bestScores[index], scoreMatch(match))
  }
  return matchesByWord.flatMap((wordMatches, index) => {
    const matches = wordMatches.filter((match) => !describesDish(words, match))
    const candidates = selectByScore(matches, bestScores[index])
    const sourceMatches = matches.filter(({ rank }) => rank === RANK.source)
    const alternatives = selectByScore(sourceMatches, bestScores[index] - 1)
    const isFirstUseOnly =
      (words[index] === "water" && !measuresWater) ||
      matches.every(({ end }) => PREPARATION_NOUNS.has(words[end]))
    return candidates.length > 0 ? { candidates, alternatives, isFirstUseOnly } : []
  })
}
