import fc from "fast-check"
import { expect, test } from "vitest"
import { buildFileName } from "./buildFileName"

test.each([
  ["Crème Caramel", "Crème Caramel.pdf"],
  ["Gran's Mac & Cheese", "Gran's Mac & Cheese.pdf"],
  ["麻婆豆腐", "麻婆豆腐.pdf"],
  ["Half/Half: 50% rye?", "Half Half 50 rye.pdf"],
  ["../../Scones", "Scones.pdf"],
  [".hidden", "hidden.pdf"],
  ["Stew, etc.", "Stew, etc.pdf"],
  ["Tea\r\nLoaf\u202e", "Tea Loaf.pdf"],
  ["CON", "CON_.pdf"],
  ["???", "Butterdish.pdf"],
])("%j is named %j", (title, expected) => {
  expect(buildFileName(title, "pdf")).toBe(expected)
})

test("any title gives one visible path segment", () => {
  const property = fc.property(fc.string({ unit: "binary-ascii", maxLength: 200 }), (title) => {
    expect(buildFileName(title, "pdf")).toMatch(/^[^./\\\s][^/\\\p{Cc}]*\.pdf$/u)
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test("a name of four-byte characters fits in 255 bytes", () => {
  const name = buildFileName("🥧".repeat(120), "butterdish")
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255)
})
