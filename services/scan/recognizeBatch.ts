import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import { type PageReading, recordReading } from "@/kitchen/scan/batchEdits"
import type { ScanBatch, ScanPage } from "@/kitchen/scan/scanBatch"
import type { Services } from "../contracts"
import type { RecognitionResult } from "../contracts/recognizer"
import type { WriteFailure } from "../contracts/storage"
import type { BatchRepository, BatchSnapshot } from "./batchRepository"
import { rotateImage } from "./rotateImage"

type RecognitionServices = Pick<Services, "images" | "recognizer">

/** What stops the recognition of a whole batch. One page that fails does not. */
export type RecognitionFailure = WriteFailure | { kind: "unavailable" }

type PageResult =
  { kind: "ok"; reading: PageReading; recognition: RecognizedPage } | RecognitionFailure

export function findUnreadPage({ batch, recognitions }: BatchSnapshot): ScanPage | undefined {
  return batch.pages.find(({ id, content }) => !content || !recognitions.has(id))
}

async function recognizeImage(
  { images, recognizer }: RecognitionServices,
  { imageRef, width, height }: ScanPage,
): Promise<RecognitionResult> {
  const handle = await images.openImage(imageRef, "full")
  if (!handle) return { kind: "failed" }
  return recognizer.recognizeImage({ uri: handle.uri, width, height }).finally(handle.release)
}

async function recognizePage(services: RecognitionServices, page: ScanPage): Promise<PageResult> {
  const result = await recognizeImage(services, page)
  if (result.kind === "unavailable") return result
  if (result.kind === "failed") {
    const recognition = { width: page.width, height: page.height, blocks: [] }
    return { kind: "ok", recognition, reading: { content: "failed", isContinuation: false } }
  }

  const { classifyPage, isContinuationPage } = await import("../lazyLogic")
  const { page: recognition, rotation } = result
  const content = classifyPage(recognition)
  const reading = { content, isContinuation: isContinuationPage(recognition) }
  if (page.quarterTurns !== undefined) {
    const quarterTurns = ((360 - rotation) % 360) / 90
    return { kind: "ok", recognition, reading: { ...reading, quarterTurns } }
  }
  // Only readable text shows reliably which way up a page is.
  if (rotation === 0 || content !== "readable") return { kind: "ok", recognition, reading }
  const upright = await rotateImage(services.images, page.imageRef, rotation)
  if (upright.kind === "unreadable-image") return { kind: "storage-error" }
  if (upright.kind !== "ok") return upright
  const { imageRef, width, height } = upright
  return { kind: "ok", recognition, reading: { ...reading, imageRef, width, height } }
}

/** False where the page was removed, retaken or rotated while it was being recognised. */
function hasPage(batch: ScanBatch, page: ScanPage): boolean {
  return batch.pages.some(({ id, imageRef }) => id === page.id && imageRef === page.imageRef)
}

/** Recognises unread pages in order, those added meanwhile too, and stores each as it finishes. */
export async function recognizeBatch(
  services: RecognitionServices,
  repository: BatchRepository,
): Promise<RecognitionFailure | undefined> {
  const page = findUnreadPage(repository.getSnapshot())
  if (!page) return undefined
  const result = await recognizePage(services, page)
  if (result.kind !== "ok") return result

  const textWrite = await repository.writeRecognition(page.id, result.recognition)
  if (textWrite.kind !== "ok") return textWrite
  const batchWrite = await repository.updateBatch((batch) =>
    hasPage(batch, page) ? recordReading(batch, page.id, result.reading) : batch,
  )
  return batchWrite.kind === "ok" ? recognizeBatch(services, repository) : batchWrite
}
