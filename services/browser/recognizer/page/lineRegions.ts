import {
  estimateSkew,
  getBoundingBox,
  getBoxCorners,
  getRight,
  isOnSameRow,
  mapCorners,
  measureGap,
  measureOutline,
  mergeBoxes,
  rotatePoint,
  straightenOutline,
} from "@/kitchen/reading/photo/geometry"
import type { Box, Corners, Point } from "@/kitchen/reading/photo/recognizedPage"
import type { FittedOutline } from "./fitOutlines"

// All in line heights.
const MAX_FRAGMENT_WIDTH = 2
const MAX_FRAGMENT_HEIGHT = 1.8
const MIN_COLUMN_WIDTH = 6
const MAX_AMOUNT_GAP = 2.5
const MAX_NEIGHBOR_DISTANCE = 2.5

export interface LineRegion extends FittedOutline {
  /** The space to the left that holds no other detected text, in line heights. */
  leftClearance: number
}

interface Outline {
  corners: Corners
  /** In the straightened page's coordinates. */
  box: Box
}

function isFragment(corners: Corners): boolean {
  const { width, height } = measureOutline(corners)
  return width < MAX_FRAGMENT_WIDTH * height
}

/** Returns the rectangle at angle `skew` that encloses `corners`. */
function alignWithPage(corners: Corners, skew: number): Outline {
  const box = getBoundingBox(corners.map((point) => rotatePoint(point, -skew)))
  return { box, corners: mapCorners(getBoxCorners(box), (point) => rotatePoint(point, skew)) }
}

/** True where `box` ends level with the lines around it, as at the margin of a justified column. */
function endsColumn(box: Box, outlines: Outline[]): boolean {
  return outlines.some(
    (other) =>
      Math.abs(other.box.y - box.y) < MAX_NEIGHBOR_DISTANCE * box.height &&
      Math.abs(getRight(other.box) - getRight(box)) < box.height / 2 &&
      !isOnSameRow(other.box, box) &&
      other.box.width > MIN_COLUMN_WIDTH * box.height,
  )
}

/** Outlines that touch would each be read with a part of the other. */
function shouldJoin(left: Outline & LineRegion, right: Outline, outlines: Outline[]): boolean {
  const maxGap = isFragment(left.corners) ? left.leftClearance : 0
  const [narrower, wider] = [left.box, right.box].sort((a, b) => a.width - b.width)
  return (
    measureGap(left.box, right.box) < maxGap &&
    narrower.height < MAX_FRAGMENT_HEIGHT * wider.height &&
    !endsColumn(left.box, outlines)
  )
}

/** Lengthens the wider outline, at its own angle, to take in the other. */
function joinOutlines(left: Outline, right: Outline): Outline {
  const { box, corners } = left.box.width > right.box.width ? left : right
  const { x, width } = mergeBoxes([left.box, right.box])
  const movePoint = (point: Point, distance: number): Point => {
    const offset = rotatePoint({ x: distance, y: 0 }, measureOutline(corners).angle)
    return { x: point.x + offset.x, y: point.y + offset.y }
  }
  const [topLeft, bottomLeft] = [corners[0], corners[3]].map((point) => movePoint(point, x - box.x))
  const [topRight, bottomRight] = [corners[1], corners[2]].map((point) =>
    movePoint(point, x + width - getRight(box)),
  )
  return { box: { ...box, x, width }, corners: [topLeft, topRight, bottomRight, bottomLeft] }
}

/**
 * Prepares outlines for reading. A fragment, such as an amount in a column of its own, has no
 * reliable angle and reads badly alone, so it is joined to the line that follows it.
 */
export function buildLineRegions(fittedOutlines: FittedOutline[]): LineRegion[] {
  const skew = estimateSkew(fittedOutlines.map(({ corners }) => corners))
  const outlines = fittedOutlines
    .filter(({ isFaint }) => !isFaint)
    .map(({ corners }) =>
      isFragment(corners)
        ? alignWithPage(corners, skew)
        : { corners, box: straightenOutline(corners, skew) },
    )
    .sort((a, b) => a.box.x - b.box.x)

  const regions: (Outline & LineRegion)[] = []
  for (const outline of outlines) {
    const previous = regions.findLast((region) => isOnSameRow(region.box, outline.box))
    if (previous && shouldJoin(previous, outline, outlines)) {
      Object.assign(previous, joinOutlines(previous, outline))
    } else {
      const gap = previous ? measureGap(previous.box, outline.box) : Infinity
      const leftClearance = Math.max(0, Math.min(gap, MAX_AMOUNT_GAP))
      regions.push({ ...outline, leftClearance, isFaint: false })
    }
  }
  const faintOutlines = fittedOutlines.filter(
    ({ isFaint, corners }) => isFaint && !isFragment(corners),
  )
  return [...regions, ...faintOutlines.map((outline) => ({ ...outline, leftClearance: 0 }))]
}
