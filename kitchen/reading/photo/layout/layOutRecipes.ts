import { listWords } from "../../text/vocabulary"
import { type RecognizedLine, type RecognizedPage, listPageLines } from "../recognizedPage"
import { repairNumbers } from "../repair/repairNumbers"
import { repairSpelling } from "../repair/repairSpelling"
import { isKnownWord } from "../vocabulary"
import { type PageLine, buildParagraphs } from "./buildParagraphs"
import { joinStackedDetails } from "./detailLines"
import { flowLines } from "./flowLines"
import { orderColumns } from "./orderColumns"
import { placeLines } from "./placeLines"
import { removeSurroundings } from "./removeSurroundings"
import { splitAtGutters } from "./splitAtGutters"
import { type RecipeLayout, splitRecipes } from "./splitRecipes"

const MAX_NOISE_CONFIDENCE = 0.75

/** True for what a recogniser makes of a logo, a picture or a scribble. */
function isNoise({ text, confidence = 1 }: RecognizedLine): boolean {
  return (
    confidence < MAX_NOISE_CONFIDENCE &&
    !listWords(text).some((word) => word.length > 2 && isKnownWord(word))
  )
}

function listLinesInReadingOrder(page: RecognizedPage, pageIndex: number): PageLine[] {
  const lines = placeLines(listPageLines(page).filter((line) => !isNoise(line))).map((line) => ({
    ...line,
    text: repairNumbers(repairSpelling(line.text)),
  }))
  const columns = removeSurroundings(
    orderColumns(joinStackedDetails(splitAtGutters(lines))),
    page.width,
  )
  return flowLines(columns).map((line) => ({ ...line, pageIndex }))
}

/** Turns either recogniser's boxes into recipes: lines, then columns, paragraphs and their roles. */
export function layOutRecipes(pages: RecognizedPage[]): RecipeLayout[] {
  return splitRecipes(buildParagraphs(pages.flatMap(listLinesInReadingOrder)))
}
