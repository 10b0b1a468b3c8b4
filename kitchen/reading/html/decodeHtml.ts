import sniffHtmlEncoding from "html-encoding-sniffer"

import { decodeText } from "../../text/decodeText"

/** Decodes a page by its byte order mark, `contentType` header or meta tag, else as UTF-8. */
export function decodeHtml(bytes: Uint8Array, contentType?: string): string {
  const transportLayerEncodingLabel = contentType?.match(/;\s*charset="?([^\s";]+)/i)?.[1]
  return decodeText(
    bytes,
    sniffHtmlEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: "utf-8" }),
  )
}
