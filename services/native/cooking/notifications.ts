import { t } from "@/i18n"
// The import reads a stored flag, and registers with Expo's push service only where
// `getExpoPushTokenAsync` has set that flag. The app never calls it.
import * as Notifications from "expo-notifications"
import pLimit from "p-limit"
import { Platform } from "react-native"
import type { LocalNotification, LocalNotifications, ScheduleResult } from "../../contracts/cooking"
import type { SystemServices } from "../../contracts/system"
import { VIBRATION_PATTERN_MS } from "./alarm"

const CHANNEL_ID = "timers"
/** config/cookingConfig.js copies this file into the native projects. */
const SOUND_FILE_NAME = "timer_alarm.wav"
/** A notification sounds once, so it is repeated. iOS keeps the 64 that are due first. */
const REPEAT_OFFSETS_SECONDS = [0, 15, 30, 60, 120, 300]

function getRepeatId(id: string, offsetSeconds: number): string {
  return `${id}-${offsetSeconds}`
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t("cooking.timers.heading"),
      importance: Notifications.AndroidImportance.HIGH,
      sound: SOUND_FILE_NAME,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
    })
  }
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  })
  return granted
}

async function cancelRepeats(id: string): Promise<void> {
  for (const offsetSeconds of REPEAT_OFFSETS_SECONDS) {
    await Notifications.cancelScheduledNotificationAsync(getRepeatId(id, offsetSeconds))
    await Notifications.dismissNotificationAsync(getRepeatId(id, offsetSeconds))
  }
}

/** No notification handler is set, so expo-notifications shows nothing in the foreground. */
export function createNativeNotifications(system: SystemServices): LocalNotifications {
  // A cancellation must not overtake a schedule call that is waiting on the permission prompt.
  const runInOrder = pLimit(1)

  async function scheduleRepeats({
    id,
    title,
    body,
    time,
  }: LocalNotification): Promise<ScheduleResult> {
    await cancelRepeats(id)
    if (!(await requestPermission())) return { kind: "foreground-only" }
    for (const offsetSeconds of REPEAT_OFFSETS_SECONDS) {
      const date = time + offsetSeconds * 1000
      // iOS truncates the date to a whole second, and rejects one in the past.
      if (date < system.getTime() + 1000) continue
      await Notifications.scheduleNotificationAsync({
        identifier: getRepeatId(id, offsetSeconds),
        content: { title, body, sound: SOUND_FILE_NAME },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      })
    }
    return { kind: "ok" }
  }

  return {
    schedule: (notification) => runInOrder(scheduleRepeats, notification),
    cancel: (id) => runInOrder(cancelRepeats, id),
  }
}
