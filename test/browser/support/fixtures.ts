import { type DevSite, serveDevBuild } from "@/dev/serveDevBuild"
import { type Page, test as base, expect } from "@playwright/test"

interface Fixtures {
  /** The built dev app on its own origin, with an empty local Drive. */
  site: DevSite
  /** Opens the app in a separate browser profile, as on a second device. */
  openSecondDevice(): Promise<Page>
}

export const test = base.extend<Fixtures>({
  site: async ({}, provide) => {
    const site = await serveDevBuild()
    await provide(site)
    await site.close()
  },
  baseURL: ({ site }, provide) => provide(site.appOrigin),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = []
    page.on("pageerror", (error) => uncaughtErrors.push(error))
    await provide(page)
    expect(uncaughtErrors).toEqual([])
  },
  openSecondDevice: async ({ browser, baseURL, viewport }, provide) => {
    const context = await browser.newContext({ baseURL, viewport })
    await provide(async () => {
      const page = await context.newPage()
      await page.goto("./")
      return page
    })
    await context.close()
  },
})

export { expect }
