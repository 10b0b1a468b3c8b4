import { canContinuePage, isSaved } from "./batchQueries"
import { rotateDraftRegions } from "./regions"
import {
  MAX_BATCH_PAGE_COUNT,
  type PageContent,
  type ScanBatch,
  type ScanCandidate,
  type ScanImage,
  type ScanPage,
} from "./scanBatch"

// The result of each edit goes through `reconcileBatch`, which updates the candidates and status.

function setAllPages(batch: ScanBatch, pages: ScanPage[]): ScanBatch {
  return {
    ...batch,
    pages: pages.slice(0, MAX_BATCH_PAGE_COUNT),
    overflowPages: pages.slice(MAX_BATCH_PAGE_COUNT),
  }
}

export function listAllPages(batch: ScanBatch): ScanPage[] {
  return [...batch.pages, ...batch.overflowPages]
}

export function appendPages(batch: ScanBatch, pages: ScanPage[]): ScanBatch {
  return setAllPages(batch, [...listAllPages(batch), ...pages])
}

export function patchPage(batch: ScanBatch, pageId: string, changes: Partial<ScanPage>): ScanBatch {
  const pages = batch.pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page))
  return { ...batch, pages }
}

export function replacePage(batch: ScanBatch, pageId: string, replacement: ScanPage): ScanBatch {
  const pages = batch.pages.map((page) =>
    page.id === pageId ? { ...replacement, joinsPrevious: page.joinsPrevious || undefined } : page,
  )
  return { ...batch, pages }
}

/** The back of a removed card does not become the back of the card before it. */
export function removePage(batch: ScanBatch, pageId: string): ScanBatch {
  const pages = listAllPages(batch).flatMap((page, index, allPages) => {
    const previous = allPages[index - 1]
    if (page.id === pageId) return []
    const losesFirstPage = previous?.id === pageId && !previous.joinsPrevious
    return losesFirstPage ? { ...page, joinsPrevious: false } : page
  })
  return setAllPages(batch, pages)
}

/** `image` is the page turned clockwise once. A page that was not readable is recognised again. */
export function rotatePage(batch: ScanBatch, pageId: string, image: ScanImage): ScanBatch {
  const page = batch.pages.find(({ id }) => id === pageId)
  if (!page) return batch
  const candidates = batch.candidates.map((candidate) => {
    const quarterTurns = candidate.pageIds.map((id) => (id === pageId ? 1 : 0))
    return { ...candidate, draft: rotateDraftRegions(candidate.draft, quarterTurns) }
  })
  return patchPage({ ...batch, candidates }, pageId, {
    ...image,
    quarterTurns: ((page.quarterTurns ?? 0) + 1) % 4,
    content: page.content === "readable" ? page.content : undefined,
  })
}

export interface PageReading extends Partial<ScanImage> {
  content: PageContent
  isContinuation: boolean
  quarterTurns?: number
}

/** Proposes the page's group, unless the user has chosen it. */
export function recordReading(batch: ScanBatch, pageId: string, reading: PageReading): ScanBatch {
  const index = batch.pages.findIndex(({ id }) => id === pageId)
  const { isContinuation, ...changes } = reading
  const joinsPrevious =
    batch.pages[index].joinsPrevious ??
    (isContinuation && canContinuePage(batch, batch.pages[index - 1]))
  const isOutdated = (candidate: ScanCandidate): boolean =>
    reading.content === "readable" && candidate.pageIds.includes(pageId) && !isSaved(candidate)
  return {
    ...patchPage(batch, pageId, { ...changes, joinsPrevious }),
    candidates: batch.candidates.filter((candidate) => !isOutdated(candidate)),
    outdatedCandidates: [...batch.outdatedCandidates, ...batch.candidates.filter(isOutdated)],
  }
}

export function retryFailedPages(batch: ScanBatch): ScanBatch {
  const pages = batch.pages.map((page) =>
    page.content === "failed" ? { ...page, content: undefined } : page,
  )
  return { ...batch, pages }
}

export function patchCandidates(
  batch: ScanBatch,
  candidateIds: string[],
  changes: Partial<ScanCandidate>,
): ScanBatch {
  const candidates = batch.candidates.map((candidate) =>
    candidateIds.includes(candidate.id) ? { ...candidate, ...changes } : candidate,
  )
  return { ...batch, candidates }
}

export function reopenSkippedCandidates(batch: ScanBatch): ScanBatch {
  const ids = batch.candidates.flatMap(({ id, decision }) => (decision === "skipped" ? id : []))
  return patchCandidates(batch, ids, { decision: undefined })
}

export function startReview(batch: ScanBatch): ScanBatch {
  return { ...batch, status: "reviewing" }
}
