import { measureOutline } from "@/kitchen/reading/photo/geometry"
import type { Corners } from "@/kitchen/reading/photo/recognizedPage"
import { getQuantile, splitBefore } from "@/kitchen/reading/photo/sequences"
import { measureContrasts } from "../measureContrasts"
import type { GrayImage, Span } from "../messages"
import { drawStrip, getStripTransform, locateInPage } from "./grayStrips"

const STRIP_HEIGHT = 32
// In line heights.
const MIN_FITTED_LENGTH = 2
const MIN_X_HEIGHT = 0.18
const MAX_WORD_GAP = 1
const PADDING = 0.15
// In x-heights: the room for ascenders above the core band, and for descenders below it.
const ASCENT = 1
const DESCENT = 0.75
// Print on the back of thin paper shows through with less than this share of the front's contrast.
const MIN_INK_CONTRAST = 0.33

export interface FittedOutline {
  corners: Corners
  /** True for show-through, but also for print in a pale colour. */
  isFaint: boolean
}

function findInkSpans(contrasts: number[], minContrast: number): Span[] {
  const inkColumns = contrasts.flatMap((contrast, x) =>
    contrast >= minContrast ? x / STRIP_HEIGHT : [],
  )
  return splitBefore(inkColumns, (x, run) => x - run[run.length - 1] > MAX_WORD_GAP).map((run) => ({
    start: run[0] - PADDING,
    end: run[run.length - 1] + PADDING,
  }))
}

/** Finds the rows of the text from its core band, where vertical strokes are densest. */
function findTextRows({ width, height, pixels }: GrayImage): Span {
  const energies = Array.from({ length: height }, (_, y) => {
    let energy = 0
    for (let index = y * width + 2; index < (y + 1) * width; index++) {
      energy += (pixels[index] - pixels[index - 2]) ** 2
    }
    return energy
  })
  const threshold = 0.4 * Math.max(...energies)
  const coreTop = energies.findIndex((energy) => energy >= threshold) / height
  const baseline = (energies.findLastIndex((energy) => energy >= threshold) + 1) / height
  const xHeight = baseline - coreTop
  if (xHeight < MIN_X_HEIGHT || width < MIN_FITTED_LENGTH * height) return { start: 0, end: 1 }
  return {
    start: Math.max(0, coreTop - ASCENT * xHeight),
    end: Math.min(1, baseline + DESCENT * xHeight),
  }
}

function fitOutline(bitmap: ImageBitmap, corners: Corners): { parts: Corners[]; contrast: number } {
  const outline = measureOutline(corners)
  const transform = getStripTransform(outline, 0)
  const strip = drawStrip(bitmap, transform, outline.width / outline.height, STRIP_HEIGHT)
  const contrasts = measureContrasts(strip)
  const contrast = getQuantile(contrasts, 0.9)
  const rows = findTextRows(strip)
  const spans = findInkSpans(contrasts, MIN_INK_CONTRAST * contrast)
  return { contrast, parts: spans.map((span) => locateInPage(transform, span, rows)) }
}

/**
 * Fits the detector's outlines to their ink. They are loose around small print, which both models
 * then read badly, and they can run on through show-through or into the next column.
 */
export function fitOutlines(bitmap: ImageBitmap, outlines: Corners[]): FittedOutline[] {
  const fits = outlines.map((corners) => fitOutline(bitmap, corners))
  const pageContrast = getQuantile(
    fits.map(({ contrast }) => contrast),
    0.8,
  )
  return fits.flatMap(({ parts, contrast }) =>
    parts.map((corners) => ({ corners, isFaint: contrast < MIN_INK_CONTRAST * pageContrast })),
  )
}
