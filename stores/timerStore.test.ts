import { createFakeSystem } from "@/test/fakes/fakeSystem"
import { createMemoryStorage } from "@/test/fakes/memoryStorage"
import { expect, test, vi } from "vitest"
import { createAppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"
import { countExpiredTimers, createTimerStore } from "./timerStore"

const MINUTE_MS = 60_000
const REQUEST = { recipeId: "pie", title: "Pie", stepIndex: 1, durationSeconds: 600 }

function createFixture() {
  const services = {
    storage: createMemoryStorage(),
    system: createFakeSystem("id", 0),
    alarm: { prepare: vi.fn() },
    notifications: { schedule: vi.fn(async () => ({ kind: "ok" })), cancel: vi.fn(async () => {}) },
  }
  const context = createAppContext(services)
  return { services, context, getState: context.getStore(createTimerStore).getState }
}

test("a timer that ends while the app is closed has expired at the next start", async () => {
  const { services, getState } = createFixture()
  await getState().startTimer(REQUEST)
  services.system.time = 10 * MINUTE_MS
  const restartedStore = createAppContext(services).getStore(createTimerStore)
  await restartedStore.getState().load()
  expect(countExpiredTimers(restartedStore.getState())).toBe(1)
})

test("a double tap starts one timer", async () => {
  const { getState } = createFixture()
  await Promise.all([getState().startTimer(REQUEST), getState().startTimer(REQUEST)])
  expect(getState().timers).toHaveLength(1)
})

test.each([
  ["a running timer's end", 4, 11],
  ["the present for an expired timer", 25, 26],
])("one more minute counts from %s", async (_description, elapsedMinutes, expectedEndMinutes) => {
  const { services, getState } = createFixture()
  await getState().startTimer(REQUEST)
  services.system.time = elapsedMinutes * MINUTE_MS
  await getState().extendTimer(getState().timers[0])
  expect(getState().timers[0].endTime).toBe(expectedEndMinutes * MINUTE_MS)
})

test("a timer that cannot be stored still runs", async () => {
  const { services, getState } = createFixture()
  vi.spyOn(services.storage, "updateItems").mockRejectedValue(new Error("SQLITE_FULL"))
  await getState().startTimer(REQUEST)
  expect(getState().timers).toHaveLength(1)
})

test("refused notifications are reported for the first timer only", async () => {
  const { services, context, getState } = createFixture()
  services.notifications.schedule.mockResolvedValue({ kind: "foreground-only" })
  const onNotice = vi.fn()
  context.getStore(createNoticeStore).subscribe(onNotice)
  await getState().startTimer(REQUEST)
  await getState().startTimer({ ...REQUEST, stepIndex: 2 })
  expect(onNotice).toHaveBeenCalledOnce()
})
