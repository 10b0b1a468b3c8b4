import type { ByteSource } from "@/kitchen/exchange/archive/byteSource"

export interface OpenedFile extends ByteSource {
  /** For display only: a file's format is judged by its contents. */
  name: string
  /** Deletes the app's temporary copy, if there is one. Call it after the last read. */
  release(): void
}

export type FilePickResult =
  { kind: "ok"; files: OpenedFile[] } | { kind: "cancelled" } | { kind: "unreadable" }

export interface FilePicker {
  /** An "ok" result has at least one file, and exactly one without `allowsMultiple`. */
  pickFiles(options?: { allowsMultiple: boolean }): Promise<FilePickResult>
}

export interface TransferServices {
  filePicker: FilePicker
}
