import { openDB } from "idb"
import {
  type ImageImportResult,
  type ImageInput,
  type ImageSize,
  type ImageStore,
  MAX_IMAGE_DIMENSION,
  type Rotation,
  THUMBNAIL_DIMENSION,
} from "../../contracts/images"
import { attemptWrite, classifyWriteError } from "../../contracts/storage"
import { createEmitter } from "../../events/createEmitter"
import { hashBytes } from "../../expo/hashBytes"
import { encodeJpegInWorker } from "./encodeJpegInWorker"

const DATABASE_NAME = "butterdish-images"

export interface BrowserImageStore extends ImageStore {
  /** A reference to the stored file, which takes no memory. */
  readBlob(imageRef: string, size: ImageSize): Promise<Blob | undefined>
}

async function readInput(input: ImageInput): Promise<Blob | Uint8Array> {
  return "bytes" in input ? input.bytes : (await fetch(input.uri)).blob()
}

export function createBrowserImageStore(): BrowserImageStore {
  const connection = openDB<Record<ImageSize, { key: string; value: Blob }>>(DATABASE_NAME, 1, {
    upgrade(database) {
      database.createObjectStore("full")
      database.createObjectStore("thumbnail")
    },
  })
  const writes = createEmitter<string>()
  const channel = new BroadcastChannel(DATABASE_NAME)
  channel.onmessage = (event: MessageEvent<string>) => writes.emit(event.data)

  async function readBlob(imageRef: string, size: ImageSize): Promise<Blob | undefined> {
    return (await connection).get(size, imageRef)
  }

  async function writeBlob(imageRef: string, blob: Blob): Promise<void> {
    const database = await connection
    const transaction = database.transaction("full", "readwrite", { durability: "strict" })
    await Promise.all([transaction.store.put(blob, imageRef), transaction.done])
  }

  async function createThumbnail(imageRef: string): Promise<Blob | undefined> {
    const fullBlob = await readBlob(imageRef, "full")
    const blob = fullBlob && (await encodeJpegInWorker(fullBlob, THUMBNAIL_DIMENSION))?.blob
    if (!blob) return undefined
    // The stored thumbnail is only a cache, so a failed write does not stop its display.
    await attemptWrite(async () => (await connection).put("thumbnail", blob, imageRef))
    return blob
  }

  async function storeImage(input: ImageInput, rotation?: Rotation): Promise<ImageImportResult> {
    const encoded = await encodeJpegInWorker(await readInput(input), MAX_IMAGE_DIMENSION, rotation)
    if (!encoded) return { kind: "unreadable-image" }
    const { blob, width, height } = encoded
    const imageRef = `${await hashBytes(new Uint8Array(await blob.arrayBuffer()))}.jpg`
    await writeBlob(imageRef, blob)
    return { kind: "ok", imageRef, width, height }
  }

  return {
    readBlob,
    importImage: (input, rotation) => storeImage(input, rotation).catch(classifyWriteError),
    async writeImageBytes(imageRef, bytes) {
      await writeBlob(
        imageRef,
        new Blob([bytes as Uint8Array<ArrayBuffer>], { type: "image/jpeg" }),
      )
      writes.emit(imageRef)
      channel.postMessage(imageRef)
    },
    async readImageBytes(imageRef) {
      const blob = await readBlob(imageRef, "full")
      return blob && new Uint8Array(await blob.arrayBuffer())
    },
    async openImage(imageRef, size) {
      let blob = await readBlob(imageRef, size)
      if (size === "thumbnail") blob ??= await createThumbnail(imageRef)
      if (!blob) return undefined
      const uri = URL.createObjectURL(blob)
      return { uri, release: () => URL.revokeObjectURL(uri) }
    },
    listImageRefs: async () => (await (await connection).getAllKeys("full")) as string[],
    async deleteImage(imageRef) {
      const database = await connection
      await database.delete("thumbnail", imageRef)
      await database.delete("full", imageRef)
    },
    subscribeToWrites: writes.subscribe,
  }
}
