import type { Draft } from "../../recipe/draft"
import { isObject, isString } from "../../records/guards"
import { parseDuration } from "../parseDuration"
import { parseYield } from "../parseYield"
import { readSchemaIngredients, readSchemaSteps } from "./readSchemaLists"
import { resolveWebUrl } from "./resolveWebUrl"
import {
  MAX_SCHEMA_DEPTH,
  type SchemaNode,
  hasType,
  listValues,
  normalizeKeys,
  readLiteralLines,
  readTexts,
} from "./schemaValues"

function listNodes(json: unknown): SchemaNode[] {
  const nodes: SchemaNode[] = []
  function visitValue(value: unknown, depth: number): void {
    if (typeof value !== "object" || value === null || depth > MAX_SCHEMA_DEPTH) return
    if (isObject(value)) nodes.push(value)
    for (const child of Object.values(value)) visitValue(child, depth + 1)
  }
  visitValue(json, 0)
  return nodes
}

/** Reads text, or a `QuantitativeValue` or `Duration` object, as text. */
function readQuantities(value: unknown): string[] {
  return listValues(value).map((item) => {
    const parts = isObject(item) ? [item, item.value ?? item.maxValue, item.unitText] : item
    return readTexts(parts).join(" ")
  })
}

function readMinutes(value: unknown): number | undefined {
  return readQuantities(value).map(parseDuration).find(Boolean)
}

function readYield(value: unknown): Pick<Draft, "servings" | "yieldText"> {
  const texts = readQuantities(value)
  // In ["24", "24 cookies"] the number only repeats the text. In ["8", "1 loaf"] it is the servings.
  const repeatsNumber = /^\d+$/.test(texts[0]) && texts[1]?.match(/\d+/)?.[0] === texts[0]
  const yields = texts.slice(repeatsNumber ? 1 : 0).map(parseYield)
  return {
    servings: yields.find(({ servings }) => servings)?.servings,
    yieldText: yields.find(({ yieldText }) => yieldText)?.yieldText,
  }
}

function readImageUrl(
  value: unknown,
  imagesById: Map<unknown, SchemaNode>,
  baseUrl: string,
): string | undefined {
  for (const item of listValues(value)) {
    const image = imagesById.get(isObject(item) ? item["@id"] : item) ?? item
    const [url] = listValues(isObject(image) ? image.contentUrl || image.url : image)
    const imageUrl = isString(url) ? resolveWebUrl(url, baseUrl) : undefined
    if (imageUrl) return imageUrl
  }
  return undefined
}

function readCategoryNames(value: unknown): string[] {
  const names = readTexts(value).flatMap((text) => text.split(/ ?, ?/))
  return [...new Set(names)].filter(Boolean)
}

/**
 * Reads every schema.org Recipe in `json`, at any position. `pageUrl` is given for a web page's
 * data: it resolves relative links, and the site's description and categories are then left out.
 */
export function readSchemaRecipes(json: unknown, pageUrl?: string): Draft[] {
  const nodes = listNodes(json)
  const imagesById = new Map(
    nodes
      .filter(
        (node) => node["@id"] && (node.url || node.contentUrl) && hasType(node, "imageobject"),
      )
      .map((node) => [node["@id"], node]),
  )
  const isFromPage = pageUrl !== undefined

  function readRecipe(recipe: SchemaNode): Draft {
    const sourceUrl = isString(recipe.url) ? resolveWebUrl(recipe.url, pageUrl ?? "") : undefined
    const images = [recipe.image, recipe.thumbnailurl, recipe.imageurl]
    const notes = [isFromPage ? undefined : recipe.description, recipe.recipenotes, recipe.notes]
    return {
      title: readTexts([recipe.name, recipe.headline])[0] ?? "",
      ingredients: readSchemaIngredients(
        recipe.recipeingredient ?? recipe.recipeingredients ?? recipe.ingredients,
      ),
      steps: readSchemaSteps(recipe.recipeinstructions ?? recipe.instructions ?? recipe.step),
      notes: listValues(notes).flatMap(readLiteralLines).join("\n") || undefined,
      ...readYield(recipe.recipeyield ?? recipe.yield),
      prepMin: readMinutes(recipe.preptime),
      cookMin: readMinutes(recipe.cooktime),
      totalMin: readMinutes(recipe.totaltime),
      imageUrl: readImageUrl(images, imagesById, pageUrl || (sourceUrl ?? "")),
      sourceUrl,
      categoryNames: isFromPage ? undefined : readCategoryNames(recipe.recipecategory),
    }
  }

  return nodes
    .filter((node) => hasType(node, "recipe"))
    .map((node) => readRecipe(normalizeKeys(node)))
    .filter(({ title, ingredients, steps }) => title || ingredients.length + steps.length > 0)
}
