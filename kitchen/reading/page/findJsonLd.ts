import { decodeHTML } from "entities/decode"
import { jsonrepair } from "jsonrepair"

import { parseJson } from "../../text/parseJson"

// The cost of jsonrepair grows faster than its input, so a page has a budget of characters.
const MAX_REPAIR_LENGTH = 60_000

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
  const startPattern = /<script\b[^<>]*>/gi
  const endPattern = /<\/script/gi
  for (let match = startPattern.exec(html); match; match = startPattern.exec(html)) {
    if (!/ld(?:\+|&#x2b;|&#43;)json/i.test(match[0])) continue
    endPattern.lastIndex = startPattern.lastIndex
    const endIndex = endPattern.exec(html)?.index ?? html.length
    scripts.push(html.slice(startPattern.lastIndex, endIndex))
    startPattern.lastIndex = endIndex
  }
  return scripts
}

/** Parses the JSON-LD scripts that name the Recipe type, without parsing the page around them. */
export function findJsonLd(html: string): unknown[] {
  let repairBudget = MAX_REPAIR_LENGTH
  return listScripts(html)
    .filter((script) => /recipe(?:["']|&quot;)/i.test(script))
    .map((script) => {
      const text = normalizeScript(script)
      const value = parseJson(text)
      if (value !== undefined || text.length > repairBudget) return value
      repairBudget -= text.length
      return repairJson(text)
    })
}
