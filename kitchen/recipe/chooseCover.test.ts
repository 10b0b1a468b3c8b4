import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { chooseCover } from "./chooseCover"

const NEUTRAL_COVERS = ["pot", "bowl"]

describe("chooseCover", () => {
  it.each([
    ["Corn Chowder", "soup"],
    ["Brownies", "cake"],
    ["Two Seeded Loaves", "bread"],
    ["Quiche Lorraine", "pie"],
    ["Ginger Biscuits", "cookies"],
    ["Coleslaw", "salad"],
    ["Pot Roast", "roast"],
    ["Fish and Chips", "fish"],
    ["Mac & Cheese", "pasta"],
    ["Scrambled Eggs", "breakfast"],
    ["Hot Chocolate", "drink"],
    ["Plum Jam Recipe", "preserves"],
    ["CRÊPES", "breakfast"],
  ])("recognizes the dish in %s", (title, expected) => {
    expect(chooseCover(title)).toBe(expected)
  })

  it.each([
    ["Chicken Soup", "soup"],
    ["Fish Pie", "pie"],
    ["Tuna Pasta Salad", "salad"],
    ["Chicken, Leek and Ham Pie", "pie"],
    ["Coffee Cake", "cake"],
    ["Tea-Smoked Trout", "fish"],
    ["Jam Tarts", "pie"],
    ["Beef Stew", "pot"],
    ["Bread and Butter Pudding", "bowl"],
    ["All in One Sponge", "cake"],
    ["Melt in the Mouth Shortbread", "cookies"],
  ])("uses the head noun of %s", (title, expected) => {
    expect(chooseCover(title)).toBe(expected)
  })

  it.each([
    ["Crab Cakes", "fish"],
    ["Prawn Cocktail", "fish"],
    ["Meat Loaf", "roast"],
    ["Swiss Roll", "cake"],
    ["Gingerbread Men", "cookies"],
  ])("prefers the two-word term in %s", (title, expected) => {
    expect(chooseCover(title)).toBe(expected)
  })

  it.each([
    ["Pea Soup with Soda Bread", "soup"],
    ["Cod in Parsley Sauce", "fish"],
    ["Scones (good with jam)", "bread"],
    ["Our Favourite: Cherry Pie", "pie"],
    ["Biscuits for Tea", "cookies"],
  ])("ignores the accompaniment or subtitle in %s", (title, expected) => {
    expect(chooseCover(title)).toBe(expected)
  })

  it.each([
    "",
    "Roast Potatoes",
    "Coffee Whip",
    "Pears in Red Wine",
    "Pierogi",
    "Chicken Pizza",
    "Oat Bites (No Eggs)",
    "constructor",
    "饺子",
  ])("returns a neutral cover for %j", (title) => {
    expect(NEUTRAL_COVERS).toContain(chooseCover(title))
  })

  it("distributes unknown titles across both neutral covers", () => {
    const covers = ["Supper 1", "Supper 2"].map(chooseCover)
    expect(new Set(covers)).toEqual(new Set(NEUTRAL_COVERS))
  })

  it("is independent of letter case and surrounding white space", () => {
    fc.assert(
      fc.property(fc.string(), (title) => {
        expect(chooseCover(` ${title.toUpperCase()}\t`)).toBe(chooseCover(title))
      }),
      { seed: 1 },
    )
  })
})
