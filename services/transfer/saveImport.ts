import type { ImageReader } from "@/kitchen/exchange/documentItems"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import { splitIntoBatches } from "@/kitchen/text/splitIntoBatches"
import { CancelledError, type ReportProgress } from "@/kitchen/text/writeChunk"
import type { CoreServices } from "../contracts/core"
import type { WriteFailure } from "../contracts/storage"
import type { WriteContext } from "../records/categoryWrites"
import { type RecipeInput, addRecipes } from "../records/draftWrites"
import { deleteUnreferencedImages } from "../records/storageCleanup"
import type { ImportCandidate } from "./planImport"

const BATCH_SIZE = 50

type ImportContext = WriteContext & { services: Pick<CoreServices, "images"> }

export interface ImportOutcome {
  /** "unreadable" means that the file could no longer be read. */
  kind: "ok" | "cancelled" | "unreadable" | WriteFailure["kind"]
  /** The number of candidates, from the first, that were saved. */
  savedCount: number
  /** The saved recipes' images that were corrupt, and so were left out. */
  corruptImageCount: number
}

class WriteFailureError extends Error {
  constructor(readonly failure: WriteFailure) {
    super(`A write failed with "${failure.kind}"`)
  }
}

/** The images of the batch that is being saved. */
interface BatchImages {
  imageRefs: string[]
  corruptCount: number
}

async function storeImage(
  { services }: ImportContext,
  readImage: ImageReader,
  batchImages: BatchImages,
): Promise<string | undefined> {
  const bytes = await readImage()
  const result = bytes && (await services.images.importImage({ bytes }))
  if (!result || result.kind === "unreadable-image") {
    batchImages.corruptCount += 1
    return undefined
  }
  if (result.kind !== "ok") throw new WriteFailureError(result)
  batchImages.imageRefs.push(result.imageRef)
  return result.imageRef
}

async function prepareInput(
  context: ImportContext,
  candidate: ImportCandidate,
  batchImages: BatchImages,
): Promise<RecipeInput> {
  const { id, draft, sourceType, readImage } = candidate
  const imageRef = readImage && (await storeImage(context, readImage, batchImages))
  const pages: RecipePage[] = []
  for (const page of candidate.pages) {
    const pageRef = await storeImage(context, page.readImage, batchImages)
    if (!pageRef) continue
    pages.push({ id: context.services.system.createId(), imageRef: pageRef, ocrText: page.ocrText })
  }
  return { id, draft, sourceType, imageRef, pages }
}

function classifyError(error: unknown): ImportOutcome["kind"] {
  if (error instanceof CancelledError) return "cancelled"
  return error instanceof WriteFailureError ? error.failure.kind : "unreadable"
}

/**
 * Saves `candidates` in order. A batch's images are stored first and its records then in one
 * transaction, so an interruption leaves each recipe either complete or absent.
 */
export async function saveImport(
  context: ImportContext,
  candidates: readonly ImportCandidate[],
  reportProgress: ReportProgress,
): Promise<ImportOutcome> {
  let savedCount = 0
  let corruptImageCount = 0
  for (const batch of splitIntoBatches(candidates, BATCH_SIZE)) {
    const batchImages: BatchImages = { imageRefs: [], corruptCount: 0 }
    try {
      const inputs: RecipeInput[] = []
      for (const candidate of batch) {
        await reportProgress((savedCount + inputs.length) / candidates.length)
        inputs.push(await prepareInput(context, candidate, batchImages))
      }
      const result = await addRecipes(context, inputs)
      if (result.kind !== "ok") throw new WriteFailureError(result)
    } catch (error) {
      await deleteUnreferencedImages(context.services, batchImages.imageRefs).catch(console.error)
      return { kind: classifyError(error), savedCount, corruptImageCount }
    }
    savedCount += batch.length
    corruptImageCount += batchImages.corruptCount
  }
  return { kind: "ok", savedCount, corruptImageCount }
}
