// The interface between the web app and the extension's scripts in the same document.
import type { LinkRequest } from "../../contracts/links"
import type { SerializedLinkReply } from "../../links/linkMessages"

/** The app sets this on its root element, so that the extension can offer to connect to it. */
export const APP_ATTRIBUTE = "data-butterdish-app"
/** The bridge script sets this on the root element once it answers requests. */
export const BRIDGE_ATTRIBUTE = "data-butterdish-bridge"

interface BridgeMessages {
  "butterdish-link-request": { id: string; request: LinkRequest }
  /** `reply` is absent where the extension was removed or has lost its permission. */
  "butterdish-link-reply": { id: string; reply?: SerializedLinkReply }
}

export function postBridgeMessage<Type extends keyof BridgeMessages>(
  type: Type,
  message: BridgeMessages[Type],
): void {
  window.postMessage({ ...message, type }, location.origin)
}

/** Ignores messages from other windows and frames. Returns a function that unsubscribes. */
export function subscribeToBridgeMessages<Type extends keyof BridgeMessages>(
  type: Type,
  listener: (message: BridgeMessages[Type]) => void,
): () => void {
  function handleMessage({ source, origin, data }: MessageEvent): void {
    if (source === window && origin === location.origin && data?.type === type) listener(data)
  }
  window.addEventListener("message", handleMessage)
  return () => window.removeEventListener("message", handleMessage)
}
