import type { OutgoingFile } from "../../contracts/sharing"
import type { BrowserImageStore } from "../images/imageStore"

/** A shorter chunk stays on the heap, since each blob costs a message to the browser process. */
const MIN_BLOB_LENGTH = 64 * 1024

/** The result refers to stored images on disk, so its size in memory is that of its other chunks. */
export async function writeOutgoingFile(
  images: BrowserImageStore,
  file: OutgoingFile,
): Promise<File> {
  const parts: BlobPart[] = []
  await file.writeContent(async (chunk, imageRef) => {
    const part = chunk as BlobPart
    const storedBlob = imageRef ? await images.readBlob(imageRef, "full") : undefined
    parts.push(storedBlob ?? (chunk.length < MIN_BLOB_LENGTH ? part : new Blob([part])))
  })
  return new File(parts, file.name, { type: file.mimeType })
}
