import { LINK_PATTERN } from "./surroundings"
import type { TextLine } from "./textLines"

export interface SourceLink {
  url: string
  /** The line of the link, if it says nothing else. */
  redundantLine?: TextLine
}

const SOURCE_CAPTION_PATTERN = /\b(?:source|recipe|from|original|found)\b/i
const PLAIN_CAPTION_PATTERN =
  /^\W{0,3}(?:source|link|url|from|(?:full |original )?recipe(?: from)?)?\W{0,5}$/i

/** Finds the link that is captioned as the source, or else the only link if it has no caption. */
export function findSourceLink(lines: TextLine[]): SourceLink | undefined {
  const links = lines.flatMap((line) => {
    const address = LINK_PATTERN.exec(line.text)?.[0]
    return address ? { line, address, caption: line.text.replace(address, "") } : []
  })
  const link =
    links.find(({ caption }) => SOURCE_CAPTION_PATTERN.test(caption)) ??
    links.find(({ caption }) => links.length === 1 && PLAIN_CAPTION_PATTERN.test(caption))
  if (!link) return undefined
  return {
    url: /^www/i.test(link.address) ? `https://${link.address}` : link.address,
    redundantLine: PLAIN_CAPTION_PATTERN.test(link.caption) ? link.line : undefined,
  }
}
