// The script of both the toolbar popup and the settings page.
import type { Command, View } from "../messages"
import { applyTheme } from "./applyTheme"
import { setChildren } from "./elements"
import { renderView } from "./renderView"

const [main] = document.getElementsByTagName("main")
let activePort: chrome.runtime.Port | undefined

function showView(view: View): void {
  setChildren(main, renderView(view, sendCommand))
  main.querySelector("h1")?.focus({ preventScroll: true })
}

function sendCommand(command: Command): void {
  activePort?.disconnect()
  activePort = chrome.runtime.connect()
  activePort.onMessage.addListener(showView)
  activePort.postMessage(command)
}

async function clipActiveTab(): Promise<void> {
  showView({ kind: "progress", stage: "reading" })
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true })
  sendCommand({ kind: "clip", tabId: tab?.id ?? chrome.tabs.TAB_ID_NONE, scope: "recipe" })
}

/** The second click of a double click would land on whichever button replaced the first. */
function ignoreRepeatedClick(event: MouseEvent): void {
  if (event.detail > 1) event.stopPropagation()
}

applyTheme()
main.addEventListener("click", ignoreRepeatedClick, { capture: true })
if (location.pathname === "/settings.html") {
  document.body.className = "settings-page"
  sendCommand({ kind: "show-settings" })
} else {
  void clipActiveTab()
}
