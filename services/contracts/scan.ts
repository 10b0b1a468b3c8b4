import type { TextRecognizer } from "./recognizer"
import type { Unsubscribe } from "./storage"
import type { OpenedFile } from "./transfer"

export interface PdfDocument {
  pageCount: number
  /** Resolves to an encoded image. Rejects where the page is damaged. */
  renderPage(pageIndex: number): Promise<Uint8Array>
  close(): Promise<void>
}

export type PdfOpenResult =
  { kind: "ok"; document: PdfDocument } | { kind: "encrypted-pdf" } | { kind: "damaged-pdf" }

export interface PdfReader {
  openPdf(bytes: Uint8Array): Promise<PdfOpenResult>
}

export interface ScanServices {
  recognizer: TextRecognizer
  /** Browsers only. */
  pdfReader?: PdfReader
  /** Browsers only. Reports the images and PDFs that are dropped on or pasted into the window. */
  subscribeToDroppedScans?(listener: (files: OpenedFile[]) => void): Unsubscribe
}
