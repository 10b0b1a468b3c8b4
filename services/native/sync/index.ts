import { GOOGLE_CLIENT_IDS } from "@/config/syncConfig"
import { addNetworkStateListener } from "expo-network"
import * as SecureStore from "expo-secure-store"
import { AppState, Platform } from "react-native"
import type { CoreServices } from "../../contracts/core"
import type { DeviceEvents, DriveAccess, SecretStorage, SyncServices } from "../../contracts/sync"
import { GOOGLE_ENDPOINTS } from "../../drive/oauth"

const SECRET_KEY = "drive-credentials"

const secretStorage: SecretStorage = {
  readSecret: async () => (await SecureStore.getItemAsync(SECRET_KEY)) ?? undefined,
  writeSecret(secret) {
    if (secret === undefined) return SecureStore.deleteItemAsync(SECRET_KEY)
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    return SecureStore.setItemAsync(SECRET_KEY, secret, { keychainAccessible })
  },
}

const deviceEvents: DeviceEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener()
    })
    return () => subscription.remove()
  },
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected = true }) => listener(isConnected))
    return () => subscription.remove()
  },
}

function createDriveAccess({ system }: CoreServices, clientId: string): DriveAccess {
  return {
    driveOrigin: GOOGLE_ENDPOINTS.driveOrigin,
    fetch: (url, init) => fetch(url, init),
    secretStorage,
    loadAuthorizer: async () =>
      Platform.OS === "android"
        ? (await import("./androidAuthorizer")).createAndroidAuthorizer()
        : (await import("./iosAuthorizer")).createIosAuthorizer(system, clientId),
  }
}

export function createSyncServices(core: CoreServices): SyncServices {
  const clientId = Platform.select(GOOGLE_CLIENT_IDS)
  const driveAccess = clientId ? createDriveAccess(core, clientId) : undefined
  return { driveAccess, deviceEvents }
}
