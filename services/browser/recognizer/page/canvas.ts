import type { Rotation } from "@/services/contracts/images"

export function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true })
  if (!context) throw new Error(`Could not create a ${width}x${height} canvas context`)
  return context
}

/** Returns a copy of `bitmap` turned clockwise. The caller closes it. */
export function rotateBitmap(bitmap: ImageBitmap, rotation: Rotation): ImageBitmap {
  const { width, height } = bitmap
  const context = rotation % 180 === 0 ? createContext(width, height) : createContext(height, width)
  context.translate(context.canvas.width / 2, context.canvas.height / 2)
  context.rotate((rotation * Math.PI) / 180)
  context.drawImage(bitmap, -width / 2, -height / 2)
  return context.canvas.transferToImageBitmap()
}
