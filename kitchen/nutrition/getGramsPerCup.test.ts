import { expect, test } from "vitest"
import { getGramsPerCup } from "./getGramsPerCup"

test.each([
  ["1 1/2 cups all-purpose flour", 125],
  ["2 cups plain flour, sifted", 125],
  ["1 cup bread flour", 137],
  ["¾ cup caster sugar", 200],
  ["1 cup firmly packed dark brown sugar", 220],
  ["2 cups icing sugar", 120],
  ["2 cups sifted icing sugar", 100],
  ["1/2 cup (1 stick) unsalted butter, softened", 227],
  ["1 cup melted butter", 227],
  ["1 cup grated Parmesan cheese", 100],
  ["1 cup rolled oats", 81],
  ["1 cup chopped walnuts", 117],
  ["1 cup walnuts, chopped", 100],
  ["1 cup ground almonds", 95],
  ["1 cup raspberries", 123],
  ["⅓ cup honey", 339],
])("a cup in %j weighs %d g", (raw, expectedGrams) => {
  expect(Math.round(getGramsPerCup(raw))).toBe(expectedGrams)
})

test.each([
  ["a liquid", "1 cup milk"],
  ["an unknown food", "1 cup zorbleweed"],
  ["an unknown kind of a known food", "1 cup acorn flour"],
  ["a different product", "1 cup coconut flour"],
  ["a food with another's figures", "1 cup gluten-free flour"],
  ["an unknown preparation", "1 cup sifted flour"],
  ["an aerated food", "1 cup whipped butter"],
  ["a cooked grain", "2 cups cooked rice"],
  ["a state after the name", "2 cups rice, cooked"],
  ["a kind after the name", "1 cup sugar, powdered"],
  ["another food after the name", "1 cup flour (coconut)"],
  ["a dried form of a fresh food", "1 cup dried strawberries"],
  ["a melted solid", "1 cup melted chocolate chips"],
  ["a packed cup of a food that is measured loose", "1 cup packed almond flour"],
  ["a heaped cup", "1 heaped cup flour"],
  ["a choice of foods", "1 cup sugar or honey"],
])("has no cup weight for %s", (_, raw) => {
  expect(getGramsPerCup(raw)).toBeUndefined()
})
