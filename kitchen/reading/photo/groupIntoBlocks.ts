import type { RecognizedBlock, RecognizedLine } from "./recognizedPage"

export function groupIntoBlocks(lines: RecognizedLine[]): RecognizedBlock[] {
  return lines.map((line) => ({ box: line.box, lines: [line] })).sort((a, b) => a.box.y - b.box.y)
}
