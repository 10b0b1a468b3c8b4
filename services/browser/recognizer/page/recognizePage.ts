import { measureOutline } from "@/kitchen/reading/photo/geometry"
import { groupIntoBlocks } from "@/kitchen/reading/photo/layout/groupIntoBlocks"
import {
  type Corners,
  type RecognizedPage,
  getMeanConfidence,
} from "@/kitchen/reading/photo/recognizedPage"
import { getMedian, sumBy } from "@/kitchen/reading/photo/sequences"
import type { Rotation } from "@/services/contracts/images"
import { rotateBitmap } from "./canvas"
import { detectOutlines } from "./detectOutlines"
import { fitOutlines } from "./fitOutlines"
import type { InferencePool } from "./inferencePool"
import { buildLineRegions } from "./lineRegions"
import { readRegion } from "./readRegion"

const DETECTION_PIXEL_COUNT = 960 * 704
const MAX_DETECTION_SCALE = 1.5
// Lines lower than this in the detector's input, in pixels, run together or go undetected.
const MIN_DETECTED_LINE_HEIGHT = 14
const SMALL_PRINT_MAGNIFICATION = 1.6
// Upside-down print reads at about 0.3, and upright handwriting at 0.6 to 0.8.
const MIN_UPRIGHT_CONFIDENCE = 0.8
const MIN_CONFIDENCE_GAIN = 0.05

interface RotatedPage {
  page: RecognizedPage
  rotation: Rotation
}

async function findOutlines(bitmap: ImageBitmap, pool: InferencePool): Promise<Corners[]> {
  const pixelCount = bitmap.width * bitmap.height
  const scale = Math.min(MAX_DETECTION_SCALE, Math.sqrt(DETECTION_PIXEL_COUNT / pixelCount))
  const outlines = await detectOutlines(bitmap, scale, pool)
  const lineHeight = getMedian(outlines.map((corners) => measureOutline(corners).height))
  const isSmallPrint = outlines.length > 0 && lineHeight * scale < MIN_DETECTED_LINE_HEIGHT
  return isSmallPrint ? detectOutlines(bitmap, scale * SMALL_PRINT_MAGNIFICATION, pool) : outlines
}

function isSideways(outlines: Corners[]): boolean {
  return sumBy(outlines.map(measureOutline), ({ width, height }) => height - width) > 0
}

async function readPage(
  bitmap: ImageBitmap,
  outlines: Corners[],
  pool: InferencePool,
): Promise<RecognizedPage> {
  // Longest first, so that the workers finish together.
  const regions = buildLineRegions(fitOutlines(bitmap, outlines)).sort(
    (a, b) => measureOutline(b.corners).width - measureOutline(a.corners).width,
  )
  const lines = await Promise.all(regions.map((region) => readRegion(bitmap, region, pool)))
  const blocks = groupIntoBlocks(lines.filter((line) => line !== undefined))
  return { width: bitmap.width, height: bitmap.height, blocks }
}

async function readRotatedPage(
  bitmap: ImageBitmap,
  rotation: Rotation,
  pool: InferencePool,
): Promise<RotatedPage> {
  const rotated = rotateBitmap(bitmap, rotation)
  try {
    return { rotation, page: await readPage(rotated, await findOutlines(rotated, pool), pool) }
  } finally {
    rotated.close()
  }
}

/** The shape of the lines tells whether the page is on its side; confidence, which way up it is. */
export async function recognizePage(
  bitmap: ImageBitmap,
  pool: InferencePool,
): Promise<RotatedPage> {
  const outlines = await findOutlines(bitmap, pool)
  const first: RotatedPage = isSideways(outlines)
    ? await readRotatedPage(bitmap, 90, pool)
    : { rotation: 0, page: await readPage(bitmap, outlines, pool) }
  const firstConfidence = getMeanConfidence(first.page)
  if (outlines.length === 0 || firstConfidence >= MIN_UPRIGHT_CONFIDENCE) return first

  const second = await readRotatedPage(bitmap, first.rotation === 0 ? 180 : 270, pool)
  return getMeanConfidence(second.page) > firstConfidence + MIN_CONFIDENCE_GAIN ? second : first
}
