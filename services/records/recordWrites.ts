import type { FieldsByRecordType, RecordType } from "@/kitchen/records/parseRecord"
import { markDeleted, patchCurrentVersion } from "@/kitchen/records/record"
import { type WriteResult, attemptWrite } from "../contracts/storage"
import type { RecordRepository } from "./recordRepository"

/** Saves `changes` over the current version of each record. */
export function patchRecords<Type extends RecordType>(
  records: RecordRepository,
  type: Type,
  ids: readonly string[],
  changes: Partial<FieldsByRecordType[Type]>,
): Promise<WriteResult<unknown>> {
  return attemptWrite(() =>
    records.updateRecords(
      type,
      ids,
      (record) => record && patchCurrentVersion(record, changes, records.createStamp()),
    ),
  )
}

export function deleteRecords(
  records: RecordRepository,
  type: RecordType,
  ids: readonly string[],
): Promise<WriteResult<unknown>> {
  return attemptWrite(() =>
    records.updateRecords(
      type,
      ids,
      (record) => record && markDeleted(record, records.createStamp()),
    ),
  )
}
