import type { CookingServices, Speech } from "../../contracts/cooking"
import type { CoreServices } from "../../contracts/core"
import { haptics } from "../../expo/haptics"
import { createSpeech } from "../../expo/speech"
import { createBrowserAlarm } from "./alarm"
import { createBrowserNotifications } from "./notifications"
import { wakeLock } from "./wakeLock"

function createBrowserSpeech(): Speech {
  const speech = createSpeech((voice) => "localService" in voice && voice.localService === true)
  return "speechSynthesis" in window ? speech : { ...speech, findLocalVoice: async () => undefined }
}

export function createCookingServices({ system }: CoreServices): CookingServices {
  return {
    alarm: createBrowserAlarm(),
    notifications: createBrowserNotifications(system),
    speech: createBrowserSpeech(),
    wakeLock,
    haptics,
  }
}
