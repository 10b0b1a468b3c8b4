import { BUNDLE_MIME_TYPE } from "@/kitchen/exchange/bundle/bundleFormat"
import { WEB_BUILD_DIRECTORY } from "@/scripts/support/paths"
import { startStaticServer } from "@/scripts/support/staticServer"
import { CARDS } from "@/test/builders/scanCards"
import { LOAF_TEXT } from "@/test/builders/webContent"
import type { Page } from "@playwright/test"
import { appendFile, cp } from "node:fs/promises"
import {
  getButton,
  getField,
  getRecipeCard,
  getScreenTitle,
  getVisibleText,
  openApp,
  openTab,
  startAdding,
} from "./support/actions"
import { expect, test as base } from "./support/fixtures"
import { RECOGNITION_WAIT, renderCard, sendFileEvent } from "./support/scanActions"
import { capturePrintedHtml, downloadFrom } from "./support/sharingActions"

const SUB_PATH = "/family/recipes"

const test = base.extend({
  /** A copy of the production build, under a sub-path of a plain static host. */
  host: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath("site")
    await cp(WEB_BUILD_DIRECTORY, directory, { recursive: true })
    const server = await startStaticServer(directory, SUB_PATH)
    await provide({ ...server, directory })
    await server.close()
  },
  baseURL: ({ host }, provide) => provide(`${host.origin}${SUB_PATH}/`),
})

async function completeFirstVisit(page: Page) {
  await openApp(page)
  await page.waitForFunction(() => navigator.serviceWorker.controller, undefined, RECOGNITION_WAIT)
}

async function exerciseEveryFeature(page: Page) {
  await getButton(page, "Load sample recipes").click()
  await getRecipeCard(page, "Birthday Sponge Cake").click()
  await page.getByRole("heading", { name: "Estimate" }).waitFor()
  await getButton(page, /shopping list/).click()
  await getButton(page, "Cook").click()
  await getButton(page, "Next").click()
  await getButton(page, "Leave Cook Mode").click()
  await getButton(page, "Share").click()
  await downloadFrom(getButton(page, /Send a Butterdish file/))
  await getButton(page, "Back").click()
  await getButton(page, "Print").click()
  await expect(getScreenTitle(page)).toHaveText(/Print/)
  expect(await capturePrintedHtml(page)).toContain("Birthday Sponge Cake")

  await openApp(page, { route: "what-can-i-make" })
  await getField(page, "What do you have?").fill("eggs,")
  await getVisibleText(page, /^Have \d+ of/)
    .first()
    .waitFor()
  await openTab(page, "Settings")
  await downloadFrom(getButton(page, /^Save a backup/))

  await openApp(page, { route: "paste-a-recipe" })
  await page.getByRole("textbox").fill(`Lemon Loaf\n${LOAF_TEXT}`)
  await getButton(page, "Read the recipe").click()
  await getButton(page, "Save").click()
  await getButton(page, "Cook").waitFor()

  await startAdding(page, "From a Photo")
  await getButton(page, "Open the camera").waitFor()
  await sendFileEvent(page, "drop", await renderCard(page, CARDS.scones))
  await getButton(page, /2 cups flour/).waitFor(RECOGNITION_WAIT)
}

test("every feature works with the network off after one visit @offline", async ({
  page,
  context,
  host,
}) => {
  await completeFirstVisit(page)
  await host.close()
  await context.setOffline(true)
  await page.reload()
  await exerciseEveryFeature(page)
  await expect(getField(page, "Title")).toHaveValue("Cheese Scones")
})

test("no feature sends a request to another origin @offline", async ({ page, context, host }) => {
  const requestedOrigins = new Set<string>()
  context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin))
  await completeFirstVisit(page)
  await exerciseEveryFeature(page)
  expect([...requestedOrigins]).toEqual([host.origin])
})

test("the manifest makes the app installable and registers the bundle type @offline", async ({
  page,
  context,
  baseURL,
}) => {
  await openApp(page)
  const { errors, manifest, data } = await (
    await context.newCDPSession(page)
  ).send("Page.getAppManifest")
  expect(errors).toEqual([])
  expect(manifest).toMatchObject({
    startUrl: baseURL,
    display: "kStandalone",
  })
  expect(JSON.parse(data).file_handlers[0].accept).toEqual({ [BUNDLE_MIME_TYPE]: [".butterdish"] })
})

test("an update waits while the app is open @offline", async ({ page, host }) => {
  await completeFirstVisit(page)
  await startAdding(page, "Type it in")
  await getField(page, "Title").fill("Scones")
  await appendFile(`${host.directory}/service-worker.js`, "\n// A later release")
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready)
  await registration.evaluate((current) => current.update())
  await expect.poll(() => registration.evaluate(({ waiting }) => waiting?.state)).toBe("installed")
  await expect(getField(page, "Title")).toBeFocused()
})
