import type { OutgoingFile } from "../../contracts/sharing"

/** Each chunk moves into the browser's blob storage as it arrives, and so leaves the heap. */
export async function writeOutgoingFile(file: OutgoingFile): Promise<File> {
  const parts: Blob[] = []
  await file.writeContent(async (chunk) => {
    parts.push(new Blob([chunk as BlobPart]))
  })
  return new File(parts, file.name, { type: file.mimeType })
}
