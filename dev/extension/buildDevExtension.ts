import { buildExtension } from "@/scripts/build/extension"

/** Builds the Chrome extension for the dev app at `appOrigin`, with the test login and local Drive. */
export function buildDevExtension(
  outputDirectory: string,
  appOrigin: string,
  driveOrigin: string,
): Promise<void> {
  return buildExtension({
    browser: "chrome",
    entryPath: "dev/extension/index.ts",
    environment: { DEV_APP_URL: `${appOrigin}/`, DEV_DRIVE_ORIGIN: driveOrigin },
    outputDirectory,
  })
}
