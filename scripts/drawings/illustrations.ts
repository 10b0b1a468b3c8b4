import { LOGO } from "./logo"
import {
  BLUE,
  BROWN,
  CREAM,
  DARK_BROWN,
  DARK_GREEN,
  DARK_GRAY,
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
import { drawHeart, drawLeaf, drawRecipeCard, drawTomato } from "./parts"
import {
  type Shape,
  drawDots,
  drawFill,
  drawLine,
  drawPatternedShape,
  drawShape,
  placeShapes,
  traceEllipse,
  traceRectangle,
  traceScallopedEllipse,
} from "./shapes"

const recipeBox = [
  drawShape("M58 84L64 28Q65 22 72 22H172Q179 22 178 29L172 84Z", RED),
  drawShape("M70 82L75 35H165L160 82Z", CREAM, 2.8),
  drawShape("M26 106L58 84H172L144 106Z", DARK_BROWN),
  drawShape("M144 106L172 84V150L144 176Z", TAN),
  drawShape("M26 106H144V176H32Q26 176 26 170Z", YELLOW),
  drawShape(traceRectangle(56, 124, 58, 32), WHITE, 3.4),
  drawLine("M66 142q4 -10 7 -2t7 -1t7 0t7 0t9 0", DARK_GRAY, 2.6),
  ...drawLeaf({ x: 110, y: 66, degrees: -68, scale: 0.65 }),
  ...drawLeaf({ x: 126, y: 66, degrees: 72, scale: 0.65 }),
  ...drawHeart({ x: 118, y: 58, scale: 1.2 }),
]

const search = [
  ...placeShapes(
    [
      drawShape(traceRectangle(-6, -7, 26, 14, 2), GRAY),
      drawShape(traceRectangle(14, -13, 64, 26, 12), RED),
      drawLine("M28 -4H60", PAPER),
    ],
    { x: 120, y: 122, degrees: 50 },
  ),
  drawShape(traceEllipse(84, 78, 60), YELLOW),
  drawShape(traceEllipse(84, 78, 46), BLUE, 3.6),
  drawLine("M50 72Q53 50 74 44", WHITE, 5.5),
  ...drawTomato({ x: 87, y: 84, degrees: 12, scale: 1.25 }),
]

/** The origin is the center of the jar's base. */
function drawJar(height: number, lidColor: string, contents: Shape[]): Shape[] {
  return [
    ...drawPatternedShape(traceRectangle(-25, -height, 50, height, 13), BLUE, contents),
    drawShape(traceRectangle(-20, -height - 13, 40, 13, 4), lidColor, 4),
  ]
}

const jamJar = drawJar(58, YELLOW, [
  drawFill("M-26 -46H26V0H-26Z", RED),
  drawShape(traceRectangle(-14, -35, 28, 21, 4), WHITE, 2.6),
  drawLine("M-7 -24q3 -6 5 -1t5 0t4 0", DARK_GRAY, 2.2),
])

const pastaJar = drawJar(96, GREEN, [
  drawFill("M-26 -78H26V0H-26Z", YELLOW),
  drawLine(
    "M-15 -66q10 -4 9 7M6 -68q11 0 8 10M-14 -46q0 11 10 8M6 -40q2 -10 11 -6M-15 -16q0 -10 10 -8M5 -22q2 11 11 6",
    BROWN,
    3.4,
  ),
])

const oliveJar = drawJar(
  72,
  RED,
  [
    [-9, -53],
    [10, -46],
    [-10, -34],
    [10, -28],
    [-10, -14],
    [9, -11],
  ].map(([x, y]) => drawShape(traceEllipse(x, y, 11, 9), GREEN, 2.6)),
)

const pantry = [
  drawShape("M38 150V178Q56 172 60 150ZM162 150V178Q144 172 140 150Z", BROWN),
  ...placeShapes(jamJar, { x: 44, y: 138 }),
  ...placeShapes(pastaJar, { x: 100, y: 138 }),
  ...placeShapes(oliveJar, { x: 156, y: 138 }),
  drawShape(traceRectangle(12, 138, 176, 15), TAN),
]

const basket = [
  drawShape("M36 108C30 -6 170 -6 164 108H152C156 10 44 10 48 108Z", BROWN),
  ...placeShapes(
    [
      drawShape(traceRectangle(-14, -48, 28, 96, 14), YELLOW),
      drawLine("M-6 -28L6 -34M-6 -12L6 -18M-6 4L6 -2", BROWN),
    ],
    { x: 58, y: 84, degrees: -20 },
  ),
  drawShape(traceScallopedEllipse([134, 88], [26, 28], 9), LIGHT_GREEN, 4),
  drawLine("M130 112L138 72M134 94L148 86", GREEN, 2.8),
  ...drawTomato({ x: 96, y: 93, scale: 1.2 }),
  ...drawPatternedShape("M28 114L42 168Q45 178 58 178H142Q155 178 158 168L172 114Z", TAN, [
    drawLine(
      "M28 139H172M28 158H172M54 116L63 178M84 116L87 178M116 116L113 178M146 116L137 178",
      BROWN,
      3.6,
    ),
  ]),
  drawShape(traceRectangle(20, 106, 160, 15, 7), TAN),
  ...drawPatternedShape("M100 106H160L134 150Z", RED, [
    drawDots("118,114 142,114 131,126 134,141", WHITE, 6),
  ]),
]

const whisk = [
  ...placeShapes(
    [
      drawFill("M0 22C-70 -60 -30 -92 0 -92S70 -60 0 22Z", CREAM),
      drawLine(
        "M0 22C-70 -60 -30 -92 0 -92S70 -60 0 22C-40 -60 -18 -92 0 -92S40 -60 0 22V-92",
        INK,
        4,
      ),
      drawShape(traceRectangle(-11, 26, 22, 66, 11), RED),
      drawShape(traceRectangle(-11, 14, 22, 16, 3), YELLOW),
      drawLine("M-3 42V70", PAPER),
    ],
    { x: 96, y: 104, degrees: 42 },
  ),
  drawLine(
    "M66 52Q70 36 82 26M50 48Q54 34 62 24M148 126Q164 122 174 110M152 142Q166 138 176 130",
    GREEN,
    4.4,
  ),
]

const camera = [
  drawShape(traceRectangle(32, 48, 24, 16, 4), YELLOW),
  drawShape("M68 62L78 38H122L132 62Z", CREAM),
  ...drawPatternedShape(traceRectangle(18, 58, 164, 106, 16), RED, [
    drawShape("M10 50H190V86H10Z", CREAM, 3.4),
  ]),
  drawShape(traceRectangle(148, 66, 22, 13, 3), YELLOW, 3),
  drawShape(traceEllipse(100, 113, 40), YELLOW),
  drawShape(traceEllipse(100, 113, 27), BLUE, 4),
  drawDots("100,113", INK, 25),
  drawDots("93,106", WHITE, 8),
]

const cards = [
  ...drawRecipeCard({ x: 92, y: 72, degrees: -8, scale: 1.45 }, GREEN),
  ...drawRecipeCard({ x: 110, y: 100, degrees: 16, scale: 1.45 }, YELLOW),
  ...drawRecipeCard({ x: 94, y: 128, degrees: 4, scale: 1.5 }),
]

/** The origin is the tag's hole. */
function drawTag(color: string): Shape[] {
  return [
    drawShape("M-12 -14H12L28 10V98Q28 104 22 104H-22Q-28 104 -28 98V10Z", color),
    drawShape(traceEllipse(0, 2, 5.5), WHITE, 3),
    drawLine("M-14 74H14M-14 87H6", INK, 3),
  ]
}

const tags = [
  ...placeShapes(drawTag(GREEN), { x: 80, y: 62, degrees: 30, scale: 0.95 }),
  ...placeShapes(drawTag(YELLOW), { x: 122, y: 66, degrees: -24, scale: 0.95 }),
  ...placeShapes(drawTag(RED), { x: 100, y: 76, degrees: 4 }),
  ...drawHeart({ x: 97, y: 118, degrees: 4, scale: 1.4 }, WHITE, 2.6),
  drawLine("M79 63L102 36L123 67M100 77L102 36C66 34 80 4 102 36C126 6 138 38 102 36", BROWN, 3.8),
]

const envelope = [
  drawShape("M24 88L100 26L176 88V166H24Z", TAN),
  ...drawRecipeCard({ x: 100, y: 84, degrees: 5, scale: 1.35 }, GREEN),
  drawShape("M24 88L100 136L176 88V166Q176 174 168 174H32Q24 174 24 166Z", YELLOW),
  drawLine("M28 170L82 126M172 170L118 126", INK, 3.4),
  ...drawHeart({ x: 100, y: 138, scale: 1.7 }, RED, 2.8),
]

const jug = [
  drawShape("M-30 -26C-72 -34 -72 32 -34 28V16C-56 18 -56 -18 -30 -14Z", RED),
  ...drawPatternedShape("M-30 -46H42L28 -26C46 6 44 46 24 46H-24C-44 46 -44 4 -28 -26Z", RED, [
    drawDots("-14,-26 12,-28 0,-6 -24,4 24,2 -10,26 16,26", WHITE, 10),
  ]),
]

const spill = [
  drawShape(
    "M52 152C48 136 84 136 102 138C122 128 176 130 180 148C194 164 160 176 138 172C118 184 84 180 78 170C52 174 38 162 52 152Z",
    WHITE,
  ),
  drawFill("M130 74Q158 92 156 148H136Q138 122 122 108Z", WHITE),
  drawLine("M130 74Q158 92 156 146M136 146Q138 122 122 108", INK, 4),
  drawLine("M120 152Q146 164 168 150M72 154Q84 160 100 158M146 112Q148 126 146 140", BLUE, 4.4),
  ...placeShapes(jug, { x: 82, y: 78, degrees: 104 }),
  drawShape("M170 120Q172 104 184 104Q192 114 170 120Z", BLUE, 3),
  drawShape(traceEllipse(28, 164, 10, 6), WHITE, 3.4),
]

const flower = [
  drawShape(traceScallopedEllipse([0, 0], [12, 12], 6), WHITE, 3.2),
  drawDots("0,0", ORANGE, 9),
]

const heart = [
  drawShape("M100 168C-22 92 36 -10 100 56C164 -10 222 92 100 168Z", RED, 5),
  drawLine("M42 76Q42 52 62 48", PINK, 6.5),
  drawLine("M100 174Q62 172 36 146M100 174Q138 172 164 146", DARK_GREEN, 4),
  ...drawLeaf({ x: 42, y: 152, degrees: -40 }),
  ...drawLeaf({ x: 158, y: 152, degrees: 40 }),
  ...drawLeaf({ x: 72, y: 170, degrees: -98, scale: 0.85 }, LIGHT_GREEN),
  ...drawLeaf({ x: 128, y: 170, degrees: 98, scale: 0.85 }, LIGHT_GREEN),
  ...placeShapes(flower, { x: 100, y: 168, scale: 1.2 }),
]

export const ILLUSTRATIONS = {
  butterdish: LOGO,
  recipeBox,
  search,
  pantry,
  basket,
  whisk,
  camera,
  cards,
  tags,
  envelope,
  spill,
  heart,
} satisfies Record<string, Shape[]>
