import { LINE_BREAK_PATTERN, tidyLine } from "../../reading/cleanLines"
import { isComponentHeading } from "../../reading/photo/layout/findTitles"
import { classifyLine } from "../../reading/text/classifyLine"
import { parseDetails } from "../../reading/text/parseDetails"
import { readText } from "../../reading/text/readText"
import { getSectionKind } from "../../reading/text/sectionLabels"
import { MAX_RECIPE_TEXT_LENGTH } from "../../recipe/limits"
import { type PartResult, readParts } from "../parsedRecipe"
import type { TextFormat } from "./textFormat"

const OTHER_FORMAT_PATTERNS = [
  /\0[^\0]{1,32}\0/, // Binary data.
  /^\s*(?:<\?xml|\{\\rtf)/,
  /\{\s{0,20}"[@\w]{1,40}": ?["[{\d]/, // JSON among other text.
  /\nContent-Transfer-Encoding: ?[qb]/i, // An e-mail or web archive, with its accents escaped.
]
const SEPARATOR_PATTERN = /^(?:[-=*_~]{3,}$|# |title:)/i

/** "Icing" names a part of the recipe above it, whereas "Tomato Sauce" may stand alone. */
function isTitle(line: string): boolean {
  const namesComponent = !line.includes(" ") && isComponentHeading(line)
  if (namesComponent || getSectionKind(line) || parseDetails(line)) return false
  return ["food", "phrase"].includes(classifyLine(line))
}

/** Finds where the next recipe starts, in the lines between a method and an ingredients label. */
function findRecipeStart(lines: readonly string[]): number {
  const followsBlankLine = (index: number): boolean => lines[index - 1] === ""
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

function readRecipe(text: string): PartResult {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) return { name: "", reason: "too-long" }
  const draft = readText(text)
  // The structure is inferred, and no Editor opens during an import.
  return draft ? { draft: { ...draft, needsReview: true } } : { name: "", reason: "unrecognized" }
}

export const plainTextFormat: TextFormat = {
  isMatch: (text) => !OTHER_FORMAT_PATTERNS.some((pattern) => pattern.test(text)),
  readContent: (text) => readParts(splitRecipes(text), readRecipe),
}
