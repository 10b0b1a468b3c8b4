import { parseJson } from "@/kitchen/text/parseJson"
import type { DriveFailure, DriveResult, TokenProvider } from "../contracts/drive"
import { runWithTimeout } from "./runWithTimeout"

const MAX_RETRY_COUNT = 4
const FIRST_BACKOFF_MS = 1000

const FAILURE_KINDS_BY_REASON = new Map<unknown, DriveFailure["kind"]>([
  ["rateLimitExceeded", "unavailable"],
  ["userRateLimitExceeded", "unavailable"],
  ["storageQuotaExceeded", "drive-full"],
  ["quotaExceeded", "drive-full"],
  ["insufficientPermissions", "unauthorized"],
  ["accessNotConfigured", "api-disabled"],
  ["appNotAuthorizedToFile", "not-found"],
])

export interface DriveConnection {
  fetch: (url: string, init: RequestInit) => Promise<Response>
  /** For example `https://www.googleapis.com`. */
  driveOrigin: string
  getAccessToken: TokenProvider
}

export interface DriveRequest {
  method: "GET" | "POST" | "DELETE"
  path: string
  query?: Record<string, string>
  content?: { type: string; body: string | Uint8Array<ArrayBuffer> }
  /** Applies to each attempt, including the reading of its response body. */
  timeoutMs: number
}

type ErrorBody = { error?: { errors?: { reason?: string }[] } } | null | undefined

export function parseJsonBytes(bytes: Uint8Array): unknown {
  return parseJson(new TextDecoder().decode(bytes))
}

function classifyErrorResponse(status: number, body: Uint8Array): DriveFailure["kind"] {
  if (status === 401) return "unauthorized"
  if (status === 404) return "not-found"
  if (status === 429 || status >= 500) return "unavailable"
  const reason = (parseJsonBytes(body) as ErrorBody)?.error?.errors?.[0]?.reason
  return FAILURE_KINDS_BY_REASON.get(reason) ?? "rejected"
}

async function sendOnce(
  { fetch, driveOrigin }: DriveConnection,
  { method, path, query, content }: DriveRequest,
  accessToken: string,
  signal: AbortSignal,
): Promise<DriveResult<Uint8Array>> {
  const search = query ? `?${new URLSearchParams(query)}` : ""
  try {
    const response = await fetch(driveOrigin + path + search, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(content && { "Content-Type": content.type }),
      },
      body: content?.body,
      credentials: "omit",
      signal,
    })
    const body = new Uint8Array(await response.arrayBuffer())
    if (response.ok) return { kind: "ok", value: body }
    return { kind: classifyErrorResponse(response.status, body) }
  } catch {
    return { kind: "offline" }
  }
}

async function sendWithBackoff(
  connection: DriveConnection,
  request: DriveRequest,
  accessToken: string,
): Promise<DriveResult<Uint8Array>> {
  for (let retryCount = 0; ; retryCount++) {
    const result = await runWithTimeout(request.timeoutMs, (signal) =>
      sendOnce(connection, request, accessToken, signal),
    )
    if (result.kind !== "unavailable" || retryCount === MAX_RETRY_COUNT) return result
    const delayMs = FIRST_BACKOFF_MS * 2 ** retryCount * (0.5 + Math.random() / 2)
    await new Promise((resolve) => setTimeout(resolve, delayMs))
  }
}

/** Resolves to the response body. Retries rate limits and server errors, and renews a token once. */
export async function sendRequest(
  connection: DriveConnection,
  request: DriveRequest,
): Promise<DriveResult<Uint8Array>> {
  const token = await connection.getAccessToken()
  if (token.kind !== "ok") return token
  const result = await sendWithBackoff(connection, request, token.value)
  if (result.kind !== "unauthorized") return result
  const renewedToken = await connection.getAccessToken(token.value)
  if (renewedToken.kind !== "ok") return renewedToken
  return sendWithBackoff(connection, request, renewedToken.value)
}
