import { isString } from "../../records/guards"
import { IRREGULAR_SPACE_PATTERN } from "../cleanLines"
import type { ElementPredicate } from "./findElements"
import type { HtmlElement, HtmlNode } from "./parseHtml"

/** A line of text as a browser would lay it out. */
export interface TextLine {
  text: string
  /** The innermost element that contains the whole line. */
  element: HtmlElement
}

const BLOCK_TAGS = new Set(
  `address article aside blockquote br caption center dd details div dl dt fieldset figcaption figure
  footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tr ul`.split(
    /\s+/,
  ),
)
const NON_TEXT_TAGS = new Set(
  "audio canvas iframe noscript object script select style svg template textarea title video".split(
    " ",
  ),
)

export function isBlockElement(element: HtmlElement): boolean {
  return BLOCK_TAGS.has(element.tagName)
}

/** True where a page displays a gap before `element` although its markup has no space there. */
function startsNewWord(element: HtmlElement, previous?: HtmlNode, next?: HtmlNode): boolean {
  if (element.tagName === "td" || element.tagName === "th") return true
  // The numerator of "1<sup>1</sup>/<sub>2</sub>".
  if (element.tagName === "sup") {
    return [next, element.children[0]].some((node) => isString(node) && /^\d?[/⁄]/.test(node))
  }
  // Adjacent fields, such as <span class="amount"> and <span class="name">, are spaced by CSS.
  return typeof previous === "object" && previous.attributes.class !== element.attributes.class
}

/** Lists the non-empty lines inside `root`, less the elements for which `isExcluded` is true. */
export function extractTextLines(root: HtmlElement, isExcluded?: ElementPredicate): TextLine[] {
  const lines: TextLine[] = []
  const ancestors: HtmlElement[] = []
  let text = ""
  let lastCharacter = ""
  let isGapPending = false
  let container: HtmlElement | undefined
  // The smallest length of `ancestors` since the line's first text.
  let containerDepth = 0

  function endLine(): void {
    if (container)
      lines.push({ text: text.replace(IRREGULAR_SPACE_PATTERN, " ").trim(), element: container })
    text = ""
    container = undefined
  }

  function appendText(fragment: string): void {
    if (isGapPending && /[\p{L}\p{N}.,:)]/u.test(lastCharacter) && /^[\p{L}\p{N}(]/u.test(fragment))
      text += " "
    text += fragment
    lastCharacter = fragment.slice(-1)
    isGapPending = false
    if (!/\S/.test(fragment)) return
    if (!container) containerDepth = ancestors.length
    container = ancestors[containerDepth - 1]
  }

  function appendPreformattedText(fragment: string): void {
    fragment.split("\n").forEach((part, index) => {
      if (index > 0) endLine()
      appendText(part)
    })
  }

  function visitElement(element: HtmlElement, isInsidePre: boolean): void {
    const { children } = element
    const isBlock = isBlockElement(element)
    const isPreformatted = isInsidePre || element.tagName === "pre"
    if (isBlock) endLine()
    ancestors.push(element)
    children.forEach((child, index) => {
      if (isString(child)) {
        if (isPreformatted) appendPreformattedText(child)
        else appendText(child)
      } else if (!NON_TEXT_TAGS.has(child.tagName) && !isExcluded?.(child)) {
        if (startsNewWord(child, children[index - 1], children[index + 1])) isGapPending = true
        visitElement(child, isPreformatted)
      }
    })
    ancestors.pop()
    containerDepth = Math.min(containerDepth, ancestors.length)
    if (isBlock) endLine()
  }

  visitElement(root, false)
  endLine()
  return lines
}

/** The text of `root`, a string a line. An absent `root` has no lines. */
export function extractLines(
  root: HtmlElement | undefined,
  isExcluded?: ElementPredicate,
): string[] {
  return root ? extractTextLines(root, isExcluded).map((line) => line.text) : []
}

/** The text of `root` on one line. An absent `root` gives "". */
export function extractText(root: HtmlElement | undefined, isExcluded?: ElementPredicate): string {
  return extractLines(root, isExcluded).join(" ")
}
