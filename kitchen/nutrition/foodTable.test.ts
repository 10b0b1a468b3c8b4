import { expect, test } from "vitest"
import table from "./foods.generated.json"
import { findFoodByName } from "./foodTable"

test("covers at least 600 USDA foods", () => {
  expect(new Set(table.foods.map((food) => food.usdaId)).size).toBeGreaterThanOrEqual(600)
})

test("gives no name to two foods", () => {
  const sharedNames = table.foods.flatMap((food) =>
    food.names.filter((name) => findFoodByName(name) !== food),
  )
  expect(sharedNames).toEqual([])
})

test("refers to other foods by their first name", () => {
  const references = table.foods.flatMap((food) => [food.kindOf, food.madeFrom]).filter(Boolean)
  expect(references.filter((name) => findFoodByName(name)?.names[0] !== name)).toEqual([])
})
