import { ALARM_SOUND } from "@/assets/sounds"
import { Asset } from "expo-asset"
import type { Alarm } from "../../contracts/cooking"

const VIBRATION_MS = 700
const VIBRATION_INTERVAL_MS = 1200

export function createBrowserAlarm(): Alarm {
  let audio: HTMLAudioElement | undefined
  let vibrationInterval: number | undefined
  let isRinging = false

  function syncPlayback(): void {
    audio ??= Object.assign(new Audio(Asset.fromModule(ALARM_SOUND).uri), { loop: true })
    // `load` stops and rewinds. Called from a tap, it also lets Safari play the element later.
    if (isRinging) audio.play().catch(syncPlaybackOnNextTap)
    else audio.load()
  }

  /** After a reload, a browser may refuse to play sound until the page is tapped. */
  function syncPlaybackOnNextTap(): void {
    window.addEventListener("click", syncPlayback, { capture: true, once: true })
  }

  function setRinging(nextIsRinging: boolean): void {
    isRinging = nextIsRinging
    syncPlayback()
    window.clearInterval(vibrationInterval)
    if (isRinging && "vibrate" in navigator) {
      vibrationInterval = window.setInterval(
        () => navigator.vibrate(VIBRATION_MS),
        VIBRATION_INTERVAL_MS,
      )
    }
  }

  return {
    prepare() {
      syncPlayback()
      syncPlaybackOnNextTap()
    },
    start: () => setRinging(true),
    stop: () => setRinging(false),
  }
}
