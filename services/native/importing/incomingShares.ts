import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { AppState, Linking } from "react-native"
import type { IncomingShares } from "../../contracts/importing"

/** Returns "" where nothing is waiting. An app may send a link and its text as separate payloads. */
function takeSharedText(): string {
  const text = getSharedPayloads()
    .filter(({ shareType }) => shareType === "text" || shareType === "url")
    .map(({ value }) => value)
    .join("\n")
  if (text) clearSharedPayloads()
  return text
}

// expo-sharing's own `useIncomingShare` is not used, because it also fetches every shared URL.
export const incomingShares: IncomingShares = {
  subscribeToText(listener) {
    function reportSharedText(): void {
      const text = takeSharedText()
      if (text) listener(text)
    }
    // A share opens the app by URL. Where iOS refuses that, it waits until the app is next active.
    const subscriptions = [
      Linking.addEventListener("url", reportSharedText),
      AppState.addEventListener("change", (state) => state === "active" && reportSharedText()),
    ]
    reportSharedText()
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}
