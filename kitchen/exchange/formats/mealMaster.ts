import { isIngredientLike } from "../../reading/text/classifyLine"
import { formatHeading } from "../../recipe/sections"
import type { ParsedRecipe } from "../parsedRecipe"
import { type ExportedFields, buildDraft } from "./buildDraft"
import { listBlocks, readRuledHeading, splitAtLine, unwrapParagraphs } from "./fixedWidthText"
import { hasAlignedAmount, isAlignedRow, readIngredientRows } from "./mealMasterIngredients"

export const MEAL_MASTER_BANNER_PATTERN =
  /^[^\S\r\n]{0,16}(?:MMMMM|-----).{0,80}?(?:meal-?master|recipe\svia)/im
const HEADER_FIELD_PATTERN = /^ *(title|categories|yield|servings) ?:(.*)$/i

function readSectionHeading(line: string): string | undefined {
  return /^ {0,4}(?:MMMMM|-----)/.test(line)
    ? readRuledHeading(line.replace("MMMMM", "--"))
    : undefined
}

/** A row that was edited by hand. Steps are indented by two columns at most. */
function isMisalignedRow(line: string): boolean {
  return /^ {3,}\d+[ /]/.test(line) && isIngredientLike(line)
}

/** Counts the lines from the start of `block` to its last ingredient row. */
function countAlignedRows(block: readonly string[]): number {
  const matches = block.map((line) => isAlignedRow(line) || isMisalignedRow(line))
  const rowCount = matches.lastIndexOf(true) + 1
  return matches.filter(Boolean).length * 2 > rowCount ? rowCount : 0
}

/** Text that was copied from a web page has lost its columns, so its wording decides. */
function countUnalignedRows(block: readonly string[]): number {
  return block.filter(isIngredientLike).length * 2 >= block.length ? block.length : 0
}

function readBody(lines: readonly string[]): Pick<ExportedFields, "ingredients" | "steps"> {
  const hasColumns = lines.some((line) => line.startsWith(" ") && isAlignedRow(line))
  const countRows = hasColumns ? countAlignedRows : countUnalignedRows
  const blocks = listBlocks(
    lines.flatMap((line) => (readSectionHeading(line) ? ["", line, ""] : line)),
  )
  const ingredientGroups: string[][] = []
  const stepGroups: string[][] = []
  let headings: string[] = []

  for (const block of blocks) {
    const heading = readSectionHeading(block[0])
    if (heading) {
      headings.push(formatHeading(heading))
      continue
    }
    // Below the first step, a block with no heading and no amounts is indented prose.
    const canHoldRows =
      stepGroups.length === 0 || headings.length > 0 || block.some(hasAlignedAmount)
    const rowCount = canHoldRows ? countRows(block) : 0
    if (rowCount > 0) {
      ingredientGroups.push(headings, readIngredientRows(block.slice(0, rowCount)))
      headings = []
    }
    if (rowCount < block.length) stepGroups.push(headings, unwrapParagraphs(block.slice(rowCount)))
    headings = []
  }
  return { ingredients: ingredientGroups.flat(), steps: stepGroups.flat() }
}

/** Lists the lines between a recipe's banner and its end marker, less the banner's indentation. */
function listRecipeLines([banner, ...lines]: readonly string[]): string[] {
  const indentation = banner.slice(0, banner.search(/\S/))
  const endMarker = banner.trim().slice(0, 5)
  const [recipeLines] = splitAtLine(lines, (line) => [endMarker, "MMMMM"].includes(line.trim()))
  return recipeLines.map((line) =>
    line.startsWith(indentation) ? line.slice(indentation.length) : line,
  )
}

/** `section` runs from a banner to the next one. */
export function readMealMasterRecipe(section: readonly string[]): ParsedRecipe {
  const lines = listRecipeLines(section)
  const header = new Map<string, string>()
  let bodyIndex = 0
  for (; bodyIndex < lines.length; bodyIndex++) {
    const match = HEADER_FIELD_PATTERN.exec(lines[bodyIndex])
    if (match) header.set(match[1].toLowerCase(), match[2].trim())
    else if (lines[bodyIndex] !== "") break
  }
  const categoryNames = header.get("categories")?.split(",") ?? []
  const draft = buildDraft({
    title: header.get("title") ?? "",
    ...readBody(lines.slice(bodyIndex)),
    yields: [header.get("servings") ?? "", header.get("yield") ?? ""],
    categoryNames: categoryNames.filter((name) => name !== "None"),
  })
  return { draft }
}
