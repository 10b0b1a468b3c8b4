import { cleanLink } from "@/kitchen/links/cleanLink"
import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import { readPostPage } from "@/kitchen/video/readPostDetails"
import { readPlayerResponse } from "@/kitchen/video/readYouTubeDetails"
import type { VideoDetailsResult } from "@/kitchen/video/videoDetails"
import type { VideoHandoff } from "@/services/contracts/extension"
import { type PageSnapshot, capturePlayerResponse } from "./injectedFunctions"
import { runInTab } from "./runInTab"

async function readDetails(tabId: number, page: PageSnapshot): Promise<VideoDetailsResult> {
  const link = parseVideoLink(page.url)
  if (link?.site === "youtube") {
    const json = await runInTab(tabId, capturePlayerResponse, [link.videoId], "MAIN")
    return readPlayerResponse(json ?? "")
  }
  return page.isInitialUrl ? readPostPage(page.html, page.url) : { kind: "description-withheld" }
}

/** Selected text stands in for a description that the page withholds or shortens. */
export async function readVideoPage(tabId: number, page: PageSnapshot): Promise<VideoHandoff> {
  const result = await readDetails(tabId, page)
  const { title = "", description = "" } = result.kind === "ok" ? result.details : {}
  return {
    kind: "video",
    url: cleanLink(page.url),
    title,
    description: page.selection.length > description.length ? page.selection : description,
  }
}
