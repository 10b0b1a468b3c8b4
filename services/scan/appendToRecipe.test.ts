import { createScanPage } from "@/test/builders/scanBatch"
import { createWriteContext } from "@/test/builders/writeContext"
import { expect, test } from "vitest"
import { addRecipes } from "../records/draftWrites"
import { appendToRecipe } from "./appendToRecipe"

const [frontPage, backPage] = [1, 2]
  .map(createScanPage)
  .map(({ id, imageRef }) => ({ id, imageRef, ocrText: "" }))
const region = { pageIndex: 0, x: 0, y: 0, width: 1, height: 0.1 }
const backDraft = {
  title: "Topping",
  ingredients: ["% cup sugar"],
  steps: ["Sprinkle it on."],
  doubtful: [0],
  ingredientRegions: [region],
}

async function appendBack(appendCount: number) {
  const context = createWriteContext()
  const draft = { title: "Scones", ingredients: ["2 cups flour"], steps: ["Bake."] }
  await addRecipes(context, [{ id: "scones", sourceType: "scan", draft, pages: [frontPage] }])
  for (let count = 0; count < appendCount; count++) {
    await appendToRecipe(context.records, "scones", backDraft, [backPage])
  }
  return (await context.loadRecipes())[0]
}

test.each([1, 2])("%i appends of a page add its picture and text once", async (appendCount) => {
  expect(await appendBack(appendCount)).toMatchObject({
    title: "Scones",
    steps: ["Bake.", "Topping:", "Sprinkle it on."],
    pages: [frontPage, backPage],
  })
})

test("a doubtful line points at the appended page", async () => {
  const { ingredients } = await appendBack(1)
  expect(ingredients.filter((line) => line.doubtful)).toMatchObject([
    { raw: "% cup sugar", region: { pageIndex: 1 } },
  ])
})
