import { createDraft } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { fitDraftToLimits } from "./draft"

const createLines = (count: number) =>
  Array.from({ length: count }, (_, index) => `line ${index + 1}`)

test("a draft within the limits is not flagged", () => {
  expect(fitDraftToLimits(createDraft({ steps: createLines(60) })).needsReview).toBe(false)
})

test.each([
  ["ingredients", 100],
  ["steps", 60],
] as const)("%s past %i move to the notes, flagged", (listName, limit) => {
  expect(
    fitDraftToLimits(createDraft({ [listName]: createLines(limit + 1), notes: "Keeps well." })),
  ).toMatchObject({
    [listName]: createLines(limit),
    notes: `Keeps well.\n\nline ${limit + 1}`,
    needsReview: true,
  })
})

test("headings do not count towards a limit", () => {
  const steps = ["For the dough:", ...createLines(60)]
  expect(fitDraftToLimits(createDraft({ steps })).steps).toEqual(steps)
})

test("a long title is shortened and kept whole in the notes", () => {
  const title = "x".repeat(121)
  expect(fitDraftToLimits(createDraft({ title }))).toMatchObject({
    title: `${"x".repeat(119)}…`,
    notes: title,
  })
})

test("servings past 50 become a yield instead of being clamped", () => {
  expect(fitDraftToLimits(createDraft({ servings: 72 }))).toMatchObject({
    servings: undefined,
    yieldText: "72",
  })
})
