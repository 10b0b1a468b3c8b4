import { isImageRef, listImageRefs } from "@/kitchen/recipe/recipe"
import type { RecordOf, RecordType } from "@/kitchen/records/parseRecord"
import type { Services } from "../contracts"
import type { DriveFile } from "../contracts/drive"
import { attemptWrite } from "../contracts/storage"
import type { Uploader } from "../drive/createUploader"
import { groupFiles, sortFilesById } from "./groupFiles"
import type { TransferQueue } from "./transferQueue"

const MAX_IMAGE_BYTE_COUNT = 20_000_000

export type ImageServices = Pick<Services, "images" | "hashBytes">

/** Transfers the images of one pass. An image's file is named by its ref, and never changes. */
export interface ImageSync {
  /** Resolves to false where an image of `record` is on this device and could not be uploaded. */
  uploadImagesOf(record: RecordOf<RecordType>): Promise<boolean>
  /** The images of `records` that are missing from one side, or are duplicated in Drive. */
  listUnsyncedImages(records: readonly RecordOf<RecordType>[]): Promise<string[]>
  syncImage(imageRef: string): Promise<void>
}

function listRecordImageRefs(record: RecordOf<RecordType>): string[] {
  return record.versions.flatMap((version) =>
    !version.deleted && "pages" in version ? listImageRefs(version) : [],
  )
}

export function createImageSync(
  { images, hashBytes }: ImageServices,
  queue: TransferQueue,
  uploader: Uploader,
  listedFiles: readonly DriveFile[],
): ImageSync {
  const filesByRef = groupFiles(listedFiles, (name) => (isImageRef(name) ? name : undefined))
  const uploadsByRef = new Map<string, Promise<boolean | undefined>>()

  async function ensureUploaded(imageRef: string): Promise<boolean | undefined> {
    if (filesByRef.has(imageRef)) return true
    const upload =
      uploadsByRef.get(imageRef) ??
      queue.runUpload(async () => {
        // Reading inside the queue keeps only a few images in memory at a time. An unreadable
        // image counts as absent, so that it holds back neither its recipe nor the pass.
        const bytes = await images.readImageBytes(imageRef).catch(() => undefined)
        const result = bytes && (await uploader.uploadImageFile(imageRef, bytes))
        return result && result.kind !== "ok" ? result : { kind: "ok", value: true }
      })
    uploadsByRef.set(imageRef, upload)
    return upload
  }

  async function readImageFile(file: DriveFile): Promise<Uint8Array | undefined> {
    const result = await queue.readFile<Uint8Array>(file, {
      maxByteCount: MAX_IMAGE_BYTE_COUNT,
      decodeBytes: async (bytes) =>
        `${await hashBytes(bytes)}.jpg` === file.name
          ? { kind: "ok", value: bytes }
          : { kind: "invalid" },
    })
    return result?.kind === "ok" ? result.value : undefined
  }

  async function syncImage(imageRef: string): Promise<void> {
    await ensureUploaded(imageRef)
    const files = sortFilesById(filesByRef.get(imageRef) ?? [])
    const contents = await Promise.all(files.map(readImageFile))
    const bytes = contents.find(Boolean)
    if (!bytes) return
    const write = await attemptWrite(() => images.writeImageBytes(imageRef, bytes))
    if (write.kind !== "ok") return queue.reportFailure(write.kind)
    const [, ...duplicates] = files.filter((_file, index) => contents[index])
    await queue.deleteFiles(duplicates)
  }

  return {
    uploadImagesOf: async (record) =>
      (await Promise.all(listRecordImageRefs(record).map(ensureUploaded))).every(Boolean),
    async listUnsyncedImages(records) {
      const localRefs = new Set(await images.listImageRefs())
      return [...new Set(records.flatMap(listRecordImageRefs))].filter((imageRef) => {
        const fileCount = filesByRef.get(imageRef)?.length ?? 0
        const expectedFileCount = localRefs.has(imageRef) ? 1 : 0
        return fileCount !== expectedFileCount && !uploadsByRef.has(imageRef)
      })
    },
    syncImage,
  }
}
