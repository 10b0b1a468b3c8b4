import { parseJson } from "../../text/parseJson"
import { type BundleItem, readBundle } from "../bundle/readBundle"
import { type DocumentContent, type ParsedRecipe, rejectDocument } from "../parsedRecipe"
import { readCroutonRecipe } from "./crouton"
import { type JsonObject, readObjects, readString } from "./jsonFields"
import { readMelaRecipe } from "./mela"
import { readPaprikaRecipe } from "./paprika"
import { readSchemaOrgRecipes } from "./schemaOrg"
import type { TextFormat } from "./textFormat"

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

function readNode(node: JsonObject): ParsedRecipe[] {
  const recipe = node["@type"]
    ? undefined
    : (readCroutonRecipe(node) ?? readPaprikaRecipe(node) ?? readMelaRecipe(node))
  return recipe ? [recipe] : readSchemaOrgRecipes(node)
}

function readOtherContent(json: unknown): DocumentContent {
  const results = readObjects(json).map((node) => ({ node, recipes: readNode(node) }))
  return {
    recipes: results.flatMap(({ recipes }) => recipes),
    // A typed node, such as the Person beside a Recipe, is not a recipe that was missed.
    skipped: results
      .filter(({ node, recipes }) => recipes.length === 0 && !node["@type"])
      .map(({ node }) => ({ name: readString(node.name ?? node.title), reason: "unrecognized" })),
  }
}

/** Butterdish bundles, and the JSON of Paprika, Mela, Crouton and schema.org. */
export const jsonFormat: TextFormat = {
  embedsImages: true,
  isMatch: (text) => /^\s*(?:\[\s*)?\{\s*"/.test(text),
  readContent(text) {
    const json = parseJson(text)
    if (json === undefined) return rejectDocument("damaged")
    const bundleContent = readBundleContent(json)
    if (bundleContent?.recipes.length) return bundleContent
    // Other apps also wrap their recipes as { version, recipes }.
    const otherContent = readOtherContent(json)
    return otherContent.recipes.length > 0
      ? otherContent
      : (bundleContent ?? rejectDocument("unrecognized"))
  },
}
