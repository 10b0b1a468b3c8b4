import { AuthRequest, TokenError, exchangeCodeAsync, refreshAsync } from "expo-auth-session"
import Constants from "expo-constants"
import type { Authorizer, SignInResult } from "../../contracts/sync"
import type { SystemServices } from "../../contracts/system"
import { DRIVE_SCOPE, GOOGLE_ENDPOINTS } from "../../drive/oauth"
import {
  buildCredentials,
  buildSignInResult,
  classifyPromptFailure,
} from "../../expo/authSessionResults"

const DISCOVERY = {
  authorizationEndpoint: GOOGLE_ENDPOINTS.authorizationEndpoint,
  tokenEndpoint: "https://oauth2.googleapis.com/token",
}
const TRANSIENT_ERROR_CODES = ["internal_failure", "server_error", "temporarily_unavailable"]

/** The OAuth code flow with PKCE, which needs no client secret and gives a refresh token. */
export function createIosAuthorizer(system: SystemServices, clientId: string): Authorizer {
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`

  async function requestCredentials(loginHint: string | undefined): Promise<SignInResult> {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: [DRIVE_SCOPE],
      extraParams: loginHint ? { login_hint: loginHint } : {},
    })
    const result = await request.promptAsync(DISCOVERY)
    if (result.type !== "success") return classifyPromptFailure(result)
    const { code } = result.params
    const extraParams = { code_verifier: request.codeVerifier ?? "" }
    const response = await exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams },
      DISCOVERY,
    )
    return buildSignInResult(response, system.getTime())
  }

  return {
    signIn: (loginHint) => requestCredentials(loginHint).catch(() => ({ kind: "sign-in-failed" })),
    async renewCredentials({ refreshToken }) {
      if (!refreshToken) return { kind: "unauthorized" }
      try {
        const response = await refreshAsync({ clientId, refreshToken }, DISCOVERY)
        // Google sends the refresh token only with the first access token.
        response.refreshToken ??= refreshToken
        return { kind: "ok", value: buildCredentials(response, system.getTime()) }
      } catch (error) {
        if (!(error instanceof TokenError)) return { kind: "offline" }
        return { kind: TRANSIENT_ERROR_CODES.includes(error.code) ? "unavailable" : "unauthorized" }
      }
    },
  }
}
