import {
  getBoundingBox,
  getBoxCorners,
  mapCorners,
  rotatePoint,
} from "@/kitchen/reading/photo/geometry"
import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"

const CHARACTER_WIDTH = 10
const LINE_HEIGHT = 20
const LINE_PITCH = 24
const MARGIN = 200

interface TypesetOptions {
  /** "phone" gives no confidences, like the phones' recogniser. */
  confidence?: number | "phone"
  tiltDegrees?: number
  leftMargin?: number
}

/** Builds a recognised page from monospaced text. Two or more spaces separate boxes. */
export function typesetPage(text: string, options: TypesetOptions = {}): RecognizedPage {
  const { confidence = 0.98, tiltDegrees = 0, leftMargin = MARGIN } = options
  const rows = text.replace(/^\n/, "").split("\n")
  const indent = Math.min(...rows.filter((row) => row.trim()).map((row) => row.search(/\S/)))
  const blocks = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match) => {
      const upright = getBoxCorners({
        x: leftMargin + (match.index - indent) * CHARACTER_WIDTH,
        y: MARGIN + rowIndex * LINE_PITCH,
        width: match[0].length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
      })
      const corners = mapCorners(upright, (point) =>
        rotatePoint(point, (tiltDegrees * Math.PI) / 180),
      )
      const box = getBoundingBox(corners)
      return {
        box,
        lines: [{ text: match[0], box, corners, ...(confidence !== "phone" && { confidence }) }],
      }
    }),
  )
  return { width: 2000, height: 2000, blocks }
}
