import type {
  Frame,
  TextElement,
  TextLine,
  TextRecognitionResult,
} from "@react-native-ml-kit/text-recognition"
import { getBoundingBox, getBoxCorners, mergeBoxes } from "@/kitchen/reading/photo/geometry"
import type {
  Corners,
  RecognizedBlock,
  RecognizedLine,
} from "@/kitchen/reading/photo/recognizedPage"

// In word heights. ML Kit can join the lines of adjacent columns into one.
const MIN_COLUMN_GAP = 1.2

interface Word {
  text: string
  corners: Corners
}

function getFrameCorners({ left, top, width, height }: Frame): Corners {
  return getBoxCorners({ x: left, y: top, width, height })
}

function convertElement({ text, cornerPoints, frame }: TextElement): Word | undefined {
  const corners = cornerPoints?.length === 4 ? cornerPoints : frame && getFrameCorners(frame)
  return corners && { text, corners }
}

/** Where ML Kit omits the position of a word, the whole line is returned as one word. */
function listWords(line: TextLine): Word[] {
  const words = line.elements.map(convertElement)
  const hasAllPositions = words.length > 0 && words.every(Boolean)
  return (hasAllPositions ? words : [convertElement(line)]).filter((word) => word !== undefined)
}

function isColumnGap(previous: Word, next: Word): boolean {
  const height = Math.max(...[previous, next].map(({ corners }) => corners[3].y - corners[0].y))
  return next.corners[0].x - previous.corners[1].x > MIN_COLUMN_GAP * height
}

function convertLine(line: TextLine): RecognizedLine[] {
  const runs: Word[][] = []
  listWords(line).forEach((word, index, words) => {
    if (index === 0 || isColumnGap(words[index - 1], word)) runs.push([word])
    else runs[runs.length - 1].push(word)
  })
  return runs.map((words) => {
    const first = words[0].corners
    const last = words[words.length - 1].corners
    const corners: Corners = [first[0], last[1], last[2], first[3]]
    return { text: words.map((word) => word.text).join(" "), box: getBoundingBox(corners), corners }
  })
}

export function convertBlocks(result: TextRecognitionResult): RecognizedBlock[] {
  return result.blocks
    .map((block) => block.lines.flatMap(convertLine))
    .filter((lines) => lines.length > 0)
    .map((lines) => ({ box: mergeBoxes(lines.map((line) => line.box)), lines }))
}

/** ML Kit also reads turned text. The text is upright where its lines run from left to right. */
export function isUpright(result: TextRecognitionResult): boolean {
  let rightwardLength = 0
  let verticalLength = 0
  for (const words of result.blocks.flatMap((block) => block.lines.map(listWords))) {
    if (words.length === 0) continue
    const start = words[0].corners[0]
    const end = words[words.length - 1].corners[1]
    rightwardLength += end.x - start.x
    verticalLength += Math.abs(end.y - start.y)
  }
  return rightwardLength >= verticalLength
}
