import { describe, expect, it } from "vitest"
import { readFirstDraft, readRecipes } from "@/test/builders/exportFiles"
import { MASTERCOOK_TEXT, MASTERCOOK_XML } from "@/test/builders/exportTexts"

describe("MasterCook text", () => {
  it.each([
    ["as exported", MASTERCOOK_TEXT],
    ["with Windows line ends", MASTERCOOK_TEXT.replaceAll("\n", "\r\n")],
    ["with a blank row in its table", MASTERCOOK_TEXT.replace("cream\n", "cream\n          \n")],
    ["with a row wrapped to the margin", MASTERCOOK_TEXT.replace(/ +-- and/, "and")],
    ["without indentation", MASTERCOOK_TEXT.replace(/^ +/gm, "")],
  ])("reads a recipe %s", async (_name, text) => {
    expect(await readFirstDraft(text)).toEqual({
      title: "Leek Gratin",
      ingredients: [
        "4 large leeks, trimmed, washed and sliced",
        "1 1/2 cups cream",
        "Topping:",
        "1/2 cup Gruyère, grated",
      ],
      steps: [
        "Soften the leeks in the cream over a low heat, then tip them into a dish.",
        "Scatter the cheese on top and bake until brown.",
      ],
      notes: "Good beside a roast.\n\nKeeps for two days in the fridge.\n\nSource: The café",
      servings: 4,
      prepMin: 20,
      cookMin: 45,
      totalMin: 65,
      sourceUrl: "https://example.com/gratin",
      categoryNames: ["Side Dishes", "Vegetables", "Winter"],
    })
  })

  it("reads the steps below an empty table", async () => {
    const draft = await readFirstDraft(MASTERCOOK_TEXT.replace(/ {3}4 [^]*grated\n/, ""))
    expect([draft.ingredients.length, draft.steps.length]).toEqual([0, 2])
  })
})

describe("MasterCook XML", () => {
  it("reads every field", async () => {
    expect((await readRecipes(MASTERCOOK_XML)).drafts).toEqual([
      {
        title: "Oat Biscuits",
        ingredients: ["1 1/2 cups oats", "½ cup butter, melted", "Icing:", "sugar & water"],
        steps: ["Stir and shape.", "Bake at 350°F."],
        notes: "They crisp as they cool.\n\nSource: Renée",
        yieldText: "24 biscuits",
        prepMin: 15,
        cookMin: 12,
        totalMin: 30,
        categoryNames: ["Baking"],
      },
    ])
  })

  it("skips a recipe that is cut short", async () => {
    const truncatedXml = MASTERCOOK_XML.slice(0, MASTERCOOK_XML.indexOf("<DirS>"))
    expect(await readRecipes(MASTERCOOK_XML + truncatedXml)).toMatchObject({
      drafts: [{ title: "Oat Biscuits" }],
      skipped: [{ name: "Oat Biscuits", reason: "damaged" }],
    })
  })
})
