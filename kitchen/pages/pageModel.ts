import type { LineSegment } from "../amounts/scaleLine"

export type TextBlockKind =
  "runningHead" | "title" | "facts" | "heading" | "subheading" | "paragraph" | "remark"

export interface ImageBlock {
  kind: "photo" | "scan"
  imageRef: string
  description: string
}

export type PageBlock =
  | { kind: TextBlockKind; text: string }
  | { kind: "ingredients"; lines: LineSegment[][] }
  | { kind: "steps"; lines: string[]; firstNumber: number }
  /** `url` is an http or https URL. */
  | { kind: "source"; text: string; url: string }
  | { kind: "contentsEntry"; text: string; recipeNumber: number }
  | ImageBlock

/** A part of a document that starts on a new sheet, unless it continues the contents. */
export interface Page {
  kind: "cover" | "contents" | "recipe"
  /** The target of a `contentsEntry`. */
  recipeNumber?: number
  blocks: PageBlock[]
}

/** Builds its page on demand, so that a long document is never in memory as a whole. */
export type PageBuilder = () => Page

/** The one model behind printed pages, shared pages, plain text and the preview. */
export interface PageDocument {
  title: string
  pageBuilders: PageBuilder[]
  isLargePrint?: boolean
}

export function isImageBlock(block: PageBlock): block is ImageBlock {
  return "imageRef" in block
}
