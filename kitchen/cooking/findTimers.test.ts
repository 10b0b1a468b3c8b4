import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { findTimers } from "./findTimers"

describe("findTimers", () => {
  test.each([
    ["20 minutes", 20],
    ["5mins", 5],
    ["90 seconds", 1.5],
    ["25–30 minutes", 25],
    ["3 or 4 more minutes", 3],
    ["45 minutes to 1 hour", 45],
    ["1 hour 15 minutes", 75],
    ["1 hr. 5 min", 65],
    ["1h30", 90],
    ["1½ hours", 90],
    ["1 1/2 to 2 hours", 90],
    ["twenty-five minutes", 25],
    ["half an hour", 30],
    ["three-quarters of an hour", 45],
    ["an hour and a half", 90],
    ["a couple of minutes", 2],
    ["another minute", 1],
  ])("reads %s", (text, minutes) => {
    expect(findTimers(`Simmer for ${text}, stirring.`)).toEqual([{ seconds: minutes * 60, text }])
  })

  test.each([
    ["Fry 2 minutes, turn, fry 2 minutes and rest 5 minutes.", [120, 300]],
    ["Bake at 350, 40 minutes.", [2400]],
    ["Bake at 350 - 40 minutes.", [2400]],
    ["Boil for between 8 and 10 minutes.", [480]],
    ["Chill at least 1 hour or up to 8 hours.", [3600]],
  ])("lists each wait once in: %s", (step, expected) => {
    expect(findTimers(step).map(({ seconds }) => seconds)).toEqual(expected)
  })

  test.each([
    "Heat the oven to 350 degrees.",
    "Line a 9-inch tin.",
    "Whisk the whites in a second bowl.",
    "Stir for a few minutes.",
    "Make it 4 hours ahead.",
    "It keeps in the fridge for up to 24 hours.",
    "Roast for 20 minutes per pound.",
  ])("finds no timer in: %s", (step) => {
    expect(findTimers(step)).toEqual([])
  })

  test("reads any number of hours and minutes", () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 24 }),
      fc.integer({ min: 1, max: 59 }),
      (hours, minutes) => {
        const [timer] = findTimers(`Steam ${hours} hours and ${minutes} minutes at 212°F.`)
        expect(timer.seconds).toBe(hours * 3600 + minutes * 60)
      },
    )
    fc.assert(property, { seed: 9 })
  })
})
