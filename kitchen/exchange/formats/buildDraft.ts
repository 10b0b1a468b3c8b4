import { splitLines, tidyLine } from "../../reading/cleanLines"
import { cleanIngredients, cleanSteps } from "../../reading/page/cleanRecipeLines"
import { parseDuration } from "../../reading/parseDuration"
import { parseYield } from "../../reading/parseYield"
import { isUpperCase } from "../../reading/text/letterCase"
import { getSectionKind } from "../../reading/text/sectionLabels"
import { stripMarkdown } from "../../reading/text/stripMarkup"
import type { Draft } from "../../recipe/draft"
import { getSourceHost } from "../../recipe/getSourceHost"
import { MAX_RECIPE_TEXT_LENGTH } from "../../recipe/limits"
import { formatHeading, isHeading } from "../../recipe/sections"

const TIME_LABELS = { prepTime: "Prep time", cookTime: "Cook time", totalTime: "Total time" }

/** A recipe's fields as another app stores them. A string in a list may span several lines. */
export interface ExportedFields {
  title: string
  ingredients: string[]
  steps: string[]
  notes?: string[]
  /** Web addresses, books or people. */
  sources?: string[]
  yields?: string[]
  prepTime?: string
  cookTime?: string
  totalTime?: string
  categoryNames?: string[]
  isFavorite?: boolean
}

function listLines(texts: readonly string[] = []): string[] {
  return texts.flatMap(splitLines).filter(Boolean)
}

/** People mark a heading with "#", bold type or capitals. "MSG" is too short to be one. */
function isMarkedHeading(line: string, nextLine: string | undefined): boolean {
  if (/^#+(?: |\p{L})/u.test(line)) return true
  if (nextLine === undefined || !isHeading(formatHeading(stripMarkdown(line)))) return false
  const isCapitalized = isUpperCase(line) && /^[^\d.!]{4,}$/.test(line) && !isUpperCase(nextLine)
  return isCapitalized || /^\*\*[^*.!]+\*\*$/.test(line)
}

function listPlainLines(texts: readonly string[]): string[] {
  return listLines(texts).map((line, index, lines) =>
    isMarkedHeading(line, lines[index + 1])
      ? formatHeading(stripMarkdown(line.replace(/^#+ ?/, "")))
      : stripMarkdown(line),
  )
}

/** `cleanLines` drops a leading label such as "Preparation". Here a person typed it, so it stays. */
function readList(texts: readonly string[], cleanLines: (lines: string[]) => string[]): string[] {
  // The recipe will be skipped as too long, so no time is spent on its lines.
  if (texts.join("").length > MAX_RECIPE_TEXT_LENGTH) return [...texts]
  const lines = listPlainLines(texts)
  if (lines.length < 2 || !getSectionKind(lines[0])) return cleanLines(lines)
  return [formatHeading(lines[0].replace(/\.$/, "")), ...cleanLines(lines.slice(1))]
}

function isWebAddress(source: string): boolean {
  return getSourceHost(source) !== undefined && !source.includes(" ")
}

/** A time such as "overnight" has no number of minutes, so it is kept as a note. */
function listWordedTimes(fields: ExportedFields): string[] {
  return (["prepTime", "cookTime", "totalTime"] as const).flatMap((field) => {
    const time = tidyLine(fields[field] ?? "")
    const isWorded = /^\D{4,}$/.test(time) && parseDuration(time) === undefined
    return isWorded ? [`${TIME_LABELS[field]}: ${time}`] : []
  })
}

export function buildDraft(fields: ExportedFields): Draft {
  const sources = [...new Set(listLines(fields.sources))]
  const sourceUrl = sources.find(isWebAddress)
  const credits = sources
    .filter((source) => source !== sourceUrl && source.toLowerCase() !== getSourceHost(sourceUrl))
    .map((source) => `Source: ${source}`)
  const notes = [...(fields.notes ?? []), ...listWordedTimes(fields), ...credits]
    .map((note) => splitLines(note).join("\n").trim())
    .filter(Boolean)
  const yields = listLines(fields.yields).map(parseYield)
  return {
    title: splitLines(fields.title).filter(Boolean).join(" "),
    ingredients: readList(fields.ingredients, cleanIngredients),
    steps: readList(fields.steps, cleanSteps),
    notes: notes.join("\n\n") || undefined,
    servings: yields.find(({ servings }) => servings)?.servings,
    yieldText: yields.find(({ yieldText }) => yieldText)?.yieldText,
    prepMin: parseDuration(fields.prepTime ?? ""),
    cookMin: parseDuration(fields.cookTime ?? ""),
    totalMin: parseDuration(fields.totalTime ?? ""),
    sourceUrl,
    categoryNames: [...new Set(listLines(fields.categoryNames))],
    isFavorite: fields.isFavorite,
  }
}
