import {
  BROWN,
  CREAM,
  DARK_BROWN,
  DARK_GRAY,
  DARK_GREEN,
  DARK_RED,
  GRAY,
  GREEN,
  INK,
  LIGHT_GREEN,
  ORANGE,
  PAPER,
  PINK,
  RED,
  TAN,
  WHITE,
  YELLOW,
} from "./palette"
import { drawHeart, drawLeaf, drawPlate, drawSteam, drawTomato } from "./parts"
import {
  type Shape,
  drawDots,
  drawFill,
  drawLine,
  drawOutlinedLine,
  drawPatternedShape,
  drawShape,
  placeShapes,
  traceEllipse,
  traceRectangle,
  traceScallopedEllipse,
} from "./shapes"

const soup = [
  ...drawSteam({ x: 88, y: 56 }),
  drawShape("M72 158L68 175Q100 184 132 175L128 158Z", GREEN),
  drawShape("M20 94C20 144 56 168 100 168S180 144 180 94Z", GREEN),
  drawDots("40,126 62,144 80,131 100,152 120,131 138,144 160,126", WHITE, 9),
  drawShape(traceEllipse(100, 94, 80, 26), WHITE),
  drawShape(traceEllipse(100, 96, 67, 18), RED, 2.6),
  drawLine("M92 97C104 100 112 92 96 90C70 88 66 104 96 105Q112 105 120 100", CREAM, 3.4),
  drawDots("54,95 62,102 66,89 146,100", DARK_GREEN, 4.4),
  drawShape("M124 94L160 40Q168 31 175 37Q180 43 173 51L134 97Q128 99 124 94Z", YELLOW, 4),
]

const cucumberSlice = [
  drawShape(traceEllipse(0, 0, 17), GREEN, 3.6),
  drawFill(traceEllipse(0, 0, 12), CREAM),
  drawDots("0,-6 5,-2 3,5 -4,5 -6,-2", GREEN, 3),
]

const salad = [
  ...drawLeaf({ x: 116, y: 84, degrees: 18, scale: 1.75 }),
  drawShape(traceScallopedEllipse([78, 70], [28, 36], 10), LIGHT_GREEN, 4),
  drawLine("M82 100L76 48M79 76L64 62M78 68L90 54", GREEN, 2.8),
  ...drawLeaf({ x: 58, y: 112, degrees: -40, scale: 1.8 }),
  drawShape(traceScallopedEllipse([152, 86], [26, 28], 9), LIGHT_GREEN, 4),
  drawLine("M142 108L160 72M151 90L168 88", GREEN, 2.8),
  ...placeShapes(cucumberSlice, { x: 94, y: 104 }),
  ...drawTomato({ x: 116, y: 82, degrees: 12 }),
  ...drawTomato({ x: 60, y: 102, degrees: -14 }),
  ...placeShapes(cucumberSlice, { x: 132, y: 108 }),
  drawShape("M20 104C50 122 150 122 180 104C178 150 146 176 100 176S22 150 20 104Z", YELLOW),
  drawLine("M42 134q8 14 18 6q9 13 20 4q10 12 20 1q10 11 20 -1q11 9 20 -4q10 8 18 -6", RED, 4.4),
]

const drumstick = [
  drawShape("M30 -5H52C54 -18 72 -12 64 0C72 12 54 18 52 5H30Z", WHITE, 3.8),
  drawShape("M38 -8C20 -10 10 -26 -10 -26C-42 -26 -42 26 -10 26C10 26 20 10 38 8Z", TAN),
  drawLine("M-22 -10Q-14 -19 -2 -16", CREAM, 4),
]

const roast = [
  ...drawSteam({ x: 74, y: 52, scale: 0.8 }),
  ...drawPlate(142, 32, RED),
  ...placeShapes(drumstick, { x: 118, y: 92, degrees: -58, scale: 0.85 }),
  drawShape("M32 126C26 84 58 64 90 66C128 68 156 100 158 128C158 158 36 160 32 126Z", TAN),
  drawLine("M46 102Q52 84 72 79", CREAM, 4.4),
  drawDots("84,84 74,96 90,94", BROWN, 3),
  drawShape("M50 116Q54 138 82 134Q90 128 80 124Q70 124 68 112Q58 106 50 116Z", BROWN, 3.4),
  ...placeShapes(drumstick, { x: 128, y: 114, degrees: -38 }),
  ...drawLeaf({ x: 52, y: 154, degrees: -72, scale: 0.9 }),
  ...drawLeaf({ x: 52, y: 154, degrees: 104, scale: 0.9 }),
  ...drawLeaf({ x: 142, y: 156, degrees: 62, scale: 0.9 }),
  drawShape(traceEllipse(136, 156, 13, 10), YELLOW, 3.4),
  drawShape(traceEllipse(52, 154, 12, 9), YELLOW, 3.4),
]

const lemonSlice = [
  drawShape("M-26 0H26C26 34 -26 34 -26 0Z", YELLOW, 3.8),
  drawLine("M0 4V18M-3 4L-13 13M3 4L13 13", WHITE, 2.6),
]

const fish = [
  drawShape("M142 92Q160 62 188 58Q174 92 188 126Q160 122 142 92Z", RED),
  drawLine("M158 88L174 76M158 97L174 108", DARK_RED, 2.6),
  drawShape("M68 56Q88 26 124 34Q118 48 126 68Z", RED),
  drawShape("M88 128Q100 152 124 148Q118 134 122 118Z", RED),
  ...drawPatternedShape("M12 94C40 38 116 38 154 92C116 146 42 146 12 94Z", LIGHT_GREEN, [
    drawShape("M0 40H48Q78 92 48 146H0Z", YELLOW, 3.6),
    drawLine(
      "M78 64q13 9 0 19q13 9 0 19q13 9 0 19M98 73q13 9 0 19q13 9 0 19M118 82q13 9 0 19",
      DARK_GREEN,
      3,
    ),
  ]),
  drawShape(traceEllipse(41, 85, 7.5), WHITE, 2.8),
  drawDots("40,85", INK, 6.5),
  drawLine("M20 102Q30 108 38 103"),
  ...drawLeaf({ x: 74, y: 162, degrees: 100, scale: 0.9 }),
  ...placeShapes(lemonSlice, { x: 54, y: 148, degrees: 16 }),
]

const NOODLE_PATHS = [
  "M44 132C28 112 52 92 70 98",
  "M156 134C174 114 148 90 128 98",
  "M66 100C42 112 44 146 72 148",
  "M134 100C158 112 156 146 128 148",
  "M62 146C80 160 120 160 138 146",
  "M76 102C52 122 66 144 88 140S98 112 84 116",
  "M124 102C148 120 136 144 114 144S92 118 108 114",
  "M112 112C130 118 124 136 112 132",
  "M88 118C70 132 98 150 82 160S52 152 44 164",
]

const meatball = [
  drawShape(traceEllipse(0, 0, 14), BROWN, 3.6),
  drawDots("-5,-4 5,-1 -1,6", DARK_BROWN, 3),
]

const fork = [
  drawShape("M-13 20Q-13 4 -4 2L-6 -40Q0 -50 6 -40L4 2Q13 4 13 20Z", GRAY, 3.8),
  drawLine("M-13 20V56M-4.5 20V56M4.5 20V56M13 20V56", INK, 3.6),
]

const pasta = [
  ...drawPlate(136, 42, GREEN),
  ...placeShapes(fork, { x: 158, y: 64, degrees: 24 }),
  drawFill(traceEllipse(100, 123, 58, 32), TAN),
  ...NOODLE_PATHS.flatMap((path) => drawOutlinedLine(path, YELLOW, 6)),
  drawShape(traceScallopedEllipse([98, 96], [35, 17], 9), RED, 3.8),
  ...drawLeaf({ x: 96, y: 68, degrees: -44, scale: 0.85 }),
  ...drawLeaf({ x: 96, y: 68, degrees: 28, scale: 0.95 }),
  ...placeShapes(meatball, { x: 97, y: 74 }),
  ...placeShapes(meatball, { x: 72, y: 86, degrees: 50 }),
  ...placeShapes(meatball, { x: 120, y: 89, degrees: 140 }),
]

const breakfast = [
  ...placeShapes([drawShape(traceRectangle(0, -11, 62, 22, 11), RED), drawDots("49,0", PAPER, 7)], {
    x: 136,
    y: 72,
    degrees: -36,
  }),
  drawShape(traceEllipse(86, 110, 71), RED),
  drawShape(traceEllipse(86, 110, 60), DARK_GRAY, 3.2),
  drawShape(
    "M38 98C34 76 56 62 72 66C90 54 114 70 108 90C116 110 96 126 78 122C58 134 34 120 38 98Z",
    WHITE,
    3.4,
  ),
  drawShape(traceEllipse(73, 94, 16), YELLOW, 3.4),
  drawLine("M65 92Q66 86 72 85", PAPER, 3),
  ...placeShapes(
    [
      drawShape("M-38 -10q10 -8 19 0t19 0t19 0t19 0v21q-10 8 -19 0t-19 0t-19 0t-19 0Z", PINK, 3.4),
      drawLine("M-35 -1q8 -6 16 1t19 0t19 0t16 1", RED, 6),
    ],
    { x: 110, y: 134, degrees: -44, scale: 0.95 },
  ),
  ...drawLeaf({ x: 72, y: 154, degrees: -54, scale: 0.7 }, LIGHT_GREEN),
]

const pot = [
  ...drawSteam({ x: 100, y: 42, scale: 0.75 }),
  drawShape(traceRectangle(10, 108, 180, 15, 7), DARK_RED),
  drawShape("M32 96V148Q32 176 62 176H138Q168 176 168 148V96Z", RED),
  drawShape("M92 70L88 58Q100 46 112 58L108 70Z", YELLOW),
  drawShape("M34 94C44 58 156 58 166 94Z", RED),
  drawShape(traceRectangle(25, 90, 150, 12, 6), ORANGE),
  drawLine("M44 116V146Q44 156 50 161M60 82Q70 76 82 75", PAPER, 3.8),
  ...drawLeaf({ x: 88, y: 148, degrees: -68, scale: 0.8 }, LIGHT_GREEN),
  ...drawLeaf({ x: 114, y: 148, degrees: 68, scale: 0.8 }, LIGHT_GREEN),
  ...drawHeart({ x: 101, y: 138, scale: 1.6 }, YELLOW, 2.6),
]

export const MEAL_COVERS = { soup, salad, roast, fish, pasta, breakfast, pot } satisfies Record<
  string,
  Shape[]
>
