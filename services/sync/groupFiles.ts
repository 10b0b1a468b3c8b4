import type { DriveFile } from "../contracts/drive"

/** Groups files by the key of their name. A file whose key is undefined is left out. */
export function groupFiles(
  files: readonly DriveFile[],
  getKey: (name: string) => string | undefined,
): Map<string, DriveFile[]> {
  const filesByKey = new Map<string, DriveFile[]>()
  for (const file of files) {
    const key = getKey(file.name)
    if (key !== undefined) filesByKey.set(key, [...(filesByKey.get(key) ?? []), file])
  }
  return filesByKey
}

/** Of duplicates, every device keeps the first in this order, so no two delete each other's copy. */
export function sortFilesById(files: readonly DriveFile[]): DriveFile[] {
  return [...files].sort((first, second) => (first.id < second.id ? -1 : 1))
}
