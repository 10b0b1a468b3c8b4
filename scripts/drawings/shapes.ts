import { INK } from "./palette"

/** One SVG path on a canvas of 200 by 200 units. Later shapes cover earlier ones. */
export interface Shape {
  path: string
  fill?: string
  stroke: string
  strokeWidth: number
  /** Path data outside which the shape is hidden. */
  clipPath?: string
  transform?: string
}

export type Point = [x: number, y: number]

export interface Placement {
  x: number
  y: number
  degrees?: number
  scale?: number
}

export function drawShape(path: string, fill: string, strokeWidth = 4.4): Shape {
  return { path, fill, stroke: INK, strokeWidth }
}

export function drawFill(path: string, fill: string): Shape {
  return drawShape(path, fill, 0)
}

export function drawLine(path: string, stroke = INK, strokeWidth = 3.2): Shape {
  return { path, stroke, strokeWidth }
}

export function drawOutlinedLine(path: string, color: string, width: number): Shape[] {
  return [drawLine(path, INK, width + 4.6), drawLine(path, color, width)]
}

/** `points` has the syntax of the SVG attribute: "10,20 30,40". */
export function drawDots(points: string, color: string, diameter: number): Shape {
  const segments = points.split(" ").map((point) => `M${point}l0.6 0.4`)
  return drawLine(segments.join(""), color, diameter)
}

/** Draws `pattern` between the shape's fill and its outline, clipped to `path`. */
export function drawPatternedShape(path: string, fill: string, pattern: Shape[]): Shape[] {
  const shape = drawShape(path, fill)
  return [
    drawFill(path, fill),
    ...pattern.map((detail) => ({ ...detail, clipPath: path })),
    { ...shape, fill: undefined },
  ]
}

/** Moves the origin of `shapes` to (`x`, `y`). Strokes scale less than geometry, to stay legible. */
export function placeShapes(shapes: Shape[], { x, y, degrees = 0, scale = 1 }: Placement): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    strokeWidth: shape.strokeWidth / Math.sqrt(scale),
    transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale}) ${shape.transform ?? ""}`,
  }))
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`
}

export function traceRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 5,
): string {
  const [right, bottom] = [x + width, y + height]
  return [
    `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}`,
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}`,
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}`,
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`,
  ].join("")
}

export function traceScallopedEllipse(
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  arcCount: number,
): string {
  const points = Array.from({ length: arcCount + 1 }, (_, index): Point => {
    const angle = (2 * Math.PI * index) / arcCount
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]
  })
  const arcs = points.slice(1).map(([endX, endY], index) => {
    const radius = (0.6 * Math.hypot(endX - points[index][0], endY - points[index][1])).toFixed(1)
    return `A${radius} ${radius} 0 0 1 ${endX.toFixed(1)} ${endY.toFixed(1)}`
  })
  return `M${points[0].join(" ")}${arcs.join("")}Z`
}
