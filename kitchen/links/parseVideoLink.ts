import { resolveWebUrl } from "../reading/page/resolveWebUrl"
import { isOnDomain } from "./isOnDomain"

export type VideoSite = "youtube" | "tiktok" | "instagram" | "facebook" | "vimeo"

export type VideoLink =
  | { site: "youtube"; url: string; videoId: string }
  | { site: Exclude<VideoSite, "youtube">; url: string }

const SITE_DOMAINS: [VideoSite, string[]][] = [
  ["youtube", ["youtube.com", "youtu.be", "youtube-nocookie.com"]],
  ["tiktok", ["tiktok.com"]],
  ["instagram", ["instagram.com", "instagr.am"]],
  ["facebook", ["facebook.com", "fb.com", "fb.watch"]],
  ["vimeo", ["vimeo.com"]],
]
const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/
const YOUTUBE_PATH_PREFIXES = ["shorts", "live", "embed", "v", "watch"]

export function findVideoSite(url: string): VideoSite | undefined {
  return SITE_DOMAINS.find(([, domains]) => isOnDomain(url, domains))?.[0]
}

function findYouTubeId(url: string): string | undefined {
  const { pathname, searchParams } = new URL(url)
  const [, firstSegment, secondSegment] = pathname.split(/[/&]/)
  if (isOnDomain(url, ["youtu.be"])) return firstSegment
  // "videoseries", an embedded playlist, has the length of a video id.
  const hasIdInPath =
    YOUTUBE_PATH_PREFIXES.includes(firstSegment) && secondSegment !== "videoseries"
  return searchParams.get("v") ?? (hasIdInPath ? secondSegment : undefined)
}

/**
 * Returns undefined for other sites, and for YouTube's channels and playlists. The other video sites
 * use short links that do not show what they lead to, so all of their URLs count.
 */
export function parseVideoLink(url: string): VideoLink | undefined {
  const site = resolveWebUrl(url, "") ? findVideoSite(url) : undefined
  if (site !== "youtube") return site && { site, url }
  const videoId = findYouTubeId(url)
  return videoId && YOUTUBE_ID_PATTERN.test(videoId) ? { site, url, videoId } : undefined
}
