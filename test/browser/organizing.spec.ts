import { createRecipeFields } from "@/test/builders/recipe"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  openTab,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

const recipes = [
  createRecipeFields({ title: "Crème Caramel", ingredients: ["1 cup sugar"] }),
  createRecipeFields({}, { createdAt: "2027-01-02T12:00:00.000Z" }),
]

test.beforeEach(({ page }) => openApp(page, { recipes }))

test("search narrows the list", async ({ page }) => {
  await page.getByRole("searchbox").pressSequentially("sugar creme")
  await expect(getRecipeCard(page, "Lemon Loaf")).toBeHidden()
  await expect(getRecipeCard(page, "Crème Caramel")).toBeVisible()
})

test("the chosen sort order survives a restart", async ({ page }) => {
  await getButton(page, "Sort by: Title").click()
  await getButton(page, "Date added").click()
  await getButton(page, "Sort by: Date added").waitFor()
  await page.reload()
  await expect(getButton(page, /Loaf|Caramel/)).toHaveText([/Lemon Loaf/, /Crème Caramel/])
})

test("a favourite is listed under its chip", async ({ page }) => {
  await getRecipeCard(page, "Lemon Loaf").click()
  await page.getByRole("checkbox", { name: "Favourite" }).click()
  await page.goBack()
  await page.getByRole("radio", { name: "Favourites" }).click()
  await expect(getButton(page, /Loaf|Caramel/)).toHaveText([/Lemon Loaf/])
})

test("a copy is a separate recipe", async ({ page }) => {
  await getRecipeCard(page, "Lemon Loaf").click()
  await getButton(page, "Make a copy").click()
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("Lemon Loaf (copy)")
  await openApp(page)
  await expect(getButton(page, /Lemon Loaf/)).toHaveCount(2)
})

test("Recently deleted brings a recipe back", async ({ page }) => {
  await getRecipeCard(page, "Lemon Loaf").click()
  await getButton(page, "Delete").click()
  await getButton(page.getByRole("dialog"), "Delete").click()
  await expect(getButton(page, /Loaf|Caramel/)).toHaveText([/Crème Caramel/])
  await openTab(page, "Settings")
  await getButton(page, /Recently deleted/).click()
  await getButton(page, "Bring back Lemon Loaf").click()
  await openTab(page, "All Recipes")
  await expect(getRecipeCard(page, "Lemon Loaf")).toBeVisible()
})

test.describe("a category", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { route: "edit/recipe-2" })
    await getButton(page, "New category").click()
    await getField(page, "Category name").fill("Baking")
    await page.keyboard.press("Enter")
    await expect(page.getByRole("checkbox", { name: "Baking" })).toBeChecked()
    await getButton(page, "Save").click()
    await expect(getScreenTitle(page)).toHaveText("All Recipes")
    await openTab(page, "Categories")
  })

  test("filters the list, under its new name after a rename", async ({ page }) => {
    await getButton(page, "Rename Baking").click()
    await getField(page, "Category name").fill("Cakes")
    await getButton(page, "Save").click()
    await getButton(page, "Cakes 1 recipe").click()
    await expect(getButton(page, /Loaf|Caramel/)).toHaveText([/Lemon Loaf.*Cakes/])
  })

  test("cannot be created twice", async ({ page }) => {
    await getButton(page, "New category").click()
    await getField(page, "Category name").fill(" BAKING")
    await getButton(page, "Save").click()
    await expect(getVisibleText(page, "You already have a category with that name.")).toBeVisible()
  })

  test("is deleted without its recipes", async ({ page }) => {
    await getButton(page, "Delete Baking").click()
    await getButton(page.getByRole("dialog"), "Delete").click()
    await getVisibleText(page, "No categories yet").waitFor()
    await openTab(page, "All Recipes")
    await expect(getRecipeCard(page, "Lemon Loaf")).toHaveText("Lemon Loaf")
  })
})
