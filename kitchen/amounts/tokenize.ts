import { NUMBER_SOURCE, NUMBER_WORDS_SOURCE, parseNumber, parseNumberWords } from "./numbers"

export interface Token {
  kind: "number" | "word" | "symbol" | "boundary"
  text: string
  /** `text` in lower case. */
  key: string
  /** The offsets of `text` in the tokenized string. */
  start: number
  end: number
  /** The value of a number token, and 0 for other kinds. */
  value: number
}

const LETTER = "[a-zÀ-ÖØ-öø-\\u02d9\\u0300-\\u1fff\\u3040-\\ud7ff]"
// Each is one word, though it holds a space or starts like a number.
const COMPOUND_WORDS = [
  "fl(?:uid)?\\.?[ -]?(?:ozs?|ounces?)",
  "half[ -]?(?:and|&|'?n'?)[ -]?half",
  "(?:five|seven|[57])[ -]spice",
  "(?:seven|7)[ -]?up",
  "1000 island",
  "bone in",
  "skin on",
  "0{2,3}",
].join("|")
const WORD = `x(?=[\\d ])|${LETTER}+(?:['’-]${LETTER}+){0,8}`
const TOKEN_PATTERN = new RegExp(
  `(?:(${COMPOUND_WORDS})|(${NUMBER_WORDS_SOURCE}))(?!${LETTER})|(${WORD})|(${NUMBER_SOURCE})|[^\\s\\u200b]`,
  "gi",
)
const BOUNDARY: Token = { kind: "boundary", text: "", key: "", start: -1, end: -1, value: 0 }

/** Splits `source` into numbers (in digits or words), words and single symbols, in linear time. */
export function tokenize(source: string): Token[] {
  const tokens: Token[] = []
  for (let match = TOKEN_PATTERN.exec(source); match; match = TOKEN_PATTERN.exec(source)) {
    const { 0: text, 1: compoundWord, 2: numberWords, 3: word, 4: digits, index: start } = match
    const key = text.toLowerCase()
    const token: Token = { kind: "number", text, key, start, end: start + text.length, value: 0 }
    if (digits) token.value = parseNumber(key)
    else if (numberWords) token.value = parseNumberWords(key)
    else token.kind = word || compoundWord ? "word" : "symbol"
    tokens.push(token)
  }
  return tokens
}

/** The token at `index`, or an empty boundary token where `index` is out of range. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return index >= 0 && index < tokens.length ? tokens[index] : BOUNDARY
}

/** True where no space separates the token at `index` from the one before it. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1].end === tokens[index].start
}

const MAX_BRACKET_TOKEN_COUNT = 60

/** The index after the brackets that open at `index`, or `index` where none open or close. */
export function skipBrackets(tokens: readonly Token[], index: number): number {
  let depth = 0
  for (let offset = 0; offset < MAX_BRACKET_TOKEN_COUNT; offset++) {
    const { key } = getToken(tokens, index + offset)
    if (key === "(" || key === "[") depth++
    else if (depth === 0) break
    else if ((key === ")" || key === "]") && --depth === 0) return index + offset + 1
  }
  return index
}

const MAX_SKIPPED_WORD_COUNT = 6

/** The index of the first token from `index` whose key is not in `keys`, moving by `step`. */
export function skipWords(
  tokens: readonly Token[],
  index: number,
  keys: ReadonlySet<string>,
  step: 1 | -1 = 1,
): number {
  let count = 0
  while (count < MAX_SKIPPED_WORD_COUNT && keys.has(getToken(tokens, index + count * step).key))
    count++
  return index + count * step
}
