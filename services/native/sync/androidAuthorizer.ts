import {
  GoogleSignin,
  type User,
  isErrorWithCode,
  statusCodes,
} from "@react-native-google-signin/google-signin"
import type { DriveResult } from "../../contracts/drive"
import type { Authorizer, Credentials, SignInResult } from "../../contracts/sync"
import { DRIVE_SCOPE } from "../../drive/oauth"

async function fetchCredentials({ user }: User): Promise<Credentials> {
  const { accessToken } = await GoogleSignin.getTokens()
  return { accessToken, accountId: user.id }
}

async function signIn(): Promise<SignInResult> {
  try {
    await GoogleSignin.hasPlayServices()
    // Play services skips the account chooser while it holds an account. This revokes nothing.
    await GoogleSignin.signOut()
    const response = await GoogleSignin.signIn()
    if (response.type !== "success") return { kind: "cancelled" }
    if (!response.data.scopes.includes(DRIVE_SCOPE)) return { kind: "scope-denied" }
    return { kind: "ok", value: await fetchCredentials(response.data) }
  } catch (error) {
    const isMissing =
      isErrorWithCode(error) && error.code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
    return { kind: isMissing ? "play-services-missing" : "sign-in-failed" }
  }
}

async function renewCredentials(credentials: Credentials): Promise<DriveResult<Credentials>> {
  try {
    await GoogleSignin.clearCachedAccessToken(credentials.accessToken)
    const { data } = await GoogleSignin.signInSilently()
    // After a declined change of account, Play services holds the declined one.
    if (!data || data.user.id !== credentials.accountId) return { kind: "unauthorized" }
    return { kind: "ok", value: await fetchCredentials(data) }
  } catch (error) {
    // The library gives `getTokens` failures no distinct codes, so only the message tells them apart.
    return { kind: /network|timeout|unavailable/i.test(String(error)) ? "offline" : "unauthorized" }
  }
}

/**
 * Signs in through Play services, because Google refuses custom-scheme redirects on Android.
 * Google identifies the OAuth client by the app's package name and signing certificate.
 */
export function createAndroidAuthorizer(): Authorizer {
  GoogleSignin.configure({ scopes: [DRIVE_SCOPE] })
  return { signIn, renewCredentials }
}
