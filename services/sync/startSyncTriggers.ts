import type { Unsubscribe } from "../contracts/storage"
import type { DeviceEvents } from "../contracts/sync"
import type { RecordRepository } from "../records/recordRepository"
import type { SyncFailureKind, SyncStatus } from "./syncStatus"

const SAVE_DEBOUNCE_MS = 2000
const FOREGROUND_DEBOUNCE_MS = 100
const RETRY_INTERVAL_MS = 60_000
const TRANSIENT_FAILURE_KINDS: SyncFailureKind[] = ["offline", "timeout", "unavailable"]

export interface StatusAccess {
  getStatus(): SyncStatus
  setStatus(changes: Partial<SyncStatus>): void
}

/** Calls `requestSync` now, on foreground, on reconnecting, and shortly after a local change. */
export function startSyncTriggers(
  deviceEvents: DeviceEvents,
  records: RecordRepository,
  { getStatus, setStatus }: StatusAccess,
  requestSync: () => void,
): Unsubscribe {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined

  function scheduleSync(delayMs: number): void {
    clearTimeout(debounceTimer)
    debounceTimer = setTimeout(requestSync, delayMs)
  }

  function retryTransientFailure(): void {
    const { failure } = getStatus()
    if (failure && TRANSIENT_FAILURE_KINDS.includes(failure)) requestSync()
  }

  const unsubscribers = [
    records.subscribeToLocalChanges(() => scheduleSync(SAVE_DEBOUNCE_MS)),
    deviceEvents.subscribeToForeground(() => scheduleSync(FOREGROUND_DEBOUNCE_MS)),
    deviceEvents.subscribeToConnectivity((isOnline) => {
      if (isOnline) retryTransientFailure()
      else setStatus({ failure: "offline" })
    }),
  ]
  // A router can regain its connection without any event on the device.
  const retryTimer = setInterval(retryTransientFailure, RETRY_INTERVAL_MS)
  requestSync()

  return () => {
    clearTimeout(debounceTimer)
    clearInterval(retryTimer)
    for (const unsubscribe of unsubscribers) unsubscribe()
  }
}
