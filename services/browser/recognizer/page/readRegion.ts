import {
  getBoundingBox,
  getBoxCorners,
  mapCorners,
  measureOutline,
} from "@/kitchen/reading/photo/geometry"
import type { RecognizedLine } from "@/kitchen/reading/photo/recognizedPage"
import { FRACTION_STRIP_HEIGHT, type GrayImage, RECOGNITION_STRIP_HEIGHT } from "../messages"
import { createContext } from "./canvas"
import type { InferencePool } from "./inferencePool"
import type { LineRegion } from "./lineRegions"

// In line heights.
const RIGHT_MARGIN = 0.75
const OPAQUE_ALPHA = 255

/** Pixels beyond the edge of the photo are transparent, and take the mean value of the others. */
function convertToGray({ width, height, data }: ImageData): GrayImage {
  const pixels = new Uint8Array(width * height)
  const transparentIndexes: number[] = []
  let sum = 0
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += 4) {
    if (data[offset + 3] === OPAQUE_ALPHA) {
      pixels[index] = 0.3 * data[offset] + 0.59 * data[offset + 1] + 0.11 * data[offset + 2]
      sum += pixels[index]
    } else {
      transparentIndexes.push(index)
    }
  }
  const mean = sum / (pixels.length - transparentIndexes.length)
  for (const index of transparentIndexes) pixels[index] = mean
  return { width, height, pixels }
}

/** Straightens one region of `bitmap` into a strip and reads it. */
export async function readRegion(
  bitmap: ImageBitmap,
  region: LineRegion,
  pool: InferencePool,
): Promise<RecognizedLine> {
  const { center, width, height, angle } = measureOutline(region.corners)
  const textSpan = { start: region.leftClearance, end: region.leftClearance + width / height }
  const stripToPage = new DOMMatrix()
    .translate(center.x, center.y)
    .rotate((angle * 180) / Math.PI)
    .scale(height)
    .translate(-(textSpan.start + textSpan.end) / 2, -0.5)

  function drawStrip(stripHeight: number): GrayImage {
    const stripWidth = Math.ceil((textSpan.end + RIGHT_MARGIN) * stripHeight)
    const context = createContext(stripWidth, stripHeight)
    context.setTransform(new DOMMatrix().scale(stripHeight).multiply(stripToPage.inverse()))
    context.drawImage(bitmap, 0, 0)
    return convertToGray(context.getImageData(0, 0, stripWidth, stripHeight))
  }

  const { span, ...reading } = await pool.readLine({
    recognitionImage: drawStrip(RECOGNITION_STRIP_HEIGHT),
    fractionImage: drawStrip(FRACTION_STRIP_HEIGHT),
    textSpan,
  })
  const stripCorners = getBoxCorners({
    x: span.start,
    y: 0,
    width: span.end - span.start,
    height: 1,
  })
  const corners = mapCorners(stripCorners, (point) => {
    const { x, y } = stripToPage.transformPoint(point)
    return { x: Math.round(x), y: Math.round(y) }
  })
  return { ...reading, corners, box: getBoundingBox(corners) }
}
