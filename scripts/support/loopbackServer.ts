import { once } from "node:events"
import { type RequestListener, createServer } from "node:http"
import type { AddressInfo } from "node:net"

export interface LoopbackServer {
  /** For example `http://127.0.0.1:49152`. */
  origin: string
  close(): Promise<void>
}

/** A `port` of 0 takes any free port. */
export async function startLoopbackServer(
  listener: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(port, "127.0.0.1")
  await once(server, "listening")
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      if (!server.listening) return
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}
