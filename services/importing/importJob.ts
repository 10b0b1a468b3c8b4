import type { Draft } from "@/kitchen/recipe/draft"
import type { VideoDetailsFailure } from "@/kitchen/video/videoDetails"
import type { Services } from "../contracts"
import type { LinkFailure } from "../contracts/links"

export interface LinkImportRequest {
  /** A cleaned http or https URL. */
  url: string
  /** A video's title and description, where the caller has them from the open page. */
  title?: string
  description?: string
}

export type ImportStage =
  "page" | "picture" | "linkedRecipe" | "description" | "modelDownload" | "captions"

export interface VideoPreview {
  title: string
  imageUri?: string
}

/** One running import: its services, its cancellation signal and its way to the user. */
export interface ImportJob {
  services: Pick<Services, "links" | "textModel" | "images">
  signal: AbortSignal
  reportProgress(stage: ImportStage, fraction: number): void
  reportPreview(preview: VideoPreview): void
  confirmModelDownload(): Promise<boolean>
}

export type ImportFailure =
  | LinkFailure
  | VideoDetailsFailure
  | { kind: "no-recipe" }
  /** The link leads to a PDF, an image or another file that is not text. */
  | { kind: "not-a-page" }
  /** A video has no written recipe, and either no captions or no model to read them. */
  | { kind: "cannot-write" }

/** After a failure, `draft` holds the link and whatever else is known. Nothing is saved yet. */
export interface LinkImportResult {
  sourceType: "web" | "video"
  draft: Draft & { sourceUrl: string }
  imageRef?: string
  failure?: ImportFailure
}

export const EMPTY_DRAFT: Draft = { title: "", ingredients: [], steps: [] }
