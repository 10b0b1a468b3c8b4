import type { FloatTensor, GrayImage, LineReading, LineStrip, Span } from "../messages"
import { decodeCharacters } from "./decodeCharacters"
import { type Numerals, decodeNumerals } from "./decodeNumerals"
import { mergeReadings } from "./mergeReadings"
import { type Models, runModel } from "./models"

// In line heights. The detector's outline can clip the first and last characters.
const TEXT_PADDING = 0.15
const MIN_MARGIN_NUMERAL_CONFIDENCE = 0.6

function buildFractionInput({ width, height, pixels }: GrayImage): FloatTensor {
  const mean = pixels.reduce((sum, value) => sum + value, 0) / pixels.length
  const variance = pixels.reduce((sum, value) => sum + (value - mean) ** 2, 0) / pixels.length
  const divisor = Math.sqrt(variance) + 1
  const data = new Float32Array(pixels).map((value) => (value - mean) / divisor)
  return { data, dims: [1, 1, height, width] }
}

/** Crops `image` to `span` and repeats it in three channels, scaled from -1 to 1. */
function buildRecognitionInput(image: GrayImage, span: Span): FloatTensor {
  const { height, pixels } = image
  const left = Math.round(span.start * height)
  const width = Math.round(span.end * height) - left
  const channelLength = width * height
  const data = new Float32Array(3 * channelLength)
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      data[y * width + x] = pixels[y * image.width + left + x] / 127.5 - 1
  }
  data.copyWithin(channelLength, 0, channelLength).copyWithin(2 * channelLength, 0, channelLength)
  return { data, dims: [1, 3, height, width] }
}

/** The detector often misses an amount that stands apart, so the span grows to include one. */
function expandSpan(textSpan: Span, { fractions, digits }: Numerals): Span {
  const numeralStarts = [...fractions, ...digits]
    .filter(({ start, confidence }) => start > 0 && confidence >= MIN_MARGIN_NUMERAL_CONFIDENCE)
    .map(({ start }) => start)
  return {
    start: Math.max(0, Math.min(textSpan.start, ...numeralStarts) - TEXT_PADDING),
    end: textSpan.end + TEXT_PADDING,
  }
}

export async function readLine(strip: LineStrip, models: Models): Promise<LineReading> {
  const fractionInput = buildFractionInput(strip.fractionImage)
  const numerals = decodeNumerals(await runModel(models.fraction, fractionInput))
  const span = expandSpan(strip.textSpan, numerals)
  const recognitionInput = buildRecognitionInput(strip.recognitionImage, span)
  const output = await runModel(models.recognition, recognitionInput)
  const characters = decodeCharacters(output, models.alphabet, span.start)
  return { ...mergeReadings(characters, numerals, span), span }
}
