import { getQuantile } from "@/kitchen/reading/photo/sequences"
import { measureContrasts } from "../measureContrasts"
import type { FloatTensor, GrayImage, LineReading, LineStrip, Span } from "../messages"
import { type Character, decodeCharacters } from "./decodeCharacters"
import { type Numerals, decodeNumerals } from "./decodeNumerals"
import { getMeanCharacterConfidence, mergeReadings } from "./mergeReadings"
import { type Models, runModel } from "./models"

// In line heights. The detector's outline can clip the first and last characters.
const TEXT_PADDING = 0.15
const MIN_MARGIN_NUMERAL_CONFIDENCE = 0.8
const MIN_MARGIN_NUMERAL_CONTRAST = 0.4
const MIN_FIRST_PASS_CONFIDENCE = 0.93
const CONDENSED_TYPE_STRETCH = 1.4

function buildFractionInput({ width, height, pixels }: GrayImage): FloatTensor {
  const mean = pixels.reduce((sum, value) => sum + value, 0) / pixels.length
  const variance = pixels.reduce((sum, value) => sum + (value - mean) ** 2, 0) / pixels.length
  const divisor = Math.sqrt(variance) + 1
  const data = new Float32Array(pixels).map((value) => (value - mean) / divisor)
  return { data, dims: [1, 1, height, width] }
}

/** Crops `image` to `span`, widens it by `stretch` and repeats it in three channels, from -1 to 1. */
function buildRecognitionInput(image: GrayImage, span: Span, stretch: number): FloatTensor {
  const { height, pixels } = image
  const left = Math.round(span.start * height)
  const width = Math.round((span.end - span.start) * height * stretch)
  const channelLength = width * height
  const data = new Float32Array(3 * channelLength)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * image.width + left + Math.floor(x / stretch)
      const weight = (x / stretch) % 1
      data[y * width + x] = (pixels[index] * (1 - weight) + pixels[index + 1] * weight) / 127.5 - 1
    }
  }
  data.copyWithin(channelLength, 0, channelLength).copyWithin(2 * channelLength, 0, channelLength)
  return { data, dims: [1, 3, height, width] }
}

/** The model drops letters from condensed type, so an unsure line is read again, widened. */
async function recognizeCharacters(
  image: GrayImage,
  span: Span,
  models: Models,
): Promise<Character[]> {
  async function recognizeAtStretch(stretch: number): Promise<Character[]> {
    const output = await runModel(models.recognition, buildRecognitionInput(image, span, stretch))
    return decodeCharacters(output, models.alphabet).map((character) => ({
      ...character,
      position: span.start + character.position / stretch,
    }))
  }

  const characters = await recognizeAtStretch(1)
  const confidence = getMeanCharacterConfidence(characters)
  if (confidence >= MIN_FIRST_PASS_CONFIDENCE) return characters
  const stretched = await recognizeAtStretch(CONDENSED_TYPE_STRETCH)
  return getMeanCharacterConfidence(stretched) > confidence ? stretched : characters
}

/** The detector often misses an amount that stands apart, so the span grows to include one. */
function expandSpan({ textSpan, fractionImage }: LineStrip, { fractions, digits }: Numerals): Span {
  const contrasts = measureContrasts(fractionImage)
  const getContrast = ({ start, end }: Span): number =>
    getQuantile(contrasts.slice(start * fractionImage.height, end * fractionImage.height), 0.9)
  const minContrast = MIN_MARGIN_NUMERAL_CONTRAST * getContrast(textSpan)
  const numeralStarts = [...fractions, ...digits]
    .filter(
      (numeral) =>
        numeral.confidence >= MIN_MARGIN_NUMERAL_CONFIDENCE && getContrast(numeral) >= minContrast,
    )
    .map(({ start }) => start)
    .filter((start) => start > 0)
  return {
    start: Math.max(0, Math.min(textSpan.start, ...numeralStarts) - TEXT_PADDING),
    end: textSpan.end + TEXT_PADDING,
  }
}

export async function readLine(strip: LineStrip, models: Models): Promise<LineReading> {
  const fractionInput = buildFractionInput(strip.fractionImage)
  const numerals = decodeNumerals(await runModel(models.fraction, fractionInput))
  const span = expandSpan(strip, numerals)
  const characters = await recognizeCharacters(strip.recognitionImage, span, models)
  const isInSpan = ({ start, end }: Span): boolean => start >= span.start && end <= span.end
  const reading = mergeReadings(characters, {
    fractions: numerals.fractions.filter(isInSpan),
    digits: numerals.digits.filter(isInSpan),
  })
  return { ...reading, span }
}
