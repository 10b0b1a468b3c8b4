import { decode as decodeBase64 } from "base64-arraybuffer"
import type { Draft } from "../recipe/draft"
import type { SourceType } from "../recipe/recipe"
import { decompressGzip, hasGzipSignature } from "./archive/decompress"
import { MAX_DOCUMENT_SIZE } from "./archive/limits"
import type { ZipEntry } from "./archive/openZip"
import {
  type DocumentContent,
  type ImageLocation,
  type ParsedRecipe,
  type SkippedItem,
  rejectDocument,
} from "./parsedRecipe"
import { readDocument } from "./readDocument"

/** In base64 characters. It holds the thumbnails of about a thousand recipes. */
const MAX_RETAINED_IMAGE_LENGTH = 64_000_000

/** Resolves to undefined where the image's data is corrupt. */
export type ImageReader = () => Promise<Uint8Array | undefined>

/** A recipe that was found in a file. */
export interface ImportItem {
  draft: Draft
  sourceType: SourceType
  readImage?: ImageReader
  pages: { readImage: ImageReader; ocrText: string }[]
  /** The number of images that the recipe names and the file does not contain. */
  missingImageCount: number
}

export interface DocumentItems {
  items: ImportItem[]
  skipped: SkippedItem[]
  /** The bytes that gzip produced, which no archive's directory declares. */
  unpackedSize: number
}

type DocumentEntry = Pick<ZipEntry, "size" | "readBytes">
type EntryFinder = (relativePath: string) => DocumentEntry | undefined
type LoadedDocument = DocumentContent & { unpackedSize?: number }

async function loadDocument(entry: DocumentEntry): Promise<LoadedDocument> {
  if (entry.size > MAX_DOCUMENT_SIZE) return rejectDocument("too-large")
  const bytes = await entry.readBytes()
  if (!bytes) return rejectDocument("damaged")
  if (!hasGzipSignature(bytes)) return readDocument(bytes)
  const result = decompressGzip(bytes)
  const content = result.kind === "ok" ? readDocument(result.bytes) : rejectDocument(result.kind)
  return { ...content, unpackedSize: result.size }
}

function getSourceType({ isShared, draft }: ParsedRecipe): SourceType {
  if (isShared) return "shared"
  return draft.sourceUrl ? "web" : "manual"
}

function decodeImage(base64: string): Uint8Array {
  return new Uint8Array(decodeBase64(base64.replace(/[\s=]/g, "")))
}

function createRetainedImageReader(base64: string): ImageReader {
  const bytes = decodeImage(base64)
  return async () => bytes
}

/** The main image, which may be absent, and then the image of each page. */
function listImageLocations({ image, pages = [] }: ParsedRecipe): (ImageLocation | undefined)[] {
  return [image, ...pages.map((page) => page.image)]
}

/**
 * Returns a function that lists the recipes of one document. Past `maxRetainedLength`,
 * embedded images are discarded, and the document is parsed again when one is read. The latest such
 * document stays cached, so reading images in order parses each document once more.
 */
export function createDocumentReader(
  maxRetainedLength = MAX_RETAINED_IMAGE_LENGTH,
): (entry: DocumentEntry, findEntry: EntryFinder) => Promise<DocumentItems> {
  let cached: { entry: DocumentEntry; content: DocumentContent } | undefined
  let imageLength = 0

  // Declared outside `createItem`, so that the closure cannot retain the parsed recipe.
  function createEmbeddedImageReader(
    entry: DocumentEntry,
    recipeIndex: number,
    imageIndex: number,
  ): ImageReader {
    return async () => {
      const content = cached?.entry === entry ? cached.content : await loadDocument(entry)
      cached = { entry, content }
      const recipe = content.recipes.at(recipeIndex)
      const location = recipe && listImageLocations(recipe)[imageIndex]
      if (!location || !("base64" in location)) return undefined
      return decodeImage(location.base64)
    }
  }

  return async (entry, findEntry) => {
    function createItem(recipe: ParsedRecipe, recipeIndex: number): ImportItem {
      let missingImageCount = 0
      const [readImage, ...pageReaders] = listImageLocations(recipe).map((location, imageIndex) => {
        if (!location) return undefined
        if ("base64" in location) {
          imageLength += location.base64.length
          return imageLength <= maxRetainedLength
            ? createRetainedImageReader(location.base64)
            : createEmbeddedImageReader(entry, recipeIndex, imageIndex)
        }
        const imageEntry = findEntry(location.path)
        if (!imageEntry && !location.isOptional) missingImageCount += 1
        return imageEntry?.readBytes
      })
      const pages = (recipe.pages ?? []).flatMap(({ ocrText }, pageIndex) => {
        const readPageImage = pageReaders[pageIndex]
        return readPageImage ? [{ readImage: readPageImage, ocrText }] : []
      })
      return {
        draft: recipe.draft,
        sourceType: getSourceType(recipe),
        readImage,
        pages,
        missingImageCount,
      }
    }

    const { recipes, skipped, unpackedSize = 0 } = await loadDocument(entry)
    return { items: recipes.map(createItem), skipped, unpackedSize }
  }
}
