import fc from "fast-check"
import { expect, test } from "vitest"
import { parseLine } from "./parseLine"
import { scaleLine } from "./scaleLine"
import { findUnit, getUnitSize } from "./units"

const SETTINGS = { seed: 3, numRuns: 2000 }
const TEASPOON_ML = findUnit("tsp").ml

const numbers = fc.oneof(
  fc.constantFrom("1/8", "1/4", "1/3", "1/2", "2/3", "3/4", "1 1/4", "1½", "2.5"),
  fc.integer({ min: 1, max: 12 }).map(String),
)
const units = fc.constantFrom(
  ..."tsp,tbsp,cups,fl oz,pints,quarts,gallons,oz,lb,ml,dl,l,g,kg".split(","),
)
const measuredLines = fc.tuple(numbers, units).map(([number, unit]) => `${number} ${unit} oats`)
const servings = fc.integer({ min: 1, max: 50 })
const factors = fc.tuple(servings, servings).map(([chosen, base]) => chosen / base)
const fragments = fc.constantFrom(
  ..."1|0|12|1/2|½|.|,|-|(|)|/|x|+|%| | | |a|or|to|of|cup|g|lb|oz|can|inch|each|half|egg|no|#".split(
    "|",
  ),
)
const garbledLines = fc
  .array(fragments, { maxLength: 16, size: "max" })
  .map((parts) => parts.join(""))

function readSize(line) {
  const { quantity, unit } = parseLine(line)
  return quantity * (unit === "pinch" ? TEASPOON_ML / 16 : getUnitSize(findUnit(unit)))
}

test("a teaspoon or more stays within 10% of the true amount", () => {
  const property = fc.property(measuredLines, factors, (raw, factor) => {
    const trueSize = readSize(raw) * factor
    fc.pre(trueSize >= TEASPOON_ML)
    expect(Math.abs(readSize(scaleLine(raw, factor)) / trueSize - 1)).toBeLessThan(0.1)
  })
  fc.assert(property, SETTINGS)
})

test("less than a teaspoon is within a sixteenth of the true amount", () => {
  const property = fc.property(fc.integer({ min: 1, max: 999 }), (thousandths) => {
    const teaspoons = readSize(scaleLine("1 tsp mace", thousandths / 1000)) / TEASPOON_ML
    expect(Math.abs(teaspoons - thousandths / 1000)).toBeLessThanOrEqual(1 / 16)
  })
  fc.assert(property, SETTINGS)
})

test("a scaled measure is never 0", () => {
  fc.assert(
    fc.property(measuredLines, factors, (raw, factor) => readSize(scaleLine(raw, factor)) > 0),
    SETTINGS,
  )
})

test("a count takes the nearest kitchen fraction", () => {
  const property = fc.property(fc.integer({ min: 1, max: 12 }), factors, (count, factor) => {
    const trueCount = Math.max(1 / 4, count * factor)
    const { quantity } = parseLine(scaleLine(`${count} plums`, factor))
    expect(Math.abs(quantity - trueCount)).toBeLessThan(0.1251)
  })
  fc.assert(property, SETTINGS)
})

test("garbled text never scales to an invalid number", () => {
  const property = fc.property(garbledLines, factors, (raw, factor) => {
    expect(scaleLine(raw, factor)).not.toMatch(/NaN|Infinity|undefined/)
  })
  fc.assert(property, SETTINGS)
})

test("garbled text is unchanged at factor 1", () => {
  const lines = garbledLines.filter((raw) => !/\.\d{3}/.test(raw))
  fc.assert(
    fc.property(lines, (raw) => scaleLine(raw, 1) === raw),
    SETTINGS,
  )
})
