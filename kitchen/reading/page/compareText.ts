import { foldText } from "../../text/foldText"

/** The folded words of `text`, without numbers or punctuation. */
export function listWords(text: string): string[] {
  return foldText(text).match(/\p{L}+/gu) ?? []
}

/** Equal for texts that differ only in case, accents, spacing, numbers or punctuation. */
export function getComparisonKey(text: string): string {
  return listWords(text).join("")
}

/** The fraction (0 to 1) of `words` that occur in `otherWords`. */
export function measureCoverage(words: string[], otherWords: ReadonlySet<string>): number {
  return words.filter((word) => otherWords.has(word)).length / Math.max(words.length, 1)
}
