import type { Page } from "@playwright/test"
import { writeFile } from "node:fs/promises"
import path from "node:path"

const ASSETS_DIRECTORY = path.join(__dirname, "../../assets")
const WEBP_QUALITY = 0.55

export interface ImageDefinition {
  /** Relative to assets/. The extension selects the format. */
  filePath: string
  /** SVG elements on a canvas of 200 by 200 units. */
  markup: string
  /** Width and height in pixels. */
  size: number
  /** The fraction of the image's width that the canvas occupies. */
  scale: number
  background?: string
}

function buildSvgDocument({ markup, size, scale, background = "none" }: ImageDefinition): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 200 200" stroke-linecap="round" stroke-linejoin="round">
    <rect width="200" height="200" fill="${background}"/>
    <g transform="translate(100 100) scale(${scale}) translate(-100 -100)">${markup}</g>
  </svg>`
}

export async function writeImage(page: Page, definition: ImageDefinition): Promise<void> {
  const dataUrl = await page.evaluate(
    async ({ svg, mimeType, quality }) => {
      const image = new Image()
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`
      await image.decode()
      const canvas = document.createElement("canvas")
      canvas.width = image.width
      canvas.height = image.height
      canvas.getContext("2d")?.drawImage(image, 0, 0)
      return canvas.toDataURL(mimeType, quality)
    },
    {
      svg: buildSvgDocument(definition),
      mimeType: `image/${path.extname(definition.filePath).slice(1)}`,
      quality: WEBP_QUALITY,
    },
  )
  await writeFile(path.join(ASSETS_DIRECTORY, definition.filePath), dataUrl.split(",")[1], "base64")
}
