import { extensionPopup } from "@/i18n/en/extensionPopup"
import { LINK_PERMISSIONS } from "../links/permissions"
import type { SettingsView } from "../messages"
import {
  type Child,
  type SendCommand,
  createActions,
  createButton,
  createElement,
  createHeading,
  createParagraph,
} from "./elements"
import { formatCount, formatText } from "./formatText"
import {
  renderOpenAppButton,
  renderRetryButton,
  renderSignInFailure,
  renderWaitingReason,
} from "./sharedParts"

const text = extensionPopup.setup

function renderPanel(heading: string, message: string, ...buttons: Child[]): HTMLElement {
  const details = createElement(
    "div",
    { className: "details" },
    createElement("h2", {}, heading),
    createParagraph(message),
  )
  return createElement("section", { className: "panel" }, details, createActions(...buttons))
}

function renderAppPanel(view: SettingsView, sendCommand: SendCommand): HTMLElement {
  const { appUrl, candidateAppUrl, isAppUrlFixed } = view
  const { heading, connected, offer, missing, connect, disconnect } = text.app
  if (appUrl) {
    return renderPanel(
      heading,
      formatText(connected, { host: new URL(appUrl).host }),
      appUrl !== candidateAppUrl && renderOpenAppButton(appUrl),
      !isAppUrlFixed && createButton(disconnect, () => sendCommand({ kind: "disconnect-app" })),
    )
  }
  if (!candidateAppUrl) return renderPanel(heading, missing)
  const connectApp = (): void => sendCommand({ kind: "connect-app", appUrl: candidateAppUrl })
  const message = formatText(offer, { host: new URL(candidateAppUrl).host })
  return renderPanel(heading, message, createButton(connect, connectApp, "primary"))
}

function renderDrivePanel({ accountEmail }: SettingsView, sendCommand: SendCommand): HTMLElement {
  const { heading, connected, missing, connect, disconnect } = text.drive
  if (!accountEmail) {
    const connectDrive = (): void => sendCommand({ kind: "connect-drive" })
    return renderPanel(heading, missing, createButton(connect, connectDrive))
  }
  const disconnectDrive = (): void => sendCommand({ kind: "disconnect-drive" })
  const message = formatText(connected, { email: accountEmail })
  return renderPanel(heading, message, createButton(disconnect, disconnectDrive))
}

function renderLinksPanel(view: SettingsView, sendCommand: SendCommand): HTMLElement {
  const { heading, allowed, missing, allow, forbid } = text.links

  // The browser accepts a permission request only from the page that received the click.
  async function togglePermission(): Promise<void> {
    if (view.hasLinkPermission) await chrome.permissions.remove(LINK_PERMISSIONS)
    else await chrome.permissions.request(LINK_PERMISSIONS)
    sendCommand({ kind: "show-settings" })
  }

  return view.hasLinkPermission
    ? renderPanel(heading, allowed, createButton(forbid, togglePermission))
    : renderPanel(heading, missing, createButton(allow, togglePermission))
}

function renderWaitingClips(view: SettingsView, sendCommand: SendCommand): Child[] {
  const { appUrl, accountEmail, waitingCount, waitingReason } = view
  if (waitingCount === 0) return []
  const reason = appUrl || accountEmail ? waitingReason : "not-connected"
  return [
    createElement("h2", {}, formatCount(text.waitingCount, waitingCount)),
    reason && renderWaitingReason(reason),
    renderRetryButton(reason, sendCommand),
  ]
}

export function renderSettings(view: SettingsView, sendCommand: SendCommand): Child[] {
  return [
    createHeading(text.heading),
    renderSignInFailure(view.signInFailure),
    ...renderWaitingClips(view, sendCommand),
    renderAppPanel(view, sendCommand),
    view.isDriveAvailable && renderDrivePanel(view, sendCommand),
    view.appUrl && renderLinksPanel(view, sendCommand),
  ]
}
