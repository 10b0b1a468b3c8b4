import { isNumber, isObject, isString } from "../../records/guards"
import { splitLines } from "../cleanLines"
import { extractLines } from "../html/extractText"
import { parseHtml } from "../html/parseHtml"

export type SchemaNode = Record<string, unknown>

/** The deepest nesting of JSON values that is read. */
export const MAX_SCHEMA_DEPTH = 16

// Content management systems escape markup up to three times: "&amp;lt;p&amp;gt;".
const MAX_UNESCAPE_COUNT = 3
const MARKUP_PATTERN = /<\/?[a-z][^<>]*>|&#?\w+;/i
const LITERAL_LESS_THAN_PATTERN = /<(?![/!]?[a-z-][^<>]*>)/gi

/** Lower-cases a term and removes its vocabulary: "schema:Recipe" and "Recipe" give "recipe". */
export function normalizeTerm(term: string): string {
  return term.slice(Math.max(term.lastIndexOf("/"), term.lastIndexOf(":")) + 1).toLowerCase()
}

/** Any schema.org property may hold one value or an array of values. */
export function listValues(value: unknown): unknown[] {
  return [value].flat(MAX_SCHEMA_DEPTH).filter((item) => item !== undefined && item !== null)
}

export function hasType(node: SchemaNode, type: string): boolean {
  return listValues(node["@type"]).some((name) => isString(name) && normalizeTerm(name) === type)
}

/** Returns a copy of `node` whose keys are normalised by `normalizeTerm`. */
export function normalizeKeys(node: SchemaNode): SchemaNode {
  return Object.fromEntries(Object.entries(node).map(([key, value]) => [normalizeTerm(key), value]))
}

function stripMarkup(source: string): string {
  let text = source
  for (let count = 0; count < MAX_UNESCAPE_COUNT && MARKUP_PATTERN.test(text); count++) {
    const html = `<pre>${text.replace(LITERAL_LESS_THAN_PATTERN, "&lt;")}`
    text = extractLines(parseHtml(html)).join("\n")
  }
  return text
}

/** The plain-text lines of a string, number or `@value` object. Other values have none. */
export function readLiteralLines(value: unknown): string[] {
  const literal = isObject(value) ? value["@value"] : value
  if (!isString(literal) && !isNumber(literal)) return []
  // "Â\u00a0" is a no-break space that the site itself decoded as Latin-1.
  return splitLines(stripMarkup(`${literal}`.replace(/Â\u00a0/g, " "))).filter(Boolean)
}

/** The non-empty texts of a property's values, each on one line. */
export function readTexts(value: unknown): string[] {
  return listValues(value)
    .map((item) => readLiteralLines(item).join(" "))
    .filter(Boolean)
}
