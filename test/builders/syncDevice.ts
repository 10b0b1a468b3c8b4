import type { Draft } from "@/kitchen/recipe/draft"
import { getRecipeFromRecord } from "@/kitchen/recipe/getRecipeFromRecord"
import { hashContent } from "@/kitchen/text/hashContent"
import type { Drive } from "@/services/contracts/drive"
import { type RecipeInput, addRecipes } from "@/services/records/draftWrites"
import { createRecordRepository } from "@/services/records/recordRepository"
import { patchRecords } from "@/services/records/recordWrites"
import { type SyncPassOptions, runSyncPass } from "@/services/sync/runSyncPass"
import { createFakeSystem } from "../fakes/fakeSystem"
import { createMemoryImageStore } from "../fakes/memoryImageStore"
import { createMemoryStorage } from "../fakes/memoryStorage"

export type SyncDevice = ReturnType<typeof createSyncDevice>

/** A device with in-memory storage that runs the real repository and sync pass against `drive`. */
export function createSyncDevice(name: string, drive: Drive) {
  const services = {
    storage: createMemoryStorage(),
    images: createMemoryImageStore(),
    system: createFakeSystem(name),
    computeImageRef: async (bytes: Uint8Array) => `${hashContent(bytes)}.jpg`,
  }
  const records = createRecordRepository(services.storage, services.system)
  const skippedFiles = new Map()

  async function listRecipes() {
    const { storedRecords } = await records.loadRecords("recipe")
    return storedRecords.flatMap(({ record }) => getRecipeFromRecord(record) ?? [])
  }

  return {
    name,
    services,
    records,
    listRecipes,
    listTitles: async () => (await listRecipes()).map((recipe) => recipe.title).sort(),
    /** Resolves to the new recipe's id. */
    async addRecipe(draft: Partial<Draft>, input: Partial<RecipeInput> = {}) {
      const id = services.system.createId()
      const fullDraft = { title: "Stew", ingredients: [], steps: [], ...draft }
      await addRecipes({ records, services }, [
        { id, draft: fullDraft, sourceType: "manual", ...input },
      ])
      return id
    },
    renameRecipe: (id: string, title: string) => patchRecords(records, "recipe", [id], { title }),
    /** Stores `content` as an image, and resolves to its ref. */
    async addImage(content: string) {
      const bytes = new TextEncoder().encode(content)
      const imageRef = await services.computeImageRef(bytes)
      await services.images.writeImageBytes(imageRef, bytes)
      return imageRef
    },
    runSync: (overrides: Partial<SyncPassOptions> = {}) =>
      runSyncPass({ drive, records, services, skippedFiles, onProgress: () => {}, ...overrides }),
  }
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.runSync()
}
