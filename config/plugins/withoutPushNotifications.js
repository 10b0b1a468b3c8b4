const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins")

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"]
    return modConfig
  })
}

function withoutFirebaseToken(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      "firebase_messaging_auto_init_enabled",
      "false",
    )
    return modConfig
  })
}

/**
 * Removes the push set-up of expo-notifications, whose plugin has no option for that.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withoutPushNotifications(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(
    withoutFirebaseToken(withoutPushEntitlement(config)),
    ["com.google.android.c2dm.permission.RECEIVE"],
  )
}

module.exports = withoutPushNotifications
