import { parseNumber } from "./numbers"

type TemperatureScale = "F" | "C"

/** A temperature or a range in a step. `start` and `end` are offsets in the step's text. */
export interface Temperature {
  values: number[]
  scale: TemperatureScale | "gas"
  start: number
  end: number
}

// The settings that oven dials and cookbooks treat as equal.
const OVEN_SETTINGS = [
  { gas: 0.25, F: 225, C: 110 },
  { gas: 0.5, F: 250, C: 120 },
  { gas: 1, F: 275, C: 140 },
  { gas: 2, F: 300, C: 150 },
  { gas: 3, F: 325, C: 160 },
  { gas: 4, F: 350, C: 180 },
  { gas: 5, F: 375, C: 190 },
  { gas: 6, F: 400, C: 200 },
  { gas: 7, F: 425, C: 220 },
  { gas: 8, F: 450, C: 230 },
  { gas: 9, F: 475, C: 240 },
]

const DEGREES_PATTERN =
  /(\B[-−]|\b)(\d{1,3}(?:\.\d)?)(?:\s?[°º˚]?[FC]?\s?(?:[-–—]|to|and)\s?(\d{2,3}))?[\s-]?([°º˚]|deg(?:rees?\b|\.|\b))?(?:\s?(fahrenheit\b|celsius\b|centigrade\b|[FC]\b(?: degrees)?|[℉℃]))?/gi
const GAS_MARK_PATTERN = /\b(?:gas(?: mark)?|regulo)\s?(1\/[24]|[¼½]|[1-9](?!\d))/gi
const OVEN_PHRASE_PATTERN = /\b(?:oven|bake|roast|preheat) (?:to|at) $/i
const OVEN_PHRASE_LENGTH = 12
/** No home oven goes above this in Celsius, so a higher number without a scale is Fahrenheit. */
const MAX_OVEN_CELSIUS = 270
/** A smaller number before a bare "C" counts cups. */
const MIN_UNMARKED_DEGREES = 30

function readDegrees(step: string, match: RegExpExecArray): Temperature[] {
  const { 0: text, 1: sign, 2: low, 3: high, 4: degreeMark, 5: scaleName, index: start } = match
  const values = [sign ? -low : Number(low), ...(high ? [Number(high)] : [])]
  const position = { start, end: start + text.replace(/[\s-]$/, "").length }
  if (scaleName) {
    const isTemperature =
      degreeMark || !/^[fc]\b/i.test(scaleName) || values[0] >= MIN_UNMARKED_DEGREES
    return isTemperature
      ? [{ values, scale: /^[f℉]/i.test(scaleName) ? "F" : "C", ...position }]
      : []
  }
  const isTemperature =
    degreeMark ||
    OVEN_PHRASE_PATTERN.test(step.slice(Math.max(0, start - OVEN_PHRASE_LENGTH), start))
  return isTemperature && values[0] > MAX_OVEN_CELSIUS ? [{ values, scale: "F", ...position }] : []
}

/** Lists the temperatures in `step`, in order. One whose scale cannot be told is left out. */
export function findTemperatures(step: string): Temperature[] {
  const degrees = [...step.matchAll(DEGREES_PATTERN)].flatMap((match) => readDegrees(step, match))
  const gasMarks = [...step.matchAll(GAS_MARK_PATTERN)].map(
    ({ 0: text, 1: mark, index: start }): Temperature => ({
      values: [parseNumber(mark)],
      scale: "gas",
      start,
      end: start + text.length,
    }),
  )
  return [...degrees, ...gasMarks].sort((first, second) => first.start - second.start)
}

function convertDegrees(
  value: number,
  sourceScale: Temperature["scale"],
  targetScale: TemperatureScale,
): number {
  const ovenSetting = OVEN_SETTINGS.find((setting) => setting[sourceScale] === value)
  if (ovenSetting) return ovenSetting[targetScale]
  const celsius = sourceScale === "C" ? value : ((value - 32) * 5) / 9
  // Sugar, meat and yeast need the exact degree; an oven dial does not.
  const precision = celsius > 160 ? 5 : 1
  return (
    Math.round((targetScale === "C" ? celsius : (celsius * 9) / 5 + 32) / precision) * precision
  )
}

/** Writes `temperature` in `targetScale`: "180°C" or "41–43°C". */
export function formatTemperature(
  { values, scale }: Temperature,
  targetScale: TemperatureScale,
): string {
  return `${values.map((value) => convertDegrees(value, scale, targetScale)).join("–")}°${targetScale}`
}
