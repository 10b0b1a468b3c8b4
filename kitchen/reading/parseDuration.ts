import { NUMBER_SOURCE, parseNumber } from "../amounts/numbers"
import { foldText } from "../text/foldText"
import { tidyLine } from "./cleanLines"

const MAX_TEXT_LENGTH = 200
const MINUTES_PER_HOUR = 60
const MINUTES_PER_DAY = 1440

const TIME_UNITS: [pattern: RegExp, minutes: number][] = [
  [/^(?:d|days?|tage?|jours?|dias?|giorn[oi]|dag(?:en|ar|er?)?)$/, MINUTES_PER_DAY],
  [
    /^(?:h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|u|uur|uren|t|tim(?:me|mar|er?)?|godz\w*)$/,
    MINUTES_PER_HOUR,
  ],
  [/^(?:m|mn|mins?|minut\w*)$/, 1],
  [/^(?:s|secs?|sek|se[ckg][ou]nd\w*)$/, 1 / 60],
]
const WORDED_DURATIONS: [pattern: RegExp, replacement: string][] = [
  [/\b(?:an?|one) hour and a half\b/, "90 min"],
  [/\bthree[ -]quarters of an hour\b/, "45 min"],
  [/\b(?:a )?quarter(?: of an)? hour\b/, "15 min"],
  [/ and a half\b/, " 1/2"],
  [/\b(?:a )?half(?: an)?[ -]hour\b/, "30 min"],
  [/\b(?:an?|one) (?=hour|day|minute)/, "1 "],
]

const RANGE_SEPARATOR = " ?(?:[–—-]|to|or|bis|a|tot) ?"
const TERM_PATTERN = new RegExp(
  `(${NUMBER_SOURCE})(?:${RANGE_SEPARATOR}(${NUMBER_SOURCE}))?\\+?[ -]?(\\p{L}*)`,
  "gu",
)
const RANGE_SEPARATOR_PATTERN = new RegExp(`^\\.?${RANGE_SEPARATOR}$`)
// Recipe pages repeat each unit for screen readers: "1 hour hr 10 minutes mins".
const TERM_SEPARATOR_PATTERN = /^[., ]*(?:and|und|et|y|e|en|&|\+|h(?:ou)?rs?|d)? ?$/
const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER_SOURCE}(?:${RANGE_SEPARATOR}${NUMBER_SOURCE})?$`)
const FILLER_WORD_PATTERN = /^(?:about|approx\w*|around|ca|under|less|than|and|to|or|bis|und|et)$/

function findUnitMinutes(word: string): number | undefined {
  return TIME_UNITS.find(([pattern]) => pattern.test(word))?.[1]
}

/** Rewrites ISO 8601, clock and worded forms as terms of a number and a unit. */
function normalizeDuration(text: string): string {
  const normalizedText = WORDED_DURATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .replace(/^p(?:0+y)?(?:0+m(?=.))?(?:0+w)?(\d+d)?t?(?=[\d. ]|$)/, "$1 ")
    .replace(/(\d+):([0-5]\d)(?::[0-5]\d)?(?: ?\p{L}+)?/u, "$1 h $2 min")
    .replace(/(\d ?(?:h|hrs?|hours?) ?[0-5]?\d)$/, "$1 min")
    .trim()
  return BARE_NUMBER_PATTERN.test(normalizedText) ? `${normalizedText} min` : normalizedText
}

/**
 * Parses an ISO 8601 duration or free text ("1 hr 20 mins", "1½ hours", "1:30", "20") into whole
 * minutes. A range gives its upper bound. Returns undefined for zero or for no duration.
 */
export function parseDuration(text: string): number | undefined {
  const tidyText = tidyLine(text)
  if (tidyText.length > MAX_TEXT_LENGTH || /^(?:-P|PT?-|-\d)/i.test(tidyText)) return undefined
  const duration = normalizeDuration(foldText(tidyText))
  let totalMinutes = 0
  let previousEndIndex = 0
  for (const match of duration.matchAll(TERM_PATTERN)) {
    const [term, lowerBound, upperBound, unit] = match
    const unitMinutes = findUnitMinutes(unit)
    if (!unitMinutes) continue
    const separator = duration.slice(previousEndIndex, match.index)
    if (RANGE_SEPARATOR_PATTERN.test(separator)) totalMinutes = 0
    else if (totalMinutes > 0 && !TERM_SEPARATOR_PATTERN.test(separator)) break
    totalMinutes += parseNumber(upperBound ?? lowerBound) * unitMinutes
    previousEndIndex = match.index + term.length
  }
  const minutes = Math.max(1, Math.round(totalMinutes))
  return totalMinutes > 0 && Number.isSafeInteger(minutes) ? minutes : undefined
}

/** True when `text` is a duration and says nothing else: "about 1 hr", but not "1 hr at 180°C". */
export function isDuration(text: string): boolean {
  const words = normalizeDuration(foldText(text)).match(/\p{L}+/gu) ?? []
  return (
    /\p{N}|hour/iu.test(text) &&
    words.every((word) => findUnitMinutes(word) || FILLER_WORD_PATTERN.test(word))
  )
}
