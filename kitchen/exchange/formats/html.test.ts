import { describe, expect, it } from "vitest"
import { readFirstDraft, readRecipes } from "@/test/builders/exportFiles"
import {
  COPY_ME_THAT_HTML,
  PAPRIKA_HTML,
  RECIPE_KEEPER_HTML,
  WEB_PAGE_HTML,
} from "@/test/builders/exportTexts"

describe("HTML exports", () => {
  it("reads Recipe Keeper", async () => {
    expect(await readFirstDraft(RECIPE_KEEPER_HTML)).toEqual({
      title: "Pear Tart",
      ingredients: ["Pastry:", "1½ cups flour", "FILLING:", "4 pears"],
      steps: ["Line the tin.", "Fill & bake."],
      notes: "Serve with crème.\n\nSource: The blue notebook",
      servings: 6,
      yieldText: "6-8",
      prepMin: 20,
      cookMin: 65,
      categoryNames: ["Dessert", "Pastry", "Fruit"],
      isFavorite: true,
    })
  })

  it("reads Copy Me That", async () => {
    expect(await readFirstDraft(COPY_ME_THAT_HTML)).toEqual({
      title: "Bean Salad",
      ingredients: ["2 cans beans", "Dressing:", "¼ cup oil"],
      steps: ["Rinse the beans.", "Toss with the oil."],
      notes: "A picnic dish.\n\nBetter next day.",
      servings: 4,
      sourceUrl: "https://example.com/bean-salad",
      categoryNames: ["lunch"],
      isFavorite: true,
    })
  })

  it("reads Paprika", async () => {
    expect(await readFirstDraft(PAPRIKA_HTML)).toEqual({
      title: "Pea Soup",
      ingredients: ["1½ lb peas", "Mint"],
      steps: ["Simmer.", "Purée."],
      notes: "Freezes well.",
      servings: 4,
      prepMin: 10,
      sourceUrl: "https://example.com/soup",
      categoryNames: ["Soups", "Spring"],
    })
  })

  it("reads a saved web page", async () => {
    expect(await readFirstDraft(WEB_PAGE_HTML)).toMatchObject({
      title: "Crêpes",
      ingredients: ["1½ cups milk", "2 eggs", "1 cup flour"],
      steps: ["Whisk everything together.", "Fry thinly."],
    })
  })

  it.each([
    ["Recipe Keeper", RECIPE_KEEPER_HTML, "Pear Tart"],
    ["Copy Me That", COPY_ME_THAT_HTML, "Bean Salad"],
    ["schema.org", WEB_PAGE_HTML, "Crêpes"],
  ])("reads every recipe of a %s page", async (_name, html, title) => {
    const { drafts } = await readRecipes(html + html.replaceAll(title, "Second"))
    expect(drafts.map((draft) => draft.title)).toEqual([title, "Second"])
  })
})
