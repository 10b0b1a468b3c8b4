import { getToken, skipWords, type Token, tokenize } from "../amounts/tokenize"
import { ARTICLES, createWordSet, DASHES, RANGE_SEPARATORS } from "../amounts/vocabulary"

export interface StepTimer {
  seconds: number
  /** The words of the step that give the time, such as "25–30 minutes". */
  text: string
}

interface Duration {
  seconds: number
  /** The size of the duration's smallest unit. */
  unitSeconds: number
  endIndex: number
}

const HOUR_SECONDS = 3600
const UNIT_SECONDS = new Map(
  Object.entries({
    "second seconds sec secs": 1,
    "minute minutes min mins": 60,
    "hour hours hr hrs h": HOUR_SECONDS,
  }).flatMap(([spellings, seconds]) =>
    spellings.split(" ").map((spelling) => [spelling, seconds] as const),
  ),
)
/** Words between a number and its unit: "5 more minutes", "a quarter of an hour", "10-minute". */
const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...ARTICLES,
  ...DASHES,
  ...createWordSet("couple of more additional extra further full good long or so +"),
])
/** A time before one of these says when or how long a dish keeps, and is not a wait. */
const SCHEDULE_PATTERN =
  /^ ?(?:ahead|in advance|beforehand|earlier|old|less than|short of|pulses?|per (?:pound|lb|kg|kilo|\d))/i
/** An upper limit comes after "at least 1 hour or up to" and "keeps for up to". */
const UPPER_LIMIT_PATTERN =
  /(?:\band|\bor|[,(]|\b(?:keeps?|kept|stored?)\b[^.]{0,50}) ?(?:for )?up to $/i
const CONTEXT_LENGTH = 64
const MIN_TIMER_SECONDS = 5
const MAX_TIMER_SECONDS = 48 * HOUR_SECONDS

function getNumberValue(tokens: readonly Token[], index: number): number | undefined {
  const token = getToken(tokens, index)
  if (token.kind === "number") return token.value
  if (getToken(tokens, skipWords(tokens, index, ARTICLES)).key === "couple") return 2
  return ARTICLES.has(token.key) || token.key === "another" ? 1 : undefined
}

/** The index after the upper end of a range, if one starts at `index`. */
function skipUpperBound(tokens: readonly Token[], index: number): number {
  const isBetween =
    getToken(tokens, index).key === "and" && getToken(tokens, index - 2).key === "between"
  const numberIndex = isBetween ? index + 1 : skipWords(tokens, index, RANGE_SEPARATORS)
  return numberIndex > index && getToken(tokens, numberIndex).value > tokens[index - 1].value
    ? numberIndex + 1
    : index
}

/** Reads a number, or the lower end of a range, and its unit. */
function readTerm(tokens: readonly Token[], index: number): Duration | undefined {
  const value = getNumberValue(tokens, index)
  if (value === undefined) return undefined
  const unitIndex = skipWords(tokens, skipUpperBound(tokens, index + 1), FILLER_WORDS)
  const unitKey = getToken(tokens, unitIndex).key
  const unitSeconds = UNIT_SECONDS.get(unitKey)
  // "a second bowl"
  if (!unitSeconds || (unitKey === "second" && getToken(tokens, unitIndex - 1).kind === "word"))
    return undefined
  // "gas 4 an hour before"
  if (value >= 1 && unitIndex > index + 1 && ARTICLES.has(tokens[index + 1].key)) return undefined
  return { seconds: value * unitSeconds, unitSeconds, endIndex: unitIndex + 1 }
}

/** Reads a term with its smaller part: "1 hour 15 minutes", "an hour and a half", "1h30". */
function readDuration(tokens: readonly Token[], index: number): Duration | undefined {
  const first = readTerm(tokens, index)
  if (!first) return undefined
  const hasConjunction = /^(?:and|,|&|plus)$/.test(getToken(tokens, first.endIndex).key)
  const hasPeriod =
    getToken(tokens, first.endIndex).key === "." && /^hrs?$/.test(tokens[first.endIndex - 1].key)
  const nextIndex = first.endIndex + (hasConjunction || hasPeriod ? 1 : 0)
  const next = getToken(tokens, nextIndex)
  if (next.kind !== "number") return first
  if (next.key === "a half")
    return { ...first, seconds: first.seconds + first.unitSeconds / 2, endIndex: nextIndex + 1 }
  const second = readTerm(tokens, nextIndex)
  if (second)
    return second.seconds < first.unitSeconds
      ? { ...second, seconds: first.seconds + second.seconds }
      : first
  const isCompact = tokens[first.endIndex - 1].key === "h" && !hasConjunction && next.value < 60
  return isCompact
    ? { ...first, seconds: first.seconds + next.value * 60, endIndex: nextIndex + 1 }
    : first
}

/** Reads a duration, or the shorter of two that form a range: "45 minutes to 1 hour". */
function readDurationRange(tokens: readonly Token[], index: number): Duration | undefined {
  const low = readDuration(tokens, index)
  if (!low) return undefined
  const { key } = getToken(tokens, low.endIndex)
  const high = key === "to" || DASHES.has(key) ? readDuration(tokens, low.endIndex + 1) : undefined
  return high && high.seconds > low.seconds ? { ...low, endIndex: high.endIndex } : low
}

function isWait(step: string, start: number, end: number): boolean {
  return (
    !UPPER_LIMIT_PATTERN.test(step.slice(Math.max(0, start - CONTEXT_LENGTH), start)) &&
    !SCHEDULE_PATTERN.test(step.slice(end, end + CONTEXT_LENGTH))
  )
}

/** Lists the distinct times that `step` mentions, in order. A range gives its lower end. */
export function findTimers(step: string): StepTimer[] {
  const tokens = tokenize(step)
  const timersBySeconds = new Map<number, StepTimer>()
  for (let index = 0; index < tokens.length; index++) {
    const duration = readDurationRange(tokens, index)
    if (!duration) continue
    const seconds = Math.round(duration.seconds)
    const { end } = tokens[duration.endIndex - 1]
    const { start } = tokens[index]
    const isNewTimer =
      seconds >= MIN_TIMER_SECONDS && seconds <= MAX_TIMER_SECONDS && !timersBySeconds.has(seconds)
    if (isNewTimer && isWait(step, start, end))
      timersBySeconds.set(seconds, { seconds, text: step.slice(start, end) })
    index = duration.endIndex - 1
  }
  return [...timersBySeconds.values()]
}
