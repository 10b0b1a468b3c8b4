import { getBoundingBox, measureOutline } from "@/kitchen/reading/photo/geometry"
import type { RecognizedLine } from "@/kitchen/reading/photo/recognizedPage"
import { FRACTION_STRIP_HEIGHT, RECOGNITION_STRIP_HEIGHT } from "../messages"
import { drawStrip, getStripTransform, locateInPage } from "./grayStrips"
import type { InferencePool } from "./inferencePool"
import type { LineRegion } from "./lineRegions"

// In line heights.
const RIGHT_MARGIN = 0.75
const MIN_FAINT_LINE_CONFIDENCE = 0.9

/** Straightens one region of `bitmap` and reads it. Returns undefined where it holds no real text. */
export async function readRegion(
  bitmap: ImageBitmap,
  { corners, leftClearance, isFaint }: LineRegion,
  pool: InferencePool,
): Promise<RecognizedLine | undefined> {
  const outline = measureOutline(corners)
  const textSpan = { start: leftClearance, end: leftClearance + outline.width / outline.height }
  const transform = getStripTransform(outline, leftClearance)
  const length = textSpan.end + RIGHT_MARGIN
  const { span, ...reading } = await pool.readLine({
    recognitionImage: drawStrip(bitmap, transform, length, RECOGNITION_STRIP_HEIGHT),
    fractionImage: drawStrip(bitmap, transform, length, FRACTION_STRIP_HEIGHT),
    textSpan,
  })
  if (!reading.text || (isFaint && reading.confidence < MIN_FAINT_LINE_CONFIDENCE)) return undefined

  const textCorners = locateInPage(transform, span, { start: 0, end: 1 })
  return { ...reading, corners: textCorners, box: getBoundingBox(textCorners) }
}
