import type { ByteSource, TemporaryFile } from "@/kitchen/exchange/archive/byteSource"
import type { Unsubscribe } from "./storage"

export interface Releasable {
  /** Deletes the app's temporary copy, if there is one. Call it after the last read. */
  release(): void
}

export interface OpenedFile extends ByteSource, Releasable {
  /** For display only: a file's format is judged by its contents. */
  name: string
}

export type FileOpenResult = { kind: "ok"; files: OpenedFile[] } | { kind: "unreadable" }
export type FilePickResult = FileOpenResult | { kind: "cancelled" }
export type IncomingFileResult = FileOpenResult | { kind: "too-large" }

export interface FilePicker {
  /** An "ok" result has at least one file, and exactly one without `allowsMultiple`. */
  pickFiles(options?: { allowsMultiple: boolean }): Promise<FilePickResult>
}

export interface IncomingFiles {
  /** Reports files that are opened with the app, at its launch or later, or dropped on its window. */
  subscribeToFiles(listener: (result: IncomingFileResult) => void): Unsubscribe
}

export interface TemporaryFiles {
  createFile(): TemporaryFile & Releasable
}

export interface TransferServices {
  filePicker: FilePicker
  incomingFiles: IncomingFiles
  temporaryFiles: TemporaryFiles
}
