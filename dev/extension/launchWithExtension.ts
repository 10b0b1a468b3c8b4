import { LINK_PERMISSIONS } from "@/extension/links/permissions"
import { getLaunchOptions } from "@/scripts/support/chromium"
import { type BrowserContext, type Page, chromium } from "@playwright/test"

export interface ExtensionBrowser {
  context: BrowserContext
  /** The tab that the extension opens when it is installed. */
  settingsPage: Page
  openTab(url: string): Promise<Page>
  /** Clicks the toolbar button while `page` is the active tab, and resolves to the popup. */
  clickButton(page: Page): Promise<Page>
  /** Signs in to the first test account on the settings page. */
  connectDrive(): Promise<void>
  /** Chooses "Allow reading links" on the settings page. */
  allowLinks(): Promise<void>
}

interface ExtensionsPageApi {
  developerPrivate: { addHostPermission(extensionId: string, pattern: string): Promise<void> }
}

/** Headless Chromium cannot show the permission prompt, so this gives site access beforehand. */
async function grantSiteAccess(context: BrowserContext, extensionId: string): Promise<void> {
  const page = await context.newPage()
  await page.goto("chrome://extensions")
  for (const origin of LINK_PERMISSIONS.origins) {
    await page.evaluate(
      ([id, pattern]) =>
        (chrome as unknown as ExtensionsPageApi).developerPrivate.addHostPermission(id, pattern),
      [extensionId, origin],
    )
  }
  await page.close()
}

/** Launches Chromium with a temporary profile and the extension in `directory`. */
export async function launchWithExtension(directory: string): Promise<ExtensionBrowser> {
  // A toolbar popup starts as a target of type "other", which Playwright otherwise ignores.
  process.env.PW_CHROMIUM_ATTACH_TO_OTHER = "1"
  const context = await chromium.launchPersistentContext("", {
    ...getLaunchOptions(["--enable-unsafe-extension-debugging", "--window-size=1280,900"]),
    ignoreDefaultArgs: ["--disable-extensions"],
    viewport: null,
  })
  const session = await context.browser()!.newBrowserCDPSession()
  const { id } = await session.send("Extensions.loadUnpacked", { path: directory })
  // The browser opens the settings page in its initial, blank tab.
  const [settingsPage] = context.pages()
  await settingsPage.waitForURL(/settings\.html$/)

  return {
    context,
    settingsPage,
    async openTab(url) {
      const page = await context.newPage()
      await page.goto(url)
      return page
    },
    async clickButton(page) {
      const openPopups = context.pages().filter((other) => other.url().endsWith("/popup.html"))
      for (const popup of openPopups) await popup.close()
      await page.bringToFront()
      const { targetInfos } = await session.send("Target.getTargets", { filter: [{ type: "tab" }] })
      const tab = targetInfos.find(({ url }) => url === page.url())
      if (!tab) throw new Error(`No tab has the URL ${page.url()}`)
      const [popup] = await Promise.all([
        context.waitForEvent("page"),
        session.send("Extensions.triggerAction", { id, targetId: tab.targetId }),
      ])
      return popup
    },
    async connectDrive() {
      const [loginPage] = await Promise.all([
        context.waitForEvent("page"),
        settingsPage.getByRole("button", { name: "Connect Google Drive" }).click(),
      ])
      await loginPage
        .getByRole("button", { name: "Continue as" })
        .first()
        .click({ noWaitAfter: true })
      await settingsPage.getByRole("button", { name: "Disconnect Google Drive" }).waitFor()
    },
    async allowLinks() {
      await grantSiteAccess(context, id)
      await settingsPage.reload()
      await settingsPage.getByRole("button", { name: "Allow reading links" }).click()
      await settingsPage.getByRole("button", { name: "Stop reading links" }).waitFor()
    },
  }
}
