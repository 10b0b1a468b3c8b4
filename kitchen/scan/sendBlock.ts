import { splitSentences, stripBullet, stripStepNumber, tidyLine } from "../reading/cleanLines"
import type { Box, RecognizedBlock } from "../reading/photo/recognizedPage"
import { findDoubtfulAmounts, hasMisreadNumber } from "../reading/photo/repair/findDoubtfulAmounts"
import { repairNumbers } from "../reading/photo/repair/repairNumbers"
import { formatTitle } from "../reading/text/title"
import type { Draft } from "../recipe/draft"
import { foldText } from "../text/foldText"
import { appendDraft, isDoubtfulIngredient } from "./draftEdits"
import { containsCenter } from "./regions"

export type TargetField = "title" | "ingredients" | "steps" | "notes"

/** Converts a box of the block's page to a region of its image. */
type LocateBox = (box: Box) => Box

function joinLines(block: RecognizedBlock): string {
  const lines = block.lines.map(({ text }) => stripStepNumber(tidyLine(repairNumbers(text))))
  return lines.join(" ").replace(/(\p{Ll})- (?=\p{Ll})/gu, "$1")
}

function containsText(text: string, part: string): boolean {
  return foldText(text).includes(foldText(part))
}

/** The block's sentences that `existingText` lacks. */
function getNewText(block: RecognizedBlock, existingText: string): string {
  const sentences = splitSentences(joinLines(block))
  return sentences.filter((sentence) => !containsText(existingText, sentence)).join(" ")
}

function removeIngredients(draft: Draft, blockRegion: Box): Draft {
  const keptIndexes = [...draft.ingredients.keys()].filter((index) => {
    const region = draft.ingredientRegions?.[index]
    return !region || !containsCenter(blockRegion, region)
  })
  return {
    ...draft,
    ingredients: keptIndexes.map((index) => draft.ingredients[index]),
    ingredientRegions: keptIndexes.map((index) => draft.ingredientRegions?.[index] ?? null),
    doubtful: keptIndexes.flatMap((index, newIndex) =>
      isDoubtfulIngredient(draft, index) ? newIndex : [],
    ),
  }
}

function removeSteps(draft: Draft, block: RecognizedBlock): Draft {
  const blockText = joinLines(block)
  return { ...draft, steps: draft.steps.filter((step) => !containsText(blockText, step)) }
}

function addIngredients(draft: Draft, block: RecognizedBlock, locateBox: LocateBox): Draft {
  const regions = draft.ingredientRegions ?? []
  const lines = block.lines
    .map((line) => ({
      text: stripBullet(tidyLine(repairNumbers(line.text))),
      sources: [line],
      region: { pageIndex: 0, ...locateBox(line.box) },
    }))
    .filter((line) => !regions.some((region) => region && containsCenter(region, line.region)))
  const addition: Draft = {
    title: "",
    ingredients: lines.map(({ text }) => text),
    ingredientRegions: lines.map(({ region }) => region),
    doubtful: findDoubtfulAmounts(lines),
    steps: [],
  }
  return appendDraft(draft, addition, 0)
}

function addStep(draft: Draft, block: RecognizedBlock): Draft {
  const step = getNewText(block, draft.steps.join(" "))
  if (step === "") return draft
  const isDoubtful = hasMisreadNumber(step) || block.lines.some((line) => line.hasDoubtfulNumber)
  return { ...draft, steps: [...draft.steps, step], needsReview: draft.needsReview || isDoubtful }
}

/**
 * Moves a block of a one-page photo to `field`. It replaces the title, or follows what another
 * field holds. It leaves the ingredients or steps that it was read into, and is never added twice.
 */
export function sendBlock(
  draft: Draft,
  block: RecognizedBlock,
  field: TargetField,
  locateBox: LocateBox,
): Draft {
  if (field === "ingredients") return addIngredients(removeSteps(draft, block), block, locateBox)
  const withoutIngredients = removeIngredients(draft, locateBox(block.box))
  if (field === "steps") return addStep(withoutIngredients, block)
  const remainder = removeSteps(withoutIngredients, block)
  if (field === "title") return { ...remainder, title: formatTitle(joinLines(block)) }
  const notes = [draft.notes, getNewText(block, draft.notes ?? "")].filter(Boolean).join("\n\n")
  return { ...remainder, notes }
}
