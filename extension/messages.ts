// The popup opens a port for each command, and the background script posts views to that port.
import type { DriveFailure } from "@/services/contracts/drive"
import type { SignInFailure } from "@/services/contracts/sync"

export type ClipScope = "recipe" | "selection" | "link"

export interface ClipCommand {
  kind: "clip"
  tabId: number
  scope: ClipScope
  allowsDuplicate?: boolean
}

export type Command =
  | ClipCommand
  /** The result is `clipView` with a new status, or the settings where it is omitted. */
  | { kind: "deliver" | "connect-drive"; clipView?: ClipView }
  | { kind: "connect-app"; appUrl: string }
  | { kind: "show-settings" | "disconnect-app" | "disconnect-drive" }

export interface ClipSummary {
  title: string
  host?: string
  imageBase64?: string
  ingredientCount: number
  stepCount: number
  needsReview: boolean
}

/** A clip is "saved" in Drive, or "opened" in the app. */
export type Delivery = { kind: "saved" | "opened"; isRepeat?: boolean }
export type WaitingReason = DriveFailure["kind"] | "not-connected"
export type ClipStatus = Delivery | { kind: "waiting"; reason: WaitingReason }

export interface ClipView {
  kind: "clip"
  clipKey: string
  summary: ClipSummary
  status: ClipStatus | { kind: "saving" }
  appUrl?: string
  /** Saves the same clip once more. */
  repeatCommand?: ClipCommand
  signInFailure?: SignInFailure
}

export interface SettingsView {
  kind: "settings"
  appUrl?: string
  /** The build names the app's address, so the user cannot change it. */
  isAppUrlFixed: boolean
  /** The address of the active tab, where that tab claims to be the app. */
  candidateAppUrl?: string
  isDriveAvailable: boolean
  accountEmail?: string
  hasLinkPermission: boolean
  waitingCount: number
  /** Known only straight after a delivery attempt. */
  waitingReason?: WaitingReason
  signInFailure?: SignInFailure
}

export type NoticeName =
  "unreadable-page" | "too-long" | "video-opened" | "video-not-connected" | "failed"

export type View =
  | ClipView
  | SettingsView
  | { kind: "progress"; stage: "reading" | "saving" | "signingIn" }
  | { kind: "no-recipe"; tabId: number; hasSelection: boolean }
  | { kind: "notice"; name: NoticeName }
