import { CARDS } from "@/test/builders/scanCards"
import { expect, test } from "vitest"
import { readScannedPages } from "../reading/photo/readScannedPages"
import type { Box } from "../reading/photo/recognizedPage"
import { locateBox } from "./regions"
import { sendBlock } from "./sendBlock"

const card = CARDS.misreadScones
const [titleBlock, ingredientsBlock, stepsBlock] = card.blocks
const [readDraft] = readScannedPages([card])
const emptyDraft = { title: "", ingredients: [], steps: [] }
const locateOnCard = (box: Box) => locateBox(box, card)
const STEPS_TEXT = "Mix everything into a soft dough. Bake for 15 minutes."

test.each([
  ["title", titleBlock, "Cheese Scones"],
  ["ingredients", ingredientsBlock, ["2 cups flour", "% cup grated cheese", "3 eggs"]],
  ["steps", stepsBlock, [STEPS_TEXT]],
  ["notes", stepsBlock, STEPS_TEXT],
] as const)("fills the %s of an empty draft", (field, block, expected) => {
  expect(sendBlock(emptyDraft, block, field, locateOnCard)[field]).toEqual(expected)
})

test.each([
  ["ingredients", ingredientsBlock],
  ["steps", stepsBlock],
] as const)("does not repeat %s that were already read", (field, block) => {
  expect(sendBlock(readDraft, block, field, locateOnCard)[field]).toEqual(readDraft[field])
})

test.each([
  ["ingredients", ingredientsBlock],
  ["steps", stepsBlock],
] as const)("a block sent to the notes leaves the %s", (field, block) => {
  expect(sendBlock(readDraft, block, "notes", locateOnCard)[field]).toEqual([])
})

test("a misread amount is doubtful when it is sent", () => {
  expect(sendBlock(emptyDraft, ingredientsBlock, "ingredients", locateOnCard).doubtful).toEqual([1])
})
