import { createDraft } from "@/test/builders/recipe"
import { createWriteContext } from "@/test/builders/writeContext"
import { expect, test } from "vitest"
import { addRecipes } from "./draftWrites"
import { restoreRecipe } from "./recipeWrites"
import { deleteRecords } from "./recordWrites"
import { deleteExpiredTrash } from "./storageCleanup"
import { loadTrashEntries } from "./trash"

const DAY_MS = 86_400_000
const imageRef = `${"a".repeat(32)}.jpg`
const input = { id: "loaf", sourceType: "manual" as const, draft: createDraft(), imageRef }

async function createContextWithDeletedRecipe() {
  const context = createWriteContext()
  await context.services.images.writeImageBytes(imageRef, new Uint8Array([1]))
  await addRecipes(context, [input])
  await deleteRecords(context.records, "recipe", ["loaf"])
  return context
}

test("a deleted recipe is restored with its image", async () => {
  const context = await createContextWithDeletedRecipe()
  await restoreRecipe(context, "loaf")
  expect(await context.loadRecipes()).toMatchObject([
    { title: "Lemon Loaf", imageRef, earlierVersions: [] },
  ])
})

test("restoring removes the trash entry", async () => {
  const context = await createContextWithDeletedRecipe()
  await restoreRecipe(context, "loaf")
  expect(await loadTrashEntries(context.services.storage)).toEqual([])
})

test.each([
  [29, 1],
  [31, 0],
])("after %i days, %i trash entries and images remain", async (dayCount, expectedCount) => {
  const { services } = await createContextWithDeletedRecipe()
  services.system.time += dayCount * DAY_MS
  await deleteExpiredTrash(services)
  expect(await loadTrashEntries(services.storage)).toHaveLength(expectedCount)
  expect(await services.images.listImageRefs()).toHaveLength(expectedCount)
})

test("expiry keeps an image that another recipe uses", async () => {
  const context = await createContextWithDeletedRecipe()
  await addRecipes(context, [{ ...input, id: "copy" }])
  context.services.system.time += 31 * DAY_MS
  await deleteExpiredTrash(context.services)
  expect(await context.services.images.listImageRefs()).toEqual([imageRef])
})
