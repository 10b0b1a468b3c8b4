import {
  type SerializedLinkReply,
  isLinkRequest,
  serializeLinkReply,
} from "@/services/links/linkMessages"
import { linkFetcher } from "./linkFetcher"
import { hasLinkPermission } from "./permissions"

const BRIDGE_FILES = ["bridge.js"]

/** Runs the bridge on the app's page while the permission is granted, and on no page otherwise. */
export async function registerBridge(appUrl: string | undefined): Promise<void> {
  await chrome.scripting.unregisterContentScripts()
  if (!appUrl || !(await hasLinkPermission())) return
  // Firefox's match patterns cannot hold a port. `answerLinkRequest` checks the whole origin.
  const { protocol, hostname, pathname } = new URL(appUrl)
  const matches = [`${protocol}//${hostname}${pathname}*`]
  await chrome.scripting.registerContentScripts([
    { id: "bridge", js: BRIDGE_FILES, matches, runAt: "document_start" },
  ])
  const tabIds = (await chrome.tabs.query({ url: matches })).flatMap((tab) => tab.id ?? [])
  await Promise.allSettled(
    tabIds.map((tabId) =>
      chrome.scripting.executeScript({ target: { tabId }, files: BRIDGE_FILES }),
    ),
  )
}

/** Resolves to undefined, without fetching, unless the app's own origin sent `message`. */
export async function answerLinkRequest(
  appUrl: string | undefined,
  message: unknown,
  sender: chrome.runtime.MessageSender,
): Promise<SerializedLinkReply | undefined> {
  const isFromApp = appUrl !== undefined && sender.origin === new URL(appUrl).origin
  if (!isFromApp || !isLinkRequest(message) || !(await hasLinkPermission())) return undefined
  return serializeLinkReply(await linkFetcher.fetchLink(message))
}
