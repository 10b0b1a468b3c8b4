import type { ScanImage } from "@/kitchen/scan/scanBatch"
import type { Services } from "../contracts"
import type { ImageImportResult, ImageInput } from "../contracts/images"
import type { PdfDocument, PdfOpenResult } from "../contracts/scan"
import type { WriteResult } from "../contracts/storage"
import type { OpenedFile } from "../contracts/transfer"

export const MAX_PDF_PAGE_COUNT = 300
export const MAX_SCAN_FILE_MEGABYTES = 250

// The PDF specification lets the header start anywhere in the first 1,024 bytes.
const PDF_HEADER_RANGE = 1024

/** A picture's local URI, or a file that holds a picture or a PDF. */
export type ScanSource = { uri: string } | OpenedFile

export type ImportOutcome = ImageImportResult["kind"] | PdfOpenResult["kind"] | "too-large"

type AddImage = (input: ImageInput) => Promise<ImportOutcome>

function isPdf(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_RANGE)).includes("%PDF-")
}

/** A damaged page does not stop the pages after it. */
async function addPdfPages(document: PdfDocument, addImage: AddImage): Promise<ImportOutcome> {
  if (document.pageCount > MAX_PDF_PAGE_COUNT) return "too-large"
  let hasDamagedPage = false
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    const bytes = await document.renderPage(pageIndex).catch(() => undefined)
    hasDamagedPage ||= !bytes
    const outcome = bytes ? await addImage({ bytes }) : "ok"
    if (outcome !== "ok") return outcome
  }
  return hasDamagedPage ? "damaged-pdf" : "ok"
}

/** Stores the pages of `source` one at a time, so that memory holds one decoded page at most. */
export async function importScan(
  { images, pdfReader }: Pick<Services, "images" | "pdfReader">,
  source: ScanSource,
  addPage: (image: ScanImage) => Promise<WriteResult>,
): Promise<ImportOutcome> {
  const addImage: AddImage = async (input) => {
    const result = await images.importImage(input)
    if (result.kind !== "ok") return result.kind
    const { imageRef, width, height } = result
    return (await addPage({ imageRef, width, height })).kind
  }

  if ("uri" in source) return addImage({ uri: source.uri })
  if (source.size > MAX_SCAN_FILE_MEGABYTES * 1e6) return "too-large"
  const bytes = await source.readRange(0, source.size).catch(() => undefined)
  source.release()
  if (!bytes) return "unreadable-image"
  if (!pdfReader || !isPdf(bytes)) return addImage({ bytes })
  const opened = await pdfReader.openPdf(bytes)
  if (opened.kind !== "ok") return opened.kind
  return addPdfPages(opened.document, addImage).finally(opened.document.close)
}
