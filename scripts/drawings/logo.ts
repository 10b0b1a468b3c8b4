import { CREAM, GREEN, INK, PAPER, RED, WHITE, YELLOW, DARK_RED } from "./palette"
import { drawRecipeCard } from "./parts"
import { type Shape, drawDots, drawLine, drawShape, placeShapes, traceRectangle } from "./shapes"

export const LOGO: Shape[] = [
  drawShape("M12 132L34 112H166L188 132Z", DARK_RED),
  ...drawRecipeCard({ x: 72, y: 76, degrees: -12, scale: 1.08 }, GREEN),
  ...drawRecipeCard({ x: 124, y: 66, degrees: 13, scale: 1.1 }),
  drawShape("M42 104L58 90H152Q158 90 158 96V136H42Z", YELLOW),
  drawShape("M42 104L58 90H156L140 104Z", CREAM, 3.6),
  drawLine("M140 104V134", INK, 3.6),
  drawLine("M53 114H78", PAPER, 4),
  drawShape("M62 162L58 175H142L138 162Z", RED),
  drawShape("M20 138Q28 167 56 167H144Q172 167 180 138Z", RED),
  drawDots("48,153 74,154 100,154 126,154 152,153", WHITE, 8.5),
  drawShape(traceRectangle(9, 129, 182, 12, 6), WHITE),
]

/** The logo with fewer, bolder shapes, for icons of 96 pixels or less. */
export const SMALL_LOGO: Shape[] = [
  ...placeShapes([drawShape(traceRectangle(-38, -44, 76, 92), GREEN, 11)], {
    x: 70,
    y: 68,
    degrees: -14,
  }),
  ...placeShapes(
    [drawShape(traceRectangle(-40, -44, 80, 92), WHITE, 11), drawLine("M-18 -18H18", RED, 12)],
    { x: 124, y: 62, degrees: 11 },
  ),
  drawShape(traceRectangle(34, 80, 132, 64, 12), YELLOW, 11),
  drawShape("M8 136H192Q184 186 146 186H54Q16 186 8 136Z", RED, 11),
]
