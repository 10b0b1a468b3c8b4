import type { Services } from "@/services/contracts"
import { deserializeLinkReply } from "@/services/links/linkMessages"

/** Replaces the browser's link fetcher with one that goes through the relay. */
export function createDevImportingServices(
  _services: Services,
  relayOrigin: string,
): Pick<Services, "links"> {
  return {
    links: {
      async fetchLink(request, signal) {
        try {
          const body = JSON.stringify(request)
          const response = await fetch(relayOrigin, { method: "POST", body, signal })
          return deserializeLinkReply(await response.json())
        } catch {
          return { kind: signal?.aborted ? "cancelled" : "network-error" }
        }
      },
    },
  }
}
