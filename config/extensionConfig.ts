/** The Chrome and Edge package, which the web build serves beside the app. */
export const EXTENSION_ARCHIVE_NAME = "butterdish-button.zip"

/** The extension's store listings. Without the one for Chrome, Settings offers the package. */
export const EXTENSION_STORE_URLS: Record<"chrome" | "firefox", string | undefined> = {
  chrome: process.env.EXPO_PUBLIC_EXTENSION_CHROME_URL,
  firefox: process.env.EXPO_PUBLIC_EXTENSION_FIREFOX_URL,
}
