import { startLoopbackServer } from "@/scripts/support/loopbackServer"
import { createDirectLinkFetcher } from "@/services/links/createDirectLinkFetcher"
import type { ServerResponse } from "node:http"
import { text as readStreamText } from "node:stream/consumers"

type Responder = (response: ServerResponse, requestBody: string) => void

/** A string is served as HTML, bytes as a PNG image, a number as a status and an object as JSON. */
type Resource = string | Uint8Array | number | Responder | object

function sendResource(resource: Resource, response: ServerResponse, requestBody: string) {
  if (typeof resource === "function") return resource(response, requestBody)
  if (typeof resource === "number") return response.writeHead(resource).end()
  if (typeof resource === "string")
    return response.setHeader("Content-Type", "text/html").end(resource)
  if (resource instanceof Uint8Array)
    return response.setHeader("Content-Type", "image/png").end(resource)
  response.setHeader("Content-Type", "application/json").end(JSON.stringify(resource))
}

/** Leaves the request open until the server closes. */
export function withholdResponse() {}

export function redirectTo(location: string): Responder {
  return (response) => response.writeHead(302, { location }).end()
}

/**
 * One loopback server that stands in for every host. `links` is the phone's real fetcher, with each
 * of its requests sent to that server.
 */
export async function startFakeWeb() {
  const resources: Record<string, Resource> = {}
  const requestedUrls: string[] = []
  const server = await startLoopbackServer(async (request, response) => {
    const url = decodeURIComponent(request.url!.slice(1))
    requestedUrls.push(url)
    const resource = resources[url] ?? resources[url.split("?")[0]] ?? 404
    sendResource(resource, response, await readStreamText(request))
  })
  return {
    requestedUrls,
    links: createDirectLinkFetcher((url, init) =>
      fetch(`${server.origin}/${encodeURIComponent(url)}`, init),
    ),
    serve: (resourcesByUrl: Record<string, Resource>) => Object.assign(resources, resourcesByUrl),
    close: server.close,
  }
}

export type FakeWeb = Awaited<ReturnType<typeof startFakeWeb>>
