import { extractLines, extractText, extractTextLines } from "../../reading/html/extractText"
import { findElements, hasClass } from "../../reading/html/findElements"
import { type HtmlElement, parseHtml } from "../../reading/html/parseHtml"
import { type DocumentContent, attachImages, locateImages, readParts } from "../parsedRecipe"
import { type ExportedFields, buildDraft } from "./buildDraft"

export function findProperties(root: HtmlElement, name: string): HtmlElement[] {
  return findElements(root, ({ attributes }) => attributes.itemprop === name)
}

/** The values of a microdata property, each on one line. */
export function readPropertyValues(root: HtmlElement, name: string): string[] {
  return findProperties(root, name).map(
    (element) => element.attributes.content ?? extractText(element),
  )
}

/** The lines of a list's elements. A line that is wholly bold is marked as in Markdown. */
export function readListLines(elements: readonly HtmlElement[]): string[] {
  return elements
    .flatMap((element) => extractTextLines(element))
    .map(({ text, element }) => (/^(?:b|strong|h\d)$/.test(element.tagName) ? `**${text}**` : text))
}

export function readNotes(elements: readonly HtmlElement[]): string[] {
  return elements.map((element) => extractLines(element).join("\n"))
}

/** Reads a page that has one element of class `className` for each recipe, with its images. */
export function readRecipeElements(
  html: string,
  className: string,
  readFields: (element: HtmlElement) => ExportedFields,
): DocumentContent {
  const elements = findElements(parseHtml(html), (element) => hasClass(element, className))
  return readParts(elements, (element) => {
    const images = findElements(element, ({ tagName }) => tagName === "img")
    const locations = locateImages(images.map(({ attributes }) => attributes.src))
    return attachImages(buildDraft(readFields(element)), locations)
  })
}
