import { findLinks } from "@/kitchen/links/findLinks"
import { parsePastedLink } from "@/kitchen/links/parsePastedLink"
import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import { readText } from "@/kitchen/reading/text/readText"
import type { Draft } from "@/kitchen/recipe/draft"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import type { SourceType } from "@/kitchen/recipe/recipe"
import { readListedRecipe } from "@/kitchen/video/readDescription"
import { EMPTY_DRAFT, type LinkImportRequest } from "./importJob"

interface TextContent {
  sourceType: SourceType
  draft: Draft
}

type TextInterpretation =
  | { kind: "recipe"; content: TextContent }
  | { kind: "link"; request: LinkImportRequest; isVideo: boolean }
  /** `content` holds the whole text as notes. */
  | { kind: "no-recipe"; content: TextContent }
  | { kind: "too-long" }

function attachSource(draft: Draft, sourceUrl: string | undefined): TextContent {
  if (!sourceUrl) return { sourceType: "manual", draft }
  const sourceType = parseVideoLink(sourceUrl) ? "video" : "web"
  return { sourceType, draft: { ...draft, sourceUrl, needsReview: true } }
}

function findLinkRequest(
  text: string,
  sourceUrl: string | undefined,
): LinkImportRequest | undefined {
  if (sourceUrl) {
    // A description without a recipe may link to the creator's written one.
    const hasRecipeLinks = parseVideoLink(sourceUrl) && findLinks(text).length > 0
    return hasRecipeLinks ? { url: sourceUrl, description: text } : undefined
  }
  const url = parsePastedLink(text)
  return url ? { url } : undefined
}

/**
 * Decides how pasted or shared text is imported. A list of ingredients outranks a link, and a link
 * outranks prose. `sourceUrl` is the page or video that the text was copied from, if that is known.
 */
export function interpretText(text: string, sourceUrl?: string): TextInterpretation {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) return { kind: "too-long" }
  const request = findLinkRequest(text, sourceUrl)
  const draft = request ? readListedRecipe(text) : readText(text)
  if (draft) return { kind: "recipe", content: attachSource(draft, sourceUrl) }
  if (request) return { kind: "link", request, isVideo: Boolean(parseVideoLink(request.url)) }
  const notesDraft = { ...EMPTY_DRAFT, notes: text.trim() }
  return { kind: "no-recipe", content: attachSource(notesDraft, sourceUrl) }
}
