export interface LinkRequest {
  url: string
  headers?: Record<string, string>
  /** A request with a body is a POST. */
  body?: string
}

export interface LinkContent {
  /** The URL after redirects. */
  url: string
  /** "" where the server sent no Content-Type header. */
  contentType: string
  bytes: Uint8Array
}

export type LinkFailure =
  | { kind: "http-error"; status: number }
  /** The URL is not http or https, or it redirects from a public host to a private one. */
  | { kind: "forbidden-url" }
  /** A browser page was not allowed to read the response (CORS). */
  | { kind: "cross-origin-blocked" }
  | { kind: "network-error" }
  | { kind: "timeout" }
  | { kind: "too-large" }
  | { kind: "cancelled" }

export type LinkReply = ({ kind: "ok" } & LinkContent) | LinkFailure

export interface LinkFetcher {
  /** Never rejects, and sends no cookies. Aborting `signal` resolves to "cancelled". */
  fetchLink(request: LinkRequest, signal?: AbortSignal): Promise<LinkReply>
}
