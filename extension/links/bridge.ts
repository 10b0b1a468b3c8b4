// A content script for the app's page only. It relays link requests to the background script.
import {
  BRIDGE_ATTRIBUTE,
  postBridgeMessage,
  subscribeToBridgeMessages,
} from "@/services/browser/extension/bridgeProtocol"
import type { LinkRequest } from "@/services/contracts/links"
import type { SerializedLinkReply } from "@/services/links/linkMessages"

async function relayRequest(request: LinkRequest): Promise<SerializedLinkReply | undefined> {
  try {
    return await chrome.runtime.sendMessage(request)
  } catch {
    // The extension was updated or removed after this page loaded.
    return undefined
  }
}

if (!document.documentElement.hasAttribute(BRIDGE_ATTRIBUTE)) {
  document.documentElement.setAttribute(BRIDGE_ATTRIBUTE, "")
  subscribeToBridgeMessages("butterdish-link-request", async ({ id, request }) =>
    postBridgeMessage("butterdish-link-reply", { id, reply: await relayRequest(request) }),
  )
}
