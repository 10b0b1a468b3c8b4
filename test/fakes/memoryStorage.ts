import type { KeyValueStorage, StorageWrite } from "@/services/contracts/storage"
import { createLockManager } from "@/services/events/createLockManager"

/** In-memory storage. Set `writeError` to make every write reject with it. */
export function createMemoryStorage(items = new Map<string, string>()) {
  function applyWrites(writes: StorageWrite[]) {
    if (storage.writeError && writes.length > 0) throw storage.writeError
    for (const [key, value] of writes) {
      if (value === undefined) items.delete(key)
      else items.set(key, value)
    }
  }

  const storage: KeyValueStorage & { items: Map<string, string>; writeError?: Error } = {
    items,
    getItem: async (key) => items.get(key),
    listEntries: async (keyPrefix) => [...items].filter(([key]) => key.startsWith(keyPrefix)),
    writeItems: async (writes) => applyWrites(writes),
    updateItems: async (keys, computeWrites) =>
      applyWrites(computeWrites(keys.map((key) => items.get(key)))),
    subscribeToExternalWrites: () => () => {},
    runExclusive: createLockManager(),
  }
  return storage
}
