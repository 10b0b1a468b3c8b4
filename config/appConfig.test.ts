import { BUNDLE_MIME_TYPE } from "@/kitchen/exchange/bundle/bundleFormat"
import { execFileSync } from "node:child_process"
import { existsSync } from "node:fs"
import { describe, expect, test } from "vitest"

const config = JSON.parse(
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
)
const { ios, android } = config._internal.modResults

test("every icon file exists", () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon
  expect(
    [config.icon, foregroundImage, monochromeImage].filter((file) => !existsSync(file)),
  ).toEqual([])
})

describe("iOS", () => {
  test("asks only for the camera and photos, each with a reason", () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    )
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Butterdish uses/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Butterdish opens/),
      // expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    })
  })

  test("has no background modes", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
  })

  test("has only the entitlement that its share extension needs", () => {
    expect(Object.keys(ios.entitlements)).toEqual(["com.apple.security.application-groups"])
  })

  test("declares the bundle file type", () => {
    expect(ios.infoPlist.UTExportedTypeDeclarations[0].UTTypeTagSpecification).toEqual({
      "public.filename-extension": ["butterdish"],
      "public.mime-type": [BUNDLE_MIME_TYPE],
    })
  })

  test("supports tablets in every orientation", () => {
    expect(config.ios.supportsTablet).toBe(true)
    expect(ios.infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4)
  })
})

describe("Android", () => {
  const { manifest } = android.manifest
  const [application] = manifest.application
  const isRemoved = ({ $ }) => $["tools:node"] === "remove"
  const getShortName = ({ $ }) => $["android:name"].split(".").pop()

  test("asks only for the permissions that it uses", () => {
    const permissions = manifest["uses-permission"].filter((element) => !isRemoved(element))
    const maxVersions = permissions.map((element) => [
      getShortName(element),
      element.$["android:maxSdkVersion"] ?? "any",
    ])
    expect(Object.fromEntries(maxVersions)).toEqual({
      CAMERA: "any",
      INTERNET: "any",
      MODIFY_AUDIO_SETTINGS: "any",
      SCHEDULE_EXACT_ALARM: "any",
      USE_EXACT_ALARM: "any",
      VIBRATE: "any",
      WRITE_EXTERNAL_STORAGE: "28",
    })
  })

  test.each([
    ["VIEW", BUNDLE_MIME_TYPE],
    ["SEND", "text/plain"],
  ])("handles %s for %s", (actionName, mimeType) => {
    const mimeTypes = application.activity[0]["intent-filter"]
      .filter(({ action }) => getShortName(action[0]) === actionName)
      .flatMap(({ data }) => data.map(({ $ }) => $["android:mimeType"]))
    expect(mimeTypes).toContain(mimeType)
  })

  test("removes ML Kit's uploader", () => {
    expect(application.service.filter(isRemoved).map(getShortName)).toContain(
      "JobInfoSchedulerService",
    )
  })

  test.each([
    ["expo.camera.barcode-scanner-enabled", "false"],
    ["AsyncStorage_db_size_in_MB", "1024"],
  ])("sets the Gradle property %s to %s", (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: "property", key, value })
  })
})
