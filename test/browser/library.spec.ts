import { createRecipeFields } from "@/test/builders/recipe"
import {
  getButton,
  getRecipeCard,
  getVisibleText,
  openApp,
  openTab,
  typeRecipe,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

test("a fresh install shows the empty state @check-1", async ({ page }) => {
  await openApp(page)
  await expect(getButton(page, "Add your first recipe")).toBeVisible()
  await expect(getButton(page, "Load sample recipes")).toBeVisible()
  await expect(page.getByRole("searchbox")).toBeHidden()
})

test("a typed recipe is listed after a restart @check-2", async ({ page }) => {
  await openApp(page)
  await typeRecipe(page, { title: "Lemon Loaf", servings: 4 })
  await openApp(page)
  await getRecipeCard(page, "Lemon Loaf").click()
  await expect(getVisibleText(page, "4 servings")).toBeVisible()
})

test("the servings stepper scales the ingredients @check-3", async ({ page }) => {
  await openApp(page)
  await typeRecipe(page, { title: "Lemon Loaf", servings: 4, ingredients: ["2 cups flour"] })
  await getButton(page, "More servings").click()
  await getButton(page, "More servings").click()
  await expect(page.getByRole("checkbox", { name: "3 cups flour" })).toBeVisible()
})

test("deleting the samples leaves the user's own recipes @check-12", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields()], route: "settings" })
  await getButton(page, /Load sample recipes/).click()
  await openTab(page, "All Recipes")
  await expect(getRecipeCard(page, "Birthday Sponge Cake")).toBeVisible()

  await openTab(page, "Settings")
  await getButton(page, /Delete sample recipes/).click()
  await openTab(page, "All Recipes")
  await expect(getRecipeCard(page, "Lemon Loaf")).toBeVisible()
  await expect(getRecipeCard(page, "Sample")).toHaveCount(0)
})
