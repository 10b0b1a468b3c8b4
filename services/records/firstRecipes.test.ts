import { createRecipeFields } from "@/test/builders/recipe"
import { createRecipeEntries } from "@/test/builders/storedRecipes"
import { createWriteContext } from "@/test/builders/writeContext"
import { expect, test } from "vitest"
import { loadFirstRecipes, storeFirstRecipeIds } from "./firstRecipes"
import { deleteRecords } from "./recordWrites"

async function createListedLibrary(recipeCount: number) {
  const context = createWriteContext()
  const { storage } = context.services
  await storage.writeItems(createRecipeEntries(Array(recipeCount).fill(createRecipeFields())))
  await storeFirstRecipeIds(storage, await context.loadRecipes())
  return context
}

test.each([
  [199, 0],
  [200, 24],
])("a library of %i recipes loads %i of them first", async (recipeCount, expectedCount) => {
  const { services } = await createListedLibrary(recipeCount)
  expect(await loadFirstRecipes(services.storage)).toHaveLength(expectedCount)
})

test("a recipe deleted since the list was displayed is not loaded", async () => {
  const { services, records } = await createListedLibrary(200)
  await deleteRecords(records, "recipe", ["recipe-1"])
  expect((await loadFirstRecipes(services.storage))[0].id).toBe("recipe-2")
})
