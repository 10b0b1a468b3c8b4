import { readAmount } from "./readAmount"
import { getToken, isAttached, skipBrackets, skipWords, type Token } from "./tokenize"
import {
  ADJECTIVES,
  APPROXIMATION_WORDS,
  ARTICLES,
  createWordSet,
  DASHES,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
} from "./vocabulary"

const CONJUNCTIONS = createWordSet("and or & / ,")
const MODIFIERS: ReadonlySet<string> = new Set([
  ...SIZE_WORDS,
  ...PREPARATION_WORDS,
  ...PREPARATION_ADVERBS,
])
const LEADING_FILLERS: ReadonlySet<string> = new Set([
  ...ARTICLES,
  ...createWordSet(
    "and or of each plus the few some little about approx approximately optional additional more your",
  ),
])
/** Each of these starts a comment on the food: "oil for frying", "butter at room temperature". */
const COMMENT_OPENERS =
  createWordSet(`for to plus such at about approx approximately as if into like
  optional preferably ideally either perhaps divided separated removed dissolved scraped reserved room
  weighing per each that which depending see eg including without you i but give no`)
/** Participles that are part of a name before its noun, and a comment after it. */
const NAMING_PARTICIPLES =
  createWordSet(`blended broken butterflied combined cracked cut deboned filleted flaked flattened
  gutted made mixed pared pitted pounded pressed ripped roasted scalded scaled seasoned segmented
  skinned split stirred stoned tied unwrapped`)
/** Forms that describe a food and cannot name one: "baked", "low-salt", "gluten-free". */
const ADJECTIVE_PATTERN =
  /^(?:low|high|part|whole|reduced|extra)-|(?:[^e]ed|-(?:free|quality|style|cut|old))$/
/** Compounds that give only a size or a preparation: "egg-sized", "well-drained". */
const COMPOUND_MODIFIER_PATTERN = /^well-|-(?:sized?|thin|thick|cooked)$/
/** Shapes that can stand between a measure and its food: "2 cups cubes of stale bread". */
const SHAPE_NOUNS = createWordSet("chunks cubes pieces slices strips")
/** Foods that are sold prepared, so the participle stays in the name. */
const PREPARED_FOOD_PATTERN =
  /^(?:minced (?:beef|lamb|pork|turkey|chicken|veal|meat)|crushed (?:red|tomatoes|pineapple|chillies|ice)|shredded (?:coconut|suet|wheat)|toasted sesame|mashed potato(?:es)?|boiled ham)$/
const COMMENT_ALTERNATIVES = createWordSet(
  "more less to as so use substitute enough just bit little take any your similar homemade",
)
const NAME_SYMBOLS = "&/%'’\"“”‘®™.#"
const MAX_NAME_TOKEN_COUNT = 40

function isModifier(key: string): boolean {
  return MODIFIERS.has(key) || COMPOUND_MODIFIER_PATTERN.test(key)
}

function canBeNoun({ kind, key }: Token): boolean {
  if (kind !== "word" || ADJECTIVES.has(key) || CONJUNCTIONS.has(key) || key === "but") return false
  return !ADJECTIVE_PATTERN.test(key)
}

/** True where the comma at `index` separates foods, as in "cod, pollock or haddock". */
function isListComma(tokens: readonly Token[], index: number): boolean {
  for (let offset = 1; offset <= 5; offset++) {
    const { kind, key } = getToken(tokens, index + offset)
    if (key === "or" || (key === "and" && offset > 1 && tokens[index + offset - 1].key === ","))
      return true

    const isComment =
      MODIFIERS.has(key) || COMMENT_OPENERS.has(key) || ADJECTIVES.has(key) || key.endsWith("ed")
    if (isComment || (kind !== "word" && key !== ",")) break
  }
  return false
}

/** True for the last comma of "peas, beans, and corn", given that an earlier one started a list. */
function isSerialComma(tokens: readonly Token[], index: number): boolean {
  return tokens[index].key === "," && getToken(tokens, index + 1).key === "and"
}

function isPreparedFood(tokens: readonly Token[], index: number): boolean {
  return PREPARED_FOOD_PATTERN.test(`${tokens[index].key} ${getToken(tokens, index + 1).key}`)
}

function isLeadingFiller(tokens: readonly Token[], index: number): boolean {
  const { key } = tokens[index]
  if (SHAPE_NOUNS.has(key)) return getToken(tokens, index + 1).kind === "word"
  return (LEADING_FILLERS.has(key) || isModifier(key)) && !isPreparedFood(tokens, index)
}

function skipToName(tokens: readonly Token[], startIndex: number): number {
  let index = startIndex
  while (index < Math.min(tokens.length, startIndex + MAX_NAME_TOKEN_COUNT)) {
    const { kind } = tokens[index]
    if (kind === "number") {
      const amount = readAmount(tokens, index)
      if (!amount || /^(?:%|year)/.test(tokens[amount.endIndex - 1].key)) break
      index = amount.endIndex
    } else if (kind === "symbol") index = Math.max(index + 1, skipBrackets(tokens, index))
    else if (isLeadingFiller(tokens, index)) index++
    else break
  }
  return index
}

/** True where the token at `index` ends a name that has a noun already. */
function endsName(tokens: readonly Token[], index: number): boolean {
  const { kind, key } = tokens[index]
  if (kind === "number")
    return getToken(tokens, index + 1).key !== "%" && readAmount(tokens, index) !== undefined
  if (kind === "symbol") {
    if (key === ",") return !isListComma(tokens, index)
    return DASHES.has(key)
      ? !(isAttached(tokens, index) && isAttached(tokens, index + 1))
      : !NAME_SYMBOLS.includes(key)
  }
  if (key === "or")
    return COMMENT_ALTERNATIVES.has(getToken(tokens, skipWords(tokens, index + 1, ARTICLES)).key)
  if (key === "in" || key === "with" || key === "from")
    return getToken(tokens, skipWords(tokens, index + 1, APPROXIMATION_WORDS)).kind === "number"
  if (CONJUNCTIONS.has(tokens[index - 1].key) && key.endsWith("ed")) return false
  if (COMMENT_OPENERS.has(key)) return true
  if (!MODIFIERS.has(key) && !NAMING_PARTICIPLES.has(key)) return false
  // A participle inside a name comes before a noun: "Italian peeled tomatoes".
  const next = getToken(tokens, skipWords(tokens, index + 1, MODIFIERS))
  return (
    next.kind !== "word" ||
    COMMENT_OPENERS.has(next.key) ||
    /^(?:and|or|in|on|up|from|with|then|until|fine|overnight|.*wise|.*ways|.*ly)$/.test(next.key)
  )
}

/** True for brackets that hold only another food, as in "linguine (or spaghetti)". */
function isBracketedAlternative(innerTokens: readonly Token[]): boolean {
  return (
    innerTokens[0]?.key === "or" &&
    innerTokens.length <= 4 &&
    !ADJECTIVES.has(innerTokens[innerTokens.length - 1].key) &&
    innerTokens.every(
      ({ kind, key }) =>
        kind === "word" &&
        !COMMENT_ALTERNATIVES.has(key) &&
        !COMMENT_OPENERS.has(key) &&
        !MODIFIERS.has(key),
    )
  )
}

/** The tokens of the food's name, from `startIndex`, without sizes, preparation and comments. */
export function readName(tokens: readonly Token[], startIndex: number): Token[] {
  const nameTokens: Token[] = []
  let hasNoun = false
  let isList = false
  let index = skipToName(tokens, startIndex)
  const endIndex = Math.min(tokens.length, index + MAX_NAME_TOKEN_COUNT)
  while (index < endIndex) {
    const token = tokens[index]
    const bracketsEndIndex = skipBrackets(tokens, index)
    if (bracketsEndIndex > index) {
      const innerTokens = tokens.slice(index + 1, bracketsEndIndex - 1)
      if (isBracketedAlternative(innerTokens)) nameTokens.push(...innerTokens)
      index = bracketsEndIndex
      continue
    }
    if (hasNoun && endsName(tokens, index) && !(isList && isSerialComma(tokens, index))) break
    isList ||= hasNoun && token.key === ","
    if (!isModifier(token.key) || isPreparedFood(tokens, index)) {
      nameTokens.push(token)
      hasNoun ||= canBeNoun(token)
    } else if (nameTokens.at(-1)?.key === ",") nameTokens.pop()
    index++
  }
  while (
    nameTokens.length > 0 &&
    /^(?:and|or|an?|[&/,.])$/.test(nameTokens[nameTokens.length - 1].key)
  )
    nameTokens.pop()
  return nameTokens
}

/** The text of `nameTokens`, with one space wherever the line has a gap between two of them. */
export function joinName(nameTokens: readonly Token[]): string {
  let name = ""
  nameTokens.forEach((token, index) => {
    name +=
      index === 0 || token.key === "," || isAttached(nameTokens, index)
        ? token.text
        : ` ${token.text}`
  })
  return name
}
