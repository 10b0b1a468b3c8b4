import { openDB } from "idb"
import type { KeyValueStorage } from "../contracts/storage"
import { createEmitter } from "../events/createEmitter"

const DATABASE_NAME = "butterdish"
const STORE_NAME = "items"

export function createBrowserStorage(): KeyValueStorage {
  const connection = openDB<{ items: { key: string; value: string } }>(DATABASE_NAME, 1, {
    upgrade: (database) => void database.createObjectStore(STORE_NAME),
  })
  const externalWrites = createEmitter<string[]>()
  const channel = new BroadcastChannel(DATABASE_NAME)
  channel.onmessage = (event: MessageEvent<string[]>) => externalWrites.emit(event.data)
  let persistenceRequest: Promise<boolean> | undefined

  const updateItems: KeyValueStorage["updateItems"] = async (keys, computeWrites) => {
    const database = await connection
    const transaction = database.transaction(STORE_NAME, "readwrite", { durability: "strict" })
    const { store } = transaction

    async function applyWrites(): Promise<string[]> {
      const writes = computeWrites(await Promise.all(keys.map((key) => store.get(key))))
      await Promise.all(
        writes.map(([key, value]) =>
          value === undefined ? store.delete(key) : store.put(value, key),
        ),
      )
      return writes.map(([key]) => key)
    }

    const [writtenKeys] = await Promise.all([applyWrites(), transaction.done])
    if (writtenKeys.length === 0) return
    channel.postMessage(writtenKeys)
    // Firefox prompts for this, so it is requested only once there is something to keep.
    persistenceRequest ??= navigator.storage.persist()
  }

  return {
    getItem: async (key) => (await connection).get(STORE_NAME, key),
    async listEntries(keyPrefix) {
      const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`)
      const { store } = (await connection).transaction(STORE_NAME)
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)])
      return keys.map((key, index) => [key as string, values[index]])
    },
    writeItems: (writes) => updateItems([], () => writes),
    updateItems,
    subscribeToExternalWrites: externalWrites.subscribe,
    runExclusive: async (lockName, task) =>
      navigator.locks.request(`${DATABASE_NAME}/${lockName}`, task),
  }
}
