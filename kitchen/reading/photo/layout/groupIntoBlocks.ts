import { mergeBoxes } from "../geometry"
import type { RecognizedBlock, RecognizedLine } from "../recognizedPage"
import { splitBefore } from "../sequences"
import { type FlowLine, flowLines } from "./flowLines"
import { orderColumns } from "./orderColumns"
import { placeLines } from "./placeLines"

const MAX_TYPE_SIZE_DIFFERENCE = 0.3

function startsBlock(line: FlowLine, block: FlowLine[]): boolean {
  const sizeDifference = Math.abs(line.typeSize - block[0].typeSize)
  return line.placement !== "adjacent" || sizeDifference > MAX_TYPE_SIZE_DIFFERENCE
}

/** Groups the lines of a recogniser that reports no blocks of its own, in reading order. */
export function groupIntoBlocks(recognizedLines: RecognizedLine[]): RecognizedBlock[] {
  return orderColumns(placeLines(recognizedLines))
    .flatMap((column) => splitBefore(flowLines([column]), startsBlock))
    .map((block) => block.flatMap(({ sources }) => sources))
    .map((lines) => ({ box: mergeBoxes(lines.map(({ box }) => box)), lines }))
}
