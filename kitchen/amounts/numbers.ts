const GLYPH = "[¼-¾⅐-⅞]"
const FRACTION = `(?:${GLYPH}|\\d{1,2} ?[/⁄∕] ?(?:1[026]|32|[2-68])(?![\\d¼-¾⅐-⅞]|\\.\\d))`

/** Regular expression source for a number in digits: "2", "1.5", "1,5", "1,200", "1 1/2" or "1½". */
export const NUMBER_SOURCE =
  `(?:\\d{1,3}(?: and | ?& ?|[-\\s]{0,2}(?=${GLYPH})|-|\\s{1,2})${FRACTION}|${FRACTION}` +
  `|[1-9]\\d{0,2}(?:,\\d{3}){1,2}(?!\\d)|\\d{1,7}(?:[.,]\\d{1,20})?|\\.\\d{1,20})`

/** The value of `text`, which matches `NUMBER_SOURCE`. */
export function parseNumber(text: string): number {
  const plainValue = Number(text)
  if (!Number.isNaN(plainValue)) return plainValue
  if (/^[1-9]\d{0,2}(,\d{3})+$/.test(text)) return Number(text.replace(/,/g, ""))
  if (text.includes(",")) return Number(text.replace(",", "."))
  const parts =
    text
      .replace(/[¼-¾⅐-⅞]/, " $&")
      .normalize("NFKD")
      .match(/\d+/g) ?? []
  const [denominator, numerator, whole = 0] = parts.map(Number).reverse()
  return whole + numerator / denominator
}
