import type { Draft } from "../recipe/draft"
import { changeIngredient, confirmIngredient, isDoubtfulIngredient } from "./draftEdits"
import type { ScanCandidate } from "./scanBatch"

/** Identifies each ingredient line by its position and recognised text, in any grouping of pages. */
function listLineKeys({ originalDraft, draft, pageIds }: ScanCandidate): string[] {
  return originalDraft.ingredients.map((text, index) => {
    const region = draft.ingredientRegions?.[index]
    const position = region && [pageIds[region.pageIndex], region.x.toFixed(3), region.y.toFixed(3)]
    return JSON.stringify([position, text])
  })
}

function carryLines(draft: Draft, lineKeys: string[], source: ScanCandidate): Draft {
  return listLineKeys(source).reduce((current, key, sourceIndex) => {
    const index = lineKeys.indexOf(key)
    if (index < 0) return current
    const changed = changeIngredient(current, index, source.draft.ingredients[sourceIndex])
    const wasConfirmed =
      isDoubtfulIngredient(source.originalDraft, sourceIndex) &&
      !isDoubtfulIngredient(source.draft, sourceIndex)
    return wasConfirmed ? confirmIngredient(changed, index) : changed
  }, draft)
}

/** Copies the user's corrections from the `outdated` candidates, as after a split or a merge. */
export function carryCorrections(
  candidate: ScanCandidate,
  outdated: ScanCandidate[],
): ScanCandidate {
  const lineKeys = listLineKeys(candidate)
  const draft = outdated.reduce(
    (current, source) => carryLines(current, lineKeys, source),
    candidate.draft,
  )
  const titleSource = outdated.find(
    ({ pageIds, originalDraft }) =>
      pageIds[0] === candidate.pageIds[0] && originalDraft.title === draft.title,
  )
  return { ...candidate, draft: { ...draft, title: titleSource?.draft.title ?? draft.title } }
}
