import { cleanLink } from "@/kitchen/links/cleanLink"
import { decodeHtml } from "@/kitchen/reading/html/decodeHtml"
import { readPage } from "@/kitchen/reading/page/readPage"
import { readText } from "@/kitchen/reading/text/readText"
import { type Draft, getDraftTextLength } from "@/kitchen/recipe/draft"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import type { LinkContent } from "../contracts/links"
import type { ImportFailure } from "./importJob"

const PAGE_TYPE_PATTERN = /^$|^text\/|html|xml/i
const PLAIN_TEXT_TYPE_PATTERN = /^text\/(?:plain|markdown)/i

type ReadResult = { kind: "ok"; draft: Draft & { sourceUrl: string } } | ImportFailure

/** Reads the recipe in a fetched web page or text file. */
export function readLinkContent({ url, contentType, bytes }: LinkContent): ReadResult {
  if (!PAGE_TYPE_PATTERN.test(contentType)) return { kind: "not-a-page" }
  const text = decodeHtml(bytes, contentType)
  const isPlainText = PLAIN_TEXT_TYPE_PATTERN.test(contentType)
  if (isPlainText && text.length > MAX_RECIPE_TEXT_LENGTH) return { kind: "too-large" }

  const draft = isPlainText ? readText(text) : readPage(text, url)
  if (!draft) return { kind: "no-recipe" }
  if (getDraftTextLength(draft) > MAX_RECIPE_TEXT_LENGTH) return { kind: "too-large" }
  const needsReview = isPlainText || draft.needsReview
  return { kind: "ok", draft: { ...draft, needsReview, sourceUrl: cleanLink(url) } }
}
