import { inflectWord } from "../amounts/inflect"
import { foldText } from "../text/foldText"
import { SYNONYMS } from "./foodWords"

const MAX_WORD_LENGTH = 30
/** One spelling for each food that has several, and one word for each kind of pepper. */
const CANONICAL_SPELLINGS: [RegExp, string][] = [
  [/\bbreadcrumb/g, "bread crumb"],
  [/\bcorn starch/g, "cornstarch"],
  [/\b(?:green|spring) onion/g, "scallion onion"],
  [/\b(salt(?:,? and| ?[,&/]) ?|(?:black|white|ground|cracked) )pepper\b/g, "$1peppercorn"],
  [/\b(?:icing|powder|confectioner'?s?'?) sugar/g, "powdered sugar"],
  [/\bsugars\b/g, "sugar, brown sugar"],
  [/\b(?:crushed red pepper(?: flakes?)?|(?:red )?pepper flakes?)\b/g, "chili flake"],
  [/\bthe roast\b(?! (?:potato|veg))/g, "the meat"],
  [/\bghee\b/g, "clarified butter"],
  [/\bpeppers\b/g, "capsicum"],
  [/\bbell pepper\b/g, "bell capsicum"],
]

/** The folded, singular words of `text`, with its punctuation marks as words of their own. */
export function listWords(text: string): string[] {
  const foldedText = CANONICAL_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    foldText(text),
  )
  return (foldedText.match(/[a-z\u0370-\u1fff]+|[.,;:()/&!]/g) ?? []).map((word) => {
    const singular =
      word.endsWith("s") && word.length <= MAX_WORD_LENGTH ? inflectWord(word, false) : word
    return SYNONYMS.get(singular) ?? singular
  })
}
