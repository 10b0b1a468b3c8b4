import { isHeading } from "../recipe/sections"
import { findAmounts } from "./findAmounts"
import { type FittedQuantity, fitToUnits, getRemainderPrefix } from "./fitToUnits"
import { formatQuantity, roundQuantity } from "./formatQuantity"
import { type Amount, isContainerSize } from "./readAmount"
import { type Measure, readMeasure } from "./readMeasure"
import { findTemperatures, formatTemperature, type Temperature } from "./temperatures"
import { type Token, tokenize } from "./tokenize"
import { findUnit, getUnitSize, type Unit } from "./units"
import { createWordSet } from "./vocabulary"

export type MeasurementSystem = "original" | "us" | "metric"

/** A measure soon after one of these is of something else: "1 egg, beaten with 1 tbsp milk". */
const OTHER_FOOD_WORDS = createWordSet("plus + with in into for from or and")
const MAX_OTHER_FOOD_DISTANCE = 2
/** Wide enough for the customary 250 ml to a cup and 450 g to a pound. */
const CONVERSION_TOLERANCE = 0.06
const EQUIVALENT_TEMPERATURE_GAP_PATTERN =
  /^(?:[^a-z\d]|\d{3}°?|or|about|approx|fan|forced|assisted|convection|conventional|oven|for|with|a){0,16}$/i
const MAX_TEMPERATURE_GAP_LENGTH = 30
/** These give the customary 15 ml to a tablespoon, 225 g to 8 oz and 240 ml to a cup. */
const METRIC_PRECISIONS = [
  { minSize: 230, precision: 10 },
  { minSize: 25, precision: 5 },
  { minSize: 4, precision: 1 },
]

/** Units whose British size is a fifth larger than their US size. */
const REGIONAL_UNIT_IDS = createWordSet("pint quart gallon")
const REGIONS = [
  { name: "US", sizeFactor: 1, markerPattern: /\bU\.?S\b/ },
  { name: "UK", sizeFactor: 1.20095, markerPattern: /\bU\.?K\b|\b[Ii]mperial\)/ },
]
/** A pint of these is a basket, which is a dry measure of a third size. */
const DRY_PINT_PATTERN = /berries\b|\b(?:tomatoes|mushrooms|sprouts|figs)\b/i

function isRegionalUnit(unit: Unit | undefined): boolean {
  return REGIONAL_UNIT_IDS.has(unit?.id ?? "")
}

/** The region that the line `raw` names, or both where it names neither. */
function listPossibleRegions(raw: string): typeof REGIONS {
  const namedRegions = REGIONS.filter(({ markerPattern }) => markerPattern.test(raw))
  return namedRegions.length > 0 ? namedRegions : REGIONS
}

/** The weights and volumes that describe the line's `primary` amount, that amount included. */
function listOwnMeasures(tokens: readonly Token[], primary: Amount): Measure[] {
  const measures: Measure[] = []
  let index = primary.itemSize?.startIndex ?? primary.startIndex
  while (index < tokens.length) {
    if (index !== primary.startIndex && tokens[index].kind !== "number") {
      index++
      continue
    }
    // The "or" of "100 g or ½ cup" directly follows a measure, and restates it.
    const searchStart = Math.max(
      primary.endIndex,
      (measures.at(-1)?.endIndex ?? 0) + 1,
      index - MAX_OTHER_FOOD_DISTANCE,
    )
    if (tokens.slice(searchStart, index).some(({ key }) => OTHER_FOOD_WORDS.has(key))) break
    const measure = readMeasure(tokens, index)
    if (getUnitSize(measure.unit)) measures.push(measure)
    index = measure.endIndex
  }
  return measures
}

function fitMetric(size: number, isWeight: boolean): FittedQuantity {
  const precision = METRIC_PRECISIONS.find(({ minSize }) => size >= minSize)?.precision
  const value = precision ? Math.round(size / precision) * precision : size
  if (value >= 1000) return { value: value / 1000, unit: findUnit(isWeight ? "kg" : "l") }
  return { value, unit: findUnit(isWeight ? "g" : "ml") }
}

function fitUs(size: number, isWeight: boolean): FittedQuantity {
  const unit = findUnit(isWeight ? "lb" : "cup")
  const value = size / (getUnitSize(unit) ?? 1)
  if (isWeight && value < 1 - CONVERSION_TOLERANCE) return fitToUnits(value * 16, findUnit("oz"))
  const rounded = roundQuantity(value, unit)
  return fitToUnits(Math.abs(rounded / value - 1) <= CONVERSION_TOLERANCE ? rounded : value, unit)
}

function convertValue(
  value: number,
  unit: Unit,
  isToMetric: boolean,
  gramsPerCup: number | undefined,
): FittedQuantity {
  const size = value * (getUnitSize(unit) ?? 1)
  const isWeight = unit.kind === "weight"
  const gramsPerMl = gramsPerCup && gramsPerCup / (findUnit("cup")?.ml ?? 1)
  if (isToMetric)
    return gramsPerMl && !isWeight ? fitMetric(size * gramsPerMl, true) : fitMetric(size, isWeight)
  return gramsPerMl && isWeight ? fitUs(size / gramsPerMl, false) : fitUs(size, isWeight)
}

function formatConverted({ value, unit, remainder }: FittedQuantity): string {
  const text = `${formatQuantity(value, unit?.id)} ${unit?.id === "cup" && value > 1 ? "cups" : unit?.id}`
  return remainder ? text + getRemainderPrefix(remainder) + formatConverted(remainder) : text
}

/** The "2 x " before the size of one item, or "" for a single item. */
function formatCountPrefix(primary: Amount, itemSize: Measure, factor: number): string {
  const counts =
    itemSize.startIndex === primary.startIndex
      ? [1]
      : [primary.value, primary.maxValue ?? primary.value]
  const countText = [...new Set(counts.map((count) => formatQuantity(count * factor)))].join("-")
  return countText === "1" ? "" : `${countText} x `
}

/**
 * The amount of the line `raw`, times `factor`, in `system`: "250 g", or "2 x 400 g" for two cans.
 * A pint gives both of its sizes: "470 ml US, 570 ml UK". Volumes and weights are exchanged only
 * where `gramsPerCup` is given. The result is undefined where the line has no weight or volume, or
 * has one in `system` already.
 */
export function convertLine(
  raw: string,
  factor: number,
  system: MeasurementSystem,
  gramsPerCup?: number,
): string | undefined {
  if (system === "original" || isHeading(raw)) return undefined
  const isToMetric = system === "metric"
  const tokens = tokenize(raw)
  const amounts = findAmounts(tokens)
  const [primary] = amounts
  const measures = primary ? listOwnMeasures(tokens, primary) : []
  const measure = measures.find(({ unit }) => !isRegionalUnit(unit)) ?? measures[0]
  const unit = measure?.unit
  if (
    !unit ||
    !(measure.value * factor > 0) ||
    measures.some((other) => other.unit?.isMetric === isToMetric) ||
    (isRegionalUnit(unit) && DRY_PINT_PATTERN.test(raw))
  )
    return undefined

  const isItemSize =
    isContainerSize(tokens, measure) ||
    !amounts.some(({ startIndex }) => startIndex === measure.startIndex)
  const countPrefix = isItemSize ? formatCountPrefix(primary, measure, factor) : ""
  const formatAmount = (sizeFactor: number): string => {
    const ends = [measure.value, measure.maxValue ?? measure.value].map((value) =>
      formatConverted(
        isItemSize
          ? convertValue(value * sizeFactor, unit, isToMetric, undefined)
          : convertValue(value * sizeFactor * factor, unit, isToMetric, gramsPerCup),
      ),
    )
    return countPrefix + [...new Set(ends)].join(" to ")
  }
  if (!isRegionalUnit(unit)) return formatAmount(1)
  return listPossibleRegions(raw)
    .map(({ name, sizeFactor }) => `${formatAmount(sizeFactor)} ${name}`)
    .join(", ")
}

/** Groups temperatures that restate one another, as in "180°C/160°C fan/gas 4". */
function groupEquivalentTemperatures(step: string): Temperature[][] {
  const groups: Temperature[][] = []
  for (const temperature of findTemperatures(step)) {
    const group = groups.at(-1)
    const gap = step.slice(group?.at(-1)?.end, temperature.start)
    if (
      group &&
      gap.length <= MAX_TEMPERATURE_GAP_LENGTH &&
      EQUIVALENT_TEMPERATURE_GAP_PATTERN.test(gap)
    )
      group.push(temperature)
    else groups.push([temperature])
  }
  return groups
}

/** `step` with each temperature that it does not give in `system` followed by that equivalent. */
export function annotateTemperatures(step: string, system: MeasurementSystem): string {
  if (system === "original") return step
  const targetScale = system === "metric" ? "C" : "F"
  let annotatedStep = ""
  let offset = 0
  for (const group of groupEquivalentTemperatures(step)) {
    if (group.some(({ scale }) => scale === targetScale)) continue
    annotatedStep += `${step.slice(offset, group[0].end)} (${formatTemperature(group[0], targetScale)})`
    offset = group[0].end
  }
  return annotatedStep + step.slice(offset)
}
