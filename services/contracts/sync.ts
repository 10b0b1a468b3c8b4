import type { DriveResult } from "./drive"
import type { Unsubscribe } from "./storage"

export interface Credentials {
  accessToken: string
  /** Epoch milliseconds. Without it, the access token is used until Drive refuses it. */
  expiresAt?: number
  /** Set on iOS, where it renews the access token. */
  refreshToken?: string
  /** Set on Android, where Play services renews the access token of this account. */
  accountId?: string
}

export interface SignInFailure {
  kind: "cancelled" | "scope-denied" | "popup-blocked" | "play-services-missing" | "sign-in-failed"
}

export type SignInResult = { kind: "ok"; value: Credentials } | SignInFailure

/** Obtains access tokens for Drive. It stores nothing. */
export interface Authorizer {
  /** Shows Google's sign-in. In a browser, call it in the same task as the user's click. */
  signIn(loginHint?: string): Promise<SignInResult>
  /** Replaces an expired or refused access token, without user interaction. */
  renewCredentials(credentials: Credentials): Promise<DriveResult<Credentials>>
}

/** One secret string, kept apart from `KeyValueStorage` so that no backup can include it. */
export interface SecretStorage {
  readSecret(): Promise<string | undefined>
  /** Undefined removes the secret. */
  writeSecret(secret: string | undefined): Promise<void>
}

export interface DriveAccess {
  driveOrigin: string
  fetch(url: string, init: RequestInit): Promise<Response>
  loadAuthorizer(): Promise<Authorizer>
  secretStorage: SecretStorage
}

export interface DeviceEvents {
  subscribeToForeground(listener: () => void): Unsubscribe
  /** May report the same value repeatedly. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe
}

export interface SyncServices {
  /** Undefined where the build has no OAuth client id for this platform. */
  driveAccess: DriveAccess | undefined
  deviceEvents: DeviceEvents
}
