import { sumBy } from "@/kitchen/reading/photo/sequences"
import type { FloatTensor, Span } from "../messages"

// Index 0 is every other character. Keep in step with CLASSES in scripts/fraction-model/strips.py.
const FRACTION_MODEL_CLASSES = " ½¼¾⅓⅔⅛⅜⅝⅞0123456789/"
const COLUMNS_PER_LINE_HEIGHT = 8
const MIN_COLUMN_PROBABILITY = 0.5

export interface Numeral extends Span {
  text: string
  confidence: number
}

/** What the fraction model sees in a strip.  */
export interface Numerals {
  fractions: Numeral[]
  digits: Numeral[]
}

/** Finds the runs of columns that show one of `candidates`, and the likeliest candidate of each. */
function findNumerals(
  output: FloatTensor,
  candidates: string[],
  minColumnCount: number,
): Numeral[] {
  const columnCount = output.dims[2]
  const getProbability = (text: string, column: number): number =>
    output.data[FRACTION_MODEL_CLASSES.indexOf(text) * columnCount + column]

  const getTotalProbability = (column: number): number =>
    sumBy(candidates, (text) => getProbability(text, column))

  const runs: number[][] = [[]]
  for (let column = 0; column < columnCount; column++) {
    if (getTotalProbability(column) > MIN_COLUMN_PROBABILITY) runs[runs.length - 1].push(column)
    else runs.push([])
  }
  return runs
    .filter((columns) => columns.length >= minColumnCount)
    .map((columns) => {
      const sums = candidates.map((text) =>
        sumBy(columns, (column) => getProbability(text, column)),
      )
      const bestSum = Math.max(...sums)
      return {
        text: candidates[sums.indexOf(bestSum)],
        confidence:
          (bestSum / sumBy(sums, (sum) => sum)) * Math.max(...columns.map(getTotalProbability)),
        start: columns[0] / COLUMNS_PER_LINE_HEIGHT,
        end: (columns[0] + columns.length) / COLUMNS_PER_LINE_HEIGHT,
      }
    })
}

export function decodeNumerals(output: FloatTensor): Numerals {
  return {
    fractions: findNumerals(output, [..."½¼¾⅓⅔⅛⅜⅝⅞"], 2),
    digits: [..."0123456789"].flatMap((digit) => findNumerals(output, [digit], 1)),
  }
}
