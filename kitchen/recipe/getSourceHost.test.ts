import { expect, test } from "vitest"
import { getSourceHost } from "./getSourceHost"

test.each([
  ["https://www.Cooks.example/stew?page=2", "cooks.example"],
  ["https://trusted.example@other.example/", "other.example"],
  ["javascript:alert(1)//https://cooks.example", undefined],
  ["The blue notebook", undefined],
])("the host of %j is %j", (sourceUrl, expected) => {
  expect(getSourceHost(sourceUrl)).toBe(expected)
})
