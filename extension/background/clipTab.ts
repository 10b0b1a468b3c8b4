import { isVideoPage } from "@/kitchen/links/isVideoPage"
import { resolveWebUrl } from "@/kitchen/reading/page/resolveWebUrl"
import { APP_ATTRIBUTE } from "@/services/browser/extension/bridgeProtocol"
import { formatHandoffFragment } from "@/services/browser/extension/handoffFragment"
import { MAX_LINK_BYTES } from "@/services/links/fetchWithinLimits"
import type { Draft } from "@/kitchen/recipe/draft"
import { createClip } from "../clips/clip"
import type { ClipCommand, View } from "../messages"
import { type PageSnapshot, capturePage } from "../page/injectedFunctions"
import { loadPageImage } from "../page/loadPageImage"
import { readSnapshot } from "../page/readSnapshot"
import { readVideoPage } from "../page/readVideoPage"
import { runInTab } from "../page/runInTab"
import type { BackgroundContext } from "./context"
import { deliverClipFirst, scheduleRetry } from "./delivery"
import { type ShowView, buildSavingView, buildSettingsView } from "./views"

const CAPTURE_RETRY_DELAY_MS = 150

/** Retries once, because the `activeTab` grant can reach a busy tab after the injection does. */
async function captureTab(tabId: number): Promise<PageSnapshot | undefined> {
  const runCapture = (): Promise<PageSnapshot | undefined> =>
    runInTab(tabId, capturePage, [APP_ATTRIBUTE, MAX_LINK_BYTES])
  const page = await runCapture()
  if (page) return page
  await new Promise((resolve) => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS))
  return runCapture()
}

async function openVideo(
  context: BackgroundContext,
  tabId: number,
  page: PageSnapshot,
): Promise<View> {
  const appUrl = await context.loadAppUrl()
  if (!appUrl) return { kind: "notice", name: "video-not-connected" }
  const handoff = await readVideoPage(tabId, page)
  await chrome.tabs.create({ url: appUrl + formatHandoffFragment(handoff) })
  return { kind: "notice", name: "video-opened" }
}

async function storeAndDeliver(
  context: BackgroundContext,
  command: ClipCommand,
  draft: Draft,
  showView: ShowView,
): Promise<View> {
  const clip = createClip(draft, context.system)
  showView(buildSavingView(clip))
  const pendingImage = loadPageImage(command.tabId, draft.imageUrl, draft.sourceUrl ?? "")
  if (command.allowsDuplicate) await context.outbox.clearReceipts(clip.key)
  await Promise.all([context.outbox.addClip(clip, pendingImage), scheduleRetry()])

  const view = buildSavingView({ ...clip, imageBase64: await pendingImage })
  showView(view)
  return {
    ...view,
    appUrl: await context.loadAppUrl(),
    status: await deliverClipFirst(context, clip.key),
    repeatCommand: { ...command, allowsDuplicate: true },
  }
}

/** Handles a click on the toolbar button, and resolves to the view that reports its outcome. */
export async function clipTab(
  context: BackgroundContext,
  command: ClipCommand,
  showView: ShowView,
): Promise<View> {
  const { tabId, scope } = command
  const page = await captureTab(tabId)
  if (!page || !resolveWebUrl(page.url, "")) return { kind: "notice", name: "unreadable-page" }
  if (page.hasAppAttribute) {
    return { ...(await buildSettingsView(context)), candidateAppUrl: new URL(".", page.url).href }
  }
  if (isVideoPage(page.url)) return openVideo(context, tabId, page)

  const result = readSnapshot(page, scope)
  switch (result.kind) {
    case "ok":
      return storeAndDeliver(context, command, result.draft, showView)
    case "no-recipe":
      return { kind: "no-recipe", tabId, hasSelection: page.selection !== "" }
    case "too-long":
      return { kind: "notice", name: "too-long" }
  }
}
