import { type OutlineMeasures, getBoxCorners, mapCorners } from "@/kitchen/reading/photo/geometry"
import type { Corners } from "@/kitchen/reading/photo/recognizedPage"
import type { GrayImage, Span } from "../messages"
import { createContext } from "./canvas"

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

/** Maps line heights, from the top of `outline` and `leftMargin` before its start, to page pixels. */
export function getStripTransform(outline: OutlineMeasures, leftMargin: number): DOMMatrix {
  const { center, width, height, angle } = outline
  return new DOMMatrix()
    .translate(center.x, center.y)
    .rotate((angle * 180) / Math.PI)
    .scale(height)
    .translate(-leftMargin - width / height / 2, -0.5)
}

/** Draws the first `length` line heights of the strip that `transform` locates, `height` pixels high. */
export function drawStrip(
  bitmap: ImageBitmap,
  transform: DOMMatrix,
  length: number,
  height: number,
): GrayImage {
  const width = Math.ceil(length * height)
  const context = createContext(width, height)
  context.setTransform(new DOMMatrix().scale(height).multiply(transform.inverse()))
  context.drawImage(bitmap, 0, 0)
  return convertToGray(context.getImageData(0, 0, width, height))
}

/** Returns the outline, in page pixels, of a part of the strip that `transform` locates. */
export function locateInPage(transform: DOMMatrix, columns: Span, rows: Span): Corners {
  const box = {
    x: columns.start,
    y: rows.start,
    width: columns.end - columns.start,
    height: rows.end - rows.start,
  }
  return mapCorners(getBoxCorners(box), (point) => {
    const { x, y } = transform.transformPoint(point)
    return { x: Math.round(x), y: Math.round(y) }
  })
}
