import Papa from "papaparse"
import { describe, expect, it } from "vitest"
import { readFirstDraft, readRecipes } from "@/test/builders/exportFiles"
import { PLAN_TO_EAT_CSV } from "@/test/builders/exportTexts"

const ROWS = Papa.parse<string[]>(PLAN_TO_EAT_CSV.trim()).data

describe("Plan to Eat", () => {
  it("reads every field", async () => {
    expect(await readFirstDraft(PLAN_TO_EAT_CSV)).toEqual({
      title: "Soda Bread",
      ingredients: ["Dough:", "4 cups flour", "1½ cups buttermilk, cold"],
      steps: ["Mix to a soft dough.", "Bake until it sounds hollow."],
      notes: "Quick, and good warm.\n\nSource: Gran",
      servings: 8,
      yieldText: "1 loaf",
      prepMin: 10,
      cookMin: 35,
      totalMin: 45,
      sourceUrl: "https://example.com/soda",
      categoryNames: ["Breads", "Irish", "Easy"],
    })
  })

  it.each([
    ["semicolons", Papa.unparse(ROWS, { delimiter: ";" })],
    ["tabs", Papa.unparse(ROWS, { delimiter: "\t" })],
    ["every cell quoted", Papa.unparse(ROWS, { quotes: true })],
    ["reordered columns", Papa.unparse(ROWS.map((row) => [...row].reverse()))],
    ["title rows", `sep=,\nMy recipes,,\n\n${PLAN_TO_EAT_CSV}`],
    ["empty rows", `${PLAN_TO_EAT_CSV},,,\n\n`],
    ["a footnote", `${PLAN_TO_EAT_CSV}Exported on Monday`],
    ["renamed columns", PLAN_TO_EAT_CSV.replace("Title", "Name").replace("Directions", "METHOD")],
    ["a repeated header row", PLAN_TO_EAT_CSV + ROWS[0].join(",")],
  ])("reads a spreadsheet's copy with %s", async (_name, text) => {
    expect((await readRecipes(text)).drafts).toEqual((await readRecipes(PLAN_TO_EAT_CSV)).drafts)
  })

  it("skips a row whose quotation is never closed", async () => {
    const { skipped } = await readRecipes(`${PLAN_TO_EAT_CSV}Torn,,"Half a`)
    expect(skipped).toEqual([{ name: "Torn", reason: "damaged" }])
  })
})
