import { findElement, findElements } from "../html/findElements"
import type { HtmlElement } from "../html/parseHtml"
import { startsWithAmount } from "../text/classifyLine"
import { MAX_ROW_LINE_COUNT, joinIngredientRows } from "./joinIngredientRows"
import { formatLine, listPageLines } from "./pageLines"
import { type SchemaNode, normalizeTerm } from "./schemaValues"

function getItemType({ attributes }: HtmlElement): string | undefined {
  return attributes.itemtype ?? attributes.typeof ?? attributes.itemscope
}

function listPropertyNames({ attributes }: HtmlElement): string[] {
  return (attributes.itemprop ?? attributes.property)?.match(/\S+/g)?.map(normalizeTerm) ?? []
}

function isNestedItem(element: HtmlElement): boolean {
  return (
    getItemType(element) !== undefined &&
    findElement(element, (child) => listPropertyNames(child).length > 0) !== undefined
  )
}

function readPropertyValue(element: HtmlElement, name: string): unknown {
  if (isNestedItem(element)) return readItem(element)
  const { content, datetime, src, href } = element.attributes
  const attributeValue = content || datetime || (/image|url/.test(name) && (src || href))
  if (attributeValue) return attributeValue
  const lines = joinIngredientRows(listPageLines(element))
  // An ingredient property holds either the whole list or one ingredient, which may span lines.
  const isList = name.includes("ingredient")
    ? lines.length > MAX_ROW_LINE_COUNT ||
      lines.filter(({ text }) => startsWithAmount(text)).length > 1
    : lines.length > 1 && /instructions|text|item|step/.test(name)
  return isList ? lines.map(formatLine) : lines.map(({ text }) => text).join(" ")
}

// Wrappers such as `articleBody` hold the whole page, and only the properties inside them are read.
const READ_PROPERTY_PATTERN =
  /^(?:name|headline|text|description|item|itemlistelement|step|image|(?:recipe)?(?:ingredients?|instructions|yield)|(?:prep|cook|total)time|(?:content|thumbnail)?url)$/

function readItem(item: HtmlElement): SchemaNode {
  const properties = new Map<string, unknown[]>([["@type", [getItemType(item)?.trim()]]])
  function collectProperties(parent: HtmlElement, enclosingNames: string[]): void {
    const elements = findElements(
      parent,
      (element) => listPropertyNames(element).length > 0 || getItemType(element) !== undefined,
    )
    for (const element of elements) {
      const name = listPropertyNames(element).find((term) => READ_PROPERTY_PATTERN.test(term))
      if (name && !enclosingNames.includes(name)) {
        if (!properties.has(name)) properties.set(name, [])
        properties.get(name)?.push(readPropertyValue(element, name))
      }
      if (getItemType(element) === undefined) {
        collectProperties(element, name ? [...enclosingNames, name] : enclosingNames)
      }
    }
  }
  collectProperties(item, [])
  return Object.fromEntries(properties)
}

/** Converts the page's microdata and RDFa recipes to their schema.org JSON form. */
export function findMicrodata(root: HtmlElement): SchemaNode[] {
  return findElements(
    root,
    (element) => normalizeTerm(getItemType(element)?.trim() ?? "") === "recipe",
  ).map(readItem)
}
