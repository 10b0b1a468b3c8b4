import { type LoopbackServer, startLoopbackServer } from "@/scripts/support/loopbackServer"
import type { DriveFailure, DriveResult } from "@/services/contracts/drive"
import { hasDriveScope } from "@/services/drive/oauth"
import { type MemoryDrive, createMemoryDrive } from "@/test/fakes/memoryDrive"
import type { IncomingMessage, ServerResponse } from "node:http"
import { executeDriveRequest } from "./driveApi"
import { AUTHORIZATION_PATH } from "./testClient"
import { TEST_ACCOUNT_EMAILS, type TestLogin, createTestLogin } from "./testLogin"
import { isAppOrigin } from "../serverOrigins"

type HttpFailureKind = Exclude<DriveFailure["kind"], "offline" | "timeout">

const ERRORS_BY_KIND: Record<HttpFailureKind, { code: number; reason: string }> = {
  "token-expired": { code: 401, reason: "authError" },
  unauthorized: { code: 401, reason: "authError" },
  "drive-full": { code: 403, reason: "storageQuotaExceeded" },
  unavailable: { code: 503, reason: "backendError" },
  "api-disabled": { code: 403, reason: "accessNotConfigured" },
  "not-found": { code: 404, reason: "notFound" },
  rejected: { code: 400, reason: "invalid" },
}

export interface DriveServer extends LoopbackServer {
  login: TestLogin
  /** The drive of a test account, by default the first. */
  getDrive(email?: string): MemoryDrive
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body))
}

/** An injected "offline" fault drops the connection, and a "timeout" fault never answers. */
function sendResult(response: ServerResponse, result: DriveResult<unknown>): void {
  if (result.kind === "timeout") return
  if (result.kind === "offline") return void response.destroy()
  if (result.kind !== "ok") {
    const { code, reason } = ERRORS_BY_KIND[result.kind]
    const errors = [{ domain: "global", reason, message: reason }]
    return sendJson(response, code, { error: { code, message: reason, errors } })
  }
  if (result.value === undefined) response.writeHead(204).end()
  else if (result.value instanceof Uint8Array) response.end(result.value)
  else sendJson(response, 200, result.value)
}

/** Serves the test login and in-memory drives to the app at `appOrigin` and to browser extensions. */
export async function startDriveServer(appOrigin: string): Promise<DriveServer> {
  const login = createTestLogin()
  const drivesByEmail: Record<string, MemoryDrive> = {}

  function getDrive(email = TEST_ACCOUNT_EMAILS[0]): MemoryDrive {
    return (drivesByEmail[email] ??= createMemoryDrive(email))
  }

  async function authorizeAndExecute(
    request: IncomingMessage,
    url: URL,
  ): Promise<DriveResult<unknown>> {
    const token = request.headers.authorization?.replace("Bearer ", "") ?? ""
    const grant = login.grantsByToken.get(token)
    if (!grant || !hasDriveScope(grant.scope)) return { kind: "unauthorized" }
    return executeDriveRequest(getDrive(grant.email), request, url)
  }

  const server = await startLoopbackServer((request, response) => {
    const url = new URL(`http://127.0.0.1${request.url}`)
    if (url.pathname === AUTHORIZATION_PATH) {
      return login.handleAuthorization(url.searchParams, response)
    }
    const { origin = appOrigin } = request.headers
    if (!isAppOrigin(origin, appOrigin) && !/^(chrome|moz)-extension:\/\//.test(origin)) {
      return void response.writeHead(403).end()
    }
    response.setHeader("Access-Control-Allow-Origin", origin)
    response.setHeader("Access-Control-Allow-Headers", "Authorization, Content-Type")
    response.setHeader("Access-Control-Allow-Methods", "GET, POST, DELETE")
    response.setHeader("Access-Control-Max-Age", "3600")
    response.setHeader("Cache-Control", "no-store")
    if (request.method === "OPTIONS") return void response.writeHead(204).end()
    authorizeAndExecute(request, url).then(
      (result) => sendResult(response, result),
      () => sendResult(response, { kind: "rejected" }),
    )
  })
  return { ...server, login, getDrive }
}
