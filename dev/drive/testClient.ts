import type { GoogleEndpoints } from "@/services/drive/oauth"

export const TEST_CLIENT_ID = "butterdish-test-client"
export const AUTHORIZATION_PATH = "/o/oauth2/v2/auth"

/** The addresses that a dev entry passes to the real sign-in and the real Drive client. */
export function getTestEndpoints(driveOrigin: string): GoogleEndpoints {
  return { driveOrigin, authorizationEndpoint: driveOrigin + AUTHORIZATION_PATH }
}
