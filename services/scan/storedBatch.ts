import { type ScanBatch, isScanBatch } from "@/kitchen/scan/scanBatch"
import type { KeyValueStorage } from "../contracts/storage"
import { type StoredValue, createStoredValue } from "../records/storedValue"

/** Each mode has at most one unfinished batch. Photo Capture's is a batch of one page. */
export type ScanMode = "photo" | "stack"

export function getBatchKey(mode: ScanMode): string {
  return `scan/${mode}`
}

/** Recognised text is stored a page at a time, to keep the batch's own value small. */
export function getRecognitionKey(mode: ScanMode, pageId: string): string {
  return `${getBatchKey(mode)}/${pageId}`
}

export function createStoredBatch(
  storage: KeyValueStorage,
  mode: ScanMode,
): StoredValue<ScanBatch> {
  return createStoredValue(storage, getBatchKey(mode), isScanBatch)
}
