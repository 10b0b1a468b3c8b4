import type { Draft } from "../../recipe/draft"
import { readText } from "../text/readText"
import { type RecognizedPage, getPageText } from "./recognizedPage"

/** Reads the recipes on the pages of one group. A `PageRegion.pageIndex` indexes `pages`. */
export function readScannedPages(pages: RecognizedPage[]): Draft[] {
  const draft = readText(pages.map(getPageText).join("\n\n"))
  return draft ? [draft] : []
}
