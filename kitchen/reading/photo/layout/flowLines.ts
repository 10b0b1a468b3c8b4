import { getMiddle, getRight } from "../geometry"
import type { Box } from "../recognizedPage"
import { getMedian } from "../sequences"
import type { PlacedLine } from "./placeLines"

// Relative to the page's usual distance between lines.
const MAX_ADJACENT_SPACING = 1.3
const MAX_BODY_TYPE_SIZE = 1.15
// The lines on each side from which a column's width is taken.
const MARGIN_SAMPLE_COUNT = 5

/** A line in reading order, with its relation to the line before it. */
export interface FlowLine extends PlacedLine {
  /** "adjacent" is directly below, "spaced" is below a gap, and "detached" is in another column. */
  placement: "adjacent" | "spaced" | "detached"
  /** True where this line's first word would not have fitted on the line before. */
  followsFullLine: boolean
  /** The size of the type, where the page's usual size is 1. */
  typeSize: number
}

/** True for type that is clearly larger than the page's usual size. */
export function isLargeType({ typeSize }: FlowLine): boolean {
  return typeSize > MAX_BODY_TYPE_SIZE
}

function getCharacterWidth({ box, text }: PlacedLine): number {
  return box.width / (text.length + 1)
}

// A box's height alone varies too much with ascenders and descenders.
function measureType(line: PlacedLine): number {
  return Math.sqrt(line.box.height * getCharacterWidth(line))
}

/** The distance down from `previous` to `box`, or undefined where `box` is not below it. */
function measurePitch(previous: Box | undefined, box: Box): number | undefined {
  if (!previous) return undefined
  const pitch = getMiddle(box) - getMiddle(previous)
  return pitch > box.height / 2 ? pitch : undefined
}

function listSpareWidths(column: PlacedLine[]): number[] {
  return column.map((line, index) => {
    const sample = column.slice(
      Math.max(0, index - MARGIN_SAMPLE_COUNT),
      index + MARGIN_SAMPLE_COUNT,
    )
    return Math.max(...sample.map(({ box }) => getRight(box))) - getRight(line.box)
  })
}

export function flowLines(columns: PlacedLine[][]): FlowLine[] {
  const lines = columns.flat()
  const spareWidths = columns.flatMap(listSpareWidths)
  const pitches = lines.map(({ box }, index) => measurePitch(lines[index - 1]?.box, box))
  const usualPitch = getMedian(pitches.filter((pitch) => pitch !== undefined))
  const usualTypeSize = getMedian(lines.map(measureType))

  return lines.map((line, index) => {
    const pitch = pitches[index]
    const maxPitch = MAX_ADJACENT_SPACING * Math.max(usualPitch, line.box.height)
    const firstWordWidth = (line.text.split(" ", 1)[0].length + 2) * getCharacterWidth(line)
    return {
      ...line,
      placement: pitch === undefined ? "detached" : pitch < maxPitch ? "adjacent" : "spaced",
      followsFullLine: index > 0 && firstWordWidth > spareWidths[index - 1],
      typeSize: measureType(line) / usualTypeSize,
    }
  })
}
