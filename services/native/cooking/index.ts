import type { Voice } from "expo-speech"
import { Platform } from "react-native"
import type { CookingServices } from "../../contracts/cooking"
import type { CoreServices } from "../../contracts/core"
import { haptics } from "../../expo/haptics"
import { createSpeech } from "../../expo/speech"
import { createNativeAlarm } from "./alarm"
import { createNativeNotifications } from "./notifications"
import { wakeLock } from "./wakeLock"

// expo-speech omits Android's `isNetworkConnectionRequired`. These are the names that Google's and
// Samsung's engines give to their on-device voices.
const ANDROID_LOCAL_VOICE_PATTERN = /-local$|-SMT/

function isLocalVoice({ identifier }: Voice): boolean {
  return Platform.OS === "ios" || ANDROID_LOCAL_VOICE_PATTERN.test(identifier)
}

export function createCookingServices({ system }: CoreServices): CookingServices {
  return {
    alarm: createNativeAlarm(),
    notifications: createNativeNotifications(system),
    speech: createSpeech(isLocalVoice),
    wakeLock,
    haptics,
  }
}
