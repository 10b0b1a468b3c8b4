import type { WakeLock } from "../../contracts/cooking"

/** Resolves to undefined where the browser refuses, as it does for a hidden tab or a low battery. */
async function renewLock(current?: WakeLockSentinel): Promise<WakeLockSentinel | undefined> {
  if (current && !current.released) return current
  return navigator.wakeLock?.request("screen").catch(() => undefined)
}

export const wakeLock: WakeLock = {
  acquire() {
    let pendingLock = renewLock()
    const listeners = new AbortController()
    // A hidden tab loses its lock, and after a reload Safari grants one only on a tap.
    for (const eventName of ["visibilitychange", "click"]) {
      document.addEventListener(eventName, () => (pendingLock = pendingLock.then(renewLock)), {
        capture: true,
        signal: listeners.signal,
      })
    }
    return () => {
      listeners.abort()
      void pendingLock.then((lock) => lock?.release())
    }
  },
}
