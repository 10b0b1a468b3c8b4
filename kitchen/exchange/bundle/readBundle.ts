import { type Draft, getDraftTextLength } from "../../recipe/draft"
import { getSourceHost } from "../../recipe/getSourceHost"
import { MAX_RECIPE_TEXT_LENGTH } from "../../recipe/limits"
import { type Guard, isArrayOf, isNumber, isObject, isString } from "../../records/guards"
import { BUNDLE_FORMAT, BUNDLE_VERSION } from "./bundleFormat"

export interface BundlePage {
  imageBase64: string
  ocrText: string
}

export interface BundleItem {
  draft: Draft
  imageBase64?: string
  pages: BundlePage[]
}

export interface SkippedBundleItem {
  /** The recipe's index in the bundle. */
  index: number
  title?: string
  reason: "invalid" | "too-long"
}

export type BundleReadResult =
  | { kind: "ok"; items: BundleItem[]; skipped: SkippedBundleItem[] }
  | { kind: "newer-version" }
  | { kind: "not-a-bundle" }

function readOptional<Value>(value: unknown, isValue: Guard<Value>): Value | undefined {
  return isValue(value) ? value : undefined
}

function isSharedLine(value: unknown): value is { raw: string; doubtful?: unknown } {
  return isObject(value) && isString(value.raw)
}

function readDraft(recipe: Record<string, unknown>): Draft | undefined {
  const { title, ingredients, steps, categoryNames } = recipe
  if (!isString(title) || !isArrayOf(ingredients, isSharedLine) || !isArrayOf(steps, isString)) {
    return undefined
  }
  const sourceUrl = readOptional(recipe.sourceUrl, isString)
  return {
    title,
    ingredients: ingredients.map((line) => line.raw),
    steps,
    notes: readOptional(recipe.notes, isString),
    servings: readOptional(recipe.baseServings, isNumber),
    yieldText: readOptional(recipe.yieldText, isString),
    prepMin: readOptional(recipe.prepMin, isNumber),
    cookMin: readOptional(recipe.cookMin, isNumber),
    totalMin: readOptional(recipe.totalMin, isNumber),
    sourceUrl: getSourceHost(sourceUrl) && sourceUrl,
    categoryNames: Array.isArray(categoryNames) ? categoryNames.filter(isString) : [],
    needsReview: recipe.needsReview === true,
    doubtful: ingredients.flatMap((line, index) => (line.doubtful === true ? [index] : [])),
  }
}

function groupByRecipeId(entries: unknown): Map<unknown, BundlePage[]> {
  const groups = new Map<unknown, BundlePage[]>()
  for (const entry of Array.isArray(entries) ? entries : []) {
    if (!isObject(entry) || !isString(entry.recipeId) || !isString(entry.imageBase64)) continue
    const group = groups.get(entry.recipeId) ?? []
    const ocrText = readOptional(entry.ocrText, isString) ?? ""
    group.push({ imageBase64: entry.imageBase64, ocrText })
    groups.set(entry.recipeId, group)
  }
  return groups
}

/** Reads the parsed JSON of a bundle. An invalid recipe is skipped, and the rest are returned. */
export function readBundle(value: unknown): BundleReadResult {
  if (!isObject(value) || !isNumber(value.version)) return { kind: "not-a-bundle" }
  const { format, version, recipes } = value
  if (version > BUNDLE_VERSION && (format === BUNDLE_FORMAT || Array.isArray(recipes))) {
    return { kind: "newer-version" }
  }
  if (version !== BUNDLE_VERSION || !Array.isArray(recipes)) return { kind: "not-a-bundle" }

  const imagesByRecipeId = groupByRecipeId(value.images)
  const pagesByRecipeId = groupByRecipeId(value.pages)
  const items: BundleItem[] = []
  const skipped: SkippedBundleItem[] = []
  recipes.forEach((entry: unknown, index) => {
    const recipe = readOptional(entry, isObject) ?? {}
    const draft = readDraft(recipe)
    if (draft && getDraftTextLength(draft) <= MAX_RECIPE_TEXT_LENGTH) {
      const imageBase64 = imagesByRecipeId.get(recipe.id)?.[0].imageBase64
      items.push({ draft, imageBase64, pages: pagesByRecipeId.get(recipe.id) ?? [] })
    } else {
      const title = readOptional(recipe.title, isString)
      skipped.push({ index, title, reason: draft ? "too-long" : "invalid" })
    }
  })
  return { kind: "ok", items, skipped }
}
