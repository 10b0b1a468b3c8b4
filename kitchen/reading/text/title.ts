import { parseLine } from "../../amounts/parseLine"
import { capitalizeText, isTitleCase, isUpperCase, toTitleCase } from "./letterCase"
import { divideLine, type TextLine } from "./textLines"

const MAX_TITLE_LINE_LENGTH = 200
const TITLE_LABEL_PATTERN = /^(?:title|recipe(?: name| title)?) ?: ?|^recipe for /i
const DECORATION_PATTERN = /^[=*~_ -]+|[=*~_ :.\ufe0f\u200d\p{Emoji_Presentation}❤♥-]+$/gu
const SUBJECT_PATTERN = /^subject ?: ?(?:(?:fwd?|re|aw|wg|tr) ?: ?)*(.*)$/i
const MENTION_PATTERNS = [
  /\brecipe for (?:my |the |our |a )?([^.,:;!?()]{3,50}?)(?:$|[.,:;!]| (?:that|which|you|i|we|as)\b)/i,
  /\bhere(?:['’]s| is) (?:my|the|our|that) ([^.,:;!?()]{3,50}?) recipe\b/i,
]

/** Removes the label and decoration of a title line. An all-capitals title becomes title case. */
export function formatTitle(line: string): string {
  if (line.length > MAX_TITLE_LINE_LENGTH) return line
  const title = line.replace(TITLE_LABEL_PATTERN, "").replace(DECORATION_PATTERN, "")
  return isUpperCase(title) ? toTitleCase(title) : title
}

/** A first line such as "3 Bean Salad" is a name: its number counts no plural and has no unit. */
export function reclassifyNumberedTitle(lines: TextLine[]): TextLine[] {
  const text = lines.at(0)?.text ?? ""
  const isName =
    /^(?:[2-9]|\d\d)[ -]\p{L}+ [^,]*[^s,]$/iu.test(text) &&
    isTitleCase(text) &&
    !parseLine(text).unit
  return isName ? [{ ...lines[0], kind: "food" }, ...lines.slice(1)] : lines
}

/** Splits "Pancakes (serves 4)" into a title line and a detail line. Other lines are unchanged. */
export function splitTitleDetails(line: TextLine): TextLine[] {
  const detailIndex = line.text.search(
    /(?: \(|,? [–—|-] |, )(?:serves|makes|feeds|for \d|\d+ serv)/i,
  )
  if (detailIndex < 1 || line.kind === "detail" || line.kind === "label") return [line]
  const [titleLine, detailLine] = divideLine(line, [
    line.text.slice(0, detailIndex),
    line.text.slice(detailIndex).replace(/^[ ,–—|-]+/, ""),
  ])
  const isName = titleLine.kind === "food" || titleLine.kind === "phrase"
  return isName && detailLine.kind === "detail" ? [titleLine, detailLine] : [line]
}

/** Finds the name of a recipe that has no title line, in a sentence or an e-mail's subject. */
export function findMentionedTitle(lines: string[]): string {
  for (const pattern of [...MENTION_PATTERNS, SUBJECT_PATTERN]) {
    const name = lines.map((line) => pattern.exec(line)?.[1]).find(Boolean)
    if (name) return capitalizeText(formatTitle(name))
  }
  return ""
}
