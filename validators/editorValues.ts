import { parseDuration } from "@/kitchen/reading/parseDuration"
import type { Draft, PageRegion } from "@/kitchen/recipe/draft"
import { formatHeading, getHeadingText, isHeading } from "@/kitchen/recipe/sections"
import type { RecipeInput } from "@/services/records/draftWrites"

export interface EditorLine {
  text: string
  isHeading: boolean
  isDoubtful?: boolean
  region?: PageRegion
}

export type LineListName = "ingredients" | "steps"

/** The Editor's form state. Numbers are kept as typed until they are saved. */
export interface EditorValues {
  title: string
  categoryIds: string[]
  imageRef: string
  servings: string
  yieldText: string
  prepMin: string
  cookMin: string
  totalMin: string
  ingredients: EditorLine[]
  steps: EditorLine[]
  notes: string
  sourceUrl: string
  needsReview: boolean
}

type EditableInput = Pick<RecipeInput, "draft" | "categoryIds" | "imageRef">

export function createEditorLine(line: string): EditorLine {
  return isHeading(line)
    ? { text: getHeadingText(line), isHeading: true }
    : { text: line, isHeading: false }
}

export function formatEditorLine(line: EditorLine): string {
  return line.isHeading ? formatHeading(line.text) : line.text.trim()
}

export function listFilledLines(lines: EditorLine[]): EditorLine[] {
  return lines.filter((line) => line.text.trim() !== "")
}

function createEditorLines(lines: string[]): EditorLine[] {
  return (lines.length > 0 ? lines : [""]).map(createEditorLine)
}

export function createEditorValues({ draft, categoryIds, imageRef }: EditableInput): EditorValues {
  // A total that only repeats prep plus cook is dropped, so that it follows an edit of either.
  const isTotalDerived = draft.totalMin === (draft.prepMin ?? 0) + (draft.cookMin ?? 0)
  return {
    title: draft.title,
    categoryIds: categoryIds ?? [],
    imageRef: imageRef ?? "",
    servings: `${draft.servings ?? ""}`,
    yieldText: draft.yieldText ?? "",
    prepMin: `${draft.prepMin ?? ""}`,
    cookMin: `${draft.cookMin ?? ""}`,
    totalMin: isTotalDerived ? "" : `${draft.totalMin ?? ""}`,
    ingredients: createEditorLines(draft.ingredients).map((line, index) =>
      draft.doubtful?.includes(index)
        ? { ...line, isDoubtful: true, region: draft.ingredientRegions?.[index] ?? undefined }
        : line,
    ),
    steps: createEditorLines(draft.steps),
    notes: draft.notes ?? "",
    sourceUrl: draft.sourceUrl ?? "",
    needsReview: draft.needsReview ?? false,
  }
}

export function parseEditorValues(values: EditorValues): EditableInput {
  const ingredients = listFilledLines(values.ingredients)
  const draft: Draft = {
    title: values.title,
    ingredients: ingredients.map(formatEditorLine),
    steps: listFilledLines(values.steps).map(formatEditorLine),
    notes: values.notes,
    servings: Number(values.servings) || undefined,
    yieldText: values.yieldText,
    prepMin: parseDuration(values.prepMin),
    cookMin: parseDuration(values.cookMin),
    totalMin: parseDuration(values.totalMin),
    sourceUrl: values.sourceUrl.trim(),
    needsReview: values.needsReview,
    doubtful: ingredients.flatMap((line, index) => (line.isDoubtful ? [index] : [])),
    ingredientRegions: ingredients.map((line) => line.region ?? null),
  }
  return { draft, categoryIds: values.categoryIds, imageRef: values.imageRef || undefined }
}
