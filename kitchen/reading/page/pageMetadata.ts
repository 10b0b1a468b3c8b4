import { tidyLine } from "../cleanLines"
import { extractText } from "../html/extractText"
import { findElement, findElements } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { getSectionKind } from "../text/sectionLabels"
import { isBoilerplate } from "./classifyElement"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import type { PageLine } from "./pageLines"

const MAX_COMPARED_LENGTH = 200
const MIN_TITLE_SIMILARITY = 0.6

export function findMetaContent(root: HtmlElement, name: string): string | undefined {
  return findElement(
    root,
    ({ tagName, attributes }) =>
      tagName === "meta" && (attributes.property ?? attributes.name) === name,
  )?.attributes.content
}

/** The title for tabs and previews, less the site's name. */
export function readDocumentTitle(root: HtmlElement): string {
  const title =
    findMetaContent(root, "og:title") ||
    extractText(findElement(root, ({ tagName }) => tagName === "title"))
  const siteName = findMetaContent(root, "og:site_name")
  const parts = tidyLine(title)
    .split(/ (?:[|–—•·»-]|::) /)
    .filter((part) => part !== siteName)
  return parts.find((part) => !/^recipes?$/i.test(part)) ?? ""
}

/** True where two titles share most of their words. */
export function isSameTitle(title: string, otherTitle: string): boolean {
  const [words, otherWords] = [title, otherTitle].map((text) =>
    listWords(text.slice(0, MAX_COMPARED_LENGTH)),
  )
  const coverageSum =
    measureCoverage(words, new Set(otherWords)) + measureCoverage(otherWords, new Set(words))
  return coverageSum / 2 > MIN_TITLE_SIMILARITY
}

/** The page's preview image, or else the first image that is described by `title`. */
export function findImageUrl(root: HtmlElement, title: string): string | undefined {
  const previewUrl = findMetaContent(root, "og:image") || findMetaContent(root, "twitter:image")
  if (previewUrl) return previewUrl
  const image = findElement(
    root,
    ({ tagName, attributes }) => tagName === "img" && isSameTitle(attributes.alt ?? "", title),
  )
  return image?.attributes["data-src"] ?? image?.attributes.src
}

/** Chooses the heading that matches the document's title. `lines` are those above the recipe. */
export function findPageTitle(root: HtmlElement, lines: PageLine[]): string {
  const documentTitle = readDocumentTitle(root)
  const mainHeadings = findElements(root, ({ tagName }) => tagName === "h1")
    .map((element) => tidyLine(extractText(element, isBoilerplate)))
    .filter((text) => text && !getSectionKind(text))
  const otherHeadings = lines
    .filter(({ headingLevel, text }) => headingLevel && !getSectionKind(text))
    .map(({ text }) => text)
  return (
    [...mainHeadings, ...otherHeadings].find((text) => isSameTitle(text, documentTitle)) ||
    (mainHeadings.length === 1 ? mainHeadings[0] : documentTitle) ||
    (otherHeadings[0] ?? "")
  )
}
