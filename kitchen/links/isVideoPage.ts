import { type VideoSite, parseVideoLink } from "./parseVideoLink"

const VIDEO_PATH_PATTERNS: Record<Exclude<VideoSite, "youtube">, RegExp> = {
  tiktok: /^\/@[^/]*\/(?:video|photo)\/\d/,
  instagram: /^(?:\/[^/]+)?\/(?:p|reels?|tv)\/[\w-]/,
  facebook: /^\/(?:watch\b|reel\/\d|[^/]+\/videos\/.)/,
  vimeo: /\/\d+(?:\/|$)/,
}

/** True for the page of one video, and false for a video site's feeds, profiles and redirects. */
export function isVideoPage(url: string): boolean {
  const site = parseVideoLink(url)?.site
  if (!site) return false
  return site === "youtube" || VIDEO_PATH_PATTERNS[site].test(new URL(url).pathname)
}
