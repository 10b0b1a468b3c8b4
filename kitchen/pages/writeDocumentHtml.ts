import type { ReportProgress } from "../text/progress"
import type { WriteChunk } from "../text/writeChunk"
import { DOCUMENT_END, renderDocumentStart } from "./documentShell"
import { type Html, buildHtml } from "./html"
import {
  type ImageBlock,
  type Page,
  type PageBlock,
  type PageDocument,
  isImageBlock,
} from "./pageModel"

/** Resolves to undefined for an image that is not on the device, which is then left out. */
export type LoadImageUri = (block: ImageBlock) => Promise<string | undefined>

// A scan's height leaves room for a two-line title above it on Letter, the shorter paper size.
const PAGE_STYLES = `
article + .recipe, .cover + .contents { break-before: page }
h2 { padding-bottom: 0.1rem; border-bottom: 0.5pt solid }
h3 { margin: 0.4rem 0 0.1rem; font-size: 1rem; font-style: italic }
ul, ol { padding-left: 2rem }
li b { font-size: 1.1rem; line-height: 1 }
ol li { margin-bottom: 0.25rem }
ol li::marker { font-weight: bold }
li, .paragraph { white-space: pre-line }
img { display: block; max-width: 100%; margin-top: 0.7rem; break-inside: avoid }
.photo { max-height: 2.4in }
.scan { max-height: calc(9.6in - 11rem) }
.running-head { margin-bottom: 0.2rem; text-align: right }
.facts { margin-top: 0.3rem }
.remark { margin: 0.2rem 0; font-style: italic }
.source { margin-top: 0.6rem; font-style: italic; break-before: avoid }
.entry { display: flex; align-items: flex-end; gap: 0.3rem; margin-top: 0.3rem; break-inside: avoid }
.entry i { flex: 1 0 1rem; margin-bottom: 0.3rem; border-bottom: 1pt dotted }
.entry span:last-child { flex: none }
.entry { text-decoration: none }
.cover { padding-top: 2.6in; text-align: center }
.cover h1 { margin-bottom: 1.5rem; padding: 1.5rem 0; border: 3pt double; border-width: 3pt 0; font-size: 3rem }
@media print { a { text-decoration: none } }
@media screen {
  article + .recipe, .cover + .contents { margin-top: 4rem }
  .cover { padding-top: 2rem }
  .photo { max-height: 22rem }
  .scan { max-height: none }
}`

function renderTextBlock(block: Exclude<PageBlock, ImageBlock>): Html {
  switch (block.kind) {
    case "title":
      return buildHtml`<h1 dir="auto">${block.text}</h1>`
    case "heading":
      return buildHtml`<h2>${block.text}</h2>`
    case "subheading":
      return buildHtml`<h3 dir="auto">${block.text}</h3>`
    case "runningHead":
      return buildHtml`<p class="running-head">${block.text}</p>`
    case "facts":
    case "paragraph":
    case "remark":
      return buildHtml`<p class="${block.kind}" dir="auto">${block.text}</p>`
    case "ingredients": {
      const lines = block.lines.map((segments) =>
        segments.map(({ text, isAmount }) => (isAmount ? buildHtml`<b>${text}</b>` : text)),
      )
      return buildHtml`<ul dir="auto">${lines.map((line) => buildHtml`<li>${line}</li>`)}</ul>`
    }
    case "steps": {
      const items = block.lines.map((line) => buildHtml`<li>${line}</li>`)
      return buildHtml`<ol start="${block.firstNumber}" dir="auto">${items}</ol>`
    }
    case "source":
      return buildHtml`<p class="source"><a href="${block.url}" rel="noreferrer">${block.text}</a></p>`
    case "contentsEntry":
      return buildHtml`<a class="entry" href="#recipe-${block.recipeNumber}"><span>${block.text}</span><i></i><span>${block.recipeNumber}</span></a>`
  }
}

async function renderImage(block: ImageBlock, loadImageUri: LoadImageUri): Promise<Html> {
  const uri = await loadImageUri(block)
  if (!uri) return buildHtml``
  return buildHtml`<img class="${block.kind}" alt="${block.description}" src="${uri}">`
}

async function renderPage(page: Page, loadImageUri: LoadImageUri): Promise<Html> {
  const content: Html[] = []
  for (const block of page.blocks) {
    content.push(
      isImageBlock(block) ? await renderImage(block, loadImageUri) : renderTextBlock(block),
    )
  }
  const id = page.recipeNumber !== undefined && buildHtml` id="recipe-${page.recipeNumber}"`
  return buildHtml`<article class="${page.kind}"${id}>${content}</article>\n`
}

/** Writes `pageDocument` as HTML, one page at a time. */
export async function writeDocumentHtml(
  pageDocument: PageDocument,
  output: { write: WriteChunk; loadImageUri: LoadImageUri; reportProgress: ReportProgress },
): Promise<void> {
  const { title, isLargePrint, pageBuilders } = pageDocument
  await output.write(renderDocumentStart({ title, isLargePrint, styles: PAGE_STYLES }))
  for (const [index, buildPage] of pageBuilders.entries()) {
    await output.write((await renderPage(buildPage(), output.loadImageUri)).markup)
    await output.reportProgress((index + 1) / pageBuilders.length)
  }
  await output.write(DOCUMENT_END)
}
