import pLimit, { type LimitFunction } from "p-limit"
import type { KeyValueStorage } from "../contracts/storage"

/** Named mutexes for a single JavaScript context. */
export function createLockManager(): KeyValueStorage["runExclusive"] {
  const locks = new Map<string, LimitFunction>()
  return (lockName, task) => {
    const lock = locks.get(lockName) ?? pLimit(1)
    locks.set(lockName, lock)
    return lock(task)
  }
}
