import { encodeContent } from "@/test/builders/exportFiles"
import type { Page } from "@playwright/test"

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

/** Drops a file on the page. Resolves to whether the browser's own handling was prevented. */
export function dropFile(page: Page, content: string | object, type = ""): Promise<boolean> {
  return page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer()
      dataTransfer.items.add(new File([new Uint8Array(file.bytes)], "recipes", { type: file.type }))
      const event = new DragEvent("drop", { dataTransfer, bubbles: true, cancelable: true })
      return !document.body.dispatchEvent(event)
    },
    { bytes: [...encodeContent(content)], type },
  )
}
