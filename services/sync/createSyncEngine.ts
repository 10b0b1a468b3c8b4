import { RECORD_TYPES } from "@/kitchen/records/parseRecord"
import type { Services } from "../contracts"
import type { DriveAccount, DriveFailure } from "../contracts/drive"
import {
  type Unsubscribe,
  type WriteResult,
  attemptWrite,
  classifyWriteError,
} from "../contracts/storage"
import type { DriveAccess, SignInFailure } from "../contracts/sync"
import { createDriveClient } from "../drive/createDriveClient"
import type { RecordRepository } from "../records/recordRepository"
import { createTokenProvider, saveCredentials } from "./credentials"
import type { ImageServices } from "./imageSync"
import { isWaitingForUpload } from "./planRecordSync"
import { runSyncPass } from "./runSyncPass"
import { type StatusAccess, startSyncTriggers } from "./startSyncTriggers"
import type { SyncPreferences, SyncReport, SyncStatus } from "./syncStatus"
import type { SkippedFileCache } from "./transferQueue"

export interface SyncEngineOptions extends StatusAccess {
  services: ImageServices & Pick<Services, "storage" | "system" | "deviceEvents">
  driveAccess: DriveAccess
  records: RecordRepository
  savePreferences(changes: Partial<SyncPreferences>): Promise<WriteResult>
}

export type AccountChangeConfirmation = (
  previous: DriveAccount,
  next: DriveAccount,
) => Promise<boolean>

export type ConnectResult = WriteResult | SignInFailure | DriveFailure

export interface SyncEngine {
  /** Signs in and turns sync on. In a browser, call it in the same task as the user's click. */
  connect(confirmAccountChange: AccountChangeConfirmation): Promise<ConnectResult>
  /** Turns sync off. Revoking would sign out every device, so it only forgets the credentials. */
  disconnect(): Promise<WriteResult>
  /**
   * Resolves to the report of a pass that starts after this call, or to undefined where sync is off
   * or storage failed. Passes run one at a time, across tabs too.
   */
  requestSync(): Promise<SyncReport | undefined>
  startTriggers(): Unsubscribe
}

async function countWaitingRecords(records: RecordRepository): Promise<number> {
  const loaded = await Promise.all(RECORD_TYPES.map((type) => records.loadRecords(type)))
  return loaded.flatMap(({ storedRecords }) => storedRecords.filter(isWaitingForUpload)).length
}

export async function createSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { services, driveAccess, records, getStatus, setStatus, savePreferences } = options
  const { fetch, driveOrigin, secretStorage } = driveAccess
  const authorizer = await driveAccess.loadAuthorizer()
  const getAccessToken = createTokenProvider(secretStorage, authorizer, services.system.getTime)
  const drive = createDriveClient({ fetch, driveOrigin, getAccessToken })
  const skippedFiles: SkippedFileCache = new Map()
  let queuedPass: Promise<SyncReport | undefined> | undefined

  async function executePass(): Promise<Partial<SyncStatus>> {
    const lastReport = await runSyncPass({
      drive,
      records,
      services,
      skippedFiles,
      onProgress: (progress) => setStatus({ progress }),
    })
    const { failure } = lastReport
    if (failure) return { lastReport, failure, waitingCount: await countWaitingRecords(records) }
    await savePreferences({ lastSyncAt: new Date(services.system.getTime()).toISOString() })
    return { lastReport, failure: undefined, waitingCount: 0 }
  }

  async function runQueuedPass(): Promise<SyncReport | undefined> {
    queuedPass = undefined
    if (!getStatus().preferences.isEnabled) return undefined
    setStatus({ isSyncing: true })
    const outcome = await executePass().catch((error: unknown): Partial<SyncStatus> => {
      console.error(error)
      return { failure: classifyWriteError(error).kind }
    })
    // Turning sync off fails the running pass, which is not a failure to report.
    const { isEnabled } = getStatus().preferences
    setStatus({ ...(isEnabled && outcome), isSyncing: false, progress: undefined })
    return outcome.lastReport
  }

  function requestSync(): Promise<SyncReport | undefined> {
    return (queuedPass ??= services.storage.runExclusive("sync", runQueuedPass))
  }

  async function connect(confirmAccountChange: AccountChangeConfirmation): Promise<ConnectResult> {
    const { isEnabled: isReconnecting, account: previousAccount } = getStatus().preferences
    const signIn = await authorizer.signIn(isReconnecting ? previousAccount?.email : undefined)
    if (signIn.kind !== "ok") return signIn

    // The credentials are stored only once the account is accepted, so no pass can use them sooner.
    const account = await createDriveClient({
      fetch,
      driveOrigin,
      getAccessToken: async () => ({ kind: "ok", value: signIn.value.accessToken }),
    }).getAccount()
    if (account.kind !== "ok") return account
    const isAccountChanged = previousAccount && previousAccount.id !== account.value.id
    if (isAccountChanged && !(await confirmAccountChange(previousAccount, account.value))) {
      return { kind: "cancelled" }
    }

    const secretWrite = await attemptWrite(() => saveCredentials(secretStorage, signIn.value))
    if (secretWrite.kind !== "ok") return secretWrite
    setStatus({ failure: undefined, lastReport: undefined })
    const result = await savePreferences({
      isEnabled: true,
      account: account.value,
      ...(isAccountChanged && { lastSyncAt: undefined }),
    })
    // Where sync was off, its triggers start now and request the first pass.
    if (isReconnecting) void requestSync()
    return result
  }

  async function disconnect(): Promise<WriteResult> {
    const result = await savePreferences({ isEnabled: false })
    return result.kind === "ok" ? attemptWrite(() => secretStorage.writeSecret(undefined)) : result
  }

  return {
    connect,
    disconnect,
    requestSync,
    startTriggers: () => startSyncTriggers(services.deviceEvents, records, options, requestSync),
  }
}
