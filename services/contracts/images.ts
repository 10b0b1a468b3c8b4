import type { Unsubscribe, WriteFailure } from "./storage"

export const MAX_IMAGE_DIMENSION = 1600
export const THUMBNAIL_DIMENSION = 400
export const JPEG_QUALITY = 0.85

/** A local URI (file:, content:, blob: or data:) or encoded bytes in a format the platform decodes. */
export type ImageInput = { uri: string } | { bytes: Uint8Array }
export type ImageSize = "full" | "thumbnail"
export type Rotation = 0 | 90 | 180 | 270

export interface StoredImage {
  imageRef: string
  width: number
  height: number
}

export type ImageImportResult =
  ({ kind: "ok" } & StoredImage) | { kind: "unreadable-image" } | WriteFailure

/** A displayable URI. Call `release` when it is no longer displayed. */
export interface ImageHandle {
  uri: string
  release(): void
}

/** Content-addressed JPEG files. An image ref is `${hashContent(bytes)}.jpg`. */
export interface ImageStore {
  /** Re-encodes the image upright, rotated clockwise, downscaled and without metadata; stores it. */
  importImage(input: ImageInput, rotation?: Rotation): Promise<ImageImportResult>
  /** Stores, unchanged, bytes that `readImageBytes` returned on some device. Rejects on failure. */
  writeImageBytes(imageRef: string, bytes: Uint8Array): Promise<void>
  readImageBytes(imageRef: string): Promise<Uint8Array | undefined>
  /** Resolves to undefined where the image is not on this device. Thumbnails are made on demand. */
  openImage(imageRef: string, size: ImageSize): Promise<ImageHandle | undefined>
  listImageRefs(): Promise<string[]>
  deleteImage(imageRef: string): Promise<void>
  /** Reports each image that `writeImageBytes` has stored. */
  subscribeToWrites(listener: (imageRef: string) => void): Unsubscribe
}

/** Scales `size` down, never up, so that its longer side is at most `maxDimension`. */
export function fitDimensions(
  size: { width: number; height: number },
  maxDimension: number,
): { width: number; height: number } {
  const scale = Math.min(1, maxDimension / Math.max(size.width, size.height))
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  }
}
