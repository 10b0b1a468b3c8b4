import { DomUtils, ElementType, parseDocument } from "htmlparser2"
import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { tidyLine } from "../../reading/cleanLines"
import { formatHeading } from "../../recipe/sections"
import {
  type PartResult,
  readParts,
  type ParsedRecipe,
  attachImages,
  locateImages,
} from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import { readRuledHeading } from "./fixedWidthText"
import { type TextFormat, decodeWindowsText } from "./textFormat"

type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number]

const SUBTITLE_CODE = "S"
/** The tags of one recipe. The limit also bounds their nesting depth. */
const MAX_TAG_COUNT = 3000

function listElements(parent: Pick<XmlElement, "children">, tagName: string): XmlElement[] {
  return DomUtils.getElementsByTagName(tagName, parent.children)
}

function readTexts(elements: readonly XmlElement[]): string[] {
  return elements.map(({ children }) =>
    DomUtils.textContent(children.filter((child) => child.type !== ElementType.Tag)),
  )
}

function readIngredient(row: XmlElement): string {
  const { qty = "", unit = "", name = "", code } = row.attribs
  const heading = readRuledHeading(name) ?? (code === SUBTITLE_CODE ? name : undefined)
  if (heading) return formatHeading(heading)
  const preparations = DomUtils.getElementsByTagName("IPrp", row.children, false)
  const parts = [`${qty} ${unit} ${name}`, ...readTexts(preparations)]
  return parts.map(tidyLine).filter(Boolean).join(", ")
}

function readRecipe(recipe: XmlElement): ParsedRecipe {
  const readField = (tagName: string): string[] => readTexts(listElements(recipe, tagName))
  const listAttributes = (tagName: string): Partial<Record<string, string>>[] =>
    listElements(recipe, tagName).map((element) => element.attribs)
  const { name = "", author = "", img } = recipe.attribs
  const draft = buildDraft({
    title: name,
    ingredients: listElements(recipe, "IngR").map(readIngredient),
    steps: readField("DirT"),
    notes: ["Desc", "Note", "SrvI", "Wine"].flatMap(readField),
    sources: [
      author,
      ...readField("Srce"),
      ...listAttributes("AltS").map(({ source = "" }) => source),
    ],
    yields: ["Serv", "Yield"]
      .flatMap(listAttributes)
      .map(({ qty = "", unit = "" }) => normalizeDecimals(`${qty} ${unit}`)),
    prepTime: listAttributes("PrpT")[0]?.elapsed,
    cookTime: listAttributes("AltT").find(({ label = "" }) => /cook|bak/i.test(label))?.elapsed,
    totalTime: listAttributes("TTim")[0]?.elapsed,
    categoryNames: readField("CatT"),
  })
  return attachImages(draft, locateImages([img]))
}

/** Each recipe is parsed alone, so that one with malformed markup cannot absorb the next. */
function readSection(xml: string): PartResult {
  if (xml.split("<", MAX_TAG_COUNT).length === MAX_TAG_COUNT)
    return { name: "", reason: "too-long" }
  const [recipe] = listElements(parseDocument(xml, { xmlMode: true }), "RcpE")
  if (recipe && xml.includes("</RcpE")) return readRecipe(recipe)
  return { name: recipe?.attribs.name ?? "", reason: "damaged" }
}

export const masterCookXmlFormat: TextFormat = {
  isMatch: (text) => /<RcpE\s/.test(text),
  readContent(xml) {
    const sections = xml.split(/(?=<RcpE\s)/).filter((section) => section.startsWith("<RcpE"))
    return readParts(sections, readSection)
  },
  // MasterCook declares ISO-8859-1, of which Windows-1252 is a superset.
  decodeLegacyText: decodeWindowsText,
}
