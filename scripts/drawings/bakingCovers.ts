import {
  BROWN,
  CREAM,
  DARK_BROWN,
  DARK_GREEN,
  DARK_RED,
  GREEN,
  INK,
  LIGHT_GREEN,
  PAPER,
  PINK,
  RED,
  TAN,
  WHITE,
  YELLOW,
} from "./palette"
import { drawHeart, drawSteam } from "./parts"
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

const cherry = [
  drawLine("M0 -8Q1 -20 10 -24", DARK_GREEN),
  drawShape(traceEllipse(0, 0, 10), RED, 3.6),
  drawDots("-4,-3", PAPER, 3.2),
]

const cake = [
  drawShape("M88 152Q90 170 68 178Q100 190 132 178Q110 170 112 152Z", GREEN),
  drawShape(traceEllipse(100, 141, 82, 19), LIGHT_GREEN),
  ...drawPatternedShape("M38 68V134C50 154 150 154 162 134V68Z", YELLOW, [
    drawLine("M36 110C52 130 148 130 164 110", WHITE, 12),
    drawLine("M36 113C52 133 148 133 164 113", RED, 6.5),
  ]),
  drawShape(
    "M35 68C35 40 165 40 165 68V88C165 98 152 100 150 90C148 84 141 86 140 94C139 110 122 110 121 98C120 90 111 90 110 97C108 106 96 106 94 98C92 90 85 90 84 99C82 112 66 110 66 96C65 86 56 85 54 91C50 100 35 98 35 86Z",
    PINK,
  ),
  drawLine("M48 72Q62 80 82 81", PAPER),
  ...placeShapes(cherry, { x: 66, y: 52, degrees: -16 }),
  ...placeShapes(cherry, { x: 134, y: 53, degrees: 10 }),
  ...placeShapes(cherry, { x: 100, y: 48, scale: 1.15 }),
]

const bread = [
  drawShape("M60 56L136 41C178 36 196 72 175 90L176 134Q176 141 168 143L102 164Z", TAN),
  drawFill("M108 105L173 91L174 139L106 160Z", BROWN),
  drawLine("M106 105L175 90L176 134Q176 141 168 143L102 164", INK, 4.2),
  drawLine("M104 57Q122 62 126 82M126 52Q143 58 146 77M148 49Q163 55 165 72", CREAM, 6),
  drawShape(
    "M28 104C4 90 18 55 64 55C110 55 126 90 104 104L106 156Q106 164 98 164H34Q26 164 26 156Z",
    TAN,
  ),
  drawFill("M37 99C16 88 28 64 64 64C102 64 114 88 95 99L97 155H35Z", CREAM),
  drawDots("48,86 78,80 64,104 50,126 82,122 68,142 88,92", TAN, 4),
  drawDots("128,170 144,163 156,170", BROWN, 5),
]

const pie = [
  ...drawSteam({ x: 100, y: 52, scale: 0.9 }),
  ...drawPatternedShape("M20 118L36 162C60 180 140 180 164 162L180 118Z", GREEN, [
    drawLine(
      "M46 146L52 170M72 152L75 176M100 154V178M128 152L125 176M154 146L148 170",
      DARK_GREEN,
      3,
    ),
  ]),
  drawShape(traceScallopedEllipse([100, 108], [84, 41], 20), TAN),
  ...drawPatternedShape(
    traceEllipse(100, 106, 68, 30),
    RED,
    [
      "M22 98L92 144M52 76L146 138M102 70L178 120",
      "M178 98L108 144M148 76L54 138M98 70L22 120",
    ].flatMap((strips) => drawOutlinedLine(strips, YELLOW, 8.4)),
  ),
]

const chocolateChips = [
  drawDots("-24,-14 -4,2 -22,18 6,26 26,14", DARK_BROWN, 10),
  drawDots("-8,-28 -21,-17 -1,4 23,17", DARK_BROWN, 8),
  drawDots("-34,2 -8,16 12,10 -10,-12 -8,34 18,30", BROWN, 3),
]
const wholeCookie = [
  drawShape(
    "M0 -44C26 -46 45 -24 44 0C46 26 24 45 0 44C-26 46 -45 24 -44 0C-46 -24 -24 -44 0 -44Z",
    TAN,
  ),
  ...chocolateChips,
  drawDots("18,-22 30,-6", DARK_BROWN, 9),
]
const bittenCookie = [
  drawShape(
    "M10 -43Q6 -28 19 -25Q18 -10 32 -12Q36 -2 44 -4C46 26 24 45 0 44C-26 46 -45 24 -44 0C-46 -26 -20 -48 10 -43Z",
    TAN,
  ),
  ...chocolateChips,
]

const cookies = [
  ...placeShapes(wholeCookie, { x: 98, y: 60, degrees: 70, scale: 0.92 }),
  ...placeShapes(wholeCookie, { x: 56, y: 116, degrees: -30, scale: 0.92 }),
  ...placeShapes(bittenCookie, { x: 128, y: 134, degrees: 10, scale: 1.05 }),
  drawDots("168,98 180,110 178,86", BROWN, 5.5),
]

const drink = [
  ...drawSteam({ x: 94, y: 54 }),
  drawShape(traceEllipse(96, 158, 78, 20), GREEN),
  drawShape("M150 86C196 72 198 138 134 138L140 125C176 124 176 92 150 100Z", YELLOW),
  drawShape("M34 80C32 130 54 162 94 162S156 130 154 80Z", YELLOW),
  ...drawPatternedShape(traceEllipse(94, 80, 60, 17), WHITE, [
    drawFill(traceEllipse(94, 86, 54, 14), BROWN),
  ]),
  ...drawHeart({ x: 94, y: 127, scale: 1.7 }),
  drawLine("M47 104Q49 124 59 136", PAPER, 4),
]

const strawberry = [
  drawShape("M0 22C-26 6 -22 -16 0 -14C22 -16 26 6 0 22Z", RED, 3.4),
  drawShape("M0 -8L-13 -11L-7 -16L-9 -23L0 -18L9 -23L7 -16L13 -11Z", GREEN, 2.6),
  drawDots("-9,-2 0,1 9,-2 -5,8 4,9", CREAM, 2.4),
]

const preserves = [
  drawShape(
    "M60 56C58 74 40 76 40 98V160Q40 180 62 180H126Q148 180 148 160V98C148 76 130 74 128 56Z",
    DARK_RED,
  ),
  drawLine("M51 104V150", PINK, 4),
  drawShape(traceRectangle(62, 102, 68, 60, 12), WHITE, 3.4),
  ...placeShapes(strawberry, { x: 96, y: 133, scale: 0.95 }),
  ...drawPatternedShape(
    "M54 52V34C54 20 134 20 134 34V52L156 76Q142 88 128 78Q112 92 95 80Q78 92 62 78Q46 88 32 76Z",
    YELLOW,
    [drawDots("68,36 94,33 120,36 52,71 78,73 110,73 136,71 81,46 107,46", WHITE, 7.5)],
  ),
  drawLine("M53 53Q94 63 135 53C150 26 172 46 135 53C172 48 168 72 135 53", DARK_GREEN, 4.4),
  ...placeShapes(strawberry, { x: 156, y: 164, degrees: 22, scale: 1.05 }),
]

const spoon = [drawShape("M-5 20C-22 10 -18 -24 0 -24C18 -24 22 10 5 20L5 84Q0 90 -5 84Z", TAN)]

const bowl = [
  drawShape("M70 158L66 176Q100 185 134 176L130 158Z", RED),
  ...drawPatternedShape(traceEllipse(100, 88, 78, 20), WHITE, [
    drawFill(traceEllipse(100, 98, 68, 18), CREAM),
  ]),
  ...placeShapes(spoon, { x: 146, y: 48, degrees: 34 }),
  ...drawHeart({ x: 76, y: 44, degrees: -8, scale: 1.2 }),
  ...drawHeart({ x: 102, y: 30, degrees: 18, scale: 0.8 }, GREEN),
  ...drawPatternedShape(
    "M22 88C34 114 166 114 178 88C180 140 148 169 100 169S20 140 22 88Z",
    YELLOW,
    [
      drawLine("M18 112C44 142 156 142 182 112", RED, 19),
      drawDots("38,124 58,131 79,134 100,135 121,134 142,131 162,124", WHITE, 7),
    ],
  ),
]

export const BAKING_COVERS = { cake, bread, pie, cookies, drink, preserves, bowl } satisfies Record<
  string,
  Shape[]
>
