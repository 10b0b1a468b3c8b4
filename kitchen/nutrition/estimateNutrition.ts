import { isHeading } from "../recipe/sections"
import { hasTrait } from "./food"
import { type MatchedLine, matchLine } from "./matchLine"
import { weighLine } from "./weighLine"

/** Every figure is for one serving. */
export interface Nutrition {
  kcalPerServing: number
  proteinG: number
  carbsG: number
  fatG: number
  computedFrom: "table" | "partial"
  /** The lines that were left out because their food or their weight is unknown. */
  unmatchedLines: string[]
}

interface WeighedLine extends MatchedLine {
  grams: number
}

const ACCOMPANIMENT_PATTERN =
  /\b(to (taste|serve|garnish|decorate|grease|dust|top|finish)|as needed|optional|if (desired|liked|you like)|garnish|for (the )?(serving|greasing|dusting|sprinkling|brushing|drizzling|topping|decorat\w+|rolling|pan|tin))\b/i

/** More fat than this, used for frying, is a bath of which most stays in the pan. */
const MAX_SHALLOW_FRYING_GRAMS = 100
/** More fat than this is a bath even where the line does not mention frying. */
const MAX_EATEN_FAT_GRAMS = 600
/** The fat that fried food absorbs, as a share of its weight. */
const ABSORBED_FAT_SHARE = 0.06

function sumValues(lines: readonly WeighedLine[], getValue: (line: WeighedLine) => number): number {
  return lines.reduce((total, line) => total + getValue(line), 0)
}

function isFryingBath({ food, raw, grams }: WeighedLine): boolean {
  if (!hasTrait(food, "frying")) return false
  return grams > (/\bfry/i.test(raw) ? MAX_SHALLOW_FRYING_GRAMS : MAX_EATEN_FAT_GRAMS)
}

function limitFryingFat(lines: readonly WeighedLine[]): WeighedLine[] {
  const friedGrams = sumValues(lines, (line) => (isFryingBath(line) ? 0 : line.grams))
  const absorbedGrams = friedGrams * ABSORBED_FAT_SHARE
  return lines.map((line) =>
    isFryingBath(line) ? { ...line, grams: Math.min(line.grams, absorbedGrams) } : line,
  )
}

/** Whether a line without a known weight can be left out without making the estimate partial. */
function isNegligible(raw: string, line: MatchedLine | undefined): boolean {
  return ACCOMPANIMENT_PATTERN.test(raw) || (line !== undefined && hasTrait(line.food, "seasoning"))
}

/**
 * Estimates one of `servings` servings from the bundled USDA table. Headings are ignored, as are
 * seasonings and accompaniments without an amount. Returns undefined where under half of the other
 * lines match.
 */
export function estimateNutrition(
  rawLines: readonly string[],
  servings: number,
): Nutrition | undefined {
  const weighedLines: WeighedLine[] = []
  const unmatchedLines: string[] = []
  for (const raw of rawLines) {
    if (!raw.trim() || isHeading(raw)) continue
    const line = matchLine(raw)
    const grams = line && weighLine(line)
    if (line && grams !== undefined) weighedLines.push({ ...line, grams })
    else if (!isNegligible(raw, line)) unmatchedLines.push(raw)
  }
  if (!(servings > 0) || weighedLines.length < Math.max(1, unmatchedLines.length)) return undefined

  const eatenLines = limitFryingFat(weighedLines)
  const [kcalPerServing, proteinG, carbsG, fatG] = [0, 1, 2, 3].map((index) =>
    Math.round(
      sumValues(eatenLines, ({ food, grams }) => food.per100g[index] * grams) / 100 / servings,
    ),
  )
  const computedFrom = unmatchedLines.length > 0 ? "partial" : "table"
  return { kcalPerServing, proteinG, carbsG, fatG, computedFrom, unmatchedLines }
}
