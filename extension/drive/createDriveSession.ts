import { isString } from "@/kitchen/records/guards"
import type { Drive, TokenProvider } from "@/services/contracts/drive"
import type { KeyValueStorage } from "@/services/contracts/storage"
import type { SecretStorage, SignInFailure } from "@/services/contracts/sync"
import { createDriveClient } from "@/services/drive/createDriveClient"
import type { GoogleEndpoints } from "@/services/drive/oauth"
import { createStoredValue } from "@/services/records/storedValue"
import { createTokenProvider, saveCredentials } from "@/services/sync/credentials"
import { createAuthorizer } from "./createAuthorizer"

const CREDENTIALS_KEY = "credentials"

export interface DriveSession {
  drive: Drive
  /** Resolves to undefined while Drive is not connected. */
  loadAccountEmail(): Promise<string | undefined>
  /** Shows Google's sign-in. Resolves to undefined on success. */
  connect(): Promise<SignInFailure | undefined>
  /** Only forgets the token, because revoking it would sign out the app on every device. */
  disconnect(): Promise<void>
}

export function createDriveSession(
  storage: KeyValueStorage,
  clientId: string,
  { driveOrigin, authorizationEndpoint }: GoogleEndpoints,
): DriveSession {
  const storedEmail = createStoredValue(storage, "account-email", isString)
  const loadAccountEmail = storedEmail.load
  const authorizer = createAuthorizer({ clientId, authorizationEndpoint, loadAccountEmail })
  const secretStorage: SecretStorage = {
    readSecret: () => storage.getItem(CREDENTIALS_KEY),
    writeSecret: (secret) => storage.writeItems([[CREDENTIALS_KEY, secret]]),
  }

  function createDrive(getAccessToken: TokenProvider): Drive {
    return createDriveClient({ fetch, driveOrigin, getAccessToken })
  }

  return {
    drive: createDrive(createTokenProvider(secretStorage, authorizer, Date.now)),
    loadAccountEmail,
    async connect() {
      const result = await authorizer.signIn(await loadAccountEmail())
      if (result.kind !== "ok") return result
      const drive = createDrive(async () => ({ kind: "ok", value: result.value.accessToken }))
      const account = await drive.getAccount()
      if (account.kind !== "ok") return { kind: "sign-in-failed" }
      await saveCredentials(secretStorage, result.value)
      await storedEmail.update(() => account.value.email)
      return undefined
    },
    async disconnect() {
      await storedEmail.update(() => undefined)
      await secretStorage.writeSecret(undefined)
    },
  }
}
