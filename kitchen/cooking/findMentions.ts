import { type IndexedIngredient, type KeywordEntry, RANK } from "./indexIngredients"
import { listWords } from "./listWords"

/** A phrase of a step, with the ingredient lines that it fits equally well. */
export interface Mention {
  candidates: IndexedIngredient[]
  /** Lines that the phrase fits less well, such as "1 egg yolk" for "the eggs". */
  alternatives: IndexedIngredient[]
}

interface Match extends KeywordEntry {
  start: number
  end: number
}

const MAX_EXTENSION_WORD_COUNT = 4
/** Phrases in which a food word names no ingredient: a verb, a utensil or something already made. */
const NON_INGREDIENT_PATTERN = new RegExp(
  [
    "\\b[a-z]{1,20}(?:[-/][a-z]{1,20})? (?:mixture|batter|masher|peeler|grater|press|cooker|cutter|thermometer|mallet|grinder)\\b",
    "\\bcream (?=the\\b|together|butter|softened|until)",
    "\\b(?:pasta|cooking|salted|running|simmering|soaking|excess|(?:pot|pan|bowl|plenty) of(?: [a-z]{1,10})?|under(?: [a-z]{1,10})?) water\\b",
    "\\b(?:water|ice) bath\\b",
  ].join("|"),
  "gi",
)

/** Extends the keyword at `index` over the neighboring words that its ingredient line has too. */
function extendMatch(words: readonly string[], index: number, entry: KeywordEntry): Match {
  let start = index
  let end = index + 1
  while (index - start < MAX_EXTENSION_WORD_COUNT && entry.ingredient.words.has(words[start - 1]))
    start--
  while (end - index <= MAX_EXTENSION_WORD_COUNT && entry.ingredient.words.has(words[end])) end++
  return { ...entry, start, end }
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
  const words = listWords(step.replace(NON_INGREDIENT_PATTERN, " , "))
  const matchesByWord = words.map((word, index) =>
    (entriesByKeyword.get(word) ?? [])
      .map((entry) => extendMatch(words, index, entry))
      .filter(({ rank, start, end }) => rank > RANK.fragment || end - start > 1),
  )
  const bestScores = words.map(() => 0)
  for (const match of matchesByWord.flat()) {
    for (let index = match.start; index < match.end; index++)
      bestScores[index] = Math.max(bestScores[index], scoreMatch(match))
  }
  return matchesByWord.flatMap((matches, index) => {
    const candidates = selectByScore(matches, bestScores[index])
    const sourceMatches = matches.filter(({ rank }) => rank === RANK.source)
    return candidates.length > 0
      ? { candidates, alternatives: selectByScore(sourceMatches, bestScores[index] - 1) }
      : []
  })
}
