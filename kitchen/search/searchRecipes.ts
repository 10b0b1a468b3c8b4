import { distance } from "fastest-levenshtein"
import { type Recipe, listRawIngredients } from "../recipe/recipe"
import { foldText } from "../text/foldText"
import { memoizeByIdentity } from "../text/memoizeByIdentity"

export const MAX_QUERY_LENGTH = 120
const WORD_SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~“”–—…]+/

export interface SearchResult {
  recipes: readonly Recipe[]
  /** Nothing matched as typed, so these match in notes, on scanned pages or by near spelling. */
  isApproximate: boolean
}

function foldForSearch(text: string): string {
  return foldText(text).replaceAll("'", "")
}

function splitWords(foldedText: string): string[] {
  return [...new Set(foldedText.split(WORD_SEPARATOR_PATTERN))].filter(Boolean)
}

const getTitleText = memoizeByIdentity((recipe: Recipe) => foldForSearch(recipe.title))

const getPrimaryText = memoizeByIdentity((recipe: Recipe) =>
  foldForSearch([recipe.title, ...listRawIngredients(recipe)].join("\n")),
)

const getPrimaryWords = memoizeByIdentity((recipe: Recipe) => splitWords(getPrimaryText(recipe)))

const getFullText = memoizeByIdentity((recipe: Recipe) => {
  const secondaryText = [recipe.notes, ...recipe.pages.map((page) => page.ocrText)].join("\n")
  return `${getPrimaryText(recipe)}\n${foldForSearch(secondaryText)}`
})

/** Matches `word` anywhere, and its singular or plural as a whole word ending. */
function createWordPattern(word: string): RegExp {
  const alternatives = [word]
  if (/...s$/.test(word)) alternatives.push(`${word.slice(0, -1)}\\b`)
  if (/(?:o|ch|sh|x)es$/.test(word)) alternatives.push(`${word.slice(0, -2)}\\b`)
  if (/..ies$/.test(word)) alternatives.push(`${word.slice(0, -3)}y\\b`)
  if (/..y$/.test(word)) alternatives.push(`${word.slice(0, -1)}ies\\b`)
  // `word` holds no ASCII punctuation, so it needs no escaping.
  return new RegExp(alternatives.join("|"))
}

function createSpellingMatcher(word: string): (candidate: string) => boolean {
  const maxDistance = Math.min(2, Math.floor((word.length - 1) / 3))
  const resultsByCandidate = new Map<string, boolean>()
  return (candidate) => {
    if (Math.abs(candidate.length - word.length) > maxDistance) return false
    const isNear = resultsByCandidate.get(candidate) ?? distance(word, candidate) <= maxDistance
    resultsByCandidate.set(candidate, isNear)
    return isNear
  }
}

function findApproximateMatches(recipes: readonly Recipe[], words: string[]): Recipe[] {
  const wordTests = words.map((word) => {
    const pattern = createWordPattern(word)
    const isNearSpelling = createSpellingMatcher(word)
    return (recipe: Recipe) =>
      pattern.test(getFullText(recipe)) || getPrimaryWords(recipe).some(isNearSpelling)
  })
  return recipes.filter((recipe) => wordTests.every((matchesWord) => matchesWord(recipe)))
}

/** Every word must match, in any order. Title matches come first; otherwise the order is kept. */
export function searchRecipes(recipes: readonly Recipe[], query: string): SearchResult {
  const words = splitWords(foldForSearch(query.slice(0, MAX_QUERY_LENGTH)))
  if (words.length === 0) return { recipes, isApproximate: false }

  const patterns = words.map(createWordPattern)
  const matchesAll = (text: string): boolean => patterns.every((pattern) => pattern.test(text))
  const titleMatches: Recipe[] = []
  const ingredientMatches: Recipe[] = []
  for (const recipe of recipes) {
    if (matchesAll(getTitleText(recipe))) titleMatches.push(recipe)
    else if (matchesAll(getPrimaryText(recipe))) ingredientMatches.push(recipe)
  }
  const matches = [...titleMatches, ...ingredientMatches]
  if (matches.length > 0) return { recipes: matches, isApproximate: false }
  return { recipes: findApproximateMatches(recipes, words), isApproximate: true }
}
