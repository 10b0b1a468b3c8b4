import { decodeHTML } from "entities/decode"
import { jsonrepair } from "jsonrepair"

import { parseJson } from "../../text/parseJson"

// The cost of jsonrepair grows faster than its input, so a page has a budget of characters.
const MAX_REPAIR_LENGTH = 60_000
const MAX_TAG_LENGTH = 500

/** Removes what surrounds the JSON (CDATA markers, a semicolon) and any HTML escaping of it. */
function normalizeScript(script: string): string {
  const text = (script.includes('"') ? script : decodeHTML(script)).replace(
    /<!\[CDATA\[|\]\]>/g,
    "",
  )
  const endIndex = Math.max(text.lastIndexOf("}"), text.lastIndexOf("]")) + 1
  return text.slice(Math.max(text.search(/[{[]/), 0), endIndex)
}

function repairJson(text: string): unknown {
  try {
    return parseJson(jsonrepair(text))
  } catch {
    return undefined
  }
}

function listScripts(html: string): string[] {
  const scripts: string[] = []
  const typePattern = /application(?:\/|&#x2f;)ld(?:\+|&#x2b;|&#43;)json[^<>]{0,500}>/gi
  const endPattern = /<\/script/gi
  for (let match = typePattern.exec(html); match; match = typePattern.exec(html)) {
    const precedingText = html.slice(Math.max(match.index - MAX_TAG_LENGTH, 0), match.index)
    if (!/<script\s[^<>]*$/i.test(precedingText)) continue
    endPattern.lastIndex = typePattern.lastIndex
    const endIndex = endPattern.exec(html)?.index ?? html.length
    scripts.push(html.slice(typePattern.lastIndex, endIndex))
    typePattern.lastIndex = endIndex
  }
  return scripts
}

/** Parses the JSON-LD scripts that name the Recipe type, without parsing the page around them. */
export function findJsonLd(html: string): unknown[] {
  let repairBudget = MAX_REPAIR_LENGTH
  return listScripts(html)
    .filter((script) => /recipe(?:["']|&quot;)/i.test(script))
    .map((script) => {
      const value = parseJson(script) ?? parseJson(normalizeScript(script))
      if (value !== undefined || script.length > repairBudget) return value
      repairBudget -= script.length
      return repairJson(normalizeScript(script))
    })
}
