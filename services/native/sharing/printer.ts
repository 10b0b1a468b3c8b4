import { PAGE_MARGIN_POINTS } from "@/kitchen/pages/documentShell"
import { formatJpegDataUri } from "@/kitchen/pages/html"
import { isObject } from "@/kitchen/records/guards"
import { File } from "expo-file-system"
import { type PageMargins, printAsync, printToFileAsync } from "expo-print"
import type { Printer } from "../../contracts/sharing"

// Android copies the string several times within a Java heap that may be as small as 256 MB.
const MAX_HTML_LENGTH = 30_000_000
const IOS_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE"

// iOS takes the margins from this option, and Android from the document's @page rule.
const margins: PageMargins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
}

/** Renders `html` to a PDF with a random name in the cache directory. */
export async function renderPdf(html: string): Promise<File> {
  const { uri } = await printToFileAsync({ html, margins })
  return new File(uri)
}

export const printer: Printer = {
  maxHtmlLength: MAX_HTML_LENGTH,
  // The web view that renders the document cannot read the app's files.
  inlinesImages: true,
  getPrintableUri: async (imageUri) => formatJpegDataUri(await new File(imageUri).base64()),
  async printHtml(html) {
    try {
      await printAsync({ html, margins })
      return { kind: "ok" }
    } catch (error) {
      return { kind: isObject(error) && error.code === IOS_CANCELLED_CODE ? "cancelled" : "failed" }
    }
  },
}
