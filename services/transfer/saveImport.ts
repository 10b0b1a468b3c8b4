import type { ImageReader } from "@/kitchen/exchange/documentItems"
import { splitIntoBatches } from "@/kitchen/text/splitIntoBatches"
import { CancelledError, type ReportProgress } from "@/kitchen/text/progress"
import type { CoreServices } from "../contracts/core"
import type { ImageImportResult } from "../contracts/images"
import type { WriteFailure } from "../contracts/storage"
import type { WriteContext } from "../records/categoryWrites"
import { type RecipeInput, addRecipes } from "../records/draftWrites"
import { deleteUnreferencedImages } from "../records/storageCleanup"
import { type ImageQueue, createImageQueue } from "./createImageQueue"
import type { ImportCandidate } from "./planImport"

const BATCH_SIZE = 50

type ImportContext = WriteContext & { services: Pick<CoreServices, "images"> }

/** "unreadable" means that the file could no longer be read. */
type Interruption = WriteFailure | { kind: "cancelled" | "unreadable" }

export interface ImportOutcome {
  kind: "ok" | Interruption["kind"]
  /** The number of candidates, from the first, that were saved. */
  savedCount: number
  /** The saved recipes' images that were corrupt, and so were left out. */
  corruptImageCount: number
}

function buildInput(
  { id, draft, sourceType, readImage, pages }: ImportCandidate,
  imageResults: ReadonlyMap<ImageReader, ImageImportResult>,
  createId: () => string,
): RecipeInput {
  function getImageRef(reader: ImageReader | undefined): string | undefined {
    const result = reader && imageResults.get(reader)
    return result?.kind === "ok" ? result.imageRef : undefined
  }
  const storedPages = pages.flatMap((page) => {
    const imageRef = getImageRef(page.readImage)
    return imageRef ? [{ id: createId(), imageRef, ocrText: page.ocrText }] : []
  })
  return { id, draft, sourceType, imageRef: getImageRef(readImage), pages: storedPages }
}

async function saveBatch(
  context: ImportContext,
  batch: readonly ImportCandidate[],
  imageQueue: ImageQueue,
  reportIndex: (index: number) => Promise<void>,
): Promise<{ kind: "ok"; corruptImageCount: number } | WriteFailure> {
  for (const [index, candidate] of batch.entries()) {
    await reportIndex(index)
    for (const { readImage } of [candidate, ...candidate.pages]) {
      if (readImage) await imageQueue.addImage(readImage)
    }
  }
  const imageResults = await imageQueue.flushImages()
  let corruptImageCount = 0
  for (const result of imageResults.values()) {
    if (result.kind === "unreadable-image") corruptImageCount += 1
    else if (result.kind !== "ok") return result
  }
  const { createId } = context.services.system
  const inputs = batch.map((candidate) => buildInput(candidate, imageResults, createId))
  const result = await addRecipes(context, inputs)
  return result.kind === "ok" ? { kind: "ok", corruptImageCount } : result
}

async function discardImages({ services }: ImportContext, imageQueue: ImageQueue): Promise<void> {
  const results = [...(await imageQueue.flushImages()).values()]
  const imageRefs = results.flatMap((result) => (result.kind === "ok" ? result.imageRef : []))
  await deleteUnreferencedImages(services, imageRefs)
}

function classifyError(error: unknown): Interruption {
  return { kind: error instanceof CancelledError ? "cancelled" : "unreadable" }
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
  const outcome: ImportOutcome = { kind: "ok", savedCount: 0, corruptImageCount: 0 }
  const reportIndex = (index: number): Promise<void> =>
    reportProgress((outcome.savedCount + index) / candidates.length)

  for (const batch of splitIntoBatches(candidates, BATCH_SIZE)) {
    const imageQueue = createImageQueue(context.services.images)
    const result = await saveBatch(context, batch, imageQueue, reportIndex).catch(classifyError)
    if (result.kind !== "ok") {
      await discardImages(context, imageQueue).catch(console.error)
      return { ...outcome, kind: result.kind }
    }
    outcome.savedCount += batch.length
    outcome.corruptImageCount += result.corruptImageCount
  }
  return outcome
}
