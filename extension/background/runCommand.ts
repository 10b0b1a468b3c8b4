import { LINK_PERMISSIONS } from "../links/permissions"
import type { ClipView, Command, SettingsView, View } from "../messages"
import { clipTab } from "./clipTab"
import type { BackgroundContext } from "./context"
import { deliverClipFirst, deliverWaitingClips } from "./delivery"
import { type ShowView, buildSettingsView } from "./views"

async function retryDelivery(
  context: BackgroundContext,
  clipView: ClipView | undefined,
  showView: ShowView,
): Promise<ClipView | SettingsView> {
  if (!clipView) {
    showView({ kind: "progress", stage: "saving" })
    const waitingReason = await deliverWaitingClips(context)
    return { ...(await buildSettingsView(context)), waitingReason }
  }
  const view = { ...clipView, signInFailure: undefined, repeatCommand: undefined }
  showView({ ...view, status: { kind: "saving" } })
  return { ...view, status: await deliverClipFirst(context, view.clipKey) }
}

/** Resolves to the final view. `showView` receives the views before it. */
export async function runCommand(
  context: BackgroundContext,
  command: Command,
  showView: ShowView,
): Promise<View> {
  switch (command.kind) {
    case "clip":
      return clipTab(context, command, showView)
    case "deliver":
      return retryDelivery(context, command.clipView, showView)
    case "connect-drive": {
      showView({ kind: "progress", stage: "signingIn" })
      const signInFailure = await context.driveSession?.connect()
      if (!signInFailure) return retryDelivery(context, command.clipView, showView)
      return { ...(command.clipView ?? (await buildSettingsView(context))), signInFailure }
    }
    case "disconnect-drive":
      await context.driveSession?.disconnect()
      await context.outbox.clearReceipts()
      return buildSettingsView(context)
    case "connect-app":
      await context.saveAppUrl(command.appUrl)
      return retryDelivery(context, undefined, showView)
    case "disconnect-app":
      // The consent to fetch links was given for this app, so the next one must ask again.
      await chrome.permissions.remove(LINK_PERMISSIONS)
      await context.saveAppUrl(undefined)
      return buildSettingsView(context)
    case "show-settings":
      return buildSettingsView(context)
  }
}
