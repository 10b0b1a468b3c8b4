import { resolveWebUrl } from "../reading/page/resolveWebUrl"
import { cleanLink } from "./cleanLink"

const MAX_LINK_LENGTH = 4096
const MAX_TRAILING_PUNCTUATION_COUNT = 12
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
// "](" divides a Markdown link's text from its target.
const WORD_SEPARATOR_PATTERN = /[\s<>"“”«»，。、「」\p{Extended_Pictographic}]|\]\(/u
const TRAILING_PUNCTUATION = ".,;:!?'’*…"
const OPENING_BRACKETS: Record<string, string | undefined> = { ")": "(", "]": "[", "}": "{" }
const BARE_LINK_PATTERN = /^(?:[\p{L}\d-]{1,63}\.){1,6}(\p{L}{2,24}|\d{1,3})(?::\d+)?([/?#]|$)/u
const COMMON_DOMAIN_ENDING_PATTERN =
  /\.(?:com|org|net|edu|gov|info|biz|blog|recipes|kitchen|cooking|(?:co|com|org|net)\.[a-z]{2})$/i

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1
}

/** Removes the punctuation of the surrounding sentence, but keeps a bracket that the link opened. */
function trimPunctuation(word: string): string {
  let link = word
  while (link && word.length - link.length < MAX_TRAILING_PUNCTUATION_COUNT) {
    const lastCharacter = link.slice(-1)
    const openingBracket = OPENING_BRACKETS[lastCharacter]
    const isSurplus = openingBracket
      ? countOccurrences(link, lastCharacter) > countOccurrences(link, openingBracket)
      : TRAILING_PUNCTUATION.includes(lastCharacter)
    if (!isSurplus) break
    link = link.slice(0, -1)
  }
  return link
}

/** Tells "example.com" and "bit.ly/x" from "tsp.salt", "1.5" and "well.Then". */
function addScheme(word: string): string | undefined {
  if (/^(?:localhost|\d{1,3}(?:\.\d{1,3}){3})[:/]/.test(word)) return `http://${word}`
  const match = BARE_LINK_PATTERN.exec(word)
  if (!match) return undefined
  const [, topLevelDomain, pathStart] = match
  const isLink =
    /^www\./i.test(word) ||
    COMMON_DOMAIN_ENDING_PATTERN.test(word.split(/[:/?#]/, 1)[0]) ||
    (pathStart === "/" && /^(?:[a-z]{2}|watch|link|app)$/.test(topLevelDomain))
  return isLink ? `https://${word}` : undefined
}

function parseLinkWord(word: string): string | undefined {
  if (word.length > MAX_LINK_LENGTH || !/[.:]./.test(word)) return undefined
  const bareWord = word.replace(/^[^\p{L}\d]*(?:\p{L}+:(?=www\.))?/u, "")
  const link = addScheme(trimPunctuation(bareWord)) ?? /https?:\/\/.+/i.exec(word)?.[0]
  const url = link && resolveWebUrl(trimPunctuation(link), "")
  return url && cleanLink(url)
}

/** Lists the cleaned http and https links in `text`, including those written without a scheme. */
export function findLinks(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .split(WORD_SEPARATOR_PATTERN)
    .flatMap((word) => parseLinkWord(word) || [])
}
