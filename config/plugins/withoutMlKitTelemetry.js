const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

const PACKAGE_NAME = "com.google.android.datatransport.runtime"

// ML Kit uploads usage data through Google's DataTransport library. These are the components that
// name its upload endpoint and schedule its uploads, by manifest element.
const UPLOADER_COMPONENTS = {
  service: [
    `${PACKAGE_NAME}.backends.TransportBackendDiscovery`,
    `${PACKAGE_NAME}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${PACKAGE_NAME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
}

/**
 * Marks the uploader's components for removal by Android's manifest merger.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    for (const [element, names] of Object.entries(UPLOADER_COMPONENTS)) {
      application[element] = [
        ...(application[element] ?? []).filter(({ $ }) => !names.includes($["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ]
    }
    return modConfig
  })
}

module.exports = withoutMlKitTelemetry
