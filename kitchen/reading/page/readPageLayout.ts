import type { Draft } from "../../recipe/draft"
import type { HtmlElement } from "../html/parseHtml"
import { type Details, isDetailLabel, parseDetails } from "../text/parseDetails"
import { cleanIngredients, cleanSteps } from "./cleanRecipeLines"
import { findCardTitle } from "./findCardTitle"
import { findIngredientList } from "./findIngredientList"
import { findMethod } from "./findMethod"
import { joinIngredientRows } from "./joinIngredientRows"
import { markStepIngredients } from "./markStepIngredients"
import { type PageLine, listPageLines } from "./pageLines"
import { findImageUrl, findMetaContent, findPageTitle } from "./pageMetadata"
import { readSections } from "./readSections"
import { resolveWebUrl } from "./resolveWebUrl"

// Yields and times further above the ingredients than this usually belong to other recipes.
const MAX_DETAIL_DISTANCE = 25

function readDetails(lines: PageLine[]): Details {
  const details = lines.map(({ text }, index) => {
    const labeledText = isDetailLabel(text) ? `${text} ${lines[index + 1]?.text ?? ""}` : text
    return parseDetails(labeledText)?.details
  })
  return details.reduce<Details>((earlier, later) => ({ ...later, ...earlier }), {})
}

/** Guesses the recipe from the page's text and layout. What is not found is left empty. */
export function readPageLayout(root: HtmlElement, url: string): Draft {
  const lines = joinIngredientRows(listPageLines(root))
  const list = findIngredientList(lines)
  const method = findMethod(markStepIngredients(lines, list), list)
  const startIndex = list?.startIndex ?? lines.length
  const endIndex = Math.max(list?.endIndex ?? 0, method?.endIndex ?? 0)
  const notes =
    lines[endIndex]?.labelKind === "notes" ? readSections(lines, endIndex).at(0) : undefined
  const pageTitle = findPageTitle(root, lines.slice(0, startIndex))
  const title = (list && method && findCardTitle(lines, list, method, pageTitle)) ?? pageTitle
  return {
    title,
    ingredients: cleanIngredients(list?.ingredients ?? []),
    steps: cleanSteps(method?.texts ?? []),
    notes: notes?.texts.join("\n"),
    ...readDetails(lines.slice(Math.max(startIndex - MAX_DETAIL_DISTANCE, 0), endIndex + 1)),
    imageUrl: resolveWebUrl(findImageUrl(root, title), url),
    sourceUrl: resolveWebUrl(findMetaContent(root, "og:url"), url),
  }
}
