import { isHeading } from "../../recipe/sections"
import { endsSentence, stripStepNumber } from "../cleanLines"
import type { HtmlElement } from "../html/parseHtml"
import { getSectionKind } from "../text/sectionLabels"
import { EMPHASIS_LEVEL, type PageLine, formatLine, isListItem, isProse } from "./pageLines"

// The most lines of other content, such as an advertisement, before or between two steps.
const MAX_GAP_LINE_COUNT = 8
const MAX_CANDIDATE_COUNT = 8

export interface PageSection {
  texts: string[]
  endIndex: number
}

function isNumbered(line: PageLine): boolean {
  return line.block.parent?.tagName === "ol" || stripStepNumber(line.text) !== line.text
}

function listAncestors(element: HtmlElement | undefined): HtmlElement[] {
  return element ? [element, ...listAncestors(element.parent)] : []
}

function isInside(line: PageLine, container: HtmlElement | undefined): boolean {
  let element: HtmlElement | undefined = line.block
  while (element && element !== container) element = element.parent
  return element === container
}

function endsSection(line: PageLine, firstLine: PageLine, label: PageLine | undefined): boolean {
  const labelKind = getSectionKind(line.text)
  if (firstLine.markedKind === "steps" && line.markedKind)
    return labelKind === "notes" || line.text === label?.text
  if (labelKind) return true
  if (!line.headingLevel || line.headingLevel === EMPHASIS_LEVEL) return false
  const isSubsection = isNumbered(line) || /^for /i.test(line.text)
  return !isSubsection && line.headingLevel <= Math.min(label?.headingLevel ?? 2, 4)
}

/** Reads the lines from `startIndex` that are laid out like the first paragraph or list item. */
function readSection(lines: PageLine[], startIndex: number): PageSection | undefined {
  const label = getSectionKind(lines[startIndex]?.text ?? "") ? lines[startIndex] : undefined
  const bodyIndex = label ? startIndex + 1 : startIndex
  const opening = lines.slice(bodyIndex, bodyIndex + MAX_GAP_LINE_COUNT)
  const firstOffset = opening.findIndex(
    (line) =>
      getSectionKind(line.text) ||
      isProse(line) ||
      ((isListItem(line) || isNumbered(line)) &&
        !line.isControl &&
        !line.headingLevel &&
        stripStepNumber(line.text).length > 12),
  )
  const firstLine = opening[firstOffset]
  if (!firstLine || getSectionKind(firstLine.text)) return undefined

  const isMarked = firstLine.markedKind === "steps"
  const anchor = label ?? lines[startIndex - 1] ?? firstLine
  const container = listAncestors(firstLine.block.parent).find((element) =>
    isInside(anchor, element),
  )
  const texts: string[] = []
  let endIndex = bodyIndex + firstOffset
  for (
    let index = endIndex;
    index < lines.length && index - endIndex <= MAX_GAP_LINE_COUNT;
    index++
  ) {
    const line = lines[index]
    if (!isInside(line, container) || endsSection(line, firstLine, label)) break
    if (line !== firstLine && line.text === firstLine.text) break
    const isSameFlow =
      line.signature === firstLine.signature ||
      (isProse(line) &&
        !isListItem(firstLine) &&
        (isMarked || (line.block.parent?.parent === firstLine.block.parent && isListItem(line))))
    const isTitle = line.headingLevel && !endsSentence(line.text)
    if (!isSameFlow || line.isControl || isTitle || line.markedKind !== firstLine.markedKind)
      continue
    const previousIndex = index - 1
    if (previousIndex >= (texts.length > 0 ? endIndex : bodyIndex)) {
      const previous = lines[previousIndex]
      if (isHeading(formatLine(previous)) || (previous.headingLevel && isNumbered(previous)))
        texts.push(formatLine(previous))
    }
    texts.push(line.text)
    endIndex = index + 1
  }
  return { texts, endIndex }
}

/** Finds the method by its label or markup, preferring the first one after `fromIndex`. */
export function findLabeledSteps(lines: PageLine[], fromIndex: number): PageSection | undefined {
  const startIndexes = lines.flatMap((line, index) => {
    const startsMarkup = line.markedKind === "steps" && lines[index - 1]?.markedKind !== "steps"
    const labelKind = getSectionKind(line.text)
    return (labelKind ? labelKind === "steps" : startsMarkup) ? [index] : []
  })
  return [
    ...startIndexes.filter((index) => index >= fromIndex),
    ...startIndexes.filter((index) => index < fromIndex),
  ]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((index) => readSection(lines, index))
    .find((section) => section?.texts.length)
}

export { readSection }
