import { t } from "@/i18n"
import { appendPages, patchCandidates, replacePage, rotatePage } from "@/kitchen/scan/batchEdits"
import { isSaved } from "@/kitchen/scan/batchQueries"
import type { ScanBatch, ScanPage } from "@/kitchen/scan/scanBatch"
import { classifyWriteError } from "@/services/contracts/storage"
import { getRecordKey } from "@/services/records/storedRecord"
import {
  type BatchEdit,
  type BatchSnapshot,
  createBatchRepository,
} from "@/services/scan/batchRepository"
import {
  type ImportOutcome,
  MAX_PDF_PAGE_COUNT,
  MAX_SCAN_FILE_MEGABYTES,
  type ScanSource,
  importScan,
} from "@/services/scan/importScan"
import {
  type RecognitionFailure,
  findUnreadPage,
  recognizeBatch,
} from "@/services/scan/recognizeBatch"
import { rotateImage } from "@/services/scan/rotateImage"
import { type ScanMode, getBatchKey } from "@/services/scan/storedBatch"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand"
import type { AppContext, StoreFactory } from "./appContext"
import { createNoticeStore } from "./noticeStore"

/** Where a new page goes in a stack. By default it goes last, and its group is proposed. */
export interface PagePlacement {
  joinsPrevious?: boolean
  replacedPageId?: string
}

export interface ScanState extends BatchSnapshot {
  isLoaded: boolean
  pendingSourceCount: number
  recognitionFailure?: RecognitionFailure
  /** Resolves to whether every source was added. In photo mode a page replaces the one before. */
  addSources(sources: ScanSource[], placement?: PagePlacement): Promise<boolean>
  /** Reports a failed write. */
  updateBatch(edit: BatchEdit): Promise<boolean>
  rotatePage(page: ScanPage): Promise<void>
  /** Runs by itself whenever a page is unread. Call it to try again after a failure. */
  recognizePages(): Promise<void>
  /** Clears the batch. Its overflow pages, if there are any, start the next one. */
  finishBatch(): Promise<boolean>
  discardBatch(): Promise<boolean>
}

function placePage(batch: ScanBatch, page: ScanPage, placement: PagePlacement): ScanBatch {
  const { joinsPrevious, replacedPageId } = placement
  if (replacedPageId && batch.pages.some(({ id }) => id === replacedPageId)) {
    return replacePage(batch, replacedPageId, page)
  }
  return appendPages(batch, [{ ...page, joinsPrevious }])
}

function describeImportFailure(kind: Exclude<ImportOutcome, "ok">): string {
  if (kind === "too-large" || kind === "encrypted-pdf" || kind === "damaged-pdf") {
    const limits = { pageCount: MAX_PDF_PAGE_COUNT, megabytes: MAX_SCAN_FILE_MEGABYTES }
    return t(`scan.failure.${kind}`, limits)
  }
  return t(`common.failure.${kind}`)
}

function createScanStore(context: AppContext, mode: ScanMode): StoreApi<ScanState> {
  const { services, records } = context
  const { storage, system, images } = services
  const { reportWrite, showError } = context.getStore(createNoticeStore).getState()
  const enqueueImport = pLimit(1)
  let isRecognizing = false

  const repository = createBatchRepository(services, mode, (snapshot) => {
    store.setState(snapshot)
    if (!store.getState().recognitionFailure && findUnreadPage(snapshot)) void recognizePages()
  })

  async function updateBatch(edit: BatchEdit): Promise<boolean> {
    return reportWrite(await repository.updateBatch(edit))
  }

  async function recognizePages(): Promise<void> {
    if (isRecognizing) return
    isRecognizing = true
    store.setState({ recognitionFailure: undefined })
    // Another tab may have recognised pages while this one waited for the lock.
    const recognitionFailure = await storage
      .runExclusive(getBatchKey(mode), async () => {
        await repository.load()
        return recognizeBatch(services, repository)
      })
      .catch(classifyWriteError)
    isRecognizing = false
    store.setState({ recognitionFailure })
    if (!recognitionFailure && findUnreadPage(repository.getSnapshot())) await recognizePages()
  }

  async function addSource(source: ScanSource, placement: PagePlacement): Promise<boolean> {
    const outcome = await importScan(services, source, (image) => {
      const page = { ...image, id: system.createId() }
      return repository.updateBatch((batch) =>
        placePage(mode === "photo" ? repository.createBatch() : batch, page, placement),
      )
    }).finally(() => changePendingSourceCount(-1))
    if (outcome !== "ok") showError(describeImportFailure(outcome))
    return outcome === "ok"
  }

  function changePendingSourceCount(change: number): void {
    store.setState((state) => ({ pendingSourceCount: state.pendingSourceCount + change }))
  }

  /** A candidate is accepted once a recipe has its id, whether Accept or the Editor saved it. */
  async function markSavedCandidates(): Promise<void> {
    const savedIds: string[] = []
    for (const candidate of repository.getSnapshot().batch.candidates) {
      const key = getRecordKey("recipe", candidate.id)
      if (!isSaved(candidate) && (await storage.getItem(key))) savedIds.push(candidate.id)
    }
    if (savedIds.length === 0) return
    await updateBatch((batch) => {
      const next = patchCandidates(batch, savedIds, { decision: "accepted" })
      return mode === "photo" && next.candidates.every(isSaved) ? repository.createBatch() : next
    })
  }

  async function load(): Promise<void> {
    await repository.load()
    await markSavedCandidates()
    store.setState({ isLoaded: true })
  }

  const store = createStore<ScanState>(() => ({
    ...repository.getSnapshot(),
    isLoaded: false,
    pendingSourceCount: 0,
    updateBatch,
    recognizePages,
    async addSources(sources, placement = {}) {
      store.setState({ recognitionFailure: undefined })
      changePendingSourceCount(sources.length)
      const imports = sources.map((source) => enqueueImport(addSource, source, placement))
      return (await Promise.all(imports)).every(Boolean)
    },
    async rotatePage({ id, imageRef }) {
      const result = await rotateImage(images, imageRef, 90)
      if (result.kind !== "ok") return showError(describeImportFailure(result.kind))
      const image = { imageRef: result.imageRef, width: result.width, height: result.height }
      await updateBatch((batch) => rotatePage(batch, id, image))
    },
    finishBatch: () =>
      updateBatch((batch) => appendPages(repository.createBatch(), batch.overflowPages)),
    discardBatch: () => updateBatch(repository.createBatch),
  }))

  records.subscribe("recipe", () => void markSavedCandidates())
  load().catch(() => showError(t("common.failure.unexpected")))
  return store
}

export const SCAN_STORE_FACTORIES: Record<ScanMode, StoreFactory<ScanState>> = {
  photo: (context) => createScanStore(context, "photo"),
  stack: (context) => createScanStore(context, "stack"),
}
