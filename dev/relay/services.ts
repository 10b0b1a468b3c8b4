import type { Services } from "@/services/contracts"

export function createDevImportingServices(
  _services: Services,
  _relayOrigin: string,
): Partial<Services> {
  return {}
}
