import { createImportJob } from "@/test/builders/importJob"
import {
  LOAF_INGREDIENTS,
  LOAF_TEXT,
  PAGE_URL,
  PLAYER_URL,
  VIDEO_URL,
  createPlayerResponse,
  createRecipePage,
} from "@/test/builders/webContent"
import { type FakeWeb, redirectTo, startFakeWeb } from "@/test/fakes/fakeWeb"
import type { ServerResponse } from "node:http"
import { beforeEach, expect, test } from "vitest"
import { importLink } from "./importLink"

const IMAGE_URL = "https://bakes.example/loaf.png"
const SHORT_URL = "https://short.example/a"

let web: FakeWeb
beforeEach(async () => {
  web = await startFakeWeb()
  return web.close
})

function importUrl(url = PAGE_URL) {
  return importLink(createImportJob({ links: web.links }), { url })
}

function respondWith(contentType: string, body: string | Buffer) {
  return (response: ServerResponse) => response.setHeader("Content-Type", contentType).end(body)
}

test("a page gives its recipe, and its image is downloaded once", async () => {
  web.serve({ [PAGE_URL]: createRecipePage({ image: "/loaf.png" }), [IMAGE_URL]: Uint8Array.of(1) })
  expect(await importUrl()).toMatchObject({
    sourceType: "web",
    draft: { title: "Lemon Loaf", ingredients: LOAF_INGREDIENTS, sourceUrl: PAGE_URL },
    imageRef: expect.stringMatching(/\.jpg$/),
  })
  expect(web.requestedUrls).toEqual([PAGE_URL, IMAGE_URL])
})

test.each([
  ["missing", 404],
  ["unreadable", new Uint8Array()],
])("a recipe whose image is %s is imported without it", async (_name, image) => {
  web.serve({ [PAGE_URL]: createRecipePage({ image: IMAGE_URL }), [IMAGE_URL]: image })
  expect(await importUrl()).toMatchObject({ draft: { title: "Lemon Loaf" }, imageRef: undefined })
})

test("an image on a private address is not requested", async () => {
  web.serve({ [PAGE_URL]: createRecipePage({ image: "http://192.168.1.1/loaf.png" }) })
  await importUrl()
  expect(web.requestedUrls).toEqual([PAGE_URL])
})

test("a page is decoded in its own character set", async () => {
  const bytes = Buffer.from(createRecipePage({ name: "Crème brûlée" }), "latin1")
  web.serve({ [PAGE_URL]: respondWith("text/html; charset=ISO-8859-1", bytes) })
  expect((await importUrl()).draft.title).toBe("Crème brûlée")
})

test("a text file is read as text", async () => {
  web.serve({ [PAGE_URL]: respondWith("text/plain", LOAF_TEXT) })
  expect((await importUrl()).draft.ingredients).toEqual(LOAF_INGREDIENTS)
})

test("a short link's cleaned target is the source", async () => {
  web.serve({ [SHORT_URL]: redirectTo(`${PAGE_URL}?utm_source=a`), [PAGE_URL]: createRecipePage() })
  expect((await importUrl(SHORT_URL)).draft.sourceUrl).toBe(PAGE_URL)
})

test("a short link to a video is imported as a video", async () => {
  web.serve({
    [SHORT_URL]: redirectTo(VIDEO_URL),
    [VIDEO_URL]: "<html></html>",
    [PLAYER_URL]: createPlayerResponse({ description: LOAF_TEXT }),
  })
  expect(await importUrl(SHORT_URL)).toMatchObject({
    sourceType: "video",
    draft: { ingredients: LOAF_INGREDIENTS },
  })
})

test.each([
  ["http-error", 403],
  ["no-recipe", "<h1>About us</h1><p>We sell tins.</p>"],
  ["not-a-page", respondWith("application/pdf", "%PDF-1.7")],
  [
    "too-large",
    createRecipePage({
      recipeInstructions: Array.from(
        { length: 900 },
        (_, index) => `Stir ${index} times ${"and again ".repeat(12)}`,
      ),
    }),
  ],
])("the failure %s keeps the link", async (kind, page) => {
  web.serve({ [PAGE_URL]: page })
  expect(await importUrl()).toMatchObject({
    failure: { kind },
    draft: { ingredients: [], sourceUrl: PAGE_URL },
  })
})
