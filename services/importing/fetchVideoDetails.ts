import { cleanLink } from "@/kitchen/links/cleanLink"
import type { VideoLink } from "@/kitchen/links/parseVideoLink"
import { decodeText } from "@/kitchen/text/decodeText"
import { readOEmbedReply, readPostPage } from "@/kitchen/video/readPostDetails"
import { readPlayerResponse, readWatchPage } from "@/kitchen/video/readYouTubeDetails"
import type { VideoDetailsResult } from "@/kitchen/video/videoDetails"
import type { LinkFailure } from "../contracts/links"
import type { ImportJob } from "./importJob"

const YOUTUBE_PLAYER_URL = "https://www.youtube.com/youtubei/v1/player?prettyPrint=false"
/** The apps whose player requests are answered with captions, in the order in which they are tried. */
const YOUTUBE_CLIENTS = [
  {
    userAgent: "com.google.android.youtube/21.26.364 (Linux; U; Android 11) gzip",
    client: {
      clientName: "ANDROID",
      clientVersion: "21.26.364",
      androidSdkVersion: 30,
      osName: "Android",
      osVersion: "11",
    },
  },
  {
    userAgent: "com.google.ios.youtube/21.26.4 (iPhone16,2; U; CPU iOS 18_3_2 like Mac OS X;)",
    client: { clientName: "IOS", clientVersion: "21.26.4", deviceModel: "iPhone16,2" },
  },
]
const TIKTOK_SHORT_LINK_PATTERN = /^https?:\/\/(?:v[mt]\.|[^/]+\/t\/)/
const REFUSAL_STATUSES = [401, 403, 429]
const MISSING_STATUSES = [404, 410]

type DetailsReply = VideoDetailsResult | LinkFailure

function convertFailure(failure: LinkFailure): DetailsReply {
  if (failure.kind !== "http-error") return failure
  if (REFUSAL_STATUSES.includes(failure.status)) return { kind: "description-withheld" }
  return MISSING_STATUSES.includes(failure.status) ? { kind: "video-unavailable" } : failure
}

async function fetchDetails(
  { services, signal }: ImportJob,
  url: string,
  readDetails: (text: string, finalUrl: string) => VideoDetailsResult,
): Promise<DetailsReply> {
  const reply = await services.links.fetchLink({ url }, signal)
  return reply.kind === "ok"
    ? readDetails(decodeText(reply.bytes), reply.url)
    : convertFailure(reply)
}

/** A retired client gets an error or an unavailable video, so the next is tried. A bot check stops. */
async function fetchYouTubeDetails(job: ImportJob, videoId: string): Promise<DetailsReply> {
  for (const { userAgent, client } of YOUTUBE_CLIENTS) {
    const request = {
      url: YOUTUBE_PLAYER_URL,
      headers: { "Content-Type": "application/json", "User-Agent": userAgent },
      body: JSON.stringify({ videoId, context: { client } }),
    }
    const reply = await job.services.links.fetchLink(request, job.signal)
    if (reply.kind === "ok") {
      const result = readPlayerResponse(decodeText(reply.bytes))
      if (result.kind !== "video-unavailable") return result
    } else if (reply.kind !== "http-error" || reply.status === 429) {
      return convertFailure(reply)
    }
  }
  return fetchDetails(job, `https://www.youtube.com/watch?v=${videoId}`, readWatchPage)
}

function fetchOEmbedDetails(job: ImportJob, endpoint: string, url: string): Promise<DetailsReply> {
  return fetchDetails(job, `${endpoint}?url=${encodeURIComponent(url)}`, readOEmbedReply)
}

async function expandTikTokLink({ services, signal }: ImportJob, url: string): Promise<string> {
  if (!TIKTOK_SHORT_LINK_PATTERN.test(url)) return url
  const reply = await services.links.fetchLink({ url }, signal)
  return reply.kind === "ok" ? cleanLink(reply.url) : url
}

/** Fetches what the video's site gives to a visitor who is not signed in. */
export async function fetchVideoDetails(job: ImportJob, video: VideoLink): Promise<DetailsReply> {
  switch (video.site) {
    case "youtube":
      return fetchYouTubeDetails(job, video.videoId)
    case "vimeo":
      return fetchOEmbedDetails(job, "https://vimeo.com/api/oembed.json", video.url)
    case "tiktok": {
      const url = await expandTikTokLink(job, video.url)
      return fetchOEmbedDetails(job, "https://www.tiktok.com/oembed", url)
    }
    case "instagram":
    case "facebook":
      return fetchDetails(job, video.url, readPostPage)
  }
}
