import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import { isArrayOf, isObject } from "@/kitchen/records/guards"
import { listAllPages } from "@/kitchen/scan/batchEdits"
import {
  type RecognitionsByPageId,
  type ScanBatch,
  createScanBatch,
} from "@/kitchen/scan/scanBatch"
import pLimit from "p-limit"
import type { CoreServices } from "../contracts/core"
import { type WriteResult, attemptWrite, classifyWriteError } from "../contracts/storage"
import { deleteUnreferencedImages } from "../records/storageCleanup"
import { createStoredValue, parseStoredValue } from "../records/storedValue"
import { type ScanMode, createStoredBatch, getRecognitionKey } from "./storedBatch"

export interface BatchSnapshot {
  /** Has no pages where no scan is in progress. */
  batch: ScanBatch
  recognitions: RecognitionsByPageId
}

export type BatchEdit = (batch: ScanBatch) => ScanBatch

/** The only writer of one mode's batch. */
export interface BatchRepository {
  createBatch(): ScanBatch
  getSnapshot(): BatchSnapshot
  load(): Promise<void>
  /** Edits the stored batch atomically, then deletes the images and text that it has dropped. */
  updateBatch(edit: BatchEdit): Promise<WriteResult>
  writeRecognition(pageId: string, recognition: RecognizedPage): Promise<WriteResult>
}

function isRecognizedPage(value: unknown): value is RecognizedPage {
  return isObject(value) && isArrayOf(value.blocks, isObject)
}

export function createBatchRepository(
  services: Pick<CoreServices, "storage" | "images" | "system">,
  mode: ScanMode,
  onChange: (snapshot: BatchSnapshot) => void,
): BatchRepository {
  const { storage, system } = services
  const storedBatch = createStoredBatch(storage, mode)
  const enqueue = pLimit(1)
  let snapshot: BatchSnapshot = { batch: createBatch(), recognitions: new Map() }

  function createBatch(): ScanBatch {
    return createScanBatch(system.createId(), new Date(system.getTime()).toISOString())
  }

  function publishSnapshot(changes: Partial<BatchSnapshot>): void {
    snapshot = { ...snapshot, ...changes }
    onChange(snapshot)
  }

  async function load(): Promise<void> {
    const batch = (await storedBatch.load()) ?? createBatch()
    const keyPrefix = getRecognitionKey(mode, "")
    const recognitions = new Map<string, RecognizedPage>()
    for (const [key, text] of await storage.listEntries(keyPrefix)) {
      const recognition = parseStoredValue(text, isRecognizedPage)
      if (recognition) recognitions.set(key.slice(keyPrefix.length), recognition)
    }
    publishSnapshot({ batch, recognitions })
  }

  async function deleteDroppedData(previous: ScanBatch, next: ScanBatch): Promise<void> {
    const keptPages = listAllPages(next)
    const keptRefs = new Set(keptPages.map((page) => page.imageRef))
    const keptIds = new Set(keptPages.map((page) => page.id))
    const droppedIds = [...snapshot.recognitions.keys()].filter((id) => !keptIds.has(id))
    if (droppedIds.length > 0) {
      await storage.writeItems(droppedIds.map((id) => [getRecognitionKey(mode, id), undefined]))
      const keptEntries = [...snapshot.recognitions].filter(([id]) => keptIds.has(id))
      publishSnapshot({ recognitions: new Map(keptEntries) })
    }
    const previousRefs = listAllPages(previous).map((page) => page.imageRef)
    const droppedRefs = previousRefs.filter((imageRef) => !keptRefs.has(imageRef))
    await deleteUnreferencedImages(services, droppedRefs)
  }

  async function updateBatch(edit: BatchEdit): Promise<WriteResult> {
    const { reconcileBatch } = await import("../lazyLogic")
    let previous = snapshot.batch
    let next = previous
    const result = await storedBatch.update((stored = createBatch()) => {
      previous = stored
      next = reconcileBatch(edit(stored), snapshot.recognitions, system.createId)
      if (next.pages.length > 0) return next
      next = createBatch()
      return undefined
    })
    if (result.kind !== "ok") return result
    publishSnapshot({ batch: next })
    await attemptWrite(() => deleteDroppedData(previous, next))
    return result
  }

  async function writeRecognition(
    pageId: string,
    recognition: RecognizedPage,
  ): Promise<WriteResult> {
    const key = getRecognitionKey(mode, pageId)
    const result = await createStoredValue(storage, key, isRecognizedPage).update(() => recognition)
    if (result.kind === "ok") {
      publishSnapshot({ recognitions: new Map(snapshot.recognitions).set(pageId, recognition) })
    }
    return result
  }

  storedBatch.subscribe(() => void enqueue(load))
  return {
    createBatch,
    getSnapshot: () => snapshot,
    load: () => enqueue(load),
    updateBatch: (edit) => enqueue(updateBatch, edit).catch(classifyWriteError),
    writeRecognition: (pageId, recognition) => enqueue(writeRecognition, pageId, recognition),
  }
}
