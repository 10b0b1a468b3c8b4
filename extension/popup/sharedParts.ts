import { common } from "@/i18n/en/common"
import { extensionPopup as text } from "@/i18n/en/extensionPopup"
import { sync } from "@/i18n/en/sync"
import type { SignInFailure } from "@/services/contracts/sync"
import type { ClipView, WaitingReason } from "../messages"
import { type Child, type SendCommand, createButton, createParagraph } from "./elements"

const WAITING_MESSAGES: Partial<Record<WaitingReason, string>> = text.waiting

export function renderOpenAppButton(appUrl: string | undefined): Child {
  return appUrl && createButton(text.openApp, () => void chrome.tabs.create({ url: appUrl }))
}

export function renderSignInFailure(failure: SignInFailure | undefined): Child {
  if (!failure || failure.kind === "cancelled") return undefined
  const reason = failure.kind === "scope-denied" ? failure.kind : "other"
  return createParagraph(sync.signInFailure[reason], "banner")
}

export function renderWaitingReason(reason: WaitingReason): Child {
  return createParagraph(WAITING_MESSAGES[reason] ?? text.waiting.other, "banner")
}

export function renderRetryButton(
  reason: WaitingReason | undefined,
  sendCommand: SendCommand,
  clipView?: ClipView,
): Child {
  if (reason === "not-connected") return undefined
  return reason === "unauthorized"
    ? createButton(
        sync.reconnect,
        () => sendCommand({ kind: "connect-drive", clipView }),
        "primary",
      )
    : createButton(common.tryAgain, () => sendCommand({ kind: "deliver", clipView }))
}
