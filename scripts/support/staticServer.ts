import sirv from "sirv"
import { type LoopbackServer, startLoopbackServer } from "./loopbackServer"

/** Serves `directory` under `basePath` as a plain static host does: no rewrites, no fallback. */
export function startStaticServer(directory: string, basePath = ""): Promise<LoopbackServer> {
  const serveFile = sirv(directory, { dev: true, etag: true })
  return startLoopbackServer((request, response) => {
    if (!request.url?.startsWith(`${basePath}/`)) return void response.writeHead(404).end()
    request.url = request.url.slice(basePath.length)
    serveFile(request, response)
  })
}
