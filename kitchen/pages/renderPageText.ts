import type { Page, PageBlock } from "./pageModel"

function renderBlockLines(block: PageBlock): string[] {
  switch (block.kind) {
    case "heading":
      return ["", block.text.toUpperCase()]
    case "subheading":
      return [`${block.text}:`]
    case "ingredients":
      return block.lines.map((segments) => `• ${segments.map(({ text }) => text).join("")}`)
    case "steps":
      return block.lines.map((line, index) => `${block.firstNumber + index}. ${line}`)
    case "source":
      return ["", block.url]
    case "photo":
    case "scan":
      return []
    default:
      return [block.text]
  }
}

/** The page as plain text for a message, without its images. */
export function renderPageText(page: Page): string {
  return page.blocks.flatMap(renderBlockLines).join("\n")
}
