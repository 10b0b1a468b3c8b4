import { expect, test } from "vitest"
import { matchLine } from "./matchLine"
import { weighLine } from "./weighLine"

test.each([
  ["1 lb carrots", 454],
  ["2 cups flour", 250],
  ["2 cups (280 g) flour", 280],
  ["1 stick butter", 113],
  ["3 large eggs", 150],
  ["2-3 onions", 220],
  ["1 small onion", 77],
  ["4 cloves garlic", 12],
  ["1 cup sliced almonds", 92],
  ["2 (400 g) cans tomatoes", 800],
  ["2 cans tomatoes (400 g)", 800],
  ["1 can condensed milk", 397],
  ["1 x 400 g tin chickpeas", 240],
  ["4 salmon fillets (150 g)", 600],
  ["4 carrots (250 g)", 250],
  ["1 kg whole chicken", 680],
  ["1 kg boneless pork shoulder", 1000],
  ["1 kg beef bones", 0],
  ["5 cabbage leaves", 115],
  ["3 pineapple rings", 168],
  ["10 cauliflower florets", 200],
  ["6 chicken pieces", 766],
  ["2 pheasant breasts", 284],
  ["2 lamb steaks", 284],
  ["2 flank steaks", 1361],
  ["4 baby leeks", 89],
  ["4 baby carrots", 40],
  ["2 (10-inch) flour tortillas", 144],
  ["9-inch pie crust", 229],
  ["3 x 250g pork fillets", 750],
  ["2 tubs ricotta (250 g each, 2 cups total)", 500],
  ["1 egg, beaten with 1 tbsp milk", 50],
  ["1 cup flour, plus 20 g for the board", 125],
  ["1 onion (or 1 tsp onion powder)", 110],
  ["1 cup plus 2 tbsp (150 g) flour", 150],
])("weighs %j as %d g", (raw, expectedGrams) => {
  expect(Math.round(weighLine(matchLine(raw)))).toBe(expectedGrams)
})

test.each(["flour", "3 flour"])("has no weight for %j", (raw) => {
  expect(weighLine(matchLine(raw))).toBeUndefined()
})
