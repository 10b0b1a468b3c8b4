import pLimit from "p-limit"
import type { RecognitionResult, TextRecognizer } from "@/services/contracts/recognizer"
import { ASSET_NAMES } from "./assetNames"
import type { PageRequest } from "./messages"
import { requestFromWorker } from "../requestFromWorker"

const IDLE_TIMEOUT_MS = 45_000
// Each inference worker holds its own copy of the runtime and the models.
const MAX_WORKER_COUNT = 4

/**
 * Recognises text in a page worker, which shares the work among `workerCount` inference workers of
 * its own. They are loaded on first use and terminated when idle or after a failure.
 */
export function createBrowserRecognizer(
  workerCount = Math.min(navigator.hardwareConcurrency, MAX_WORKER_COUNT),
): TextRecognizer {
  const enqueue = pLimit(1)
  let worker: Worker | undefined
  let idleTimer: ReturnType<typeof setTimeout> | undefined

  function terminateWorker(): void {
    worker?.terminate()
    worker = undefined
  }

  async function recognizeUri(uri: string): Promise<RecognitionResult> {
    clearTimeout(idleTimer)
    const workerUrl = new URL(`vendor/recognizer/${ASSET_NAMES.pageWorker}`, document.baseURI)
    worker ??= new Worker(workerUrl, { type: "module" })
    const request: PageRequest = { uri, workerCount }
    const result = await requestFromWorker<RecognitionResult>(worker, request).catch(
      (): RecognitionResult => ({ kind: "unavailable" }),
    )
    if (result.kind === "ok") idleTimer = setTimeout(terminateWorker, IDLE_TIMEOUT_MS)
    else terminateWorker()
    return result
  }

  return { recognizeImage: ({ uri }) => enqueue(recognizeUri, uri) }
}
