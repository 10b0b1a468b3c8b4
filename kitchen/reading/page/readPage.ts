import type { Draft } from "../../recipe/draft"
import { listContentLines } from "../../recipe/sections"
import { parseHtml } from "../html/parseHtml"
import { addOmittedLines, containsMethod } from "./addOmittedLines"
import { findEmbeddedJsonLd } from "./findEmbeddedJsonLd"
import { findJsonLd } from "./findJsonLd"
import { findLongerSection } from "./findLongerSection"
import { findMicrodata } from "./findMicrodata"
import { reconcileIngredients } from "./reconcileIngredients"
import { isPlausibleRecipe } from "./isPlausibleRecipe"
import { isCompleteDraft, mergeDrafts } from "./mergeDrafts"
import { isSameTitle, readDocumentTitle } from "./pageMetadata"
import { readPageLayout } from "./readPageLayout"
import { readSchemaRecipes } from "./readSchemaRecipes"
import { type RecipeCard, readRecipeCard } from "./recipeCard"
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
  const layoutDraft = readPageLayout(root, url)
  const draft = addOmittedLines(mergeDrafts(structuredDraft, layoutDraft), layoutDraft)
  if (!hasIngredients(draft) || (!structuredDraft && !isPlausibleRecipe(draft))) return undefined
  const isGuessed =
    draft.needsReview ||
    draft.ingredients !== structuredDraft?.ingredients ||
    draft.steps !== structuredDraft.steps
  return { ...draft, needsReview: isGuessed || draft.steps.length === 0 }
}

/** Adds the lines that the page displays and `draft` omits. Most pages need not be parsed for it. */
function completeFromPage(draft: Draft, html: string, card: RecipeCard): Draft {
  const longerSection = findLongerSection(html, draft, card.ingredientLines)
  if (!longerSection) return draft
  const layoutDraft = readPageLayout(parseHtml(html), "")
  const completedDraft = addOmittedLines(draft, layoutDraft)
  const hasUnreadSteps =
    longerSection === "steps" && !containsMethod(layoutDraft.steps, draft.steps)
  return hasUnreadSteps ? { ...completedDraft, needsReview: true } : completedDraft
}

/** Reads the recipe on a web page, if it has one. `url` is "" for a saved file. */
export function readPage(html: string, url: string): Draft | undefined {
  const pageUrl = resolveWebUrl(url, "") ? url : ""
  const jsonLdDrafts = readJsonLdDrafts(html, pageUrl)
  const completeDrafts = jsonLdDrafts.filter(isCompleteDraft)
  const card = readRecipeCard(html)
  const draft =
    countTitles(completeDrafts) === 1
      ? completeFromPage(completeDrafts[0], html, card)
      : readWholePage(html, pageUrl, jsonLdDrafts)
  if (!draft) return undefined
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
