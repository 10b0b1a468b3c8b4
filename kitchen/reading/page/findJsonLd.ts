import { jsonrepair } from "jsonrepair"

import { parseJson } from "../../text/parseJson"

function parseLenientJson(text: string): unknown {
  try {
    return parseJson(text) ?? parseJson(jsonrepair(text))
  } catch {
    return undefined
  }
}

/** Parses the JSON-LD scripts that mention a recipe, without parsing the page around them. */
export function findJsonLd(html: string): unknown[] {
  const values: unknown[] = []
  const startPattern = /<script\s[^<>]*ld(?:\+|&#x2b;|&#43;)json[^<>]*>/gi
  const endPattern = /<\/script/gi
  while (startPattern.test(html)) {
    endPattern.lastIndex = startPattern.lastIndex
    const endIndex = endPattern.exec(html)?.index ?? html.length
    const text = html.slice(startPattern.lastIndex, endIndex)
    if (/recipe/i.test(text)) values.push(parseLenientJson(text))
    startPattern.lastIndex = endIndex
  }
  return values
}
