import { common } from "@/i18n/en/common"
import { extensionPopup as text } from "@/i18n/en/extensionPopup"
import { formatJpegDataUri } from "@/kitchen/pages/html"
import type { ClipSummary, ClipView, Delivery, WaitingReason } from "../messages"
import {
  type Child,
  type SendCommand,
  createActions,
  createButton,
  createDrawing,
  createElement,
  createHeading,
  createParagraph,
} from "./elements"
import { formatCount } from "./formatText"
import {
  renderOpenAppButton,
  renderRetryButton,
  renderSignInFailure,
  renderWaitingReason,
} from "./sharedParts"

function renderCard(summary: ClipSummary): HTMLElement {
  const { title, host, imageBase64, ingredientCount, stepCount, needsReview } = summary
  const counts = [
    ingredientCount > 0 && formatCount(text.ingredientCount, ingredientCount),
    stepCount > 0 && formatCount(text.stepCount, stepCount),
  ].filter(Boolean)
  const image = imageBase64
    ? createElement("img", { src: formatJpegDataUri(imageBase64), alt: text.picture })
    : createDrawing()
  const details = createElement(
    "div",
    { className: "details" },
    createElement("h2", { dir: "auto" }, title),
    counts.length > 0 && createParagraph(counts.join(" · "), "muted"),
    host && createParagraph(host, "muted"),
    needsReview && createParagraph(common.checkThis, "badge"),
  )
  return createElement("div", { className: "card" }, image, details)
}

function renderWaiting(view: ClipView, reason: WaitingReason, sendCommand: SendCommand): Child[] {
  return [
    createHeading(text.waiting.heading),
    renderCard(view.summary),
    renderSignInFailure(view.signInFailure) || renderWaitingReason(reason),
    renderRetryButton(reason, sendCommand, view),
  ]
}

function renderDelivered(view: ClipView, delivery: Delivery, sendCommand: SendCommand): Child[] {
  const { heading, message, repeatMessage, repeat } = text[delivery.kind]
  const isSaved = delivery.kind === "saved"
  const repeatCommand = delivery.isRepeat && view.repeatCommand
  return [
    createHeading(heading, isSaved ? "success" : ""),
    renderCard(view.summary),
    createParagraph(repeatCommand ? repeatMessage : message),
    createActions(
      isSaved && renderOpenAppButton(view.appUrl),
      repeatCommand && createButton(repeat, () => sendCommand(repeatCommand)),
    ),
  ]
}

export function renderClip(view: ClipView, sendCommand: SendCommand): Child[] {
  const { status, summary } = view
  if (status.kind === "saving") return [createHeading(text.saving), renderCard(summary)]
  if (status.kind === "waiting") return renderWaiting(view, status.reason, sendCommand)
  return renderDelivered(view, status, sendCommand)
}
