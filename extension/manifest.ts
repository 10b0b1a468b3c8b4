import { extensionPopup } from "@/i18n/en/extensionPopup"
import { LINK_PERMISSIONS } from "./links/permissions"

export type BrowserName = "chrome" | "firefox"

export const ICON_SIZES = [16, 32, 48, 128]
const FIREFOX_ADDON_ID = "browser-button@butterdish"

interface ManifestOptions {
  browser: BrowserName
  version: string
  /** Fixes the extension's id in Chrome and Edge. Without it, the id depends on the directory. */
  publicKey?: string
}

function buildBrowserFields({ browser, publicKey }: ManifestOptions): object {
  if (browser === "chrome") {
    return {
      background: { service_worker: "background.js" },
      minimum_chrome_version: "123",
      key: publicKey || undefined,
    }
  }
  const gecko = {
    id: FIREFOX_ADDON_ID,
    strict_min_version: "140.0",
    data_collection_permissions: { required: ["websiteContent"] },
  }
  return { background: { scripts: ["background.js"] }, browser_specific_settings: { gecko } }
}

export function buildManifest(options: ManifestOptions): object {
  const icons = Object.fromEntries(ICON_SIZES.map((size) => [size, `extension-${size}.png`]))
  return {
    manifest_version: 3,
    name: extensionPopup.name,
    description: extensionPopup.description,
    version: options.version,
    icons,
    action: {
      default_title: extensionPopup.tooltip,
      default_icon: icons,
      default_popup: "popup.html",
    },
    options_ui: { page: "settings.html", open_in_tab: true },
    // None of these grants access to a site.
    permissions: [
      "activeTab",
      "alarms",
      "declarativeNetRequestWithHostAccess",
      "identity",
      "scripting",
      "storage",
      "unlimitedStorage",
    ],
    optional_permissions: LINK_PERMISSIONS.permissions,
    optional_host_permissions: LINK_PERMISSIONS.origins,
    ...buildBrowserFields(options),
  }
}
