import { expect, test } from "vitest"
import { locateBox, padRegion } from "./regions"

test.each([
  [0, { x: 0, y: 0, width: 0.5, height: 0.25 }],
  [1, { x: 0.75, y: 0, width: 0.25, height: 0.5 }],
  [2, { x: 0.5, y: 0.75, width: 0.5, height: 0.25 }],
  [3, { x: 0, y: 0.5, width: 0.25, height: 0.5 }],
])("a top left box follows its image through %i quarter turns", (quarterTurns, expected) => {
  const box = { x: 0, y: 0, width: 400, height: 100 }
  expect(locateBox(box, { width: 800, height: 400, blocks: [] }, quarterTurns)).toEqual(expected)
})

test("padding stops at the image's edges", () => {
  const region = padRegion({ x: 0, y: 0.5, width: 0.5, height: 0.5 }, { x: 0.25, y: 0.25 })
  expect(region).toEqual({ x: 0, y: 0.25, width: 0.75, height: 0.75 })
})
