import type { ImageReader } from "@/kitchen/exchange/documentItems"
import type { ImageImportResult, ImageStore } from "../contracts/images"

const MAX_PENDING_COUNT = 12
/** In encoded bytes. A camera's photo exceeds it alone, so only thumbnails are stored together. */
const MAX_PENDING_SIZE = 600_000

export interface ImageQueue {
  /** Reads an image and starts to store it. Await each call: it resolves when there is room for more. */
  addImage(readImage: ImageReader): Promise<void>
  /** Waits for the pending images, and resolves to the result of every image that was added. */
  flushImages(): Promise<ReadonlyMap<ImageReader, ImageImportResult>>
}

/** Storing a small image is mostly waiting for the platform's codec and disk, so several overlap. */
export function createImageQueue(images: ImageStore): ImageQueue {
  const results = new Map<ImageReader, ImageImportResult>()
  const pendingWrites = new Set<Promise<unknown>>()
  let pendingSize = 0

  return {
    async flushImages() {
      await Promise.all(pendingWrites)
      return results
    },
    async addImage(readImage) {
      const bytes = await readImage()
      if (!bytes) {
        results.set(readImage, { kind: "unreadable-image" })
        return
      }
      const write = images.importImage({ bytes }).then((result) => {
        results.set(readImage, result)
        pendingWrites.delete(write)
        pendingSize -= bytes.length
      })
      pendingWrites.add(write)
      pendingSize += bytes.length
      while (pendingWrites.size >= MAX_PENDING_COUNT || pendingSize >= MAX_PENDING_SIZE) {
        await Promise.race(pendingWrites)
      }
    },
  }
}
