import type { Draft } from "../../recipe/draft"
import { assignRoles, type AssignedLine } from "./assignRoles"
import { buildIngredients, buildNotes, formatLines, splitSingleStep } from "./buildSections"
import { findSourceLink } from "./findSourceLink"
import { holdsRecipe } from "./holdsRecipe"
import { joinWrappedLines } from "./joinWrappedLines"
import { parseDetails, type Details } from "./parseDetails"
import type { SectionKind } from "./sectionLabels"
import { splitListSentence } from "./splitInlineLists"
import { divideLine, parseTextLines, type TextLine } from "./textLines"
import {
  findMentionedTitle,
  formatTitle,
  reclassifyNumberedTitle,
  splitTitleDetails,
} from "./title"

interface RecipeParts extends Record<SectionKind, TextLine[]> {
  title?: string
  details: Details
}

/** Lists the logical lines of `text`: one for each title, label, ingredient, step or remark. */
function listItems(text: string): TextLine[] {
  const lines = joinWrappedLines(parseTextLines(text)).flatMap((line) => {
    const texts = line.marker ? undefined : splitListSentence(line.text)
    return texts ? divideLine(line, texts) : splitTitleDetails(line)
  })
  return reclassifyNumberedTitle(lines)
}

function addDetailLine(parts: RecipeParts, line: AssignedLine): void {
  // Below the ingredients, "Bake 20 minutes" is a step and not the cooking time.
  const isBelowLists = parts.ingredients.length + parts.steps.length > 0
  if (isBelowLists && /^(?:bake|cook|prepare) (?!time)[^:|]*$/i.test(line.text)) {
    parts.steps.push(line)
    return
  }
  const { details = {}, unparsedParts = [] } = parseDetails(line.text) ?? {}
  const isRepeated = Object.keys(details).some((field) => field in parts.details)
  if (!isRepeated) Object.assign(parts.details, details)
  const unplacedText = isRepeated ? line.text : unparsedParts.join("\n")
  if (unplacedText) parts.notes.push({ ...line, text: unplacedText })
}

function groupLines(lines: AssignedLine[]): RecipeParts {
  const parts: RecipeParts = { ingredients: [], steps: [], notes: [], details: {} }
  for (const line of lines) {
    if (line.kind === "detail") addDetailLine(parts, line)
    else if (line.kind === "aside" && line.marker !== "number") parts.notes.push(line)
    else if (line.role === "title") parts.title = formatTitle(line.text)
    else if (line.role === "ingredients" || line.role === "steps") parts[line.role].push(line)
    else parts.notes.push(line)
  }
  return parts
}

/**
 * Reads a recipe from plain text or Markdown. Text that belongs to no other field goes to `notes`,
 * and `title` is empty when the text has none. Returns undefined when `text` holds no recipe.
 */
export function readText(text: string): Draft | undefined {
  const lines = listItems(text)
  const parts = groupLines(splitSingleStep(assignRoles(lines)))
  const ingredients = buildIngredients(parts.ingredients)
  const steps = formatLines(parts.steps)
  if (!holdsRecipe({ ingredients, steps }, lines)) return undefined

  const sourceLink = findSourceLink(parts.notes)
  const notes = buildNotes(parts.notes.filter((line) => line !== sourceLink?.redundantLine))
  return {
    title: parts.title ?? findMentionedTitle(parts.notes.map((line) => line.text)),
    ingredients,
    steps,
    ...parts.details,
    ...(notes && { notes }),
    ...(sourceLink && { sourceUrl: sourceLink.url }),
  }
}
