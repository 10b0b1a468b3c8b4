import { SAMPLE_RECIPES } from "@/kitchen/samples/sampleRecipes"
import { createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import { getButton, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"
import { capturePrintedHtml, storeImages } from "./support/sharingActions"

/** Prints to a real PDF, and returns the text of each sheet. */
async function printSheets(page: Page, format = "Letter") {
  const html = await capturePrintedHtml(page)
  const renderer = await page.context().newPage()
  await renderer.setContent(html)
  const data = new Uint8Array(await renderer.pdf({ format }))
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs")
  const pdf = await getDocument({ data }).promise
  const sheets: string[] = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent()
    sheets.push(items.map((item) => item.str + (item.hasEOL ? " " : "")).join(""))
  }
  return sheets
}

for (const format of ["Letter", "A4"]) {
  test(`a recipe of 12 ingredients and 7 steps fits one ${format} sheet`, async ({ page }) => {
    const recipe = createRecipeFields({
      prepMin: 20,
      cookMin: 50,
      ingredients: Array(12).fill("1½ cups plain flour, sifted"),
      steps: Array(7).fill(
        "Beat the butter and sugar until pale, then add the eggs one at a time and fold in the flour.",
      ),
      sourceUrl: "https://example.com/loaf",
    })
    await openApp(page, { recipes: [recipe], route: "print/recipe-1" })
    expect(await printSheets(page, format)).toHaveLength(1)
  })
}

test("each of 30 long steps is printed whole on one sheet", async ({ page }) => {
  const steps = Array.from(
    { length: 30 },
    (_, index) =>
      `Start${index}: ${"Stir the pot slowly and keep the heat low. ".repeat(6)}End${index}.`,
  )
  const recipe = createRecipeFields({ ingredients: Array(25).fill("2 onions"), steps })
  await openApp(page, { recipes: [recipe], route: "print/recipe-1" })
  const sheets = await printSheets(page)
  const splitSteps = steps.filter(
    (_, index) =>
      !sheets.some((sheet) => sheet.includes(`Start${index}:`) && sheet.includes(`End${index}.`)),
  )
  expect(splitSteps).toEqual([])
})

test("a recipe for 2 that is set to 6 is printed for 6", async ({ page }) => {
  const recipe = createRecipeFields({ servings: 2, ingredients: ["1 cup rice"] })
  await openApp(page, { recipes: [recipe], route: "recipe/recipe-1" })
  for (let count = 2; count < 6; count++) await getButton(page, "More servings").click()
  await getButton(page, "Print").click()
  await page.getByRole("heading", { name: "Print Preview" }).waitFor()
  expect(await printSheets(page)).toEqual([expect.stringMatching(/6 servings.*3 cups rice/)])
})

test("a photo is printed only after pictures are turned on", async ({ page }) => {
  await openApp(page)
  const [imageRef] = await storeImages(page, ["photo"])
  await openApp(page, { recipes: [createRecipeFields({}, { imageRef })], route: "print/recipe-1" })
  expect(await capturePrintedHtml(page)).not.toContain("<img")

  await page.getByRole("switch", { name: "Print pictures" }).check()
  await capturePrintedHtml(page)
  await expect(page.frameLocator("iframe").locator("img")).toHaveJSProperty("naturalWidth", 1200)
})

test("a category is printed as a cookbook with a title page and contents", async ({ page }) => {
  const titles = SAMPLE_RECIPES.filter(({ categoryNames }) => categoryNames.includes("Baking"))
    .map(({ title }) => title)
    .sort()
  await openApp(page)
  await getButton(page, "Load sample recipes").click()
  await getButton(page, "Print").click()
  await getButton(page, /Cookbook of/).click()
  await getButton(page.getByRole("dialog"), "Baking").click()
  await expect(getVisibleText(page, "Cookbook of: Baking")).toBeVisible()

  const [cover, contents, firstRecipe] = await printSheets(page)
  expect(cover).toMatch(new RegExp(`^Baking.*${titles.length} recipes`))
  expect(contents).toMatch(new RegExp(`^Contents.*${titles.join(".*")}`))
  expect(firstRecipe).toMatch(new RegExp(`^No. 1.*${titles[0]}`))
})
