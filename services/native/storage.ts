import AsyncStorage from "@react-native-async-storage/async-storage"
import pLimit from "p-limit"
import type { KeyValueStorage, StorageEntry, StorageWrite } from "../contracts/storage"
import { createLockManager } from "../events/createLockManager"

function hasValue(entry: StorageWrite): entry is StorageEntry {
  return entry[1] !== undefined
}

async function readEntries(keys: string[]): Promise<StorageWrite[]> {
  if (keys.length === 0) return []
  const valuesByKey = new Map(await AsyncStorage.multiGet(keys))
  return keys.map((key) => [key, valuesByKey.get(key) ?? undefined])
}

/** Sets come before removals, so an interruption between the two leaves a spare copy, not a gap. */
async function applyWrites(writes: StorageWrite[]): Promise<void> {
  const entries = writes.filter(hasValue)
  const removedKeys = writes.filter((write) => !hasValue(write)).map(([key]) => key)
  if (entries.length > 0) await AsyncStorage.multiSet(entries)
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys)
}

export function createNativeStorage(): KeyValueStorage {
  const runWithWriteLock = pLimit(1)
  return {
    getItem: async (key) => (await AsyncStorage.getItem(key)) ?? undefined,
    async listEntries(keyPrefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
      return (await readEntries(keys)).filter(hasValue)
    },
    writeItems: (writes) => runWithWriteLock(() => applyWrites(writes)),
    updateItems: (keys, computeWrites) =>
      runWithWriteLock(async () => {
        const entries = await readEntries(keys)
        await applyWrites(computeWrites(entries.map(([, value]) => value)))
      }),
    subscribeToExternalWrites: () => () => {},
    runExclusive: createLockManager(),
  }
}
