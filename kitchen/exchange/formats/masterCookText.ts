import { tidyLine } from "../../reading/cleanLines"
import { isIngredientLike } from "../../reading/text/classifyLine"
import { readText } from "../../reading/text/readText"
import { formatHeading } from "../../recipe/sections"
import type { ParsedRecipe } from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import {
  groupLines,
  listBlocks,
  readRuledHeading,
  splitAtLine,
  unwrapParagraphs,
} from "./fixedWidthText"

export const MASTERCOOK_BANNER_PATTERN = /\*\s{0,12}Exported\s{1,4}from\s{1,4}MasterCook/i
const HEADER_FIELD_PATTERN = /^ *(?:Recipe By|Serving Size|Preparation Time|Categories) *:/i
const COLUMN_TITLES_PATTERN = /^ *Amount +Measure +Ingredient/i
const RULER_PATTERN = /^ *-{4,} +-{4,}[ -]*$/
/** Eight columns of amount and twelve of measure, each followed by a gap of two. */
const ALIGNED_ROW_PATTERN = /^[ \d./-]{8} {2}(?:\S.{11}| {12}) {2}\S/
const END_RULE_PATTERN = /^ *(?:- ){5}/
/** Later versions put fields below the steps, as a label line and a quoted value. */
const QUOTED_FIELD_PATTERN =
  /^ {0,8}([A-Z][\w ]{2,24}|[ST]\([^()\n]{0,40}\)):\n {0,12}"([^\n]*(?:\n[^\n"]+){0,20}?)"$/gm
const NOTE_LABEL_PATTERN = /^ *(?:NOTES|Serving Ideas|Suggested Wine) *:/i
const NUTRITION_LABEL_PATTERN = /^ *(?:Per serving|Nutr\. Assoc\.|_{5})/i

/** Returns a header field's text, with its continuation lines. */
function readHeaderField(header: readonly string[], label: RegExp): string {
  const fields = groupLines(header, (line) => HEADER_FIELD_PATTERN.test(line))
  const text = fields.find(([line]) => label.test(line))?.join("  ") ?? ""
  return text.slice(text.indexOf(":") + 1)
}

/** The table ends at a blank line, unless rows in the same columns follow it. */
function splitTable(body: readonly string[]): [rows: string[], directions: string] {
  const lines = body.filter((line) => !RULER_PATTERN.test(line))
  const blocks = listBlocks(lines)
  const isTableBlock = ([firstLine]: string[], index: number): boolean =>
    ALIGNED_ROW_PATTERN.test(firstLine) ||
    (index === 0 && (lines[0] !== "" || isIngredientLike(firstLine)))
  let blockCount = 0
  while (blockCount < blocks.length && isTableBlock(blocks[blockCount], blockCount)) blockCount++
  const paragraphs = blocks.slice(blockCount).map((block) => block.join("\n"))
  return [blocks.slice(0, blockCount).flat(), paragraphs.join("\n\n")]
}

/** "--" introduces the preparation, which may run on in a row of its own or wrap to the margin. */
function readIngredients(rows: readonly string[]): string[] {
  const isIndented = rows[0]?.startsWith(" ")
  const isContinuation = (row: string): boolean =>
    (/^ *--/.test(row) && !readRuledHeading(row)) || (isIndented && /^[^ \d]/.test(row))
  return groupLines(rows, (row, index) => index === 0 || !isContinuation(row)).map((lines) => {
    const text = tidyLine(lines.join(" "))
    const heading = readRuledHeading(text)
    if (heading) return formatHeading(heading)
    const [name, ...preparation] = text
      .split(/ --(?!-)/)
      .map(tidyLine)
      .filter(Boolean)
    return preparation.length > 0 ? `${name}, ${preparation.join(" ")}` : (name ?? "")
  })
}

function readNotes(footer: readonly string[]): string[] {
  const isLabel = (line: string): boolean =>
    NOTE_LABEL_PATTERN.test(line) || NUTRITION_LABEL_PATTERN.test(line)
  return groupLines(footer, isLabel)
    .filter(([line]) => NOTE_LABEL_PATTERN.test(line))
    .flatMap(unwrapParagraphs)
    .map((note) => note.replace(/^NOTES ?: ?/i, "").replace(/^(Serving Ideas) :/i, "$1:"))
}

type QuotedFieldKind = "yield" | "totalTime" | "cookTime" | "source" | "note"

function classifyLabel(label: string): QuotedFieldKind {
  if (label === "Yield") return "yield"
  if (label === "Start to Finish Time") return "totalTime"
  if (/^T\((?:cook|bak)/i.test(label)) return "cookTime"
  return /^(?:Source$|S\()/.test(label) ? "source" : "note"
}

function readQuotedFields(directions: string, kind: QuotedFieldKind): string[] {
  return [...directions.matchAll(QUOTED_FIELD_PATTERN)]
    .filter(([, label, value]) => value !== "" && classifyLabel(label) === kind)
    .map(([, label, value]) => {
      const keepsLabel = kind === "note" && label !== "Description"
      return tidyLine(keepsLabel ? `${label.replace(/^T\(|:?\)$/g, "")}: ${value}` : value)
    })
}

/** `section` runs from a banner to the next one. */
export function readMasterCookRecipe(section: readonly string[]): ParsedRecipe {
  const [content, footer] = splitAtLine(section.slice(1), (line) => END_RULE_PATTERN.test(line))
  const [headerLines, body] = splitAtLine(
    content,
    (line) => COLUMN_TITLES_PATTERN.test(line) || RULER_PATTERN.test(line),
  )
  // A recipe that was retyped without its table has no structure left but that of plain text.
  const untabulatedDraft = body.length === 0 ? readText(section.slice(1).join("\n")) : undefined
  if (untabulatedDraft) return { draft: { ...untabulatedDraft, needsReview: true } }

  const header = headerLines.flatMap((line) => line.split(/(?=Preparation Time)/i))
  const [titleLines] = splitAtLine(header, (line) => HEADER_FIELD_PATTERN.test(line))
  const [rows, directions] = splitTable(body)
  const draft = buildDraft({
    title: titleLines.join("\n"),
    ingredients: readIngredients(rows),
    steps: unwrapParagraphs(directions.replace(QUOTED_FIELD_PATTERN, "").split("\n")),
    notes: [...readQuotedFields(directions, "note"), ...readNotes(footer)],
    sources: [readHeaderField(header, /^ *Recipe By/i), ...readQuotedFields(directions, "source")],
    yields: [readHeaderField(header, /^ *Serving Size/i), ...readQuotedFields(directions, "yield")],
    prepTime: readHeaderField(header, /^Preparation Time/i),
    cookTime: readQuotedFields(directions, "cookTime")[0],
    totalTime: readQuotedFields(directions, "totalTime")[0],
    categoryNames: readHeaderField(header, /^ *Categories/i).split("  "),
  })
  return { draft }
}
