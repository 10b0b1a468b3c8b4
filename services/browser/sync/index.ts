import { GOOGLE_CLIENT_IDS } from "@/config/syncConfig"
import { maybeCompleteAuthSession } from "expo-web-browser"
import type { CoreServices } from "../../contracts/core"
import type { Unsubscribe } from "../../contracts/storage"
import type { DeviceEvents, DriveAccess, SecretStorage, SyncServices } from "../../contracts/sync"
import { GOOGLE_ENDPOINTS, type GoogleEndpoints } from "../../drive/oauth"

const SECRET_KEY = "butterdish-drive-credentials"

const secretStorage: SecretStorage = {
  readSecret: async () => localStorage.getItem(SECRET_KEY) ?? undefined,
  async writeSecret(secret) {
    if (secret === undefined) localStorage.removeItem(SECRET_KEY)
    else localStorage.setItem(SECRET_KEY, secret)
  },
}

function subscribeToWindow(eventTypes: string[], listener: () => void): Unsubscribe {
  for (const type of eventTypes) window.addEventListener(type, listener)
  return () => eventTypes.forEach((type) => window.removeEventListener(type, listener))
}

const deviceEvents: DeviceEvents = {
  // A window beside another stays visible, so only "focus" reports the user's return to it.
  subscribeToForeground: (listener) =>
    subscribeToWindow(["visibilitychange", "focus"], () => {
      if (!document.hidden) listener()
    }),
  subscribeToConnectivity: (listener) =>
    subscribeToWindow(["online", "offline"], () => listener(navigator.onLine)),
}

/** In the sign-in popup, passes the result to the opener and keeps the token out of the history. */
function completeSignInRedirect(): void {
  if (!new URLSearchParams(location.hash.slice(1)).has("state")) return
  maybeCompleteAuthSession()
  history.replaceState(null, "", location.pathname)
}

export function createDriveAccess(
  { system }: CoreServices,
  clientId: string,
  { driveOrigin, authorizationEndpoint }: GoogleEndpoints,
): DriveAccess {
  return {
    driveOrigin,
    fetch: (url, init) => fetch(url, init),
    secretStorage,
    async loadAuthorizer() {
      const { createBrowserAuthorizer } = await import("./authorizer")
      return createBrowserAuthorizer(system, clientId, authorizationEndpoint)
    },
  }
}

export function createSyncServices(core: CoreServices): SyncServices {
  completeSignInRedirect()
  const clientId = GOOGLE_CLIENT_IDS.web
  const driveAccess = clientId ? createDriveAccess(core, clientId, GOOGLE_ENDPOINTS) : undefined
  return { driveAccess, deviceEvents }
}
