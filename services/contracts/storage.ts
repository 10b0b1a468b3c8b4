export type Unsubscribe = () => void

export type StorageEntry = [key: string, value: string]

/** A value of undefined removes the key. */
export type StorageWrite = [key: string, value: string | undefined]

/** Persistent key-value storage. A failed write rejects; `attemptWrite` turns that into a value. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | undefined>
  listEntries(keyPrefix: string): Promise<StorageEntry[]>
  writeItems(writes: StorageWrite[]): Promise<void>
  /**
   * Reads `keys`, then applies the writes that `computeWrites` returns for their values. No other
   * write, from any tab, comes between the two.
   */
  updateItems(
    keys: string[],
    computeWrites: (values: (string | undefined)[]) => StorageWrite[],
  ): Promise<void>
  /** Reports the keys that another tab has written. A phone has one writer, so it reports none. */
  subscribeToExternalWrites(listener: (keys: string[]) => void): Unsubscribe
  /** Runs tasks that share `lockName` one at a time, across tabs too. Not re-entrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>
}

export type WriteFailure = { kind: "storage-full" } | { kind: "storage-error" }
export type WriteResult<Value = void> = { kind: "ok"; value: Value } | WriteFailure

const STORAGE_FULL_PATTERN = /quota|SQLITE_FULL|disk is full|ENOSPC|no space|enough space/i

export function classifyWriteError(error: unknown): WriteFailure {
  return { kind: STORAGE_FULL_PATTERN.test(String(error)) ? "storage-full" : "storage-error" }
}

export async function attemptWrite<Value>(
  write: () => Promise<Value>,
): Promise<WriteResult<Value>> {
  try {
    return { kind: "ok", value: await write() }
  } catch (error) {
    return classifyWriteError(error)
  }
}
