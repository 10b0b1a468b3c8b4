import { createImportJob } from "@/test/builders/importJob"
import {
  BOT_CHECK_RESPONSE,
  CAPTIONS_URL,
  LOAF_INGREDIENTS,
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
import { type FakeWeb, startFakeWeb } from "@/test/fakes/fakeWeb"
import { beforeEach, expect, test } from "vitest"
import { importLink } from "./importLink"

let web: FakeWeb
beforeEach(async () => {
  web = await startFakeWeb()
  web.serve({ [CAPTIONS_URL]: createCaptionsXml(), [THUMBNAIL_URL]: Uint8Array.of(1) })
  return web.close
})

async function importPlayerResponse(
  fields: Parameters<typeof createPlayerResponse>[0],
  textModel = {},
) {
  web.serve({ [PLAYER_URL]: createPlayerResponse(fields) })
  const job = createImportJob({ links: web.links, textModel })
  return { job, ...(await importLink(job, { url: VIDEO_URL })) }
}

test("the creator's linked recipe outranks the description", async () => {
  web.serve({ [PAGE_URL]: createRecipePage({ recipeIngredient: ["9 lemons", "1 kg flour"] }) })
  const { draft } = await importPlayerResponse({
    description: `Recipe: ${PAGE_URL}\n\n${LOAF_TEXT}`,
  })
  expect(draft).toMatchObject({
    ingredients: ["9 lemons", "1 kg flour"],
    notes: `Written recipe: ${PAGE_URL}`,
    sourceUrl: VIDEO_URL,
    needsReview: true,
  })
})

test("a dead link gives way to the next one", async () => {
  web.serve({ "https://short.example/a": createRecipePage() })
  const { draft } = await importPlayerResponse({
    description: `${PAGE_URL}\nhttps://short.example/a`,
  })
  expect(draft.title).toBe("Lemon Loaf")
})

test("a linked recipe for another dish gives way to the description", async () => {
  web.serve({
    [PAGE_URL]: createRecipePage({
      name: "Beef Stew",
      recipeIngredient: ["1 kg beef", "2 carrots"],
    }),
  })
  const { draft } = await importPlayerResponse({ description: `${LOAF_TEXT}\n\n${PAGE_URL}` })
  expect(draft).toMatchObject({
    title: "Easy Lemon Loaf",
    ingredients: LOAF_INGREDIENTS,
    needsReview: true,
  })
})

test("a description's link to a private address is not requested", async () => {
  const privateUrl = "http://192.168.1.1/lemon-loaf"
  await importPlayerResponse({ description: `Recipe: ${privateUrl}` })
  expect(web.requestedUrls).not.toContain(privateUrl)
})

test("without a written recipe, the model writes one from the captions", async () => {
  const { draft } = await importPlayerResponse({ description: "Thanks for watching!" })
  expect(draft).toMatchObject({
    ingredients: LOAF_INGREDIENTS,
    steps: LOAF_STEPS,
    needsReview: true,
  })
})

test("the three stages are reported in order", async () => {
  const { job } = await importPlayerResponse({})
  const stages = new Set(job.reportProgress.mock.calls.map(([stage]) => stage))
  expect([...stages]).toEqual(["linkedRecipe", "description", "captions"])
})

test("one download of the thumbnail serves the preview and the recipe", async () => {
  const { job, imageRef } = await importPlayerResponse({})
  expect(job.reportPreview.mock.lastCall?.[0].imageUri).toBe("data:image/png;base64,AQ==")
  expect(job.services.images.files.get(imageRef!)).toEqual(Uint8Array.of(1))
  expect(web.requestedUrls.filter((url) => url === THUMBNAIL_URL)).toHaveLength(1)
})

test.each([
  ["no captions", { captionTracks: [] }, {}],
  ["no model", {}, { getStatus: async () => ({ kind: "unavailable" }) }],
])("with %s, only the title and link are kept", async (_name, fields, textModel) => {
  expect(await importPlayerResponse(fields, textModel)).toMatchObject({
    failure: { kind: "cannot-write" },
    draft: { title: "Easy Lemon Loaf", ingredients: [], steps: [], sourceUrl: VIDEO_URL },
  })
})

test("a given description stands in for a withheld one", async () => {
  web.serve({ [PLAYER_URL]: BOT_CHECK_RESPONSE })
  const request = { url: VIDEO_URL, title: "Loaf", description: LOAF_TEXT }
  const { draft } = await importLink(createImportJob({ links: web.links }), request)
  expect(draft).toMatchObject({ title: "Loaf", ingredients: LOAF_INGREDIENTS })
})
