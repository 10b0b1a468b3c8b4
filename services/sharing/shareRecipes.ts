import { MAX_DOCUMENT_SIZE } from "@/kitchen/exchange/archive/limits"
import { BUNDLE_EXTENSION, BUNDLE_MIME_TYPE } from "@/kitchen/exchange/bundle/bundleFormat"
import { type ShareSelection, writeBundle } from "@/kitchen/exchange/bundle/writeBundle"
import { formatJpegDataUri } from "@/kitchen/pages/html"
import type { PageDocument } from "@/kitchen/pages/pageModel"
import { renderPageText } from "@/kitchen/pages/renderPageText"
import { type LoadImageUri, writeDocumentHtml } from "@/kitchen/pages/writeDocumentHtml"
import { buildFileName } from "@/kitchen/text/buildFileName"
import { encodeBase64 } from "@/kitchen/text/encodeBase64"
import type { ReportProgress } from "@/kitchen/text/progress"
import { limitOutput } from "@/kitchen/text/writeChunk"
import type { Services } from "../contracts"
import type { ImageStore } from "../contracts/images"
import type { FileShareResult } from "../contracts/sharing"
import { buildRecipeDocument, formatSelectionTitle } from "./buildDocuments"

/** Android passes shared text through a 1 MB buffer, as UTF-16 and in two copies. */
const MAX_MESSAGE_LENGTH = 110_000

type ShareServices = Pick<Services, "images" | "sharing" | "system">

async function readImageBase64(images: ImageStore, imageRef: string): Promise<string | undefined> {
  const bytes = await images.readImageBytes(imageRef)
  return bytes && encodeBase64(bytes)
}

function buildSharedDocument(selection: ShareSelection): PageDocument {
  return buildRecipeDocument(selection.recipes, {
    includesPhoto: true,
    includesScans: () => selection.includesPages,
    includesNotes: selection.includesNotes,
  })
}

/** Returns undefined where the text would be too long for a message. */
export function buildMessageText(selection: ShareSelection): string | undefined {
  let text = ""
  for (const buildPage of buildSharedDocument(selection).pageBuilders) {
    text += `${renderPageText(buildPage())}\n\n\n`
    if (text.length > MAX_MESSAGE_LENGTH) return undefined
  }
  return text.trimEnd()
}

export function shareReadablePages(
  { images, sharing }: ShareServices,
  selection: ShareSelection,
  reportProgress: ReportProgress,
): Promise<FileShareResult> {
  const pageDocument = buildSharedDocument(selection)
  const loadImageUri: LoadImageUri = async ({ imageRef }) => {
    const base64 = await readImageBase64(images, imageRef)
    return base64 && formatJpegDataUri(base64)
  }
  return sharing.shareDocument({
    title: pageDocument.title,
    writeHtml: (write) => writeDocumentHtml(pageDocument, { write, loadImageUri, reportProgress }),
  })
}

/** A bundle larger than the receiving app would open results in "too-large". */
export function shareBundle(
  { images, sharing, system }: ShareServices,
  selection: ShareSelection,
  reportProgress: ReportProgress,
): Promise<FileShareResult> {
  const encoder = new TextEncoder()
  return sharing.shareFile({
    name: buildFileName(formatSelectionTitle(selection.recipes), BUNDLE_EXTENSION),
    mimeType: BUNDLE_MIME_TYPE,
    writeContent(write) {
      const writeBytes = limitOutput<Uint8Array>(write, MAX_DOCUMENT_SIZE)
      return writeBundle(
        {
          ...selection,
          createId: system.createId,
          readImageBase64: (imageRef) => readImageBase64(images, imageRef),
          reportProgress,
        },
        (text) => writeBytes(encoder.encode(text)),
      )
    },
  })
}
