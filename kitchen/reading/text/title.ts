import type { TextLine } from "./textLines"
import { getLineKind } from "./textLines"

const MAX_TITLE_LINE_LENGTH = 200
const MINOR_WORD_PATTERN =
  /^(?:a|an|and|at|au|de|del|di|du|en|et|for|in|la|of|on|or|the|to|with|à|al|alla|con|mit|und)$/
const TITLE_LABEL_PATTERN = /^(?:title|recipe(?: name| title)?) ?: ?|^recipe for /i
const DECORATION_PATTERN = /^[=*~_ -]+|[=*~_ :.\ufe0f\u200d\p{Emoji_Presentation}❤♥-]+$/gu
const SUBJECT_PATTERN = /^subject ?: ?(?:(?:fwd?|re|aw|wg|tr) ?: ?)*(.*)$/i
const MENTION_PATTERNS = [
  /\brecipe for (?:my |the |our |a )?([^.,:;!?()]{3,50}?)(?:$|[.,:;!]| (?:that|which|you|i|we|as)\b)/i,
  /\bhere(?:['’]s| is) (?:my|the|our|that) ([^.,:;!?()]{3,50}?) recipe\b/i,
]

function capitalize(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase())
}

function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ /-]+/g, (word, offset: number) =>
      offset > 0 && MINOR_WORD_PATTERN.test(word) ? word : capitalize(word),
    )
}

/** Removes the label and decoration of a title line. An all-capitals title becomes title case. */
export function formatTitle(line: string): string {
  if (line.length > MAX_TITLE_LINE_LENGTH) return line
  const title = line.replace(TITLE_LABEL_PATTERN, "").replace(DECORATION_PATTERN, "")
  return /\p{Ll}/u.test(title.replace(/ß/g, "")) ? title : toTitleCase(title)
}

/** Splits "Pancakes (serves 4)" into a title line and a detail line. Other lines are unchanged. */
export function splitTitleDetails(line: TextLine): TextLine[] {
  const detailIndex = line.text.search(
    /(?: \(|,? [–—|-] |, )(?:serves|makes|feeds|for \d|\d+ serv)/i,
  )
  if (detailIndex < 1 || line.kind === "detail" || line.kind === "label") return [line]
  const [titleLine, detailLine] = [
    line.text.slice(0, detailIndex),
    line.text.slice(detailIndex).replace(/^[ ,–—|-]+/, ""),
  ].map((text) => ({ ...line, text, kind: getLineKind({ text }) }))
  const isName = titleLine.kind === "food" || titleLine.kind === "phrase"
  return isName && detailLine.kind === "detail" ? [titleLine, detailLine] : [line]
}

/** Finds the name of a recipe that has no title line, in a sentence or an e-mail's subject. */
export function findMentionedTitle(lines: string[]): string {
  for (const pattern of [...MENTION_PATTERNS, SUBJECT_PATTERN]) {
    const name = lines.map((line) => pattern.exec(line)?.[1]).find(Boolean)
    if (name) return capitalize(formatTitle(name))
  }
  return ""
}
