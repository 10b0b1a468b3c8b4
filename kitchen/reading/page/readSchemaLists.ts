import { formatHeading, isHeading } from "../../recipe/sections"
import { isObject } from "../../records/guards"
import { endsSentence, stripStepNumber } from "../cleanLines"
import { getSectionKind } from "../text/sectionLabels"
import { splitIngredientList } from "../text/splitInlineLists"
import { cleanIngredients, cleanSteps } from "./cleanRecipeLines"
import { getComparisonKey } from "./compareText"
import {
  MAX_SCHEMA_DEPTH,
  type SchemaNode,
  hasType,
  listValues,
  normalizeKeys,
  readLiteralLines,
  readTexts,
} from "./schemaValues"

const MIN_STEP_SIBLING_COUNT = 2
const MAX_NAME_KEY_LENGTH = 30

type ItemReader = (node: SchemaNode, siblingCount: number) => string[]

function readHeading(name: string): string[] {
  const text = stripStepNumber(name).replace(/[.!]$/, "")
  const heading = formatHeading(text)
  return isHeading(heading) && !getSectionKind(text) ? [heading] : []
}

/** Flattens nested `ItemList`s and `HowToSection`s. The name of each becomes a heading. */
function readList(value: unknown, readItem: ItemReader, depth = 0): string[] {
  if (depth > MAX_SCHEMA_DEPTH) return []
  const items = listValues(value)
  return items.flatMap((item) => {
    const node = isObject(item) && !("@value" in item) ? normalizeKeys(item) : { text: item }
    const lines = readList(node.itemlistelement ?? node.item ?? node.steps, readItem, depth + 1)
    if (lines.length === 0) return readItem(node, items.length - 1)
    return [...readHeading(readTexts(node.name).join(" ")), ...lines]
  })
}

function readIngredient(node: SchemaNode): string[] {
  if (node.text) return listValues(node.text).flatMap(readLiteralLines)
  const quantity = node.value ?? node.requiredquantity ?? node.quantity ?? node.amount
  return [readTexts([quantity, node.unittext ?? node.unit, node.name]).join(" ")]
}

/** Joins the lines of a paragraph that was wrapped in mid-sentence. */
function joinWrappedLines(lines: string[]): string[] {
  const paragraphs: string[] = []
  lines.forEach((line, index) => {
    const isContinuation =
      index > 0 &&
      !endsSentence(lines[index - 1]) &&
      !lines[index - 1].endsWith(":") &&
      /^[\p{Ll}(]/u.test(line)
    if (isContinuation) paragraphs[paragraphs.length - 1] += ` ${line}`
    else paragraphs.push(line)
  })
  return paragraphs
}

function readStep(node: SchemaNode, siblingCount: number): string[] {
  const name = stripStepNumber(readTexts(node.name).join(" "))
  const lines = joinWrappedLines(
    listValues(node.text || node.description).flatMap(readLiteralLines),
  )
  if (lines.length === 0) return hasType(node, "howtosection") ? readHeading(name) : [name]
  const text = lines.join(" ")
  // Where a site divides its method into steps, line breaks inside a step do not divide it further.
  const steps = siblingCount >= MIN_STEP_SIBLING_COUNT && !lines.some(isHeading) ? [text] : lines
  // Most sites fill `name` with the step's own text, or with its first words.
  const nameKey = getComparisonKey(name).slice(0, MAX_NAME_KEY_LENGTH)
  if (!nameKey || getSectionKind(name) || getComparisonKey(text).includes(nameKey)) return steps
  return [readHeading(name)[0] ?? name, ...steps]
}

export function readSchemaIngredients(value: unknown): string[] {
  const lines = readList(value, readIngredient)
  const isOneLineList = lines.length === 1
  return cleanIngredients(isOneLineList ? splitIngredientList(lines[0]) : lines)
}

export function readSchemaSteps(value: unknown): string[] {
  return cleanSteps(readList(value, readStep))
}
