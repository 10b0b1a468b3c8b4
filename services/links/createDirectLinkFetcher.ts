import { canFollowLink } from "@/kitchen/links/canFollowLink"
import type { LinkFetcher } from "../contracts/links"
import { type FetchFunction, type FetchResponse, fetchWithinLimits } from "./fetchWithinLimits"

const MAX_REDIRECT_COUNT = 10
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308])
const METHOD_PRESERVING_STATUSES = new Set([307, 308])

// Some recipe sites refuse the default User-Agent of an HTTP library.
const DEFAULT_HEADERS = {
  "User-Agent":
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 " +
    "(KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1",
  Accept: "text/html,application/xhtml+xml,*/*;q=0.8",
  "Accept-Language": "en,*;q=0.5",
}

/** Stops before a redirect that `canFollowLink` refuses, and reports its target as the URL. */
async function followRedirects(
  fetchUrl: FetchFunction,
  url: string,
  init: RequestInit,
  redirectCount = 0,
): Promise<FetchResponse> {
  const { ok, status, headers, body } = await fetchUrl(url, { ...init, redirect: "manual" })
  const location = REDIRECT_STATUSES.has(status) && headers.get("location")
  if (!location || redirectCount === MAX_REDIRECT_COUNT) return { ok, status, headers, body, url }

  const targetUrl = new URL(location, url).href
  if (!canFollowLink(targetUrl, url)) return { ok, status, headers, body, url: targetUrl }
  const targetInit = METHOD_PRESERVING_STATUSES.has(status)
    ? init
    : { ...init, method: "GET", body: undefined }
  return followRedirects(fetchUrl, targetUrl, targetInit, redirectCount + 1)
}

/** For a `fetchUrl` outside a browser, which exposes redirects and accepts any header. */
export function createDirectLinkFetcher(fetchUrl: FetchFunction): LinkFetcher {
  return {
    fetchLink: (request, signal) =>
      fetchWithinLimits(
        (url, init) => followRedirects(fetchUrl, url, init),
        { ...request, headers: { ...DEFAULT_HEADERS, ...request.headers } },
        { signal },
      ),
  }
}
