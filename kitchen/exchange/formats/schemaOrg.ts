import { readSchemaRecipes } from "../../reading/page/readSchemaRecipes"
import { readTexts } from "../../reading/page/schemaValues"
import { type ImageLocation, type ParsedRecipe, locateImages } from "../parsedRecipe"
import { type JsonObject, readStrings } from "./jsonFields"

const NEXTCLOUD_IMAGE: ImageLocation = { path: "full.jpg", isOptional: true }
/** A recipe that was clipped from a website can have dozens of keywords. */
const MAX_KEYWORD_COUNT = 3

function readKeywords(value: unknown): string[] {
  const keywords = readTexts(value).flatMap((text) => text.split(/ ?, ?/))
  return keywords.filter(Boolean).slice(0, MAX_KEYWORD_COUNT)
}

/** Reads the schema.org recipes in `node`. Nextcloud Cookbook's `recipe.json` is one such recipe. */
export function readSchemaOrgRecipes(node: JsonObject): ParsedRecipe[] {
  const isUntypedRecipe = !node["@type"] && "recipeIngredient" in node
  const drafts = readSchemaRecipes(isUntypedRecipe ? { ...node, "@type": "Recipe" } : node)
  if (drafts.length !== 1) return drafts.map((draft) => ({ draft }))

  const [draft] = drafts
  const categoryNames = draft.categoryNames?.length
    ? draft.categoryNames
    : readKeywords(node.keywords)
  const dataUrls = readStrings(node.image).filter((source) => source.startsWith("data:"))
  return [
    { draft: { ...draft, categoryNames }, image: locateImages(dataUrls)[0] ?? NEXTCLOUD_IMAGE },
  ]
}
