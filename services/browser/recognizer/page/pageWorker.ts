import type { RecognitionResult } from "@/services/contracts/recognizer"
import type { PageRequest } from "../messages"
import { type InferencePool, startInferencePool } from "./inferencePool"
import { recognizePage } from "./recognizePage"

let pool: InferencePool | undefined

async function handleRequest({ uri, workerCount }: PageRequest): Promise<RecognitionResult> {
  try {
    pool ??= await startInferencePool(workerCount)
  } catch {
    return { kind: "unavailable" }
  }
  try {
    const response = await fetch(uri)
    const bitmap = await createImageBitmap(await response.blob())
    return { kind: "ok", ...(await recognizePage(bitmap, pool).finally(() => bitmap.close())) }
  } catch {
    return { kind: "failed" }
  }
}

self.onmessage = async (event: MessageEvent<PageRequest>) => {
  self.postMessage(await handleRequest(event.data))
}
