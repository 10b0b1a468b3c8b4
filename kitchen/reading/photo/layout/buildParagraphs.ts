import { stripBullet } from "../../cleanLines"
import { splitBefore } from "../sequences"
import { isKnownWord, namesFood } from "../vocabulary"
import type { FlowLine } from "./flowLines"
import {
  type ParagraphKind,
  classifyParagraph,
  splitRunInList,
  stripInlineLabel,
} from "./paragraphKinds"
import { continuesParagraph } from "./wrappedLines"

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

/** A line such as "12 High Street" starts with a number, but names no food and is in no list. */
function isStrayNumber({ kind, text }: Paragraph, index: number, paragraphs: Paragraph[]): boolean {
  if (kind !== "ingredient" || namesFood(text)) return false
  const neighbors = paragraphs.slice(Math.max(0, index - 2), index + 3)
  return neighbors.filter((neighbor) => neighbor.kind === "ingredient").length === 1
}

function joinLines(lines: PageLine[]): Paragraph[] {
  const text = joinText(lines)
  const kind = classifyParagraph(text)
  const items = kind === "ingredient" ? splitRunInList(text) : [text]
  return items.map((item) => ({ text: item, kind, lines }))
}

export function buildParagraphs(pageLines: PageLine[]): Paragraph[] {
  const lines = pageLines.map((line) => {
    const text = stripInlineLabel(stripBullet(line.text))
    return { ...line, text, kind: classifyParagraph(text), hasMarker: text !== line.text }
  })
  return splitBefore(
    lines,
    (line, group, index) => !continuesParagraph(line, group, lines[index + 1]),
  )
    .flatMap(joinLines)
    .map((paragraph, index, paragraphs) =>
      isStrayNumber(paragraph, index, paragraphs) ? { ...paragraph, kind: "prose" } : paragraph,
    )
}
