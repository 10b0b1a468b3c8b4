import type { ScanServices } from "../../contracts/scan"
import { createBrowserRecognizer } from "../recognizer/createBrowserRecognizer"
import { subscribeToDroppedScans } from "./droppedScans"
import { pdfReader } from "./pdfReader"

export function createScanServices(): ScanServices {
  return { recognizer: createBrowserRecognizer(), pdfReader, subscribeToDroppedScans }
}
