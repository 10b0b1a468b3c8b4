import type { LinkFetcher } from "../../contracts/links"
import { fetchWithinLimits } from "../../links/fetchWithinLimits"

export const browserLinkFetcher: LinkFetcher = {
  async fetchLink(request, signal) {
    const reply = await fetchWithinLimits(fetch, request, { signal })
    // A page cannot tell a CORS refusal from a network error. When online, it is nearly always CORS.
    const isBlocked = reply.kind === "network-error" && navigator.onLine
    return isBlocked ? { kind: "cross-origin-blocked" } : reply
  },
}
