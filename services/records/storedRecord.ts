import { isObject } from "@/kitchen/records/guards"
import { type RecordOf, type RecordType, parseRecord } from "@/kitchen/records/parseRecord"
import { parseJson } from "@/kitchen/text/parseJson"

/** The value under a record's storage key. The remote fields never leave the device. */
export interface StoredRecord<Type extends RecordType> {
  record: RecordOf<Type>
  /** The Drive file that holds `record` as it is now. Absent while a change waits to sync. */
  remoteFileId?: string
  remoteModifiedAt?: string
  /** The `remoteFileId` from before the waiting change. Sync replaces that file without reading it. */
  supersededFileId?: string
}

export type StoredRecordResult<Type extends RecordType> =
  { kind: "ok"; stored: StoredRecord<Type> } | { kind: "absent" | "newer-format" | "invalid" }

export function getRecordKeyPrefix(type: RecordType): string {
  return `record/${type}/`
}

export function getRecordKey(type: RecordType, id: string): string {
  return getRecordKeyPrefix(type) + id
}

export function parseStoredRecord<Type extends RecordType>(
  type: Type,
  text: string | undefined,
): StoredRecordResult<Type> {
  if (text === undefined) return { kind: "absent" }
  const value = parseJson(text)
  if (!isObject(value)) return { kind: "invalid" }
  const result = parseRecord(type, value.record)
  return result.kind === "ok" ? { kind: "ok", stored: { ...value, record: result.record } } : result
}
