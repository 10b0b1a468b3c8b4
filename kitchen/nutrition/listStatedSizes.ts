import { readAmount } from "../amounts/readAmount"
import type { Measure } from "../amounts/readMeasure"
import { tokenize } from "../amounts/tokenize"
import { getUnitSize } from "../amounts/units"

/** Every weight and volume in the line `raw`, such as the can size in "2 cans beans (400 g)". */
export function listStatedSizes(raw: string): Measure[] {
  const tokens = tokenize(raw)
  return tokens
    .flatMap((token, index) => (token.kind === "number" && readAmount(tokens, index)) || [])
    .map((amount) => amount.itemSize ?? amount)
    .filter(({ unit }) => getUnitSize(unit))
}
