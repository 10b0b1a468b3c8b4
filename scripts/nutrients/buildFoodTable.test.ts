import { expect, test } from "vitest"
import bundledTable from "@/kitchen/nutrition/foods.generated.json"
import { buildFoodTable } from "./buildFoodTable"

test("the bundled table is up to date with the curated list", () => {
  expect(bundledTable).toEqual(buildFoodTable())
})
