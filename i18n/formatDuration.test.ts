import { expect, test } from "vitest"
import { formatDuration } from "./formatDuration"

test.each([
  [45, "45 min"],
  [95, "1 hr 35 min"],
  [120, "2 hr"],
])("%i minutes reads %j", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected)
})
