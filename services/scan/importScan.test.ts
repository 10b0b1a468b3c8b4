import { createMemorySource } from "@/kitchen/exchange/archive/byteSource"
import { createMemoryImageStore } from "@/test/fakes/memoryImageStore"
import { expect, test, vi } from "vitest"
import type { PdfReader } from "../contracts/scan"
import type { WriteResult } from "../contracts/storage"
import { MAX_PDF_PAGE_COUNT, importScan } from "./importScan"

function createPdfReader(pageCount: number, damagedPageIndex?: number): PdfReader {
  async function renderPage(pageIndex: number) {
    if (pageIndex === damagedPageIndex) throw new Error("Invalid page dictionary")
    return Uint8Array.of(pageIndex)
  }
  const document = { pageCount, renderPage, close: async () => {} }
  return { openPdf: async () => ({ kind: "ok", document }) }
}

async function importFile(content: string, pdfReader: PdfReader) {
  const source = createMemorySource(new TextEncoder().encode(content))
  const addPage = vi.fn(async (): Promise<WriteResult> => ({ kind: "ok", value: undefined }))
  const outcome = await importScan(
    { images: createMemoryImageStore(), pdfReader },
    { ...source, name: "scan", release() {} },
    addPage,
  )
  return [outcome, addPage.mock.calls.length]
}

test.each([
  ["a PDF", "%PDF-1.7", createPdfReader(3), ["ok", 3]],
  ["a PDF with a damaged page", "%PDF-1.7", createPdfReader(3, 1), ["damaged-pdf", 2]],
  ["an overlong PDF", "%PDF-1.7", createPdfReader(MAX_PDF_PAGE_COUNT + 1), ["too-large", 0]],
  ["a picture", "JFIF", createPdfReader(3), ["ok", 1]],
  ["an empty file", "", createPdfReader(3), ["unreadable-image", 0]],
])("reports the outcome and adds the pages of %s", async (_, content, pdfReader, expected) => {
  expect(await importFile(content, pdfReader)).toEqual(expected)
})
