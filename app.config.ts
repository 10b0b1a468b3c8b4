import type { ExpoConfig } from "expo/config"
import { cookingPermissions, cookingPlugins } from "./config/cookingConfig"
import { transferInfoPlist, transferIntentFilters } from "./config/transferConfig"

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.butterdish.recipes"
const PAGE_COLOR = "#FAF6F0"
const CAMERA_REASON = "Butterdish uses the camera to photograph your recipes and dishes."

const config: ExpoConfig = {
  name: "Butterdish",
  slug: "butterdish",
  description: "Your own recipe box",
  version: "1.0.0",
  scheme: ["butterdish", APPLICATION_ID],
  icon: "./assets/icons/icon.png",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { ...transferInfoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: {
    package: APPLICATION_ID,
    permissions: cookingPermissions,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
    intentFilters: transferIntentFilters,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: PAGE_COLOR,
    },
  },
  web: { bundler: "metro", output: "single" },
  // The web build sets ".", so that its files load from any sub-path.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 180,
        backgroundColor: PAGE_COLOR,
        dark: { backgroundColor: "#191015" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        photosPermission:
          "Butterdish opens only the pictures of recipes and dishes that you choose.",
        microphonePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // expo-ai-kit needs Android 8. Some recipe sites are still served over plain http.
    ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
    ...cookingPlugins,
    "./config/plugins/withIncomingShares",
    "./config/plugins/withLargeAsyncStorage",
    "./config/plugins/withLegacyCameraStorage",
    "./config/plugins/withoutMlKitTelemetry",
  ],
}

export default config
