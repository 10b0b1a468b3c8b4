import { formatHeading, isHeading } from "../../recipe/sections"
import { endsSentence, stripStepNumber, tidyLine } from "../cleanLines"
import { extractTextLines, isBlockElement } from "../html/extractText"
import { listAncestors } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { isDetailLabel, parseDetails } from "../text/parseDetails"
import { type SectionKind, getSectionKind } from "../text/sectionLabels"
import { getMarkedKind, isBoilerplate, isControl, isEmphasis } from "./classifyElement"

/** The `headingLevel` of a line that is emphasised without being an h1 to h6. */
export const EMPHASIS_LEVEL = 7

const MIN_SENTENCE_LENGTH = 25
const MIN_PARAGRAPH_LENGTH = 100

/** What the elements around a line say about it. */
interface LineContext {
  /** The innermost list item, or else the innermost block element. */
  block: HtmlElement
  /** Equal for lines whose blocks have the same tag name and depth, as the rows of a list do. */
  signature: string
  depth: number
  headingLevel?: number
  /** The whole line is a link or a button. */
  isControl: boolean
  /** The section named by the class, id or microdata of the nearest ancestor that names one. */
  markedKind?: SectionKind
}

export interface PageLine extends LineContext {
  text: string
  /** The section that the line is the label of, as "Method" is. */
  labelKind?: SectionKind
  /** The innermost element that contains the whole line. */
  element: HtmlElement
}

function extendContext(parent: LineContext, element: HtmlElement): LineContext {
  const { tagName } = element
  const depth = parent.depth + 1
  const isInsideRow =
    isListItem(parent) || (parent.block.tagName === "tr" && parent.markedKind === "ingredients")
  const startsBlock = tagName === "li" || (isBlockElement(element) && !isInsideRow)
  const emphasisLevel = isEmphasis(element) ? EMPHASIS_LEVEL : undefined
  const inheritedLevel =
    parent.headingLevel === EMPHASIS_LEVEL && isBlockElement(element)
      ? undefined
      : parent.headingLevel
  return {
    block: startsBlock ? element : parent.block,
    signature: startsBlock ? `${tagName} ${depth}` : parent.signature,
    depth,
    headingLevel: /^h[1-6]$/.test(tagName) ? Number(tagName[1]) : (inheritedLevel ?? emphasisLevel),
    isControl: parent.isControl || isControl(element),
    markedKind: getMarkedKind(element, parent.markedKind),
  }
}

function getLabelKind(text: string, { headingLevel }: LineContext): SectionKind | undefined {
  // A page's heading may go on to name the dish: "Ingredients to make Irish stew".
  const namesIngredients = headingLevel && /^ingr[eé]di[eë]n[^:.]{0,60}:?$/i.test(text)
  return getSectionKind(text) ?? (namesIngredients ? "ingredients" : undefined)
}

/** Lists the lines of `root`, less navigation, advertisements and readers' comments. */
export function listPageLines(root: HtmlElement): PageLine[] {
  const rootContext = { block: root, signature: "", depth: 0, isControl: false }
  const contexts = new Map([[root, extendContext(rootContext, root)]])
  function getContext(element: HtmlElement): LineContext {
    const context =
      contexts.get(element) ?? extendContext(getContext(element.parent ?? root), element)
    contexts.set(element, context)
    return context
  }
  return extractTextLines(root, isBoilerplate)
    .map(({ text, element }) => {
      const context = getContext(element)
      return { text: tidyLine(text), labelKind: getLabelKind(text, context), element, ...context }
    })
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
}

export function isListItem(line: Pick<PageLine, "block">): boolean {
  return line.block.tagName === "li"
}

/** An absent `container` stands for the whole page. */
export function isInside(line: PageLine, container: HtmlElement | undefined): boolean {
  return !container || listAncestors(line.element).includes(container)
}

export function isHeadingTag({ headingLevel = EMPHASIS_LEVEL }: PageLine): boolean {
  return headingLevel < EMPHASIS_LEVEL
}

export function isTitle(line: PageLine): boolean {
  return isHeading(line.text) || (line.headingLevel !== undefined && !endsSentence(line.text))
}

/** True for a yield or a time, and for its label. */
export function isDetail({ text }: PageLine): boolean {
  return isDetailLabel(text) || parseDetails(text) !== undefined
}

export function isProse({ text, headingLevel, isControl }: PageLine): boolean {
  if (headingLevel || isControl) return false
  return text.length >= (endsSentence(text) ? MIN_SENTENCE_LENGTH : MIN_PARAGRAPH_LENGTH)
}

/** The text of `line`, in the form of a section heading where the page displays it as one. */
export function formatLine({ text, headingLevel }: PageLine): string {
  if (!headingLevel || endsSentence(text)) return text
  const heading = formatHeading(stripStepNumber(text))
  return isHeading(heading) ? heading : text
}
