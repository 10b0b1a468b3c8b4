import { parseJson } from "../../text/parseJson"
import { type BundleItem, readBundle } from "../bundle/readBundle"
import {
  type DocumentContent,
  type ParsedRecipe,
  type PartResult,
  readParts,
  rejectDocument,
} from "../parsedRecipe"
import { readCroutonRecipe } from "./crouton"
import { type JsonObject, readObjects, readString } from "./jsonFields"
import { readMelaRecipe } from "./mela"
import { readPaprikaRecipe } from "./paprika"
import { readSchemaOrgRecipes } from "./schemaOrg"
import type { TextFormat } from "./textFormat"

/** Removes the code fence or comment lines around JSON that was copied from a page or a chat. */
function unwrapJson(text: string): string {
  const json = text.trim().replace(/^(?:(?:```|\/\/).*\s*){1,5}/, "")
  return json.endsWith("```") ? json.slice(0, -3) : json
}

function convertBundleItem({ draft, imageBase64, pages }: BundleItem): ParsedRecipe {
  return {
    draft,
    image: imageBase64 ? { base64: imageBase64 } : undefined,
    pages: pages.map((page) => ({ image: { base64: page.imageBase64 }, ocrText: page.ocrText })),
    isShared: true,
  }
}

function readBundleContent(json: unknown): DocumentContent | undefined {
  const bundle = readBundle(json)
  if (bundle.kind === "not-a-bundle") return undefined
  if (bundle.kind === "newer-version") return rejectDocument("newer-version")
  return {
    recipes: bundle.items.map(convertBundleItem),
    skipped: bundle.skipped.map(({ title = "", reason }) => ({
      name: title,
      reason: reason === "invalid" ? "damaged" : reason,
    })),
  }
}

function readNode(node: JsonObject): PartResult | PartResult[] {
  // A typed node that gives no recipe, such as the Person beside a Recipe, is not reported.
  if (node["@type"]) return readSchemaOrgRecipes(node)
  const recipe = readCroutonRecipe(node) ?? readPaprikaRecipe(node) ?? readMelaRecipe(node)
  const recipes = recipe ? [recipe] : readSchemaOrgRecipes(node)
  if (recipes.length > 0) return recipes
  return { name: readString(node.name ?? node.title), reason: "unrecognized" }
}

/** Butterdish bundles, and the JSON of Paprika, Mela, Crouton and schema.org. */
export const jsonFormat: TextFormat = {
  embedsImages: true,
  isMatch: (text) => /^(?:\[\s*)?\{\s*"/.test(unwrapJson(text)),
  readContent(text) {
    const json = parseJson(unwrapJson(text))
    if (json === undefined) return rejectDocument("damaged")
    const bundleContent = readBundleContent(json)
    if (bundleContent?.recipes.length) return bundleContent
    // Other apps also wrap their recipes as { version, recipes }.
    const otherContent = readParts(readObjects(json), readNode)
    return otherContent.recipes.length > 0 ? otherContent : (bundleContent ?? otherContent)
  },
}
