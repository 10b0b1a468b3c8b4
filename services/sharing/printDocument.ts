import type { PageDocument } from "@/kitchen/pages/pageModel"
import { type LoadImageUri, writeDocumentHtml } from "@/kitchen/pages/writeDocumentHtml"
import type { ReportProgress } from "@/kitchen/text/progress"
import { collectText } from "@/kitchen/text/writeChunk"
import type { Services } from "../contracts"
import type { ImageHandle } from "../contracts/images"
import { type OutputFailure, type PrintResult, classifyOutputError } from "../contracts/sharing"

/** A longer document inlines its photos as thumbnails, so that hundreds fit. */
const MAX_FULL_PHOTO_PAGE_COUNT = 25

export async function printDocument(
  { images, printer }: Pick<Services, "images" | "printer">,
  pageDocument: PageDocument,
  reportProgress: ReportProgress,
): Promise<PrintResult | OutputFailure> {
  const usesThumbnails =
    printer.inlinesImages && pageDocument.pageBuilders.length > MAX_FULL_PHOTO_PAGE_COUNT
  const handles: ImageHandle[] = []
  const loadImageUri: LoadImageUri = async ({ kind, imageRef }) => {
    const size = kind === "photo" && usesThumbnails ? "thumbnail" : "full"
    const handle = await images.openImage(imageRef, size)
    if (!handle) return undefined
    handles.push(handle)
    return printer.getPrintableUri(handle.uri)
  }

  try {
    const html = await collectText(
      (write) => writeDocumentHtml(pageDocument, { write, loadImageUri, reportProgress }),
      printer.maxHtmlLength,
    )
    return await printer.printHtml(html)
  } catch (error) {
    return classifyOutputError(error)
  } finally {
    for (const handle of handles) handle.release()
  }
}
