import fc from "fast-check"
import { expect, test } from "vitest"
import { buildShoppingList } from "./shoppingList"

function buildList(items) {
  return buildShoppingList(
    items.map((item, index) => ({
      id: `item-${index}`,
      isChecked: false,
      createdAt: new Date(index).toISOString(),
      ...(typeof item === "string" ? { raw: item } : item),
    })),
  )
}

function listTexts(items) {
  return buildList(items).map((entry) => entry.text)
}

test.each([
  [["1 egg", "2 eggs, beaten"], "3 eggs"],
  [["1 onion, chopped", "1 onion, sliced"], "2 onions"],
  [["2 cups plain flour", "½ cup all-purpose flour"], "2½ cups plain flour"],
  [["4 tbsp milk", "1 cup milk"], "1¼ cups milk"],
  [["1 kg potatoes", "500 g potatoes"], "1.5 kg potatoes"],
  [["500 g minced beef", "250 g ground beef"], "750 g minced beef"],
  [["2 cloves garlic", "1 garlic clove"], "3 cloves garlic"],
  [["1 (14 oz) can tomatoes", "2 (14 oz) cans tomatoes"], "3 (14 oz) cans tomatoes"],
  [["2 zorbles", "1 zorble"], "3 zorbles"],
  [["butter, for frying", "butter, to serve"], "butter"],
  [["Kitchen roll", "kitchen roll"], "Kitchen roll"],
])("adds %j up to %j", (lines, expected) => {
  expect(listTexts(lines)).toEqual([expected])
})

test.each([
  ["a volume and a weight", ["1 cup flour", "200 g flour"]],
  ["a count and a weight", ["2 carrots", "200 g carrots"]],
  ["an amount and none", ["2 lemons", "lemons"]],
  ["a range and a number", ["2-3 leeks", "1 leek"]],
  ["different kinds", ["1 cup sugar", "1 cup brown sugar"]],
  ["different cuts", ["500 g minced beef", "500 g beef"]],
  ["different descriptions", ["200 g smoked ham", "100 g ham"]],
  ["different packing liquids", ["1 can tuna in oil", "1 can tuna in brine"]],
  ["different can sizes", ["1 (14 oz) can tomatoes", "1 (28 oz) can tomatoes"]],
  ["different can sizes after the name", ["1 can tomatoes (14 oz)", "1 can tomatoes (28 oz)"]],
  ["different tin sizes", ["400 g tin tomatoes", "200 g tin tomatoes"]],
  ["a line with a second amount", ["2 eggs plus 1 yolk", "1 egg"]],
])("keeps %s apart", (_, lines) => {
  expect(listTexts(lines)).toEqual(lines)
})

test("keeps a checked item apart from an unchecked one", () => {
  expect(listTexts([{ raw: "1 egg", isChecked: true }, "2 eggs"])).toEqual(["1 egg", "2 eggs"])
})

test("names each recipe of an entry once", () => {
  const items = ["Pie", "Cake", "Pie"].map((recipeTitle) => ({ raw: "1 egg", recipeTitle }))
  expect(buildList(items)[0].recipeTitles).toEqual(["Pie", "Cake"])
})

test("puts every item in exactly one entry", () => {
  const line = fc.oneof(fc.string(), fc.constantFrom("1 egg", "2 eggs", "0 eggs", "1 cup milk"))
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const itemIds = buildList(lines).flatMap((entry) => entry.itemIds)
      return itemIds.length === lines.length && new Set(itemIds).size === lines.length
    }),
    { seed: 1 },
  )
})
