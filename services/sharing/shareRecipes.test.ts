import { readText } from "@/kitchen/reading/text/readText"
import { SAMPLE_RECIPES } from "@/kitchen/samples/sampleRecipes"
import { createRecipeFields } from "@/test/builders/recipe"
import { expect, test } from "vitest"
import { buildMessageText } from "./shareRecipes"

function buildMessage(recipes) {
  return buildMessageText({ recipes, categories: [], includesNotes: false, includesPages: true })
}

test.each(SAMPLE_RECIPES)("a message of $title can be pasted back into the app", (draft) => {
  const { title, ingredients, steps, servings, prepMin, cookMin } = draft
  const expected = JSON.parse(
    JSON.stringify({ title, ingredients, steps, servings, prepMin, cookMin }),
  )
  expect(readText(buildMessage([createRecipeFields(draft)]))).toMatchObject(expected)
})

test("a message omits the notes on request", () => {
  expect(buildMessage([createRecipeFields({ notes: "private" })])).not.toContain("private")
})

test("a selection that is too long for a message gives no text", () => {
  const recipe = createRecipeFields({ steps: ["Stir. ".repeat(1000)] })
  expect(buildMessage(Array(20).fill(recipe))).toBeUndefined()
})
