import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { AppState } from "react-native"
import type { WakeLock } from "../../contracts/cooking"

const TAG = "cook-mode"

function activateLock(): void {
  activateKeepAwakeAsync(TAG).catch(console.error)
}

export const wakeLock: WakeLock = {
  acquire() {
    activateLock()
    // On Android the activation fails while the app has no activity.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") activateLock()
    })
    return () => {
      subscription.remove()
      deactivateKeepAwake(TAG).catch(console.error)
    }
  },
}
