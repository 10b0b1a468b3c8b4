import { stripStepNumber } from "../cleanLines"
import { findElement, listAncestors } from "../html/findElements"
import { classifyLine } from "../text/classifyLine"
import { isGeneratedLine } from "../text/surroundings"
import {
  type PageLine,
  formatLine,
  isDetail,
  isInside,
  isListItem,
  isProse,
  isTitle,
} from "./pageLines"

// The most lines of other content, such as an advertisement, between two paragraphs.
const MAX_GAP_LINE_COUNT = 16
const MAX_OPENING_LINE_COUNT = 10
const DEFAULT_SECTION_LEVEL = 3
const MAX_SECTION_LEVEL = 4
const MAX_SECTION_LINE_COUNT = 500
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

function isBodyText(line: PageLine): boolean {
  if (line.isControl || isTitle(line) || isGeneratedLine(line.text)) return false
  if (isDetail(line)) return isInstruction(line)
  return isListItem(line) || classifyLine(line.text) !== "aside"
}

function canStartBody(line: PageLine): boolean {
  if (!isBodyText(line)) return false
  if (isProse(line)) return true
  if (line.markedKind === "ingredients" || isDetail(line)) return false
  const isItem = isListItem(line) || isNumbered(line) || isInstruction(line)
  return isItem && stripStepNumber(line.text).length >= MIN_LIST_ITEM_LENGTH
}

function startsOtherSection(line: PageLine, opener: PageLine): boolean {
  const isSubsection = isNumbered(line) || /^(?:for|to) /i.test(line.text)
  const sectionLevel = Math.min(opener.headingLevel ?? DEFAULT_SECTION_LEVEL, MAX_SECTION_LEVEL)
  return (line.headingLevel ?? Infinity) <= sectionLevel && !isSubsection
}

function endsSection(line: PageLine, firstLine: PageLine, opener: PageLine): boolean {
  // Pages repeat a section for printing and for other screen widths.
  if (line.text === firstLine.text || line.text === opener.text) return true
  if (isListItem(firstLine) && isInside(line, firstLine.block.parent)) return false
  if (firstLine.markedKind === "steps" && line.markedKind) return line.labelKind === "notes"
  if (line.labelKind) return line.labelKind !== opener.labelKind
  return startsOtherSection(line, opener)
}

function continuesBody(line: PageLine, firstLine: PageLine): boolean {
  const isSibling =
    line.block.parent === firstLine.block.parent && line.markedKind !== "ingredients"
  if (
    !isBodyText(line) ||
    (line.markedKind !== firstLine.markedKind && !(isSibling && isListItem(line)))
  )
    return false
  if (line.signature === firstLine.signature) return true
  // A method may alternate between paragraphs and lists.
  const [flow, firstFlow] = [line, firstLine].map((item) =>
    isListItem(item) ? item.block.parent?.parent : item.block.parent,
  )
  if (flow !== firstFlow && line.markedKind !== "steps") return false
  if (isListItem(firstLine)) return isProse(line) && isInstruction(line) && !isNumbered(firstLine)
  return isProse(line) || isNumbered(line) || isInstruction(line)
}

/** True for a paragraph that addresses the reader or leads to another page. */
function isSignOff(line: PageLine): boolean {
  if (isListItem(line) || isNumbered(line) || line.markedKind === "steps" || isInstruction(line))
    return false
  const hasLink = findElement(line.element, ({ tagName }) => tagName === "a") !== undefined
  return (hasLink && !/\d/.test(line.text)) || classifyLine(line.text) === "conversation"
}

function readBody(lines: PageLine[], openerIndex: number, firstIndex: number): PageSection {
  const opener = lines[openerIndex]
  const firstLine = lines[firstIndex]
  const container = listAncestors(firstLine.block)
    .slice(1)
    .find((element) => isInside(opener, element))
  const maxIndex = Math.min(lines.length, firstIndex + MAX_SECTION_LINE_COUNT)
  const indexes = [firstIndex]
  for (let index = firstIndex + 1; index < maxIndex; index++) {
    const line = lines[index]
    const isTooFar = index - indexes[indexes.length - 1] > MAX_GAP_LINE_COUNT
    if (isTooFar || !isInside(line, container) || endsSection(line, firstLine, opener)) break
    if (continuesBody(line, firstLine)) indexes.push(index)
  }
  while (indexes.length > 1 && isSignOff(lines[indexes[indexes.length - 1]])) indexes.pop()

  return {
    body: indexes.map((index) => lines[index]),
    texts: indexes.flatMap((index) => {
      const previous = lines[index - 1]
      const hasTitle = previous !== opener && isTitle(previous) && !previous.isControl
      return hasTitle ? [formatLine(previous), lines[index].text] : [lines[index].text]
    }),
    endIndex: indexes[indexes.length - 1] + 1,
  }
}

/**
 * Lists the readings of the section after `openerIndex`. Each takes one layout among the first
 * lines for the section's body, as an introduction or a list of tools may precede the real one.
 */
export function readSections(lines: PageLine[], openerIndex: number): PageSection[] {
  const opener = lines[openerIndex]
  const maxIndex = Math.min(lines.length, openerIndex + MAX_OPENING_LINE_COUNT)
  const firstIndexes = new Map<string, number>()
  for (let index = openerIndex + 1; index < maxIndex; index++) {
    const line = lines[index]
    const isOtherLabel = line.labelKind && line.labelKind !== opener.labelKind
    if (isOtherLabel || (firstIndexes.size > 0 && startsOtherSection(line, opener))) break
    if (!firstIndexes.has(line.signature) && canStartBody(line))
      firstIndexes.set(line.signature, index)
  }
  return [...firstIndexes.values()].map((index) => readBody(lines, openerIndex, index))
}
