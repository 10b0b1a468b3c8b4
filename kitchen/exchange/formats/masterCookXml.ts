import { DomUtils, ElementType, parseDocument } from "htmlparser2"
import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { tidyLine } from "../../reading/cleanLines"
import { formatHeading } from "../../recipe/sections"
import {
  type DocumentContent,
  type ParsedRecipe,
  attachImages,
  locateImages,
} from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import { readRuledHeading } from "./fixedWidthText"
import { type TextFormat, decodeWindowsText } from "./textFormat"

type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number]

const SUBTITLE_CODE = "S"

function listElements(parent: Pick<XmlElement, "children">, tagName: string): XmlElement[] {
  return DomUtils.getElementsByTagName(tagName, parent.children)
}

function readTexts(parent: XmlElement, tagName: string): string[] {
  return listElements(parent, tagName).map(({ children }) =>
    DomUtils.textContent(children.filter((child) => child.type !== ElementType.Tag)),
  )
}

function readIngredient(row: XmlElement): string {
  const { qty = "", unit = "", name = "", code } = row.attribs
  const heading = readRuledHeading(name) ?? (code === SUBTITLE_CODE ? name : undefined)
  if (heading) return formatHeading(heading)
  const parts = [`${qty} ${unit} ${name}`, ...readTexts(row, "IPrp")]
  return parts.map(tidyLine).filter(Boolean).join(", ")
}

function readRecipe(recipe: XmlElement): ParsedRecipe {
  const listAttributes = (tagName: string): Partial<Record<string, string>>[] =>
    listElements(recipe, tagName).map((element) => element.attribs)
  const { name = "", author = "", img } = recipe.attribs
  const draft = buildDraft({
    title: name,
    ingredients: listElements(recipe, "IngR").map(readIngredient),
    steps: readTexts(recipe, "DirT"),
    notes: ["Desc", "Note", "SrvI", "Wine"].flatMap((tagName) => readTexts(recipe, tagName)),
    sources: [
      author,
      ...readTexts(recipe, "Srce"),
      ...listAttributes("AltS").map(({ source = "" }) => source),
    ],
    yields: ["Serv", "Yield"]
      .flatMap(listAttributes)
      .map(({ qty = "", unit = "" }) => normalizeDecimals(`${qty} ${unit}`)),
    prepTime: listAttributes("PrpT")[0]?.elapsed,
    cookTime: listAttributes("AltT").find(({ label = "" }) => /cook|bak/i.test(label))?.elapsed,
    totalTime: listAttributes("TTim")[0]?.elapsed,
    categoryNames: readTexts(recipe, "CatT"),
  })
  return attachImages(draft, locateImages([img]))
}

export const masterCookXmlFormat: TextFormat = {
  isMatch: (text) => /<RcpE\s/.test(text),
  readContent(xml) {
    const content: DocumentContent = { recipes: [], skipped: [] }
    // Each recipe is parsed alone, so that one with malformed markup cannot swallow the next.
    for (const source of xml.split(/(?=<RcpE\s)/)) {
      const [element] = listElements(parseDocument(source, { xmlMode: true }), "RcpE")
      if (!element) continue
      if (source.includes("</RcpE")) content.recipes.push(readRecipe(element))
      else content.skipped.push({ name: element.attribs.name ?? "", reason: "damaged" })
    }
    return content
  },
  // MasterCook declares ISO-8859-1, of which Windows-1252 is a superset.
  decodeLegacyText: decodeWindowsText,
}
