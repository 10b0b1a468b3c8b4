import type { Authorizer, SignInResult } from "@/services/contracts/sync"
import { DRIVE_SCOPE } from "@/services/drive/oauth"
import { buildSignInResult } from "@/services/expo/authSessionResults"
import type { TokenResponse } from "expo-auth-session"

/** What Chrome and Firefox report when the user closes the sign-in window. */
const CANCELLATION_PATTERN = /did not approve|cancelled/i
const LOAD_FAILURE_PATTERN = /could not be loaded/i

type FlowResult = SignInResult | { kind: "offline" }

interface AuthorizerOptions {
  clientId: string
  authorizationEndpoint: string
  loadAccountEmail(): Promise<string | undefined>
}

/** Google refuses Firefox's own redirect domain, so Firefox also intercepts this loopback form. */
function getRedirectUri(): string {
  const { href, hostname } = new URL(chrome.identity.getRedirectURL())
  if (hostname.endsWith(".chromiumapp.org")) return href
  return `http://127.0.0.1/mozoauth2/${hostname.split(".")[0]}`
}

function parseRedirect(redirectUrl: string, expectedState: string): SignInResult {
  const response = Object.fromEntries(new URLSearchParams(new URL(redirectUrl).hash.slice(1)))
  if (response.error === "access_denied") return { kind: "cancelled" }
  if (response.state !== expectedState || !response.access_token) return { kind: "sign-in-failed" }
  const { access_token: accessToken, expires_in: expiresIn, scope } = response
  const token = { accessToken, expiresIn: Number(expiresIn), scope }
  return buildSignInResult(token as TokenResponse, Date.now())
}

/** Signs in with the OAuth implicit flow, which needs no client secret. */
export function createAuthorizer(options: AuthorizerOptions): Authorizer {
  async function runFlow(parameters: Record<string, string>): Promise<FlowResult> {
    const state = crypto.randomUUID()
    const query = new URLSearchParams({
      client_id: options.clientId,
      response_type: "token",
      scope: DRIVE_SCOPE,
      redirect_uri: getRedirectUri(),
      state,
      ...parameters,
    })
    try {
      const redirectUrl = await chrome.identity.launchWebAuthFlow({
        url: `${options.authorizationEndpoint}?${query}`,
        interactive: parameters.prompt !== "none",
      })
      return redirectUrl ? parseRedirect(redirectUrl, state) : { kind: "cancelled" }
    } catch (error) {
      if (CANCELLATION_PATTERN.test(String(error))) return { kind: "cancelled" }
      const isOffline = !navigator.onLine || LOAD_FAILURE_PATTERN.test(String(error))
      return { kind: isOffline ? "offline" : "sign-in-failed" }
    }
  }

  return {
    async signIn(loginHint) {
      const result = await runFlow(
        loginHint ? { login_hint: loginHint } : { prompt: "select_account" },
      )
      return result.kind === "offline" ? { kind: "sign-in-failed" } : result
    },
    async renewCredentials() {
      const email = await options.loadAccountEmail()
      if (!email) return { kind: "unauthorized" }
      const result = await runFlow({ prompt: "none", login_hint: email })
      return result.kind === "ok" || result.kind === "offline" ? result : { kind: "unauthorized" }
    },
  }
}
