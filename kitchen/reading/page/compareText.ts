import { foldText } from "../../text/foldText"
import { listWords } from "../text/vocabulary"

/** Equal for texts that differ only in case, accents, spacing, numbers or punctuation. */
export function getComparisonKey(text: string): string {
  return foldText(text).replace(/\P{L}+/gu, "")
}

/** The fraction (0 to 1) of `words` that occur in `otherWords`. */
export function measureCoverage(words: string[], otherWords: ReadonlySet<string>): number {
  return words.filter((word) => otherWords.has(word)).length / Math.max(words.length, 1)
}

/** True where at least the fraction `minCoverage` of the words of `otherLines` occur in `lines`. */
export function containsText(lines: string[], otherLines: string[], minCoverage: number): boolean {
  const words = new Set(listWords(lines.join(" ")))
  return measureCoverage(listWords(otherLines.join(" ")), words) >= minCoverage
}
