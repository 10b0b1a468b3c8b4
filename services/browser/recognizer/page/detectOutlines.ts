import * as ort from "onnxruntime-web/wasm"
import {
  DetectionService,
  type OrtInferenceSession,
  type OrtModule,
  normalizeInputToRgb,
} from "paddleocr"
import { getBoxCorners, mapCorners } from "@/kitchen/reading/photo/geometry"
import type { Corners } from "@/kitchen/reading/photo/recognizedPage"
import type { FloatTensor } from "../messages"
import { createContext } from "./canvas"
import type { InferencePool } from "./inferencePool"

// The detection model's input sides are multiples of its stride.
const STRIDE = 32
const MIN_BOX_SCORE = 0.5

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / STRIDE)) * STRIDE
}

function sliceRows({ data, dims }: FloatTensor, startRow: number, endRow: number): FloatTensor {
  const [, channelCount, height, width] = dims
  const channelLength = (endRow - startRow) * width
  const slice = new Float32Array(channelCount * channelLength)
  for (let channel = 0; channel < channelCount; channel++) {
    const offset = (channel * height + startRow) * width
    slice.set(data.subarray(offset, offset + channelLength), channel * channelLength)
  }
  return { data: slice, dims: [1, channelCount, endRow - startRow, width] }
}

/** Runs the model on two overlapping halves in parallel and joins their probability maps. */
async function detectInHalves(image: FloatTensor, pool: InferencePool): Promise<FloatTensor> {
  const [, , height, width] = image.dims
  const middleRow = height / 2
  const [upperMap, lowerMap] = await Promise.all([
    pool.detectText(sliceRows(image, 0, middleRow + STRIDE)),
    pool.detectText(sliceRows(image, middleRow - STRIDE, height)),
  ])
  const data = new Float32Array(height * width)
  data.set(upperMap)
  data.set(lowerMap.subarray(STRIDE * width), middleRow * width)
  return { data, dims: [1, 1, height, width] }
}

/** Detects the lines of text in a copy of `bitmap` resized by `scale`. Outlines are in its own pixels. */
export async function detectOutlines(
  bitmap: ImageBitmap,
  scale: number,
  pool: InferencePool,
): Promise<Corners[]> {
  const width = roundToStride(bitmap.width * scale)
  const height = 2 * roundToStride((bitmap.height * scale) / 2)
  const context = createContext(width, height)
  context.drawImage(bitmap, 0, 0, width, height)
  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer)

  const session: OrtInferenceSession = {
    inputNames: ["image"],
    outputNames: ["map"],
    run: async ({ image }) => ({ map: await detectInHalves(image as FloatTensor, pool) }),
  }
  const detector = new DetectionService(ort as OrtModule, session, {
    inputShape: [3, height, width],
    boxScoreThreshold: MIN_BOX_SCORE,
  })
  const boxes = await detector.run(normalizeInputToRgb({ width, height, data }))
  return boxes.map((box) =>
    mapCorners(box.points ?? getBoxCorners(box), ({ x, y }) => ({
      x: (x * bitmap.width) / width,
      y: (y * bitmap.height) / height,
    })),
  )
}
