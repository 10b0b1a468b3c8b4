import { ALARM_SOUND } from "@/assets/sounds"
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio"
import { Vibration } from "react-native"
import type { Alarm } from "../../contracts/cooking"

/** Alternating pauses and vibrations on Android. iOS reads each entry as a pause. */
export const VIBRATION_PATTERN_MS = [500, 700, 500, 700]

export function createNativeAlarm(): Alarm {
  let player: AudioPlayer | undefined
  return {
    prepare() {
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" }).catch(
        console.error,
      )
    },
    start() {
      player ??= createAudioPlayer(ALARM_SOUND)
      player.loop = true
      player.play()
      Vibration.vibrate(VIBRATION_PATTERN_MS, true)
    },
    stop() {
      // Released, because expo-audio resumes a player that it paused in the background.
      player?.pause()
      player?.remove()
      player?.release()
      player = undefined
      Vibration.cancel()
    },
  }
}
