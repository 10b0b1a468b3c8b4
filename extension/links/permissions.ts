/** The optional permissions for fetching links. `webRequest` reveals the targets of redirects. */
export const LINK_PERMISSIONS = {
  permissions: ["webRequest"],
  origins: ["http://*/*", "https://*/*"],
} satisfies chrome.permissions.Permissions

export function hasLinkPermission(): Promise<boolean> {
  return chrome.permissions.contains(LINK_PERMISSIONS)
}
