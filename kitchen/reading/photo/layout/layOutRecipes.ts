import { type RecognizedPage, listPageLines } from "../recognizedPage"
import { repairNumbers } from "../repair/repairNumbers"
import { repairSpelling } from "../repair/repairSpelling"
import { type PageLine, buildParagraphs } from "./buildParagraphs"
import { flowLines } from "./flowLines"
import { orderColumns } from "./orderColumns"
import { placeLines } from "./placeLines"
import { removeSurroundings } from "./removeSurroundings"
import { type RecipeLayout, splitRecipes } from "./splitRecipes"

function listLinesInReadingOrder(page: RecognizedPage, pageIndex: number): PageLine[] {
  const lines = placeLines(listPageLines(page)).map((line) => ({
    ...line,
    text: repairNumbers(repairSpelling(line.text)),
  }))
  const columns = removeSurroundings(orderColumns(lines), page.width)
  return flowLines(columns).map((line) => ({ ...line, pageIndex }))
}

/** Turns either recogniser's boxes into recipes: lines, then columns, paragraphs and their roles. */
export function layOutRecipes(pages: RecognizedPage[]): RecipeLayout[] {
  return splitRecipes(buildParagraphs(pages.flatMap(listLinesInReadingOrder)))
}
