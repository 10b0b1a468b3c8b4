import { answerLinkRequest } from "../links/linkAccess"
import type { Command, View } from "../messages"
import { type BackgroundContext, type ExtensionConfig, createBackgroundContext } from "./context"
import { retryUploads } from "./delivery"
import { runCommand } from "./runCommand"

/** A command runs to its end even where the popup closes first. */
function handleConnection(context: BackgroundContext, port: chrome.runtime.Port): void {
  // A content script can also open a port, and may not send commands.
  if (port.sender?.origin !== location.origin) return port.disconnect()
  let isConnected = true

  function showView(view: View): void {
    if (isConnected) port.postMessage(view)
  }

  port.onDisconnect.addListener(() => (isConnected = false))
  port.onMessage.addListener(async (command: Command) => {
    try {
      showView(await runCommand(context, command, showView))
    } catch (error) {
      console.error(error)
      showView({ kind: "notice", name: "failed" })
    }
  })
}

/** Adds every listener synchronously, which the browser requires to restart a stopped script. */
export function startBackground(config: ExtensionConfig): void {
  const context = createBackgroundContext(config)
  const startRetry = (): void => void retryUploads(context)

  chrome.runtime.onConnect.addListener((port) => handleConnection(context, port))
  chrome.runtime.onMessage.addListener((message, sender, sendResponse) => {
    void context
      .loadAppUrl()
      .then((appUrl) => answerLinkRequest(appUrl, message, sender))
      .then(sendResponse)
    // Keeps the channel open for the asynchronous response.
    return true
  })

  chrome.permissions.onAdded.addListener(context.refreshBridge)
  chrome.permissions.onRemoved.addListener(context.refreshBridge)
  chrome.runtime.onInstalled.addListener(({ reason }) => {
    if (reason === "install") return void chrome.runtime.openOptionsPage()
    // An update clears registered scripts and alarms.
    void context.refreshBridge()
    startRetry()
  })

  chrome.alarms.onAlarm.addListener(startRetry)
  chrome.runtime.onStartup.addListener(startRetry)
}
