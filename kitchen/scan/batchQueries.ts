import { getPageText } from "../reading/photo/recognizedPage"
import { splitBefore } from "../reading/photo/sequences"
import type { Draft } from "../recipe/draft"
import type { RecipePage } from "../recipe/recipe"
import type {
  Decision,
  PageContent,
  RecognitionsByPageId,
  ScanBatch,
  ScanCandidate,
  ScanPage,
} from "./scanBatch"

export function listPageGroups(pages: ScanPage[]): ScanPage[][] {
  return splitBefore(pages, (page) => !page.joinsPrevious)
}

export function listCandidatePages(batch: ScanBatch, candidate: ScanCandidate): ScanPage[] {
  return batch.pages.filter((page) => candidate.pageIds.includes(page.id))
}

export function listPendingCandidates(batch: ScanBatch): ScanCandidate[] {
  return batch.candidates.filter((candidate) => !candidate.decision)
}

export function countDecisions(batch: ScanBatch, decision: Decision): number {
  return batch.candidates.filter((candidate) => candidate.decision === decision).length
}

/** Counts one recipe for each group that is still being recognised. */
export function estimateCandidateCount(batch: ScanBatch): number {
  const coveredIds = new Set(batch.candidates.flatMap((candidate) => candidate.pageIds))
  const uncoveredGroups = listPageGroups(batch.pages).filter(([page]) => !coveredIds.has(page.id))
  return batch.candidates.length + uncoveredGroups.length
}

export function isSaved({ decision }: ScanCandidate): boolean {
  return decision === "accepted" || decision === "appended"
}

/** The candidate that a following page would continue. */
function findLastCandidate(batch: ScanBatch, page: ScanPage): ScanCandidate | undefined {
  return batch.candidates.filter(({ pageIds }) => pageIds.includes(page.id)).at(-1)
}

/** False where there is no page, or its last recipe has been decided. */
export function canContinuePage(batch: ScanBatch, page: ScanPage | undefined): boolean {
  return page !== undefined && !findLastCandidate(batch, page)?.decision
}

export function hasRecipeText(draft: Draft): boolean {
  return draft.ingredients.length > 0 || draft.steps.length > 0 || Boolean(draft.notes)
}

const CONTENT_PRECEDENCE: PageContent[] = ["failed", "unreadable", "readable", "blank"]

/** The content that best explains why `pages` gave no recipe, or undefined while one is unread. */
export function getGroupContent(pages: ScanPage[]): PageContent | undefined {
  if (pages.some((page) => !page.content)) return undefined
  return CONTENT_PRECEDENCE.find((content) => pages.some((page) => page.content === content))
}

/** The text of a page that is not readable is nonsense, and is left out. */
export function buildRecipePages(
  pages: ScanPage[],
  recognitions: RecognitionsByPageId,
): RecipePage[] {
  return pages.map(({ id, imageRef, content }) => {
    const recognition = content === "readable" ? recognitions.get(id) : undefined
    return { id, imageRef, ocrText: recognition ? getPageText(recognition) : "" }
  })
}

/** The id of the saved recipe that ends on `page`, if one does. */
export function findSavedRecipeId(batch: ScanBatch, page: ScanPage): string | undefined {
  const lastCandidate = findLastCandidate(batch, page)
  if (!lastCandidate || !isSaved(lastCandidate)) return undefined
  const candidates = batch.candidates.slice(0, batch.candidates.indexOf(lastCandidate) + 1)
  return candidates.filter(({ decision }) => decision === "accepted").at(-1)?.id
}
