import { stripBullet } from "../../cleanLines"
import { isOnSameRow } from "../geometry"
import { splitBefore } from "../sequences"
import { isKnownWord, namesDish, namesFood } from "../vocabulary"
import { labelBareYield, splitTrailingYield, stripBadges } from "./detailLines"
import { type FlowLine, isLargeType } from "./flowLines"
import {
  type ParagraphKind,
  classifyParagraph,
  isUpperCase,
  mayBeTitle,
  splitRunInList,
  stripInlineLabel,
} from "./paragraphKinds"
import { continuesParagraph } from "./wrappedLines"

const MAX_LONE_INGREDIENT_WORD_COUNT = 12

export interface PageLine extends FlowLine {
  pageIndex: number
}

/** A title, an ingredient or a paragraph, with its wrapped lines joined. */
export interface Paragraph {
  text: string
  kind: ParagraphKind
  lines: PageLine[]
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

/** A line such as "12 High Street" has a number, but is in no list. */
function isStrayNumber({ kind, text }: Paragraph, index: number, paragraphs: Paragraph[]): boolean {
  const isSentenceLength = text.split(" ").length > MAX_LONE_INGREDIENT_WORD_COUNT
  if (kind !== "ingredient" || (namesFood(text) && !isSentenceLength)) return false
  const neighbors = paragraphs.slice(Math.max(0, index - 2), index + 3)
  return neighbors.filter((neighbor) => neighbor.kind === "ingredient").length === 1
}

/** A community cookbook prints the contributor's name on the same row as the title. */
function isByline({ kind, text, lines }: Paragraph, previous: Paragraph | undefined): boolean {
  if (kind !== "name" || previous?.kind !== "name" || namesDish(text)) return false
  return (
    isOnSameRow(lines[0].box, previous.lines[0].box) && !isLargeType(lines[0]) && !isUpperCase(text)
  )
}

/** "Roast squash with sage" reads as a step, but heads a recipe's details or list. */
function isImperativeTitle(paragraphs: Paragraph[], index: number): boolean {
  const { kind, text } = paragraphs[index]
  if (kind !== "step" || !mayBeTitle(text) || paragraphs[index - 1]?.kind === "ingredient")
    return false
  return ["detail", "label", "ingredient"].includes(paragraphs[index + 1]?.kind)
}

function classifyInContext(paragraphs: Paragraph[], index: number): ParagraphKind {
  const paragraph = paragraphs[index]
  if (isStrayNumber(paragraph, index, paragraphs) || isByline(paragraph, paragraphs[index - 1]))
    return "prose"
  return isImperativeTitle(paragraphs, index) ? "name" : paragraph.kind
}

function joinLines(lines: PageLine[]): Paragraph[] {
  const text = joinText(lines)
  const kind = classifyParagraph(text, isLargeType(lines[0]))
  if (kind === "ingredient")
    return splitRunInList(text).map((item) => ({ text: item, kind, lines }))
  if (kind !== "name") return [{ text, kind, lines }]
  return splitTrailingYield(text).map((part, index) => ({
    text: part,
    kind: index === 0 ? "name" : "detail",
    lines,
  }))
}

export function buildParagraphs(pageLines: PageLine[]): Paragraph[] {
  const lines = pageLines.map((line) => {
    const unmarkedText = stripInlineLabel(stripBullet(line.text))
    const text = labelBareYield(stripBadges(unmarkedText))
    const kind = classifyParagraph(text, isLargeType(line))
    return { ...line, text, kind, hasMarker: unmarkedText !== line.text }
  })
  return splitBefore(
    lines,
    (line, group, index) => !continuesParagraph(line, group, lines[index + 1]),
  )
    .flatMap(joinLines)
    .map((paragraph, index, paragraphs) => ({
      ...paragraph,
      kind: classifyInContext(paragraphs, index),
    }))
}
