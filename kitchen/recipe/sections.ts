const MAX_HEADING_LENGTH = 60
const MAX_HEADING_WORD_COUNT = 8

/** A content line, with its index in the source array and the heading of its section. */
export interface SectionLine {
  index: number
  text: string
  heading?: string
  /** True for the first content line after a heading. */
  startsSection: boolean
}

/** A heading is a short line that ends in a colon and does not start with an amount. */
export function isHeading(line: string): boolean {
  const text = line.trim()
  return (
    text.endsWith(":") &&
    text.length > 1 &&
    text.length <= MAX_HEADING_LENGTH &&
    !/^[\d¼-¾⅐-⅞]/.test(text) &&
    text.split(/\s+/).length <= MAX_HEADING_WORD_COUNT
  )
}

export function getHeadingText(line: string): string {
  return line.trim().replace(/:$/, "").trimEnd()
}

export function formatHeading(text: string): string {
  return `${getHeadingText(text)}:`
}

/**
 * Lists the ingredient lines or steps that are not headings. Consecutive headings are joined, and a
 * heading in last position counts as content, so that every line is displayed somewhere.
 */
export function listContentLines(lines: readonly string[]): SectionLine[] {
  const contentLines: SectionLine[] = []
  let heading: string | undefined
  let startsSection = false
  lines.forEach((text, index) => {
    if (isHeading(text) && index < lines.length - 1) {
      heading = startsSection ? `${heading} · ${getHeadingText(text)}` : getHeadingText(text)
      startsSection = true
    } else {
      contentLines.push({ index, text, heading, startsSection })
      startsSection = false
    }
  })
  return contentLines
}
