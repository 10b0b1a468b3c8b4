import type { Services } from "@/services/contracts"
import type { RecognitionResult } from "@/services/contracts/recognizer"
import { addRecipes } from "@/services/records/draftWrites"
import { getRecordKey } from "@/services/records/storedRecord"
import type { ScanMode } from "@/services/scan/storedBatch"
import { buildRecipePages, listCandidatePages } from "@/kitchen/scan/batchQueries"
import { CARDS } from "@/test/builders/scanCards"
import { createWriteContext } from "@/test/builders/writeContext"
import {
  type FixedResult,
  PENDING_RESULT,
  createFixedRecognizer,
} from "@/test/fakes/fixedRecognizer"
import { createMemoryStorage } from "@/test/fakes/memoryStorage"
import { expect, test, vi } from "vitest"
import { createAppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"
import { SCAN_STORE_FACTORIES } from "./scanStore"

function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { interval: 1, timeout: 60_000 })
}

function openScan(mode: ScanMode, results: FixedResult[], device = createWriteContext().services) {
  // A restart keeps the stored items and drops the locks.
  const services = { ...device, storage: createMemoryStorage(device.storage.items) }
  const recognizer = createFixedRecognizer(results)
  const context = createAppContext({ ...services, recognizer } as Partial<Services> as Services)
  const { getState } = context.getStore(SCAN_STORE_FACTORIES[mode])
  const listContents = () => getState().batch.pages.map((page) => page.content)
  return {
    context,
    services,
    getState,
    listContents,
    addPages: (pageCount: number) =>
      getState().addSources([...Array(pageCount).keys()].map((key) => ({ uri: `file:///${key}` }))),
    waitUntilRead: () => waitUntil(() => getState().isLoaded && listContents().every(Boolean)),
    saveFirstCandidate() {
      const { batch, recognitions } = getState()
      const [candidate] = batch.candidates
      const pages = buildRecipePages(listCandidatePages(batch, candidate), recognitions)
      return addRecipes(context, [{ ...candidate, pages, sourceType: "scan" }])
    },
  }
}

async function scanPages(results: FixedResult[], mode: ScanMode = "stack") {
  const scan = openScan(mode, results)
  await scan.addPages(results.length)
  await scan.waitUntilRead()
  return scan
}

test("a restart at page 17 recognises only the remaining pages", async () => {
  const killed = openScan("stack", [...Array(16).fill(CARDS.scones), PENDING_RESULT])
  await killed.addPages(18)
  await waitUntil(() => killed.listContents()[15])

  const resumed = openScan("stack", [CARDS.soup, CARDS.soup], killed.services)
  await resumed.waitUntilRead()
  const titles = resumed.getState().batch.candidates.map(({ draft }) => draft.title)
  expect(titles).toEqual([...Array(16).fill("Cheese Scones"), "Carrot Soup", "Carrot Soup"])
})

test("a recipe that was saved just before a kill is accepted after the restart", async () => {
  const killed = await scanPages([CARDS.scones])
  const { items } = killed.services.storage
  const undecidedBatch = items.get("scan/stack")!
  await killed.saveFirstCandidate()
  await waitUntil(() => items.get("scan/stack") !== undecidedBatch)
  items.set("scan/stack", undecidedBatch)

  const resumed = openScan("stack", [], killed.services)
  await resumed.waitUntilRead()
  expect(resumed.getState().batch.candidates[0].decision).toBe("accepted")
})

test("finishing keeps only the accepted recipes and their images", async () => {
  const scan = await scanPages([CARDS.scones, CARDS.soup])
  const { pages, candidates } = scan.getState().batch
  await scan.saveFirstCandidate()
  await scan.getState().finishBatch()
  expect([...scan.services.images.files.keys()]).toEqual([pages[0].imageRef])
  expect([...scan.services.storage.items.keys()]).toEqual([
    getRecordKey("recipe", candidates[0].id),
  ])
})

test("pages beyond the thirtieth start the next batch", async () => {
  const scan = openScan("stack", [])
  await scan.addPages(32)
  expect(scan.getState().batch.pages).toHaveLength(30)
  await scan.getState().finishBatch()
  expect(scan.getState().batch.pages).toHaveLength(2)
})

test("a page that fails does not stop the pages after it", async () => {
  const scan = await scanPages([{ kind: "failed" }, CARDS.soup])
  expect(scan.listContents()).toEqual(["failed", "readable"])
})

test("recognition resumes on request after the recogniser was unavailable", async () => {
  const scan = openScan("stack", [{ kind: "unavailable" }, CARDS.soup])
  await scan.addPages(1)
  await waitUntil(() => scan.getState().recognitionFailure)
  await scan.getState().recognizePages()
  expect(scan.listContents()).toEqual(["readable"])
})

test("a page that was photographed on its side is stored upright", async () => {
  const scan = await scanPages([{ kind: "ok", page: CARDS.soup, rotation: 270 }])
  const images = [...scan.services.images.files.values()]
  expect(images.map((bytes) => new TextDecoder().decode(bytes).split("#")[1])).toEqual(["270"])
})

test("the text of a page that was retaken during recognition is dropped", async () => {
  let finishRecognition = (_result: RecognitionResult) => {}
  const scan = openScan("stack", [
    new Promise((resolve) => (finishRecognition = resolve)),
    CARDS.soup,
  ])
  const recognizeImage = vi.spyOn(scan.context.services.recognizer, "recognizeImage")
  await scan.addPages(1)
  await waitUntil(() => recognizeImage.mock.calls.length > 0)

  const replacedPageId = scan.getState().batch.pages[0].id
  await scan.getState().addSources([{ uri: "file:///retake" }], { replacedPageId })
  finishRecognition({ kind: "ok", page: CARDS.scones, rotation: 0 })
  await scan.waitUntilRead()
  expect(scan.getState().batch.candidates).toMatchObject([{ draft: { title: "Carrot Soup" } }])
})

test("a full device is reported, and the earlier pages are kept", async () => {
  const scan = await scanPages([CARDS.scones])
  scan.services.storage.writeError = new Error("ENOSPC")
  await scan.addPages(1)
  const { notices } = scan.context.getStore(createNoticeStore).getState()
  expect(notices).toMatchObject([{ message: expect.stringContaining("this device is full") }])
  expect(scan.listContents()).toEqual(["readable"])
})

test("a photo stays until the last of its recipes is saved", async () => {
  const scan = await scanPages([CARDS.twoRecipes], "photo")
  await scan.saveFirstCandidate()
  await waitUntil(() => scan.getState().batch.candidates[0]?.decision)
  expect(scan.getState().batch.pages).toHaveLength(1)
})

test("nonsense that was read from handwriting is not saved with the page", async () => {
  const { batch, recognitions } = (await scanPages([CARDS.handwritten])).getState()
  expect(buildRecipePages(batch.pages, recognitions)).toMatchObject([{ ocrText: "" }])
})
