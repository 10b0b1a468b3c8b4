import { createDinnerRecipes } from "@/test/builders/dinnerRecipes"
import type { Page } from "@playwright/test"
import { testAccessibility } from "./support/accessibility"
import { getButton, getField, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"
import { capturePrintedHtml } from "./support/sharingActions"

const recipes = createDinnerRecipes()
const OPEN_LIST_LABEL = "Added. Open shopping list"

function getCheckbox(page: Page, name?: string) {
  return page.getByRole("checkbox", { name })
}

/** Opens a list of "tea", which is checked, and "jam". */
async function openTypedList(page: Page) {
  await openApp(page)
  await getButton(page, "Shopping list").click()
  await getField(page, "Something to buy").pressSequentially("tea\njam\n")
  await getCheckbox(page, "tea").click()
  await expect(getCheckbox(page, "tea")).toBeChecked()
}

test("unchecked lines of two recipes add up at their chosen sizes", async ({ page }) => {
  await openApp(page, { recipes, route: "recipe/recipe-1" })
  await getCheckbox(page, "1 cup milk").click()
  await getButton(page, "Add unticked to shopping list").click()
  await getButton(page, OPEN_LIST_LABEL).waitFor()

  await openApp(page, { route: "recipe/recipe-2" })
  await getVisibleText(page, "Double").click()
  await getButton(page, "Add to shopping list").click()
  await getButton(page, OPEN_LIST_LABEL).click()
  await expect(getCheckbox(page)).toHaveText([/8 eggs/, /5 cups flour/, /1 lemon/])
})

test("a pantry result adds its missing lines", async ({ page }) => {
  await openApp(page, { recipes, route: "what-can-i-make" })
  await getField(page, "What do you have?").fill("eggs, flour,")
  await getButton(page, "Add missing to shopping list").click()
  await getButton(page, OPEN_LIST_LABEL).click()
  await expect(getCheckbox(page)).toHaveText([/1 cup milk/, /1 lemon/])
})

test("typed and checked items survive a reload", async ({ page }) => {
  await openTypedList(page)
  await page.reload()
  await expect(getCheckbox(page, "tea")).toBeChecked()
  await expect(getCheckbox(page, "jam")).not.toBeChecked()
})

test("Undo brings cleared items back", async ({ page }) => {
  await openTypedList(page)
  await getButton(page, "Clear ticked").click()
  await expect(getCheckbox(page)).toHaveText([/jam/])
  await getButton(page, "Undo").click()
  await expect(getCheckbox(page)).toHaveText([/tea/, /jam/])
})

test("Print lists the unchecked items", async ({ page }) => {
  await openTypedList(page)
  const html = await capturePrintedHtml(page)
  expect(html.match(/\b(jam|tea)\b/g)).toEqual(["jam"])
})

test("Send as text copies the unchecked items where there is no share sheet", async ({ page }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
  await page.addInitScript("delete Navigator.prototype.share; delete Navigator.prototype.canShare")
  await openTypedList(page)
  await getButton(page, "Send as text").click()
  await getVisibleText(page, /copied/i).waitFor()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Shopping list\n\n- jam")
})

testAccessibility("Shopping list", async ({ page, settings, checkState }) => {
  await openApp(page, { recipes, settings, route: "shopping-list" })
  await getVisibleText(page, "Nothing to buy").waitFor()
  await checkState("shopping-empty")

  await openApp(page, { route: "recipe/recipe-1" })
  await getButton(page, "Add to shopping list").click()
  await getButton(page, OPEN_LIST_LABEL).waitFor()
  await openApp(page, { route: "shopping-list" })
  await getCheckbox(page, "1 cup flour").click()
  await getButton(page, "Clear ticked").waitFor()
  await checkState("shopping-list")
})
