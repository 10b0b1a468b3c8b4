import { describe, expect, it } from "vitest"
import { readFirstDraft, readRecipes } from "@/test/builders/exportFiles"
import { MASTERCOOK_TEXT, MEAL_MASTER_TEXT } from "@/test/builders/exportTexts"

const EXPECTED_DRAFT = {
  title: "Plum Cobbler",
  ingredients: [
    "2 lb Plums; halved and stoned",
    "1/2 cup Sugar",
    "1 tsp Cinnamon",
    "pinch Salt",
    "TOPPING:",
    "1 1/2 cups Flour",
    "2 tbsp Crème fraîche",
    "1 large Egg",
  ],
  steps: [
    "Heat the oven to 375 F. Toss the plums with the sugar, cinnamon and salt, and spread them in a dish.",
    "Stir the topping together, spoon it over and bake for 40 minutes.",
  ],
  servings: 6,
  categoryNames: ["Puddings", "Fruit"],
}

function readBody(lines: string[]) {
  return readFirstDraft(
    ["----- Recipe via Meal-Master", "Title: Test", "", ...lines, "-----"].join("\n"),
  )
}

describe("Meal-Master", () => {
  it.each([
    ["as exported", MEAL_MASTER_TEXT],
    ["with the older dashed markers", MEAL_MASTER_TEXT.replaceAll("MMMMM", "-----")],
    ["with DOS line ends and padding", `${MEAL_MASTER_TEXT.replaceAll("\n", " \r\n")}\x1a\0\0`],
    ["inside a letter", `Dear all,\n\n${MEAL_MASTER_TEXT}\nWith love`],
    ["indented", MEAL_MASTER_TEXT.replace(/^/gm, "    ")],
    ["with tabs", MEAL_MASTER_TEXT.replace(/^ {8}/gm, "\t")],
    ["with no-break spaces", MEAL_MASTER_TEXT.replaceAll(" ", "\u00a0")],
    ["without an end marker", MEAL_MASTER_TEXT.replace(/MMMMM\n$/, "")],
  ])("reads a recipe %s", async (_name, text) => {
    expect((await readRecipes(text)).drafts).toEqual([EXPECTED_DRAFT])
  })

  it.each([
    [
      "t and T by their case",
      ["      1 t  Salt", "      1 T  Oil"],
      { ingredients: ["1 tsp Salt", "1 tbsp Oil"] },
    ],
    [
      "a name that starts like a unit code",
      ["      1    T bone steak"],
      { ingredients: ["1 T bone steak"] },
    ],
    [
      "steps directly below the ingredients",
      ["      2 ea Eggs", "  Boil them in", "  2 cups water."],
      { ingredients: ["2 Eggs"], steps: ["Boil them in 2 cups water."] },
    ],
    [
      "numbered steps in one paragraph",
      ["      2    Eggs", "", "  1. Boil the eggs.", "  2. Peel them."],
      { steps: ["Boil the eggs.", "Peel them."] },
    ],
    [
      "a heading among the steps",
      ["      2    Eggs", "", "  Boil.", "-------TO SERVE-------", "  Peel."],
      { steps: ["Boil.", "TO SERVE:", "Peel."] },
    ],
    [
      "a centred line below the steps",
      ["      2    Eggs", "", "  Boil.", "", "              From Gran"],
      { ingredients: ["2 Eggs"], steps: ["Boil.", "From Gran"] },
    ],
    [
      "rows that have lost their columns",
      ["2 c Flour", "1 ts Salt", "", "Mix well."],
      { ingredients: ["2 cups Flour", "1 tsp Salt"], steps: ["Mix well."] },
    ],
    [
      "an unaligned row that happens to fit the columns",
      ["2 c Flour", "1 1/2-2 ts Salt", "3 Eggs", "", "Mix well."],
      { ingredients: ["2 cups Flour", "1 1/2-2 tsp Salt", "3 Eggs"] },
    ],
    [
      "a misaligned last row",
      ["      2 c  Flour", "    100 grams Butter", "", "  Rub in."],
      { ingredients: ["2 cups Flour", "100 grams Butter"], steps: ["Rub in."] },
    ],
    [
      "an unknown unit code",
      ["      2 c  Flour", "      1 bx Raisins", "", "  Mix."],
      { ingredients: ["2 cups Flour", "1 bx Raisins"] },
    ],
  ])("reads %s", async (_name, lines, expected) => {
    expect(await readBody(lines)).toMatchObject(expected)
  })

  it("reads a collection that also holds MasterCook recipes", async () => {
    const { drafts } = await readRecipes(MEAL_MASTER_TEXT + MASTERCOOK_TEXT + MEAL_MASTER_TEXT)
    expect(drafts.map(({ title }) => title)).toEqual([
      "Plum Cobbler",
      "Leek Gratin",
      "Plum Cobbler",
    ])
  })
})
