import { findUnit } from "../amounts/units"

export const FRACTION_SIGNS = ["¼", "⅓", "½", "⅔", "¾", "⅛"] as const
export type FractionSign = (typeof FRACTION_SIGNS)[number]

// What recognisers print in place of a fraction sign: "%", "?", "V2", "Y4".
const MISREAD_SIGN_PATTERN =
  /(?:(\d) )?(?:%(?! (?:milk|fat|low|reduced|cocoa|cacao|dark|lean))|[?�]|(?<!\p{L})[VYy][234sz]\b)/u
const LEADING_AMOUNT_PATTERN = /^(?:\d[.,]\d+|[\p{N}/⁄]+(?: [\p{N}/⁄]+(?= ))?)/u
// A fraction at the end of an amount: a sign, digits with a slash, or digits that lost their slash.
const FRACTION_PART_PATTERN = / ?(?:[¼-¾⅐-⅞]|\d?[/⁄]\d{0,2}|1 ?[2348]|2 ?3|3 ?[48])$/

/** Removes the "h" of "h cup sugar". */
function stripStrayMark(text: string): string {
  const [, mark, unit] = /^(\S{1,2}) (\p{L}+)/u.exec(text) ?? []
  return mark && findUnit(unit) && !findUnit(mark) ? text.slice(mark.length + 1) : text
}

function getWholeNumber(amount: string, rest: string): string {
  if (FRACTION_PART_PATTERN.test(amount)) return amount.replace(FRACTION_PART_PATTERN, "")
  // "2 cups" has lost a sign after its digit, whereas the digit of "2 cup" was the sign.
  return /^\d$/.test(amount) && /^\p{L}+s\b/u.test(rest) ? amount : ""
}

/** Puts `sign` where the ingredient line's fraction was misread, and keeps any whole number. */
export function applyFraction(line: string, sign: FractionSign): string {
  const text = line.trim()
  if (MISREAD_SIGN_PATTERN.test(text)) return text.replace(MISREAD_SIGN_PATTERN, `$1${sign}`)
  const amount = LEADING_AMOUNT_PATTERN.exec(text)?.[0] ?? ""
  const rest = stripStrayMark(text.slice(amount.length).trimStart())
  return `${getWholeNumber(amount, rest)}${sign} ${rest}`
}
