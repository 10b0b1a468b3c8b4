import { sumBy } from "./sequences"

export interface Point {
  x: number
  y: number
}

/** An axis-aligned rectangle, in pixels of the page's `width` and `height`. */
export interface Box extends Point {
  width: number
  height: number
}

export type Corners = readonly [
  topLeft: Point,
  topRight: Point,
  bottomRight: Point,
  bottomLeft: Point,
]

export interface RecognizedLine {
  text: string
  box: Box
  /** The outline of the text, which is tighter than `box` on a tilted page. */
  corners?: Corners
  /** From 0 to 1. The phones' recogniser reports none. */
  confidence?: number
  /** True where the recogniser is unsure of a number in `text`. */
  hasDoubtfulNumber?: boolean
}

/** A paragraph, list or heading: the unit that can be selected on the photo. */
export interface RecognizedBlock {
  box: Box
  lines: RecognizedLine[]
}

/** The text of one upright image. Plain JSON, so it can be stored. */
export interface RecognizedPage {
  width: number
  height: number
  blocks: RecognizedBlock[]
}

export function listPageLines(page: RecognizedPage): RecognizedLine[] {
  return page.blocks.flatMap((block) => block.lines)
}

export function getBlockText(block: RecognizedBlock): string {
  return block.lines.map((line) => line.text).join("\n")
}

export function getPageText(page: RecognizedPage): string {
  return page.blocks.map(getBlockText).join("\n\n")
}

/** The mean over characters, or 0 for a page with no text. A line with no confidence counts as 1. */
export function getMeanConfidence(page: RecognizedPage): number {
  const lines = listPageLines(page)
  const characterCount = sumBy(lines, ({ text }) => text.length)
  const confidenceSum = sumBy(lines, ({ text, confidence = 1 }) => text.length * confidence)
  return confidenceSum / Math.max(1, characterCount)
}
