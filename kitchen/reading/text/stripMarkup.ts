const QUOTE_PATTERN = /^(?:> ?)+/
const SPEAKER_PATTERN = /^\p{L}[\p{L} ]{0,30}: /u
const TIME = "\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?: ?[ap]\\.?m\\.?)?"
const DATE = "\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{1,4})?"
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}(?:, ${DATE})?)`
const CHAT_PREFIX_PATTERN = new RegExp(
  `^(?:\\[${TIMESTAMP}\\]|${DATE},? ${TIME} -) [^:]{1,40}:(?: |$)`,
  "i",
)

const MARKDOWN_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^(?:[ :|=_*~–—─━═-]{2,}|```\w*)$/, ""], // Rules, table separators and code fences.
  [/!\[[^[\]]*\]\([^()]*\)/g, ""],
  [/^([^[\]]{0,20}:)? ?\[([^[\]]+)\]\((http[^()]*)\)$/, "$1 $2 $3"],
  [/\[([^[\]]+)\]\([^()]*\)/g, "$1"],
  [/<(https?:[^<>\s]+)>/g, "$1"],
  [/\*\*([^*\s][^*]*)\*\*/g, "$1"],
  [/(^| )__([^_]+)__/g, "$1$2"],
  [/(^|[ (])[*_]([^*_\s](?:[^*_]*[^*_\s(])?)[*_](?=$|[ .,;:!)])/g, "$1$2"],
  [/\\([*_#.()[\]-])/g, "$1"],
]

/** Removes the ">" marks of a quoted e-mail or a Markdown block quote. */
export function stripQuoteMarks(line: string): string {
  return line.replace(QUOTE_PATTERN, "")
}

/** Removes the timestamp and sender that a chat app puts before a copied message. */
export function stripChatPrefix(line: string): string {
  return line.replace(CHAT_PREFIX_PATTERN, "")
}

/** Removes the names from a transcript, in which one or two speakers start every line. */
export function stripSpeakerNames(lines: string[]): string[] {
  const names = lines.filter(Boolean).map((line) => SPEAKER_PATTERN.exec(line)?.[0])
  const isTranscript = names.length > 3 && names.every(Boolean) && new Set(names).size <= 2
  return isTranscript ? lines.map((line) => line.replace(SPEAKER_PATTERN, "")) : lines
}

/** Reduces a line of Markdown to its text. The cells of a table row are joined with spaces. */
export function stripMarkdown(line: string): string {
  const text = MARKDOWN_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    line,
  )
  if (!text.startsWith("|") || !text.endsWith("|")) return text.trim()
  const cells = text
    .split("|")
    .map((cell) => cell.trim())
    .filter(Boolean)
  if (cells.some((cell) => /^(?:amount|quantity|qty)$/i.test(cell))) return ""
  const amountIndex = cells.findIndex((cell) => /^[\d¼-¾⅐-⅞]/.test(cell))
  if (amountIndex > 0) cells.unshift(...cells.splice(amountIndex, 1))
  return cells.join(" ")
}
