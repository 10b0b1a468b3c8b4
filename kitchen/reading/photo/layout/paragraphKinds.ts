import { splitSentences, stripStepNumber } from "../../cleanLines"
import { type LineKind, classifyLine, startsWithAmount } from "../../text/classifyLine"
import { startsLowerCase } from "../../text/letterCase"
import { getSectionKind } from "../../text/sectionLabels"
import { isCompleteIngredient, splitIngredientList } from "../../text/splitInlineLists"
import { getLineKind } from "../../text/textLines"
import { isMeasureUnit, namesDish, namesFood } from "../vocabulary"
import { isCredit, isNutrition } from "./smallPrint"

const MAX_NAME_WORD_COUNT = 9
const VERB_IN_NAME_PATTERN =
  /^(?:roast|stir[ -]fry|toast|drop|slice|spoon|pound|crisp|warm|dump|mince|pan|grill)\b/i
// "Yolks 2 eggs", "Juice ½ lemon"
const PART_OF_FOOD_PATTERN = /^(?:Yolks?|Whites?|Juice|(?:Grated r|R)ind) \p{N}/u
const VARIATION_PATTERN = /(?:^|: ?)(?:Substitute|Omit|Replace|Increase|Decrease) /

export type ParagraphKind =
  | "ingredient"
  | "step"
  | "name" // A title, a heading, a slogan, or an ingredient with no amount.
  | "label" // "Ingredients", "Method"
  | "detail" // "Serves 4"
  | "prose"

export function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text)
}

/** True for "Cream of Celery Soup" and for "CELERY SOUP". */
export function isTitleCase(text: string): boolean {
  const words = text.match(/\p{L}[\p{L}'’-]*/gu) ?? []
  return words.every(
    (word, index) =>
      /^\p{Lu}/u.test(word) || (index > 0 && index < words.length - 1 && word.length <= 4),
  )
}

/** True for "cup sugar" and "% cup sugar", whose amounts were not recognised. */
function hasUnreadAmount(text: string): boolean {
  const [first, second = "", third] = text.split(" ")
  if (isMeasureUnit(first)) return second !== "" && !/^[A-Z]\.?$/.test(first)
  const isMisreadAmount = first.length <= 3 && !/^\p{L}{2,}$/u.test(first)
  return isMisreadAmount && third !== undefined && isMeasureUnit(second)
}

/** True for a title that starts like a step or an amount: "Roast Chicken", "7 Layer Salad". */
function isDishName(text: string): boolean {
  const words = text.split(" ")
  if (!isTitleCase(text) || words.length < 2 || words.length > MAX_NAME_WORD_COUNT) return false
  if (words.slice(0, 3).some(isMeasureUnit) && /^\p{N}/u.test(text)) return false
  if (/[,;]|.\p{N}{3}|\b(?:as|the|into|until)\b/iu.test(text)) return false
  return (
    namesDish(words[words.length - 1]) || (/^\p{Lu}\p{Ll}\P{N}+$/u.test(text) && namesFood(text))
  )
}

/** True for a name whose first word is also a verb: "Roast squash with sage". */
export function mayBeTitle(text: string): boolean {
  return (
    VERB_IN_NAME_PATTERN.test(text) &&
    text.split(" ").length <= MAX_NAME_WORD_COUNT &&
    !/[\p{N}.;:]|\b(?:the|into|until|together)\b/iu.test(text) &&
    (namesFood(text) || namesDish(text))
  )
}

export function isNumberedStep(text: string): boolean {
  return stripStepNumber(text) !== text
}

/** Removes the label of "Method: Heat the oven" or "You will need: 2 eggs". */
export function stripInlineLabel(text: string): string {
  const [label, name] = /^([A-Z][^:.–—]{1,30})[:.–—][ –—-]{0,3}(?=\S+ \S)/.exec(text) ?? []
  return label && getSectionKind(name) && getSectionKind(name) !== "notes"
    ? text.slice(label.length)
    : text
}

/** Splits ingredients that are printed as running text. Any other text is returned as one item. */
export function splitRunInList(text: string): string[] {
  const items = splitIngredientList(text.replace(/(\p{Ll}{4})\. ?(?=\p{N})/gu, "$1, "))
  return items.filter(isCompleteIngredient).length > 1 && items.slice(0, 2).every(namesFood)
    ? items
    : [text]
}

/** A number in the middle of a line, as in "Phone 4-2210", is an amount only beside a food. */
function isIngredient(text: string, kind: LineKind): boolean {
  const isMidSentence = startsLowerCase(text) && splitSentences(text).length > 1
  if (isMidSentence) return false
  if (hasUnreadAmount(text) || PART_OF_FOOD_PATTERN.test(text)) return true
  const isAboutFood =
    namesFood(text) || / of \p{N}/u.test(text) || isMeasureUnit(text.split(" ")[1] ?? "")
  if (kind === "unmeasured") return isAboutFood
  return (kind === "measured" || kind === "counted") && (isAboutFood || startsWithAmount(text))
}

export function classifyParagraph(text: string, isLarge = false): ParagraphKind {
  // Old books end titles and ingredients with a full stop.
  const isShort = text.split(" ").length <= MAX_NAME_WORD_COUNT
  const phrase = isShort ? text.replace(/\.$/, "") : text
  const kind = getLineKind({ text: phrase })
  if (kind === "label" || kind === "detail") return kind
  if (kind === "aside" || isCredit(text) || isNutrition(text)) return "prose"
  if (kind !== "unmeasured" && isDishName(phrase)) return "name"
  const isSlogan = isShort && isTitleCase(text) && !/[\p{N}.:]/u.test(text)
  if (isLarge && (isSlogan || mayBeTitle(text))) return "name"
  if (kind === "instruction" || isNumberedStep(text) || VARIATION_PATTERN.test(text)) return "step"
  if (isIngredient(text, kind)) return "ingredient"
  if (splitSentences(phrase).some((sentence) => classifyLine(sentence) === "instruction"))
    return "step"
  const isPhrase =
    ["food", "heading", "measured", "counted", "unmeasured"].includes(kind) ||
    (kind === "phrase" && (phrase === text || namesFood(text)))
  return isShort && (isPhrase || isTitleCase(text)) ? "name" : "prose"
}
