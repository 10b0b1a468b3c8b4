import type { DevSite } from "@/dev/serveDevBuild"
import { resolveFromRoot } from "@/scripts/support/paths"
import { createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  openTab,
  startAdding,
  typeRecipe,
} from "./support/actions"
import { expect, test } from "./support/fixtures"
import {
  chooseAccount,
  getSyncSwitch,
  openLoginPopup,
  syncNow,
  turnOnSync,
} from "./support/syncActions"

const STEW = createRecipeFields({ title: "Stew" })

/** The displayed title in each file that lies directly in the "Recipe Box" folder. */
function listDriveTitles(site: DevSite) {
  const files = site.drive.getDrive().inspectFiles()
  return files
    .filter(({ path }) => /^Recipe Box\/[^/]+\.json$/.test(path))
    .map(({ bytes }) => JSON.parse(new TextDecoder().decode(bytes)).versions[0].title)
}

async function openRecipe(page: Page, title: string) {
  await openTab(page, "All Recipes")
  await getRecipeCard(page, title).click()
}

async function renameRecipe(page: Page, title: string, newTitle: string) {
  await openRecipe(page, title)
  await getButton(page, "Edit").click()
  await getField(page, "Title").fill(newTitle)
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText(newTitle)
}

test("a new recipe reaches Drive and a second device @check-10", async ({
  page,
  site,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice()
  await turnOnSync(secondDevice)
  await openApp(page)
  await turnOnSync(page)

  await typeRecipe(page, { title: "Lemon Loaf" })
  await syncNow(page)
  expect(listDriveTitles(site)).toEqual(["Lemon Loaf"])

  await getButton(secondDevice, "Sync now").click()
  await expect(getVisibleText(secondDevice, "“Lemon Loaf” has arrived in your box")).toBeVisible()
  await openTab(secondDevice, "All Recipes")
  await expect(getRecipeCard(secondDevice, "Lemon Loaf")).toBeVisible()
})

test("an offline edit uploads on reconnecting @check-11", async ({ page, site, context }) => {
  await openApp(page, { recipes: [STEW] })
  await turnOnSync(page)
  // The dev build has no offline cache, so this first edit also loads the editor's code.
  await renameRecipe(page, "Stew", "Beef Stew")
  await expect.poll(() => listDriveTitles(site)).toEqual(["Beef Stew"])

  await context.setOffline(true)
  await renameRecipe(page, "Beef Stew", "Lamb Stew")
  await openTab(page, "Settings")
  await expect(getVisibleText(page, "Will sync when online")).toBeVisible()
  await expect(getVisibleText(page, "1 change")).toBeVisible()

  await context.setOffline(false)
  await expect.poll(() => listDriveTitles(site)).toEqual(["Lamb Stew"])
  await expect(getVisibleText(page, "Will sync when online")).toBeHidden()
})

test("a picture reaches the second device", async ({ page, openSecondDevice }) => {
  await openApp(page)
  await startAdding(page, "Type it in")
  await getField(page, "Title").fill("Stew")
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, "Choose a picture").click()
  await (await fileChooser).setFiles(resolveFromRoot("assets/icons/web-512.png"))
  await getButton(page, "Remove picture").waitFor()
  await getButton(page, "Save").click()
  await expect(getScreenTitle(page)).toHaveText("Stew")
  await turnOnSync(page)

  const secondDevice = await openSecondDevice()
  await turnOnSync(secondDevice)
  await openTab(secondDevice, "All Recipes")
  await expect(getRecipeCard(secondDevice, "Stew").locator("img[src^='blob:']")).toBeVisible()
})

test("of two concurrent edits the later shows, and the earlier can be restored", async ({
  page,
  context,
  openSecondDevice,
}) => {
  await openApp(page, { recipes: [STEW] })
  await renameRecipe(page, "Stew", "Winter Stew")
  await turnOnSync(page)
  const secondDevice = await openSecondDevice()
  await turnOnSync(secondDevice)

  await context.setOffline(true)
  await renameRecipe(page, "Winter Stew", "Beef Stew")
  await renameRecipe(secondDevice, "Winter Stew", "Lamb Stew")
  await context.setOffline(false)
  await syncNow(page)
  await syncNow(secondDevice)

  await openRecipe(secondDevice, "Lamb Stew")
  await getButton(secondDevice, "Read the earlier version").click()
  await getButton(secondDevice, "Use this version").click()
  await expect(getScreenTitle(secondDevice)).toHaveText("Beef Stew")
  await getButton(secondDevice, "Read the earlier version").click()
  await getButton(secondDevice, "Discard this version").click()
  await syncNow(secondDevice)
  await syncNow(page)
  await openRecipe(page, "Beef Stew")
  await expect(getButton(page, "Edit")).toBeVisible()
  await expect(getButton(page, "Read the earlier version")).toBeHidden()
})

test("sync runs at launch", async ({ page, site }) => {
  await openApp(page, { recipes: [STEW] })
  await turnOnSync(page)
  const drive = site.drive.getDrive()
  drive.trashFile(drive.inspectFolders()[0].id)

  await openApp(page)
  await expect.poll(() => listDriveTitles(site)).toEqual(["Stew"])
})

test("turning sync off applies to every tab and keeps the recipes", async ({
  page,
  site,
  context,
}) => {
  await openApp(page, { recipes: [STEW] })
  const secondTab = await context.newPage()
  await openApp(secondTab, { route: "settings" })
  await turnOnSync(page)
  await expect(getSyncSwitch(secondTab)).toBeChecked()

  await getSyncSwitch(secondTab).click()
  await expect(getSyncSwitch(page)).not.toBeChecked()
  await openTab(page, "All Recipes")
  await expect(getRecipeCard(page, "Stew")).toBeVisible()
  expect(listDriveTitles(site)).toEqual(["Stew"])
})

test("a tab closed during a sync leaves one file for each recipe after the next", async ({
  page,
  context,
  site,
}) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Stew ${index + 10}`)
  await openApp(page, {
    recipes: titles.map((title) => createRecipeFields({ title })),
    route: "settings",
  })
  const firstUpload = page.waitForResponse(/uploadType=multipart/)
  await chooseAccount(await openLoginPopup(page))
  await firstUpload
  await page.close()

  const reopened = await context.newPage()
  await openApp(reopened)
  await syncNow(reopened)
  await expect.poll(() => listDriveTitles(site).sort()).toEqual(titles)
})
