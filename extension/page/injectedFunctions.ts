// The browser serialises each of these functions and runs it in a tab, so none can use an import
// or anything else outside its own body.

export interface PageSnapshot {
  url: string
  /** "" where the document exceeds `maxHtmlLength`. */
  html: string
  title: string
  selection: string
  hasAppAttribute: boolean
  /** False after navigation within a single-page app, which leaves stale preview tags. */
  isInitialUrl: boolean
}

export function capturePage(appAttribute: string, maxHtmlLength: number): PageSnapshot {
  const root = document.documentElement
  const html = root.outerHTML
  const [navigation] = performance.getEntriesByType("navigation")
  return {
    url: location.href,
    html: html.length > maxHtmlLength ? "" : html,
    title: document.title,
    selection: getSelection()?.toString().trim() ?? "",
    hasAppAttribute: isSecureContext && root.hasAttribute(appAttribute),
    isInitialUrl: navigation?.name.split(/[?#]/)[0] === location.origin + location.pathname,
  }
}

/** Fetches with the page's own cache and privileges. Resolves to base64, or to "" on a failure. */
export async function fetchImageInPage(
  url: string,
  maxByteCount: number,
  timeoutMs: number,
): Promise<string> {
  try {
    const signal = AbortSignal.timeout(timeoutMs)
    const response = await fetch(url, { cache: "force-cache", signal })
    const blob = await response.blob()
    if (!response.ok || blob.size > maxByteCount) return ""
    const reader = new FileReader()
    reader.readAsDataURL(blob)
    await new Promise((resolve) => reader.addEventListener("loadend", resolve))
    return String(reader.result).split(";base64,")[1] ?? ""
  } catch {
    return ""
  }
}

interface PlayerResponse {
  videoDetails?: { videoId?: string }
}

/** Runs in the page's own world. Returns the JSON of YouTube's details for `videoId`. */
export function capturePlayerResponse(videoId: string): string {
  const players = document.querySelectorAll<Element & { getPlayerResponse?(): PlayerResponse }>(
    "#movie_player, #shorts-player",
  )
  const { ytInitialPlayerResponse } = window as { ytInitialPlayerResponse?: PlayerResponse }
  const responses = [...players].map((player) => player.getPlayerResponse?.())
  const videoDetails = [...responses, ytInitialPlayerResponse]
    .map((response) => response?.videoDetails)
    .find((details) => details?.videoId === videoId)
  return JSON.stringify({ videoDetails })
}
