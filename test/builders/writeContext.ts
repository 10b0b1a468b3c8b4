import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import { createRecordRepository } from "@/services/records/recordRepository"
import { createFakeSystem } from "@/test/fakes/fakeSystem"
import { createMemoryImageStore } from "@/test/fakes/memoryImageStore"
import { createMemoryStorage } from "@/test/fakes/memoryStorage"

/** The real repository on in-memory services. */
export function createWriteContext() {
  const services = {
    storage: createMemoryStorage(),
    images: createMemoryImageStore(),
    system: createFakeSystem(),
  }
  const records = createRecordRepository(services.storage, services.system)

  async function loadRecipes() {
    const { storedRecords } = await records.loadRecords("recipe")
    return storedRecords.flatMap(({ record }) => getRecipeFromRecord(record) ?? [])
  }

  return { services, records, loadRecipes }
}
