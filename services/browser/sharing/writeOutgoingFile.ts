import type { ImageStore } from "../../contracts/images"
import type { OutgoingFile } from "../../contracts/sharing"

/** A shorter chunk stays on the heap, since each blob costs a message to the browser process. */
const MIN_BLOB_LENGTH = 64 * 1024

/** The blob is a reference to the stored file, so it takes no memory. */
async function openImageBlob(images: ImageStore, imageRef: string): Promise<Blob | undefined> {
  const handle = await images.openImage(imageRef, "full")
  if (!handle) return undefined
  return fetch(handle.uri)
    .then((response) => response.blob())
    .finally(handle.release)
}

export async function writeOutgoingFile(images: ImageStore, file: OutgoingFile): Promise<File> {
  const parts: BlobPart[] = []
  await file.writeContent(async (chunk, imageRef) => {
    const part = chunk as BlobPart
    const storedBlob = imageRef ? await openImageBlob(images, imageRef) : undefined
    parts.push(storedBlob ?? (chunk.length < MIN_BLOB_LENGTH ? part : new Blob([part])))
  })
  return new File(parts, file.name, { type: file.mimeType })
}
