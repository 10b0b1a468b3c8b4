import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { createBrowserRecognizer } from "./createBrowserRecognizer"

const IMAGE = { uri: "blob:page", width: 800, height: 600 }
let workers
let isOnline

class FakeWorker {
  isTerminated = false

  constructor(public url) {
    workers.push(this)
  }

  postMessage() {
    if (isOnline) this.onmessage({ data: { kind: "ok" } })
    else this.onerror(new Event("error"))
  }

  terminate() {
    this.isTerminated = true
  }
}

beforeEach(() => {
  workers = []
  isOnline = true
  vi.useFakeTimers()
  vi.stubGlobal("Worker", FakeWorker)
  vi.stubGlobal("document", { baseURI: "https://recipes.test/box/" })
})

afterEach(() => {
  vi.useRealTimers()
  vi.unstubAllGlobals()
})

it("loads one worker, from the app's own path, for any number of pages", async () => {
  const recognizer = createBrowserRecognizer(2)
  await Promise.all([recognizer.recognizeImage(IMAGE), recognizer.recognizeImage(IMAGE)])
  expect(workers.map(({ url }) => url.href)).toEqual([
    "https://recipes.test/box/vendor/recognizer/pageWorker.js",
  ])
})

it("terminates an idle worker", async () => {
  await createBrowserRecognizer(2).recognizeImage(IMAGE)
  vi.runAllTimers()
  expect(workers[0].isTerminated).toBe(true)
})

it("recovers after the worker has failed to load", async () => {
  const recognizer = createBrowserRecognizer(2)
  isOnline = false
  expect(await recognizer.recognizeImage(IMAGE)).toEqual({ kind: "unavailable" })
  isOnline = true
  expect(await recognizer.recognizeImage(IMAGE)).toEqual({ kind: "ok" })
})
