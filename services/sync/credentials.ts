import { isObject, isString } from "@/kitchen/records/guards"
import { parseJson } from "@/kitchen/text/parseJson"
import pLimit from "p-limit"
import type { DriveResult, TokenProvider } from "../contracts/drive"
import type { Authorizer, Credentials, SecretStorage } from "../contracts/sync"
import { runWithTimeout } from "../drive/runWithTimeout"

const CREDENTIALS_FORMAT = 1
const RENEWAL_TIMEOUT_MS = 30_000

function isCredentials(value: unknown): value is Credentials {
  return isObject(value) && value.format === CREDENTIALS_FORMAT && isString(value.accessToken)
}

/** A secret that cannot be decrypted, as after a move to a new phone, counts as absent. */
async function loadCredentials(storage: SecretStorage): Promise<Credentials | undefined> {
  const value = parseJson(await storage.readSecret().catch(() => undefined))
  return isCredentials(value) ? value : undefined
}

export function saveCredentials(storage: SecretStorage, credentials: Credentials): Promise<void> {
  return storage.writeSecret(JSON.stringify({ ...credentials, format: CREDENTIALS_FORMAT }))
}

/**
 * Reads the stored credentials for every request, so removing them stops a sync pass in any tab.
 * Calls run one at a time, so parallel requests that are refused together cause one renewal.
 */
export function createTokenProvider(
  storage: SecretStorage,
  authorizer: Authorizer,
  getTime: () => number,
): TokenProvider {
  const runExclusive = pLimit(1)

  async function getAccessToken(refusedToken?: string): Promise<DriveResult<string>> {
    const credentials = await loadCredentials(storage)
    if (!credentials) return { kind: "unauthorized" }
    const { accessToken, expiresAt = Infinity } = credentials
    if (accessToken !== refusedToken && getTime() < expiresAt) {
      return { kind: "ok", value: accessToken }
    }

    const renewal = await runWithTimeout(RENEWAL_TIMEOUT_MS, () =>
      authorizer.renewCredentials(credentials),
    )
    if (renewal.kind !== "ok") return renewal
    // The user may have turned sync off, or signed in again, during the renewal.
    if ((await loadCredentials(storage))?.accessToken !== accessToken) return getAccessToken()
    await saveCredentials(storage, renewal.value)
    return { kind: "ok", value: renewal.value.accessToken }
  }

  return (refusedToken) => runExclusive(getAccessToken, refusedToken)
}
