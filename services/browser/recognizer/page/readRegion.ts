import {
  type OutlineMeasures,
  getBoundingBox,
  getBoxCorners,
  mapCorners,
  measureOutline,
} from "@/kitchen/reading/photo/geometry"
import type { RecognizedLine } from "@/kitchen/reading/photo/recognizedPage"
import { FRACTION_STRIP_HEIGHT, RECOGNITION_STRIP_HEIGHT } from "../messages"
import { drawStrip, findCoreBand, getStripTransform } from "./grayStrips"
import type { InferencePool } from "./inferencePool"
import type { LineRegion } from "./lineRegions"

// In line heights.
const RIGHT_MARGIN = 0.75
const MIN_TIGHTENED_LENGTH = 2
const MIN_X_HEIGHT = 0.18
// In x-heights: the room for ascenders above the core band, and for descenders below it.
const ASCENT = 1
const DESCENT = 0.75

/** The detector's outlines are loose around small print, which both models then read badly. */
function tightenOutline(bitmap: ImageBitmap, outline: OutlineMeasures): OutlineMeasures {
  const length = outline.width / outline.height
  if (length < MIN_TIGHTENED_LENGTH) return outline
  const transform = getStripTransform(outline, 0)
  const core = findCoreBand(drawStrip(bitmap, transform, length, FRACTION_STRIP_HEIGHT))
  const xHeight = core.end - core.start
  if (xHeight < MIN_X_HEIGHT) return outline
  const top = Math.max(0, core.start - ASCENT * xHeight)
  const bottom = Math.min(1, core.end + DESCENT * xHeight)

  const center = transform.transformPoint({ x: length / 2, y: (top + bottom) / 2 })
  return { ...outline, center, height: outline.height * (bottom - top) }
}

/** Straightens one region of `bitmap` into a strip and reads it. */
export async function readRegion(
  bitmap: ImageBitmap,
  region: LineRegion,
  pool: InferencePool,
): Promise<RecognizedLine> {
  const looseOutline = measureOutline(region.corners)
  const outline = tightenOutline(bitmap, looseOutline)
  const leftMargin = (region.leftClearance * looseOutline.height) / outline.height
  const textSpan = { start: leftMargin, end: leftMargin + outline.width / outline.height }
  const transform = getStripTransform(outline, leftMargin)
  const length = textSpan.end + RIGHT_MARGIN

  const { span, ...reading } = await pool.readLine({
    recognitionImage: drawStrip(bitmap, transform, length, RECOGNITION_STRIP_HEIGHT),
    fractionImage: drawStrip(bitmap, transform, length, FRACTION_STRIP_HEIGHT),
    textSpan,
  })
  const spanBox = { x: span.start, y: 0, width: span.end - span.start, height: 1 }
  const corners = mapCorners(getBoxCorners(spanBox), (point) => {
    const { x, y } = transform.transformPoint(point)
    return { x: Math.round(x), y: Math.round(y) }
  })
  return { ...reading, corners, box: getBoundingBox(corners) }
}
