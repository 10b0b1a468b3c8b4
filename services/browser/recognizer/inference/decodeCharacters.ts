import type { FloatTensor } from "../messages"

const FRAMES_PER_LINE_HEIGHT = 6
// The model was trained mostly on Chinese and under-predicts spaces.
const MIN_SPACE_PROBABILITY = 0.05
const LATIN_PATTERN = /^(?:[!-~°×–—‘’“”®£]|\p{Script=Latin})+$/u
const BLANK_INDEX = 0

/** The recognition model's Latin output classes. */
export type Alphabet = { classIndex: number; text: string }[]

export interface Character {
  text: string
  /** In line heights from the strip's left edge. */
  position: number
  confidence: number
}

/** The model's classes are the CTC blank, then each line of `dictionary`, then the space. */
export function parseAlphabet(dictionary: string): Alphabet {
  return dictionary
    .split(/\r?\n/)
    .map((entry, index) => ({
      classIndex: index + 1,
      // Full-width punctuation and "℃" become their ASCII forms.
      text: entry.replace(/[！-～℃]/, (character) => character.normalize("NFKC")),
    }))
    .filter(({ text }) => LATIN_PATTERN.test(text))
}

/** Greedy CTC decoding of the recognition model's `output`. */
export function decodeCharacters(output: FloatTensor, alphabet: Alphabet): Character[] {
  const [, frameCount, classCount] = output.dims
  const characters: Character[] = []
  let previousText = ""
  for (let frame = 0; frame < frameCount; frame++) {
    const probabilities = output.data.subarray(frame * classCount, (frame + 1) * classCount)
    const position = (frame + 0.5) / FRAMES_PER_LINE_HEIGHT
    let best: Character = { text: "", position, confidence: probabilities[BLANK_INDEX] }
    for (const { classIndex, text } of alphabet) {
      const confidence = probabilities[classIndex]
      if (confidence > best.confidence) best = { text, position, confidence }
    }
    const spaceProbability = probabilities[classCount - 1]
    if (spaceProbability > (best.text ? best.confidence : MIN_SPACE_PROBABILITY)) {
      best = { text: " ", position, confidence: spaceProbability }
    }

    const last = characters[characters.length - 1]
    if (best.text && best.text !== previousText) characters.push(best)
    else if (best.text) last.confidence = Math.max(last.confidence, best.confidence)
    previousText = best.text
  }
  return characters
}
