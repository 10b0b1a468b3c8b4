import {
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
  parseRecord,
} from "@/kitchen/records/parseRecord"
import { type WriteStamp, getRecordStateKey, mergeRecords } from "@/kitchen/records/record"
import { hashContent } from "@/kitchen/text/hashContent"
import type { KeyValueStorage, StorageWrite, Unsubscribe } from "../contracts/storage"
import type { SystemServices } from "../contracts/system"
import { createEmitter } from "../events/createEmitter"
import {
  type StoredRecord,
  getRecordKey,
  getRecordKeyPrefix,
  parseStoredRecord,
} from "./storedRecord"
import { computeTrashWrites } from "./trash"

export const QUARANTINE_KEY_PREFIX = "quarantine/"

export interface LoadedRecords<Type extends RecordType> {
  storedRecords: StoredRecord<Type>[]
  /** Unreadable values that this load moved under `QUARANTINE_KEY_PREFIX`. */
  invalidCount: number
  /** Records of a later format version. They are never overwritten. */
  newerFormatIds: string[]
}

/** `record` is undefined where the record was removed from storage. */
export interface RecordChange<Type extends RecordType> {
  id: string
  record: RecordOf<Type> | undefined
}

/** Returns the next record, or undefined to remove it from storage without a tombstone. */
export type RecordUpdater<Type extends RecordType> = (
  current: RecordOf<Type> | undefined,
  id: string,
) => RecordOf<Type> | undefined

export interface MergeOutcome<Type extends RecordType> {
  previous: RecordOf<Type> | undefined
  merged: RecordOf<Type>
}

/** The only writer of records. Stores subscribe to it, so every write reaches the screens. */
export interface RecordRepository {
  loadRecords<Type extends RecordType>(type: Type): Promise<LoadedRecords<Type>>
  /**
   * Reads, updates and writes the records in one transaction, and resolves to those that changed.
   * A change clears the record's remote fields. Rejects where the write fails.
   */
  updateRecords<Type extends RecordType>(
    type: Type,
    ids: readonly string[],
    update: RecordUpdater<Type>,
  ): Promise<RecordChange<Type>[]>
  /** Merges downloaded records, one for each id, into the stored ones in one transaction. */
  mergeRemoteRecords<Type extends RecordType>(
    type: Type,
    remoteRecords: readonly RecordOf<Type>[],
  ): Promise<MergeOutcome<Type>[]>
  /** Stores the remote fields of each entry whose record has not changed in the meantime. */
  setRemoteFields<Type extends RecordType>(
    type: Type,
    entries: readonly StoredRecord<Type>[],
  ): Promise<void>
  /** Reports each change that `updateRecords` makes in this tab. */
  subscribeToLocalChanges(listener: () => void): Unsubscribe
  /** Reports changes by this tab and by other tabs. */
  subscribe<Type extends RecordType>(
    type: Type,
    listener: (changes: RecordChange<Type>[]) => void,
  ): Unsubscribe
  createStamp(): WriteStamp
}

function computeQuarantineWrites(key: string, value: string): StorageWrite[] {
  return [[`${QUARANTINE_KEY_PREFIX}${key}/${hashContent(value)}`, value]]
}

export function createRecordRepository(
  storage: KeyValueStorage,
  system: SystemServices,
): RecordRepository {
  const emitter = createEmitter<{ type: RecordType; changes: RecordChange<RecordType>[] }>()
  const localChanges = createEmitter<void>()

  function computeRecordWrites<Type extends RecordType>(
    type: Type,
    previous: StoredRecord<Type> | undefined,
    { id, record }: RecordChange<Type>,
  ): StorageWrite[] {
    const key = getRecordKey(type, id)
    if (!record) return [[key, undefined]]
    if (record.id !== id || parseRecord(type, record).kind !== "ok") {
      throw new Error(`Refusing to store an invalid record under key "${key}"`)
    }
    const supersededFileId = previous?.remoteFileId ?? previous?.supersededFileId
    const write: StorageWrite = [key, JSON.stringify({ record, supersededFileId })]
    if (type !== "recipe") return [write]
    const [before, after] = [previous?.record, record] as RecordOf<"recipe">[]
    return [...computeTrashWrites(before, after, system.getTime()), write]
  }

  async function applyUpdates<Type extends RecordType>(
    type: Type,
    ids: readonly string[],
    update: RecordUpdater<Type>,
  ): Promise<RecordChange<Type>[]> {
    const uniqueIds = [...new Set(ids)]
    const keys = uniqueIds.map((id) => getRecordKey(type, id))
    const changes: RecordChange<Type>[] = []
    await storage.updateItems(keys, (values) =>
      uniqueIds.flatMap((id, index) => {
        const parsed = parseStoredRecord(type, values[index])
        if (parsed.kind === "newer-format") return []
        const previous = parsed.kind === "ok" ? parsed.stored : undefined
        const record = update(previous?.record, id)
        const isInvalid = parsed.kind === "invalid"
        const [before, after] = [previous?.record, record].map(
          (item) => item && getRecordStateKey(item),
        )
        if (before === after && !isInvalid) return []
        changes.push({ id, record })
        return [
          ...(isInvalid ? computeQuarantineWrites(keys[index], values[index] ?? "") : []),
          ...computeRecordWrites(type, previous, { id, record }),
        ]
      }),
    )
    if (changes.length > 0) emitter.emit({ type, changes })
    return changes
  }

  async function mergeRemoteRecords<Type extends RecordType>(
    type: Type,
    remoteRecords: readonly RecordOf<Type>[],
  ): Promise<MergeOutcome<Type>[]> {
    const remoteById = Object.fromEntries(remoteRecords.map((record) => [record.id, record]))
    const outcomes: MergeOutcome<Type>[] = []
    await applyUpdates(type, Object.keys(remoteById), (previous, id) => {
      const merged = mergeRecords(previous ?? remoteById[id], remoteById[id])
      outcomes.push({ previous, merged })
      return merged
    })
    return outcomes
  }

  function setRemoteFields<Type extends RecordType>(
    type: Type,
    entries: readonly StoredRecord<Type>[],
  ): Promise<void> {
    const keys = entries.map(({ record }) => getRecordKey(type, record.id))
    return storage.updateItems(keys, (values) =>
      entries.flatMap((entry, index): StorageWrite[] => {
        const parsed = parseStoredRecord(type, values[index])
        if (parsed.kind !== "ok") return []
        const { record } = parsed.stored
        if (getRecordStateKey(record) !== getRecordStateKey(entry.record)) return []
        return [[keys[index], JSON.stringify({ ...entry, record })]]
      }),
    )
  }

  async function loadRecords<Type extends RecordType>(type: Type): Promise<LoadedRecords<Type>> {
    const prefix = getRecordKeyPrefix(type)
    const storedRecords: StoredRecord<Type>[] = []
    const invalidIds: string[] = []
    const newerFormatIds: string[] = []
    for (const [key, value] of await storage.listEntries(prefix)) {
      const parsed = parseStoredRecord(type, value)
      if (parsed.kind === "ok") storedRecords.push(parsed.stored)
      else if (parsed.kind === "newer-format") newerFormatIds.push(key.slice(prefix.length))
      else invalidIds.push(key.slice(prefix.length))
    }
    if (invalidIds.length > 0) {
      // On a full disk the invalid values stay under their keys, and the next load tries again.
      await applyUpdates(type, invalidIds, (current) => current).catch(() => undefined)
    }
    return { storedRecords, invalidCount: invalidIds.length, newerFormatIds }
  }

  async function emitExternalChanges(type: RecordType, writtenKeys: string[]): Promise<void> {
    const prefix = getRecordKeyPrefix(type)
    const keys = writtenKeys.filter((key) => key.startsWith(prefix))
    if (keys.length === 0) return
    const values = await Promise.all(keys.map((key) => storage.getItem(key)))
    const changes = keys.map((key, index) => {
      const parsed = parseStoredRecord(type, values[index])
      const record = parsed.kind === "ok" ? parsed.stored.record : undefined
      return { id: key.slice(prefix.length), record }
    })
    emitter.emit({ type, changes })
  }

  storage.subscribeToExternalWrites((keys) => {
    for (const type of RECORD_TYPES) void emitExternalChanges(type, keys)
  })

  return {
    loadRecords,
    async updateRecords(type, ids, update) {
      const changes = await applyUpdates(type, ids, update)
      if (changes.length > 0) localChanges.emit()
      return changes
    },
    mergeRemoteRecords,
    setRemoteFields,
    subscribeToLocalChanges: localChanges.subscribe,
    subscribe: (type, listener) =>
      emitter.subscribe((event) => {
        if (event.type === type) listener(event.changes as RecordChange<typeof type>[])
      }),
    createStamp: () => ({ rev: system.createId(), now: system.getTime() }),
  }
}
