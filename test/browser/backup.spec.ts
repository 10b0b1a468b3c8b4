import { resolveFromRoot } from "@/scripts/support/paths"
import { createRecipeFields } from "@/test/builders/recipe"
import type { Page } from "@playwright/test"
import { unzipSync } from "fflate"
import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { pathToFileURL } from "node:url"
import { testAccessibility } from "./support/accessibility"
import { getButton, getRecipeCard, getVisibleText, openApp } from "./support/actions"
import { expect, test } from "./support/fixtures"
import { downloadFrom, pickFileFrom, storeImages } from "./support/sharingActions"

const FIXTURE_DIRECTORY = resolveFromRoot("test/fixtures/format-1")

async function saveBackupWithPhoto(page: Page) {
  await openApp(page)
  const [imageRef] = await storeImages(page, ["photo"])
  await openApp(page, { recipes: [createRecipeFields({}, { imageRef })], route: "settings" })
  return downloadFrom(getButton(page, /^Save a backup/))
}

test("a backup restores a recipe and its photo on another device", async ({
  page,
  openSecondDevice,
}) => {
  const backup = await saveBackupWithPhoto(page)
  const secondDevice = await openSecondDevice()
  await openApp(secondDevice, { route: "settings" })
  await pickFileFrom(getButton(secondDevice, /^Restore from a backup/), backup.path)
  await getButton(secondDevice, "Restore this backup").click()
  await getButton(secondDevice, "Go to All Recipes").click()
  await expect(getRecipeCard(secondDevice, "Lemon Loaf").locator("img[src^=blob]")).toBeVisible()
})

test("Settings shows the date of the last backup after a restart", async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 2, 5, 9, 30))
  await saveBackupWithPhoto(page)
  await expect(getVisibleText(page, /is in your Downloads/)).toBeVisible()
  await openApp(page, { route: "settings" })
  await expect(getVisibleText(page, "Last backup: 5 March 2027 at 9:30 am")).toBeVisible()
})

test("an unpacked backup is readable without the app", async ({ page }, testInfo) => {
  const backup = await saveBackupWithPhoto(page)
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(backup.path)))) {
    mkdirSync(path.dirname(testInfo.outputPath(name)), { recursive: true })
    writeFileSync(testInfo.outputPath(name), bytes)
  }
  await page.goto(pathToFileURL(testInfo.outputPath("My Recipes.html")).href)
  await expect(page.getByText("2 cups flour")).toBeVisible()
  await expect(page.getByAltText("A picture of Lemon Loaf")).toHaveJSProperty("naturalWidth", 1200)
})

testAccessibility("backup and restore", async ({ page, settings, checkState }) => {
  await openApp(page, { settings, route: "settings" })
  const restoreButton = getButton(page, /^Restore from a backup/)
  await restoreButton.scrollIntoViewIfNeeded()
  await checkState("backup-settings")

  await pickFileFrom(restoreButton, path.join(FIXTURE_DIRECTORY, "recipes.butterdish"))
  await expect(getVisibleText(page, /This file isn't a Butterdish backup/)).toBeVisible()
  await checkState("backup-refused")

  const backupPath = path.join(FIXTURE_DIRECTORY, "backup.zip")
  await pickFileFrom(getButton(page, "Choose a backup file"), backupPath)
  await expect(getVisibleText(page, "Backup of 2 recipes")).toBeVisible()
  await checkState("backup-summary")

  await getButton(page, "Restore this backup").click()
  await expect(getVisibleText(page, "2 recipes were added.")).toBeVisible()
  await checkState("backup-restored")
})
