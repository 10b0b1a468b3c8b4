import type { Draft } from "@/kitchen/recipe/draft"
import { hashContent } from "@/kitchen/text/hashContent"
import type { Drive } from "@/services/contracts/drive"
import { type RecipeInput, addRecipes } from "@/services/records/draftWrites"
import { patchRecords } from "@/services/records/recordWrites"
import { type SyncPassOptions, runSyncPass } from "@/services/sync/runSyncPass"
import { createFakeSystem } from "../fakes/fakeSystem"
import { createWriteContext } from "./writeContext"

export type SyncDevice = ReturnType<typeof createSyncDevice>

/** A device with in-memory storage that runs the real repository and sync pass against `drive`. */
export function createSyncDevice(name: string, drive: Drive) {
  const { records, loadRecipes, services: coreServices } = createWriteContext()
  // Ids must differ between devices.
  coreServices.system.createId = createFakeSystem(name).createId
  const services = { ...coreServices, hashBytes: async (bytes: Uint8Array) => hashContent(bytes) }
  const skippedFiles = new Map()

  return {
    name,
    services,
    records,
    loadRecipes,
    listTitles: async () => (await loadRecipes()).map((recipe) => recipe.title).sort(),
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
    async addImage(content: string | Uint8Array) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
      const imageRef = `${hashContent(bytes)}.jpg`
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
