/**
 * For `plugins`.
 * @type {NonNullable<import("expo/config").ExpoConfig["plugins"]>}
 */
const cookingPlugins = [
  [
    "expo-audio",
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  // Mods run in reverse order, so this one must be listed before the plugin that it undoes.
  "./config/plugins/withoutPushNotifications",
  [
    "expo-notifications",
    {
      icon: "./assets/icons/notification.png",
      color: "#7A332F",
      sounds: ["./assets/sounds/timer_alarm.wav"],
    },
  ],
]

/**
 * For `android.permissions`. Without exact alarms Android may deliver a timer minutes late. The
 * first is granted on installation by Android 12, and the second by Android 13 and later.
 */
const cookingPermissions = [
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.USE_EXACT_ALARM",
]

module.exports = { cookingPlugins, cookingPermissions }
