import { createDraft } from "@/test/builders/recipe"
import { createWriteContext } from "@/test/builders/writeContext"
import { expect, test } from "vitest"
import { ensureCategories, loadCategories } from "./categoryWrites"
import { addRecipes, saveEditedRecipe } from "./draftWrites"
import { addSampleRecipes, removeSampleRecipes } from "./sampleWrites"

const createInput = (draft = {}) => ({
  id: "loaf",
  sourceType: "manual" as const,
  draft: createDraft(draft),
})

test("adding the same id twice stores one version", async () => {
  const context = createWriteContext()
  await Promise.all([addRecipes(context, [createInput()]), addRecipes(context, [createInput()])])
  expect(await context.loadRecipes()).toMatchObject([{ id: "loaf", earlierVersions: [] }])
})

test("category names that differ only in case share one category", async () => {
  const context = createWriteContext()
  await addRecipes(context, [createInput({ categoryNames: ["Baking", " BAKING ", ""] })])
  expect((await context.records.loadRecords("category")).storedRecords).toHaveLength(1)
})

test("two edits of the same version are both kept", async () => {
  const context = createWriteContext()
  await addRecipes(context, [createInput()])
  const [{ rev }] = await context.loadRecipes()
  await saveEditedRecipe(context, createInput({ title: "First edit" }), rev)
  await saveEditedRecipe(context, createInput({ title: "Second edit" }), rev)
  expect(await context.loadRecipes()).toMatchObject([
    { title: "Second edit", earlierVersions: [{ title: "First edit" }] },
  ])
})

test("an edit can clear an optional field", async () => {
  const context = createWriteContext()
  await addRecipes(context, [createInput({ prepMin: 10 })])
  const [{ rev }] = await context.loadRecipes()
  await saveEditedRecipe(context, createInput(), rev)
  expect((await context.loadRecipes())[0].prepMin).toBeUndefined()
})

test("a full disk is reported as such", async () => {
  const context = createWriteContext()
  context.services.storage.writeError = new Error("database or disk is full (code 13 SQLITE_FULL)")
  expect(await addRecipes(context, [createInput()])).toEqual({ kind: "storage-full" })
})

test("a record of a later format is not overwritten", async () => {
  const context = createWriteContext()
  const storedText = JSON.stringify({ record: { format: 2, id: "loaf" } })
  context.services.storage.items.set("record/recipe/loaf", storedText)
  expect(await saveEditedRecipe(context, createInput(), undefined)).toEqual({
    kind: "storage-error",
  })
  expect(context.services.storage.items.get("record/recipe/loaf")).toBe(storedText)
})

test("an edited sample is not deleted with the samples", async () => {
  const context = createWriteContext()
  await addSampleRecipes(context)
  const [{ id, rev }] = await context.loadRecipes()
  await saveEditedRecipe(context, { ...createInput(), id, sourceType: "sample" }, rev)
  await removeSampleRecipes(context, await context.loadRecipes())
  expect(await context.loadRecipes()).toMatchObject([{ id }])
})

test("deleting the samples keeps only the categories that the user made or uses", async () => {
  const context = createWriteContext()
  await ensureCategories(context, ["Breakfast"])
  await addSampleRecipes(context)
  await addRecipes(context, [createInput({ categoryNames: ["Baking"] })])
  await removeSampleRecipes(context, await context.loadRecipes())
  expect(await loadCategories(context.records)).toMatchObject([
    { name: "Breakfast" },
    { name: "Baking" },
  ])
})
