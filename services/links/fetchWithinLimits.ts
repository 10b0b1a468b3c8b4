import { canFollowLink } from "@/kitchen/links/canFollowLink"
import { resolveWebUrl } from "@/kitchen/reading/page/resolveWebUrl"
import type { LinkReply, LinkRequest } from "../contracts/links"

export const MAX_LINK_BYTES = 10 * 1024 * 1024
const LINK_TIMEOUT_MS = 20_000

export type FetchResponse = Pick<Response, "ok" | "status" | "url" | "headers" | "body">
export type FetchFunction = (url: string, init: RequestInit) => Promise<FetchResponse>

interface FetchLimits {
  signal?: AbortSignal
  /** Covers redirects, headers and body. */
  timeoutMs?: number
}

/** Returns undefined as soon as `body` exceeds `MAX_LINK_BYTES`. */
async function readBoundedBody(body: Response["body"]): Promise<Uint8Array | undefined> {
  const reader = body?.getReader()
  const chunks: Uint8Array[] = []
  let byteCount = 0
  while (reader) {
    const { done, value } = await reader.read()
    if (done) break
    byteCount += value.length
    if (byteCount > MAX_LINK_BYTES) return undefined
    chunks.push(value)
  }
  const bytes = new Uint8Array(byteCount)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

async function readResponse(response: FetchResponse, requestUrl: string): Promise<LinkReply> {
  const url = response.url || requestUrl
  if (!canFollowLink(url, requestUrl)) return { kind: "forbidden-url" }
  if (!response.ok) return { kind: "http-error", status: response.status }
  if (Number(response.headers.get("content-length")) > MAX_LINK_BYTES) return { kind: "too-large" }
  const bytes = await readBoundedBody(response.body)
  if (!bytes) return { kind: "too-large" }
  return { kind: "ok", url, contentType: response.headers.get("content-type") ?? "", bytes }
}

/** Fetches an http or https URL without cookies, within the time and size limits. Never rejects. */
export async function fetchWithinLimits(
  fetchUrl: FetchFunction,
  request: LinkRequest,
  { signal, timeoutMs = LINK_TIMEOUT_MS }: FetchLimits = {},
): Promise<LinkReply> {
  const url = resolveWebUrl(request.url, "")
  if (!url) return { kind: "forbidden-url" }
  if (signal?.aborted) return { kind: "cancelled" }

  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const timer = setTimeout(abortRequest, timeoutMs)
  signal?.addEventListener("abort", abortRequest)
  // On Android, a read can stay pending after an abort if the connection has dropped.
  const rejectionOnAbort = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener("abort", reject),
  )
  try {
    const response = fetchUrl(url, {
      method: request.body === undefined ? "GET" : "POST",
      headers: request.headers,
      body: request.body,
      credentials: "omit",
      referrerPolicy: "no-referrer",
      signal: controller.signal,
    })
    return await Promise.race([
      response.then((value) => readResponse(value, url)),
      rejectionOnAbort,
    ])
  } catch {
    if (signal?.aborted) return { kind: "cancelled" }
    return { kind: controller.signal.aborted ? "timeout" : "network-error" }
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener("abort", abortRequest)
    // Stops the download of a body that was not read to its end.
    abortRequest()
  }
}
