export const RECORD_FORMAT = 1

export type LiveVersion<Fields> = Fields & { rev: string; updatedAt: string; deleted: false }

export interface Tombstone {
  rev: string
  updatedAt: string
  deleted: true
}

export type Version<Fields> = LiveVersion<Fields> | Tombstone

/** A multi-value register: concurrent edits stay in `versions` until a later save replaces them. */
export interface VersionedRecord<Fields> {
  format: number
  id: string
  versions: Version<Fields>[]
  replaced: string[]
  lastCookedAt?: string
}

/** The random revision id and the clock reading (epoch milliseconds) of one write. */
export interface WriteStamp {
  rev: string
  now: number
}

function compareNewestFirst(first: Version<unknown>, second: Version<unknown>): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt < second.updatedAt ? 1 : -1
  return first.rev < second.rev ? 1 : -1
}

function isLiveVersion<Fields>(version: Version<Fields>): version is LiveVersion<Fields> {
  return !version.deleted
}

function sortVersions<Fields>(versions: readonly Version<Fields>[]): Version<Fields>[] {
  return [...versions].sort(compareNewestFirst)
}

/** The version to display, or undefined where the newest version is a tombstone. */
export function getCurrentVersion<Fields>(
  record: VersionedRecord<Fields>,
): LiveVersion<Fields> | undefined {
  const [newest] = sortVersions(record.versions)
  return newest && isLiveVersion(newest) ? newest : undefined
}

/** Every version that is not a tombstone, newest first. */
export function listLiveVersions<Fields>(record: VersionedRecord<Fields>): LiveVersion<Fields>[] {
  return sortVersions(record.versions).filter(isLiveVersion)
}

/** A record with no versions, to pass to `saveVersion` for a first save. */
export function createEmptyRecord<Fields>(id: string): VersionedRecord<Fields> {
  return { format: RECORD_FORMAT, id, versions: [], replaced: [] }
}

/** Stays ahead of every version in the record, also where the device's clock is behind. */
function getNextTimestamp(record: VersionedRecord<unknown>, now: number): string {
  const times = record.versions.map((version) => Date.parse(version.updatedAt) + 1)
  return new Date(Math.max(now, ...times)).toISOString()
}

/** Commutative, associative and idempotent. Unknown fields of either record are kept. */
export function mergeRecords<Fields>(
  first: VersionedRecord<Fields>,
  second: VersionedRecord<Fields>,
): VersionedRecord<Fields> {
  const replaced = new Set([...first.replaced, ...second.replaced])
  const versionsByRev = new Map<string, Version<Fields>>()
  for (const version of [...second.versions, ...first.versions]) {
    if (!replaced.has(version.rev)) versionsByRev.set(version.rev, version)
  }
  return {
    ...second,
    ...first,
    versions: sortVersions([...versionsByRev.values()]),
    replaced: [...replaced].sort(),
    lastCookedAt: [first.lastCookedAt, second.lastCookedAt].filter(Boolean).sort().pop(),
  }
}

/** Adds a version that replaces `baseRevs`: the versions that the user saw before the edit. */
export function saveVersion<Fields>(
  record: VersionedRecord<Fields>,
  fields: Fields,
  baseRevs: readonly string[],
  { rev, now }: WriteStamp,
): VersionedRecord<Fields> {
  const updatedAt = getNextTimestamp(record, now)
  const version: LiveVersion<Fields> = { ...fields, rev, updatedAt, deleted: false }
  return mergeRecords(record, { ...record, versions: [version], replaced: [...baseRevs] })
}

/** Saves `changes` over the current version. A deleted record is returned unchanged. */
export function patchCurrentVersion<Fields>(
  record: VersionedRecord<Fields>,
  changes: Partial<Fields>,
  stamp: WriteStamp,
): VersionedRecord<Fields> {
  const current = getCurrentVersion(record)
  if (!current) return record
  return saveVersion<Fields>(record, { ...current, ...changes }, [current.rev], stamp)
}

/** Replaces every version that the record holds with a tombstone. */
export function markDeleted<Fields>(
  record: VersionedRecord<Fields>,
  { rev, now }: WriteStamp,
): VersionedRecord<Fields> {
  const tombstone: Tombstone = { rev, updatedAt: getNextTimestamp(record, now), deleted: true }
  const replaced = record.versions.map((version) => version.rev)
  return mergeRecords(record, { ...record, versions: [tombstone], replaced })
}

/** Cooking is not an edit: it adds no version. */
export function markCooked<Fields>(
  record: VersionedRecord<Fields>,
  now: number,
): VersionedRecord<Fields> {
  return mergeRecords(record, { ...record, lastCookedAt: new Date(now).toISOString() })
}

/** Equal for two copies of a record exactly when merging them would change neither. */
export function getRecordStateKey(record: VersionedRecord<unknown>): string {
  const revs = record.versions.map((version) => version.rev).sort()
  return JSON.stringify([revs, [...record.replaced].sort(), record.lastCookedAt ?? null])
}

/** The current version of each record that is not deleted, with the record's id. */
export function listCurrentVersions<Fields>(
  records: Iterable<VersionedRecord<Fields>>,
): (LiveVersion<Fields> & { id: string })[] {
  return [...records].flatMap((record) => {
    const version = getCurrentVersion(record)
    return version ? [{ ...version, id: record.id }] : []
  })
}
