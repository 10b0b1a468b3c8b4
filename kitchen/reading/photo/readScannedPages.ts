import type { Draft, PageRegion } from "../../recipe/draft"
import { endsSentence, splitSentences, stripStepNumber } from "../cleanLines"
import { parseDetails } from "../text/parseDetails"
import { readText } from "../text/readText"
import { formatTitle } from "../text/title"
import { classifyPage } from "./classifyPage"
import { getRight, mergeBoxes } from "./geometry"
import type { Paragraph } from "./layout/buildParagraphs"
import { stripTitleLabel } from "./layout/findTitles"
import { layOutRecipes } from "./layout/layOutRecipes"
import { isNumberedStep } from "./layout/paragraphKinds"
import type { RecipeLayout } from "./layout/splitRecipes"
import type { RecognizedLine, RecognizedPage } from "./recognizedPage"
import { findDoubtfulAmounts, hasMisreadNumber } from "./repair/findDoubtfulAmounts"
import { splitBefore } from "./sequences"

const MAX_UNSPLIT_STEP_LENGTH = 200
// The next step's number within a paragraph: "1 Soak the fruit. 2 Stir in the rest."
const RUN_IN_NUMBER_PATTERN = /\. ?([2-9])\.? (?=\p{Lu}\p{Ll})/gu

function formatIngredient({ text }: Paragraph): string {
  return `- ${endsSentence(text) ? text.replace(/\.$/, "") : text.replace(/,$/, "")}`
}

function isYield(sentence: string): boolean {
  const details = parseDetails(sentence)?.details
  return Boolean(details?.servings ?? details?.yieldText)
}

/** Splits a long paragraph into sentences, and "Serves 6." from the end of any. */
function splitParagraph(text: string): string[] {
  const sentences = splitSentences(stripStepNumber(text))
  if (text.length > MAX_UNSPLIT_STEP_LENGTH && !isNumberedStep(text)) return sentences
  return splitBefore(sentences, (sentence, [first]) => isYield(sentence) || isYield(first)).map(
    (group) => group.join(" "),
  )
}

/** A number marks a certain step. The text reader decides whether other prose is a step or a note. */
function formatStep({ text, kind }: Paragraph): string[] {
  const steps = isNumberedStep(text)
    ? text.replace(RUN_IN_NUMBER_PATTERN, ".\n$1. ").split("\n")
    : [text]
  return steps
    .flatMap(splitParagraph)
    .map((part) => (kind === "step" && !isYield(part) ? `1. ${part}` : part))
}

/** Writes a layout as the labelled plain text that the text reader takes. */
function formatLayout({ details, ingredients, steps, notes }: RecipeLayout): string {
  const sections = {
    Ingredients: ingredients.map(formatIngredient),
    Method: steps.flatMap(formatStep),
    Notes: notes.map(({ text }) => text),
  }
  const sectionLines = Object.entries(sections).flatMap(([label, lines]) =>
    lines.length > 0 ? [label, ...lines] : [],
  )
  return ["# Title", ...details.map(({ text }) => text), ...sectionLines].join("\n\n")
}

function getComparisonKey(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, "")
}

/** Finds the paragraph that each of the text reader's `lines` came from. It keeps their order. */
function matchParagraphs(lines: string[], paragraphs: Paragraph[]): (Paragraph | undefined)[] {
  const unmatchedKeys = paragraphs.map(({ text }) => getComparisonKey(text))
  return lines.map((line) => {
    const key = getComparisonKey(line)
    const index = unmatchedKeys.findIndex((unmatchedKey) => unmatchedKey.includes(key))
    if (index < 0) return undefined
    unmatchedKeys[index] = unmatchedKeys[index].replace(key, "")
    return paragraphs[index]
  })
}

function listSources(paragraph: Paragraph | undefined): RecognizedLine[] {
  return paragraph?.lines.flatMap(({ sources }) => sources) ?? []
}

function locateParagraph({ lines }: Paragraph, pages: RecognizedPage[]): PageRegion {
  const [columnLines] = splitBefore(lines, ({ placement }) => placement === "detached")
  const { pageIndex } = lines[0]
  const page = pages[pageIndex]
  const box = mergeBoxes(columnLines.flatMap(({ sources }) => sources.map((source) => source.box)))
  const [x, right, y, bottom] = [
    box.x / page.width,
    getRight(box) / page.width,
    box.y / page.height,
    (box.y + box.height) / page.height,
  ].map((fraction) => Math.max(0, Math.min(1, fraction)))
  return { pageIndex, x, y, width: right - x, height: bottom - y }
}

function isDoubtfulStep(step: Paragraph): boolean {
  const doubtfulLines = listSources(step).filter((line) => line.hasDoubtfulNumber)
  return (
    hasMisreadNumber(step.text) ||
    doubtfulLines.some(({ text }) => /\p{N}/u.test(stripStepNumber(text)))
  )
}

/** Among other recipes, a title and one instruction are a recipe, though the text reader needs more. */
function readShortRecipe({ title, ingredients, steps }: RecipeLayout): Draft | undefined {
  if (!title || ingredients.length > 0) return undefined
  return { title: title.text, ingredients: [], steps: steps.map(({ text }) => text) }
}

function addScanDetails(draft: Draft, layout: RecipeLayout, pages: RecognizedPage[]): Draft {
  const paragraphs = matchParagraphs(draft.ingredients, [...layout.ingredients, ...layout.steps])
  return {
    ...draft,
    title: formatTitle(stripTitleLabel(layout.title?.text ?? "")),
    doubtful: findDoubtfulAmounts(
      draft.ingredients.map((text, index) => ({ text, sources: listSources(paragraphs[index]) })),
    ),
    ingredientRegions: paragraphs.map((paragraph) =>
      paragraph ? locateParagraph(paragraph, pages) : null,
    ),
    needsReview: layout.steps.some(isDoubtfulStep),
  }
}

/**
 * Reads the recipes on the pages of one group. A `PageRegion.pageIndex` indexes `pages`. A page that
 * is not readable contributes nothing, and `needsReview` is set where a step has a doubtful number.
 */
export function readScannedPages(pages: RecognizedPage[]): Draft[] {
  const readablePages = pages.map((page) =>
    classifyPage(page) === "readable" ? page : { ...page, blocks: [] },
  )
  const layouts = layOutRecipes(readablePages)
  return layouts.flatMap((layout) => {
    const draft = readText(formatLayout(layout)) ?? (layouts.length > 1 && readShortRecipe(layout))
    return draft ? addScanDetails(draft, layout, pages) : []
  })
}
