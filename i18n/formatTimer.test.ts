import { expect, test } from "vitest"
import { formatCountdown, formatTimerDuration } from "./formatTimer"

test.each([
  [30, "30 second"],
  [90, "1 minute 30 second"],
  [1500, "25 minute"],
  [4500, "1 hour 15 minute"],
  [172_800, "48 hour"],
])("a timer of %d seconds is a %s timer", (seconds, expected) => {
  expect(formatTimerDuration(seconds)).toBe(expected)
})

test.each([
  [0, "0:00"],
  [65, "1:05"],
  [3599, "59:59"],
  [3605, "1:00:05"],
])("%d seconds count down as %s", (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected)
})
