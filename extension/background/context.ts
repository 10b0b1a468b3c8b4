import { isString } from "@/kitchen/records/guards"
import type { SystemServices } from "@/services/contracts/system"
import type { GoogleEndpoints } from "@/services/drive/oauth"
import { createStoredValue } from "@/services/records/storedValue"
import { buildClipUrl } from "../clips/buildClipUrl"
import type { Clip } from "../clips/clip"
import { type Outbox, createOutbox } from "../clips/createOutbox"
import { uploadClip } from "../clips/uploadClip"
import { type DriveSession, createDriveSession } from "../drive/createDriveSession"
import { registerBridge } from "../links/linkAccess"
import type { ClipStatus } from "../messages"
import { keepWorkerAlive } from "./keepWorkerAlive"
import { createExtensionStorage } from "./storage"

/** What an entry point hands in. */
export interface ExtensionConfig {
  /** Without it, the user connects the extension on the app's page. */
  appUrl?: string
  /** Without it, the extension does not offer Drive. */
  clientId?: string
  endpoints: GoogleEndpoints
}

export interface BackgroundContext {
  system: SystemServices
  outbox: Outbox
  driveSession?: DriveSession
  isDriveConnected(): Promise<boolean>
  isAppUrlFixed: boolean
  loadAppUrl(): Promise<string | undefined>
  saveAppUrl(appUrl: string | undefined): Promise<void>
  refreshBridge(): Promise<void>
}

export function createBackgroundContext(config: ExtensionConfig): BackgroundContext {
  const storage = createExtensionStorage()
  const system = { getTime: Date.now, createId: () => crypto.randomUUID() }
  const storedAppUrl = createStoredValue(storage, "app-url", isString)
  const driveSession = config.clientId
    ? createDriveSession(storage, config.clientId, config.endpoints)
    : undefined

  async function loadAppUrl(): Promise<string | undefined> {
    return config.appUrl || storedAppUrl.load()
  }

  async function isDriveConnected(): Promise<boolean> {
    return (await driveSession?.loadAccountEmail()) !== undefined
  }

  function refreshBridge(): Promise<void> {
    return storage.runExclusive("bridge", async () => registerBridge(await loadAppUrl()))
  }

  async function sendClip(clip: Clip): Promise<ClipStatus> {
    if (driveSession && (await isDriveConnected())) {
      const result = await keepWorkerAlive(uploadClip(driveSession.drive, clip))
      return result.kind === "ok" ? { kind: "saved" } : { kind: "waiting", reason: result.kind }
    }
    const appUrl = await loadAppUrl()
    if (!appUrl) return { kind: "waiting", reason: "not-connected" }
    await chrome.tabs.create({ url: await buildClipUrl(appUrl, clip) })
    return { kind: "opened" }
  }

  return {
    system,
    outbox: createOutbox(storage, system, sendClip),
    driveSession,
    isDriveConnected,
    isAppUrlFixed: Boolean(config.appUrl),
    loadAppUrl,
    async saveAppUrl(appUrl) {
      await storedAppUrl.update(() => appUrl)
      await refreshBridge()
    },
    refreshBridge,
  }
}
