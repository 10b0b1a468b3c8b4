import { expect, test } from "vitest"
import { applyFraction } from "./applyFraction"

test.each([
  ["% cup sugar", "½ cup sugar"],
  ["1% cups flour", "1½ cups flour"],
  ["1 % cups flour", "1½ cups flour"],
  ["V2 tsp salt", "½ tsp salt"],
  ["1Y2 tsp salt", "1½ tsp salt"],
  ["12 cup milk", "½ cup milk"],
  ["1 2 cup milk", "½ cup milk"],
  ["134 cups milk", "1½ cups milk"],
  ["1 cups oats", "1½ cups oats"],
  ["2 cup oats", "½ cup oats"],
  ["cup raisins", "½ cup raisins"],
  ["h cup raisins", "½ cup raisins"],
  ["1 1/7 cups stock", "1½ cups stock"],
  ["/2 tsp mace", "½ tsp mace"],
  ["2¼ lb beef", "2½ lb beef"],
  ["1 can (14% oz) tomatoes", "1 can (14½ oz) tomatoes"],
  ["12 cup 2% milk", "½ cup 2% milk"],
  ["14 cup onion, in ¼ inch dice", "½ cup onion, in ¼ inch dice"],
  ["1 8-oz package dates", "½ 8-oz package dates"],
])("½ turns %s into %s", (line, expected) => {
  expect(applyFraction(line, "½")).toBe(expected)
})
