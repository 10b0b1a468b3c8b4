import { isTimestamp } from "@/kitchen/records/guards"
import type { OpenedFile } from "@/services/contracts/transfer"
import { createStoredValue } from "@/services/records/storedValue"
import { type StoreApi, createStore } from "zustand"
import type { AppContext } from "./appContext"

export interface BackupState {
  lastBackupAt?: string
  /** The file that the Restore screen displays. `key` differs for each file that is offered. */
  restoreSource?: { key: string; file: OpenedFile }
  recordBackup(): Promise<void>
  /** Releases the previous file. */
  setRestoreFile(file: OpenedFile | undefined): void
}

export function createBackupStore({ services }: AppContext): StoreApi<BackupState> {
  const storedTimestamp = createStoredValue(services.storage, "last-backup", isTimestamp)
  return createStore<BackupState>((set, get) => {
    const setLastBackupAt = (lastBackupAt: string | undefined): void => set({ lastBackupAt })
    storedTimestamp.load().then(setLastBackupAt, console.error)
    storedTimestamp.subscribe(setLastBackupAt)
    return {
      async recordBackup() {
        const timestamp = new Date(services.system.getTime()).toISOString()
        setLastBackupAt(timestamp)
        // The backup itself has succeeded, so a failure to store its date is not reported.
        await storedTimestamp.update(() => timestamp)
      },
      setRestoreFile(file) {
        get().restoreSource?.file.release()
        set({ restoreSource: file && { key: services.system.createId(), file } })
      },
    }
  })
}
