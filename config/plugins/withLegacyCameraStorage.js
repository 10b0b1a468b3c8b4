const { withAndroidManifest } = require("expo/config-plugins")

const PERMISSION_NAME = "android.permission.WRITE_EXTERNAL_STORAGE"
const ANDROID_9_SDK_VERSION = "28"

/** Limits the storage permission to Android 8 and 9, where expo-image-picker's camera requires it. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults
    const attributes = {
      "android:name": PERMISSION_NAME,
      "android:maxSdkVersion": ANDROID_9_SDK_VERSION,
      "tools:replace": "android:maxSdkVersion",
    }
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== PERMISSION_NAME),
      { $: attributes },
    ]
    return modConfig
  })
}
