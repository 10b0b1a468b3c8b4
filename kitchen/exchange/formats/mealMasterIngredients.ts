import { findUnit } from "../../amounts/units"
import { tidyLine } from "../../reading/cleanLines"
import { formatHeading } from "../../recipe/sections"
import { readRuledHeading } from "./fixedWidthText"
import { type IngredientParts, formatIngredient } from "./formatIngredient"

const UNITS_BY_CODE = new Map(
  Object.entries({
    "": "",
    x: "",
    ea: "",
    sm: "small",
    md: "medium",
    lg: "large",
    t: "tsp",
    ts: "tsp",
    T: "tbsp",
    tb: "tbsp",
    fl: "fl oz",
    c: "cup",
    pt: "pint",
    qt: "quart",
    ga: "gallon",
    cb: "ml",
    cg: "cg",
    dg: "dg",
    cn: "can",
    pk: "package",
    ct: "carton",
    pn: "pinch",
    dr: "drop",
    ds: "dash",
    bn: "bunch",
    sl: "slice",
  }),
)
/** Seven columns of amount, two of unit code, then the name. */
const CELL_PATTERN = /^([ \d.,/¼-¾⅐-⅞-]{7}) ([a-z ]{2}) +(\S.*)$/i
const UNALIGNED_CELL_PATTERN = /^((?:[\d.,/¼-¾⅐-⅞-]{1,7} ){0,2})([a-z]{1,2}) (.*)$/i
/** Meal-Master starts the second column at index 41. Programs that imitate it are off by one. */
const SECOND_COLUMN_INDEXES = [41, 40, 42]

/** Codes that are the usual abbreviation of their unit, such as "oz" and "kg", stay as they are. */
function expandUnitCode(code: string): string | undefined {
  return (
    UNITS_BY_CODE.get(code) ?? UNITS_BY_CODE.get(code.toLowerCase()) ?? (findUnit(code) && code)
  )
}

function parseCell(cell: string, pattern: RegExp): IngredientParts | undefined {
  const match = pattern.exec(cell)
  const unit = match ? expandUnitCode(match[2].trim()) : undefined
  if (!match || unit === undefined) return undefined
  const amount = match[1].trim()
  // "1." is the number of a step.
  return amount.endsWith(".") ? undefined : { amount, unit, name: match[3] }
}

export function isAlignedRow(line: string): boolean {
  return parseCell(line, CELL_PATTERN) !== undefined
}

export function hasAlignedAmount(line: string): boolean {
  return Boolean(parseCell(line, CELL_PATTERN)?.amount)
}

function splitColumns(row: string): [left: string, right: string] {
  const index = SECOND_COLUMN_INDEXES.find(
    (columnIndex) => row[columnIndex - 1] === " " && isAlignedRow(row.slice(columnIndex)),
  )
  return index ? [row.slice(0, index).trimEnd(), row.slice(index)] : [row, ""]
}

function formatCell(cell: string): string {
  const text = tidyLine(cell)
  const heading = readRuledHeading(text)
  if (heading) return formatHeading(heading)
  const parts = parseCell(cell, CELL_PATTERN) ?? parseCell(text, UNALIGNED_CELL_PATTERN)
  return parts ? formatIngredient(parts) : text
}

/** Reads down the left column and then the right. A leading "-" continues the line before. */
export function readIngredientRows(rows: readonly string[]): string[] {
  const columns = rows.map(splitColumns)
  const cells = [...columns.map(([left]) => left), ...columns.map(([, right]) => right)]
  const ingredients: string[] = []
  for (const text of cells.filter(Boolean).map(formatCell)) {
    const isContinuation = text.startsWith("-") && ingredients.length > 0
    if (isContinuation) ingredients[ingredients.length - 1] += text.replace(/^-+ ?/, " ")
    else ingredients.push(text)
  }
  return ingredients
}
