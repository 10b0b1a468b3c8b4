import {
  estimateSkew,
  getBoundingBox,
  getBoxCorners,
  getRight,
  isOnSameRow,
  mapCorners,
  measureOutline,
  rotatePoint,
  straightenOutline,
} from "@/kitchen/reading/photo/geometry"
import type { Box, Corners } from "@/kitchen/reading/photo/recognizedPage"

// All in line heights.
const MAX_FRAGMENT_WIDTH = 2
const MAX_AMOUNT_GAP = 2.5

export interface LineRegion {
  corners: Corners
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

/** Returns the rectangle at angle `skew` that encloses all of `outlines`. */
function encloseOutlines(outlines: Corners[], skew: number): Outline {
  const box = getBoundingBox(outlines.flat().map((point) => rotatePoint(point, -skew)))
  return { box, corners: mapCorners(getBoxCorners(box), (point) => rotatePoint(point, skew)) }
}

function measureGap(left: Outline | undefined, right: Outline): number {
  return left ? (right.box.x - getRight(left.box)) / right.box.height : Infinity
}

/**
 * Prepares detected outlines for reading. A fragment, such as an amount in a column of its own, has
 * no reliable angle and reads badly alone, so it is joined to the line that follows it.
 */
export function buildLineRegions(detectedOutlines: Corners[]): LineRegion[] {
  const skew = estimateSkew(detectedOutlines)
  const outlines = detectedOutlines
    .map((corners) =>
      isFragment(corners)
        ? encloseOutlines([corners], skew)
        : { corners, box: straightenOutline(corners, skew) },
    )
    .sort((a, b) => a.box.x - b.box.x)

  const regions: (Outline & LineRegion)[] = []
  for (const outline of outlines) {
    const previous = regions.findLast((region) => isOnSameRow(region.box, outline.box))
    const gap = measureGap(previous, outline)
    const followsFragment =
      previous &&
      isFragment(previous.corners) &&
      previous.box.height < 1.5 * outline.box.height &&
      gap < Math.min(MAX_AMOUNT_GAP, previous.leftClearance)
    if (followsFragment) {
      Object.assign(previous, encloseOutlines([previous.corners, outline.corners], skew))
    } else {
      regions.push({ ...outline, leftClearance: gap })
    }
  }
  return regions.map(({ corners, leftClearance }) => ({
    corners,
    leftClearance: Math.max(0, Math.min(leftClearance, MAX_AMOUNT_GAP)),
  }))
}
