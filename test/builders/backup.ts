import { createMemorySource } from "@/kitchen/exchange/archive/byteSource"
import { openBackup } from "@/kitchen/exchange/backup/openBackup"
import { hashContent } from "@/kitchen/text/hashContent"
import { restoreBackup } from "@/services/backup/restoreBackup"
import { writeBackup } from "@/services/backup/writeBackup"
import { unzipSync, zipSync } from "fflate"

const ignoreProgress = async () => {}

/** `context` is a result of `createWriteContext`. */
export async function createBackupBytes(context) {
  const chunks: Uint8Array[] = []
  await writeBackup(context.services, async (chunk) => void chunks.push(chunk), ignoreProgress)
  return new Uint8Array(Buffer.concat(chunks))
}

export async function restoreBackupBytes(
  { records, services },
  bytes,
  reportProgress = ignoreProgress,
) {
  const { backup } = await openBackup(createMemorySource(bytes))
  const hashBytes = async (content) => hashContent(content)
  return restoreBackup({ records, services: { ...services, hashBytes } }, backup, reportProgress)
}

/** A copy of a zip in which the entry `name` holds `text`. */
export function replaceZipEntry(bytes: Uint8Array, name: string, text: string) {
  return zipSync({ ...unzipSync(bytes), [name]: new TextEncoder().encode(text) })
}
