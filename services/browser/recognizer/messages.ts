export interface PageRequest {
  uri: string
  workerCount: number
}

export interface FloatTensor {
  data: Float32Array
  dims: readonly number[]
}

export interface GrayImage {
  width: number
  height: number
  pixels: Uint8Array
}

/** A range of a `LineStrip`, in line heights from the strip's edge. */
export interface Span {
  start: number
  end: number
}

export const RECOGNITION_STRIP_HEIGHT = 48
export const FRACTION_STRIP_HEIGHT = 32

/** One straightened line with a margin at each end, at the input height of each model. */
export interface LineStrip {
  recognitionImage: GrayImage
  fractionImage: GrayImage
  /** The part that the detector marked as text. */
  textSpan: Span
}

export interface LineReading {
  text: string
  confidence: number
  hasDoubtfulNumber: boolean
  /** Starts before the strip's `textSpan` where an amount was found in the margin. */
  span: Span
}

/** The operations of an inference worker. */
export interface InferenceApi {
  loadModels(input: undefined): Promise<void>
  /** Resolves to the probability of text at each pixel of a normalised RGB image. */
  detectText(image: FloatTensor): Promise<Float32Array>
  readLine(strip: LineStrip): Promise<LineReading>
}

export interface InferenceRequest {
  method: keyof InferenceApi
  input: unknown
}
