import { JPEG_QUALITY, type Rotation, fitDimensions } from "../../contracts/images"

export interface EncodedJpeg {
  blob: Blob
  width: number
  height: number
}

/** Decoding applies the EXIF orientation, and drawing to a canvas drops all metadata. */
export async function encodeJpeg(
  source: Blob,
  maxDimension: number,
  rotation: Rotation = 0,
): Promise<EncodedJpeg> {
  const bitmap = await createImageBitmap(source)
  const scaled = fitDimensions(bitmap, maxDimension)
  const [width, height] =
    rotation % 180 === 0 ? [scaled.width, scaled.height] : [scaled.height, scaled.width]
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true })
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`)

  context.fillStyle = "white"
  context.fillRect(0, 0, width, height)
  context.translate(width / 2, height / 2)
  context.rotate((rotation * Math.PI) / 180)
  context.imageSmoothingQuality = "high"
  context.drawImage(bitmap, -scaled.width / 2, -scaled.height / 2, scaled.width, scaled.height)
  bitmap.close()
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
  // Frees the pixels now. In a worker, garbage collection comes only after many images.
  canvas.width = 0
  return { blob, width, height }
}
