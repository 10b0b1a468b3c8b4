import type { Draft } from "../../recipe/draft"
import { listContentLines } from "../../recipe/sections"
import { parseHtml } from "../html/parseHtml"
import { findEmbeddedJsonLd } from "./findEmbeddedJsonLd"
import { findJsonLd } from "./findJsonLd"
import { findMicrodata } from "./findMicrodata"
import { reconcileIngredients } from "./reconcileIngredients"
import { isPlausibleRecipe } from "./isPlausibleRecipe"
import { isCompleteDraft, mergeDrafts } from "./mergeDrafts"
import { isSameTitle, readDocumentTitle } from "./pageMetadata"
import { readPageLayout } from "./readPageLayout"
import { readSchemaRecipes } from "./readSchemaRecipes"
import { readRecipeCard } from "./recipeCard"
import { resolveWebUrl } from "./resolveWebUrl"

// A post may give a dish with its sauce and its side. More recipes than this make a listing.
const MAX_POST_RECIPE_COUNT = 3

function countTitles(drafts: Draft[]): number {
  return new Set(drafts.map(({ title }) => title)).size
}

function hasIngredients(draft: Draft): boolean {
  return draft.ingredients.length > 0
}

/** Chooses the page's own recipe. The others are usually teasers for other pages. */
function chooseDraft(drafts: Draft[], documentTitle: string): Draft | undefined {
  const titledDrafts = drafts.filter(({ title }) => isSameTitle(title, documentTitle))
  return (
    titledDrafts.find(isCompleteDraft) ??
    [...titledDrafts, ...drafts].find(hasIngredients) ??
    (countTitles(drafts) === 1 ? drafts[0] : titledDrafts[0])
  )
}

function isListing(drafts: Draft[], documentTitle: string): boolean {
  return (
    countTitles(drafts.filter(hasIngredients)) > MAX_POST_RECIPE_COUNT &&
    !drafts.some(({ title }) => isSameTitle(title, documentTitle))
  )
}

function readJsonLdDrafts(html: string, url: string): Draft[] {
  const drafts = readSchemaRecipes(findJsonLd(html), url)
  return drafts.length > 0 ? drafts : readSchemaRecipes(findEmbeddedJsonLd(html), url)
}

/** Parses the page, and fills the gaps of its JSON-LD from microdata and then from its text. */
function readWholePage(html: string, url: string, jsonLdDrafts: Draft[]): Draft | undefined {
  const root = parseHtml(html)
  const documentTitle = readDocumentTitle(root)
  const microdataDrafts = readSchemaRecipes(findMicrodata(root), url)
  if (isListing([...jsonLdDrafts, ...microdataDrafts], documentTitle)) return undefined

  const jsonLdDraft = chooseDraft(jsonLdDrafts, documentTitle)
  const microdataDraft = chooseDraft(microdataDrafts, documentTitle)
  const structuredDraft = microdataDraft ? mergeDrafts(jsonLdDraft, microdataDraft) : jsonLdDraft
  const draft = mergeDrafts(structuredDraft, readPageLayout(root, url))
  if (!hasIngredients(draft) || (!structuredDraft && !isPlausibleRecipe(draft))) return undefined
  const isGuessed =
    draft.ingredients !== structuredDraft?.ingredients || draft.steps !== structuredDraft.steps
  return { ...draft, needsReview: isGuessed || draft.steps.length === 0 }
}

/** Reads the recipe on a web page, if it has one. `url` is "" for a saved file. */
export function readPage(html: string, url: string): Draft | undefined {
  const pageUrl = resolveWebUrl(url, "") ? url : ""
  const jsonLdDrafts = readJsonLdDrafts(html, pageUrl)
  const completeDrafts = jsonLdDrafts.filter(isCompleteDraft)
  const draft =
    countTitles(completeDrafts) === 1
      ? completeDrafts[0]
      : readWholePage(html, pageUrl, jsonLdDrafts)
  if (!draft) return undefined
  const card = readRecipeCard(html)
  const ingredients = reconcileIngredients(draft.ingredients, card.ingredientLines)
  const hasAddedLines =
    listContentLines(ingredients).length > listContentLines(draft.ingredients).length
  return {
    ...draft,
    ingredients,
    needsReview: hasAddedLines || draft.needsReview,
    notes: card.notes ?? draft.notes,
    sourceUrl: pageUrl || draft.sourceUrl,
  }
}
