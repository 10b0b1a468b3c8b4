import type { KeyValueStorage } from "@/services/contracts/storage"
import { createLockManager } from "@/services/events/createLockManager"

/** Storage for the background script, which is the only writer. */
export function createExtensionStorage(): KeyValueStorage {
  const area = chrome.storage.local
  const runExclusive = createLockManager()

  async function getItem(key: string): Promise<string | undefined> {
    return (await area.get<Record<string, string>>(key))[key]
  }

  const updateItems: KeyValueStorage["updateItems"] = (keys, computeWrites) =>
    runExclusive("storage", async () => {
      const writes = computeWrites(await Promise.all(keys.map(getItem)))
      await area.set(Object.fromEntries(writes.filter(([, value]) => value !== undefined)))
      await area.remove(writes.filter(([, value]) => value === undefined).map(([key]) => key))
    })

  return {
    getItem,
    async listEntries(keyPrefix) {
      const items = await area.get<Record<string, string>>(null)
      return Object.entries(items).filter(([key]) => key.startsWith(keyPrefix))
    },
    writeItems: (writes) => updateItems([], () => writes),
    updateItems,
    subscribeToExternalWrites: () => () => {},
    runExclusive,
  }
}
