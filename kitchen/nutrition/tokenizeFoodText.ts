import { createWordSet } from "../amounts/vocabulary"
import { foldText } from "../text/foldText"

const MAX_TEXT_LENGTH = 500
const TOKEN_PATTERN =
  /(?:low|reduced|half|non)[- ]fat|fat[- ]free|\b[0125]%|[a-z\u0370-\u1fff\u3040-\ud7ff]+|[,;:()&*]|\/(?= ?[a-z])/g

/** Inverts `variantsByToken`, to look a token up by any of its variants. */
export function createTokenMap(
  variantsByToken: Record<string, string[]>,
): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(variantsByToken).flatMap(([token, variants]) =>
      variants.map((variant) => [variant, token] as const),
    ),
  )
}

// Variant spellings, and the plurals that `stemWord` does not reduce.
const CANONICAL_TOKENS = createTokenMap({
  and: ["&"],
  or: ["/"],
  light: ["low fat", "reduced fat", "half fat", "lowfat", "lite", "1%", "2%"],
  lean: ["5%"],
  nonfat: ["non fat", "fat free", "0%"],
  chili: ["chilli", "chilly", "chile", "chily"],
  canned: ["tinned"],
  dried: ["dry"],
  yogurt: ["yoghurt", "yoghourt"],
  coloring: ["colouring"],
  flavoring: ["flavouring"],
  extract: ["essence"],
  leaf: ["leave"],
  loaf: ["loave"],
  half: ["halve"],
  fillet: ["filet"],
})

/** The same key for a noun's singular and plural. It need not be a word: "cookie" gives "cooky". */
function stemWord(word: string): string {
  return word
    .replace(/(o|ch|sh|ss|x)es$/, "$1")
    .replace(/([^s])s$/, "$1")
    .replace(/ie$/, "y")
}

const tokensByWord = new Map<string, string>()

function getToken(word: string): string {
  let token = tokensByWord.get(word)
  if (token === undefined) {
    const stem = stemWord(word.replace("-", " "))
    token = CANONICAL_TOKENS.get(stem) ?? stem
    tokensByWord.set(word, token)
  }
  return token
}

/** Splits `text` into word stems and clause punctuation, for comparison only. */
export function tokenizeFoodText(text: string): string[] {
  const foldedText = foldText(text.slice(0, MAX_TEXT_LENGTH)).replace(/'/g, "")
  return foldedText.match(TOKEN_PATTERN)?.map(getToken) ?? []
}

/** Equal for spellings of one text that differ in case, accents or plural endings. */
export function getFoodTextKey(text: string): string {
  return tokenizeFoodText(text).join(" ")
}

/** The tokens of the whitespace-separated `words`. */
export function createTokenSet(words: string): ReadonlySet<string> {
  return new Set([...createWordSet(words)].map(getToken))
}
