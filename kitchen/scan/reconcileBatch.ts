import { readScannedPages } from "../reading/photo/readScannedPages"
import type { Draft } from "../recipe/draft"
import { isSaved, listPageGroups, listPendingCandidates } from "./batchQueries"
import { carryCorrections } from "./carryCorrections"
import { rotateDraftRegions } from "./regions"
import type { RecognitionsByPageId, ScanBatch, ScanCandidate, ScanPage } from "./scanBatch"

const EMPTY_DRAFT: Draft = { title: "", ingredients: [], steps: [] }

function belongsToGroup({ pageIds }: ScanCandidate, group: ScanPage[]): boolean {
  return pageIds.length === group.length && group.every(({ id }, index) => id === pageIds[index])
}

/** The text that a recipe starts with, which stays the same when pages are added to its end. */
function getOpeningText({ title, ingredients, steps }: Draft): string | undefined {
  return title || (ingredients[0] ?? steps[0])
}

function readGroup(group: ScanPage[], recognitions: RecognitionsByPageId): Draft[] {
  const drafts = readScannedPages(group.flatMap(({ id }) => recognitions.get(id) ?? []))
  const quarterTurns = group.map((page) => page.quarterTurns ?? 0)
  if (drafts.length === 0) return [EMPTY_DRAFT]
  return drafts.map((draft) => rotateDraftRegions(draft, quarterTurns))
}

/** True where the recipe was saved before its pages were regrouped. */
function wasSaved(draft: Draft, pageIds: string[], candidates: ScanCandidate[]): boolean {
  return candidates.some(
    (candidate) =>
      isSaved(candidate) &&
      candidate.pageIds.some((id) => pageIds.includes(id)) &&
      getOpeningText(candidate.originalDraft) === getOpeningText(draft),
  )
}

function computeStatus(batch: ScanBatch): ScanBatch["status"] {
  if (batch.status === "capturing") return "capturing"
  if (batch.pages.some((page) => !page.content)) return "recognizing"
  return listPendingCandidates(batch).length > 0 ? "reviewing" : "done"
}

/** Brings the candidates and the status into line with the pages and their groups. Idempotent. */
export function reconcileBatch(
  batch: ScanBatch,
  recognitions: RecognitionsByPageId,
  createId: () => string,
): ScanBatch {
  const groups = listPageGroups(batch.pages)
  const kept = batch.candidates.filter(
    (candidate) => isSaved(candidate) || groups.some((group) => belongsToGroup(candidate, group)),
  )
  const regrouped = batch.candidates.filter((candidate) => !kept.includes(candidate))
  const outdated = [...batch.outdatedCandidates, ...regrouped]

  function isReady(group: ScanPage[], index: number): boolean {
    const isRead = group.every(({ id, content }) => content && recognitions.has(id))
    // An unread next page may yet prove to be the rest of this group.
    const nextPage = groups.at(index + 1)?.[0]
    const isComplete = !nextPage || nextPage.joinsPrevious === false
    return isRead && isComplete
  }

  const created = groups.filter(isReady).flatMap((group) => {
    if (kept.some((candidate) => belongsToGroup(candidate, group))) return []
    const pageIds = group.map(({ id }) => id)
    return readGroup(group, recognitions)
      .filter((draft) => !wasSaved(draft, pageIds, kept))
      .map((draft) => ({ id: createId(), pageIds, originalDraft: draft, draft }))
      .map((candidate) => carryCorrections(candidate, outdated))
  })

  const waitingPages = groups.filter((group, index) => !isReady(group, index)).flat()
  const outdatedCandidates = outdated.filter(({ pageIds }) =>
    waitingPages.some(({ id }) => pageIds.includes(id)),
  )

  const getPageIndex = ({ pageIds }: ScanCandidate): number =>
    batch.pages.findIndex(({ id }) => id === pageIds[0])
  const candidates = [...kept, ...created].sort((a, b) => getPageIndex(a) - getPageIndex(b))
  const status = computeStatus({ ...batch, candidates })
  return { ...batch, status, candidates, outdatedCandidates }
}
