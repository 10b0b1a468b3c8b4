import type { Locator, Page } from "@playwright/test"
import { getButton } from "./actions"

/** Stores a distinct JPEG for each label in the open app's image store, and returns the refs. */
export function storeImages(page: Page, labels: string[], markCount = 0): Promise<string[]> {
  return page.evaluate(
    async (options) => {
      const request = indexedDB.open("butterdish-images")
      await new Promise((resolve) => request.addEventListener("success", resolve))
      const canvas = new OffscreenCanvas(1200, 1600)
      const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D
      context.fillStyle = "wheat"
      context.fillRect(0, 0, 1200, 1600)
      // The marks give the file the size of a real photo.
      for (let index = 0; index < options.markCount; index++) {
        context.fillStyle = `hsl(${index * 47} 60% 50%)`
        context.fillRect((index * 613) % 1193, (index * 389) % 1597, 9, 9)
      }
      const baseImage = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 })

      const imageRefs: string[] = []
      for (const label of options.labels) {
        // Decoders ignore what follows the end of a JPEG.
        const blob = new Blob([baseImage, label], { type: "image/jpeg" })
        const digest = await crypto.subtle.digest("SHA-256", await blob.arrayBuffer())
        const digits = [...new Uint8Array(digest, 0, 16)].map((byte) =>
          byte.toString(16).padStart(2, "0"),
        )
        const imageRef = `${digits.join("")}.jpg`
        const transaction = request.result.transaction("full", "readwrite")
        transaction.objectStore("full").put(blob, imageRef)
        await new Promise((resolve) => transaction.addEventListener("complete", resolve))
        imageRefs.push(imageRef)
      }
      request.result.close()
      return imageRefs
    },
    { labels, markCount },
  )
}

/** Clicks `button`, and returns the download that it starts. */
export async function downloadFrom(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent("download", { timeout: 120_000 }),
    button.click(),
  ])
  return { name: download.suggestedFilename(), path: await download.path() }
}

/** Clicks `button`, and answers the file picker that it opens. */
export async function pickFileFrom(button: Locator, filePath: string) {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()])
  await chooser.setFiles(filePath)
}

/** Presses Print, and returns the HTML of the frame on which the app calls `print`. */
export async function capturePrintedHtml(page: Page): Promise<string> {
  const capture = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      document.addEventListener(
        "load",
        ({ target }) => {
          if (!(target instanceof HTMLIFrameElement) || !target.contentWindow) return
          target.contentWindow.print = resolve.bind(undefined, target.srcdoc)
        },
        { capture: true },
      )
    }),
  }))
  await getButton(page, /^Print( \d+ recipes?)?$/).click()
  return capture.evaluate(({ html }) => html)
}
