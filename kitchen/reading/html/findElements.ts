import type { HtmlElement } from "./parseHtml"

export type ElementPredicate = (element: HtmlElement) => boolean

/** Lists the matching descendants of `root` in document order. Matches are not searched inside. */
export function findElements(root: HtmlElement, isMatch: ElementPredicate): HtmlElement[] {
  const matches: HtmlElement[] = []
  function visitChildren(element: HtmlElement): void {
    for (const child of element.children) {
      if (typeof child === "string") continue
      if (isMatch(child)) matches.push(child)
      else visitChildren(child)
    }
  }
  visitChildren(root)
  return matches
}

/** Returns the first matching descendant of `root`. */
export function findElement(root: HtmlElement, isMatch: ElementPredicate): HtmlElement | undefined {
  for (const child of root.children) {
    if (typeof child === "string") continue
    const match = isMatch(child) ? child : findElement(child, isMatch)
    if (match) return match
  }
  return undefined
}

export function hasClass(element: HtmlElement, className: string): boolean {
  return element.attributes.class?.split(/\s+/).includes(className) ?? false
}

/** Lists `element` and then the elements around it, from the inside out. */
export function listAncestors(element: HtmlElement): HtmlElement[] {
  const ancestors = [element]
  for (let { parent } = element; parent; parent = parent.parent) ancestors.push(parent)
  return ancestors
}
