import { endsSentence } from "../cleanLines"
import { isSentenceKind, startsWithAmount } from "./classifyLine"
import { isUpperCase, startsLowerCase } from "./letterCase"
import { getLineKind, type TextLine } from "./textLines"
import { FOOD_WORDS, countWords, listWords } from "./vocabulary"

const MIN_WRAP_WIDTH = 24
const MAX_WRAP_WIDTH = 130
// Text set in a proportional font wraps at a varying number of characters.
const WIDTH_TOLERANCE = 0.85
const DANGLING_WORD_PATTERN =
  / (?:a|an|the|and|or|of|to|for|with|into|at|until|about|plus|from|then|such as|gas|gas mark|&)$/

/** A line break between `last` and `next`, in the item that starts at `first`. */
interface LineBreak {
  first: TextLine
  last: TextLine
  next: TextLine
  /** True when `last` reaches the wrap width. */
  isFull: boolean
}

function hasOpenParenthesis(text: string): boolean {
  return text.lastIndexOf("(") > text.lastIndexOf(")")
}

/** True when the grammar of `last` requires `next`: a dangling word, hyphen or parenthesis. */
function isUnfinished(last: TextLine, next: TextLine): boolean {
  const text = isUpperCase(last.text) ? last.text.toLowerCase() : last.text
  return (
    DANGLING_WORD_PATTERN.test(text) ||
    /\p{L}-$/u.test(text) ||
    (hasOpenParenthesis(text) && /^[^(]*\)/.test(next.text))
  )
}

/** True when `next` cannot be the start of an item that is written like `first`. */
function startsMidSentence(first: TextLine, next: TextLine): boolean {
  if (!startsLowerCase(first.text) && startsLowerCase(next.text)) return true
  const isCaseless =
    startsLowerCase(first.text) || isUpperCase(next.text) || /^\p{N}/u.test(next.text)
  return isCaseless && next.kind !== "instruction" && endsSentence(next.text)
}

function isEvidentWrap(line: TextLine, next: TextLine | undefined): boolean {
  if (!next || next.startsParagraph || next.marker || /[.!?:]$/.test(line.text)) return false
  if (line.width < MIN_WRAP_WIDTH || line.width > MAX_WRAP_WIDTH) return false
  if (isUnfinished(line, next)) return true
  if (startsWithAmount(line.text)) return false
  return (isSentenceKind(line.kind) || endsSentence(next.text)) && startsMidSentence(line, next)
}

/** Estimates the column at which the text was wrapped. Infinity when it is not wrapped. */
function estimateWrapWidth(lines: TextLine[]): number {
  const wrappedLines = lines.filter((line, index) => isEvidentWrap(line, lines.at(index + 1)))
  const wrapWidth = wrappedLines.reduce((max, line) => Math.max(max, line.width), 0)
  const widerLines = lines.filter(
    (line) => isSentenceKind(line.kind) && line.width * WIDTH_TOLERANCE > wrapWidth,
  )
  return wrappedLines.length > 2 * widerLines.length ? wrapWidth : Infinity
}

function reachesWrapWidth(last: TextLine, next: TextLine, wrapWidth: number): boolean {
  const widthWithNextWord = last.width + 1 + next.text.split(" ", 1)[0].length
  const minWidth = endsSentence(last.text) ? wrapWidth - 2 : wrapWidth * WIDTH_TOLERANCE
  return widthWithNextWord > minWidth && last.width * WIDTH_TOLERANCE <= wrapWidth
}

function continuesIngredient({ first, last, next, isFull }: LineBreak): boolean {
  if (/^\(.*\)$/.test(next.text) || (isFull && hasOpenParenthesis(last.text))) return true
  if (startsWithAmount(next.text) || !startsLowerCase(next.text)) return false
  const endsWithComma = last.text.endsWith(",")
  const namesFood = countWords(listWords(next.text), FOOD_WORDS) > 0
  if (first.marker || (!namesFood && !endsSentence(next.text))) return isFull || endsWithComma
  // A food on the next line is a new ingredient when this line already ends in one.
  const endsWithFood = countWords(listWords(last.text).slice(-1), FOOD_WORDS) > 0
  return isFull && (endsWithComma || (!endsWithFood && next.kind !== "unmeasured"))
}

function isContinuation(lineBreak: LineBreak): boolean {
  const { first, last, next, isFull } = lineBreak
  if (next.startsParagraph || next.marker || first.marker === "emphasis") return false
  if (first.kind === "label" || first.kind === "detail") return false
  if (isUnfinished(last, next)) return true

  const isMidSentence = !endsSentence(last.text) && startsMidSentence(first, next)
  if (first.kind === "aside" || ["label", "detail", "aside"].includes(next.kind)) {
    return isFull && isMidSentence && !/^(?:http|www)/.test(next.text)
  }
  if (startsWithAmount(first.text) && first.marker !== "number")
    return continuesIngredient(lineBreak)
  if (first === last && first.kind === "unmeasured" && next.kind === "instruction")
    return isFull && isMidSentence
  if (endsSentence(last.text) || last.text.endsWith(":")) return isFull && next.kind !== "measured"
  if (first !== last) return isFull || isMidSentence
  if (first.kind !== "conversation" && isSentenceKind(first.kind)) {
    return isFull || (isMidSentence && last.width >= MIN_WRAP_WIDTH)
  }
  return isFull && (isMidSentence || isSentenceKind(next.kind) || endsSentence(next.text))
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
  const items = lines.slice(0, 1).map((line) => [line])
  lines.slice(1).forEach((next, lastIndex) => {
    const item = items[items.length - 1]
    const last = lines[lastIndex]
    const isFull = reachesWrapWidth(last, next, wrapWidth)
    if (isContinuation({ first: item[0], last, next, isFull })) item.push(next)
    else items.push([next])
  })
  return items.map(joinLines)
}
