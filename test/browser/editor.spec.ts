import { createRecipeFields } from "@/test/builders/recipe"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  startAdding,
  typeRecipe,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

test.describe("a new recipe", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page)
    await startAdding(page, "Type it in")
  })

  test("is not saved without a title", async ({ page }) => {
    await getButton(page, "Save").click()
    await expect(getVisibleText(page, "Give the recipe a title.")).toBeVisible()
    await expect(getField(page, "Title")).toBeFocused()
  })

  test("gets a new row for each Enter", async ({ page }) => {
    await getField(page, "Ingredient 1").click()
    await page.keyboard.type("2 eggs\n1 lemon")
    await expect(getField(page, "Ingredient 1")).toHaveValue("2 eggs")
    await expect(getField(page, "Ingredient 2")).toHaveValue("1 lemon")
  })

  test("is saved once by a double click", async ({ page }) => {
    await getField(page, "Title").fill("Scones")
    await getButton(page, "Save").dblclick()
    await expect(getScreenTitle(page)).toHaveText("Scones")
    await expect(getVisibleText(page, "Earlier version")).toHaveCount(0)
    await openApp(page)
    await expect(getRecipeCard(page, "Scones")).toHaveCount(1)
  })

  test("is offered again after its tab is closed", async ({ page, context }) => {
    const secondTab = await context.newPage()
    await openApp(secondTab)
    await getField(page, "Title").fill("Scones")
    await getButton(secondTab, "Continue editing").waitFor()
    await page.close()
    await secondTab.reload()
    await getButton(secondTab, "Continue editing").click()
    await expect(getField(secondTab, "Title")).toHaveValue("Scones")
  })

  test("keeps a chosen picture", async ({ page }) => {
    await getField(page, "Title").fill("Scones")
    const chooser = page.waitForEvent("filechooser")
    await getButton(page, "Choose a picture").click()
    await (await chooser).setFiles("assets/icons/icon.png")
    await getButton(page, "Remove picture").waitFor()
    await getButton(page, "Save").click()
    await expect(getScreenTitle(page)).toHaveText("Scones")
    await openApp(page)
    await expect(getRecipeCard(page, "Scones").locator("img")).toHaveJSProperty("naturalWidth", 400)
  })
})

test("a recipe edited straight after its first save stays one recipe", async ({ page }) => {
  await openApp(page)
  await typeRecipe(page, { title: "Scones" })
  await getButton(page, "Edit").click()
  await getField(page, "Title").fill("Cheese Scones")
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("Cheese Scones")
  await openApp(page)
  await expect(page.getByRole("button", { name: /Scones/ })).toHaveCount(1)
})

test.describe("an existing recipe", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { recipes: [createRecipeFields()] })
    await getRecipeCard(page, "Lemon Loaf").click()
    await getButton(page, "Edit").click()
  })

  test("has its lines reordered by buttons", async ({ page }) => {
    await getButton(page.getByRole("group", { name: "Ingredients" }), "Move or remove").click()
    await getButton(page, "Move up: Ingredient 3").click()
    await getButton(page, "Remove: Ingredient 1").click()
    await getButton(page, "Save").click()
    await expect(page.getByRole("checkbox", { name: /^\d/ })).toHaveText([/1 lemon/, /3 eggs/])
  })

  test("gets a removed line back with Undo", async ({ page }) => {
    await getButton(page.getByRole("group", { name: "Steps" }), "Move or remove").click()
    await getButton(page, "Remove: Step 1").click()
    await getButton(page, "Undo").click()
    await expect(getField(page, "Step 1")).toHaveValue("Mix everything.")
  })

  test("is left without a question when nothing has changed", async ({ page }) => {
    await getButton(page, "Cancel").click()
    await expect(getScreenTitle(page)).toHaveText("Lemon Loaf")
  })

  test("is unchanged after Cancel and Discard", async ({ page }) => {
    await getField(page, "Title").fill("Orange Loaf")
    await getButton(page, "Cancel").click()
    await getButton(page, "Discard changes").click()
    await expect(getScreenTitle(page)).toHaveText("Lemon Loaf")
  })

  test("asks before the browser's Back button leaves its changes", async ({ page }) => {
    await getField(page, "Title").fill("Orange Loaf")
    await page.goBack()
    await getButton(page, "Keep editing").click()
    await expect(getField(page, "Title")).toHaveValue("Orange Loaf")
    await expect(page).toHaveURL(/edit\/recipe-1/)
  })

  test("asks before the sidebar leaves its changes @desktop", async ({ page }) => {
    await getField(page, "Title").fill("Orange Loaf")
    await getButton(page, "Settings").click()
    await getButton(page, "Discard changes").click()
    await expect(getScreenTitle(page)).toHaveText("Settings")
  })
})
