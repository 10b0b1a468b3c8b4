import pLimit from "p-limit"
import { ASSET_NAMES } from "../assetNames"
import type { InferenceApi, InferenceRequest } from "../messages"
import { requestFromWorker } from "../../requestFromWorker"

export type InferencePool = Omit<InferenceApi, "loadModels">

async function startWorker(): Promise<Worker> {
  const url = new URL(ASSET_NAMES.inferenceWorker, self.location.href)
  const worker = new Worker(url, { type: "module" })
  const request: InferenceRequest = { method: "loadModels", input: undefined }
  await requestFromWorker(worker, request)
  return worker
}

/**
 * Starts workers that each run single-threaded WebAssembly. WebAssembly threads would need the COOP
 * and COEP headers, which break the sign-in popup and which a static host may not send.
 */
export async function startInferencePool(workerCount: number): Promise<InferencePool> {
  const idleWorkers = await Promise.all(Array.from({ length: workerCount }, startWorker))
  const enqueue = pLimit(workerCount)

  function runOnIdleWorker<Response>(request: InferenceRequest): Promise<Response> {
    return enqueue(() => {
      const [worker] = idleWorkers.splice(0, 1)
      return requestFromWorker<Response>(worker, request).finally(() => idleWorkers.push(worker))
    })
  }

  return {
    detectText: (input) => runOnIdleWorker({ method: "detectText", input }),
    readLine: (input) => runOnIdleWorker({ method: "readLine", input }),
  }
}
