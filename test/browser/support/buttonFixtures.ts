import { buildDevExtension } from "@/dev/extension/buildDevExtension"
import { type ExtensionBrowser, launchWithExtension } from "@/dev/extension/launchWithExtension"
import { type SampleSite, startSampleSite } from "@/dev/extension/startSampleSite"
import type { DevSite } from "@/dev/serveDevBuild"
import { buildReleaseExtension } from "@/scripts/build/extension"
import { WEB_BUILD_DIRECTORY } from "@/scripts/support/paths"
import { startStaticServer } from "@/scripts/support/staticServer"
import type { Page } from "@playwright/test"
import { getButton, getScreenTitle } from "./actions"
import { test as base, expect } from "./fixtures"

interface ButtonFixtures {
  sampleSite: SampleSite
  /** The dev extension, built for the dev app and the local Drive. */
  devButton: ExtensionBrowser
  /** The shipped extension, built with no configuration. */
  releaseButton: ExtensionBrowser
  /** The production web app, served under a sub-path. */
  releaseAppUrl: string
}

export const test = base.extend<ButtonFixtures>({
  sampleSite: async ({}, provide) => {
    const sampleSite = await startSampleSite()
    await provide(sampleSite)
    await sampleSite.close()
  },
  devButton: async ({ site }, provide, testInfo) => {
    const directory = testInfo.outputPath("extension")
    await buildDevExtension(directory, site.appOrigin, site.origins.driveOrigin)
    const browser = await launchWithExtension(directory)
    await provide(browser)
    await browser.context.close()
  },
  releaseButton: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath("extension")
    await buildReleaseExtension("chrome", directory, {})
    const browser = await launchWithExtension(directory)
    await provide(browser)
    await browser.context.close()
  },
  releaseAppUrl: async ({}, provide) => {
    const server = await startStaticServer(WEB_BUILD_DIRECTORY, "/box")
    await provide(`${server.origin}/box/`)
    await server.close()
  },
})

export { expect }

/** Runs `trigger`, and resolves to the new tab or window whose URL then contains `urlPart`. */
export async function waitForNewPage(
  { context }: ExtensionBrowser,
  urlPart: string,
  trigger: () => Promise<unknown>,
) {
  const earlierPages = context.pages()
  const findPage = () =>
    context.pages().find((page) => !earlierPages.includes(page) && page.url().includes(urlPart))
  await trigger()
  await expect.poll(() => Boolean(findPage()), `a page at ${urlPart}`).toBe(true)
  return findPage()!
}

/** Clicks a button whose effect closes the popup, which can happen before the click returns. */
export async function clickClosingButton(popup: Page, name: string) {
  await getButton(popup, name).waitFor()
  await getButton(popup, name)
    .click()
    .catch((error) => expect(popup.isClosed(), String(error)).toBe(true))
}

/** Opens `url` in a new tab and clicks the toolbar button there. Resolves to the popup. */
export async function clickButtonAt(button: ExtensionBrowser, url: string) {
  return button.clickButton(await button.openTab(url))
}

export async function expectSaved(popup: Page) {
  await expect(getScreenTitle(popup)).toHaveText("Saved to your Recipe Box")
}

/** The only version of each recipe record in the "Recipe Box" folder. */
export function listDriveRecipes(site: DevSite) {
  return site.drive
    .getDrive()
    .inspectFiles()
    .filter(({ path }) => /^Recipe Box\/[^/]+\.json$/.test(path))
    .map(({ bytes }) => JSON.parse(new TextDecoder().decode(bytes)).versions[0])
}
