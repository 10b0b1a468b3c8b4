import { BLUE, DARK_GREEN, GREEN, PAPER, RED, TAN, WHITE, DARK_GRAY } from "./palette"
import {
  type Placement,
  type Shape,
  drawLine,
  drawPatternedShape,
  drawShape,
  drawFill,
  placeShapes,
  traceEllipse,
  traceRectangle,
} from "./shapes"

const HEART_PATH = "M0 11C-20 -2 -10 -17 0 -6C10 -17 20 -2 0 11Z"

export function drawHeart(placement: Placement, color = RED, strokeWidth = 0): Shape[] {
  return placeShapes([drawShape(HEART_PATH, color, strokeWidth)], placement)
}

/** The origin is the base of the leaf, which points up. */
export function drawLeaf(placement: Placement, color = GREEN): Shape[] {
  return placeShapes(
    [
      drawShape("M0 0C-16 -8 -13 -26 0 -36C13 -26 16 -8 0 0Z", color, 3.2),
      drawLine("M0 -3V-23", DARK_GREEN, 2),
    ],
    placement,
  )
}

export function drawTomato(placement: Placement): Shape[] {
  return placeShapes(
    [
      drawShape(traceEllipse(0, 0, 19, 17), RED, 3.8),
      drawLine("M-8 -13L0 -10L8 -14M-5 -5L0 -10L6 -6M0 -10L1 -20", DARK_GREEN),
      drawLine("M-12 -2Q-13 4 -9 8", PAPER, 2.6),
    ],
    placement,
  )
}

/** The origin is the bottom of the middle line. */
export function drawSteam(placement: Placement): Shape[] {
  const curve = "c-11 -11 10 -18 0 -31"
  return placeShapes([drawLine(`M-24 3${curve}M0 -2${curve}M24 3${curve}`, TAN, 4.4)], placement)
}

export function drawRecipeCard(placement: Placement, headerColor = RED): Shape[] {
  return placeShapes(
    [
      ...drawPatternedShape(traceRectangle(-42, -32, 84, 64), WHITE, [
        drawFill("M-44 -34H44V-16H-44Z", headerColor),
      ]),
      drawLine("M-30 -4H8M-30 7H4M-30 18H12", DARK_GRAY, 2.8),
      ...drawHeart({ x: 25, y: 4, scale: 0.8 }),
    ],
    placement,
  )
}

export function drawPlate(y: number, radiusY: number, rimColor = BLUE): Shape[] {
  return [
    drawShape(traceEllipse(100, y, 88, radiusY), rimColor),
    drawFill(traceEllipse(100, y - 1, 72, radiusY - 10), WHITE),
  ]
}
