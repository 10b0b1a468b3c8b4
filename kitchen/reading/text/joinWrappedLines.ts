import { endsSentence } from "../cleanLines"
import { startsWithAmount } from "./classifyLine"
import { getLineKind, type TextLine } from "./textLines"

const MIN_WRAP_WIDTH = 24
const MAX_WRAP_WIDTH = 130
// Text set in a proportional font wraps at a varying number of characters.
const WIDTH_TOLERANCE = 0.85
const MIN_WRAP_COUNT = 2
const UNFINISHED_PATTERN =
  /(?: (?:a|an|the|and|or|of|to|for|with|into|at|until|about|plus|from|finely|thinly|roughly|freshly)|&)$/i
const SENTENCE_KINDS: TextLine["kind"][] = ["instruction", "cookingProse", "prose"]
const INGREDIENT_KINDS: TextLine["kind"][] = ["measured", "counted", "unmeasured"]

function startsLowerCase(line: TextLine): boolean {
  return /^\p{Ll}/u.test(line.text)
}

/** Estimates the column at which the text was wrapped, from lines that break mid-sentence. */
function estimateWrapWidth(lines: TextLine[]): number {
  const widths = lines
    .filter((line, index) => {
      const next = lines.at(index + 1)
      if (!next || next.startsParagraph || next.marker || endsSentence(line.text)) return false
      if (line.width < MIN_WRAP_WIDTH || line.width > MAX_WRAP_WIDTH) return false
      if (UNFINISHED_PATTERN.test(line.text)) return true
      if (INGREDIENT_KINDS.includes(line.kind)) return false
      const isSentence = SENTENCE_KINDS.includes(line.kind)
      if (!startsLowerCase(line))
        return (
          (startsLowerCase(next) && (isSentence || endsSentence(next.text))) ||
          (isSentence &&
            !/\p{Ll}/u.test(line.text) &&
            next.kind !== "instruction" &&
            endsSentence(next.text))
        )
      return isSentence && next.kind !== "instruction" && endsSentence(next.text)
    })
    .map((line) => line.width)
  const wrapWidth = widths.reduce((max, width) => Math.max(max, width), 0)
  const widerLines = lines.filter(
    (line) => SENTENCE_KINDS.includes(line.kind) && line.width * WIDTH_TOLERANCE > wrapWidth,
  )
  return widths.length > widerLines.length * MIN_WRAP_COUNT ? wrapWidth : Infinity
}

/** True when `next` continues the item that starts at `first` and so far ends at `last`. */
function isContinuation(
  first: TextLine,
  last: TextLine,
  next: TextLine,
  wrapWidth: number,
): boolean {
  if (next.startsParagraph || next.marker || first.marker === "emphasis") return false
  if (first.kind === "label" || first.kind === "detail") return false
  const widthWithNextWord = last.width + 1 + next.text.split(" ", 1)[0].length
  const isFull =
    widthWithNextWord > wrapWidth * WIDTH_TOLERANCE && last.width * WIDTH_TOLERANCE <= wrapWidth
  const isUnfinished = UNFINISHED_PATTERN.test(last.text)
  const changesCase = startsLowerCase(next) && !startsLowerCase(first)

  if (next.kind === "label" || next.kind === "detail" || next.kind === "aside") {
    return !endsSentence(last.text) && (isUnfinished || (isFull && changesCase))
  }
  if (isUnfinished || /\p{L}-$/u.test(last.text.slice(-3))) return true
  if (last.text.lastIndexOf("(") > last.text.lastIndexOf(")") && /^[^(]*\)/.test(next.text)) {
    return true
  }
  if (first.kind === "aside") return isFull && changesCase
  if (startsWithAmount(first.text) && first.marker !== "number") {
    if (startsWithAmount(next.text)) return false
    if (/^\(.*\)$/.test(next.text)) return true
    if (!startsLowerCase(next)) return false
    const namesFood = next.kind === "food" || next.kind === "unmeasured"
    return first.marker
      ? isFull || last.text.endsWith(",")
      : !namesFood && (last.text.endsWith(",") || (isFull && next.kind === "phrase"))
  }
  if (endsSentence(last.text) || last.text.endsWith(":")) {
    return (
      isFull &&
      (first.marker === "number" || (widthWithNextWord > wrapWidth && next.kind !== "measured"))
    )
  }
  if (first !== last || SENTENCE_KINDS.includes(first.kind)) return isFull || changesCase
  return isFull && (changesCase || SENTENCE_KINDS.includes(next.kind) || endsSentence(next.text))
}

function joinLines(lines: TextLine[]): TextLine {
  if (lines.length === 1) return lines[0]
  const text = lines
    .map((line) => line.text)
    .join("\n")
    .replace(/(\S-)\n(?!(?:and|or|to) )/g, "$1")
    .replace(/\n/g, " ")
  return { ...lines[0], text, kind: getLineKind({ text, marker: lines[0].marker }) }
}

/** Undoes the hard wraps of e-mails, PDF files and printed columns. */
export function joinWrappedLines(lines: TextLine[]): TextLine[] {
  const wrapWidth = estimateWrapWidth(lines)
  const items: TextLine[][] = []
  lines.forEach((line, index) => {
    const item = items.at(-1)
    if (item && isContinuation(item[0], lines[index - 1], line, wrapWidth)) item.push(line)
    else items.push([line])
  })
  return items.map(joinLines)
}
