import { describe, expect, it } from "vitest"
import { readFirstDraft, readRecipes } from "@/test/builders/exportFiles"
import { PLAIN_TEXT } from "@/test/builders/exportTexts"

const STEPS = ["Stir everything together in a dish.", "Bake slowly for two hours."]

describe("plain text", () => {
  it("reads a recipe and marks it for review", async () => {
    expect(await readFirstDraft(PLAIN_TEXT)).toEqual({
      title: "Rice Pudding",
      ingredients: ["½ cup rice", "2 cups milk", "2 tbsp crème fraîche"],
      steps: STEPS,
      servings: 4,
      needsReview: true,
    })
  })

  it.each([
    ["a blank line", "\n", "Sago Pudding"],
    ["a blank line, before a title that starts with a verb", "\n", "Roast Plums"],
    ["a rule", "\n-----\n", "Sago Pudding"],
    ["a page break", "\f", "Sago Pudding"],
    ["a Markdown title", "\n# ", "Sago Pudding"],
  ])("splits recipes at %s", async (_name, separator, title) => {
    const text = PLAIN_TEXT + separator + PLAIN_TEXT.replace("Rice Pudding", title)
    expect((await readRecipes(text)).drafts).toMatchObject([
      { title: "Rice Pudding", steps: STEPS },
      { title, steps: STEPS, servings: 4 },
    ])
  })

  it.each(["For the sauce", "Icing"])("keeps the part %j with its recipe", async (heading) => {
    const part = `\n${heading}\n\nIngredients\n1 cup sugar\n2 tbsp water\n\nMethod\nStir until smooth.\n`
    expect((await readRecipes(PLAIN_TEXT + part)).drafts).toHaveLength(1)
  })
})
