import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { createEmitter } from "../events/createEmitter"
import { startSyncTriggers } from "./startSyncTriggers"

function startTriggers(status = {}) {
  const [foreground, connectivity, changes] = [createEmitter(), createEmitter(), createEmitter()]
  const requestSync = vi.fn()
  const stopTriggers = startSyncTriggers(
    {
      subscribeToForeground: foreground.subscribe,
      subscribeToConnectivity: connectivity.subscribe,
    },
    { subscribeToLocalChanges: changes.subscribe },
    { getStatus: () => status, setStatus: (update) => Object.assign(status, update) },
    requestSync,
  )
  requestSync.mockClear()
  return { foreground, connectivity, changes, requestSync, stopTriggers }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it("syncs once after a burst of saves", () => {
  const { changes, requestSync } = startTriggers()
  for (let count = 0; count < 5; count++) changes.emit()
  vi.advanceTimersByTime(2000)
  expect(requestSync).toHaveBeenCalledOnce()
})

it("syncs on foreground", () => {
  const { foreground, requestSync } = startTriggers()
  foreground.emit()
  vi.advanceTimersByTime(100)
  expect(requestSync).toHaveBeenCalledOnce()
})

it.each([
  [[false, true], 1],
  [[true, true], 0],
])("after the connectivity events %j syncs %i times", (events, expectedCount) => {
  const { connectivity, requestSync } = startTriggers()
  for (const isOnline of events) connectivity.emit(isOnline)
  expect(requestSync).toHaveBeenCalledTimes(expectedCount)
})

it.each([
  ["timeout", 1],
  ["drive-full", 0],
  ["unauthorized", 0],
  [undefined, 0],
])("in the minute after the failure %s retries %i times", (failure, expectedCount) => {
  const { requestSync } = startTriggers({ failure })
  vi.advanceTimersByTime(60_000)
  expect(requestSync).toHaveBeenCalledTimes(expectedCount)
})

it("cancels a scheduled sync when stopped", () => {
  const { changes, requestSync, stopTriggers } = startTriggers({ failure: "offline" })
  changes.emit()
  stopTriggers()
  vi.advanceTimersByTime(60_000)
  expect(requestSync).not.toHaveBeenCalled()
})
