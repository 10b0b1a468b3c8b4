import { isHeading } from "../../recipe/sections"
import { endsSentence, stripStepNumber } from "../cleanLines"
import { listAncestors } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { classifyLine } from "../text/classifyLine"
import {
  EMPHASIS_LEVEL,
  type PageLine,
  formatLine,
  isDetail,
  isListItem,
  isProse,
} from "./pageLines"

// The most lines of other content, such as an advertisement, before or between two paragraphs.
const MAX_GAP_LINE_COUNT = 8
const MAX_SECTION_LINE_COUNT = 1000
const MIN_LIST_ITEM_LENGTH = 12

export interface PageSection {
  /** The paragraphs or list items. */
  body: PageLine[]
  /** The text of `body`, with the subheadings between its lines. */
  texts: string[]
  /** The index after the last line of `body`. */
  endIndex: number
}

export function isNumbered(line: PageLine): boolean {
  return line.block.parent?.tagName === "ol" || stripStepNumber(line.text) !== line.text
}

export function isInstruction(line: PageLine): boolean {
  return classifyLine(stripStepNumber(line.text)) === "instruction"
}

function isInside(line: PageLine, container: HtmlElement | undefined): boolean {
  return !container || listAncestors(line.element).includes(container)
}

function isTitle(line: PageLine): boolean {
  return isHeading(line.text) || (line.headingLevel !== undefined && !endsSentence(line.text))
}

function canStartBody(line: PageLine): boolean {
  if (line.isControl || isTitle(line) || (line.markedKind === "ingredients" && !isProse(line)))
    return false
  const isItem = isListItem(line) || isNumbered(line) || isInstruction(line)
  return isProse(line) || (isItem && stripStepNumber(line.text).length >= MIN_LIST_ITEM_LENGTH)
}

function endsSection(line: PageLine, firstLine: PageLine, opener: PageLine): boolean {
  if (line.text === firstLine.text || line.text === opener.text) return line !== firstLine
  if (isListItem(firstLine) && isInside(line, firstLine.block.parent)) return false
  if (firstLine.markedKind === "steps" && line.markedKind) return line.labelKind === "notes"
  if (line.labelKind) return line.labelKind !== "steps" || opener.labelKind !== "steps"
  if (!line.headingLevel || line.headingLevel === EMPHASIS_LEVEL) return false
  const isSubsection = isNumbered(line) || /^(?:for|to) /i.test(line.text)
  return !isSubsection && line.headingLevel <= Math.min(opener.headingLevel ?? 3, 4)
}

function continuesBody(line: PageLine, firstLine: PageLine): boolean {
  if (line.isControl || isTitle(line) || line.markedKind !== firstLine.markedKind) return false
  if (!isListItem(line) && classifyLine(line.text) === "aside") return false
  if (isDetail(line) && !isInstruction(line)) return false
  if (line.signature === firstLine.signature) return true
  // A method may alternate between paragraphs and lists.
  const [flow, firstFlow] = [line, firstLine].map((item) =>
    isListItem(item) ? item.block.parent?.parent : item.block.parent,
  )
  if (flow !== firstFlow && line.markedKind !== "steps") return false
  if (isListItem(firstLine)) return isProse(line) && isInstruction(line) && !isNumbered(firstLine)
  return isProse(line) || isNumbered(line) || isInstruction(line)
}

/** Reads the lines after `openerIndex` that are laid out like the first paragraph or list item. */
export function readSection(lines: PageLine[], openerIndex: number): PageSection | undefined {
  const opener = lines[openerIndex]
  const followingLines = lines.slice(openerIndex + 1, openerIndex + MAX_SECTION_LINE_COUNT)
  const firstIndex = followingLines
    .slice(0, MAX_GAP_LINE_COUNT)
    .findIndex((line) => line.labelKind || canStartBody(line))
  const firstLine = followingLines[firstIndex]
  if (!firstLine || firstLine.labelKind) return undefined

  const container = listAncestors(firstLine.block)
    .slice(1)
    .find((element) => isInside(opener, element))
  const body: PageLine[] = []
  const texts: string[] = []
  let readCount = 0
  for (const [index, line] of followingLines.entries()) {
    if (index < firstIndex) continue
    const isTooFar = index - readCount > MAX_GAP_LINE_COUNT
    if (isTooFar || !isInside(line, container) || endsSection(line, firstLine, opener)) break
    if (!continuesBody(line, firstLine)) continue
    const previous = followingLines[index - 1]
    if (index > readCount && isTitle(previous) && !previous.isControl)
      texts.push(formatLine(previous))
    body.push(line)
    texts.push(line.text)
    readCount = index + 1
  }
  return body.length > 0 ? { body, texts, endIndex: openerIndex + 1 + readCount } : undefined
}
