import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { sendRequest } from "./sendRequest"

const REQUEST = { method: "GET", path: "/drive/v3/files", timeoutMs: 30_000 }

function createErrorResponse(status, reason) {
  return Response.json({ error: { code: status, errors: [{ reason }] } }, { status })
}

async function sendWithFetch(fetch) {
  const getAccessToken = async (refusedToken) => ({
    kind: "ok",
    value: refusedToken ? "new" : "old",
  })
  const result = sendRequest({ fetch, driveOrigin: "http://drive.test", getAccessToken }, REQUEST)
  await vi.runAllTimersAsync()
  return result
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it.each([
  [401, "authError", "unauthorized", 2],
  [403, "insufficientPermissions", "unauthorized", 2],
  [403, "storageQuotaExceeded", "drive-full", 1],
  [403, "quotaExceeded", "drive-full", 1],
  [403, "accessNotConfigured", "api-disabled", 1],
  [403, "appNotAuthorizedToFile", "not-found", 1],
  [403, "rateLimitExceeded", "unavailable", 5],
  [403, "userRateLimitExceeded", "unavailable", 5],
  [404, "notFound", "not-found", 1],
  [400, "invalid", "rejected", 1],
  [429, "rateLimitExceeded", "unavailable", 5],
  [503, "backendError", "unavailable", 5],
])("reports status %i %s as %s after %i attempts", async (status, reason, kind, attemptCount) => {
  const fetch = vi.fn(async () => createErrorResponse(status, reason))
  expect(await sendWithFetch(fetch)).toEqual({ kind })
  expect(fetch).toHaveBeenCalledTimes(attemptCount)
})

it.each(["<html>Forbidden</html>", "null", '{"error":"text"}', ""])(
  "tolerates the error body %j",
  async (body) => {
    const fetch = async () => new Response(body, { status: 403 })
    expect(await sendWithFetch(fetch)).toEqual({ kind: "rejected" })
  },
)

it("succeeds once a server error has passed", async () => {
  const responses = [createErrorResponse(500), createErrorResponse(429), new Response("{}")]
  expect((await sendWithFetch(async () => responses.shift())).kind).toBe("ok")
})

it("repeats a refused request with the renewed token", async () => {
  const fetch = async (_url, { headers }) =>
    headers.Authorization === "Bearer new" ? new Response("{}") : createErrorResponse(401)
  expect((await sendWithFetch(fetch)).kind).toBe("ok")
})

it("aborts a request that gets no response", async () => {
  const fetch = vi.fn(() => new Promise(() => {}))
  expect(await sendWithFetch(fetch)).toEqual({ kind: "timeout" })
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true)
})

it("times out on a response body that never settles", async () => {
  const fetch = async () => ({ ok: true, arrayBuffer: () => new Promise(() => {}) })
  expect(await sendWithFetch(fetch)).toEqual({ kind: "timeout" })
})
