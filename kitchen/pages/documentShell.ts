import { type Html, buildHtml } from "./html"

export const PAGE_MARGIN_POINTS = 45
export const REGULAR_PRINT_POINTS = 13
export const LARGE_PRINT_POINTS = 18

export interface DocumentOptions {
  title: string
  isLargePrint?: boolean
  /** CSS added after the base styles. It is not escaped, so it must be a constant. */
  styles?: string
}

// No script runs and no other site is contacted, whatever the document holds.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src 'self' data: blob: file:; style-src 'unsafe-inline'"

const BASE_STYLES = `
@page { margin: ${PAGE_MARGIN_POINTS}pt }
html { color: #000; background: #fff; -webkit-text-size-adjust: 100% }
body { margin: 0; font: 1rem/1.3 Georgia, "Times New Roman", serif; overflow-wrap: anywhere }
h1, h2, h3, h4, h5 { margin: 0; break-after: avoid; break-inside: avoid }
h1 { font-size: 1.85rem; line-height: 1.15 }
h2 { margin: 0.9rem 0 0.3rem; font-size: 1.15rem }
p, ul, ol { margin: 0 }
li { break-inside: avoid }
a { color: inherit }
@media screen {
  body { max-width: 38rem; margin: 0 auto; padding: 2rem 1rem; line-height: 1.5 }
}`

export const DOCUMENT_END = "</body></html>\n"

/** Everything before the body's content, for a document that is written in chunks. */
export function renderDocumentStart({ title, isLargePrint, styles = "" }: DocumentOptions): string {
  const fontSize = isLargePrint ? LARGE_PRINT_POINTS : REGULAR_PRINT_POINTS
  const styleSheet: Html = { markup: `html { font-size: ${fontSize}pt }${BASE_STYLES}${styles}` }
  return buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${title}</title><style>${styleSheet}</style></head><body>
`.markup
}

/** A complete page: one serif column, black on white. */
export function renderDocument(options: DocumentOptions, body: Html): string {
  return renderDocumentStart(options) + body.markup + DOCUMENT_END
}
