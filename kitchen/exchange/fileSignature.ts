import { hasZipSignature } from "./archive/zipDirectory"

export const SIGNATURE_SIZE = 32

/** JPEG, PNG, GIF, WebP, TIFF, and HEIC or AVIF. */
const IMAGE_PATTERN =
  /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|II\*\0|MM\0\*|[^]{4}ftyp(?:hei|mif|avi))/

/** `prefix` is the first `SIGNATURE_SIZE` bytes of a file. */
export function classifyFile(prefix: Uint8Array): "zip" | "image" | "pdf" | "document" {
  if (hasZipSignature(prefix)) return "zip"
  const signature = String.fromCharCode(...prefix)
  if (signature.startsWith("%PDF-")) return "pdf"
  return IMAGE_PATTERN.test(signature) ? "image" : "document"
}
