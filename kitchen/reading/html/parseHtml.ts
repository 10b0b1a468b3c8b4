import { Parser } from "htmlparser2"

export interface HtmlElement {
  /** Lower case. The root that `parseHtml` returns has an empty name. */
  tagName: string
  attributes: Record<string, string | undefined>
  children: HtmlNode[]
  parent?: HtmlElement
}

/** A string is a text node with its entities decoded. */
export type HtmlNode = HtmlElement | string

// Deeper elements become siblings, as in browsers, so that recursion over a tree is always safe.
const MAX_DEPTH = 128

interface ParsedHtml {
  root: HtmlElement
  /** The index in the source at which parsing stopped. */
  endIndex: number
}

function buildTree(html: string, stopsAfterFirstElement: boolean): ParsedHtml {
  const root: HtmlElement = { tagName: "", attributes: {}, children: [] }
  let parent = root
  let depth = 0
  let endIndex = html.length
  const parser: Parser = new Parser({
    onopentag(tagName, attributes) {
      const element: HtmlElement = { tagName, attributes, children: [], parent }
      parent.children.push(element)
      depth += 1
      if (depth <= MAX_DEPTH) parent = element
    },
    ontext(text) {
      const { children } = parent
      const lastIndex = children.length - 1
      if (lastIndex >= 0 && typeof children[lastIndex] === "string") children[lastIndex] += text
      else children.push(text)
    },
    onclosetag(_tagName, isImplied) {
      if (depth <= MAX_DEPTH) parent = parent.parent ?? root
      depth -= 1
      if (depth > 0 || isImplied || !stopsAfterFirstElement) return
      endIndex = parser.endIndex
      parser.pause()
    },
  })
  parser.end(html)
  return { root, endIndex }
}

/** Parses a document or a fragment. Malformed markup never throws. */
export function parseHtml(html: string): HtmlElement {
  return buildTree(html, false).root
}

/** Parses only the element whose start tag is at `startIndex`, and returns a root that holds it. */
export function parseElementAt(html: string, startIndex: number): ParsedHtml {
  const { root, endIndex } = buildTree(html.slice(startIndex), true)
  return { root, endIndex: startIndex + endIndex }
}
