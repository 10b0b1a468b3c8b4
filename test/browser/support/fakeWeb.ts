import type { DevSite } from "@/dev/serveDevBuild"
import { serializeLinkReply } from "@/services/links/linkMessages"
import type { Page } from "@playwright/test"
import { startFakeWeb } from "@/test/fakes/fakeWeb"
import { readFileSync } from "node:fs"
import { getButton, getField } from "./actions"

export const IMAGE_BYTES = readFileSync("assets/icons/splash.png")

/** Answers the page's relay requests from a fake web, which closes with the page. */
export async function connectFakeWeb(page: Page, site: DevSite) {
  const web = await startFakeWeb()
  page.once("close", web.close)
  await page.route(`${site.origins.relayOrigin}/`, async (route) => {
    const reply = await web.links.fetchLink(route.request().postDataJSON())
    await route.fulfill({ json: serializeLinkReply(reply) })
  })
  return web
}

export async function submitLink(page: Page, text: string) {
  await getField(page, "Link").fill(text)
  await getButton(page, "Get the recipe").click()
}
