import type { PageClass } from "../reading/photo/classifyPage"
import type { RecognizedPage } from "../reading/photo/recognizedPage"
import type { Draft } from "../recipe/draft"
import { isImageRef } from "../recipe/recipe"
import { isArrayOf, isNumber, isObject, isString } from "../records/guards"

export const MAX_BATCH_PAGE_COUNT = 30

export interface ScanImage {
  imageRef: string
  width: number
  height: number
}

export type PageContent = PageClass | "failed"

export interface ScanPage extends ScanImage {
  id: string
  /** Absent until the page has been recognised. */
  content?: PageContent
  /** Whether the page is in the previous page's group. Absent until chosen or proposed. */
  joinsPrevious?: boolean
  /**
   * Present once the user has rotated the page, which is then never rotated automatically: the
   * clockwise quarter turns from the recognised text's coordinates to the image's.
   */
  quarterTurns?: number
}

/** "appended" means that the candidate was added to the end of an accepted recipe. */
export type Decision = "accepted" | "appended" | "skipped"

/** A recipe proposed for one group of pages. A group with no readable recipe has an empty draft. */
export interface ScanCandidate {
  /** The id that the recipe is saved under, so that it can be saved only once. */
  id: string
  pageIds: string[]
  /** `draft` as it was before the user's corrections. */
  originalDraft: Draft
  draft: Draft
  decision?: Decision
}

export interface ScanBatch {
  id: string
  createdAt: string
  status: "capturing" | "recognizing" | "reviewing" | "done"
  pages: ScanPage[]
  /** Pages beyond `MAX_BATCH_PAGE_COUNT`, which start the next batch. */
  overflowPages: ScanPage[]
  /** In page order. */
  candidates: ScanCandidate[]
  /** Candidates whose pages have changed. They hold the user's corrections until the next reading. */
  outdatedCandidates: ScanCandidate[]
}

export type RecognitionsByPageId = ReadonlyMap<string, RecognizedPage>

export function createScanBatch(id: string, createdAt: string): ScanBatch {
  return {
    id,
    createdAt,
    status: "capturing",
    pages: [],
    overflowPages: [],
    candidates: [],
    outdatedCandidates: [],
  }
}

function isScanPage(value: unknown): value is ScanPage {
  return (
    isObject(value) &&
    isString(value.id) &&
    isImageRef(value.imageRef) &&
    [value.width, value.height].every(isNumber)
  )
}

function isScanCandidate(value: unknown): value is ScanCandidate {
  return (
    isObject(value) &&
    isString(value.id) &&
    isArrayOf(value.pageIds, isString) &&
    [value.draft, value.originalDraft].every(isObject)
  )
}

export function isScanBatch(value: unknown): value is ScanBatch {
  return (
    isObject(value) &&
    isArrayOf(value.pages, isScanPage) &&
    isArrayOf(value.overflowPages, isScanPage) &&
    isArrayOf(value.candidates, isScanCandidate) &&
    isArrayOf(value.outdatedCandidates, isScanCandidate)
  )
}
