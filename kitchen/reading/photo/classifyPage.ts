import { isIngredientLike } from "../text/classifyLine"
import { type RecognizedPage, listPageLines } from "./recognizedPage"

const MIN_MEAN_CONFIDENCE = 0.87

export type PageClass = "readable" | "blank" | "unreadable"

/** An "unreadable" page holds handwriting or other marks that were recognised as nonsense. */
export function classifyPage(page: RecognizedPage): PageClass {
  const lines = listPageLines(page)
  if (lines.length === 0) return "blank"
  const confidenceSum = lines.reduce((sum, line) => sum + (line.confidence ?? 1), 0)
  return confidenceSum / lines.length < MIN_MEAN_CONFIDENCE ? "unreadable" : "readable"
}

/** True where `page` reads as the rest of the previous page's recipe, such as the back of a card. */
export function isContinuationPage(page: RecognizedPage): boolean {
  return (
    classifyPage(page) === "readable" &&
    !listPageLines(page).some((line) => isIngredientLike(line.text))
  )
}
