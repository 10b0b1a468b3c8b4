import { CARDS } from "@/test/builders/scanCards"
import type { Page } from "@playwright/test"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getField,
  getRecipeCard,
  getVisibleText,
  openApp,
  startAdding,
} from "./support/actions"
import { installFakeCamera, showCardToCamera } from "./support/fakeCamera"
import { expect, test } from "./support/fixtures"
import {
  RECOGNITION_WAIT,
  chooseFiles,
  renderCard,
  renderPdf,
  seedScan,
} from "./support/scanActions"

installFakeCamera()

async function decideRecipe(page: Page, position: string, decision: "Accept" | "Skip") {
  await getVisibleText(page, `Recipe ${position}`).waitFor(RECOGNITION_WAIT)
  await getButton(page, decision).click()
}

test("of three scanned pages, the two accepted are saved with their pages @check-6", async ({
  page,
}) => {
  test.slow()
  await showCardToCamera(page, CARDS.soup)
  await openApp(page)
  await startAdding(page, "Scan a Stack")
  await chooseFiles(page, "Choose from library", [await renderCard(page, CARDS.scones)])
  await getButton(page, "Photograph more").click()
  for (const pageCount of ["2 pages", "3 pages"]) {
    await getButton(page, "Take the picture").click()
    await getVisibleText(page, pageCount).waitFor()
  }
  await getButton(page, "Review recipes").click()
  await decideRecipe(page, "1 of 3", "Accept")
  await decideRecipe(page, "2 of 3", "Accept")
  await decideRecipe(page, "3 of 3", "Skip")
  await getButton(page, "Finish").click()

  await expect(getButton(page, /Scones|Soup/)).toHaveText(["Carrot Soup", "Cheese Scones"])
  for (const title of ["Cheese Scones", "Carrot Soup"]) {
    await getRecipeCard(page, title).click()
    const pageImage = getButton(page, /^Enlarge page/).locator("img")
    await pageImage.scrollIntoViewIfNeeded()
    await expect(pageImage).toHaveJSProperty("naturalWidth", CARDS.soup.width)
    await getButton(page, "Back").click()
  }
})

test("a killed scan continues with its decisions and corrections", async ({ page, context }) => {
  await seedScan(page, "stack", [CARDS.soup, CARDS.handwritten, CARDS.misreadScones])
  await openApp(page, { route: "scan/review" })
  await decideRecipe(page, "1 of 3", "Accept")
  await decideRecipe(page, "2 of 3", "Skip")
  await getButton(page, "Change to ¾").click()
  await getButton(page, "Change to ½").click()

  const reopenedPage = await context.newPage()
  await openApp(reopenedPage)
  await page.close()
  await getButton(reopenedPage, "Continue your scan").click()
  await expect(getVisibleText(reopenedPage, "Recipe 3 of 3")).toBeVisible()
  await expect(getField(reopenedPage, "Ingredient 2")).toHaveValue("½ cup grated cheese")
})

test("a double tap on Accept saves one recipe", async ({ page }) => {
  await seedScan(page, "stack", [CARDS.scones, CARDS.soup])
  await openApp(page, { route: "scan/review" })
  await getButton(page, "Accept").dblclick()
  await expect(getVisibleText(page, "Recipe 2 of 2")).toBeVisible()
  await openApp(page)
  await expect(getButton(page, /Scones|Soup/)).toHaveText(["Cheese Scones"])
})

test("a recipe that is saved from the Editor counts as accepted", async ({ page }) => {
  await seedScan(page, "stack", [CARDS.scones])
  await openApp(page, { route: "scan/review" })
  await getButton(page, "Edit").click()
  await getButton(page, "Save").click()
  await expect(getVisibleText(page, "1 recipe is in your box")).toBeVisible()
})

test("a badly read page can be kept as a picture, without its text", async ({ page }) => {
  await seedScan(page, "stack", [CARDS.misreadScones])
  await openApp(page, { route: "scan/review" })
  await getButton(page, "Keep as a picture").click()
  await getButton(page, "Keep only the picture").click()
  await getButton(page, "Finish").click()
  await getRecipeCard(page, "Cheese Scones").click()
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Original page"])
})

test("the pinned page scrolls to the second of its recipes", async ({ page }) => {
  await seedScan(page, "stack", [CARDS.twoRecipes])
  await openApp(page, { route: "scan/review" })
  await expect(getVisibleText(page, "Enlarge page 1")).toBeInViewport()
  await decideRecipe(page, "1 of 2", "Skip")
  await expect(getField(page, "Title")).toHaveValue("Carrot Soup")
  await expect(getVisibleText(page, "Enlarge page 1")).not.toBeInViewport()
})

test("a page can be merged with a recipe that is already accepted", async ({ page }) => {
  await seedScan(page, "stack", [CARDS.scones, CARDS.handwritten])
  await openApp(page, { route: "scan/review" })
  await decideRecipe(page, "1 of 2", "Accept")
  await getVisibleText(page, "Recipe 2 of 2").waitFor()
  await getButton(page, "Split/Merge pages").click()
  await getButton(page, /^Merge with page 1/).click()
  await getButton(page, "Finish").click()
  await getRecipeCard(page, "Cheese Scones").click()
  await expect(getButton(page, /^Enlarge page/)).toHaveCount(2)
})

test("the pages of a PDF are read and grouped", async ({ page }) => {
  await openApp(page, { route: "scan" })
  await chooseFiles(page, "Choose a PDF", [await renderPdf(page, [CARDS.scones, CARDS.back])])
  await expect(getVisibleText(page, "Goes with page 1")).toBeVisible(RECOGNITION_WAIT)
})

test("a damaged PDF is reported", async ({ page }) => {
  const buffer = Buffer.from("%PDF-1.7\ntruncated")
  await openApp(page, { route: "scan" })
  await chooseFiles(page, "Choose a PDF", [{ name: "a.pdf", mimeType: "application/pdf", buffer }])
  await expect(page.getByRole("alert")).toContainText("PDF could not be opened")
})

testAccessibility("Batch Scan", async ({ page, settings, checkState }) => {
  await showCardToCamera(page, CARDS.soup)
  await seedScan(page, "stack", [CARDS.scones, CARDS.back, CARDS.handwritten])
  await openApp(page, { settings, route: "scan" })
  await getButton(page, /^Page 3/).waitFor()
  await checkState("scan-pages")
  await getButton(page, /^Page 3/).click()
  await checkState("scan-page")
  await getButton(page, "Close").click()
  await getButton(page, "Photograph more").click()
  await expect(getButton(page, "Back of the last card")).toBeEnabled()
  await checkState("scan-camera")
})

testAccessibility("Review", async ({ page, settings, checkState }) => {
  await seedScan(page, "stack", [CARDS.misreadScones, CARDS.back, CARDS.handwritten])
  await openApp(page, { settings, route: "scan/review" })
  await expect(getButton(page, "Accept")).toBeEnabled()
  await checkState("review-recipe")
  await getButton(page, "Change to ½").click()
  await checkState("review-doubtful")
  await getButton(page, "Enlarge page 1").click()
  await getButton(page, "Zoom in").click()
  await checkState("review-viewer")
  await getButton(page, "Close").click()
  await getButton(page, "Split/Merge pages").click()
  await checkState("review-regroup")
  await getButton(page, "Cancel").click()
  await decideRecipe(page, "1 of 2", "Skip")
  await getButton(page, "Keep as a picture").click()
  await checkState("review-handwriting")
  await decideRecipe(page, "2 of 2", "Skip")
  await expect(getButton(page, "Finish")).toBeEnabled()
  await checkState("review-summary")
})
