import { createDinnerRecipes } from "@/test/builders/dinnerRecipes"
import type { Page } from "@playwright/test"
import { testAccessibility } from "./support/accessibility"
import { getButton, getField, getRecipeCard, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"

const route = "what-can-i-make"
const recipes = createDinnerRecipes()

function typeIngredients(page: Page, text: string) {
  return getField(page, "What do you have?").pressSequentially(text)
}

test("recipes are ranked by the ingredients on hand @check-8", async ({ page }) => {
  await openApp(page, { recipes, route })
  await typeIngredients(page, "eggs, flour\n")

  const [pasta, pancakes] = ["Fresh Pasta", "Pancakes"].map((title) => getRecipeCard(page, title))
  await expect(pasta).toContainText("Have 2 of 2")
  await expect(pancakes).toContainText("Have 2 of 4")
  await expect(pancakes).toContainText("Missing: milk, lemon")
  await expect(getRecipeCard(page, "Roast Beef")).toBeHidden()
  // The list recycles its elements, so their order in the document is not their order on screen.
  const [firstBox, secondBox] = await Promise.all([pasta.boundingBox(), pancakes.boundingBox()])
  expect(firstBox.x + firstBox.y).toBeLessThan(secondBox.x + secondBox.y)
})

test("typing continues after Enter", async ({ page }) => {
  await openApp(page, { recipes, route })
  await typeIngredients(page, "quince\nbeef\n")
  await expect(getRecipeCard(page, "Roast Beef")).toBeVisible()
  await expect(getField(page, "What do you have?")).toBeFocused()
})

test("a suggestion from the box becomes a chip that can be removed", async ({ page }) => {
  await openApp(page, { recipes, route })
  await typeIngredients(page, "be")
  await getButton(page, "Add beef").click()
  await expect(getRecipeCard(page, "Roast Beef")).toBeVisible()
  await page.getByRole("checkbox", { name: "beef" }).click()
  await expect(getRecipeCard(page, "Roast Beef")).toBeHidden()
})

test("Undo brings cleared chips back", async ({ page }) => {
  await openApp(page, { recipes, route })
  await typeIngredients(page, "eggs, beef,")
  await getButton(page, "Start again").click()
  await expect(page.getByRole("checkbox")).toHaveCount(0)
  await getButton(page, "Undo").click()
  await expect(page.getByRole("checkbox")).toHaveCount(2)
})

testAccessibility("What can I make?", async ({ page, settings, checkState }) => {
  await openApp(page, { settings, route })
  await getButton(page, "Add your first recipe").waitFor()
  await checkState("pantry-no-recipes")

  await openApp(page, { recipes, route })
  await getButton(page, "Add eggs").waitFor()
  await checkState("pantry-start")

  await typeIngredients(page, "quince,")
  await getVisibleText(page, "Nothing fits yet").waitFor()
  await checkState("pantry-no-match")

  await typeIngredients(page, "eggs, milk,")
  await getRecipeCard(page, "Pancakes").scrollIntoViewIfNeeded()
  await checkState("pantry-results")
})
