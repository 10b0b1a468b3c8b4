import type { AuthSessionResult, TokenResponse } from "expo-auth-session"
import type { Credentials, SignInFailure, SignInResult } from "../contracts/sync"
import { hasDriveScope } from "../drive/oauth"

/** An access token counts as expired this long early, so that it cannot expire during a request. */
const EXPIRY_MARGIN_SECONDS = 120

export function classifyPromptFailure(result: AuthSessionResult): SignInFailure {
  const isError = result.type === "error" && result.params.error !== "access_denied"
  return { kind: isError ? "sign-in-failed" : "cancelled" }
}

export function buildCredentials(response: TokenResponse, now: number): Credentials {
  const { accessToken, refreshToken, expiresIn } = response
  const expiresAt = expiresIn && now + (expiresIn - EXPIRY_MARGIN_SECONDS) * 1000
  return { accessToken, refreshToken, expiresAt }
}

export function buildSignInResult(response: TokenResponse | null, now: number): SignInResult {
  if (!response) return { kind: "sign-in-failed" }
  if (!hasDriveScope(response.scope)) return { kind: "scope-denied" }
  return { kind: "ok", value: buildCredentials(response, now) }
}
