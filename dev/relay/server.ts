import { type LoopbackServer, startLoopbackServer } from "@/scripts/support/loopbackServer"

export function startRelayServer(_appOrigin: string): Promise<LoopbackServer> {
  return startLoopbackServer((_request, response) => response.writeHead(404).end())
}
