const GLYPH = "[¼-¾⅐-⅞]"
const SLASH = "[/⁄∕]"
// Ratios such as "80/20" and "16/20" are not fractions, so both terms are limited.
const FRACTION =
  `(?:${GLYPH}|[¹²³⁵⁷]${SLASH}[₂₃₄₈2348]` +
  `|(?:1[135]${SLASH}16|[1-9] ?${SLASH} ?(?:1[026]|32|[2-9]))(?!\\d|${GLYPH}|\\.\\d))`
const MIXED_NUMBER = `\\d{1,3}(?: and | ?[&+] ?|-|\\s{1,3}|(?!\\d))${FRACTION}`
// "11/2" is "1 1/2" that lost its space.
const UNSPACED_MIXED_NUMBER = `[1-9](?:1${SLASH}[2348]|2${SLASH}3|3${SLASH}4)(?!\\d)`
const THOUSANDS = "[1-9]\\d{0,2}(?:,\\d{3}){1,2}(?!\\d)"

/** Regular expression source for a number in digits: "2", "1.5", "1,5", "1,200", "1 1/2" or "1½". */
export const NUMBER_SOURCE = `(?:${MIXED_NUMBER}|${FRACTION}|${UNSPACED_MIXED_NUMBER}|${THOUSANDS}|\\d{1,9}(?:[.,]\\d{1,20}(?!${SLASH}\\d\\b))?|\\.\\d{1,20})`

const ONES = "one two three four five six seven eight nine".split(" ")
const TEENS =
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ")
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ")
const CARDINALS = new Map([
  ...[...ONES, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
])
const DENOMINATORS = new Map(
  Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 }),
)

const CARDINAL_WORDS = `(?:(?:${TENS.join("|")})(?:[- ](?:${ONES.join("|")}))?|${[...TEENS, ...ONES].join("|")})`
const FRACTION_WORDS = `(?:(?:an?|one)[- ](?:${[...DENOMINATORS.keys()].join("|")})|two[- ]thirds?|three[- ](?:quarter|fourth)s?)`

/** Regular expression source for a number in words: "two", "three-quarters" or "1 and a half". */
export const NUMBER_WORDS_SOURCE = `(?:(?:${CARDINAL_WORDS}|\\d{1,2})[- ]and[- ]${FRACTION_WORDS}|${FRACTION_WORDS}|${CARDINAL_WORDS}|half|quarter)`

const THOUSANDS_PATTERN = new RegExp(`^${THOUSANDS}$`)
const UNSPACED_MIXED_NUMBER_PATTERN = new RegExp(`^${UNSPACED_MIXED_NUMBER}$`)

function parseFraction(text: string): number {
  const spacedText = UNSPACED_MIXED_NUMBER_PATTERN.test(text)
    ? `${text[0]} ${text.slice(1)}`
    : text.replace(/[¼-¾⅐-⅞¹²³⁵⁷]/, " $&")
  const terms = spacedText.normalize("NFKD").match(/\d+/g) ?? []
  const [denominator, numerator, whole = 0] = terms.map(Number).reverse()
  return whole + numerator / denominator
}

/** The value of `text`, which matches `NUMBER_SOURCE`. */
export function parseNumber(text: string): number {
  const plainValue = Number(text)
  if (!Number.isNaN(plainValue)) return plainValue
  if (!text.includes(",")) return parseFraction(text)
  return Number(text.replace(/,/g, THOUSANDS_PATTERN.test(text) ? "" : "."))
}

/** The value of the lower-case `text`, which matches `NUMBER_WORDS_SOURCE`. */
export function parseNumberWords(text: string): number {
  let total = 0
  for (const term of text.split(/[- ]and[- ]/)) {
    let value = 0
    for (const word of term.split(/[- ]/)) {
      const denominator = DENOMINATORS.get(word.replace(/s$/, ""))
      if (denominator) value = (value || 1) / denominator
      else value += CARDINALS.get(word) ?? (Number(word) || 0)
    }
    total += value
  }
  return total
}
