import { isNumber, isObject, isString, isTimestamp } from "../../records/guards"
import {
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
  parseRecord,
} from "../../records/parseRecord"
import { decodeText } from "../../text/decodeText"
import { parseJson } from "../../text/parseJson"
import type { ByteSource } from "../archive/byteSource"
import { type ZipEntry, openZip } from "../archive/openZip"
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupManifest,
  IMAGE_DIRECTORY,
  MANIFEST_NAME,
  QUARANTINE_NAME,
  RECORD_DIRECTORY,
  findManifestEntry,
} from "./backupFormat"

interface BackupRecords {
  recordsByType: { [Type in RecordType]: RecordOf<Type>[] }
  newerFormatCount: number
  /** Records that the manifest counts and that could not be read. */
  damagedRecordCount: number
}

/** Reads on demand. What is corrupt or invalid is left out of each result. */
export interface Backup {
  manifest: BackupManifest
  readRecords(): Promise<BackupRecords>
  readQuarantine(): Promise<[key: string, value: string][]>
  readImage(imageRef: string): Promise<Uint8Array | undefined>
}

interface BackupOpenFailure {
  kind: "not-a-backup" | "newer-version" | "damaged" | "encrypted" | "too-large"
}

export type BackupOpenResult = { kind: "ok"; backup: Backup } | BackupOpenFailure

async function readJson(entry: ZipEntry | undefined): Promise<unknown> {
  const bytes = await entry?.readBytes()
  return bytes && parseJson(decodeText(bytes))
}

async function readJsonArray(entry: ZipEntry | undefined): Promise<unknown[]> {
  const value = await readJson(entry)
  return Array.isArray(value) ? value : []
}

function isManifest(value: unknown): value is BackupManifest {
  return (
    isObject(value) &&
    value.format === BACKUP_FORMAT &&
    value.version === BACKUP_VERSION &&
    isTimestamp(value.createdAt) &&
    [value.recipeCount, value.recordCount, value.imageCount].every(isNumber)
  )
}

function isKeyValuePair(value: unknown): value is [string, string] {
  return Array.isArray(value) && isString(value[0]) && isString(value[1])
}

async function readRecords(
  entries: ZipEntry[],
  directory: string,
  expectedCount: number,
): Promise<BackupRecords> {
  const recordsByType: Record<string, unknown[]> = {}
  let newerFormatCount = 0
  for (const type of RECORD_TYPES) {
    recordsByType[type] = []
    for (const entry of entries.filter(({ name }) => name.startsWith(`${directory}${type}/`))) {
      for (const value of await readJsonArray(entry)) {
        const parsed = parseRecord(type, value)
        if (parsed.kind === "ok") recordsByType[type].push(parsed.record)
        if (parsed.kind === "newer-format") newerFormatCount += 1
      }
    }
  }
  const readCount = Object.values(recordsByType).flat().length + newerFormatCount
  return {
    recordsByType: recordsByType as BackupRecords["recordsByType"],
    newerFormatCount,
    damagedRecordCount: Math.max(0, expectedCount - readCount),
  }
}

function createBackup(manifest: BackupManifest, entries: ZipEntry[], rootPrefix: string): Backup {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]))
  const findEntry = (name: string): ZipEntry | undefined => entriesByName.get(rootPrefix + name)
  return {
    manifest,
    readRecords: () => readRecords(entries, rootPrefix + RECORD_DIRECTORY, manifest.recordCount),
    readQuarantine: async () =>
      (await readJsonArray(findEntry(QUARANTINE_NAME))).filter(isKeyValuePair),
    readImage: async (imageRef) => findEntry(IMAGE_DIRECTORY + imageRef)?.readBytes(),
  }
}

/** Reads only the zip's directory and the manifest. Rejects only where `source` does. */
export async function openBackup(source: ByteSource): Promise<BackupOpenResult> {
  const zip = await openZip(source)
  if (zip.kind !== "ok") return { kind: zip.kind === "not-a-zip" ? "not-a-backup" : zip.kind }
  const manifestEntry = findManifestEntry(zip.entries)
  if (!manifestEntry) return { kind: "not-a-backup" }

  const manifest = await readJson(manifestEntry)
  if (isObject(manifest) && isNumber(manifest.version) && manifest.version > BACKUP_VERSION) {
    return { kind: "newer-version" }
  }
  if (!isManifest(manifest)) return { kind: "damaged" }
  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length)
  return { kind: "ok", backup: createBackup(manifest, zip.entries, rootPrefix) }
}
