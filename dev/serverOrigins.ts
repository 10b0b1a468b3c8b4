/** The dev app fetches this file from its own origin to learn the ports of the loopback servers. */
export const SERVER_ORIGINS_FILE = "dev-servers.json"

export interface DevServerOrigins {
  relayOrigin: string
  driveOrigin: string
}
