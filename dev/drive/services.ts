import { createDriveAccess } from "@/services/browser/sync"
import type { Services } from "@/services/contracts"
import { TEST_CLIENT_ID, getTestEndpoints } from "./testClient"

/** The real browser sign-in and Drive client, addressed to the loopback server. */
export function createDevSyncServices(services: Services, driveOrigin: string): Partial<Services> {
  return { driveAccess: createDriveAccess(services, TEST_CLIENT_ID, getTestEndpoints(driveOrigin)) }
}
