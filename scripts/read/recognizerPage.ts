import { createBrowserRecognizer } from "@/services/browser/recognizer/createBrowserRecognizer"
import { JPEG_QUALITY, MAX_IMAGE_DIMENSION } from "@/services/contracts/images"
import type { RecognitionResult } from "@/services/contracts/recognizer"

/** The globals of the page that `runRecognizerSession` opens. */
export interface RecognizerPageGlobals {
  recognizeSelectedFile(): Promise<RecognitionResult>
}

const workerCount = new URLSearchParams(location.search).get("workers")
const recognizer = createBrowserRecognizer(workerCount ? Number(workerCount) : undefined)

async function recognizeSelectedFile(): Promise<RecognitionResult> {
  const file = document.querySelector("input")?.files?.[0]
  const bitmap = file && (await createImageBitmap(file).catch(() => undefined))
  if (!bitmap) return { kind: "failed" }
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(bitmap.width, bitmap.height))
  const width = Math.round(bitmap.width * scale)
  const height = Math.round(bitmap.height * scale)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
  const uri = URL.createObjectURL(blob)
  return recognizer.recognizeImage({ uri, width, height }).finally(() => URL.revokeObjectURL(uri))
}

Object.assign(window, { recognizeSelectedFile } satisfies RecognizerPageGlobals)
