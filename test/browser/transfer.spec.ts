import { createPaprikaExport, createZip } from "@/test/builders/exportFiles"
import { MEAL_MASTER_TEXT, RECIPE_KEEPER_HTML } from "@/test/builders/exportTexts"
import { createDraft, createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import { readFileSync } from "node:fs"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  openTab,
} from "./support/actions"
import { expect, test } from "./support/fixtures"
import { downloadFrom, pickFileFrom, storeImages } from "./support/sharingActions"
import { dropFile, renderPhoto } from "./support/transferActions"

const TITLES = ["Lemon Loaf", "Plum Jam", "Scones"]
const PAPRIKA_EXPORT = createPaprikaExport(
  TITLES.map((title) => createDraft({ title, cookMin: 50 })),
)

function getCheckbox(page: Page, name: string) {
  return page.getByRole("checkbox", { name })
}

test("a bundle of two recipes with pages is added on a second device @check-9", async ({
  page,
  openSecondDevice,
}) => {
  await openApp(page)
  const titles = TITLES.slice(0, 2)
  const imageRefs = await storeImages(page, titles)
  const recipes = titles.map((title, index) =>
    createRecipeFields(
      { title },
      { pages: [{ id: title, imageRef: imageRefs[index], ocrText: title }] },
    ),
  )
  await openApp(page, { recipes, route: "share" })
  await getButton(page, "Tick all").click()
  await expect(page.getByRole("switch", { name: "Include scanned pages" })).toBeChecked()
  await getButton(page, "Share 2 recipes").click()
  const bundle = await downloadFrom(getButton(page, "Send a Butterdish file"))

  const friendPage = await openSecondDevice()
  await openTab(friendPage, "Add")
  await pickFileFrom(getButton(friendPage, /Open a recipe file/), bundle.path)
  await expect(friendPage.getByRole("checkbox", { checked: true })).toContainText(titles)
  await getButton(friendPage, "Add all").click()

  for (const title of titles) {
    await getRecipeCard(friendPage, title).click()
    await expect(getButton(friendPage, "Enlarge page 1").locator("img")).toHaveAttribute(
      "src",
      /^blob:/,
    )
    await getButton(friendPage, "Back").click()
  }
})

test("only ticked recipes are added, and one in the box starts unticked", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields({ title: "Lemon Loaf" })] })
  await dropFile(page, PAPRIKA_EXPORT)
  await expect(getCheckbox(page, "Lemon Loaf")).toContainText("Already in your box")
  await getCheckbox(page, "Scones").click()
  await getButton(page, "Add 1 recipe").click()

  await expect(getRecipeCard(page, "Plum Jam")).toBeVisible()
  await expect(getRecipeCard(page, "Lemon Loaf")).toHaveCount(1)
  await expect(getRecipeCard(page, "Scones")).toHaveCount(0)
})

test("an export that was zipped again keeps its picture and category", async ({ page }) => {
  await openApp(page)
  const photo = await renderPhoto(page, 120)
  const paprikaExport = createPaprikaExport(
    [createDraft({ categoryNames: ["Teatime"] })],
    () => photo,
  )
  await dropFile(page, createZip({ "Export/All.paprikarecipes": paprikaExport }))
  await getButton(page, "Add all").click()

  const card = getRecipeCard(page, "Lemon Loaf")
  await expect(card).toContainText("Teatime")
  await expect(card.locator("img[src^='blob:']")).toHaveJSProperty("naturalWidth", 120)
})

test("an import that a reload interrupts is completed by a second try", async ({ page }) => {
  await openApp(page)
  const photo = await renderPhoto(page, 20)
  const drafts = Array.from({ length: 60 }, (_, index) => createDraft({ title: `Dish ${index}` }))
  const paprikaExport = createPaprikaExport(drafts, (index) => (index === 55 ? photo : undefined))
  const stall = await page.evaluateHandle(() => ({
    reached: new Promise<void>((resolve) => {
      Worker.prototype.postMessage = () => resolve()
    }),
  }))
  await dropFile(page, paprikaExport)
  await getButton(page, "Add all").click()
  await stall.evaluate(({ reached }) => reached)

  await page.reload()
  await getButton(page, "Choose a file").waitFor()
  await dropFile(page, paprikaExport)
  await expect(getVisibleText(page, "50 are already in your box.")).toBeVisible()
  await getButton(page, "Add all").click()
  await expect(getVisibleText(page, "10 recipes added")).toBeVisible()
})

test("an unreadable file is refused, and another can then be opened", async ({ page }) => {
  await openApp(page)
  await dropFile(page, "Dear Jo, see you on Tuesday.")
  await expect(getVisibleText(page, "This file isn't a recipe bundle.")).toBeVisible()
  await dropFile(page, MEAL_MASTER_TEXT)
  await expect(getCheckbox(page, "Plum Cobbler")).toBeChecked()
})

test("a dropped picture does not open the preview", async ({ page }) => {
  await openApp(page, { route: "settings" })
  await dropFile(page, MEAL_MASTER_TEXT, "image/jpeg")
  await page.evaluate(() => new Promise(requestAnimationFrame))
  await expect(page).not.toHaveURL(/import-preview/)
})

test("the installed app opens the file that it was launched with", async ({ page }) => {
  await page.addInitScript((text) => {
    const files = [{ getFile: async () => new File([text], "gift.butterdish") }]
    const launchQueue = { setConsumer: (consume) => consume({ files }) }
    Object.defineProperty(window, "launchQueue", { value: launchQueue })
  }, MEAL_MASTER_TEXT)
  await openApp(page)
  await expect(getCheckbox(page, "Plum Cobbler")).toBeChecked()
})

test("a backup is offered for restoring, even inside another zip", async ({
  page,
  openSecondDevice,
}) => {
  await openApp(page, { recipes: [createRecipeFields()], route: "settings" })
  const backup = await downloadFrom(getButton(page, /^Save a backup/))

  const newPage = await openSecondDevice()
  await getScreenTitle(newPage).waitFor()
  await dropFile(newPage, createZip({ [backup.name]: readFileSync(backup.path) }))
  await getButton(newPage, "Restore this backup").click()
  await expect(getVisibleText(newPage, /^Your backup is restored/)).toBeVisible()
})

testAccessibility("importing a file", async ({ page, settings, checkState }) => {
  await openApp(page, { settings, recipes: [createRecipeFields()], route: "import-preview" })
  await checkState("transfer-choose")

  await dropFile(page, "Dear Jo")
  await getButton(page, "Choose another file").waitFor()
  await checkState("transfer-refused")

  await dropFile(page, PAPRIKA_EXPORT)
  await getCheckbox(page, "Lemon Loaf").scrollIntoViewIfNeeded()
  await checkState("transfer-list")

  const files = {
    a: PAPRIKA_EXPORT,
    b: RECIPE_KEEPER_HTML,
    "Christmas_puddings_from_1974.pdf": "%PDF-1.4",
  }
  await dropFile(page, createZip(files))
  await getButton(page, "See why").click()
  await getVisibleText(page, /^It is a picture or a PDF/).scrollIntoViewIfNeeded()
  await checkState("transfer-skipped")
})
