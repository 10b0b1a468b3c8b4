import { findUnit } from "../../amounts/units"
import { splitSentences } from "../cleanLines"
import { classifyLine, startsWithAmount } from "./classifyLine"
import { parseDetails } from "./parseDetails"
import { getSectionKind } from "./sectionLabels"
import { FOOD_WORDS, countWords, listWords } from "./vocabulary"

const MIN_INLINE_ITEM_COUNT = 3
const INLINE_LABEL_PATTERN =
  /(?:^| )((?:ingredients|(?:what )?you(?:['’]ll| will)? need|instructions|directions|method|steps|notes) ?:)/i
const BOLD_LABEL_PATTERN = /^\*\*([^*]{1,20})\*\*(?=:? )/
const INLINE_BULLET_PATTERN = / ?[•▢☐▪●✅] ?/
const NAME_PREFIX_PATTERN = /^\D{1,60}[:\p{Extended_Pictographic}] ?(?=\d)/u
const PREPARATION_PATTERN = /^(?:\w+(?:ed|ly)|beaten|cut|to|for|at|plus|about|or|such|like|if)\b/i

/** True for an amount that names what it measures: "2 eggs", but not "14 oz". */
export function isCompleteIngredient(text: string): boolean {
  return startsWithAmount(text) && listWords(text).some((word) => !findUnit(word))
}

function startsIngredient(part: string): boolean {
  if (startsWithAmount(part)) return isCompleteIngredient(part)
  return !PREPARATION_PATTERN.test(part) || countWords(listWords(part), FOOD_WORDS) > 0
}

/** Splits "2 eggs, beaten, 1 cup milk and 1 tsp salt" into its three ingredients. */
export function splitIngredientList(text: string): string[] {
  const parts = text.replace(/\.$/, "").split(/([,;] (?:and )?| and (?=\d+ ?\p{L}|an? ))/iu)
  const ingredients = [parts[0]]
  let isInParentheses = false
  for (let index = 2; index < parts.length; index += 2) {
    const previousPart = parts[index - 2]
    const balance = previousPart.lastIndexOf("(") - previousPart.lastIndexOf(")")
    if (balance !== 0) isInParentheses = balance > 0
    if (!isInParentheses && startsIngredient(parts[index])) ingredients.push(parts[index])
    else ingredients[ingredients.length - 1] += parts[index - 1] + parts[index]
  }
  return ingredients
}

/**
 * Splits "Fudge: 2 cups sugar, 1 cup milk, 1 oz butter. Boil." into its name, ingredients and
 * method. Returns undefined when `text` does not open with such a list.
 */
export function splitListSentence(text: string): string[] | undefined {
  const name = NAME_PREFIX_PATTERN.exec(text)?.[0] ?? ""
  const body = text.slice(name.length)
  if (!startsWithAmount(body) || classifyLine(name.replace(/: ?$/, "")) === "instruction")
    return undefined
  const [list, ...sentences] = splitSentences(body)
  const ingredients = splitIngredientList(list)
  if (ingredients.filter(isCompleteIngredient).length < MIN_INLINE_ITEM_COUNT) return undefined
  return [name.trim(), ...ingredients, sentences.join(" ")].filter(Boolean)
}

/** True when a number after `text` completes its sentence ("gas mark 4.") and numbers no step. */
export function expectsNumber(text: string): boolean {
  return / (?:mark|gas|note|photo|into|or|to|of|and|about)$/i.test(text)
}

/** Splits "1. Mix. 2. Bake." before each number that continues the count from 1. */
function splitNumberedList(text: string): string[] {
  if (!/^(?:step )?1[.):]/i.test(text)) return [text]
  const startIndexes = [0]
  for (const match of text.matchAll(/ (?:step (\d{1,2})[.:]|(\d{1,2})[.)]) (?!\d{1,2}[.)] )/gi)) {
    const precedingText = text.slice(Math.max(0, match.index - 10), match.index)
    const isNextNumber = Number(match[1] ?? match[2]) === startIndexes.length + 1
    if (
      isNextNumber &&
      !expectsNumber(precedingText) &&
      !/ (?:step|in|speed)$/i.test(precedingText)
    ) {
      startIndexes.push(match.index)
    }
  }
  return startIndexes.map((start, index) => text.slice(start, startIndexes[index + 1]).trim())
}

function splitMarkedList(text: string): string[] {
  const items = text.split(INLINE_BULLET_PATTERN).filter(Boolean)
  return items.length >= MIN_INLINE_ITEM_COUNT
    ? items.map((item) => `• ${item}`)
    : splitNumberedList(text)
}

/** Splits the text that follows a section label on the same line. */
export function splitSectionText(label: string, text: string): string[] {
  if (parseDetails(text)) return [text]
  if (/^[*-]/.test(text)) return text.split(/ (?=[*-])/)
  const items = splitMarkedList(text)
  if (items.length > 1 || getSectionKind(label) !== "ingredients") return items
  const [list = "", ...sentences] = splitSentences(text)
  const ingredients = splitIngredientList(list)
  const amountLedParts = list.replace(/(\p{L}{3}) (?=[\d¼-¾⅐-⅞])/gu, "$1\n").split("\n")
  return [
    ...(ingredients.length === 1 && startsWithAmount(list) ? amountLedParts : ingredients),
    sentences.join(" "),
  ]
}

/** Splits a line that holds several labels or list items, as in a caption without line breaks. */
export function splitInlineLists(line: string): string[] {
  if (parseDetails(line)) return [line]
  const hashtagIndex = line.search(/ #\p{L}[^\s#]*(?: ?#|$)/u)
  const textEndIndex = hashtagIndex < 0 || line.startsWith("#") ? line.length : hashtagIndex
  const text = line.slice(0, textEndIndex).replace(BOLD_LABEL_PATTERN, "$1")
  const [leadingText, ...parts] = text.split(INLINE_LABEL_PATTERN).map((part) => part.trim())
  // "Mix the dry ingredients: …" and "Oven method: …" hold no label.
  const followsWord = /[\p{L}\d)]$/u.test(leadingText)
  const isWholeRecipe =
    parts.length > 2 &&
    getSectionKind(parts[0]) === "ingredients" &&
    getSectionKind(parts[2]) === "steps"
  const hasLabels = isWholeRecipe || (Boolean(parts[1]) && !followsWord)
  const lines = hasLabels
    ? [
        leadingText,
        ...parts.flatMap((part, index) =>
          index % 2 === 0 ? part : splitSectionText(parts[index - 1], part),
        ),
      ]
    : splitMarkedList(text)
  return [...lines, line.slice(textEndIndex + 1)].filter(Boolean)
}
