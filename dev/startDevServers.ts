import type { FetchFunction } from "@/services/links/fetchWithinLimits"
import { startDriveServer } from "./drive/server"
import { startRelayServer } from "./relay/server"
import type { DevServerOrigins } from "./serverOrigins"

export interface DevServers {
  origins: DevServerOrigins
  drive: Awaited<ReturnType<typeof startDriveServer>>
  close(): Promise<void>
}

/**
 * Starts the loopback stand-ins, which answer only the app at `appOrigin`. Without `fetchUpstream`
 * the relay reaches loopback only.
 */
export async function startDevServers(
  appOrigin: string,
  fetchUpstream?: FetchFunction,
): Promise<DevServers> {
  const [relay, drive] = await Promise.all([
    startRelayServer(appOrigin, fetchUpstream),
    startDriveServer(appOrigin),
  ])
  return {
    origins: { relayOrigin: relay.origin, driveOrigin: drive.origin },
    drive,
    close: async () => void (await Promise.all([relay.close(), drive.close()])),
  }
}
