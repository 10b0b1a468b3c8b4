import type { Draft } from "../../recipe/draft"
import { isDuration, parseDuration } from "../parseDuration"
import { SERVING_NOUN_SOURCE, parseYield } from "../parseYield"

export type Details = Pick<Draft, "servings" | "yieldText" | "prepMin" | "cookMin" | "totalMin">

export interface DetailLine {
  details: Details
  /** The parts of the line for which a draft has no field: "Chill time: 1 hour". */
  unparsedParts: string[]
}

const MAX_LINE_LENGTH = 200
const MAX_YIELD_WORD_COUNT = 9

const TIME_LABELS = {
  prepMin:
    "prep(?:aration|are)?|active|hands[ -]on|vorbereitung(?:szeit)?|arbeitszeit|zubereitungszeit|(?:temps de )?préparation|preparación|preparazione|bereidingstijd",
  cookMin: "cook(?:ing)?|bak(?:e|ing)|kochzeit|backzeit|(?:temps de )?cuisson|cocción|cottura",
  totalMin: "total|ready in|takes|time|gesamtzeit|temps total",
}
const TIME_FIELDS = Object.keys(TIME_LABELS) as (keyof typeof TIME_LABELS)[]
const OTHER_TIME_LABEL = "(?:rest|chill|cool|stand|additional|inactive|ris|marinat|soak)\\w* time"
const YIELD_LABEL = "serves|servings?|feeds|makes|yields?|portions?|portionen|porciones|porzioni"

const TIME_PATTERN = new RegExp(
  `^(?:${TIME_FIELDS.map((field) => `(${TIME_LABELS[field]})`).join("|")}|${OTHER_TIME_LABEL})(?: time)?[ .:=–—-]{0,3}(.+)$`,
  "i",
)
const EXTRA_TIME_PATTERN = /,? \(?(?:plus|\+) .*/i
const YIELD_PATTERN = new RegExp(
  `^(?:(?:this )?recipe |this )?(?:${YIELD_LABEL})[ :=–—-]{0,3}(?:(?:about|approx\\S*|around|roughly|up to|serves|makes) )?` +
    "(?:[\\d¼-¾]|(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|a dozen)\\b)" +
    `|^(?:(?:for|für|pour|para|per|voor) )?\\d+(?:(?: ?[–-] ?| to )\\d+)? (?:${SERVING_NOUN_SOURCE})$|^for \\d+$`,
  "i",
)
// A label that directly follows the previous value: "Prep 10 min Cook 20 min Serves 4".
const NEXT_LABEL_PATTERN = new RegExp(
  `([\\d,.;/]|min(?:ute)?s?|h(?:ou)?rs?|people| [–—-]) ?(?=(?:prep|cook(?:ing)?\\b|bak(?:e|ing)\\b|total|ready in|active|${OTHER_TIME_LABEL}|(?:${YIELD_LABEL}):? ?\\d))`,
  "gi",
)
const BARE_LABEL_PATTERN = new RegExp(
  `^(?:${Object.values(TIME_LABELS).join("|")}|${OTHER_TIME_LABEL}|${YIELD_LABEL})(?: time)? ?:?$`,
  "i",
)

function parsePart(part: string): Details | undefined {
  if (YIELD_PATTERN.test(part)) {
    const isYieldOnly =
      part.split(" ").length <= MAX_YIELD_WORD_COUNT &&
      !/\w{4}\. |\d\. /.test(part.replace(/approx\./i, ""))
    return isYieldOnly ? parseYield(part) : undefined
  }
  const match = TIME_PATTERN.exec(part.replace(EXTRA_TIME_PATTERN, ""))
  const duration = match?.[TIME_FIELDS.length + 1]
  if (!duration || !isDuration(duration)) return undefined
  const field = TIME_FIELDS.find((_, index) => match[index + 1])
  return field ? { [field]: parseDuration(duration) } : {}
}

/** True for the label of a yield or time whose value is on the next line: "Prep Time". */
export function isDetailLabel(line: string): boolean {
  return BARE_LABEL_PATTERN.test(line)
}

/** Parses a line of yields and times: "Serves 4 | Prep: 10 min". Undefined for any other line. */
export function parseDetails(line: string): DetailLine | undefined {
  if (line.length > MAX_LINE_LENGTH) return undefined
  const parts = line
    .replace(/^\((.*)\)$/, "$1")
    .replace(NEXT_LABEL_PATTERN, "$1|")
    .split(/[|•·\p{Extended_Pictographic}]/u)
    .map((part) => part.replace(/^[^\p{L}\p{N}]+|[ ,.;/–—-]+$/gu, ""))
    .filter(Boolean)
  const partDetails = parts.map(parsePart)
  const hasSeparators = /[|•·]/.test(line)
  if (!partDetails.some(Boolean) || !(hasSeparators || partDetails.every(Boolean))) return undefined

  const detailLine: DetailLine = { details: {}, unparsedParts: [] }
  parts.forEach((part, index) => {
    const fields = Object.keys(partDetails[index] ?? {})
    const isNew = fields.length > 0 && !fields.some((field) => field in detailLine.details)
    if (isNew) Object.assign(detailLine.details, partDetails[index])
    if (!isNew || EXTRA_TIME_PATTERN.test(part)) detailLine.unparsedParts.push(part)
  })
  return detailLine
}
