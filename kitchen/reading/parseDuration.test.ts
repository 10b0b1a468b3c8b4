import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { isDuration, parseDuration } from "./parseDuration"

describe("parseDuration", () => {
  test.each([
    ["PT95M", 95],
    ["PT1H30M", 90],
    ["pt20m", 20],
    ["P0DT0H45M", 45],
    ["P0Y0M0DT0H35M0.000S", 35],
    ["P1D", 1440],
    ["P1DT2H", 1560],
    ["PT0.5H", 30],
    ["PT1200S", 20],
    ["PT1H 5M", 65],
    ["PT15-20M", 20],
    ["PT10 minutesM", 10],
    ["PT30", 30],
  ])("reads the ISO 8601 duration %s as %i", (text, minutes) => {
    expect(parseDuration(text)).toBe(minutes)
  })

  test.each([
    ["20", 20],
    ["1 hr 20 mins", 80],
    ["1 hour and 5 minutes", 65],
    ["1½ hours", 90],
    ["1 1/2 hours", 90],
    ["1-1/2 hrs.", 90],
    ["1,5 Std.", 90],
    ["1:30", 90],
    ["01:30:00", 90],
    ["1h30", 90],
    ["2 heures 15 minutes", 135],
    ["about 20–25 min", 25],
    ["45 minutes to 1 hour", 60],
    ["half an hour", 30],
    ["an hour and a half", 90],
    ["2 and a half hours", 150],
    ["one hour", 60],
    ["10 seconds", 1],
    ["15 min, plus 2 hours to chill", 15],
    ["1 hour hr 10 minutes mins", 70],
    ["1 hour hour 10 minutes minutes", 70],
  ])("reads the free text %s as %i", (text, minutes) => {
    expect(parseDuration(text)).toBe(minutes)
  })

  test.each(["", "PT", "PT0M", "0", "-PT5M", "PT-5M", "overnight", "4 servings", "180°C"])(
    "finds no duration in %j",
    (text) => {
      expect(parseDuration(text)).toBeUndefined()
    },
  )

  test("returns a positive integer or undefined for any text", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."PTHMD019/.,:-½ ", "min", "hour") })
    const isValid = (minutes) => minutes === undefined || (Number.isInteger(minutes) && minutes > 0)
    fc.assert(
      fc.property(texts, (text) => isValid(parseDuration(text))),
      { seed: 1, numRuns: 1000 },
    )
  })
})

test.each([
  ["about 1 hr 10 mins", true],
  ["20", true],
  ["1 hour at 180°C", false],
  ["the onions", false],
])("isDuration(%j) is %s", (text, expected) => {
  expect(isDuration(text)).toBe(expected)
})
