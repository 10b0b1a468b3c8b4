import type { Box, Point } from "../reading/photo/recognizedPage"

/** A rectangle whose coordinates are fractions (0 to 1) of an image's size. */
export type Region = Box

/** Grows `region` by `padding` on each side, as far as the image's edges. */
export function padRegion(region: Region, padding: Point): Region {
  const x = Math.max(0, region.x - padding.x)
  const y = Math.max(0, region.y - padding.y)
  const right = Math.min(1, region.x + region.width + padding.x)
  const bottom = Math.min(1, region.y + region.height + padding.y)
  return { x, y, width: right - x, height: bottom - y }
}
