import { extensionPopup as text } from "@/i18n/en/extensionPopup"
import type { ClipScope, View } from "../messages"
import {
  type Child,
  type SendCommand,
  createButton,
  createDrawing,
  createElement,
  createHeading,
  createParagraph,
} from "./elements"
import { renderClip } from "./renderClip"
import { renderSettings } from "./renderSettings"

function renderHeader(view: View, sendCommand: SendCommand): HTMLElement {
  const showSettings = (): void => sendCommand({ kind: "show-settings" })
  return createElement(
    "header",
    {},
    createElement("img", { src: "extension-128.png", alt: "" }),
    text.name,
    view.kind !== "settings" && createButton(text.settings, showSettings, "plain"),
  )
}

function renderMessage(heading: string, message?: string): Child[] {
  return [createHeading(heading), createDrawing("drawing"), message && createParagraph(message)]
}

function renderNoRecipe(hasSelection: boolean, saveClip: (scope: ClipScope) => void): Child[] {
  const { heading, withSelection, withoutSelection, saveSelection, saveLink } = text.noRecipe
  return [
    ...renderMessage(heading, hasSelection ? withSelection : withoutSelection),
    hasSelection && createButton(saveSelection, () => saveClip("selection"), "primary"),
    createButton(saveLink, () => saveClip("link")),
  ]
}

function renderContent(view: View, sendCommand: SendCommand): Child[] {
  switch (view.kind) {
    case "progress":
      return renderMessage(text[view.stage])
    case "notice":
      return renderMessage(text.notices[view.name].heading, text.notices[view.name].message)
    case "no-recipe":
      return renderNoRecipe(view.hasSelection, (scope) =>
        sendCommand({ kind: "clip", tabId: view.tabId, scope }),
      )
    case "clip":
      return renderClip(view, sendCommand)
    case "settings":
      return renderSettings(view, sendCommand)
  }
}

export function renderView(view: View, sendCommand: SendCommand): Child[] {
  return [renderHeader(view, sendCommand), ...renderContent(view, sendCommand)]
}
