import { createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import { readFileSync } from "node:fs"
import { testAccessibility } from "./support/accessibility"
import { getButton, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"
import { downloadFrom, storeImages } from "./support/sharingActions"

async function openWithScannedRecipes(page: Page, options: Parameters<typeof openApp>[1]) {
  await openApp(page)
  const titles = ["Lemon Loaf", "Plum Jam", "Scones"]
  const imageRefs = await storeImages(page, titles)
  const recipes = titles.map((title, index) =>
    createRecipeFields(
      { title, notes: "Better than the bakery's." },
      { pages: [{ id: `page-${index}`, imageRef: imageRefs[index], ocrText: title }] },
    ),
  )
  await openApp(page, { ...options, recipes })
}

function getSwitch(page: Page, name: string) {
  return page.getByRole("switch", { name })
}

test("shared pages display their scanned page with no network", async ({ page, context }) => {
  await openWithScannedRecipes(page, { route: "share/recipe-1" })
  const file = await downloadFrom(getButton(page, /Send readable pages/))
  expect(file.name).toBe("Lemon Loaf.html")

  await context.setOffline(true)
  const reader = await context.newPage()
  await reader.setContent(readFileSync(file.path, "utf8"))
  await expect(reader.getByText("2 cups flour")).toBeVisible()
  await expect(reader.getByAltText("Scanned page 1")).toHaveJSProperty("naturalWidth", 1200)
})

test("notes are sent only after their switch is turned on", async ({ page }) => {
  await openWithScannedRecipes(page, { route: "share/recipe-1" })
  const sendButton = getButton(page, /Send a Butterdish file/)
  expect(readFileSync((await downloadFrom(sendButton)).path, "utf8")).not.toContain("bakery")

  await getSwitch(page, "Include my notes").click()
  expect(readFileSync((await downloadFrom(sendButton)).path, "utf8")).toContain("bakery")
})

test("a message is copied where the browser cannot share", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await openApp(page, { recipes: [createRecipeFields()], route: "share/recipe-1" })
  await getButton(page, /Send as a message/).click()
  await expect(getVisibleText(page, /^Copied/)).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("• 2 cups flour")
})

test("a file type that Web Share refuses is downloaded", async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "userActivation", { value: { isActive: true } })
    navigator.canShare = () => true
    navigator.share = () => Promise.reject(new DOMException("Denied", "NotAllowedError"))
  })
  await openApp(page, { recipes: [createRecipeFields()], route: "share/recipe-1" })
  const file = await downloadFrom(getButton(page, /Send a Butterdish file/))
  expect(file.name).toBe("Lemon Loaf.butterdish")
})

test("Web Share waits for a new tap once the user activation has expired", async ({ page }) => {
  const sharedNames: string[] = []
  await page.exposeFunction("recordShare", (name: string) => sharedNames.push(name))
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "userActivation", { value: { isActive: false } })
    navigator.canShare = () => true
    navigator.share = (data) => window.recordShare(data.files[0].name)
  })
  await openApp(page, { recipes: [createRecipeFields()], route: "share/recipe-1" })
  await getButton(page, /Send readable pages/).click()
  await getButton(page, "Send it").click()
  await expect.poll(() => sharedNames).toEqual(["Lemon Loaf.html"])
})

test("a recipe stays ticked while a search hides it", async ({ page }) => {
  await openWithScannedRecipes(page, { route: "share" })
  await page.getByRole("checkbox", { name: "Scones" }).click()
  await page.getByRole("searchbox").fill("plum")
  await getButton(page, "Tick all").click()
  await getButton(page, "Share 2 recipes").click()
  const file = await downloadFrom(getButton(page, "Send a Butterdish file"))
  const { recipes } = JSON.parse(readFileSync(file.path, "utf8"))
  expect(recipes.map(({ title }) => title)).toEqual(["Plum Jam", "Scones"])
})

testAccessibility("sharing and printing", async ({ page, settings, checkState }) => {
  await openWithScannedRecipes(page, { settings, route: "share/recipe-1" })
  await checkState("sharing-recipe")

  await openApp(page, { route: "share" })
  await getButton(page, "Tick all").click()
  await checkState("sharing-chooser")
  await getButton(page, "Share 3 recipes").click()
  await checkState("sharing-methods")

  await openApp(page, { route: "print/recipe-1" })
  await checkState("sharing-print-options")
  await getVisibleText(page, "Bake for 50 minutes.").scrollIntoViewIfNeeded()
  await checkState("sharing-print-page")

  await openApp(page, { route: "print" })
  await page.getByRole("heading", { name: "My Recipes" }).scrollIntoViewIfNeeded()
  await checkState("sharing-cookbook")
})
