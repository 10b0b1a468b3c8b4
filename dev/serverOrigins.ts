/** The dev app fetches this file from its own origin to learn the ports of the loopback servers. */
export const SERVER_ORIGINS_FILE = "dev-servers.json"

export interface DevServerOrigins {
  relayOrigin: string
  driveOrigin: string
}

/** The dev app answers under both names of the loopback address. */
export function isAppOrigin(origin: string, appOrigin: string): boolean {
  return origin === appOrigin || origin === appOrigin.replace("//localhost:", "//127.0.0.1:")
}
