import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import type { Rotation } from "./images"

/** A stored image: the `uri` of its full-size `ImageHandle`, and its size in pixels. */
export interface RecognizerInput {
  uri: string
  width: number
  height: number
}

export type RecognitionResult =
  /** `page` describes the image after it is turned clockwise by `rotation`. It may have no blocks. */
  | { kind: "ok"; page: RecognizedPage; rotation: Rotation }
  /** The recogniser could not be loaded, as on a browser's first scan while offline. */
  | { kind: "unavailable" }
  | { kind: "failed" }

/** On-device text recognition. */
export interface TextRecognizer {
  /** Never rejects. Concurrent calls are processed in call order. */
  recognizeImage(image: RecognizerInput): Promise<RecognitionResult>
}
