import { parseLine } from "../amounts/parseLine"
import { ADJECTIVES, createWordSet, PREPARATION_WORDS } from "../amounts/vocabulary"
import type { SectionLine } from "../recipe/sections"
import {
  DISTINCT_FOOD_PATTERN,
  FLAVORING_WORDS,
  FOOD_GROUPS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  MEAT_WORDS,
  NON_NAMING_WORDS,
  PART_WORDS,
  PRODUCT_WORDS,
} from "./foodWords"
import { listWords } from "./listWords"

export interface IndexedIngredient extends SectionLine {
  /** The words of the food's name, and those that describe it, such as "melted". */
  words: ReadonlySet<string>
}

/**
 * How surely a word names a food: "garlic" names garlic, then garlic powder, then garlic naan. A
 * fragment, such as the "sauce" of "fish sauce", counts only beside another word of the name.
 */
export const RANK = { name: 3, source: 2, hint: 1, fragment: 0 } as const

export interface KeywordEntry {
  ingredient: IndexedIngredient
  rank: number
}

/** A longer name is mostly a brand or a description, whose words do not name the food. */
const MAX_PLAIN_NAME_WORD_COUNT = 5
const PEPPER_WORDS = createWordSet("pepper peppercorn capsicum")
/** Names whose noun is a color: "greens", "salad greens", "egg whites". */
const COLOR_NOUN_PATTERN = /(?:^| )green$|egg white$/
const COMMENT_PATTERN = /^\s*(?:for|to|such|as|if|plus|at|optional|like|\w+(?:ed|ly))\b/i

function canNameFood(word: string): boolean {
  return word.length > 2 && !isDescriptive(word) && !FUNCTION_WORDS.has(word)
}

function isDescriptive(word: string): boolean {
  return ADJECTIVES.has(word) || PREPARATION_WORDS.has(word)
}

/** A bare "pepper" is the seasoning where the recipe has it, and "peppers" is always the vegetable. */
function rankPepperKeywords(words: string[]): [string, number][] {
  const isSeasoning = words.includes("peppercorn") || words.join(" ") === "pepper"
  return [
    [isSeasoning ? "peppercorn" : "capsicum", RANK.name],
    ["pepper", isSeasoning ? RANK.name : RANK.hint],
  ]
}

/** The rank of `word` in a food's name, where `positionRank` is what the words after it allow. */
function rankWord(word: string, words: string[], positionRank: number): number {
  if (words.length === 1) return RANK.name
  if (MEAT_WORDS.has(word))
    return words.some((other) => FLAVORING_WORDS.has(other)) ? RANK.fragment : RANK.name
  const isFragment =
    GENERIC_WORDS.has(word) ||
    (positionRank === RANK.hint &&
      (NON_NAMING_WORDS.has(word) || words.length > MAX_PLAIN_NAME_WORD_COUNT))
  return isFragment ? RANK.fragment : positionRank
}

/** The words by which a step can name one food, given the `words` of its name. */
function rankKeywords(words: string[]): [string, number][] {
  const keywords: [string, number][] = []
  let rank: number = DISTINCT_FOOD_PATTERN.test(words.join(" ")) ? RANK.source : RANK.name
  const nouns = words.filter(
    (word, index) =>
      canNameFood(word) || (index === words.length - 1 && COLOR_NOUN_PATTERN.test(words.join(" "))),
  )
  for (const word of nouns.reverse()) {
    if (PEPPER_WORDS.has(word)) keywords.push(...rankPepperKeywords(words))
    else keywords.push([word, rankWord(word, words, rank)])
    for (const { groupWord, members } of FOOD_GROUPS) {
      if (rank === RANK.name && (members.has(word) || members.has(words.slice(-2).join("_"))))
        keywords.push([groupWord, RANK.name])
    }
    if (!PART_WORDS.has(word))
      rank = PRODUCT_WORDS.has(word) ? Math.min(rank, RANK.source) : RANK.hint
  }
  return keywords
}

/** The words of each food in a line: two foods in "salt and pepper", one in "tuna in oil". */
function listFoods(line: string): string[][] {
  const { quantity, name } = parseLine(line)
  // A line with no amount may be a list: "lettuce, tomato and pickles, to serve".
  const otherParts = quantity === undefined ? line.split("(")[0].split(",").slice(1) : []
  const otherNames = otherParts
    .filter((part) => !COMMENT_PATTERN.test(part))
    .map((part) => parseLine(part).name)
  return [name, ...otherNames].flatMap((foodName) => {
    const [mainName] = listWords(foodName.replace(/\b(?:bone.in|skin.on|shell.on|tail.on)\b/gi, ""))
      .join(" ")
      .split(/ (?:in|with|on|of (?:your )?choice)\b/)
    return mainName.split(/ (?:and|or|from|[,/&]) /).map((food) => food.split(" "))
  })
}

/** Maps each word that can name an ingredient to the lines that it can name. */
export function indexIngredients(lines: readonly SectionLine[]): Map<string, KeywordEntry[]> {
  const entriesByKeyword = new Map<string, KeywordEntry[]>()
  for (const line of lines) {
    const foods = listFoods(line.text)
    const words = [...foods.flat(), ...listWords(line.text).filter(isDescriptive)]
    const ingredient = {
      ...line,
      words: new Set(words.filter((word) => word.length > 1 && !FUNCTION_WORDS.has(word))),
    }
    // Sorted so that the map keeps each keyword's highest rank.
    const keywords = foods.flatMap(rankKeywords).sort((first, second) => first[1] - second[1])
    for (const [keyword, rank] of new Map(keywords)) {
      const entries = entriesByKeyword.get(keyword) ?? []
      entries.push({ ingredient, rank })
      entriesByKeyword.set(keyword, entries)
    }
  }
  return entriesByKeyword
}
