import { type RecognizedPage, listPageLines } from "@/kitchen/reading/photo/recognizedPage"
import { type ScanMode, getBatchKey, getRecognitionKey } from "@/services/scan/storedBatch"
import { createTestScan } from "@/test/builders/scanBatch"
import type { Page } from "@playwright/test"
import { getButton, openApp, writeStorageEntries } from "./actions"

/** The real recogniser loads its models first, which is slow on a busy machine. */
export const RECOGNITION_WAIT = { timeout: 150_000 }

interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

/** Draws each line of `card` in its box, and returns the JPEG. */
export async function renderCard(page: Page, card: RecognizedPage, scale = 1): Promise<TestFile> {
  const dataUrl = await page.evaluate(
    ({ width, height, lines, scale }) => {
      const canvas = document.createElement("canvas")
      canvas.width = width * scale
      canvas.height = height * scale
      const context = canvas.getContext("2d")!
      context.scale(scale, scale)
      context.fillStyle = "#fdf8ec"
      context.fillRect(0, 0, width, height)
      context.fillStyle = "#222222"
      context.textBaseline = "top"
      for (const { text, box } of lines) {
        context.font = `${box.height}px Arial, sans-serif`
        context.fillText(text, box.x, box.y, box.width)
      }
      return canvas.toDataURL("image/jpeg", 0.9)
    },
    { width: card.width, height: card.height, lines: listPageLines(card), scale },
  )
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64")
  return { name: "card.jpg", mimeType: "image/jpeg", buffer }
}

/** Prints one card to a page, as a scanner does. */
export async function renderPdf(page: Page, cards: RecognizedPage[]): Promise<TestFile> {
  const images = await Promise.all(cards.map((card) => renderCard(page, card)))
  const tags = images.map(
    ({ buffer }) =>
      `<img style="display: block" src="data:image/jpeg;base64,${buffer.toString("base64")}">`,
  )
  const printPage = await page.context().newPage()
  await printPage.setContent(tags.join(""))
  const buffer = await printPage.pdf({ width: "760px", height: "500px" })
  await printPage.close()
  return { name: "scan.pdf", mimeType: "application/pdf", buffer }
}

export async function chooseFiles(page: Page, buttonName: string, files: TestFile[] | string[]) {
  const fileChooser = page.waitForEvent("filechooser")
  await getButton(page, buttonName).click()
  await (await fileChooser).setFiles(files)
}

export async function sendFileEvent(page: Page, type: "drop" | "paste", file: TestFile) {
  await page.evaluate(
    ({ type, name, mimeType, bytes }) => {
      const transfer = new DataTransfer()
      transfer.items.add(new File([Uint8Array.from(bytes)], name, { type: mimeType }))
      const options = { bubbles: true, cancelable: true }
      document.body.dispatchEvent(
        type === "drop"
          ? new DragEvent(type, { ...options, dataTransfer: transfer })
          : new ClipboardEvent(type, { ...options, clipboardData: transfer }),
      )
    },
    { type, name: file.name, mimeType: file.mimeType, bytes: [...file.buffer] },
  )
}

async function writeImage(page: Page, imageRef: string, { buffer, mimeType }: TestFile) {
  await page.evaluate(
    async ({ imageRef, base64, type }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
      const request = indexedDB.open("butterdish-images")
      await new Promise((resolve) => request.addEventListener("success", resolve))
      const transaction = request.result.transaction("full", "readwrite")
      transaction.objectStore("full").put(new Blob([bytes], { type }), imageRef)
      await new Promise((resolve) => transaction.addEventListener("complete", resolve))
      request.result.close()
    },
    { imageRef, base64: buffer.toString("base64"), type: mimeType },
  )
}

/** Stores a scan whose `cards` are already recognised. The app reads it at its next start. */
export async function seedScan(page: Page, mode: ScanMode, cards: RecognizedPage[]) {
  const { batch, recognitions } = createTestScan(cards)
  const values = new Map<string, unknown>([[getBatchKey(mode), batch]])
  await openApp(page)
  for (const { id, imageRef } of batch.pages) {
    const card = recognitions.get(id)!
    values.set(getRecognitionKey(mode, id), card)
    await writeImage(page, imageRef, await renderCard(page, card))
  }
  await writeStorageEntries(
    page,
    [...values].map(([key, value]) => [key, JSON.stringify({ format: 1, value })]),
  )
}
