import { describe, expect, it } from "vitest"
import { findDoubtfulAmounts } from "./findDoubtfulAmounts"
import { repairNumbers } from "./repairNumbers"
import { repairSpelling } from "./repairSpelling"

describe("repairNumbers", () => {
  it.each([
    ["11/2 cups flour", "1 1/2 cups flour"],
    ["l cup milk", "1 cup milk"],
    ["Iegg", "1 egg"],
    ["zest of I orange", "zest of 1 orange"],
    ["I/2 tsp salt", "1/2 tsp salt"],
    ["2 Ibs. beef", "2 lbs. beef"],
    ["8 0z cheese", "8 oz cheese"],
    ["Bake at 35O for Io minutes", "Bake at 350 for 10 minutes"],
    ["Bake at 3759 for 15minutes", "Bake at 375° for 15 minutes"],
    [".175g butter", "175g butter"],
    ["2. cups oats", "2 cups oats"],
  ])("repairs %s", (text, expected) => {
    expect(repairNumbers(text)).toBe(expected)
  })

  it.each([
    "34 cup sugar",
    "% cup sugar",
    ".5 lb beef",
    "1 l milk",
    "8oz cheese",
    "I butter the tin first",
  ])("leaves %s", (text) => {
    expect(repairNumbers(text)).toBe(text)
  })
})

describe("repairSpelling", () => {
  it.each([
    ["2 cups four", "2 cups flour"],
    ["on a foured board", "on a floured board"],
    ["1 eup miik", "1 cup milk"],
    ["APPIE PIE", "APPLE PIE"],
    ["1 cupsugar,sifted", "1 cup sugar, sifted"],
    ["1 tsp cinna mon", "1 tsp cinnamon"],
    ["1 onion. chopped", "1 onion, chopped"],
  ])("repairs %s", (text, expected) => {
    expect(repairSpelling(text)).toBe(expected)
  })

  it.each([
    "2 hake fillets",
    "Add the four eggs",
    "12 cupcakes",
    "1 tsp. salt",
    "1 med. onion",
    "200 g Mehl",
  ])("leaves %s", (text) => {
    expect(repairSpelling(text)).toBe(text)
  })
})

describe("findDoubtfulAmounts", () => {
  const findDoubtful = (texts, source) =>
    findDoubtfulAmounts(texts.map((text) => ({ text, sources: [{ text, ...source }] }))).map(
      (index) => texts[index],
    )

  it.each([
    "cup sugar",
    "% cup sugar",
    "1% cups sugar",
    "34 cup sugar",
    "12 tsp salt",
    "112 cups flour",
    "V2 cup milk",
    "y cup milk",
    "1/ cups milk",
    "1/7 cup milk",
    "1 2 cup milk",
    "2s cup milk",
    "1 cups flour",
    "1/2 teaspoons soda",
    "2 cup flour",
    "12 onion",
    "red onion, sliced",
    "0 g butter",
  ])("flags %s however confident the recogniser is", (text) => {
    expect(findDoubtful([text], { confidence: 0.99 })).toEqual([text])
  })

  it.each([
    "1½ cups flour",
    "1 1/2 c. flour",
    "½ cup sugar",
    "12 eggs",
    "12 oz cheese",
    "250g butter",
    "2-3 tbsp milk",
    "1 cup 2% milk",
    "1 (14 oz.) can tomatoes",
    "1 8-ounce package cream cheese",
    "100g/4oz sugar",
    "4 fl oz cream",
    "100g 70% chocolate",
    "2 x 400g tins beans",
    "Salt",
    "salt and pepper",
    "A pinch of mace",
  ])("accepts %s", (text) => {
    expect(findDoubtful([text], { confidence: 0.99 })).toEqual([])
  })

  it("flags a number that the recogniser doubts", () => {
    expect(
      findDoubtful(["⅓ cup milk"], { confidence: 0.99, hasDoubtfulNumber: true }),
    ).toHaveLength(1)
  })

  it("flags a repaired amount", () => {
    expect(
      findDoubtful(["1 1/2 cups milk"], { confidence: 0.99, text: "11/2 cups milk" }),
    ).toHaveLength(1)
  })

  it.each([
    [
      "what could be a fraction sign",
      ["1 cup milk", "2 tsp salt", "2 cups flour", "1 onion", "200 g rice"],
      ["1 cup milk", "2 tsp salt"],
    ],
    [
      "more where a sign was visibly lost",
      ["% cup milk", "2 cups flour", "1 onion", "2 eggs"],
      ["% cup milk", "2 cups flour", "1 onion"],
    ],
    [
      "nothing where fractions are printed with a slash",
      ["1/2 cup milk", "3/4 cup oats", "1 cup flour"],
      [],
    ],
  ])("without confidences, flags %s", (_, texts, expected) => {
    expect(findDoubtful(texts, {})).toEqual(expected)
  })
})
