// Checks the amounts that a language model wrote against those that the captions contain.
import { parseLine } from "../amounts/parseLine"
import { type Amount, readAmount } from "../amounts/readAmount"
import type { Measure } from "../amounts/readMeasure"
import { type Token, tokenize } from "../amounts/tokenize"
import { createWordSet } from "../amounts/vocabulary"
import { listDishWords } from "./dishWords"

const BLANK = "___"
const MAX_FOLLOWING_TOKEN_COUNT = 8
const MAX_PRECEDING_TOKEN_COUNT = 15
const CLAUSE_BOUNDARIES = createWordSet(". , ; ! ? and then to into with plus so but")
const IDIOMATIC_NUMBERS = createWordSet("a an one half")
const BLANK_TEMPERATURE_PATTERN = new RegExp(`${BLANK} ?(?:C|F|Celsius|Fahrenheit)\\b`, "g")
const TIME_UNIT_PATTERN = /^(?:sec|min|h(?=ours?$|rs?$)|day|week)/

/** The words of the foods that each amount was said of, by the amount's key. */
type SpokenAmounts = Map<string, Set<string>>

function listAmounts(tokens: Token[]): Amount[] {
  const amounts: Amount[] = []
  let index = 0
  while (index < tokens.length) {
    const amount = readAmount(tokens, index)
    if (amount) amounts.push(amount)
    index = amount?.endIndex ?? index + 1
  }
  return amounts
}

function getMeasureKey(tokens: Token[], measure: Measure): string {
  const { value, maxValue = value, unit, isDimension, endIndex } = measure
  const timeUnit = isDimension ? TIME_UNIT_PATTERN.exec(tokens[endIndex - 1].key)?.[0] : undefined
  return `${value.toFixed(2)}-${maxValue.toFixed(2)} ${unit?.id ?? timeUnit ?? ""}`
}

/** Equal for "half a cup" and "½ cup". A sized count has a second key for its size. */
function listAmountKeys(tokens: Token[], amount: Amount): string[] {
  const measures = amount.itemSize ? [amount, amount.itemSize] : [amount]
  return measures.map((measure) => getMeasureKey(tokens, measure))
}

/** The food follows its amount ("two cups of flour") or else precedes it ("flour, about two cups"). */
function listMeasuredFoods(tokens: Token[], amount: Amount, foodWords: Set<string>): string[] {
  const listFoods = (clause: Token[]): string[] =>
    clause.flatMap(({ text }) => listDishWords(text)).filter((word) => foodWords.has(word))
  const { startIndex, endIndex } = amount
  const nextTokens = tokens.slice(endIndex, endIndex + MAX_FOLLOWING_TOKEN_COUNT)
  const boundaryIndex = nextTokens.findIndex(
    ({ kind, key }) => kind === "number" || CLAUSE_BOUNDARIES.has(key),
  )
  const nextFoods = listFoods(boundaryIndex < 0 ? nextTokens : nextTokens.slice(0, boundaryIndex))
  // A bare article, as in "a bowl", counts nothing that was named before it.
  const isBareArticle = !amount.unit && tokens[startIndex].kind !== "number"
  if (nextFoods.length > 0 || isBareArticle) return nextFoods.slice(0, 1)
  const windowStartIndex = Math.max(0, startIndex - MAX_PRECEDING_TOKEN_COUNT)
  return listFoods(tokens.slice(windowStartIndex, startIndex)).slice(-1)
}

export function listFoodWords(ingredientLine: string): string[] {
  return listDishWords(parseLine(ingredientLine).name)
}

/** Indexes the amounts in `captions`, each with the food among `ingredients` that it measures. */
export function indexSpokenAmounts(captions: string, ingredients: string[]): SpokenAmounts {
  const foodWords = new Set(ingredients.flatMap(listFoodWords))
  const tokens = tokenize(captions.replace(/\b(?:a|one) (\p{L}+) and a half\b/giu, "1½ $1"))
  const spokenAmounts: SpokenAmounts = new Map()
  for (const amount of listAmounts(tokens)) {
    for (const key of listAmountKeys(tokens, amount)) {
      const words = spokenAmounts.get(key) ?? new Set<string>()
      for (const word of listMeasuredFoods(tokens, amount, foodWords)) words.add(word)
      spokenAmounts.set(key, words)
    }
  }
  return spokenAmounts
}

/** True for words that state no quantity: "a bowl", "a second tin", "cut in half", "one by one". */
function isIdiom(tokens: Token[], { startIndex, endIndex, unit, isDimension }: Amount): boolean {
  const hasUnit = unit || (isDimension && tokens[endIndex - 1].key !== "second")
  return !hasUnit && startIndex > 0 && IDIOMATIC_NUMBERS.has(tokens[startIndex].key)
}

function blankAmounts(line: string, isSpoken: (key: string, amount: Amount) => boolean): string {
  const tokens = tokenize(line)
  return listAmounts(tokens)
    .filter((amount) => !isIdiom(tokens, amount))
    .filter((amount) => !listAmountKeys(tokens, amount).every((key) => isSpoken(key, amount)))
    .reduceRight((text, { startIndex, endIndex }) => {
      return text.slice(0, tokens[startIndex].start) + BLANK + text.slice(tokens[endIndex - 1].end)
    }, line)
    .replace(BLANK_TEMPERATURE_PATTERN, BLANK)
    .replaceAll(` (${BLANK})`, "")
}

/** Removes each amount that the captions do not give for this line's food. */
export function blankIngredientAmounts(line: string, spokenAmounts: SpokenAmounts): string {
  const foodWords = listFoodWords(line)
  const text = blankAmounts(line, (key, { isDimension }) =>
    isDimension
      ? spokenAmounts.has(key)
      : foodWords.some((word) => spokenAmounts.get(key)?.has(word)),
  )
  return text.startsWith(BLANK) ? text.slice(BLANK.length).replace(/^ (?:of )?/, "") : text
}

/** Replaces each amount, time and temperature that the captions lack with a blank to fill in. */
export function blankStepAmounts(step: string, spokenAmounts: SpokenAmounts): string {
  return blankAmounts(step, (key) => spokenAmounts.has(key))
}
