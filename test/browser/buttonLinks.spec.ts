import type { LinkRequest } from "@/services/contracts/links"
import type { Page } from "@playwright/test"
import { getButton, getField } from "./support/actions"
import { clickButtonAt, expect, test as base, waitForNewPage } from "./support/buttonFixtures"

const test = base.extend<{ app: Page }>({
  /** The production app, connected to the shipped extension, which may read links. */
  app: async ({ releaseButton, releaseAppUrl }, provide) => {
    const app = await releaseButton.openTab(releaseAppUrl)
    const popup = await releaseButton.clickButton(app)
    await getButton(popup, "Connect to this page").click()
    await getButton(popup, "Allow reading links").waitFor()
    await releaseButton.allowLinks()
    await app.locator("html[data-butterdish-bridge]").waitFor()
    await provide(app)
  },
})

async function importLink(app: Page, url: string) {
  await app.goto(new URL("?/from-a-web-link", app.url()).href)
  await app.getByRole("textbox").fill(url)
  await app.getByRole("textbox").press("Enter")
}

/** Sends `request` as the app does. Resolves to the reply's kind, or to "declined". */
function requestThroughBridge(page: Page, request: LinkRequest) {
  return page.evaluate(
    (request) =>
      new Promise((resolve) => {
        addEventListener("message", ({ data }) => {
          if (data.type === "butterdish-link-reply") resolve(data.reply?.kind ?? "declined")
        })
        postMessage({ type: "butterdish-link-request", id: "request-1", request }, location.origin)
      }),
    request,
  )
}

test.describe("reading links @button", () => {
  test("a pasted link is read through a redirect, without cookies", async ({
    app,
    releaseButton,
    sampleSite,
  }) => {
    await releaseButton.openTab(`${sampleSite.publicOrigin}/article`)
    expect(await releaseButton.context.cookies(sampleSite.publicOrigin)).toHaveLength(1)

    await importLink(app, `${sampleSite.publicOrigin}/redirect?to=/recipe`)
    await expect(getField(app, "Title")).toHaveValue("Plum Crumble")
    const requests = sampleSite.requests.filter(({ path }) => !/article|favicon/.test(path))
    expect(requests.map(({ path, headers }) => [path, headers.cookie])).toEqual([
      ["/redirect", undefined],
      ["/recipe", undefined],
      ["/picture.webp", undefined],
    ])
  })

  test("a private address is never requested, even through a redirect", async ({
    app,
    sampleSite,
  }) => {
    const privateUrl = `${sampleSite.origin}/recipe`
    for (const url of [privateUrl, `${sampleSite.publicOrigin}/redirect?to=${privateUrl}`]) {
      expect(await requestThroughBridge(app, { url })).toBe("forbidden-url")
    }
    expect(sampleSite.requests.map(({ path }) => path)).toEqual(["/redirect"])
  })

  test("a POST carries its own User-Agent and no Origin", async ({ app, sampleSite }) => {
    const url = `${sampleSite.publicOrigin}/recipe`
    await requestThroughBridge(app, { url, headers: { "User-Agent": "player/1" }, body: "{}" })
    const [{ headers }] = sampleSite.requests
    expect([headers["user-agent"], headers.origin]).toEqual(["player/1", undefined])
  })

  test("another origin on the app's host is declined", async ({ app, sampleSite }) => {
    const otherUrl = `${sampleSite.origin}/box/`
    await app.route(otherUrl, (route) => route.fulfill({ contentType: "text/html", body: "<p>" }))
    await app.goto(otherUrl)
    const url = `${sampleSite.publicOrigin}/recipe`
    expect(await requestThroughBridge(app, { url })).toBe("declined")
  })

  test("a clip gets a picture that the page itself may not read", async ({
    app,
    releaseButton,
    sampleSite,
  }) => {
    const recipeUrl = `${sampleSite.origin}/recipe?image=${sampleSite.publicOrigin}/picture.webp`
    const preview = await waitForNewPage(releaseButton, app.url(), () =>
      clickButtonAt(releaseButton, recipeUrl),
    )
    await expect(preview.getByRole("checkbox", { name: "Plum Crumble" })).toContainText("Picture")
  })

  test("without the permission, the app offers pasting the text", async ({
    app,
    releaseButton,
    sampleSite,
  }) => {
    await getButton(releaseButton.settingsPage, "Stop reading links").click()
    await getButton(releaseButton.settingsPage, "Allow reading links").waitFor()
    await importLink(app, `${sampleSite.publicOrigin}/recipe`)
    await expect(getButton(app, "See the browser button in Settings")).toBeVisible()
    await expect(getButton(app, /^Paste/)).toBeVisible()
  })
})
