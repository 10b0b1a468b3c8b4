import { expect, test } from "vitest"

import { cleanLink } from "./cleanLink"

const ENCODED_URL = encodeURIComponent("https://a.example/pie?utm_source=x")

test.each([
  ["https://a.example/pie?utm_source=x&UTM_medium=y&fbclid=z", "https://a.example/pie"],
  ["https://a.example/?p=12&gclid=z&q=a%20b", "https://a.example/?p=12&q=a%20b"],
  ["https://a.example/pie?si=2", "https://a.example/pie?si=2"],
  ["https://youtu.be/abcDEF12345?si=xyz&t=30", "https://youtu.be/abcDEF12345?t=30"],
  ["https://a.example/pie#:~:text=flour", "https://a.example/pie"],
  ["https://a.example/#/pie", "https://a.example/#/pie"],
  [`https://www.youtube.com/redirect?event=x&q=${ENCODED_URL}`, "https://a.example/pie"],
  [`https://l.facebook.com/l.php?u=${ENCODED_URL}`, "https://a.example/pie"],
  ["https://www.google.com/url?q=javascript:1", "https://www.google.com/url?q=javascript:1"],
])("cleanLink(%s) is %s", (url, expected) => {
  expect(cleanLink(url)).toBe(expected)
})
