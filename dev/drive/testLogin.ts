import { DRIVE_SCOPE } from "@/services/drive/oauth"
import { escapeAttribute } from "entities"
import { randomUUID } from "node:crypto"
import type { ServerResponse } from "node:http"
import { TEST_CLIENT_ID } from "./testClient"

export const TEST_ACCOUNT_EMAILS = ["cook@example.com", "guest@example.com"]

const TOKEN_LIFETIME_SECONDS = 3599
const REDIRECT_URI_PATTERN =
  /^(http:\/\/(localhost|127\.0\.0\.1)(:\d+)?|https:\/\/[a-p]{32}\.chromiumapp\.org)(\/[!"$-~]*)?$/

export interface TestLogin {
  /** The grant behind each issued access token. Clear it to revoke them all. */
  grantsByToken: Map<string, { email: string; scope: string }>
  issueToken(email?: string, scope?: string): string
  /** Answers an authorization request of the OAuth implicit flow. */
  handleAuthorization(query: URLSearchParams, response: ServerResponse): void
}

function renderLoginPage(query: URLSearchParams): string {
  const hiddenInputs = [...query].map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeAttribute(name)}" value="${escapeAttribute(value)}">`,
  )
  const accountButtons = TEST_ACCOUNT_EMAILS.map(
    (email) => `<button name="account" value="${email}">Continue as ${email}</button>`,
  )
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test login</title>
<style>
  body { font: 18px/1.5 system-ui; max-width: 26rem; margin: 2rem auto; padding: 0 1rem }
  button { display: block; width: 100%; margin-top: 1rem; padding: 0.75rem; font: inherit }
</style>
<h1>Test login</h1>
<p>This page stands in for Google. Each account has its own in-memory Drive, which lasts until the dev server stops.</p>
<form>
  ${hiddenInputs.join("")}
  <label><input type="checkbox" name="allow_drive" checked> Allow access to Drive</label>
  ${accountButtons.join("")}
  <button name="account" value="">Cancel</button>
</form>
</html>`
}

export function createTestLogin(): TestLogin {
  const grantsByToken: TestLogin["grantsByToken"] = new Map()

  function issueToken(email = TEST_ACCOUNT_EMAILS[0], scope = DRIVE_SCOPE): string {
    const token = `test-token-${randomUUID()}`
    grantsByToken.set(token, { email, scope })
    return token
  }

  function createTokenParameters(email: string, scope: string): Record<string, string> {
    return {
      access_token: issueToken(email, scope),
      token_type: "Bearer",
      expires_in: String(TOKEN_LIFETIME_SECONDS),
      scope,
    }
  }

  /** Returns undefined where the user has yet to choose an account. */
  function computeRedirectParameters(query: URLSearchParams): Record<string, string> | undefined {
    if (query.get("prompt") === "none") {
      const loginHint = query.get("login_hint")
      const grant = [...grantsByToken.values()].findLast(
        ({ email }) => email === (loginHint ?? email),
      )
      return grant ? createTokenParameters(grant.email, grant.scope) : { error: "login_required" }
    }
    const email = query.get("account")
    if (email === null) return undefined
    if (!TEST_ACCOUNT_EMAILS.includes(email)) return { error: "access_denied" }
    return createTokenParameters(email, query.has("allow_drive") ? DRIVE_SCOPE : "")
  }

  function handleAuthorization(query: URLSearchParams, response: ServerResponse): void {
    const redirectUri = query.get("redirect_uri") ?? ""
    const isValidRequest =
      query.get("client_id") === TEST_CLIENT_ID &&
      query.get("response_type") === "token" &&
      query.get("scope") === DRIVE_SCOPE &&
      REDIRECT_URI_PATTERN.test(redirectUri)
    if (!isValidRequest) {
      response.writeHead(400).end("Invalid client_id, response_type, scope or redirect_uri")
      return
    }
    const parameters = computeRedirectParameters(query)
    if (!parameters) {
      response.writeHead(200, { "Content-Type": "text/html" }).end(renderLoginPage(query))
      return
    }
    const fragment = new URLSearchParams({ ...parameters, state: query.get("state") ?? "" })
    response.writeHead(302, { Location: `${redirectUri}#${fragment}` }).end()
  }

  return { grantsByToken, issueToken, handleAuthorization }
}
