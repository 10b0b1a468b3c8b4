import { GREEN, INK, LIGHT_GREEN, LIGHT_YELLOW, PAPER, RED, WHITE, YELLOW } from "./palette"
import { drawRecipeCard } from "./parts"
import {
  type Shape,
  drawLine,
  drawShape,
  placeShapes,
  traceEllipse,
  traceRectangle,
  traceScallopedEllipse,
} from "./shapes"

const butterPat = [
  drawShape("M-19 -4L4 -15L22 -3V5L-1 17L-19 4Z", YELLOW, 3.8),
  drawShape("M-19 -4L4 -15L22 -3L-1 8Z", LIGHT_YELLOW, 3),
]

export const LOGO: Shape[] = [
  drawShape(traceScallopedEllipse([100, 138], [83, 39], 18), GREEN),
  drawShape(traceEllipse(100, 136, 71, 29), WHITE, 3),
  ...drawRecipeCard({ x: 76, y: 76, degrees: -10, scale: 1.04 }, LIGHT_GREEN),
  ...drawRecipeCard({ x: 122, y: 62, degrees: 15, scale: 1.08 }),
  drawShape("M42 106L66 85L146 89Q150 90 150 95V124L126 150L46 145Q42 144 42 140Z", YELLOW),
  drawShape("M42 106L66 85L148 90L126 111Z", LIGHT_YELLOW, 3.6),
  drawLine("M126 111V148", INK, 3.6),
  drawLine("M52 116L78 117M52 124H58", PAPER, 3.8),
  ...placeShapes(butterPat, { x: 141, y: 143, degrees: 4 }),
]

/** The logo with fewer, bolder shapes, for small and single-color icons. */
export const SMALL_LOGO: Shape[] = [
  drawShape(traceEllipse(100, 146, 95, 46), GREEN, 8),
  ...placeShapes(
    [
      drawShape(traceRectangle(-68, -42, 136, 100, 9), WHITE, 8),
      drawShape("M-68 -14V-33Q-68 -42 -59 -42H59Q68 -42 68 -33V-14Z", RED, 8),
      drawLine("M-46 8H30", INK, 7),
    ],
    { x: 100, y: 58, degrees: -7 },
  ),
  drawShape(
    "M34 124Q34 117 40 113L62 96L156 88Q166 88 166 98V132Q166 138 162 142L142 160L44 168Q34 168 34 158Z",
    YELLOW,
    8,
  ),
  drawLine("M50 123L134 116L152 102M134 116V148", LIGHT_YELLOW, 7),
]
