import type { Box, Point, RecognizedPage } from "../reading/photo/recognizedPage"
import type { Draft } from "../recipe/draft"

/** A rectangle whose coordinates are fractions (0 to 1) of an image's size. */
type Region = Box

/** Grows `region` by `padding` on each side, as far as the image's edges. */
export function padRegion(region: Region, padding: Point): Region {
  const x = Math.max(0, region.x - padding.x)
  const y = Math.max(0, region.y - padding.y)
  const right = Math.min(1, region.x + region.width + padding.x)
  const bottom = Math.min(1, region.y + region.height + padding.y)
  return { x, y, width: right - x, height: bottom - y }
}

/** Returns where `region` lies after its image is turned clockwise. */
function rotateRegion(region: Region, quarterTurns: number): Region {
  if (quarterTurns === 0) return region
  const { x, y, width, height } = region
  return rotateRegion({ x: 1 - y - height, y: x, width: height, height: width }, quarterTurns - 1)
}

/** `quarterTurns` has an entry for each of the draft's pages. */
export function rotateDraftRegions(draft: Draft, quarterTurns: number[]): Draft {
  const ingredientRegions = draft.ingredientRegions?.map(
    (region) => region && { ...region, ...rotateRegion(region, quarterTurns[region.pageIndex]) },
  )
  return { ...draft, ingredientRegions }
}

/** Converts a box of `recognition` to a region of the page's image. */
export function locateBox(box: Box, recognition: RecognizedPage, quarterTurns = 0): Region {
  const region = {
    x: box.x / recognition.width,
    y: box.y / recognition.height,
    width: box.width / recognition.width,
    height: box.height / recognition.height,
  }
  return rotateRegion(region, quarterTurns)
}

export function containsCenter(outer: Region, inner: Region): boolean {
  const offsetX = inner.x + inner.width / 2 - outer.x
  const offsetY = inner.y + inner.height / 2 - outer.y
  return offsetX >= 0 && offsetX <= outer.width && offsetY >= 0 && offsetY <= outer.height
}
