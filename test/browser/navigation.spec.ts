import { createRecipeFields } from "@/test/builders/recipe"
import { testAccessibility } from "./support/accessibility"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  openApp,
  openTab,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

test("Back, Forward and reload follow the address", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields()] })
  await openTab(page, "Settings")
  await page.goBack()
  await getRecipeCard(page, "Lemon Loaf").click()
  await expect(page).toHaveURL(/recipe\/recipe-1/)
  await page.reload()
  await expect(getScreenTitle(page)).toHaveText("Lemon Loaf")
  await page.goBack()
  await expect(getScreenTitle(page)).toHaveText("All Recipes")
  await page.goForward()
  await expect(page).toHaveTitle("Lemon Loaf · Butterdish")
})

test("a long list is virtualised and keeps its scroll position", async ({ page }) => {
  const recipes = Array.from({ length: 300 }, (_, index) =>
    createRecipeFields({ title: `Loaf ${index}` }),
  )
  await openApp(page, { recipes })
  await getRecipeCard(page, "Loaf 0").hover()
  await page.mouse.wheel(0, 6000)
  await getRecipeCard(page, "Loaf 40").click()
  await getButton(page, "Back").click()
  await expect(getRecipeCard(page, "Loaf 40")).toBeInViewport()
  expect(await getButton(page, /^Loaf/).count()).toBeLessThan(40)
})

test("a recipe is opened and ticked by keyboard alone @a11y", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields()] })
  await getRecipeCard(page, "Lemon Loaf").press("Enter")
  await expect(getScreenTitle(page)).toBeFocused()
  const checkbox = page.getByRole("checkbox", { name: "3 eggs" })
  await checkbox.press("Space")
  await expect(checkbox).toBeChecked()
  await expect(checkbox).toHaveCSS("outline-width", "3px")
})

test("a dialog holds the focus and gives it back @a11y", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields()], route: "recipe/recipe-1" })
  await getButton(page, "Delete").press("Enter")
  const dialog = page.getByRole("dialog", { name: "Delete this recipe?" })
  await dialog.waitFor()
  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await page.keyboard.press("Tab")
    await expect(dialog.locator(":focus")).toHaveCount(1)
  }
  await page.keyboard.press("Escape")
  await expect(getButton(page, "Delete")).toBeFocused()
})

testAccessibility("the library", async ({ page, settings, checkState }) => {
  await openApp(page, { settings })
  await checkState("library-empty")
  await getButton(page, "Load sample recipes").click()
  await page.getByRole("searchbox").waitFor()
  await checkState("library-list")
  await getButton(page, "Add a recipe").click()
  await checkState("library-add-sheet")
  await getButton(page, "Cancel").click()
  if (await getButton(page, "Menu").isVisible()) {
    await getButton(page, "Menu").click()
    await checkState("library-drawer")
  }
})

testAccessibility("a recipe and its Editor", async ({ page, settings, checkState }) => {
  await openApp(page, { settings })
  await getButton(page, "Load sample recipes").click()
  await page.getByRole("searchbox").fill("sponge")
  await getRecipeCard(page, "Birthday Sponge Cake").click()
  await page.getByRole("heading", { name: "Estimate" }).waitFor()
  await checkState("recipe-top")
  await page.getByRole("radio", { name: "Half" }).click()
  await page.getByRole("checkbox", { name: /eggs/ }).click()
  await checkState("recipe-scaled")
  await getButton(page, "Edit").click()
  await getButton(page, "Move or remove").first().click()
  await getField(page, "Title").fill("")
  await getButton(page, "Save").click()
  await checkState("editor-error")
  await getButton(page, "Cancel").click()
  await checkState("editor-discard")
})

testAccessibility("the other root screens", async ({ page, settings, checkState }) => {
  await openApp(page, { settings, route: "categories" })
  await checkState("categories-empty")
  await getButton(page, "New category").click()
  await getField(page, "Category name").fill("Christmas baking")
  await checkState("categories-dialog")
  await getButton(page, "Save").click()
  await getButton(page, "Rename Christmas baking").waitFor()
  await checkState("categories-list")
  await openTab(page, "Add")
  await checkState("add")
  await openTab(page, "Settings")
  await getButton(page, /Recently deleted/).waitFor()
  await checkState("settings")
  await getButton(page, /Recently deleted/).click()
  await expect(getScreenTitle(page)).toHaveText("Recently deleted")
  await checkState("settings-trash")
})
