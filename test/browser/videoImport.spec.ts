import {
  BOT_CHECK_RESPONSE,
  CAPTIONS_URL,
  LOAF_STEPS,
  LOAF_TEXT,
  PAGE_URL,
  PLAYER_URL,
  THUMBNAIL_URL,
  VIDEO_URL,
  createCaptionsXml,
  createPlayerResponse,
  createRecipePage,
} from "@/test/builders/webContent"
import { withholdResponse } from "@/test/fakes/fakeWeb"
import type { Page } from "@playwright/test"
import { testAccessibility } from "./support/accessibility"
import { getButton, getField, getVisibleText, openApp, startAdding } from "./support/actions"
import { IMAGE_BYTES, connectFakeWeb, submitLink } from "./support/fakeWeb"
import { expect, test } from "./support/fixtures"

/** Replaces Chrome's Prompt API with one that needs a download, then gives `replies` in order. */
function installFakePromptApi(page: Page, replies: string[][]) {
  return page.addInitScript((pendingReplies) => {
    const session = {
      prompt: async () => JSON.stringify({ lines: pendingReplies.shift() }),
      destroy() {},
    }
    Object.assign(window, {
      LanguageModel: { availability: async () => "downloadable", create: async () => session },
    })
  }, replies)
}

test("without a model, a video with no written recipe saves nothing @check-7", async ({
  page,
  site,
}) => {
  const web = await connectFakeWeb(page, site)
  web.serve({ [PLAYER_URL]: createPlayerResponse(), [CAPTIONS_URL]: createCaptionsXml() })
  await page.addInitScript("delete window.LanguageModel")
  await openApp(page)
  await startAdding(page, "From a Video link")
  await submitLink(page, VIDEO_URL)
  await expect(
    getVisibleText(page, "Can't write this one automatically — add it by hand"),
  ).toBeVisible()
  await expect(getField(page, "Link to the original")).toHaveValue(VIDEO_URL)

  page.once("dialog", (dialog) => dialog.accept())
  await openApp(page)
  await expect(getButton(page, "Add your first recipe")).toBeVisible()
})

test("a video link under From a Web link gives its linked recipe, flagged", async ({
  page,
  site,
}) => {
  const web = await connectFakeWeb(page, site)
  web.serve({
    [PLAYER_URL]: createPlayerResponse({ description: PAGE_URL }),
    [PAGE_URL]: createRecipePage(),
  })
  await openApp(page, { route: "from-a-web-link" })
  await submitLink(page, VIDEO_URL)
  await expect(getField(page, "Ingredient 1")).toHaveValue("2 cups flour")
  await expect(getVisibleText(page, /^Check this$/)).toBeVisible()
})

test("after consent, the browser's model writes from the captions without invented amounts", async ({
  page,
  site,
}) => {
  const web = await connectFakeWeb(page, site)
  web.serve({ [PLAYER_URL]: createPlayerResponse(), [CAPTIONS_URL]: createCaptionsXml() })
  await installFakePromptApi(page, [["2 cups flour", "500 g sugar"], LOAF_STEPS])
  await openApp(page, { route: "from-a-video-link" })
  await submitLink(page, VIDEO_URL)
  await expect(getVisibleText(page, "Writing from captions…")).toBeVisible()
  await getButton(page, "Download").click()
  await expect(getField(page, "Ingredient 1")).toHaveValue("2 cups flour")
  await expect(getField(page, "Ingredient 2")).toHaveValue("sugar")
})

test("after a bot check, a pasted description keeps the link", async ({ page, site }) => {
  const web = await connectFakeWeb(page, site)
  web.serve({ [PLAYER_URL]: BOT_CHECK_RESPONSE })
  await openApp(page, { route: "from-a-video-link" })
  await submitLink(page, VIDEO_URL)
  await getButton(page, "Paste the description").click()
  await getField(page, "Recipe text").fill(LOAF_TEXT)
  await getButton(page, "Read the recipe").click()
  await expect(getField(page, "Link to the original")).toHaveValue(VIDEO_URL)
})

testAccessibility("importing from a video", async ({ page, site, settings, checkState }) => {
  const web = await connectFakeWeb(page, site)
  web.serve({
    [PLAYER_URL]: createPlayerResponse({ description: PAGE_URL }),
    [PAGE_URL]: withholdResponse,
    [THUMBNAIL_URL]: IMAGE_BYTES,
  })
  await openApp(page, { settings, route: "from-a-video-link" })
  await checkState("importing-video")
  await submitLink(page, VIDEO_URL)
  await page.locator("img[src^='data:']").waitFor()
  await checkState("importing-preview")

  await getButton(page, "Cancel").click()
  web.serve({ [PLAYER_URL]: BOT_CHECK_RESPONSE })
  await submitLink(page, VIDEO_URL)
  await getButton(page, "Paste the description").waitFor()
  await checkState("importing-blocked")
})
