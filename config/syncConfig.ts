/** OAuth client ids, which are public. A platform without one builds with sync not set up. */
export const GOOGLE_CLIENT_IDS: Record<"web" | "ios" | "android", string | undefined> = {
  web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
}
