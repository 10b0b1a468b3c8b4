import fc from "fast-check"
import { expect, test } from "vitest"

import { parsePastedLink } from "./parsePastedLink"

const SCONES_URL = "https://example.com/scones"

test.each([
  ["https://example.com/scones", SCONES_URL],
  ["  https://example.com/scones\n", SCONES_URL],
  ["example.com/scones", SCONES_URL],
  ["Https://Example.com/scones", SCONES_URL],
  ["\u200bhttps://example.com/scones\u202c", SCONES_URL],
  ["https:// example.com/scones", SCONES_URL],
  ["example. com/scones", SCONES_URL],
  ["www. example. com/scones", "https://www.example.com/scones"],
  ["Www. Example. Com/scones", "https://www.example.com/scones"],
  ["Try these, dear: https://example.com/scones. With love", SCONES_URL],
  ["https://example.com/scones is the one", SCONES_URL],
  ["I found it on example.com/scones!", SCONES_URL],
  ["(see https://example.com/scones)", SCONES_URL],
  ["<https://example.com/scones>", SCONES_URL],
  ["“https://example.com/scones”", SCONES_URL],
  ["[Scones](https://example.com/scones)", SCONES_URL],
  ["Recipe:https://example.com/scones", SCONES_URL],
  ["👉https://example.com/scones😋", SCONES_URL],
  ["https://example.com/cheese-\nscones", "https://example.com/cheese-scones"],
  ["https://example.com/cheese scones.html", "https://example.com/cheese%20scones.html"],
  ["https://example.com/Scone_(British).", "https://example.com/Scone_(British)"],
  ["https://example.com/crème", "https://example.com/cr%C3%A8me"],
  ["youtu.be/abcDEF12345", "https://youtu.be/abcDEF12345"],
  ["https://youtu.be/abcDEF1234- lovely", "https://youtu.be/abcDEF1234-"],
  ["bakes.example.co.uk", "https://bakes.example.co.uk/"],
  ["bakes.example/scones", "https://bakes.example/scones"],
  ["127.0.0.1:8080/scones", "http://127.0.0.1:8080/scones"],
  ["https://pat:secret@example.com/scones", SCONES_URL],
])("parsePastedLink(%j) is %s", (text, expected) => {
  expect(parsePastedLink(text)).toBe(expected)
})

test.each([
  "",
  "scones",
  "Mix well.Then bake",
  "1.5 tsp.salt/pepper",
  "pat@example.com",
  "https://",
  "javascript:alert(1)",
  "file:///recipes/scones.html",
  "ftp://example.com/scones",
])("%j is not a link", (text) => {
  expect(parsePastedLink(text)).toBeUndefined()
})

test("any text gives an http(s) URL or nothing", () => {
  const fragment = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom("www.", "://", ".com", " "))
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(parsePastedLink(fragments.join("")) ?? "https://").toMatch(/^https?:\/\//)
    }),
    { seed: 1 },
  )
})
