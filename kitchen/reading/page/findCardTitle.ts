import { listAncestors } from "../html/findElements"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import type { IngredientList } from "./findIngredientList"
import { type PageLine, isHeadingTag, isInside } from "./pageLines"
import type { PageSection } from "./readSections"

// The most lines that a card's summary, times and buttons take up above its ingredients.
const MAX_TITLE_DISTANCE = 50
const MIN_WORD_COVERAGE = 0.5

/**
 * Finds the title of a recipe card inside a post. It names the dish, whereas `pageTitle` is often
 * written for search engines. A card is an element that starts with a heading and holds the recipe.
 */
export function findCardTitle(
  lines: PageLine[],
  { startIndex }: IngredientList,
  method: PageSection,
  pageTitle: string,
): string | undefined {
  const titleWords = new Set(listWords(pageTitle))
  const precedingLines = lines.slice(Math.max(startIndex - MAX_TITLE_DISTANCE, 0), startIndex)
  const headings = precedingLines.filter((line) => isHeadingTag(line) && !line.labelKind)
  const pageHeading = lines.find(({ headingLevel }) => headingLevel === 1) ?? lines[0]
  return listAncestors(lines[startIndex].element)
    .filter((element) => isInside(method.body[0], element) && !isInside(pageHeading, element))
    .map(
      (card) =>
        headings.find((heading) => isInside(heading, card))?.text.replace(/^recipe: /i, "") ?? "",
    )
    .find((text) => measureCoverage(listWords(text), titleWords) >= MIN_WORD_COVERAGE)
}
