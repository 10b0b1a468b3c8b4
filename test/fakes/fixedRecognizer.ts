import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import type { RecognitionResult, TextRecognizer } from "@/services/contracts/recognizer"

export type FixedResult = RecognizedPage | RecognitionResult | Promise<RecognitionResult>

/** A recognition that is still running when the test ends. */
export const PENDING_RESULT = new Promise<RecognitionResult>(() => {})

/** Returns `results` in order, whatever the image, and then pages with no blocks. */
export function createFixedRecognizer(results: FixedResult[] = []): TextRecognizer {
  const remainingResults = [...results]
  return {
    async recognizeImage({ width, height }) {
      const result = remainingResults.shift() ?? { width, height, blocks: [] }
      return "blocks" in result ? { kind: "ok", page: result, rotation: 0 } : result
    },
  }
}
