import { readScannedPages } from "@/kitchen/reading/photo/readScannedPages"
import type { Draft } from "@/kitchen/recipe/draft"
import { runRecognizerSession } from "./recognizerSession"

/** Returns the drafts of each image file. A file that fails is reported on stderr and has none. */
export async function readPhotos(filePaths: string[]): Promise<Draft[][]> {
  if (filePaths.length === 0) return []
  return runRecognizerSession(async (recognizeFile) => {
    const draftsByFile: Draft[][] = []
    for (const filePath of filePaths) {
      const result = await recognizeFile(filePath)
      if (result.kind === "unavailable") throw new Error("The text recogniser failed to load")
      if (result.kind === "failed") console.error(`${filePath}: could not be read as an image`)
      draftsByFile.push(result.kind === "ok" ? readScannedPages([result.page]) : [])
    }
    return draftsByFile
  })
}
