import { encodeJpeg } from "@/services/browser/images/encodeJpeg"
import { createBrowserRecognizer } from "@/services/browser/recognizer/createBrowserRecognizer"
import { MAX_IMAGE_DIMENSION } from "@/services/contracts/images"
import type { RecognitionResult } from "@/services/contracts/recognizer"

/** The globals of the page that `runRecognizerSession` opens. */
export interface RecognizerPageGlobals {
  recognizeSelectedFile(): Promise<RecognitionResult>
}

const workerCount = new URLSearchParams(location.search).get("workers")
const recognizer = createBrowserRecognizer(workerCount ? Number(workerCount) : undefined)

async function recognizeSelectedFile(): Promise<RecognitionResult> {
  const file = document.querySelector("input")?.files?.[0]
  const jpeg = file && (await encodeJpeg(file, MAX_IMAGE_DIMENSION).catch(() => undefined))
  if (!jpeg) return { kind: "failed" }
  const { blob, width, height } = jpeg
  const uri = URL.createObjectURL(blob)
  return recognizer.recognizeImage({ uri, width, height }).finally(() => URL.revokeObjectURL(uri))
}

Object.assign(window, { recognizeSelectedFile } satisfies RecognizerPageGlobals)
