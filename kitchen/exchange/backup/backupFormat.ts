import type { ZipEntry } from "../archive/openZip"

export const BACKUP_FORMAT = "butterdish-backup"
export const BACKUP_VERSION = 1

export const MANIFEST_NAME = "butterdish-backup.json"
export const QUARANTINE_NAME = "quarantine.json"
export const IMAGE_DIRECTORY = "images/"
export const RECORD_DIRECTORY = "records/"

export interface BackupManifest {
  format: typeof BACKUP_FORMAT
  version: number
  createdAt: string
  /** Recipes that are not deleted. */
  recipeCount: number
  /** Records of every type, tombstones included. */
  recordCount: number
  imageCount: number
}

/** A backup that was unpacked and zipped again has its manifest inside a directory. */
export function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry | undefined {
  return entries.find(({ name }) => name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`))
}

export function isBackup(entries: readonly ZipEntry[]): boolean {
  return findManifestEntry(entries) !== undefined
}
