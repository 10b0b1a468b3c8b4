import type { ReportProgress } from "../text/progress"
import type { ByteSource, TemporaryFile } from "./archive/byteSource"
import { type EntryIndex, indexEntries } from "./archive/entryIndex"
import {
  MAX_ARCHIVE_DEPTH,
  MAX_ENTRY_COUNT,
  MAX_RECIPE_COUNT,
  MAX_UNPACKED_SIZE,
} from "./archive/limits"
import { type ZipEntry, openZip } from "./archive/openZip"
import { isBackup } from "./backup/backupFormat"
import { type ImportItem, createDocumentReader } from "./documentItems"
import { SIGNATURE_SIZE, classifyFile } from "./fileSignature"
import type { SkipReason, SkippedItem } from "./parsedRecipe"

/** The styles, scripts and fonts of exported pages. They are not read. */
const PAGE_RESOURCE_PATTERN = /\.(?:css|js|map|svg|ico|woff2?|ttf|eot|dtd|xsl)$/i
/** An export's table of contents holds no recipe, and is not reported as skipped. */
const CONTENTS_PAGE_PATTERN = /^index\.html?$/i

export interface NamedSource extends ByteSource {
  name: string
}

export interface ReadEnvironment {
  createTemporaryFile(): TemporaryFile
  reportProgress: ReportProgress
}

export type FileReadResult =
  | { kind: "ok"; items: ImportItem[]; skipped: SkippedItem[] }
  | { kind: "backup"; source: NamedSource }
  | { kind: "refused"; reason: SkipReason }

/** What has been found so far, in all of the files. */
interface Traversal extends ReadEnvironment {
  readDocumentItems: ReturnType<typeof createDocumentReader>
  items: ImportItem[]
  skipped: SkippedItem[]
  imageNames: string[]
  entryCount: number
  unpackedSize: number
  backups: NamedSource[]
}

/** An entry's position: the archives around it, and its share of the progress from 0 to 1. */
interface Scope {
  depth: number
  findEntry: EntryIndex
  progressStart: number
  progressSpan: number
}

/** An opened file has a `source`. An archive's entry must be unpacked to get one. */
type Entry = ZipEntry | (Omit<ZipEntry, "readChunks"> & { source: ByteSource })

function createFileEntry(file: NamedSource): Entry {
  return {
    name: file.name,
    size: file.size,
    readBytes: () => file.readRange(0, file.size),
    readPrefix: (byteCount) => file.readRange(0, Math.min(byteCount, file.size)),
    source: file,
  }
}

function getBaseName({ name }: Entry): string {
  return name.slice(name.lastIndexOf("/") + 1)
}

function exceedsLimits({ entryCount, unpackedSize, items, skipped }: Traversal): boolean {
  return (
    Math.max(entryCount, skipped.length) > MAX_ENTRY_COUNT ||
    unpackedSize > MAX_UNPACKED_SIZE ||
    items.length > MAX_RECIPE_COUNT
  )
}

async function unpackEntry(
  traversal: Traversal,
  entry: ZipEntry,
  scope: Scope,
): Promise<ByteSource | undefined> {
  const file = traversal.createTemporaryFile()
  const isIntact = await entry.readChunks(async (chunk) => {
    file.appendChunk(chunk)
    await traversal.reportProgress(scope.progressStart)
  })
  return isIntact ? file.openSource() : undefined
}

/** Resolves to the reason for skipping the archive as a whole, if there is one. */
async function visitArchive(
  traversal: Traversal,
  entry: Entry,
  scope: Scope,
): Promise<SkipReason | undefined> {
  if (scope.depth >= MAX_ARCHIVE_DEPTH) return "too-deep"
  const source = "source" in entry ? entry.source : await unpackEntry(traversal, entry, scope)
  if (!source) return "damaged"
  const zip = await openZip(source)
  if (zip.kind !== "ok") return zip.kind === "not-a-zip" ? "damaged" : zip.kind
  if (isBackup(zip.entries)) {
    traversal.backups.push({ ...source, name: getBaseName(entry) })
    return "backup"
  }

  traversal.entryCount += zip.entries.length
  traversal.unpackedSize += zip.entries.reduce((total, { size }) => total + size, 0)
  const entries = zip.entries.filter(({ name }) => !PAGE_RESOURCE_PATTERN.test(name))
  await visitEntries(traversal, entries, {
    ...scope,
    depth: scope.depth + 1,
    findEntry: indexEntries(entries),
  })
  return undefined
}

async function visitDocument(traversal: Traversal, entry: Entry, scope: Scope): Promise<void> {
  const { items, skipped, unpackedSize } = await traversal.readDocumentItems(entry, (path) =>
    scope.findEntry(entry.name, path),
  )
  traversal.unpackedSize += unpackedSize
  for (const item of items) traversal.items.push(item)
  for (const { name, reason } of skipped) {
    if (reason === "unrecognized" && CONTENTS_PAGE_PATTERN.test(getBaseName(entry))) continue
    traversal.skipped.push({ name: name || getBaseName(entry), reason })
  }
}

async function visitEntry(traversal: Traversal, entry: Entry, scope: Scope): Promise<void> {
  const name = getBaseName(entry)
  const prefix = await entry.readPrefix(SIGNATURE_SIZE)
  const fileType = prefix && classifyFile(prefix)
  if (fileType === "document") await visitDocument(traversal, entry, scope)
  else if (fileType === "image") traversal.imageNames.push(name)
  else if (fileType === "pdf") traversal.skipped.push({ name, reason: "image-or-pdf" })
  else {
    const reason = fileType === "zip" ? await visitArchive(traversal, entry, scope) : "damaged"
    if (reason) traversal.skipped.push({ name, reason })
  }
}

async function visitEntries(
  traversal: Traversal,
  entries: readonly Entry[],
  scope: Scope,
): Promise<void> {
  const progressSpan = scope.progressSpan / entries.length
  for (const [index, entry] of entries.entries()) {
    if (exceedsLimits(traversal)) return
    const progressStart = scope.progressStart + index * progressSpan
    await traversal.reportProgress(progressStart)
    await visitEntry(traversal, entry, { ...scope, progressStart, progressSpan })
  }
}

/** Where recipes have images, the image files are those and their thumbnails. */
function listSkippedItems({ items, skipped, imageNames }: Traversal): SkippedItem[] {
  if (items.some((item) => item.readImage)) return skipped
  return [...skipped, ...imageNames.map((name): SkippedItem => ({ name, reason: "image-or-pdf" }))]
}

/** Chooses the reason that tells the most about files that gave no recipe. */
function chooseRefusalReason(skipped: readonly SkippedItem[]): SkipReason {
  const reasons = [...new Set(skipped.map(({ reason }) => reason))]
  if (reasons.length === 1) return reasons[0]
  return (
    reasons.find((reason) => !["unrecognized", "image-or-pdf"].includes(reason)) ?? "unrecognized"
  )
}

/**
 * Lists the recipes in `files` and in the archives within them, one entry in memory at a time.
 * Rejects only where a file's reads or `environment` do.
 */
export async function readFiles(
  files: readonly NamedSource[],
  environment: ReadEnvironment,
): Promise<FileReadResult> {
  const traversal: Traversal = {
    ...environment,
    readDocumentItems: createDocumentReader(),
    items: [],
    skipped: [],
    imageNames: [],
    entryCount: 0,
    unpackedSize: 0,
    backups: [],
  }
  const scope = { depth: 0, findEntry: indexEntries([]), progressStart: 0, progressSpan: 1 }
  await visitEntries(traversal, files.map(createFileEntry), scope)

  const { items, backups } = traversal
  const skipped = listSkippedItems(traversal)
  if (exceedsLimits(traversal)) return { kind: "refused", reason: "too-large" }
  if (items.length > 0) return { kind: "ok", items, skipped }
  if (backups.length > 0) return { kind: "backup", source: backups[0] }
  return { kind: "refused", reason: chooseRefusalReason(skipped) }
}
