import { decodeHTML } from "entities/decode"

import { parseJson } from "../../text/parseJson"

const RECIPE_TYPE_PATTERN = /@type(\\?"|&quot;|&#34;)\s?:\s?\[?\1Recipe\1/
const MAX_RECIPE_LENGTH = 100_000

/** Undoes the escaping that turned each quotation mark into `quote`. */
function unescapeText(text: string, quote: string): string {
  if (quote === '"') return text
  if (quote !== '\\"') return decodeHTML(text)
  return text.replace(/\\(["\\nrt])/g, (_, character) => (/\w/.test(character) ? " " : character))
}

/** The end of `text`, from the start of the innermost object that is still open. */
function sliceFromOpeningBrace(text: string): string {
  let depth = 0
  for (let index = text.length - 1; index >= 0; index--) {
    if (text[index] === "}") depth += 1
    if (text[index] === "{") depth -= 1
    if (depth < 0) return text.slice(index)
  }
  return ""
}

/** The start of `text`, up to the end of the object that is open where it begins. */
function sliceToClosingBrace(text: string): string {
  let depth = 0
  let isInString = false
  for (const { 0: token, index } of text.matchAll(/\\.|["{}]/g)) {
    if (token === '"') isInString = !isInString
    if (token === "{" && !isInString) depth += 1
    if (token === "}" && !isInString) depth -= 1
    if (depth < 0) return text.slice(0, index + 1)
  }
  return ""
}

/**
 * Parses the first schema.org Recipe in a script's source or an attribute. Pages that are rendered
 * by JavaScript keep their JSON-LD there.
 */
export function findEmbeddedJsonLd(html: string): unknown {
  const match = RECIPE_TYPE_PATTERN.exec(html)
  if (!match) return undefined
  const [typeText, quote] = match
  const index = match.index + typeText.length
  const head = unescapeText(html.slice(Math.max(index - MAX_RECIPE_LENGTH, 0), index), quote)
  const tail = unescapeText(html.slice(index, index + MAX_RECIPE_LENGTH), quote)
  return parseJson(sliceFromOpeningBrace(head) + sliceToClosingBrace(tail))
}
