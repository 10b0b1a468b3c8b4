import { expect, test } from "vitest"
import { selectMealDishes } from "./selectMealDishes"

function createDishes(hours) {
  return hours.map((hour) => ({ updateTime: hour * 3_600_000 }))
}

test.each([
  ["keeps the order of the dishes", [3, 1, 2], [3, 1, 2]],
  ["leaves out a dish that was left unfinished yesterday", [0, 23, 24], [23, 24]],
  ["has the six dishes that were used last", [2, 1, 3, 4, 5, 6, 7], [2, 3, 4, 5, 6, 7]],
])("a meal %s", (_description, hours, expectedHours) => {
  expect(selectMealDishes(createDishes(hours))).toEqual(createDishes(expectedHours))
})
