import { endsSentence, stripBullet } from "../../cleanLines"
import { classifyLine } from "../../text/classifyLine"
import { splitBefore } from "../sequences"
import { isKnownWord, namesDish, namesFood } from "../vocabulary"
import type { FlowLine } from "./flowLines"
import {
  type ParagraphKind,
  classifyParagraph,
  isNumberedStep,
  isTitleCase,
} from "./paragraphKinds"

// In line heights.
const MIN_INDENT = 0.45
const MIN_DISPLAY_TYPE_SIZE = 1.25
const UNFINISHED_PATTERN =
  /(?:\b(?:a|an|the|and|or|of|to|for|with|in|into|at|until|about|plus|from|finely|thinly|lightly|freshly)|[&-]|\([^)]*)$/i
const DIMENSION_PATTERN = /^[\d¼-¾⅐-⅞/. ]{1,6}-? ?(?:inch(?:es)?|in\.|cm|mm)(?: \S+){0,2}$/i

export interface PageLine extends FlowLine {
  pageIndex: number
}

/** A title, an ingredient or a paragraph, with its wrapped lines joined. */
export interface Paragraph {
  text: string
  kind: ParagraphKind
  lines: PageLine[]
}

interface ClassifiedLine extends PageLine {
  kind: ParagraphKind
  hasBullet: boolean
}

function startsLowerCase({ text }: PageLine): boolean {
  return /^\p{Ll}/u.test(text)
}

function isIndented(line: PageLine, reference: PageLine): boolean {
  const indent = (line.box.x - reference.box.x) / reference.box.height
  return line.placement === "adjacent" && indent > MIN_INDENT
}

function continuesIngredient(line: ClassifiedLine, group: ClassifiedLine[]): boolean {
  const previous = group[group.length - 1]
  const isHanging = isIndented(line, group[0])
  if (line.placement === "spaced") return false
  if (UNFINISHED_PATTERN.test(previous.text) && (line.kind !== "ingredient" || isHanging))
    return true
  if (line.kind === "ingredient") {
    if (DIMENSION_PATTERN.test(line.text))
      return isHanging || UNFINISHED_PATTERN.test(previous.text)
    if (/^(?:\(|(?:about|plus|or|to|for|if|as) )/.test(line.text))
      return isHanging || !namesFood(line.text)
    return !/\p{L}{2}/u.test(previous.text.replace(/.*\p{N}/u, ""))
  }
  if (line.kind === "detail" || endsSentence(previous.text)) return false
  if (/^\(/.test(line.text)) return true
  if (line.kind === "step" && !startsLowerCase(line)) return false

  const isComplete = group.some(({ text }) => namesFood(text)) && !previous.text.endsWith(",")
  const isWrapped = isHanging && line.followsFullLine
  if (!startsLowerCase(line)) {
    return isComplete ? isWrapped && !namesFood(line.text) && isTitleCase(previous.text) : isWrapped
  }
  if (!isComplete || !namesFood(line.text)) return true
  return isWrapped || (line.followsFullLine && isOnlyNoun(line))
}

/** True for the end of a food's name, which cannot stand alone: "powder", "chips". */
function isOnlyNoun({ text }: PageLine): boolean {
  return /^(?:powder|extract|juice|sauce|paste|chips|crumbs|seeds?|flakes|rind|broth|stock|soup|cheese|beans|yolks?)\b/.test(
    text,
  )
}

function continuesTitle(line: ClassifiedLine, previous: ClassifiedLine): boolean {
  const sizeRatio = line.typeSize / previous.typeSize
  const isClose = line.box.y - previous.box.y < 1.7 * Math.max(previous.box.height, line.box.height)
  if (line.kind !== "name" || line.placement === "detached" || !isClose) return false
  if (Math.max(sizeRatio, 1 / sizeRatio) > 1.22 || /[.!?:]$/.test(previous.text)) return false
  if (UNFINISHED_PATTERN.test(previous.text) || /^(?:with|and|in|&) /i.test(line.text)) return true
  if (/\p{Ll}/u.test(line.text) !== /\p{Ll}/u.test(previous.text)) return false
  if (Math.min(line.typeSize, previous.typeSize) >= MIN_DISPLAY_TYPE_SIZE) return true
  return (
    isTitleCase(previous.text) &&
    isTitleCase(line.text) &&
    namesDish(line.text) &&
    (!namesDish(previous.text) || !line.text.includes(" ")) &&
    line.followsFullLine
  )
}

function continuesProse(
  line: ClassifiedLine,
  group: ClassifiedLine[],
  next?: ClassifiedLine,
): boolean {
  const previous = group[group.length - 1]
  if (previous.text.endsWith(":")) return false
  if (endsSentence(previous.text) && !startsLowerCase(line)) {
    if (line.placement !== "adjacent" || classifyLine(line.text) === "aside") return false
    if (line.kind === "name" && isTitleCase(line.text) && line.text.includes(" ")) return false
    if (line.kind !== "step" && next?.kind === "ingredient" && !endsSentence(line.text))
      return false
    if (isNumberedStep(group[0].text)) return line.followsFullLine || isIndented(line, group[0])
    return line.followsFullLine && !isIndented(line, previous)
  }
  if (UNFINISHED_PATTERN.test(previous.text)) return true
  if (line.kind === "ingredient" && (next?.kind === "ingredient" || !line.followsFullLine))
    return false
  return startsLowerCase(line) || (line.placement === "adjacent" && line.followsFullLine)
}

function continuesParagraph(
  line: ClassifiedLine,
  group: ClassifiedLine[],
  next?: ClassifiedLine,
): boolean {
  const [first] = group
  const previous = group[group.length - 1]
  const startsStep =
    isNumberedStep(line.text) && !UNFINISHED_PATTERN.test(previous.text) && /\p{L}/u.test(line.text)
  if (line.hasBullet || startsStep || first.kind === "label") return false
  if (line.kind === "label" && !startsLowerCase(line)) return false
  if (first.kind === "ingredient") return continuesIngredient(line, group)
  if (first.kind === "detail") return startsLowerCase(line) && line.followsFullLine
  if (group.every(({ kind }) => kind === "name")) {
    if (continuesTitle(line, previous)) return true
    const isWrapped = line.followsFullLine || UNFINISHED_PATTERN.test(previous.text)
    return (
      isWrapped && startsLowerCase(line) && line.kind !== "ingredient" && !isTitleCase(first.text)
    )
  }
  return continuesProse(line, group, next)
}

/** A hyphen at a line's end is kept only between two whole words: "all-purpose", but "mixture". */
function joinText(lines: PageLine[]): string {
  return lines
    .map(({ text }) => text)
    .reduce((text, next) => {
      const head = /(?:^|[^\p{L}\p{N}])([\p{L}\p{N}]+)-$/u.exec(text.slice(-30))?.[1].toLowerCase()
      if (!head) return `${text} ${next}`
      const tail = next.split(/\P{L}/u, 1)[0].toLowerCase()
      const isCompound =
        (isKnownWord(head) || /\p{N}/u.test(head)) && (tail === "" || isKnownWord(tail))
      return isCompound && !isKnownWord(head + tail) ? text + next : text.slice(0, -1) + next
    })
}

/** A line such as "12 High Street" starts with a number, but names no food and is in no list. */
function isStrayNumber({ kind, text }: Paragraph, index: number, paragraphs: Paragraph[]): boolean {
  if (kind !== "ingredient" || namesFood(text)) return false
  const neighbors = paragraphs.slice(Math.max(0, index - 2), index + 3)
  return neighbors.filter((neighbor) => neighbor.kind === "ingredient").length === 1
}

export function buildParagraphs(pageLines: PageLine[]): Paragraph[] {
  const lines = pageLines.map((line): ClassifiedLine => {
    const text = stripBullet(line.text)
    return { ...line, text, kind: classifyParagraph(text), hasBullet: text !== line.text }
  })
  return splitBefore(
    lines,
    (line, group, index) => !continuesParagraph(line, group, lines[index + 1]),
  )
    .map((group): Paragraph => {
      const text = joinText(group)
      return { text, kind: classifyParagraph(text), lines: group }
    })
    .map((paragraph, index, paragraphs) =>
      isStrayNumber(paragraph, index, paragraphs) ? { ...paragraph, kind: "prose" } : paragraph,
    )
}
