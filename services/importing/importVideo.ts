import { canFollowLink } from "@/kitchen/links/canFollowLink"
import type { VideoLink } from "@/kitchen/links/parseVideoLink"
import type { Draft } from "@/kitchen/recipe/draft"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import { decodeText } from "@/kitchen/text/decodeText"
import { encodeBase64 } from "@/kitchen/text/encodeBase64"
import { readCaptions } from "@/kitchen/video/captions"
import { formatVideoTitle, readDescription } from "@/kitchen/video/readDescription"
import { isVideoRecipe, rankRecipeLinks } from "@/kitchen/video/recipeLinks"
import type { VideoDetails } from "@/kitchen/video/videoDetails"
import { t } from "@/i18n"
import type { LinkContent } from "../contracts/links"
import { fetchVideoDetails } from "./fetchVideoDetails"
import {
  EMPTY_DRAFT,
  type ImportFailure,
  type ImportJob,
  type LinkImportRequest,
  type LinkImportResult,
} from "./importJob"
import { fetchImage, storeImage } from "./linkedImages"
import { readLinkContent } from "./readLinkContent"
import { CAPTIONS_START_FRACTION, writeFromCaptions } from "./writeFromCaptions"

interface Video extends VideoDetails {
  url: string
}

async function findLinkedRecipe(job: ImportJob, video: Video): Promise<Draft | undefined> {
  for (const link of rankRecipeLinks(video)) {
    if (!canFollowLink(link.url, video.url)) continue
    const reply = await job.services.links.fetchLink({ url: link.url }, job.signal)
    const result = reply.kind === "ok" ? readLinkContent(reply) : reply
    if (result.kind !== "ok" || !isVideoRecipe(result.draft, link, video)) continue
    const linkNote = t("importing.writtenRecipeNote", { url: result.draft.sourceUrl })
    return { ...result.draft, notes: [result.draft.notes, linkNote].filter(Boolean).join("\n\n") }
  }
  return undefined
}

async function readVideoCaptions(job: ImportJob, video: Video): Promise<Draft | undefined> {
  const { captionsUrl } = video
  if (!captionsUrl || !canFollowLink(captionsUrl, video.url)) return undefined
  if ((await job.services.textModel.getStatus()).kind === "unavailable") return undefined
  job.reportProgress("captions", CAPTIONS_START_FRACTION)
  const reply = await job.services.links.fetchLink({ url: captionsUrl }, job.signal)
  if (reply.kind !== "ok") return undefined
  const lists = await writeFromCaptions(job, readCaptions(decodeText(reply.bytes)))
  return lists && { ...lists, title: formatVideoTitle(video.title) }
}

/** The fallback order: the creator's written recipe, then the description, then the captions. */
async function findVideoRecipe(job: ImportJob, video: Video): Promise<Draft | undefined> {
  job.reportProgress("linkedRecipe", 0.3)
  const linkedDraft = await findLinkedRecipe(job, video)
  if (linkedDraft) return linkedDraft
  job.reportProgress("description", 0.5)
  return readDescription(video) ?? readVideoCaptions(job, video)
}

/** Reports the preview at once and again with its thumbnail, to which it resolves. */
async function loadPreview(job: ImportJob, video: Video): Promise<LinkContent | undefined> {
  const { title } = video
  job.reportPreview({ title })
  const thumbnail = await fetchImage(job, video.thumbnailUrl, video.url)
  if (thumbnail) {
    const imageUri = `data:${thumbnail.contentType};base64,${encodeBase64(thumbnail.bytes)}`
    job.reportPreview({ title, imageUri })
  }
  return thumbnail
}

/** A description in `request` stands in for one that the site withholds or shortens. */
async function loadVideo(
  job: ImportJob,
  link: VideoLink,
  { title = "", description = "" }: LinkImportRequest,
): Promise<{ kind: "ok"; video: Video } | ImportFailure> {
  const reply = await fetchVideoDetails(job, link)
  if (reply.kind !== "ok" && description === "") return reply
  const details = reply.kind === "ok" ? reply.details : { title, description }
  const fullDescription =
    description.length > details.description.length ? description : details.description
  if (fullDescription.length > MAX_RECIPE_TEXT_LENGTH) return { kind: "too-large" }
  return { kind: "ok", video: { ...details, description: fullDescription, url: link.url } }
}

export async function importVideo(
  job: ImportJob,
  link: VideoLink,
  request: LinkImportRequest,
): Promise<LinkImportResult> {
  const sourceUrl = link.url
  job.reportProgress("linkedRecipe", 0.1)
  const loaded = await loadVideo(job, link, request)
  if (loaded.kind !== "ok") {
    return { sourceType: "video", draft: { ...EMPTY_DRAFT, sourceUrl }, failure: loaded }
  }

  const { video } = loaded
  const [thumbnail, draft] = await Promise.all([
    loadPreview(job, video),
    findVideoRecipe(job, video),
  ])
  const recipeImage = await fetchImage(job, draft?.imageUrl, sourceUrl)
  const imageRef = await storeImage(job, recipeImage ?? thumbnail)
  if (draft)
    return { sourceType: "video", draft: { ...draft, sourceUrl, needsReview: true }, imageRef }
  return {
    sourceType: "video",
    draft: { ...EMPTY_DRAFT, title: formatVideoTitle(video.title), sourceUrl },
    imageRef,
    failure: { kind: "cannot-write" },
  }
}
