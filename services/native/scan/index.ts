import type { ScanServices } from "../../contracts/scan"
import { createNativeRecognizer } from "../recognizer/createNativeRecognizer"

export function createScanServices(): ScanServices {
  return { recognizer: createNativeRecognizer() }
}
