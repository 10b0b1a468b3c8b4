import type { RecordType } from "@/kitchen/records/parseRecord"
import {
  type VersionedRecord,
  getCurrentVersion,
  getRecordStateKey,
} from "@/kitchen/records/record"
import { hashContent } from "@/kitchen/text/hashContent"

const FILE_NAME_PATTERN =
  /^([A-Za-z0-9-]{1,64})\.[0-9a-f]{32}(?:\.(category|shoppingItem))?\.(?:json|deleted)$/

/**
 * `<id>.<hash>.json` for a recipe, and `<id>.<hash>.<type>.json` for another record. A deleted
 * record ends in `.deleted`. Equal names mean equal states, so a listing shows what has changed.
 */
export function getRecordFileName(type: RecordType, record: VersionedRecord<unknown>): string {
  const stateHash = hashContent(getRecordStateKey(record))
  const typeSuffix = type === "recipe" ? "" : `.${type}`
  return `${record.id}.${stateHash}${typeSuffix}.${getCurrentVersion(record) ? "json" : "deleted"}`
}

export function parseRecordFileName(name: string): { type: RecordType; id: string } | undefined {
  const match = FILE_NAME_PATTERN.exec(name)
  return match ? { id: match[1], type: (match[2] ?? "recipe") as RecordType } : undefined
}
