import { type Page, expect } from "@playwright/test"
import { getButton, getVisibleText, openTab } from "./actions"

export function getSyncSwitch(page: Page) {
  return page.getByRole("switch", { name: "Sync with Google Drive" })
}

/** Clicks the sync switch, or another control, and resolves to the test login's popup. */
export async function openLoginPopup(page: Page, control = getSyncSwitch(page)) {
  const [popup] = await Promise.all([page.waitForEvent("popup"), control.click()])
  return popup
}

export async function chooseAccount(popup: Page, email = "cook@example.com") {
  await getButton(popup, `Continue as ${email}`).click({ noWaitAfter: true })
}

/** Runs `trigger` on the Settings screen, and waits for the sync pass that it starts to end. */
export async function waitForSyncPass(page: Page, trigger: () => Promise<unknown>) {
  await Promise.all([page.waitForResponse(/\/drive\/v3\/files\?q=/), trigger()])
  await getVisibleText(page, "Syncing…").waitFor({ state: "hidden", timeout: 120_000 })
}

/** Signs in through the test login and waits for the first sync. Ends on the Settings screen. */
export async function turnOnSync(page: Page, email?: string) {
  await openTab(page, "Settings")
  const popup = await openLoginPopup(page)
  await waitForSyncPass(page, () => chooseAccount(popup, email))
  await expect(getSyncSwitch(page)).toBeChecked()
}

/** Ends on the Settings screen. */
export async function syncNow(page: Page) {
  await openTab(page, "Settings")
  await waitForSyncPass(page, () => getButton(page, "Sync now").click())
}
