import { findLinks } from "./findLinks"
import { parseVideoLink } from "./parseVideoLink"

// Phone keyboards add a space after punctuation: "https:// www. example. com/".
const SPACED_ORIGIN_PATTERN =
  /^(?:(?:https?: ?\/\/ ?|www\. ?)(?:[\w-]+\. ?){1,6}|(?:[\w-]+\. ){1,3})\w+(?=[/:])/i
const SPACED_FILE_NAME_PATTERN = /^\S+\/[\w -]+\.(?:html?|php|aspx?)$/i
// E-mail wraps a long link after a hyphen.
const WRAPPED_HYPHEN_PATTERN = /(\w-) (?=\w)/g
const HOST_AND_PATH_PATTERN = /^(?:[\w-]+\.){1,6}[a-z]+\/\S*$/i

/** Finds the link in the text of a link field, which may be a sentence or contain stray spaces. */
export function parsePastedLink(text: string): string | undefined {
  const line = text
    .trim()
    .replace(/\s+/g, " ")
    .replace(SPACED_ORIGIN_PATTERN, (origin) => origin.replaceAll(" ", ""))
  // A video's id can end in a hyphen.
  const [firstLink] = findLinks(line)
  if (firstLink && parseVideoLink(firstLink)) return firstLink

  const repairedLine = line
    .replace(WRAPPED_HYPHEN_PATTERN, "$1")
    .replace(SPACED_FILE_NAME_PATTERN, (link) => link.replaceAll(" ", "%20"))
  const [link] = findLinks(repairedLine)
  // On its own, a host with a path is a link whatever its top-level domain.
  return link ?? (HOST_AND_PATH_PATTERN.test(line) ? findLinks(`https://${line}`)[0] : undefined)
}
