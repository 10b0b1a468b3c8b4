import { canFollowLink } from "@/kitchen/links/canFollowLink"
import type { LinkFetcher } from "@/services/contracts/links"
import { createDirectLinkFetcher } from "@/services/links/createDirectLinkFetcher"
import type { FetchFunction } from "@/services/links/fetchWithinLimits"

/** Requests only public http and https URLs, checking each redirect before it is followed. */
export function createPublicLinkFetcher(fetchUrl: FetchFunction): LinkFetcher {
  const directFetcher = createDirectLinkFetcher(fetchUrl)
  return {
    async fetchLink(request, signal) {
      if (!canFollowLink(request.url, "")) return { kind: "forbidden-url" }
      return directFetcher.fetchLink(request, signal)
    },
  }
}
