import { cleanLink } from "@/kitchen/links/cleanLink"
import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import {
  EMPTY_DRAFT,
  type ImportJob,
  type LinkImportRequest,
  type LinkImportResult,
} from "./importJob"
import { importVideo } from "./importVideo"
import { fetchImage, storeImage } from "./linkedImages"
import { readLinkContent } from "./readLinkContent"

/** Turns a link to a web page or a video into content for the Editor. It saves no recipe. */
export async function importLink(
  job: ImportJob,
  request: LinkImportRequest,
): Promise<LinkImportResult> {
  const { url } = request
  const videoLink = parseVideoLink(url)
  if (videoLink) return importVideo(job, videoLink, request)

  job.reportProgress("page", 0.3)
  const reply = await job.services.links.fetchLink({ url }, job.signal)
  const redirectedVideoLink = reply.kind === "ok" && parseVideoLink(cleanLink(reply.url))
  if (redirectedVideoLink) return importVideo(job, redirectedVideoLink, request)

  const result = reply.kind === "ok" ? readLinkContent(reply) : reply
  if (result.kind !== "ok") {
    return { sourceType: "web", draft: { ...EMPTY_DRAFT, sourceUrl: url }, failure: result }
  }
  const { draft } = result
  if (draft.imageUrl) job.reportProgress("picture", 0.8)
  const image = await fetchImage(job, draft.imageUrl, draft.sourceUrl)
  return { sourceType: "web", draft, imageRef: await storeImage(job, image) }
}
