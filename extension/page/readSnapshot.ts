import { common } from "@/i18n/en/common"
import { cleanLink } from "@/kitchen/links/cleanLink"
import { parseHtml } from "@/kitchen/reading/html/parseHtml"
import { findImageUrl, readDocumentTitle } from "@/kitchen/reading/page/pageMetadata"
import { readPage } from "@/kitchen/reading/page/readPage"
import { resolveWebUrl } from "@/kitchen/reading/page/resolveWebUrl"
import { readText } from "@/kitchen/reading/text/readText"
import { type Draft, getDraftTextLength } from "@/kitchen/recipe/draft"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import { EMPTY_DRAFT } from "@/services/importing/importJob"
import type { ClipScope } from "../messages"
import type { PageSnapshot } from "./injectedFunctions"

type PageContent = Pick<PageSnapshot, "url" | "html" | "title" | "selection">
type SnapshotResult = { kind: "ok"; draft: Draft } | { kind: "no-recipe" } | { kind: "too-long" }

function readLinkDraft(page: PageContent): Draft {
  const root = parseHtml(page.html)
  const title = readDocumentTitle(root)
  return { ...EMPTY_DRAFT, title, imageUrl: resolveWebUrl(findImageUrl(root, title), page.url) }
}

/** A selection that holds no recipe is kept whole, as notes. */
function readSelectionDraft(page: PageContent): Draft {
  const draft = readText(page.selection) ?? { ...EMPTY_DRAFT, notes: page.selection }
  return { ...draft, title: draft.title || readLinkDraft(page).title, needsReview: true }
}

const READERS_BY_SCOPE: Record<ClipScope, (page: PageContent) => Draft | undefined> = {
  recipe: ({ html, url }) => readPage(html, url),
  selection: readSelectionDraft,
  link: readLinkDraft,
}

export function readSnapshot(page: PageContent, scope: ClipScope): SnapshotResult {
  if (scope === "selection" && page.selection.length > MAX_RECIPE_TEXT_LENGTH) {
    return { kind: "too-long" }
  }
  const content = READERS_BY_SCOPE[scope](page)
  if (!content) return { kind: "no-recipe" }
  const title = content.title || page.title || common.untitled
  const draft = { ...content, title, sourceUrl: cleanLink(page.url) }
  if (getDraftTextLength(draft) <= MAX_RECIPE_TEXT_LENGTH) return { kind: "ok", draft }
  // "no-recipe" leads to the offer of saving a selection instead.
  return { kind: scope === "recipe" && page.selection ? "no-recipe" : "too-long" }
}
