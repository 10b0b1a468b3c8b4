import { describe, expect, test } from "vitest"
import { scaleLine, splitScaledLine } from "./scaleLine"

describe.each([
  [
    "makes units and nouns agree",
    [
      ["1 cup cider", 2, "2 cups cider"],
      ["2 lbs. plums", 0.5, "1 lb. plums"],
      ["1 bay leaf", 3, "3 bay leaves"],
      ["2 eggs, beaten", 0.5, "1 egg, beaten"],
      ["1 egg white", 2, "2 egg whites"],
      ["2 red chillies", 0.5, "1 red chilli"],
      ["1 leg of lamb", 2, "2 legs of lamb"],
      ["1 pear or quince", 2, "2 pears or quinces"],
      ["1 red or white onion", 2, "2 red or white onions"],
      ["1 small bunch dill", 2, "2 small bunches dill"],
      ["1 star anise", 2, "2 star anise"],
      ["half an apple", 2, "1 apple"],
      ["Zest of an orange", 2, "Zest of 2 oranges"],
    ],
  ],
  [
    "rounds to what a cook can measure",
    [
      ["1 cup oats", 2 / 3, "⅔ cup oats"],
      ["3/4 cup oats", 0.5, "6 tbsp oats"],
      ["3/4 cup oats", 1.5, "1 cup plus 2 tbsp oats"],
      ["1 tbsp rum", 1 / 3, "1 tsp rum"],
      ["3/4 tsp mace", 0.5, "⅜ tsp mace"],
      ["1/8 tsp mace", 0.25, "a pinch of mace"],
      ["3/4 lb plums", 1.5, "1 lb 2 oz plums"],
      ["1 kg plums", 0.25, "250 g plums"],
      ["175g suet", 0.5, "88g suet"],
      ["7 g yeast", 0.5, "3.5 g yeast"],
      ["2,5 l water", 0.5, "1,25 l water"],
      ["1 egg", 0.02, "¼ egg"],
    ],
  ],
  [
    "scales every amount in a line",
    [
      ["1 cup (225 g) lard", 2, "2 cups (450 g) lard"],
      ["500g/1lb 2oz plums", 0.5, "250g/9oz plums"],
      ["1/2 cup (1 stick) butter", 2, "1 cup (2 sticks) butter"],
      ["2 leeks (about 1 lb)", 2, "4 leeks (about 2 lb)"],
      ["1 egg plus 1 yolk", 2, "2 eggs plus 2 yolks"],
      ["1 tsp dried sage or 1 tbsp fresh", 2, "2 tsp dried sage or 2 tbsp fresh"],
      ["2 tbsp juice (from 1 lime)", 2, "4 tbsp juice (from 2 limes)"],
      ["2 (15 oz) cans beans (3 cups)", 2, "4 (15 oz) cans beans (6 cups)"],
      ["1/2 cup + 2 tbsp oats", 2, "1¼ cups oats"],
      ["1 tsp yeast in 1/4-cup water", 2, "2 tsp yeast in ½-cup water"],
      ["1 lb pears (3 small, 5 oz each)", 2, "2 lb pears (6 small, 5 oz each)"],
      ["3–4 plums", 2, "6–8 plums"],
      ["1/4-1/2 cup oats", 0.5, "2-4 tbsp oats"],
      ["100g-150g oats", 2, "200g-300g oats"],
      ["70% chocolate, 50 g", 2, "70% chocolate, 100 g"],
    ],
  ],
  [
    "keeps the size of each item",
    [
      ["1 can (15 oz) hominy", 2, "2 cans (15 oz) hominy"],
      ["1 15-ounce can hominy", 2, "2 15-ounce cans hominy"],
      ["1-15 oz can hominy", 2, "2 x 15 oz cans hominy"],
      ["400g/14oz tin plums", 2, "2 x 400g/14oz tins plums"],
      ["2 trout, about 300g/10oz each", 2, "4 trout, about 300g/10oz each"],
      ["4 cod fillets (5 oz)", 2, "8 cod fillets (5 oz)"],
      ["Two 1/2-lb steaks", 2, "4 x 1/2-lb steaks"],
      ["2-inch piece ginger", 2, "2 x 2-inch pieces ginger"],
    ],
  ],
  [
    "keeps numbers that are not amounts",
    [
      ["1 cup milk (110°F)", 2, "2 cups milk (110°F)"],
      ["1 cup milk at 40 C", 2, "2 cups milk at 40 C"],
      ["1 lb 80/20 beef", 2, "2 lb 80/20 beef"],
      ["1 lb shrimp (16-20)", 2, "2 lb shrimp (16-20)"],
      ["1 pear, cut into 8 wedges", 2, "2 pears, cut into 8 wedges"],
      ["1 tbsp lard for a 2 lb loaf tin", 2, "2 tbsp lard for a 2 lb loaf tin"],
      ["1 tbsp lard for a 9 x 13-inch pan", 2, "2 tbsp lard for a 9 x 13-inch pan"],
      ["1 pear (see note 2) ($0.40)", 2, "2 pears (see note 2) ($0.40)"],
      ["1) 2 pears", 2, "1) 4 pears"],
      ["1 pear per person", 2, "1 pear per person"],
      ["20cm round cake tin", 2, "20cm round cake tin"],
      ["For the 2 crusts:", 2, "For the 2 crusts:"],
    ],
  ],
  [
    "shows a line at its base size as written",
    [
      ["1/8 tsp mace", 1, "1/8 tsp mace"],
      ["2/3  cups buttermilk", 1, "2/3  cups buttermilk"],
      ["two carrots", 1, "two carrots"],
      ["0.66666668653488 cup oats", 1, "⅔ cup oats"],
    ],
  ],
  [
    "ignores a factor that is not a positive number",
    [
      ["3 carrots", NaN, "3 carrots"],
      ["3 carrots", 0, "3 carrots"],
      ["3 carrots", Infinity, "3 carrots"],
    ],
  ],
])("scaleLine %s", (_, cases) => {
  test.each(cases)("%s times %d", (raw, factor, expected) => {
    expect(scaleLine(raw, factor)).toBe(expected)
  })
})

test.each([
  [1, ["1 cup", "200 g"]],
  [2, ["2 cups", "400 g"]],
])("splitScaledLine marks the amounts at factor %d", (factor, expected) => {
  const segments = splitScaledLine("1 cup (200 g) pears in 1-inch dice", factor)
  expect(segments.filter(({ isAmount }) => isAmount).map(({ text }) => text)).toEqual(expected)
})

test.each([
  ["¼ pint cream", 0.75, "0.19 pint cream"],
  ["1 quart stock", 1 / 6, "⅓ pint stock"],
])("%j scaled by %d is right for both US and British pints", (raw, factor, expected) => {
  expect(scaleLine(raw, factor)).toBe(expected)
})
