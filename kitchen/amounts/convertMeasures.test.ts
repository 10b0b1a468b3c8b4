import { describe, expect, test } from "vitest"
import { annotateTemperatures, convertLine } from "./convertMeasures"

describe("convertLine", () => {
  test.each([
    ["1 cup cider", 1, "metric", "240 ml"],
    ["8 oz suet", 1, "metric", "225 g"],
    ["1½ lb plums", 2, "metric", "1.36 kg"],
    ["1-2 tbsp rum", 1, "metric", "15 ml to 30 ml"],
    ["1/2 tsp mace", 1, "metric", "2.5 ml"],
    ["2 leeks (about 1 lb)", 1, "metric", "450 g"],
    ["250 ml cider", 1, "us", "1 cup"],
    ["30 ml rum", 1, "us", "2 tbsp"],
    ["100g suet", 1, "us", "3½ oz"],
    ["225g suet", 2, "us", "1 lb"],
    ["200g lard, plus 1 tbsp for the tin", 1, "us", "7 oz"],
  ])("gives %s times %d in %s", (raw, factor, system, expected) => {
    expect(convertLine(raw, factor, system)).toBe(expected)
  })

  test.each([
    ["2 cups flour", "metric", "250 g"],
    ["250 g flour", "us", "2 cups"],
  ])("exchanges cups and grams in %s where a cup's weight is known", (raw, system, expected) => {
    expect(convertLine(raw, 1, system, 125)).toBe(expected)
  })

  test.each([
    ["1 pint milk", "470 ml US, 570 ml UK"],
    ["2 quarts stock", "1.89 l US, 2.27 l UK"],
    ["1 gallon cider", "3.79 l US, 4.55 l UK"],
  ])("gives both sizes of %s", (raw, expected) => {
    expect(convertLine(raw, 1, "metric")).toBe(expected)
  })

  test.each([
    ["1 pint (2 cups) milk", "470 ml"],
    ["1 pint (UK) milk", "570 ml UK"],
    ["1 pint blueberries (12 oz)", "340 g"],
  ])("uses the size that %s states", (raw, expected) => {
    expect(convertLine(raw, 1, "metric")).toBe(expected)
  })

  test.each(["1 (14 oz) can plums", "1 can plums (14 oz)", "14 oz can plums"])(
    "keeps the can size of %s when it is doubled",
    (raw) => {
      expect(convertLine(raw, 2, "metric")).toBe("2 x 400 g")
    },
  )

  test.each([
    ["1 cup cider", "original"],
    ["1 cup cider", "us"],
    ["1 cup (240 ml) cider", "metric"],
    ["100g/3½oz suet", "us"],
    ["100 g or ½ cup suet", "us"],
    ["3 eggs", "metric"],
    ["1 egg, beaten with 1 tbsp milk", "metric"],
    ["1 brisket, cut into 8 oz pieces", "metric"],
    ["2 quart baking dish", "metric"],
    ["1 pint cherry tomatoes", "metric"],
    ["Salt", "metric"],
  ])("gives nothing for %s in %s", (raw, system) => {
    expect(convertLine(raw, 1, system)).toBeUndefined()
  })
})

describe("annotateTemperatures", () => {
  test.each([
    ["Bake at 350°F.", "metric", "Bake at 350°F (180°C)."],
    ["Heat to 425 degrees and wait", "metric", "Heat to 425 degrees (220°C) and wait"],
    ["Bake at 375 for an hour", "metric", "Bake at 375 (190°C) for an hour"],
    ["Cook to 165 F inside", "metric", "Cook to 165 F (74°C) inside"],
    ["Warm to 105-110°F", "metric", "Warm to 105-110°F (41–43°C)"],
    ["Roast at gas mark 6", "metric", "Roast at gas mark 6 (200°C)"],
    ["Roast at Gas 6", "us", "Roast at Gas 6 (400°F)"],
    ["Heat to 180C/160C fan/gas 4", "us", "Heat to 180C (350°F)/160C fan/gas 4"],
    ["Freeze at -18°C", "us", "Freeze at -18°C (0°F)"],
    ["Start at 400°F, then 300°F", "metric", "Start at 400°F (200°C), then 300°F (150°C)"],
  ])("annotates %s in %s", (step, system, expected) => {
    expect(annotateTemperatures(step, system)).toBe(expected)
  })

  test.each([
    ["Bake at 350°F", "original"],
    ["Bake at 350°F", "us"],
    ["Bake at 350°F (175°C)", "metric"],
    ["Bake at 200C/400F/gas 6", "us"],
    ["Turn the tin 180 degrees", "us"],
    ["Add 2 C flour", "us"],
  ])("keeps %s in %s", (step, system) => {
    expect(annotateTemperatures(step, system)).toBe(step)
  })
})
