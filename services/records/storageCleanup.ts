import { findImageRefs } from "@/kitchen/recipe/findImageRefs"
import { listImageRefs } from "@/kitchen/recipe/recipe"
import type { CoreServices } from "../contracts/core"
import { TRASH_RETENTION_DAYS, getTrashKey, loadTrashEntries } from "./trash"

const MILLISECONDS_PER_DAY = 86_400_000

/**
 * Deletes those of `candidateRefs` that no stored value names. Images are shared by content, so
 * every record, trash entry, unfinished edit and scan is searched. The cost is that of one load.
 */
export async function deleteUnreferencedImages(
  { storage, images }: Pick<CoreServices, "storage" | "images">,
  candidateRefs: readonly string[],
): Promise<void> {
  const unreferencedRefs = new Set(candidateRefs)
  if (unreferencedRefs.size === 0) return
  for (const [, value] of await storage.listEntries("")) {
    for (const imageRef of findImageRefs(value)) unreferencedRefs.delete(imageRef)
  }
  for (const imageRef of unreferencedRefs) await images.deleteImage(imageRef)
}

export async function deleteExpiredTrash(
  services: Pick<CoreServices, "storage" | "images" | "system">,
): Promise<void> {
  const cutoffTime = services.system.getTime() - TRASH_RETENTION_DAYS * MILLISECONDS_PER_DAY
  const entries = await loadTrashEntries(services.storage)
  const expiredEntries = entries.filter((entry) => Date.parse(entry.deletedAt) < cutoffTime)
  if (expiredEntries.length === 0) return
  await services.storage.writeItems(expiredEntries.map(({ id }) => [getTrashKey(id), undefined]))
  const imageRefs = expiredEntries.flatMap((entry) => listImageRefs(entry.version))
  await deleteUnreferencedImages(services, imageRefs)
}
