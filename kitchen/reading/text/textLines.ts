import { NUMBER_SOURCE } from "../../amounts/numbers"
import { findUnit } from "../../amounts/units"
import { LINE_BREAK_PATTERN, stripBullet, tidyLine } from "../cleanLines"
import {
  classifyLine,
  isSentenceKind,
  startsWithAmount,
  stripListNumber,
  type LineKind,
} from "./classifyLine"
import { isDetailLabel, parseDetails } from "./parseDetails"
import { parseSectionLabel } from "./sectionLabels"
import { expectsNumber, isCompleteIngredient, splitInlineLists } from "./splitInlineLists"
import { stripChatPrefix, stripMarkdown, stripQuoteMarks, stripSpeakerNames } from "./stripMarkup"
import { isGeneratedLine } from "./surroundings"

export interface TextLine {
  /** The text without its markup and marker. */
  text: string
  /** "label" is a section label, and "detail" is a line of yields and times. */
  kind: LineKind | "label" | "detail"
  /** "emphasis" is a Markdown heading, or a line that is wholly bold. */
  marker?: "bullet" | "number" | "emphasis"
  /** True for the first line, and after a blank line. */
  startsParagraph: boolean
  /** The length with the marker, from which hard wraps are detected. */
  width: number
}

type MarkedText = Pick<TextLine, "text" | "marker">
type SourceLine = MarkedText & { width: number; precedingBlankCount: number }

const EMOJI_BULLET_PATTERN =
  /^(?![©®™])(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}][\ufe0f\u200d ]{0,2}){1,8}/u
const MIN_WRAPPED_LINE_LENGTH = 50
const BARE_AMOUNT_PATTERN = new RegExp(`^${NUMBER_SOURCE}(?: ?(\\p{L}+)\\.?)?$`, "u")

function parseMarker(line: string): MarkedText {
  if (/^#{1,6} |^#{2,6}\p{L}/u.test(line)) {
    const text = stripMarkdown(line.replace(/^#+ ?| #{1,6}$/g, ""))
    const unnumberedText = stripListNumber(text.replace(EMOJI_BULLET_PATTERN, ""))
    return { text: unnumberedText, marker: unnumberedText ? "emphasis" : "number" }
  }
  const plainText = stripMarkdown(line)
  const unbulletedText = stripBullet(plainText).replace(EMOJI_BULLET_PATTERN, "")
  const text = stripListNumber(stripListNumber(unbulletedText))
  if (text !== unbulletedText) return { text, marker: "number" }
  if (stripBullet(plainText) !== plainText) return { text, marker: "bullet" }
  return { text, marker: /^(?:\*\*|__)[^*_]+(?:\*\*|__):?$/.test(line) ? "emphasis" : undefined }
}

/** Splits a row of ingredients that were typed in columns: "1 cup sugar<tab>2 eggs". */
function splitColumns(rawLine: string): string[] {
  const cells = rawLine
    .split(/\t| {3}/)
    .map(tidyLine)
    .filter(Boolean)
  return cells.length > 1 && cells.every(isCompleteIngredient) ? cells : [tidyLine(rawLine)]
}

/** True when the number that starts `line` ends the sentence above it, and numbers no list item. */
function startsWithWrappedNumber(line: string, lineAbove: string, lastListNumber: number): boolean {
  if (!/^\d+[.)]/.test(line)) return false
  const number = parseInt(line, 10)
  const breaksSequence = number !== 1 && number !== lastListNumber + 1
  const isMidSentence = lineAbove.length >= MIN_WRAPPED_LINE_LENGTH && /\p{L}$/u.test(lineAbove)
  return expectsNumber(lineAbove) || (breaksSequence && isMidSentence)
}

function listSourceLines(text: string): SourceLine[] {
  const lines: SourceLine[] = []
  let precedingBlankCount = 0
  let lastListNumber = 0
  const unquotedLines = text.split(LINE_BREAK_PATTERN).flatMap(splitColumns).map(stripQuoteMarks)
  for (const unquotedLine of stripSpeakerNames(unquotedLines)) {
    const line = stripChatPrefix(unquotedLine)
    if (!line || line !== unquotedLine) precedingBlankCount++
    for (const item of splitInlineLists(line)) {
      const lineAbove = precedingBlankCount === 0 ? (lines.at(-1)?.text ?? "") : ""
      const markedText: MarkedText = startsWithWrappedNumber(item, lineAbove, lastListNumber)
        ? { text: item }
        : parseMarker(item)
      if (markedText.marker === "number") lastListNumber = parseInt(item, 10)
      if (isGeneratedLine(markedText.text) || !(markedText.text || markedText.marker)) {
        precedingBlankCount++
      } else {
        lines.push({ ...markedText, width: item.length, precedingBlankCount })
        precedingBlankCount = 0
      }
    }
  }
  return lines
}

/**
 * Text copied from a web page puts a tick box, step number, amount or "Prep Time" on a line of its
 * own. Returns such a `fragment` merged with the `next` line, or undefined for a complete line.
 */
function mergeFragment(fragment: MarkedText, next: MarkedText): MarkedText | undefined {
  if (!fragment.text) return { text: next.text, marker: fragment.marker }
  const merged = { text: `${fragment.text} ${next.text}`, marker: fragment.marker }
  if (isDetailLabel(fragment.text)) return parseDetails(merged.text) && merged

  const amount = BARE_AMOUNT_PATTERN.exec(fragment.text)
  if (!amount || (amount[1] && !findUnit(amount[1]))) return undefined
  if (next.marker || startsWithAmount(next.text) || parseSectionLabel(next.text)) return undefined
  if (!isSentenceKind(classifyLine(next.text))) return merged
  return /^\d{1,2}$/.test(fragment.text) ? { text: next.text, marker: "number" } : undefined
}

function mergeFragments(lines: SourceLine[]): SourceLine[] {
  const mergedLines: SourceLine[] = []
  for (const line of lines) {
    const previous = mergedLines.at(-1)
    const merged = previous && mergeFragment(previous, line)
    if (merged) Object.assign(previous, merged, { width: line.width })
    else mergedLines.push(line)
  }
  return mergedLines.filter((line) => line.text)
}

/** Classifies a line as a label, a line of details, or by `classifyLine`. */
export function getLineKind({ text, marker }: MarkedText): TextLine["kind"] {
  if (marker === "number") return classifyLine(text)
  if (parseDetails(text)) return "detail"
  return parseSectionLabel(text) ? "label" : classifyLine(text)
}

/** Returns a line for each of `texts`, which are the parts of `line`. */
export function divideLine<Line extends TextLine>(line: Line, texts: string[]): Line[] {
  return texts.map((text) => ({ ...line, text, kind: getLineKind({ text }) }))
}

/** Splits `text` into its non-blank lines, without quote marks, markup or list markers. */
export function parseTextLines(text: string): TextLine[] {
  const lines = mergeFragments(listSourceLines(text))
  const isDoubleSpaced = lines.slice(1).every((line) => line.precedingBlankCount > 0)
  const hasWiderGaps = lines.slice(1).some((line) => line.precedingBlankCount > 1)
  const lineGap = isDoubleSpaced && hasWiderGaps ? 1 : 0
  return lines.map(({ precedingBlankCount, ...line }, index) => ({
    ...line,
    kind: getLineKind(line),
    startsParagraph: index === 0 || precedingBlankCount > lineGap,
  }))
}
