import { expect, test } from "vitest"
import { formatYield } from "./formatYield"

test.each([
  [{}, 2, {}],
  [{ baseServings: 2 }, 0.5, { servings: "1 serving" }],
  [{ baseServings: 5 }, 0.5, { servings: "2½ servings" }],
  [{ baseServings: 8, yieldText: "8-10" }, 1, { servings: "8-10 servings" }],
  [{ baseServings: 8, yieldText: "8-10" }, 2, { servings: "16 servings" }],
  [{ yieldText: "1 loaf" }, 2, { makes: "Makes 2 loaves" }],
  [{ yieldText: "makes 2 1/2 cups" }, 1, { makes: "Makes 2 1/2 cups" }],
])("%j scaled by %d reads %j", (recipe, factor, expected) => {
  expect(formatYield(recipe, factor)).toEqual(expected)
})
