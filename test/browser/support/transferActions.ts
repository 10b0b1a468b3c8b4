import { encodeContent } from "@/test/builders/exportFiles"
import type { Page } from "@playwright/test"
import { sendFileEvent } from "./scanActions"

/** Renders a square JPEG as base64. The marks give it the file size of a photo. */
export function renderPhoto(page: Page, size: number): Promise<string> {
  return page.evaluate((side) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: side, height: side })
    const context = canvas.getContext("2d") as CanvasRenderingContext2D
    for (let index = 0; index < (side * side) / 100; index++) {
      context.fillStyle = `hsl(${index * 47} 60% 50%)`
      context.fillRect((index * 61.3) % side, (index * 38.93) % side, 13, 13)
    }
    return canvas.toDataURL("image/jpeg", 0.8).split(",")[1]
  }, size)
}

export function dropFile(page: Page, content: string | object, mimeType = "") {
  const buffer = Buffer.from(encodeContent(content))
  return sendFileEvent(page, "drop", { name: "recipes", mimeType, buffer })
}
