import type { LinkFetcher, LinkReply, LinkRequest } from "../../contracts/links"
import { deserializeLinkReply } from "../../links/linkMessages"
import { BRIDGE_ATTRIBUTE, postBridgeMessage, subscribeToBridgeMessages } from "./bridgeProtocol"

/** Resolves to undefined where the extension declines the request. */
function fetchThroughBridge(
  request: LinkRequest,
  signal?: AbortSignal,
): Promise<LinkReply | undefined> {
  return new Promise((resolve) => {
    const requestId = crypto.randomUUID()
    const cancelRequest = (): void => finishRequest({ kind: "cancelled" })
    const unsubscribe = subscribeToBridgeMessages("butterdish-link-reply", ({ id, reply }) => {
      if (id === requestId) finishRequest(reply ? deserializeLinkReply(reply) : undefined)
    })

    function finishRequest(reply: LinkReply | undefined): void {
      unsubscribe()
      signal?.removeEventListener("abort", cancelRequest)
      resolve(reply)
    }

    signal?.addEventListener("abort", cancelRequest)
    postBridgeMessage("butterdish-link-request", { id: requestId, request })
  })
}

/** Fetches through the extension where it is present and permitted, and otherwise with `fallback`. */
export function createBridgedLinkFetcher(fallback: LinkFetcher): LinkFetcher {
  return {
    async fetchLink(request, signal) {
      if (signal?.aborted) return { kind: "cancelled" }
      const hasBridge = document.documentElement.hasAttribute(BRIDGE_ATTRIBUTE)
      const reply = hasBridge ? await fetchThroughBridge(request, signal) : undefined
      return reply ?? fallback.fetchLink(request, signal)
    },
  }
}
