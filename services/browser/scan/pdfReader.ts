import type * as PdfJs from "pdfjs-dist"
import { MAX_IMAGE_DIMENSION } from "../../contracts/images"
import type { PdfReader } from "../../contracts/scan"

// The image store encodes the page again at its own quality.
const INTERMEDIATE_JPEG_QUALITY = 0.95

/** scripts/build/pdfAssets.ts writes these files. */
function getAssetUrl(name: string): string {
  return new URL(`vendor/pdf/${name}`, document.baseURI).href
}

async function loadPdfJs(): Promise<typeof PdfJs> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ getAssetUrl("pdf.js"))
  pdfJs.GlobalWorkerOptions.workerSrc = getAssetUrl("pdf.worker.js")
  return pdfJs
}

async function renderPage(pdf: PdfJs.PDFDocumentProxy, pageIndex: number): Promise<Uint8Array> {
  const page = await pdf.getPage(pageIndex + 1)
  const { width, height } = page.getViewport({ scale: 1 })
  const viewport = page.getViewport({ scale: MAX_IMAGE_DIMENSION / Math.max(width, height) })
  const canvas = new OffscreenCanvas(Math.round(viewport.width), Math.round(viewport.height))
  const canvasContext = canvas.getContext("2d") as unknown as CanvasRenderingContext2D
  // The "display" intent waits for animation frames, which stop in a background tab.
  await page.render({ canvasContext, viewport, intent: "print" }).promise
  page.cleanup()
  const blob = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: INTERMEDIATE_JPEG_QUALITY,
  })
  return new Uint8Array(await blob.arrayBuffer())
}

export const pdfReader: PdfReader = {
  async openPdf(bytes) {
    const task = (await loadPdfJs()).getDocument({ data: bytes, isEvalSupported: false })
    try {
      const pdf = await task.promise
      const document = {
        pageCount: pdf.numPages,
        renderPage: (pageIndex: number) => renderPage(pdf, pageIndex),
        close: () => task.destroy(),
      }
      return { kind: "ok", document }
    } catch (error) {
      await task.destroy()
      const needsPassword = error instanceof Error && error.name === "PasswordException"
      return { kind: needsPassword ? "encrypted-pdf" : "damaged-pdf" }
    }
  },
}
