import { decodeHTML } from "entities/decode"
import { jsonrepair } from "jsonrepair"

import { parseJson } from "../../text/parseJson"

// The cost of jsonrepair grows faster than its input, so a page has a budget of characters.
const MAX_REPAIR_LENGTH = 60_000
const MAX_TAG_LENGTH = 500
const MAX_SUBTYPE_LENGTH = "ld&#x2b;".length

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

/** True where the "json" at `index` ends the JSON-LD media type in a script's start tag. */
function isScriptTypeAt(html: string, index: number): boolean {
  const precedingText = html.slice(Math.max(index - MAX_TAG_LENGTH, 0), index)
  return (
    /ld(?:\+|&#x2b;|&#43;)$/i.test(precedingText.slice(-MAX_SUBTYPE_LENGTH)) &&
    /<script\s[^<>]*$/i.test(precedingText)
  )
}

function listScripts(html: string): string[] {
  const scripts: string[] = []
  const endPattern = /<\/script/gi
  // indexOf scans a page for a rare letter about ten times faster than a regular expression does.
  for (let index = html.indexOf("json"); index >= 0; index = html.indexOf("json", index + 1)) {
    if (!isScriptTypeAt(html, index)) continue
    endPattern.lastIndex = index
    const endIndex = endPattern.exec(html)?.index ?? html.length
    const text = html.slice(index, endIndex)
    scripts.push(text.slice(text.indexOf(">") + 1))
    index = endIndex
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
