import type { ElementPredicate } from "./findElements"
import type { HtmlElement } from "./parseHtml"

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

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim()
}

/** Lists the non-empty lines inside `root`, less the elements for which `isExcluded` is true. */
export function extractTextLines(root: HtmlElement, isExcluded?: ElementPredicate): TextLine[] {
  const lines: TextLine[] = []
  const ancestors: HtmlElement[] = []
  let text = ""
  let container: HtmlElement | undefined
  // The smallest length of `ancestors` since the line's first text.
  let containerDepth = 0

  function endLine(): void {
    if (container) lines.push({ text: collapseWhitespace(text), element: container })
    text = ""
    container = undefined
  }

  function appendText(fragment: string): void {
    text += fragment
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
    const { tagName } = element
    const isBlock = BLOCK_TAGS.has(tagName)
    const isPreformatted = isInsidePre || tagName === "pre"
    if (isBlock) endLine()
    else if (tagName === "td" || tagName === "th") text += " "
    ancestors.push(element)
    for (const child of element.children) {
      if (typeof child !== "string") {
        if (!NON_TEXT_TAGS.has(child.tagName) && !isExcluded?.(child)) {
          visitElement(child, isPreformatted)
        }
      } else if (isPreformatted) appendPreformattedText(child)
      else appendText(child)
    }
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
