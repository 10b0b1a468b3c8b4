import { expect, test } from "vitest"

import { findBySourceLink } from "./findBySourceLink"

test.each([
  ["http://www.A.example/pie/", "https://a.example/pie", true],
  ["https://a.example/pie?utm_source=x#recipe", "https://a.example/pie", true],
  ["https://a.example/pie/amp/", "https://m.a.example/pie", true],
  ["https://a.example/?b=1&a=2", "https://a.example/?a=2&b=1", true],
  ["https://youtu.be/abcDEF12345?t=9", "https://www.youtube.com/shorts/abcDEF12345", true],
  ["https://youtu.be/abcDEF12345", "https://youtu.be/abcdef12345", false],
  ["https://a.example/?p=1", "https://a.example/?p=2", false],
  ["https://a.example/#/pie", "https://a.example/#/tart", false],
  ["A clipping from a.example", "https://a.example/", false],
  [undefined, "https://a.example/", false],
])("%s matches %s: %s", (sourceUrl, url, expected) => {
  expect(findBySourceLink([{ sourceUrl }], url) !== undefined).toBe(expected)
})
