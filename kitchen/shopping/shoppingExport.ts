import { renderDocument } from "../pages/documentShell"
import { buildHtml } from "../pages/html"

const LIST_STYLES = `
ul { margin-top: 1rem; padding: 0; list-style: none }
li { display: flex; align-items: baseline; gap: 0.6rem; padding: 0.25rem 0 }
li::before { content: ""; flex: none; width: 0.7rem; height: 0.7rem; border: 1pt solid }`

export function formatShoppingText(title: string, lines: readonly string[]): string {
  return [title, "", ...lines.map((line) => `- ${line}`)].join("\n")
}

/** A large-print page with an empty box before each of `lines`. */
export function renderShoppingPage(title: string, lines: readonly string[]): string {
  const listItems = lines.map((line) => buildHtml`<li>${line}</li>`)
  return renderDocument(
    { title, isLargePrint: true, styles: LIST_STYLES },
    buildHtml`<h1>${title}</h1><ul>${listItems}</ul>`,
  )
}
