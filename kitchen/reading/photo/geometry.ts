import type { Box, Corners, Point } from "./recognizedPage"

export function getBoundingBox(points: readonly Point[]): Box {
  const xs = points.map((point) => point.x)
  const ys = points.map((point) => point.y)
  const x = Math.min(...xs)
  const y = Math.min(...ys)
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }
}

export function getBoxCorners({ x, y, width, height }: Box): Corners {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return getBoundingBox(boxes.flatMap(getBoxCorners))
}
