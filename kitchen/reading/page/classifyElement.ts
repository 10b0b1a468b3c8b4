import { isString } from "../../records/guards"
import type { ElementPredicate } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { type SectionKind, getSectionKind } from "../text/sectionLabels"

// The classes of these elements describe the whole page: "has-comments", "tag-five-ingredients".
const PAGE_TAGS = new Set(["html", "body", "main"])
const BOILERPLATE_TAGS = new Set(["nav", "figcaption", "dialog"])
const EMPHASIS_TAGS = new Set([
  "b",
  "strong",
  "u",
  "dt",
  "th",
  "thead",
  "legend",
  "summary",
  "caption",
])
const BOILERPLATE_PATTERN =
  /(?:^|\s)(?!(?:has|no|with|is|tag|category)[-_])(?:[a-z]+[-_]+){0,3}(?:comments?|commentlist|reviews?|ads?|advert\w*|share|sharing|sharedaddy|social|newsletter|subscribe|related|breadcrumbs?|promo|caption|tooltip|rating|nutri\w+|equipment)(?![a-z])/
const SCREEN_READER_PATTERN = /sr-only|screen-reader|visually-?hidden/
const MAX_NAME_LENGTH = 500

/** The element's class, id and microdata property in lower case, with camel case hyphenated. */
function getNames({ tagName, attributes }: HtmlElement): string {
  const { class: className = "", id = "", itemprop = "" } = attributes
  if (!className && !id && !itemprop) return ""
  if (PAGE_TAGS.has(tagName) || /\b(?:hentry|type-post)\b/.test(className)) return ""
  return `${itemprop} ${id} ${className}`
    .slice(0, MAX_NAME_LENGTH)
    .replace(/([a-z])(?=[A-Z])/g, "$1-")
    .toLowerCase()
}

function isPageHeading({ tagName }: HtmlElement): boolean {
  return tagName === "h1"
}

function isMainContent(element: HtmlElement): boolean {
  const [firstChild] = element.children
  const labelKind =
    element.tagName !== "a" && isString(firstChild) && getSectionKind(firstChild.trim())
  return isPageHeading(element) || [labelKind, getMarkedKind(element)].includes("ingredients")
}

/** Memoises the search for a descendant, so that nested wrappers are each searched once. */
function createDescendantTest(isMatch: ElementPredicate): ElementPredicate {
  const results = new WeakMap<HtmlElement, boolean>()
  return function containsMatch(element): boolean {
    const result =
      results.get(element) ??
      element.children.some((child) => !isString(child) && (isMatch(child) || containsMatch(child)))
    results.set(element, result)
    return result
  }
}

const containsPageHeading = createDescendantTest(isPageHeading)
const containsMainContent = createDescendantTest(isMainContent)

/** True for navigation, advertisements, sharing buttons, captions and readers' comments. */
export function isBoilerplate(element: HtmlElement): boolean {
  const names = getNames(element)
  if (element.tagName === "span" && SCREEN_READER_PATTERN.test(names)) return true
  if (BOILERPLATE_TAGS.has(element.tagName)) return !containsPageHeading(element)
  if (!BOILERPLATE_PATTERN.test(names)) return false
  // A wrapper may be named after a part of its content. Comments may quote a whole recipe.
  return names.includes("comment") ? !containsPageHeading(element) : !containsMainContent(element)
}

export function isEmphasis(element: HtmlElement): boolean {
  return (
    EMPHASIS_TAGS.has(element.tagName) ||
    /(?:title|heading|header|headline|group-?name)(?![\w-])/i.test(element.attributes.class ?? "")
  )
}

/** The recipe section that the element's names mark, or else `parentKind`. */
export function getMarkedKind(
  element: HtmlElement,
  parentKind?: SectionKind,
): SectionKind | undefined {
  const names = getNames(element)
  const marksIngredients = /ingredient|zutaten/.test(names)
  const marksSteps =
    /instruction|(?<!flex-)direction(?!-(?:row|col|xs))|method|preparation(?![-_]*time)|zubereitung|steps?(?![a-z])/.test(
      names,
    )
  if (!marksIngredients && !marksSteps) return parentKind
  // Names that mark both are a wrapper of the two sections, or the ingredients of one step.
  if (marksIngredients && marksSteps) return parentKind && "ingredients"
  return marksIngredients ? "ingredients" : "steps"
}
