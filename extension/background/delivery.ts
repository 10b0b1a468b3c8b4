import { lightColors } from "@/theme/colors"
import type { ClipStatus, WaitingReason } from "../messages"
import type { BackgroundContext } from "./context"

const RETRY_ALARM_NAME = "retry"
const RETRY_PERIOD_MINUTES = 1

/** An alarm outlasts the background script, which the browser may stop during an upload. */
export function scheduleRetry(): Promise<void> {
  return chrome.alarms.create(RETRY_ALARM_NAME, { periodInMinutes: RETRY_PERIOD_MINUTES })
}

/** Shows the number of waiting clips on the toolbar button, and retries only while there are any. */
async function refreshWaitingState({ outbox, isDriveConnected }: BackgroundContext): Promise<void> {
  const waitingCount = (await outbox.listClips()).length
  const needsRetry = waitingCount > 0 && (await isDriveConnected())
  await (needsRetry ? scheduleRetry() : chrome.alarms.clear(RETRY_ALARM_NAME))
  await chrome.action.setBadgeBackgroundColor({ color: lightColors.accent })
  await chrome.action.setBadgeText({ text: waitingCount > 0 ? String(waitingCount) : "" })
}

/** Drive rejects one file at a time. Any other failure would repeat for the next clip. */
function blocksOtherClips(status: ClipStatus): boolean {
  return status.kind === "waiting" && status.reason !== "rejected"
}

/** Resolves to the reason why a clip is still waiting, if one is. */
export async function deliverWaitingClips(
  context: BackgroundContext,
): Promise<WaitingReason | undefined> {
  let reason: WaitingReason | undefined
  for (const { key } of await context.outbox.listClips()) {
    const status = await context.outbox.deliverClip(key)
    if (status.kind === "waiting") reason = status.reason
    if (blocksOtherClips(status)) break
  }
  await refreshWaitingState(context)
  return reason
}

/** Runs unattended, so it never hands a clip to the app, where an unnoticed tab could lose it. */
export async function retryUploads(context: BackgroundContext): Promise<void> {
  if (await context.isDriveConnected()) await deliverWaitingClips(context)
  else await refreshWaitingState(context)
}

/** Resolves as soon as this clip's status is known. The other waiting clips follow it. */
export async function deliverClipFirst(
  context: BackgroundContext,
  clipKey: string,
): Promise<ClipStatus> {
  const status = await context.outbox.deliverClip(clipKey)
  void (blocksOtherClips(status) ? refreshWaitingState(context) : deliverWaitingClips(context))
  return status
}
