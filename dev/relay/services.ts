import { createBridgedLinkFetcher } from "@/services/browser/extension/createBridgedLinkFetcher"
import type { Services } from "@/services/contracts"
import { deserializeLinkReply } from "@/services/links/linkMessages"

/** Fetches links through the relay, unless the browser button is allowed to fetch them. */
export function createDevImportingServices(relayOrigin: string): Pick<Services, "links"> {
  return {
    links: createBridgedLinkFetcher({
      async fetchLink(request, signal) {
        try {
          const body = JSON.stringify(request)
          const response = await fetch(relayOrigin, { method: "POST", body, signal })
          return deserializeLinkReply(await response.json())
        } catch {
          return { kind: signal?.aborted ? "cancelled" : "network-error" }
        }
      },
    }),
  }
}
