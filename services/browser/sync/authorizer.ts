import { isObject } from "@/kitchen/records/guards"
import { AuthRequest, Prompt, ResponseType } from "expo-auth-session"
import type { Authorizer } from "../../contracts/sync"
import type { SystemServices } from "../../contracts/system"
import { DRIVE_SCOPE } from "../../drive/oauth"
import { buildSignInResult, classifyPromptFailure } from "../../expo/authSessionResults"

/**
 * Signs in through a popup with the OAuth implicit flow. Google gives a browser no refresh token
 * without a client secret, so only another sign-in renews the access token.
 */
export function createBrowserAuthorizer(
  system: SystemServices,
  clientId: string,
  authorizationEndpoint: string,
): Authorizer {
  return {
    async signIn(loginHint) {
      const request = new AuthRequest({
        clientId,
        scopes: [DRIVE_SCOPE],
        responseType: ResponseType.Token,
        usePKCE: false,
        // The app's own directory: one address for every route, which any static host serves.
        redirectUri: new URL(".", location.href).href,
        ...(loginHint
          ? { extraParams: { login_hint: loginHint } }
          : { prompt: Prompt.SelectAccount }),
      })
      try {
        const result = await request.promptAsync({ authorizationEndpoint })
        if (result.type !== "success") return classifyPromptFailure(result)
        return buildSignInResult(result.authentication, system.getTime())
      } catch (error) {
        const isBlocked = isObject(error) && error.code === "ERR_WEB_BROWSER_BLOCKED"
        return { kind: isBlocked ? "popup-blocked" : "sign-in-failed" }
      }
    },
    async renewCredentials({ expiresAt = Infinity }) {
      if (expiresAt > system.getTime()) return { kind: "unauthorized" }
      return { kind: navigator.onLine ? "token-expired" : "offline" }
    },
  }
}
