import { DRIVE_SCOPE } from "@/services/drive/oauth"
import { afterEach, expect, it, vi } from "vitest"
import { createAuthorizer } from "./createAuthorizer"

const authorizer = createAuthorizer({
  clientId: "client",
  authorizationEndpoint: "https://login.example/auth",
  loadAccountEmail: async () => "cook@example.com",
})

/** Returns the list to which each flow's query and `interactive` flag are added. */
function stubIdentity(outcome: object = {}, redirectUrl = "https://id.chromiumapp.org/") {
  const flows: object[] = []
  async function launchWebAuthFlow({ url, interactive }) {
    const query = Object.fromEntries(new URL(url).searchParams)
    flows.push({ ...query, interactive })
    if (outcome instanceof Error) throw outcome
    const grant = { access_token: "token", scope: DRIVE_SCOPE, state: query.state }
    return `${query.redirect_uri}#${new URLSearchParams({ ...grant, ...outcome })}`
  }
  vi.stubGlobal("chrome", { identity: { getRedirectURL: () => redirectUrl, launchWebAuthFlow } })
  vi.stubGlobal("navigator", { onLine: true })
  return flows
}

afterEach(() => vi.unstubAllGlobals())

it.each([
  [{}, "ok"],
  [{ scope: "" }, "scope-denied"],
  [{ state: "other" }, "sign-in-failed"],
  [{ error: "access_denied" }, "cancelled"],
  [new Error("The user did not approve access."), "cancelled"],
])("reports the sign-in outcome %s as %s", async (outcome, expected) => {
  stubIdentity(outcome)
  expect((await authorizer.signIn()).kind).toBe(expected)
})

it("renews without a window, for the connected account and the Drive scope only", async () => {
  const flows = stubIdentity()
  await authorizer.renewCredentials({ accessToken: "expired" })
  expect(flows).toMatchObject([
    { interactive: false, prompt: "none", login_hint: "cook@example.com", scope: DRIVE_SCOPE },
  ])
})

it.each([
  ["Authorization page could not be loaded.", "offline"],
  ["User interaction required.", "unauthorized"],
])('reports the renewal error "%s" as %s', async (message, expected) => {
  stubIdentity(new Error(message))
  expect(await authorizer.renewCredentials({ accessToken: "expired" })).toEqual({ kind: expected })
})

it("uses the loopback redirect in Firefox", async () => {
  const flows = stubIdentity({}, "https://abc123.extensions.allizom.org/")
  await authorizer.signIn()
  expect(flows).toMatchObject([{ redirect_uri: "http://127.0.0.1/mozoauth2/abc123" }])
})
