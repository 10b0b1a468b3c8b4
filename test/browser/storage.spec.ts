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
  writeStorageEntries,
} from "./support/actions"
import { expect, test } from "./support/fixtures"

test("a recipe saved in one tab appears in another", async ({ page, context }) => {
  const secondTab = await context.newPage()
  await openApp(secondTab)
  await openApp(page)
  await typeRecipe(page, { title: "Scones" })
  await expect(getRecipeCard(secondTab, "Scones")).toBeVisible()
})

test("edits of one recipe in two tabs are both kept", async ({ page, context }) => {
  await openApp(page, { recipes: [createRecipeFields()], route: "edit/recipe-1" })
  const secondTab = await context.newPage()
  await openApp(secondTab, { route: "edit/recipe-1" })
  for (const [tab, title] of [
    [page, "Lime Loaf"],
    [secondTab, "Orange Loaf"],
  ] as const) {
    await getField(tab, "Title").fill(title)
    await getButton(tab, "Save").click()
    await getRecipeCard(tab, title).click()
  }
  await getButton(page, "Read the earlier version").click()
  await getButton(page, "Use this version").click()
  await expect(getScreenTitle(secondTab)).toHaveText("Lime Loaf")
})

test("a damaged record is reported, and the rest of the box opens", async ({ page }) => {
  await openApp(page, { recipes: [createRecipeFields()] })
  await writeStorageEntries(page, [["record/recipe/broken", '{"record":{"format":1,']])
  await page.reload()
  await expect(page.getByRole("alert")).toContainText("One item in your box is damaged")
  await expect(getRecipeCard(page, "Lemon Loaf")).toBeVisible()
})

test("on a full disk the Editor says so and keeps the work", async ({ page, context, site }) => {
  const devTools = await context.newCDPSession(page)
  await devTools.send("Storage.overrideQuotaForOrigin", { origin: site.appOrigin, quotaSize: 1 })
  await openApp(page)
  await startAdding(page, "Type it in")
  await getField(page, "Title").fill("Scones")
  await getButton(page, "Save").click()
  await expect(getVisibleText(page, /this device is full/)).toBeVisible()

  await devTools.send("Storage.overrideQuotaForOrigin", { origin: site.appOrigin })
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("Scones")
})

test("a tab closed during a save leaves the old or the new recipe whole", async ({
  page,
  context,
}) => {
  await openApp(page, { recipes: [createRecipeFields()], route: "edit/recipe-1" })
  await getField(page, "Title").fill("Lime Loaf")
  await getButton(page, "Save").click()
  await page.close()

  const reopened = await context.newPage()
  await openApp(reopened, { route: "recipe/recipe-1" })
  await expect(getScreenTitle(reopened)).toHaveText(/^(Lemon|Lime) Loaf$/)
  await expect(reopened.getByRole("checkbox", { name: /^\d/ })).toHaveCount(3)
})

test.describe("a library large enough to load in two stages", () => {
  test.beforeEach(async ({ page }) => {
    const recipes = Array.from({ length: 250 }, (_, index) =>
      createRecipeFields({ title: `Loaf ${index + 1}` }),
    )
    await openApp(page, { recipes })
    await getRecipeCard(page, "Loaf 1").click()
  })

  test("is searched whole after a restart", async ({ page }) => {
    await openApp(page)
    await page.getByRole("searchbox").fill("loaf 250")
    await expect(getButton(page, /^Loaf/)).toHaveText(["Loaf 250"])
  })

  test("opens a late recipe in the Editor as an edit, not as a new recipe", async ({ page }) => {
    await openApp(page, { route: "edit/recipe-250" })
    await expect(getField(page, "Title")).toHaveValue("Loaf 250")
  })
})
