import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { formatHeading } from "../../recipe/sections"
import { splitSentences } from "../cleanLines"
import type { AssignedLine } from "./assignRoles"
import { isCompleteIngredient, splitIngredientList } from "./splitInlineLists"
import { isSubheading } from "./subheadings"
import { divideLine, type TextLine } from "./textLines"

/** Lists the texts of `lines`, with each sub-heading in the form that `isHeading` accepts. */
export function formatLines(lines: TextLine[]): string[] {
  return lines.map((line, index) =>
    index < lines.length - 1 && isSubheading(line, lines[index + 1])
      ? formatHeading(line.text)
      : line.text,
  )
}

/** Like `formatLines`. A sole line with several amounts is a list, and is split. */
export function buildIngredients(lines: TextLine[]): string[] {
  const items = lines.length === 1 ? splitIngredientList(lines[0].text) : []
  const isList = items.filter(isCompleteIngredient).length > 1
  return (isList ? items : formatLines(lines)).map(normalizeDecimals)
}

/** Splits a method that is one unnumbered paragraph into a line for each sentence. */
export function splitSingleStep(lines: AssignedLine[]): AssignedLine[] {
  const steps = lines.filter(
    (line) => line.role === "steps" && line.kind !== "detail" && line.kind !== "aside",
  )
  if (steps.length !== 1) return lines
  return lines.flatMap((line) =>
    line === steps[0] ? divideLine(line, splitSentences(line.text)) : line,
  )
}

/** Joins `lines` with their paragraph breaks. A plain "Notes" label is redundant and is left out. */
export function buildNotes(lines: TextLine[]): string {
  return lines
    .map((line) => {
      if (/^(?:recipe )?notes?:?$/i.test(line.text)) return "\n"
      return line.startsParagraph ? `\n\n${line.text}` : `\n${line.text}`
    })
    .join("")
    .replace(/\n{3,}/g, "\n\n")
    .trim()
}
