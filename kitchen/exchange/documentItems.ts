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

/** Resolves to undefined where the image's data is corrupt. */
export type ImageReader = () => Promise<Uint8Array | undefined>

/** A recipe that was found in a file. It holds no image data. */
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

/** The main image, which may be absent, and then the image of each page. */
function listImageLocations({ image, pages = [] }: ParsedRecipe): (ImageLocation | undefined)[] {
  return [image, ...pages.map((page) => page.image)]
}

/**
 * Returns a function that lists the recipes of one document. Embedded images are discarded, and the
 * document is parsed again when one is read. The latest such document stays cached, so reading
 * images in order parses each document once more.
 */
export function createDocumentReader(): (
  entry: DocumentEntry,
  findEntry: EntryFinder,
) => Promise<DocumentItems> {
  let cached: { entry: DocumentEntry; content: DocumentContent } | undefined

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
      return new Uint8Array(decodeBase64(location.base64.replace(/[\s=]/g, "")))
    }
  }

  return async (entry, findEntry) => {
    function createItem(recipe: ParsedRecipe, recipeIndex: number): ImportItem {
      let missingImageCount = 0
      const [readImage, ...pageReaders] = listImageLocations(recipe).map((location, imageIndex) => {
        if (!location) return undefined
        if ("base64" in location) return createEmbeddedImageReader(entry, recipeIndex, imageIndex)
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
