/** Grants access only to the files that the app itself creates. */
export const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.file"

export interface GoogleEndpoints {
  driveOrigin: string
  authorizationEndpoint: string
}

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  driveOrigin: "https://www.googleapis.com",
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
}

/** `grantedScopes` is the space-separated `scope` of an OAuth response. A user can withhold any. */
export function hasDriveScope(grantedScopes: string | null | undefined): boolean {
  return grantedScopes?.split(" ").includes(DRIVE_SCOPE) ?? false
}
