import { parseHtml } from "../reading/html/parseHtml"
import { findMetaContent } from "../reading/page/pageMetadata"
import { startsWithAmount } from "../reading/text/classifyLine"
import { splitSectionText } from "../reading/text/splitInlineLists"
import { isObject, isString } from "../records/guards"
import { parseJson } from "../text/parseJson"
import type { VideoDetailsResult } from "./videoDetails"

const LOGIN_PATH_PATTERN = /^\/(?:accounts\/)?(?:login|checkpoint|challenge)\b/
const LOGIN_TEXT_PATTERN = /^(?:create an account|log ?in(?:to)?\b|see posts, photos and more)/i
const TRUNCATION_PATTERN = /(?:\.{3}|…)$/
// Instagram's form: `12 likes, 3 comments - name on March 3, 2025: "TEXT".`
const QUOTED_POST_PATTERN = /^[^"\n]{1,120} on [^"\n]{1,40}: "([^]*?)(?:"\.?)?$/

/** TikTok replaces each line break with a space, so that two spaces end a paragraph. */
function restoreLineBreaks(text: string): string {
  return text
    .split(/ {2,}/)
    .flatMap((paragraph) => {
      const isList = /^[*-]/.test(paragraph) || startsWithAmount(paragraph)
      return isList ? splitSectionText("Ingredients", paragraph) : paragraph
    })
    .filter(Boolean)
    .join("\n")
}

/** Reads an oEmbed reply. Vimeo's has a description, and TikTok's has the post's text as its title. */
export function readOEmbedReply(json: string): VideoDetailsResult {
  const reply = parseJson(json)
  if (!isObject(reply) || !isString(reply.title)) return { kind: "description-withheld" }
  const texts = isString(reply.description)
    ? { title: reply.title, description: reply.description }
    : { title: "", description: restoreLineBreaks(reply.title) }
  const thumbnailUrl = isString(reply.thumbnail_url) ? reply.thumbnail_url : undefined
  return { kind: "ok", details: { ...texts, thumbnailUrl } }
}

/** Reads a post's text from the preview tags of the page at `url`. */
export function readPostPage(html: string, url: string): VideoDetailsResult {
  const root = parseHtml(html)
  const summary = findMetaContent(root, "og:description")?.trim() ?? ""
  const description = QUOTED_POST_PATTERN.exec(summary)?.[1] ?? summary
  const isWithheld =
    description === "" ||
    LOGIN_PATH_PATTERN.test(new URL(url).pathname) ||
    LOGIN_TEXT_PATTERN.test(description) ||
    TRUNCATION_PATTERN.test(description)
  if (isWithheld) return { kind: "description-withheld" }
  const thumbnailUrl = findMetaContent(root, "og:image")
  return { kind: "ok", details: { title: "", description, thumbnailUrl } }
}
