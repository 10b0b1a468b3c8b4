import { getSectionKind } from "../text/sectionLabels"
import { listWords } from "../text/vocabulary"
import { isComponentHeading } from "./layout/findTitles"
import { layOutRecipes } from "./layout/layOutRecipes"
import { MAX_LINE_COUNT } from "./layout/placeLines"
import {
  type RecognizedPage,
  getMeanConfidence,
  getPageText,
  listPageLines,
} from "./recognizedPage"
import { isKnownWord } from "./vocabulary"

// Between these two mean confidences lie both neat handwriting and worn print.
const MIN_CONFIDENCE = 0.8
const CLEAR_PRINT_CONFIDENCE = 0.93
const MIN_KNOWN_WORD_SHARE = 0.7
const MIN_UNSCORED_KNOWN_WORD_SHARE = 0.55
const CONTINUED_PATTERN = /\bcont(?:inued|'d|\.)(?! on)|^(?:page|side) (?:2|two)\b/i

export type PageClass = "readable" | "blank" | "unreadable"

/** True for print in a language that the vocabulary lacks: it has a section label or metric amounts. */
function hasRecipeStructure(page: RecognizedPage): boolean {
  const lines = listPageLines(page)
  const metricLines = lines.filter(({ text }) => /^\d{2,4} ?(?:g|ml) \p{L}{2}/u.test(text))
  return metricLines.length + lines.filter(({ text }) => getSectionKind(text)).length >= 3
}

/** An "unreadable" page holds handwriting or other marks that were recognised as nonsense. */
export function classifyPage(page: RecognizedPage): PageClass {
  const lines = listPageLines(page)
  const words = listWords(getPageText(page).replace(/-/g, " ")).filter((word) => word.length > 2)
  if (words.length === 0 && lines.length < 3) return "blank"
  const confidence = getMeanConfidence(page)
  if (confidence < MIN_CONFIDENCE || lines.length > MAX_LINE_COUNT) return "unreadable"

  const knownShare = words.filter(isKnownWord).length / words.length
  const isReadable = lines.some((line) => line.confidence !== undefined)
    ? confidence >= CLEAR_PRINT_CONFIDENCE || knownShare >= MIN_KNOWN_WORD_SHARE
    : knownShare >= MIN_UNSCORED_KNOWN_WORD_SHARE || hasRecipeStructure(page)
  return isReadable ? "readable" : "unreadable"
}

/** True where `page` reads as the rest of the previous page's recipe, such as the back of a card. */
export function isContinuationPage(page: RecognizedPage): boolean {
  if (classifyPage(page) !== "readable") return false
  if (
    listPageLines(page)
      .slice(0, 2)
      .some(({ text }) => CONTINUED_PATTERN.test(text))
  )
    return true
  const layouts = layOutRecipes([page])
  if (layouts.length !== 1) return false
  const [{ title, ingredients, steps }] = layouts
  if (title) return isComponentHeading(title.text) && !/^(?!for )\S+ /i.test(title.text)
  const startsWithPart = ingredients.length > 0 && isComponentHeading(ingredients[0].text)
  return startsWithPart || (steps.length > 0 && ingredients.length < 3)
}
