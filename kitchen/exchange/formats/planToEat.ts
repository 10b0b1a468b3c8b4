import Papa from "papaparse"
import { splitLines, tidyLine } from "../../reading/cleanLines"
import { formatHeading } from "../../recipe/sections"
import { readParts, rejectDocument } from "../parsedRecipe"
import { type ExportedFields, buildDraft } from "./buildDraft"
import type { TextFormat } from "./textFormat"

const DELIMITERS = [",", ";", "\t", "|"]
/** A spreadsheet may have title rows above the header row. */
const HEADER_SEARCH_LENGTH = 4000
const MAX_COLUMN_NAME_LENGTH = 40
const COLUMN_ALIASES = new Map([
  ["name", "title"],
  ["instructions", "directions"],
  ["method", "directions"],
])

interface Header {
  /** The index in the text at which the header row starts. */
  startIndex: number
  delimiter: string
  columnNames: string[]
}

function listColumnNames(cells: readonly string[]): string[] {
  return cells
    .map((cell) =>
      cell
        .slice(0, MAX_COLUMN_NAME_LENGTH)
        .toLowerCase()
        .replace(/[^a-z]/g, ""),
    )
    .map((name) => COLUMN_ALIASES.get(name) ?? name)
}

function isHeaderRow(columnNames: readonly string[]): boolean {
  const hasColumn = (name: string): boolean => columnNames.includes(name)
  return ["ingredients", "directions"].every(hasColumn) && ["title", "servings"].some(hasColumn)
}

function findHeader(text: string): Header | undefined {
  for (const match of text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g)) {
    for (const delimiter of DELIMITERS) {
      const columnNames = listColumnNames(match[0].split(delimiter))
      if (isHeaderRow(columnNames)) return { startIndex: match.index, delimiter, columnNames }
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

/** False for a blank row, a footnote below the table, or a repeat of the header row. */
function isRecipeRow(row: readonly string[]): boolean {
  return row.length > 1 && tidyLine(row.join("")) !== "" && !isHeaderRow(listColumnNames(row))
}

export const planToEatFormat: TextFormat = {
  isMatch: (text) => !/^\s*</.test(text) && findHeader(text) !== undefined,
  readContent(text) {
    const header = findHeader(text)
    if (!header) return rejectDocument("unrecognized")
    const table = text.slice(header.startIndex).replace(/\r\n?/g, "\n")
    const { data, errors } = Papa.parse<string[]>(table, { delimiter: header.delimiter })
    const malformedRows = new Set(errors.map((error) => data[error.row ?? 0]))
    return readParts(data.filter(isRecipeRow), (row) => {
      const draft = buildDraft(readFields(row, header))
      return malformedRows.has(row) ? { name: draft.title, reason: "damaged" } : { draft }
    })
  },
}
