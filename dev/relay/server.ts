import { parseJson } from "@/kitchen/text/parseJson"
import { type LoopbackServer, startLoopbackServer } from "@/scripts/support/loopbackServer"
import type { LinkFetcher } from "@/services/contracts/links"
import { createDirectLinkFetcher } from "@/services/links/createDirectLinkFetcher"
import type { FetchFunction } from "@/services/links/fetchWithinLimits"
import { isLinkRequest, serializeLinkReply } from "@/services/links/linkMessages"
import type { IncomingMessage, ServerResponse } from "node:http"
import { text as readStreamText } from "node:stream/consumers"
import { isAppOrigin } from "../serverOrigins"

const fetchLoopbackOnly: FetchFunction = (url, init) =>
  new URL(url).hostname === "127.0.0.1"
    ? fetch(url, init)
    : Promise.reject(new Error(`The relay is limited to 127.0.0.1, and refused ${url}`))

async function relayRequest(
  links: LinkFetcher,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const linkRequest = parseJson(await readStreamText(request))
  if (!isLinkRequest(linkRequest)) return void response.writeHead(400).end()

  const controller = new AbortController()
  response.once("close", () => controller.abort())
  const reply = await links.fetchLink(linkRequest, controller.signal)
  response.setHeader("Content-Type", "application/json")
  response.end(JSON.stringify(serializeLinkReply(reply)))
}

/**
 * Fetches links for the dev app as a phone would, free of CORS. It answers only requests whose
 * Origin is `appOrigin`, and reaches beyond loopback only through a given `fetchUpstream`.
 */
export function startRelayServer(
  appOrigin: string,
  fetchUpstream: FetchFunction = fetchLoopbackOnly,
): Promise<LoopbackServer> {
  const links = createDirectLinkFetcher(fetchUpstream)
  return startLoopbackServer((request, response) => {
    const { origin = "" } = request.headers
    if (!isAppOrigin(origin, appOrigin)) return void response.writeHead(403).end()
    response.setHeader("Access-Control-Allow-Origin", origin)
    relayRequest(links, request, response).catch(() => response.destroy())
  })
}
