import type { ImageImportResult, ImageStore, Rotation } from "../contracts/images"

/** Stores a rotated copy of a stored image. */
export async function rotateImage(
  images: ImageStore,
  imageRef: string,
  rotation: Rotation,
): Promise<ImageImportResult> {
  const handle = await images.openImage(imageRef, "full")
  if (!handle) return { kind: "unreadable-image" }
  return images.importImage({ uri: handle.uri }, rotation).finally(handle.release)
}
