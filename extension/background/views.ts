import { type Clip, summarizeClip } from "../clips/clip"
import { hasLinkPermission } from "../links/permissions"
import type { ClipView, SettingsView, View } from "../messages"
import type { BackgroundContext } from "./context"

/** Does nothing once the popup has closed. */
export type ShowView = (view: View) => void

export function buildSavingView(clip: Clip): ClipView {
  const summary = summarizeClip(clip)
  return { kind: "clip", clipKey: clip.key, summary, status: { kind: "saving" } }
}

export async function buildSettingsView(context: BackgroundContext): Promise<SettingsView> {
  return {
    kind: "settings",
    appUrl: await context.loadAppUrl(),
    isAppUrlFixed: context.isAppUrlFixed,
    isDriveAvailable: context.driveSession !== undefined,
    accountEmail: await context.driveSession?.loadAccountEmail(),
    hasLinkPermission: await hasLinkPermission(),
    waitingCount: (await context.outbox.listClips()).length,
  }
}
