import { isObject, isOptional, isString, isTimestamp } from "@/kitchen/records/guards"
import type { RecordType } from "@/kitchen/records/parseRecord"
import type { DriveAccount, DriveFailure } from "../contracts/drive"
import type { WriteFailure } from "../contracts/storage"

export type SyncFailureKind = DriveFailure["kind"] | WriteFailure["kind"]

/** Why a file in Drive is left unread. */
export type SkipReason = "invalid" | "newer-format"

export interface SyncProgress {
  phase: RecordType | "image"
  completedCount: number
  totalCount: number
}

/** Stored on the device, and shared by its tabs. */
export interface SyncPreferences {
  isEnabled: boolean
  /** Kept while sync is off, to detect a later sign-in to a different account. */
  account?: DriveAccount
  lastSyncAt?: string
}

export interface SyncReport {
  failure?: SyncFailureKind
  /** The titles of the recipes that the pass added to this device, and of those that it changed. */
  addedTitles: string[]
  updatedTitles: string[]
  /** One entry for each skipped file. */
  skipReasons: SkipReason[]
}

export interface SyncStatus {
  preferences: SyncPreferences
  isSyncing: boolean
  progress?: SyncProgress
  /** Why the last pass stopped short, or "offline" where the connection has dropped since. */
  failure?: SyncFailureKind
  /** The records that a failed pass left to upload. */
  waitingCount: number
  lastReport?: SyncReport
}

function isDriveAccount(value: unknown): value is DriveAccount {
  return isObject(value) && isString(value.id) && isString(value.email)
}

export function isSyncPreferences(value: unknown): value is SyncPreferences {
  return (
    isObject(value) &&
    typeof value.isEnabled === "boolean" &&
    isOptional(value.account, isDriveAccount) &&
    isOptional(value.lastSyncAt, isTimestamp)
  )
}
