export type ImageSource = "camera" | "library"

export type ImagePickResult =
  { kind: "ok"; uris: string[] } | { kind: "cancelled" } | { kind: "permission-denied" }

export interface ImagePicker {
  pickImages(source: ImageSource, options?: { allowsMultiple: boolean }): Promise<ImagePickResult>
}

export interface Clipboard {
  /** Resolves to false where the platform refuses the write. */
  writeText(text: string): Promise<boolean>
  /** Resolves to "" where the clipboard is empty or the platform refuses the read. */
  readText(): Promise<string>
}
