import { isString } from "../../records/guards"
import { memoizeByIdentity } from "../../text/memoizeByIdentity"
import type { ElementPredicate } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { type SectionKind, getSectionKind } from "../text/sectionLabels"

// The classes of these elements describe the whole page: "has-comments", "tag-five-ingredients".
const PAGE_TAGS = new Set(["html", "body", "main"])
const BOILERPLATE_TAGS = new Set(["nav", "figcaption", "dialog"])
const CONTROL_TAGS = new Set(["a", "button"])
const EMPHASIS_TAGS = new Set("b strong u dt th thead legend summary caption".split(" "))
const BOILERPLATE_WORDS = [
  "comments?|commentlist|reviews?|rating",
  "ads?|advert\\w*|promo|newsletter|subscribe",
  "share|sharing|sharedaddy|social|related|breadcrumbs?",
  "caption|tooltip|nutri(?:ent|tion)\\w*|equipment",
].join("|")
// Matches "post-comments", but not a name that states a condition, such as "has-comments".
const BOILERPLATE_PATTERN = new RegExp(
  `(?:^|\\s)(?!(?:has|no|with|is|tag|category)[-_])(?:[a-z]+[-_]+){0,3}(?:${BOILERPLATE_WORDS})(?![a-z])`,
)
const INGREDIENTS_PATTERN = /ingredient|zutaten/
const STEPS_PATTERN =
  /instruction|(?<!flex-)direction(?!-(?:row|col|xs))|method|preparation(?![-_]*time)|zubereitung|steps?(?![a-z])/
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
  const containsMatch: ElementPredicate = memoizeByIdentity((element) =>
    element.children.some((child) => !isString(child) && (isMatch(child) || containsMatch(child))),
  )
  return containsMatch
}

const containsPageHeading = createDescendantTest(isPageHeading)
const containsMainContent = createDescendantTest(isMainContent)

function isColumnHeaderRow({ tagName, children }: HtmlElement): boolean {
  if (tagName !== "tr") return false
  const cellNames = children.flatMap((child) => (isString(child) ? [] : [child.tagName]))
  return cellNames.length > 1 && !cellNames.includes("td")
}

/** True for navigation, advertisements, sharing buttons, captions and readers' comments. */
export function isBoilerplate(element: HtmlElement): boolean {
  const names = getNames(element)
  if (element.tagName === "span" && SCREEN_READER_PATTERN.test(names)) return true
  if (isColumnHeaderRow(element)) return true
  if (BOILERPLATE_TAGS.has(element.tagName)) return !containsPageHeading(element)
  if (!BOILERPLATE_PATTERN.test(names)) return false
  // A wrapper may be named after a part of its content. Comments may quote a whole recipe.
  return names.includes("comment") ? !containsPageHeading(element) : !containsMainContent(element)
}

/** True for a link or a button, and for a row of them. */
export function isControl({ tagName, children }: HtmlElement): boolean {
  if (CONTROL_TAGS.has(tagName)) return true
  const nodes = children.filter((child) => !isString(child) || child.trim() !== "")
  return (
    tagName !== "li" &&
    nodes.length > 1 &&
    nodes.every((node) => !isString(node) && CONTROL_TAGS.has(node.tagName))
  )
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
  const marksIngredients = INGREDIENTS_PATTERN.test(names)
  const marksSteps = STEPS_PATTERN.test(names)
  if (!marksIngredients && !marksSteps) return parentKind
  // Names that mark both are a wrapper of the two sections, or the ingredients of one step.
  if (marksIngredients && marksSteps) return parentKind && "ingredients"
  return marksIngredients ? "ingredients" : "steps"
}
