import { startLoopbackServer } from "@/scripts/support/loopbackServer"
import { DEV_WEB_BUILD_DIRECTORY } from "@/scripts/support/paths"
import sirv from "sirv"
import { SERVER_ORIGINS_FILE } from "./serverOrigins"
import { type DevServers, startDevServers } from "./startDevServers"

export interface DevSite extends DevServers {
  appOrigin: string
}

/** Serves the built dev app with its own, empty, stand-in servers. For tests and the benchmark. */
export async function serveDevBuild(): Promise<DevSite> {
  const serveFile = sirv(DEV_WEB_BUILD_DIRECTORY, { etag: true })
  const app = await startLoopbackServer((request, response) => {
    if (request.url === `/${SERVER_ORIGINS_FILE}`) response.end(JSON.stringify(servers.origins))
    else serveFile(request, response)
  })
  const servers = await startDevServers(app.origin)
  return {
    ...servers,
    appOrigin: app.origin,
    close: async () => void (await Promise.all([app.close(), servers.close()])),
  }
}
