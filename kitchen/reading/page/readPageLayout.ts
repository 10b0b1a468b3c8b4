import type { Draft } from "../../recipe/draft"
import type { HtmlElement } from "../html/parseHtml"
import { getSectionKind } from "../text/sectionLabels"
import { cleanIngredients, cleanSteps } from "./cleanRecipeLines"
import { findIngredientList } from "./findIngredientList"
import { findLabeledSteps, readSection } from "./findSteps"
import { listPageLines } from "./pageLines"
import { findMetaContent, findPageTitle } from "./pageMetadata"
import { resolveWebUrl } from "./resolveWebUrl"

export function readPageLayout(root: HtmlElement, url: string): Draft {
  const lines = listPageLines(root)
  const list = findIngredientList(lines)
  const method =
    findLabeledSteps(lines, list?.endIndex ?? 0) ?? (list && readSection(lines, list.endIndex))
  const hasNotes = method && getSectionKind(lines[method.endIndex]?.text ?? "") === "notes"
  return {
    title: findPageTitle(root, lines.slice(0, list && list.startIndex + 1)),
    ingredients: cleanIngredients(list?.ingredients ?? []),
    steps: cleanSteps(method?.texts ?? []),
    notes: hasNotes ? readSection(lines, method.endIndex)?.texts.join("\n") : undefined,
    imageUrl: resolveWebUrl(findMetaContent(root, "og:image"), url),
    sourceUrl: resolveWebUrl(findMetaContent(root, "og:url"), url),
  }
}
