import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { formatHeading, isHeading } from "../../recipe/sections"
import { endsSentence, splitSentences } from "../cleanLines"
import type { AssignedLine } from "./assignRoles"
import { isCompleteIngredient, splitIngredientList } from "./splitInlineLists"
import { getLineKind, type TextLine } from "./textLines"

const COMPONENT_PATTERN =
  /^(?:the )?(?:assembly|base|batter|cake|crumble|crust|dough|dressing|filling|frosting|garnish|glaze|icing|marinade|pastry|sauce|sponge|streusel|toppings?|to (?:serve|finish|decorate|assemble)|.+ (?:ingredients|instructions|directions))$/i

function isUpperCase(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text)
}

/** True when the wording, case or marker of a line sets it apart from the list that follows it. */
function isSubheading(line: TextLine, next: TextLine | undefined): boolean {
  if (!next || endsSentence(line.text) || !isHeading(formatHeading(line.text))) return false
  if (line.kind === "heading" || line.marker === "emphasis") return true
  if (line.marker || line.text.includes(":")) return false
  if (next.marker === "bullet" || next.marker === "number") return true
  if (isUpperCase(line.text) && !isUpperCase(next.text)) return true
  return COMPONENT_PATTERN.test(line.text) && next.kind !== "food" && next.kind !== "phrase"
}

function formatLines(lines: TextLine[]): string[] {
  return lines.map((line, index) =>
    isSubheading(line, lines.at(index + 1)) ? formatHeading(line.text) : line.text,
  )
}

export function buildIngredients(lines: TextLine[]): string[] {
  const minAmountCount = lines.length === 1 ? 2 : 3
  return formatLines(lines)
    .flatMap((text) => {
      const items = splitIngredientList(text)
      return items.filter(isCompleteIngredient).length >= minAmountCount ? items : text
    })
    .map(normalizeDecimals)
}

export function buildSteps(lines: TextLine[]): string[] {
  return formatLines(lines)
}

/** Splits a method that is one unnumbered paragraph into a line for each sentence. */
export function splitSingleStep(lines: AssignedLine[]): AssignedLine[] {
  const steps = lines.filter(
    (line) => line.role === "steps" && line.kind !== "detail" && line.kind !== "aside",
  )
  if (steps.length !== 1) return lines
  return lines.flatMap((line) =>
    line === steps[0]
      ? splitSentences(line.text).map((text) => ({ ...line, text, kind: getLineKind({ text }) }))
      : line,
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
