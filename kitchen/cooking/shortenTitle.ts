import { createWordSet } from "../amounts/vocabulary"

const MAX_UNCHANGED_LENGTH = 16
const KEPT_WORD_COUNT = 2
/** Where the name of the dish ends and its description begins. */
const DESCRIPTION_START_PATTERN =
  /\s(?:with|for|recipe|[-–—|]|(?:in|on)(?! the| a\b))(?:\s|$)|\s?[,:(]/i
const LINKING_WORDS = createWordSet("a al alla and au & con de e in la n of on the")

/** The words that name the dish, for a narrow label: "Apple Pie" for "Gran's Deep Apple Pie". */
export function shortenTitle(title: string): string {
  if (title.length <= MAX_UNCHANGED_LENGTH) return title
  const words = title.split(DESCRIPTION_START_PATTERN)[0].split(" ")
  let startIndex = Math.max(0, words.length - KEPT_WORD_COUNT)
  while (startIndex > 0 && LINKING_WORDS.has(words[startIndex].toLowerCase())) startIndex--
  return words.slice(startIndex).join(" ") || title
}
