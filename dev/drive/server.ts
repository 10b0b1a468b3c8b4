import { type LoopbackServer, startLoopbackServer } from "@/scripts/support/loopbackServer"

export function startDriveServer(_appOrigin: string): Promise<LoopbackServer> {
  return startLoopbackServer((_request, response) => response.writeHead(404).end())
}
