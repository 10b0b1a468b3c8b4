import { SERVER_ORIGINS_FILE } from "@/dev/serverOrigins"
import { startDevServers } from "@/dev/startDevServers"
import { DEV_WEB_BUILD_DIRECTORY } from "@/scripts/support/paths"
import { startStaticServer } from "@/scripts/support/staticServer"
import { createRecipeFields } from "@/test/builders/recipe"
import { cp, writeFile } from "node:fs/promises"
import path from "node:path"
import { testAccessibility } from "./support/accessibility"
import { getButton, getVisibleText, openApp, openTab } from "./support/actions"
import { expect, test } from "./support/fixtures"
import {
  chooseAccount,
  getSyncSwitch,
  openLoginPopup,
  turnOnSync,
  waitForSyncPass,
} from "./support/syncActions"

const HOUR_MS = 3_600_000

test("after an hour sync pauses, and Reconnect on All Recipes resumes it", async ({ page }) => {
  await openApp(page)
  await turnOnSync(page)
  await page.clock.setSystemTime(Date.now() + HOUR_MS)
  await getButton(page, "Sync now").click()
  await expect(getVisibleText(page, "Sync is paused")).toBeVisible()

  await openTab(page, "All Recipes")
  const popup = await openLoginPopup(page, getButton(page, "Reconnect"))
  await expect(popup).toHaveURL(/login_hint=cook%40example\.com/)
  await waitForSyncPass(page, () => chooseAccount(popup))
  await expect(getVisibleText(page, "Sync is paused")).toBeHidden()
})

test("sync stays off where Drive access is withheld", async ({ page }) => {
  await openApp(page, { route: "settings" })
  const popup = await openLoginPopup(page)
  await popup.getByLabel("Allow access to Drive").uncheck()
  await chooseAccount(popup)
  await expect(getVisibleText(page, "was not given access to Google Drive")).toBeVisible()
  await expect(getSyncSwitch(page)).not.toBeChecked()
})

test("turning sync off leaves no token in the browser", async ({ page, context }) => {
  await openApp(page)
  await turnOnSync(page)
  await getSyncSwitch(page).click()
  await getVisibleText(page, "Sync is off").waitFor()
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(
    "test-token",
  )
})

test("sign-in returns to an app on a static host, under a sub-path", async ({ page }) => {
  const directory = test.info().outputPath("site")
  const filter = (source: string) => path.basename(source) !== "recognizer"
  await cp(DEV_WEB_BUILD_DIRECTORY, directory, { recursive: true, filter })
  const host = await startStaticServer(directory, "/kitchen")
  const servers = await startDevServers(host.origin)
  await writeFile(path.join(directory, SERVER_ORIGINS_FILE), JSON.stringify(servers.origins))
  try {
    await page.goto(`${host.origin}/kitchen/index.html?/settings`)
    await turnOnSync(page)
    await expect(getVisibleText(page, "cook@example.com")).toBeVisible()
  } finally {
    await Promise.all([host.close(), servers.close()])
  }
})

testAccessibility("sync settings", async ({ page, site, settings, checkState }) => {
  async function checkPanel(stateName: string, text: string) {
    await getVisibleText(page, text).evaluate((element) =>
      element.scrollIntoView({ block: "center" }),
    )
    await checkState(`sync-${stateName}`)
  }

  await openApp(page, {
    settings,
    route: "settings",
    recipes: Array(40).fill(createRecipeFields()),
  })
  await turnOnSync(page)
  await checkPanel("on", "Last synced")

  site.drive.login.grantsByToken.clear()
  await getButton(page, "Sync now").click()
  await checkPanel("refused", "Google needs you to sign in again")

  await chooseAccount(await openLoginPopup(page, getButton(page, "Reconnect")), "guest@example.com")
  await getButton(page, "Copy my recipes").waitFor()
  await checkState("sync-account-change")

  const drive = site.drive.getDrive("guest@example.com")
  drive.injectFault = () => (drive.inspectFiles().length >= 30 ? { kind: "timeout" } : undefined)
  await getButton(page, "Copy my recipes").click()
  await checkPanel("progress", "Recipes: 24 of 40")
})
