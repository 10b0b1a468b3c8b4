import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { parseLine } from "./parseLine"

describe("parseLine", () => {
  test.each([
    ["3½ teaspoons mustard", 3.5],
    ["2 1/4 cups oats", 2.25],
    ["1-3/4 cups oats", 1.75],
    ["1 and 1/2 cups oats", 1.5],
    ["11/2 cups oats", 1.5],
    ["3⁄4 cup oats", 0.75],
    [".5 cup oats", 0.5],
    ["2,5 kg plums", 2.5],
    ["1,250 kg plums", 1.25],
    ["1,500 g plums", 1500],
    ["1.500 g plums", 1500],
    ["three plums", 3],
    ["one and a half cups oats", 1.5],
    ["three-quarters of a cup oats", 0.75],
    ["half a dozen plums", 6],
    ["an apple", 1],
    ["• about 2 cups oats", 2],
    ["1 cup plus 2 tbsp oats", 1.125],
    ["1 cup minus 2 tbsp oats", 0.875],
    ["1lb 4oz plums", 1.25],
  ])("reads the quantity of %s", (raw, expected) => {
    expect(parseLine(raw).quantity).toBe(expected)
  })

  test.each([
    ["2-3 plums", 2, 3],
    ["1 to 1½ cups oats", 1, 1.5],
    ["3 or 4 plums", 3, 4],
    ["750g–1kg plums", 750, 1000],
  ])("reads both ends of %s", (raw, quantity, quantityMax) => {
    expect(parseLine(raw)).toMatchObject({ quantity, quantityMax })
  })

  test.each([
    ["2 T. lard", "tbsp"],
    ["1 t nutmeg", "tsp"],
    ["2 heaped Tablespoons jam", "tbsp"],
    ["1 C. rice", "cup"],
    ["4 fl. oz. sherry", "fl oz"],
    ["200ml/7fl oz cider", "ml"],
    ["2 (15 oz) cans hominy", "can"],
    ["1-15 oz can hominy", "can"],
    ["1 No. 2 can hominy", "can"],
    ["4 garlic cloves", "clove"],
    ["Pinch of mace", "pinch"],
    ["2 large eggs", undefined],
    ["4 cloves", undefined],
    ["2 strip steaks", undefined],
  ])("reads the unit of %s", (raw, expected) => {
    expect(parseLine(raw).unit).toBe(expected)
  })

  test.each([
    ["1 cup finely chopped pecans, toasted", "pecans"],
    ["2 lb boneless, skinless turkey thighs", "boneless, skinless turkey thighs"],
    ["50g/2oz lard or dripping for the tin", "lard or dripping"],
    ["1 cup (2 sticks) butter (not margarine)", "butter"],
    ["4 bone in, skin on duck legs", "bone in, skin on duck legs"],
    ["500 g minced lamb", "minced lamb"],
    ["3 pears peeled and cored", "pears"],
    ["1 cup 2% milk", "2% milk"],
    ["1 tsp five spice", "five spice"],
    ["Juice of 2 limes", "limes"],
    ["To serve: soured cream", "soured cream"],
    ["2 cups peas, beans, and corn", "peas, beans, and corn"],
    ["2 cups low-salt, gluten-free stock", "low-salt, gluten-free stock"],
    ["3 pickled, spiced pears", "pickled, spiced pears"],
    ["6 egg-sized turnips", "turnips"],
    ["1 cup well-drained spinach", "spinach"],
    ["2 cups cubes of stale bread", "stale bread"],
    ["2 trout gutted and scaled", "trout"],
    ["4 leeks no thicker than a thumb", "leeks"],
  ])("reads the name of %s", (raw, expected) => {
    expect(parseLine(raw).name).toBe(expected)
  })

  test.each(["Suet, 75 g", "Suet 75g", "Suet - 75 g", "Suet (about 75 g)", "Suet: 75 g"])(
    "reads the late amount of %s",
    (raw) => {
      expect(parseLine(raw)).toEqual({ quantity: 75, unit: "g", name: "Suet" })
    },
  )

  test.each([
    "For the 2 crusts:",
    "2% milk",
    "10-grain bread",
    "half and half",
    "a little oil",
    "lard for a 9x13 pan",
  ])("finds no quantity in %s", (raw) => {
    expect(parseLine(raw).quantity).toBeUndefined()
  })

  test("gives any text that is not blank a name", () => {
    const texts = fc.string({ unit: "binary" }).filter((raw) => raw.trim() !== "")
    fc.assert(
      fc.property(texts, (raw) => parseLine(raw).name !== ""),
      { seed: 1 },
    )
  })
})
