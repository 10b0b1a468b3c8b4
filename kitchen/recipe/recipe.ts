import type { PageRegion } from "./draft"

export type SourceType = "manual" | "photo" | "scan" | "video" | "web" | "shared" | "sample"

/** `raw` is the source of truth. The amount fields and `name` are derived from it by `parseLine`. */
export interface IngredientLine {
  raw: string
  quantity?: number
  quantityMax?: number
  unit?: string
  name: string
  /** The line was recognised with low confidence and the user has not confirmed it. */
  doubtful?: boolean
  /** Where a doubtful line is on the recipe's `pages`. */
  region?: PageRegion
}

/** A scanned page linked to a recipe. One page may be linked to several recipes. */
export interface RecipePage {
  id: string
  imageRef: string
  ocrText: string
}

/** The fields stored in each version of a recipe record. Timestamps are ISO 8601 strings in UTC. */
export interface RecipeFields {
  title: string
  categoryIds: string[]
  /** Absent where the yield is unknown or is not a number of servings from 1 to 50. */
  baseServings?: number
  yieldText?: string
  prepMin?: number
  cookMin?: number
  totalMin?: number
  ingredients: IngredientLine[]
  steps: string[]
  notes: string
  imageRef?: string
  pages: RecipePage[]
  sourceType: SourceType
  sourceUrl?: string
  needsReview: boolean
  isSample: boolean
  isFavorite: boolean
  createdAt: string
}

/** The current version of a recipe record, as screens use it. */
export interface Recipe extends RecipeFields {
  id: string
  rev: string
  updatedAt: string
  lastCookedAt?: string
  /** Concurrent edits that lost to this version, newest first. */
  earlierVersions: (RecipeFields & { rev: string; updatedAt: string })[]
}

const IMAGE_REF_PATTERN = /^[0-9a-f]{32}\.jpg$/

/** An image ref is a content hash with an extension, so it is always safe as a file name. */
export function isImageRef(value: unknown): value is string {
  return typeof value === "string" && IMAGE_REF_PATTERN.test(value)
}

export function listImageRefs(fields: Pick<RecipeFields, "imageRef" | "pages">): string[] {
  const pageRefs = fields.pages.map((page) => page.imageRef)
  return [...new Set(fields.imageRef ? [fields.imageRef, ...pageRefs] : pageRefs)]
}

export function listRawIngredients(fields: Pick<RecipeFields, "ingredients">): string[] {
  return fields.ingredients.map((line) => line.raw)
}

export function getTotalMinutes(
  times: Pick<RecipeFields, "prepMin" | "cookMin" | "totalMin">,
): number | undefined {
  return times.totalMin || (times.prepMin ?? 0) + (times.cookMin ?? 0) || undefined
}
