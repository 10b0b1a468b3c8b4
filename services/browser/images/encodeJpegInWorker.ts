import pLimit from "p-limit"
import type { Rotation } from "../../contracts/images"
import { requestFromWorker } from "../requestFromWorker"
import type { EncodedJpeg } from "./encodeJpeg"

export const JPEG_WORKER_PATH = "vendor/jpeg-worker.js"
const MAX_WORKER_COUNT = 3

export type JpegRequest = [source: Blob | Uint8Array, maxDimension: number, rotation?: Rotation]

const enqueue = pLimit(MAX_WORKER_COUNT)
const idleWorkers: Worker[] = []

/** Resolves to null where the source is not an image. Rejects where the worker fails to load. */
export function encodeJpegInWorker(...request: JpegRequest): Promise<EncodedJpeg | null> {
  return enqueue(async () => {
    const worker = idleWorkers.pop() ?? new Worker(JPEG_WORKER_PATH)
    const result = await requestFromWorker<EncodedJpeg | null>(worker, request)
    idleWorkers.push(worker)
    return result
  })
}
