import { CUP_ML } from "./food"
import type { MatchedLine } from "./matchLine"

/** A cup of "chopped walnuts" is measured after chopping, and one of "walnuts, chopped" before. */
export function getCupGrams({
  food: { portions },
  leadingTokens,
}: MatchedLine): number | undefined {
  return leadingTokens.map((token) => portions[`cup ${token}`]).find(Boolean) ?? portions.cup
}

export function weighVolume(line: MatchedLine, ml: number): number | undefined {
  const cupGrams = getCupGrams(line)
  return cupGrams && (ml / CUP_ML) * cupGrams
}
