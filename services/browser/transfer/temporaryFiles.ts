import type { TemporaryFiles } from "../../contracts/transfer"
import { openBrowserFile } from "./openBrowserFile"

/** Each chunk moves into the browser's blob storage, which pages to disk. */
export const temporaryFiles: TemporaryFiles = {
  createFile() {
    let parts: Blob[] = []
    return {
      appendChunk: (chunk) => void parts.push(new Blob([chunk as BlobPart])),
      openSource: () => openBrowserFile(new File(parts, "")),
      release() {
        parts = []
      },
    }
  },
}
