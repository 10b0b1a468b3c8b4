import { extractText } from "../reading/html/extractText"
import { findElements } from "../reading/html/findElements"
import { parseHtml } from "../reading/html/parseHtml"

const SOUND_NOTE_PATTERN = /\[[^[\]]{1,40}\]|[♪♫]|>>/g

/** Reads the spoken words from YouTube's timed text, in its plain or its "srv3" XML format. */
export function readCaptions(xml: string): string {
  const root = parseHtml(xml)
  const tracks = findElements(root, ({ tagName }) => ["transcript", "timedtext"].includes(tagName))
  return (
    tracks
      .flatMap((track) => findElements(track, ({ tagName }) => ["text", "p"].includes(tagName)))
      // The text of a cue is itself HTML.
      .map((cue) => extractText(parseHtml(extractText(cue))))
      .join(" ")
      .replace(SOUND_NOTE_PATTERN, " ")
      .replace(/\s+/g, " ")
      .trim()
  )
}

/** Prefers the end of a sentence in the second half of `text`, then the end of a word. */
function findSplitIndex(text: string): number {
  const sentenceEndIndex = text.lastIndexOf(". ") + 1
  if (sentenceEndIndex > text.length / 2) return sentenceEndIndex
  const wordEndIndex = text.lastIndexOf(" ")
  return wordEndIndex > 0 ? wordEndIndex : text.length
}

/** Splits `captions` into consecutive parts of at most `maxLength` characters. */
export function splitCaptions(captions: string, maxLength: number): string[] {
  const parts: string[] = []
  let startIndex = 0
  while (startIndex < captions.length) {
    const text = captions.slice(startIndex, startIndex + maxLength)
    const isLastPart = startIndex + maxLength >= captions.length
    const length = isLastPart ? text.length : findSplitIndex(text)
    parts.push(text.slice(0, length).trim())
    startIndex += length
  }
  return parts.filter(Boolean)
}
