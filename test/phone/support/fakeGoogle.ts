import { type DriveServer, startDriveServer } from "@/dev/drive/server"
import { DRIVE_SCOPE, GOOGLE_ENDPOINTS } from "@/services/drive/oauth"
import { GoogleSignin } from "@react-native-google-signin/google-signin"
import { openAuthSessionAsync } from "expo-web-browser"
import { createHash } from "node:crypto"
import { once } from "node:events"
import { request } from "node:http"
import { buffer } from "node:stream/consumers"

const TOKEN_ENDPOINT = "https://oauth2.googleapis.com/token"

export interface FakeGoogle {
  server: DriveServer
  /** What the user does in the next sign-in. */
  choice: { email: string; allowsDrive: boolean; isCancelled: boolean }
  /** Set it to make Google refuse to renew access tokens. */
  isGrantRevoked: boolean
}

function listGrantedScopes({ choice }: FakeGoogle) {
  return choice.allowsDrive ? [DRIVE_SCOPE] : []
}

/** Mocks the iOS sign-in sheet, and returns a token endpoint that verifies PKCE. */
function mockOAuthFlow(google: FakeGoogle) {
  let codeChallenge: string | null
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    if (google.choice.isCancelled) return { type: "cancel" }
    const query = new URL(url).searchParams
    codeChallenge = query.get("code_challenge")
    return { type: "success", url: `${redirectUri}?code=code-1&state=${query.get("state")}` }
  })

  return (form: URLSearchParams) => {
    const isRefresh = form.get("refresh_token") === "refresh-1"
    const verifierHash = createHash("sha256").update(form.get("code_verifier") ?? "")
    const isValid = isRefresh
      ? !google.isGrantRevoked
      : verifierHash.digest("base64url") === codeChallenge
    if (!isValid) return { error: "invalid_grant" }
    return {
      access_token: google.server.login.issueToken(google.choice.email),
      refresh_token: isRefresh ? undefined : "refresh-1",
      expires_in: 3599,
      scope: listGrantedScopes(google).join(" "),
    }
  }
}

/** Like Play services, the mock repeats its cached access token until that is cleared. */
function mockPlayServices(google: FakeGoogle) {
  const playServices = jest.mocked(GoogleSignin)
  let cachedToken: string | undefined
  const clearToken = async () => void (cachedToken = undefined)
  const createSuccess = () => ({
    type: "success",
    data: { user: { id: google.choice.email }, scopes: listGrantedScopes(google) },
  })
  playServices.signOut.mockImplementation(clearToken)
  playServices.clearCachedAccessToken.mockImplementation(clearToken)
  playServices.signIn.mockImplementation(async () =>
    google.choice.isCancelled ? { type: "cancelled", data: null } : createSuccess(),
  )
  playServices.signInSilently.mockImplementation(async () =>
    google.isGrantRevoked ? { type: "noSavedCredentialFound", data: null } : createSuccess(),
  )
  playServices.getTokens.mockImplementation(async () => ({
    accessToken: (cachedToken ??= google.server.login.issueToken(google.choice.email)),
  }))
}

/** jest-expo has no working `fetch`, so the request goes through Node's HTTP client. */
async function sendLoopbackRequest(url: string, { method, headers, body }) {
  const [response] = await once(request(url, { method, headers }).end(body), "response")
  const bytes = await buffer(response)
  const status = response.statusCode
  return { status, ok: status < 300, arrayBuffer: async () => Uint8Array.from(bytes).buffer }
}

/** Mocks both sign-in libraries, and a `fetch` that sends Drive calls to the loopback server. */
export async function startFakeGoogle() {
  const google: FakeGoogle = {
    server: await startDriveServer("http://localhost"),
    choice: { email: "cook@example.com", allowsDrive: true, isCancelled: false },
    isGrantRevoked: false,
  }
  mockPlayServices(google)
  const answerTokenRequest = mockOAuthFlow(google)
  globalThis.fetch = async (url, init) => {
    if (url === TOKEN_ENDPOINT) {
      const body = answerTokenRequest(new URLSearchParams(init.body))
      return { headers: new Map(), json: async () => body }
    }
    const { origin, pathname, search } = new URL(url)
    if (origin !== GOOGLE_ENDPOINTS.driveOrigin) throw new Error(`Unexpected request to ${origin}`)
    return sendLoopbackRequest(google.server.origin + pathname + search, init)
  }
  return google
}
