import type { Box, Corners, Point } from "./recognizedPage"
import { getMedian } from "./sequences"

// In line heights. The angle of a shorter outline is unreliable.
const MIN_SKEW_SAMPLE_WIDTH = 4

export interface OutlineMeasures {
  center: Point
  width: number
  height: number
  /** Clockwise from the horizontal, in radians. */
  angle: number
}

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

export function getRight(box: Box): number {
  return box.x + box.width
}

export function getMiddle(box: Box): number {
  return box.y + box.height / 2
}

export function isOnSameRow(a: Box, b: Box): boolean {
  return Math.abs(getMiddle(a) - getMiddle(b)) < Math.min(a.height, b.height) / 2
}

/** The horizontal distance between two boxes, in line heights. */
export function measureGap(left: Box, right: Box): number {
  return (right.x - getRight(left)) / Math.max(left.height, right.height)
}

export function mapCorners(corners: Corners, mapPoint: (point: Point) => Point): Corners {
  return [mapPoint(corners[0]), mapPoint(corners[1]), mapPoint(corners[2]), mapPoint(corners[3])]
}

/** Rotates clockwise about the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle)
  const sine = Math.sin(angle)
  return { x: x * cosine - y * sine, y: x * sine + y * cosine }
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
}

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

export function measureOutline(corners: Corners): OutlineMeasures {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners
  const left = getMidpoint(topLeft, bottomLeft)
  const right = getMidpoint(topRight, bottomRight)
  return {
    center: getMidpoint(left, right),
    width: getDistance(left, right),
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
    angle: Math.atan2(right.y - left.y, right.x - left.x),
  }
}

/** Returns the tilt of a page from the outlines of its lines: clockwise, in radians. */
export function estimateSkew(outlines: readonly Corners[]): number {
  const samples = outlines
    .map(measureOutline)
    .filter(({ width, height }) => width >= MIN_SKEW_SAMPLE_WIDTH * height)
  return getMedian(samples.map(({ angle }) => angle))
}

/** Returns the box that the outline would have on a page with no `skew`. */
export function straightenOutline(corners: Corners, skew: number): Box {
  const { center, width, height } = measureOutline(corners)
  const { x, y } = rotatePoint(center, -skew)
  return { x: x - width / 2, y: y - height / 2, width, height }
}
