import { createCookingServices } from "@/services/native/cooking"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import * as Notifications from "expo-notifications"
import { getAvailableVoicesAsync } from "expo-speech"
import { Platform } from "react-native"

const NOTIFICATION = { id: "pie", title: "Time's up: Pie", body: "Step 2", time: 600_000 }

const { notifications, speech } = createCookingServices({ system: createFakeSystem("id", 0) })

beforeEach(() => Notifications.cancelAllScheduledNotificationsAsync())

async function listScheduledSeconds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  return requests.map(({ trigger }) => trigger.date / 1000)
}

test("a notification repeats for five minutes", async () => {
  await notifications.schedule(NOTIFICATION)
  expect(await listScheduledSeconds()).toEqual([600, 615, 630, 660, 720, 900])
})

test("rescheduling replaces every repeat, and leaves out those in the past", async () => {
  await notifications.schedule(NOTIFICATION)
  await notifications.schedule({ ...NOTIFICATION, time: -100_000 })
  expect(await listScheduledSeconds()).toEqual([20, 200])
})

test("a cancellation during the permission prompt leaves nothing scheduled", async () => {
  await Promise.all([notifications.schedule(NOTIFICATION), notifications.cancel(NOTIFICATION.id)])
  expect(await listScheduledSeconds()).toEqual([])
})

test("a refused permission is reported", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false })
  expect(await notifications.schedule(NOTIFICATION)).toEqual({ kind: "foreground-only" })
})

test("the voice is a natural English one that runs on the device", async () => {
  const [unsuitableId, expected] = Platform.select({
    ios: ["com.apple.speech.synthesis.voice.Bubbles", "com.apple.voice.compact.en-US.Samantha"],
    android: ["en-us-x-sfg-network", "en-us-x-sfg-local"],
  })
  getAvailableVoicesAsync.mockResolvedValueOnce([
    { identifier: "fr-fr-x-vlf-local", language: "fr-FR", quality: "Enhanced" },
    { identifier: unsuitableId, language: "en-US", quality: "Enhanced" },
    { identifier: expected, language: "en-US", quality: "Default" },
  ])
  expect(await speech.findLocalVoice()).toBe(expected)
})
