import { t } from "@/i18n"
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupManifest,
  IMAGE_DIRECTORY,
  MANIFEST_NAME,
  QUARANTINE_NAME,
  RECORD_DIRECTORY,
} from "@/kitchen/exchange/backup/backupFormat"
import type { ZipWriter } from "@/kitchen/exchange/backup/createZipWriter"
import { writeDocumentHtml } from "@/kitchen/pages/writeDocumentHtml"
import { RECORD_TYPES } from "@/kitchen/records/parseRecord"
import { buildFileName } from "@/kitchen/text/buildFileName"
import { splitIntoBatches } from "@/kitchen/text/splitIntoBatches"
import type { ReportProgress } from "@/kitchen/text/progress"
import type { CoreServices } from "../contracts/core"
import type { WriteFileChunk } from "../contracts/sharing"
import { buildCookbookDocument } from "../sharing/buildDocuments"
import { loadStorageSnapshot } from "./loadStorageSnapshot"

const RECORDS_PER_ENTRY = 100

function addJson(zip: ZipWriter, name: string, value: unknown): Promise<void> {
  return zip.addText(name, (write) => write(JSON.stringify(value)))
}

/** Streams a backup to `write`. `missingImageCount` counts named images that are not on the device. */
export async function writeBackup(
  { storage, images, system }: Pick<CoreServices, "storage" | "images" | "system">,
  write: WriteFileChunk,
  reportProgress: ReportProgress,
): Promise<{ missingImageCount: number }> {
  const { createZipWriter } = await import("../lazyLogic")
  const imageRefsByBytes = new WeakMap<Uint8Array, string>()
  const zip = createZipWriter((chunk) => write(chunk, imageRefsByBytes.get(chunk)))
  const snapshot = await loadStorageSnapshot(storage)
  const { recordsByType, quarantine, imageRefs, recipes, categories } = snapshot
  const recordCount = Object.values(recordsByType).flat().length
  // The three stages are the records, the images and the readable pages.
  const reportStage = (stageIndex: number, fraction: number): Promise<void> =>
    reportProgress((stageIndex + fraction) / 3)

  let writtenRecordCount = 0
  for (const type of RECORD_TYPES) {
    const batches = splitIntoBatches(recordsByType[type], RECORDS_PER_ENTRY)
    for (const [index, batch] of batches.entries()) {
      await addJson(zip, `${RECORD_DIRECTORY}${type}/${index + 1}.json`, batch)
      writtenRecordCount += batch.length
      await reportStage(0, writtenRecordCount / recordCount)
    }
  }
  if (quarantine.length > 0) await addJson(zip, QUARANTINE_NAME, quarantine)

  const imagePathsByRef = new Map<string, string>()
  for (const [index, imageRef] of imageRefs.entries()) {
    await reportStage(1, index / imageRefs.length)
    // One unreadable file must not prevent the backup of everything else.
    const bytes = await images.readImageBytes(imageRef).catch(() => undefined)
    if (!bytes) continue
    imageRefsByBytes.set(bytes, imageRef)
    await zip.addBytes(IMAGE_DIRECTORY + imageRef, bytes)
    imagePathsByRef.set(imageRef, IMAGE_DIRECTORY + imageRef)
  }

  const pageDocument = buildCookbookDocument(
    { title: t("sharing.page.coverTitle"), recipes, categories },
    { includesPhoto: true, includesScans: () => true, includesNotes: true },
  )
  await zip.addText(buildFileName(pageDocument.title, "html"), (writeText) =>
    writeDocumentHtml(pageDocument, {
      write: writeText,
      loadImageUri: async ({ imageRef }) => imagePathsByRef.get(imageRef),
      reportProgress: (fraction) => reportStage(2, fraction),
    }),
  )

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(system.getTime()).toISOString(),
    recipeCount: recipes.length,
    recordCount,
    imageCount: imagePathsByRef.size,
  }
  await addJson(zip, MANIFEST_NAME, manifest)
  await zip.writeDirectory()
  return { missingImageCount: imageRefs.length - imagePathsByRef.size }
}
