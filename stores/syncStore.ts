import type { WriteResult } from "@/services/contracts/storage"
import { createStoredValue } from "@/services/records/storedValue"
import type { SyncEngine } from "@/services/sync/createSyncEngine"
import {
  type SyncPreferences,
  type SyncStatus,
  isSyncPreferences,
} from "@/services/sync/syncStatus"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"

const DEFAULT_PREFERENCES: SyncPreferences = { isEnabled: false }

export interface SyncState extends SyncStatus {
  /** Absent until `loadEngine` resolves, and always in a build where sync is not set up. */
  engine?: SyncEngine
  loadPreferences(): Promise<void>
  loadEngine(): Promise<void>
}

export function createSyncStore({ services, records }: AppContext): StoreApi<SyncState> {
  const storedPreferences = createStoredValue(services.storage, "sync", isSyncPreferences)

  return createStore<SyncState>((set, get) => {
    async function loadPreferences(): Promise<void> {
      set({ preferences: (await storedPreferences.load()) ?? DEFAULT_PREFERENCES })
    }

    async function savePreferences(changes: Partial<SyncPreferences>): Promise<WriteResult> {
      const result = await storedPreferences.update((stored = DEFAULT_PREFERENCES) => ({
        ...stored,
        ...changes,
      }))
      await loadPreferences()
      return result
    }

    async function loadEngine(): Promise<void> {
      const { driveAccess } = services
      if (!driveAccess || get().engine) return
      const { createSyncEngine } = await import("@/services/sync/createSyncEngine")
      const engine = await createSyncEngine({
        services,
        driveAccess,
        records,
        savePreferences,
        getStatus: get,
        setStatus: set,
      })
      set((state) => ({ engine: state.engine ?? engine }))
    }

    storedPreferences.subscribe((preferences = DEFAULT_PREFERENCES) => set({ preferences }))
    return {
      preferences: DEFAULT_PREFERENCES,
      isSyncing: false,
      waitingCount: 0,
      loadPreferences,
      loadEngine,
    }
  })
}
