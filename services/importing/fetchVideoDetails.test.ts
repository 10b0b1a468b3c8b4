import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import { createImportJob } from "@/test/builders/importJob"
import {
  BOT_CHECK_RESPONSE,
  PLAYER_URL,
  VIDEO_URL,
  createPlayerResponse,
} from "@/test/builders/webContent"
import { type FakeWeb, redirectTo, startFakeWeb } from "@/test/fakes/fakeWeb"
import type { ServerResponse } from "node:http"
import { beforeEach, expect, test } from "vitest"
import { fetchVideoDetails } from "./fetchVideoDetails"

const DESCRIPTION = "Soup\n2 leeks"
const PLAYER_JSON = JSON.stringify(createPlayerResponse({ description: DESCRIPTION }))
const TIKTOK_URL = "https://www.tiktok.com/@pat/video/123"
const REEL_URL = "https://www.instagram.com/reel/abc/"
const LOGIN_URL = "https://www.instagram.com/accounts/login/"

let web: FakeWeb
beforeEach(async () => {
  web = await startFakeWeb()
  return web.close
})

function fetchDetails(url: string) {
  return fetchVideoDetails(createImportJob({ links: web.links }), parseVideoLink(url)!)
}

function createPostPage(summary: string) {
  return `<meta property="og:description" content="${summary.replaceAll('"', "&quot;")}">`
}

function refuseAndroidClient(response: ServerResponse, requestBody: string) {
  if (requestBody.includes("ANDROID")) response.writeHead(400).end()
  else response.end(PLAYER_JSON)
}

test.each([
  ["YouTube's second client", VIDEO_URL, { [PLAYER_URL]: refuseAndroidClient }],
  [
    "YouTube's watch page",
    VIDEO_URL,
    {
      [PLAYER_URL]: 400,
      [VIDEO_URL]: `<script>var ytInitialPlayerResponse = ${PLAYER_JSON};</script>`,
    },
  ],
  [
    "a TikTok short link",
    "https://vm.tiktok.com/abc/",
    {
      "https://vm.tiktok.com/abc/": redirectTo(`${TIKTOK_URL}?_r=1`),
      [TIKTOK_URL]: "<html></html>",
      [`https://www.tiktok.com/oembed?url=${encodeURIComponent(TIKTOK_URL)}`]: {
        title: "Soup  2 leeks",
      },
    },
  ],
  [
    "Vimeo",
    "https://vimeo.com/123",
    { "https://vimeo.com/api/oembed.json": { title: "Soup", description: DESCRIPTION } },
  ],
  [
    "Instagram",
    REEL_URL,
    { [REEL_URL]: createPostPage(`9 likes, 1 comment - pat on May 3, 2025: "${DESCRIPTION}". `) },
  ],
  ["Facebook", "https://fb.watch/abc/", { "https://fb.watch/abc/": createPostPage(DESCRIPTION) }],
])("reads the description from %s", async (_name, url, resources) => {
  web.serve(resources)
  expect(await fetchDetails(url)).toMatchObject({ details: { description: DESCRIPTION } })
})

test.each([
  ["a bot check", BOT_CHECK_RESPONSE],
  ["a rate limit", 429],
  ["a captcha", '<div class="g-recaptcha"></div>'],
])("stops after one request at %s", async (_name, reply) => {
  web.serve({ [PLAYER_URL]: reply })
  expect(await fetchDetails(VIDEO_URL)).toEqual({ kind: "description-withheld" })
  expect(web.requestedUrls).toHaveLength(1)
})

test.each([
  [
    "a login wall",
    { [REEL_URL]: redirectTo(LOGIN_URL), [LOGIN_URL]: createPostPage("Welcome back") },
  ],
  ["a shortened description", { [REEL_URL]: createPostPage("2 leeks\n1 onion\n3 pota...") }],
  ["a page without a description", { [REEL_URL]: "<html></html>" }],
])("%s counts as withheld", async (_name, resources) => {
  web.serve(resources)
  expect(await fetchDetails(REEL_URL)).toEqual({ kind: "description-withheld" })
})

test("a removed video is unavailable", async () => {
  web.serve({ [PLAYER_URL]: { playabilityStatus: { status: "ERROR" } } })
  expect(await fetchDetails(VIDEO_URL)).toEqual({ kind: "video-unavailable" })
})
