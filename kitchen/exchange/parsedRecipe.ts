import type { Draft } from "../recipe/draft"
import { MAX_RECIPE_COUNT } from "./archive/limits"

export type SkipReason =
  | "unrecognized"
  | "image-or-pdf"
  | "backup"
  | "newer-version"
  | "damaged"
  | "encrypted"
  | "wrong-encoding"
  | "empty"
  | "too-long"
  | "too-large"
  | "too-deep"

export interface SkippedItem {
  /** The recipe's title or the file's name. */
  name: string
  reason: SkipReason
}

/** `path` is relative to the document, and is only ever looked up among its archive's entries. */
export type ImageLocation = { base64: string } | { path: string; isOptional?: boolean }

/** The output of a format's reader. */
export interface ParsedRecipe {
  draft: Draft
  image?: ImageLocation
  pages?: { image: ImageLocation; ocrText: string }[]
  isShared?: boolean
}

export interface DocumentContent {
  recipes: ParsedRecipe[]
  /** An empty name stands for the document's own. */
  skipped: SkippedItem[]
}

export function rejectDocument(reason: SkipReason): DocumentContent {
  return { recipes: [], skipped: [{ name: "", reason }] }
}

export type PartResult = ParsedRecipe | SkippedItem

/** Reads a document that was split into one part for each recipe, unless it has too many parts. */
export function readParts<Part>(
  parts: readonly Part[],
  readPart: (part: Part) => PartResult | PartResult[],
): DocumentContent {
  if (parts.length > MAX_RECIPE_COUNT) return rejectDocument("too-large")
  const results = parts.flatMap(readPart)
  return {
    recipes: results.filter((result) => "draft" in result),
    skipped: results.filter((result) => "reason" in result),
  }
}

/** A recipe has one main image, so any further ones are kept as its pages. */
export function attachImages(draft: Draft, images: readonly ImageLocation[]): ParsedRecipe {
  const pages = images.slice(1).map((image) => ({ image, ocrText: "" }))
  return { draft, image: images[0], pages }
}

/** Locates the images that `src` attributes name. A web address is not in the file, so it has none. */
export function locateImages(sources: readonly (string | undefined)[]): ImageLocation[] {
  return [...new Set(sources)].flatMap((source): ImageLocation[] => {
    if (!source || /^(?:https?:)?\/\//i.test(source)) return []
    const isEmbedded = source.startsWith("data:")
    return [isEmbedded ? { base64: source.slice(source.indexOf(",") + 1) } : { path: source }]
  })
}
