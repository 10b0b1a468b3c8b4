import { LINE_BREAK_PATTERN, tidyLine } from "../../reading/cleanLines"
import { classifyLine } from "../../reading/text/classifyLine"
import { parseDetails } from "../../reading/text/parseDetails"
import { readText } from "../../reading/text/readText"
import { getSectionKind } from "../../reading/text/sectionLabels"
import { MAX_RECIPE_TEXT_LENGTH } from "../../recipe/limits"
import type { DocumentContent } from "../parsedRecipe"
import type { TextFormat } from "./textFormat"

/** Binary data, XML, rich text, and e-mail or web archives in a transfer encoding. */
const OTHER_FORMAT_PATTERN = /\u0000|^\s*(?:<\?xml|\{\\rtf)|\nContent-Transfer-Encoding: ?[qb]/i
const SEPARATOR_PATTERN = /^(?:[-=*_~]{3,}$|# |title:)/i

/** Finds where the next recipe starts, in the lines between a method and an ingredients label. */
function findRecipeStart(lines: readonly string[]): number {
  const followsBlankLine = (index: number): boolean => lines[index - 1] === ""
  const isTitle = (line: string): boolean =>
    ["food", "phrase"].includes(classifyLine(line)) && !getSectionKind(line) && !parseDetails(line)
  const titleIndex = lines
    .map((line, index) => followsBlankLine(index) && isTitle(line))
    .lastIndexOf(true)
  const separatorIndex = lines.findIndex(
    (line, index) => followsBlankLine(index) && SEPARATOR_PATTERN.test(line),
  )
  return separatorIndex >= 0 ? separatorIndex : titleIndex
}

/** Splits a collection wherever a method is followed by a title and another ingredients label. */
function splitRecipes(text: string): string[] {
  const sourceLines = text.split(LINE_BREAK_PATTERN)
  const lines = sourceLines.map(tidyLine)
  const startIndexes = [0]
  let methodIndex: number | undefined
  lines.forEach((line, index) => {
    const sectionKind = getSectionKind(line.replace(/[#*]/g, "").trim())
    if (sectionKind === "steps") methodIndex = index
    if (sectionKind !== "ingredients" || methodIndex === undefined) return
    const offset = findRecipeStart(lines.slice(methodIndex, index))
    if (offset > 0) startIndexes.push(methodIndex + offset)
    methodIndex = undefined
  })
  return startIndexes.map((start, index) =>
    sourceLines.slice(start, startIndexes[index + 1]).join("\n"),
  )
}

export const plainTextFormat: TextFormat = {
  isMatch: (text) => !OTHER_FORMAT_PATTERN.test(text),
  readContent(text) {
    const content: DocumentContent = { recipes: [], skipped: [] }
    for (const recipeText of splitRecipes(text)) {
      const isTooLong = recipeText.length > MAX_RECIPE_TEXT_LENGTH
      const draft = isTooLong ? undefined : readText(recipeText)
      // The structure is inferred, and no Editor opens on the way in.
      if (draft) content.recipes.push({ draft: { ...draft, needsReview: true } })
      else content.skipped.push({ name: "", reason: isTooLong ? "too-long" : "unrecognized" })
    }
    return content
  },
}
