import { createEmptyRecord, saveVersion } from "@/kitchen/records/record"
import { hashContent } from "@/kitchen/text/hashContent"
import { type Drive, type DriveResult, FOLDER_MIME_TYPE } from "@/services/contracts/drive"
import { createUploader } from "@/services/drive/createUploader"
import { listAllFiles } from "@/services/drive/listAllFiles"
import { decode } from "base64-arraybuffer"
import type { Clip } from "./clip"

/** Only creates files. A retry after a lost reply creates an identical file, which sync removes. */
export async function uploadClip(drive: Drive, clip: Clip): Promise<DriveResult<unknown>> {
  const folders = await listAllFiles(drive, { mimeType: FOLDER_MIME_TYPE })
  if (folders.kind !== "ok") return folders
  const uploader = createUploader(drive, folders.value)

  const fields = { ...clip.fields }
  if (clip.imageBase64) {
    const bytes = new Uint8Array(decode(clip.imageBase64))
    fields.imageRef = `${hashContent(bytes)}.jpg`
    const imageFile = await uploader.uploadImageFile(fields.imageRef, bytes)
    if (imageFile.kind !== "ok") return imageFile
  }
  const stamp = { rev: clip.rev, now: Date.parse(fields.createdAt) }
  const record = saveVersion(createEmptyRecord(clip.id), fields, [], stamp)
  return uploader.uploadRecordFile("recipe", record)
}
