import { createRecipeFields } from "@/test/builders/recipe"
import { testAccessibility } from "./support/accessibility"
import { getButton, getField, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"

const SHORTBREAD_LINES = ["200 g plain flour", "100 g butter"]

function openRecipe(page, draft, settings?) {
  const recipes = [createRecipeFields({ servings: 4, ingredients: SHORTBREAD_LINES, ...draft })]
  return openApp(page, { recipes, settings, route: "recipe/recipe-1" })
}

test("the servings stepper does not change the estimate", async ({ page }) => {
  await openRecipe(page, {})
  await getButton(page, "More servings").click()
  await getVisibleText(page, "5 servings").waitFor()
  await expect(getVisibleText(page, "Calories361")).toBeVisible()
})

test("editing the base servings changes the estimate", async ({ page }) => {
  await openRecipe(page, {})
  await getButton(page, "Edit").click()
  await getField(page, "Servings").fill("5")
  await getButton(page, "Save").click()
  await expect(getVisibleText(page, "Calories289")).toBeVisible()
})

test("a recipe without servings is estimated whole", async ({ page }) => {
  await openRecipe(page, { servings: undefined })
  await expect(getVisibleText(page, "Nutrition in the whole recipe")).toBeVisible()
})

test("a recipe with under half of its lines matched has no figures", async ({ page }) => {
  await openRecipe(page, { ingredients: ["1 egg", "1 zorble", "2 quaggles"] })
  await expect(getVisibleText(page, "too little to go on")).toBeVisible()
})

testAccessibility("Estimate", async ({ page, settings, checkState }) => {
  await openRecipe(page, { ingredients: [...SHORTBREAD_LINES, "2 tbsp wattleseed"] }, settings)
  await getVisibleText(page, "partial estimate").waitFor()
  await getVisibleText(page, "• 2 tbsp wattleseed").scrollIntoViewIfNeeded()
  await checkState("nutrition-partial")
})
