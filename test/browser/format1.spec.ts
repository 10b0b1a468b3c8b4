import { readFileSync } from "node:fs"
import {
  getButton,
  getField,
  getRecipeCard,
  getVisibleText,
  openApp,
  writeStorageEntries,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

// The storage of a format 1 app. Every later release must open it, so never regenerate it.
const entries = JSON.parse(readFileSync("test/fixtures/format-1/storage.json", "utf8"))

test.describe("storage of format 1", () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime("2027-01-09T00:00:00Z")
    await openApp(page)
    await writeStorageEntries(page, entries)
    await openApp(page)
  })

  test("opens its recipe", async ({ page }) => {
    await expect(getRecipeCard(page, "Plum Jam")).toContainText("Preserves")
    await getRecipeCard(page, "Plum Jam").click()
    await expect(page.getByRole("checkbox", { name: /^\d/ })).toHaveText([
      /1 lb plums/,
      /2\/3 cup sugar/,
    ])
    await expect(getVisibleText(page, "Boil until it sets.")).toBeVisible()
  })

  test("opens its settings", async ({ page }) => {
    await expect(page.locator("html")).toHaveCSS("color-scheme", "dark")
  })

  test("opens its unfinished edit", async ({ page }) => {
    await getButton(page, "Continue editing").click()
    await expect(getField(page, "Title")).toHaveValue("Scones")
  })

  test("opens its cooking progress", async ({ page }) => {
    await expect(getButton(page, /Carry on with Plum Jam/)).toContainText("Step 2 of 2")
  })

  test("opens its shopping list", async ({ page }) => {
    await getButton(page, "Shopping list").click()
    await expect(getVisibleText(page, "2 things to buy")).toBeVisible()
  })

  test("opens its deleted recipe", async ({ page }) => {
    await openApp(page, { route: "recently-deleted" })
    await expect(getButton(page, "Bring back Toast")).toBeVisible()
  })
})
