import Papa from "papaparse"
import { splitLines, tidyLine } from "../../reading/cleanLines"
import { formatHeading } from "../../recipe/sections"
import type { DocumentContent } from "../parsedRecipe"
import { type ExportedFields, buildDraft } from "./buildDraft"
import type { TextFormat } from "./textFormat"

const DELIMITERS = [",", ";", "\t", "|"]
/** A spreadsheet may have title rows above the header row. */
const HEADER_SEARCH_LENGTH = 4000

interface Header {
  /** The index in the text at which the header row starts. */
  startIndex: number
  delimiter: string
  columnNames: string[]
}

function findHeader(text: string): Header | undefined {
  for (const match of text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g)) {
    for (const delimiter of DELIMITERS) {
      const columnNames = match[0]
        .split(delimiter)
        .map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""))
      if (["title", "ingredients", "directions"].every((name) => columnNames.includes(name))) {
        return { startIndex: match.index, delimiter, columnNames }
      }
    }
  }
  return undefined
}

function readFields(row: readonly string[], { columnNames }: Header): ExportedFields {
  const readCell = (columnName: string): string => row[columnNames.indexOf(columnName)] ?? ""
  return {
    title: readCell("title"),
    ingredients: splitLines(readCell("ingredients")).map((line) =>
      line.startsWith(",") ? formatHeading(line.slice(1)) : line,
    ),
    steps: [readCell("directions")],
    notes: ["description", "notes", "prepnotes"].map(readCell),
    sources: ["url", "source"].map(readCell),
    yields: ["servings", "yield"].map(readCell),
    prepTime: readCell("preptime"),
    cookTime: readCell("cooktime"),
    totalTime: readCell("totaltime"),
    categoryNames: [readCell("course"), readCell("cuisine"), ...readCell("tags").split(",")],
  }
}

export const planToEatFormat: TextFormat = {
  isMatch: (text) => findHeader(text) !== undefined,
  readContent(text) {
    const content: DocumentContent = { recipes: [], skipped: [] }
    const header = findHeader(text)
    if (!header) return content
    const table = text.slice(header.startIndex).replace(/\r\n?/g, "\n")
    const { data, errors } = Papa.parse<string[]>(table, { delimiter: header.delimiter })
    const malformedRows = new Set(errors.map((error) => data[error.row ?? 0]))
    for (const row of data.slice(1)) {
      if (row.every((cell) => tidyLine(cell) === "")) continue
      const draft = buildDraft(readFields(row, header))
      if (malformedRows.has(row)) content.skipped.push({ name: draft.title, reason: "damaged" })
      else content.recipes.push({ draft })
    }
    return content
  },
}
