import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  createPaprikaExport,
  createZip,
  readContent,
  readRecipes,
} from "@/test/builders/exportFiles"
import * as texts from "@/test/builders/exportTexts"
import { createDraft } from "@/test/builders/recipe"
import { buildRecipeFields } from "../recipe/buildRecipeFields"
import { MAX_RECIPE_TEXT_LENGTH } from "../recipe/limits"
import { isRecipeFields } from "../recipe/recipeGuard"
import type { FileReadResult } from "./readFiles"

const PARAMETERS = { seed: 6, numRuns: 150 }
const FIELD_NAMES = `name title ingredients directions instructions steps images photos photo_data
  categories tags servings serves yield ingredient quantity amount quantityType order step
  recipeIngredient keywords image recipes pages`.split(/\s+/)

function listDrafts(result: FileReadResult) {
  return result.kind === "ok" ? result.items.map(({ draft }) => draft) : []
}

async function expectStorableDrafts(content: Parameters<typeof readContent>[0]) {
  for (const draft of listDrafts(await readContent(content))) {
    const fields = buildRecipeFields(draft, { sourceType: "manual" }, "2027-01-01T00:00:00.000Z")
    expect(JSON.parse(JSON.stringify(fields))).toSatisfy(isRecipeFields)
  }
}

describe("readFiles", () => {
  it("never returns an altered recipe from a corrupted zip", async () => {
    const zip = createZip({ a: createPaprikaExport([createDraft()]), b: texts.MEAL_MASTER_TEXT })
    const { drafts: originalDrafts } = await readRecipes(zip)
    const changes = fc.array(fc.tuple(fc.nat(zip.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    })
    const property = fc.asyncProperty(changes, async (byteChanges) => {
      const corruptedZip = zip.slice()
      for (const [index, value] of byteChanges) corruptedZip[index] = value
      expect(originalDrafts).toEqual(
        expect.arrayContaining(listDrafts(await readContent(corruptedZip))),
      )
    })
    await fc.assert(property, PARAMETERS)
  })

  it("refuses a zip that is cut short at any point", async () => {
    const zip = createPaprikaExport([createDraft(), createDraft()])
    const property = fc.asyncProperty(fc.nat(zip.length - 1), async (length) => {
      expect((await readContent(zip.subarray(0, length))).kind).toBe("refused")
    })
    await fc.assert(property, PARAMETERS)
  })

  it("gives only storable drafts for a text with any part replaced", async () => {
    const sample = fc.constantFrom(...Object.values(texts))
    const property = fc.asyncProperty(
      sample,
      fc.nat(1200),
      fc.nat(200),
      fc.string(),
      (text, start, length, insertion) =>
        expectStorableDrafts(text.slice(0, start) + insertion + text.slice(start + length)),
    )
    await fc.assert(property, PARAMETERS)
  })

  it("gives only storable drafts for JSON fields of any type", async () => {
    const createFields = (value: fc.Arbitrary<unknown>) =>
      fc.dictionary(fc.constantFrom(...FIELD_NAMES), value)
    const leaf = fc.jsonValue({ maxDepth: 1 })
    const fields = createFields(
      fc.oneof(leaf, fc.array(createFields(fc.oneof(leaf, createFields(leaf))), { maxLength: 2 })),
    )
    const base = fc.constantFrom<object>(
      { name: "A", uid: "1" },
      { name: "A", folderIDs: [] },
      { title: "A", wantToCook: false },
      { name: "A", "@type": "Recipe" },
      { version: 1 },
    )
    const property = fc.asyncProperty(base, fields, (first, second) =>
      expectStorableDrafts({ ...first, ...second }),
    )
    await fc.assert(property, PARAMETERS)
  })

  it("accounts for every recipe, whichever are overlong", async () => {
    const longSteps = ["Stir. ".repeat(MAX_RECIPE_TEXT_LENGTH / 5)]
    const property = fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 5 }), async (flags) => {
      const drafts = [false, ...flags].map((isLong, index) =>
        createDraft({ title: `Dish ${index}`, ...(isLong && { steps: longSteps }) }),
      )
      expect(await readRecipes(createPaprikaExport(drafts))).toMatchObject({
        drafts: drafts.filter(({ steps }) => steps !== longSteps),
        skipped: drafts
          .filter(({ steps }) => steps === longSteps)
          .map(({ title }) => ({ name: title, reason: "too-long" })),
      })
    })
    await fc.assert(property, { ...PARAMETERS, numRuns: 10 })
  })
})
