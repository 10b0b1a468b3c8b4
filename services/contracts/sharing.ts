import { CancelledError } from "@/kitchen/text/progress"
import { OutputLimitError, type WriteChunk } from "@/kitchen/text/writeChunk"
import { type WriteFailure, classifyWriteError } from "./storage"

export type OutputFailure = { kind: "cancelled" } | { kind: "too-large" } | WriteFailure

export function classifyOutputError(error: unknown): OutputFailure {
  if (error instanceof CancelledError) return { kind: "cancelled" }
  return error instanceof OutputLimitError ? { kind: "too-large" } : classifyWriteError(error)
}

/** Only iOS reports that the print dialog was cancelled. */
export type PrintResult = { kind: "ok" } | { kind: "cancelled" } | { kind: "failed" }

export interface Printer {
  /** The longest `html`, in characters, that the platform can be trusted to render. */
  maxHtmlLength: number
  /** True where images count towards `maxHtmlLength`. */
  inlinesImages: boolean
  /** Converts a URI of the image store to one that a printed document can load. */
  getPrintableUri(imageUri: string): Promise<string>
  /** Opens the system print dialog for a complete HTML document. */
  printHtml(html: string): Promise<PrintResult>
}

export type TextShareResult =
  { kind: "shared" } | { kind: "copied" } | { kind: "cancelled" } | { kind: "failed" }

export type FileShareResult =
  | { kind: "shared" }
  /** A phone's share sheet has closed. It does not report whether the file was sent. */
  | { kind: "sheet-closed" }
  | { kind: "downloaded"; fileName: string }
  /** The browser's user activation expired while the file was written. Call `retry` from a tap. */
  | { kind: "needs-gesture"; retry(): Promise<FileShareResult> }
  | OutputFailure

/** Give `imageRef` where `chunk` is exactly that stored image, so that it need not be copied. */
export type WriteFileChunk = (chunk: string | Uint8Array, imageRef?: string) => Promise<void>

export interface OutgoingFile {
  /** A result of `buildFileName`. */
  name: string
  mimeType: string
  writeContent(write: WriteFileChunk): Promise<void>
}

export interface OutgoingDocument {
  /** Any text. The file is named after it. */
  title: string
  writeHtml(write: WriteChunk): Promise<void>
}

export interface Sharing {
  /** The type of file that `shareDocument` produces. */
  documentFormat: "pdf" | "html"
  /** Copies `text` to the clipboard where a browser cannot share it. Call it directly from a tap. */
  shareText(text: string): Promise<TextShareResult>
  /** Downloads the file where a browser cannot share it. */
  shareFile(file: OutgoingFile): Promise<FileShareResult>
  /** Downloads the file in a browser. A phone opens its share sheet, which offers Files and Drive. */
  saveFile(file: OutgoingFile): Promise<FileShareResult>
  shareDocument(document: OutgoingDocument): Promise<FileShareResult>
}

export interface SharingServices {
  printer: Printer
  sharing: Sharing
  /** The result of `hashContent`, from the platform's SHA-256, which is much faster on images. */
  hashBytes(bytes: Uint8Array): Promise<string>
}
