import type { Services } from "@/services/contracts"

export function createDevSyncServices(
  _services: Services,
  _driveOrigin: string,
): Partial<Services> {
  return {}
}
